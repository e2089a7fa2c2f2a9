import { MAX_CLIENT_CLOCK_SKEW_HOURS } from '../../models/limits';
import type { SetEntry, Workout, WorkoutBlock } from '../../models/workouts';
import { HOUR_MS } from '../calendar';
import { getTickId } from '../ticks';
import { applyChanges, mapEntries } from './entries';

/**
 * Moves the times that a wrong clock recorded from `since` on by `shiftMs`, so that they fit with
 * those before and after. Returns `workout` itself when it has none.
 */
export function shiftWorkoutTimes(
  workout: Workout,
  { shiftMs, since }: { shiftMs: number; since: number },
  now: number,
): Workout {
  const startedAt = workout.startedAt + (workout.startedAt >= since ? shiftMs : 0);
  const shiftTime = (time: number): number =>
    time >= since ? Math.max(startedAt, time + shiftMs) : time;

  // The server refused a version this far ahead, so it holds none that the edit has to outrank.
  const resetRefusedVersion = <Entry extends { updatedAt: number }>(entry: Entry): Entry =>
    entry.updatedAt > now + MAX_CLIENT_CLOCK_SKEW_HOURS * HOUR_MS
      ? { ...entry, updatedAt: now }
      : entry;

  function shiftSet(block: WorkoutBlock, set: SetEntry): SetEntry {
    if (set.completedAt === null || set.completedAt < since) return set;
    // A tick's default id derives from its time.
    const tickId = getTickId({ block, set });
    return applyChanges(set, { tickId, completedAt: shiftTime(set.completedAt) }, now);
  }

  const blocks = mapEntries(workout.blocks, (block) => {
    const sets = mapEntries(block.sets, (set) => shiftSet(block, resetRefusedVersion(set)));
    return resetRefusedVersion(sets === block.sets ? block : { ...block, sets });
  });
  const endedAt = workout.endedAt === null ? null : shiftTime(workout.endedAt);
  const lastActivityAt = shiftTime(workout.lastActivityAt);
  return applyChanges(
    resetRefusedVersion(blocks === workout.blocks ? workout : { ...workout, blocks }),
    { startedAt, endedAt, lastActivityAt },
    now,
  );
}
