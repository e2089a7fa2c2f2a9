import type { Split } from '@rackmates/core/models/splits';
import type { ExercisePerformance, HistorySnapshot } from '@rackmates/core/models/training';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { listHistoryDepths } from '@rackmates/core/rules/progression/itemSessions';
import type { Database } from '../../infrastructure/database/database';
import { getHistoryRevision } from './repository';
import * as snapshotRepository from './snapshotRepository';

/** Covers the current week in every time zone. */
const RECENT_WINDOW_MS = 8 * DAY_MS;

/** The next split day follows from this workout, however many others came after it. */
function findLatestWorkoutId(
  split: Split,
  latestFirst: readonly ExercisePerformance[],
): string | undefined {
  const dayIds = new Set<string | null>(split.days.map(({ id }) => id));
  return latestFirst.find(({ splitDayId }) => dayIds.has(splitDayId))?.workoutId;
}

/** `snapshot` must come from `runInSnapshot`, so that the revision matches the rows. */
export async function readHistorySnapshot(
  snapshot: Database,
  userId: string,
  splits: readonly Split[],
  now: number,
): Promise<HistorySnapshot> {
  const [revision, performances] = await Promise.all([
    getHistoryRevision(snapshot, userId),
    snapshotRepository.listLatestPerformances(snapshot, userId, listHistoryDepths(splits)),
  ]);
  const latestFirst = performances.toSorted((left, right) => right.startedAt - left.startedAt);
  return {
    revision,
    performances,
    workouts: await snapshotRepository.listSnapshotWorkouts(
      snapshot,
      userId,
      now - RECENT_WINDOW_MS,
      splits.flatMap((split) => findLatestWorkoutId(split, latestFirst) ?? []),
    ),
  };
}
