import type { Exercise, MuscleGroup } from '@rackmates/core/models/exercises';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import { LIVE_TIMEOUT_MS, type LiveWorkoutSource } from '@rackmates/core/rules/liveWorkouts';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

export interface LiveWorkoutRow extends LiveWorkoutSource {
  userId: string;
}

/** Returns at most one workout per user: of several active ones, the latest updated is live. */
export async function listLiveWorkouts(
  database: Database,
  userIds: readonly string[],
  now: number,
): Promise<LiveWorkoutRow[]> {
  if (userIds.length === 0) return [];
  const rows = await database
    .selectFrom('workouts')
    .distinctOn('userId')
    .select(['id', 'userId', 'name', 'startedAt', 'lastActivityAt', 'joinedWorkoutId'])
    .select(['blocks', 'revision'])
    .where('userId', '=', matchAnyValue(userIds))
    .where('status', '=', 'active')
    .where('lastActivityAt', '>=', new Date(now - LIVE_TIMEOUT_MS))
    .orderBy('userId')
    .orderBy('lastActivityAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.getTime(),
    lastActivityAt: row.lastActivityAt.getTime(),
    blocks: row.blocks as WorkoutBlock[],
  }));
}

export async function listCustomExercises(
  database: Database,
  exerciseIds: readonly string[],
): Promise<Exercise[]> {
  if (exerciseIds.length === 0) return [];
  const rows = await database
    .selectFrom('customExercises')
    .select(['id', 'name', 'barType', 'trackingType', 'muscleGroup'])
    .where('id', '=', matchAnyValue(exerciseIds))
    .$narrowType<{ muscleGroup: MuscleGroup }>()
    .execute();
  return rows.map((row) => ({ ...row, isMain: false }));
}
