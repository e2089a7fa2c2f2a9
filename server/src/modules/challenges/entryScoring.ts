import { EXERCISE_IDS_BY_MAIN_LIFT, findMainLift } from '@rackmates/core/catalog/mainLifts';
import type { ChallengeState } from '@rackmates/core/models/challenges';
import { computeLiftGain, getTickTime, type TickedLift } from '@rackmates/core/rules/liftGain';
import { getRecordValues } from '@rackmates/core/rules/recordValues';
import { groupDoneSetsByExercise } from '@rackmates/core/rules/workoutStats';
import type { Database } from '../../infrastructure/database/database';
import { upsertEntries, type EntryValues } from './entryRepository';
import { countWorkouts, listLiftPerformances, type LiftPerformance } from './scoreRepository';

/** A workout that lies wholly before or after the start is represented by its best set. */
function listTickedLifts(performance: LiftPerformance): TickedLift[] {
  const { workoutId, exerciseId, timeZone, importId, bestE1rmKg, blocks } = performance;
  const source = { workoutId, timeZone, isImported: importId !== null };
  const period = {
    startedAt: performance.startedAt.getTime(),
    endedAt: performance.endedAt.getTime(),
  };
  if (!blocks) return [{ ...source, tickedAt: period.startedAt, e1rmKg: bestE1rmKg }];
  return (groupDoneSetsByExercise({ blocks }).get(exerciseId) ?? []).flatMap((set) => {
    const e1rmKg = getRecordValues(set, 'weighted').e1rm;
    return e1rmKg === null ? [] : { ...source, tickedAt: getTickTime(set, period), e1rmKg };
  });
}

async function computeEntries(
  database: Database,
  challenge: ChallengeState,
  userIds: readonly string[],
): Promise<EntryValues[]> {
  const lift = findMainLift(challenge.exerciseId ?? '');
  if (!lift) {
    const counts = await countWorkouts(database, challenge, userIds);
    return userIds.map((userId) => ({ userId, baseline: 0, current: counts.get(userId) ?? 0 }));
  }
  // The variants that count toward a lift's rank also count toward its gain.
  const exerciseIds = EXERCISE_IDS_BY_MAIN_LIFT[lift];
  const performances = await listLiftPerformances(database, challenge, userIds, exerciseIds);
  return userIds.map((userId) => {
    const ownPerformances = performances.filter((performance) => performance.userId === userId);
    return { userId, ...computeLiftGain(challenge, ownPerformances.flatMap(listTickedLifts)) };
  });
}

/** Computes the entries of `userIds` (at least one) from their workouts, and inserts or updates them. */
export async function scoreEntries(
  database: Database,
  challenge: ChallengeState,
  userIds: readonly string[],
): Promise<void> {
  await upsertEntries(database, challenge.id, await computeEntries(database, challenge, userIds));
}
