import { HOUR_MS } from '../../rules/calendar';
import type { WorkoutGroup } from './grouping';
import type { RowWorkout } from './workoutCells';

const MAX_GAP_MS = HOUR_MS;

export type SessionTimes = Pick<RowWorkout, 'startedAt' | 'endedAt'>;

/**
 * Some files give each set or exercise its own time, which makes a workout of each. Returns the
 * session that each such time belongs to, or an empty map for any other file. `groups` are sorted by start.
 */
export function findSessionTimes(groups: readonly WorkoutGroup[]): Map<number, SessionTimes> {
  const sessionsByTime = new Map<number, SessionTimes>();
  const liftGroups = groups.filter(({ blocks }) => blocks.some(({ sets }) => sets[0]?.reps));
  const fragments = liftGroups.filter(
    ({ blocks, startedAt, endedAt }) => blocks.length === 1 && endedAt === startedAt,
  );
  if (fragments.length * 2 <= liftGroups.length) return sessionsByTime;

  let session: SessionTimes | undefined;
  for (const { startedAt } of groups) {
    if (session && startedAt - session.endedAt <= MAX_GAP_MS) session.endedAt = startedAt;
    else session = { startedAt, endedAt: startedAt };
    sessionsByTime.set(startedAt, session);
  }
  return new Map([...sessionsByTime].filter(([, { startedAt, endedAt }]) => endedAt > startedAt));
}
