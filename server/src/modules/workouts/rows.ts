import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import type { RackSharing } from '@rackmates/core/models/rackSharing';
import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import { getLocalDate, getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { listPerformances } from '@rackmates/core/rules/lastTime';
import { getBestRecordValues, getMaxRepsAtWeight } from '@rackmates/core/rules/recordValues';
import type { StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import {
  computeVolumeKg,
  countDoneSets,
  isCountedWorkout,
} from '@rackmates/core/rules/workoutStats';
import type { Insertable, Selectable } from 'kysely';
import type { ExercisePerformances, Workouts } from '../../infrastructure/database/schema';

/** The columns that are written; PostgreSQL generates the others. */
export type WorkoutRow = Omit<Selectable<Workouts>, 'byteCount' | 'feedRevision'>;
export type PerformanceRow = Insertable<ExercisePerformances>;

export function convertRowToWorkout(row: WorkoutRow): Workout {
  return {
    id: row.id,
    name: row.name,
    note: row.note,
    status: row.status,
    startedAt: row.startedAt.getTime(),
    endedAt: row.endedAt?.getTime() ?? null,
    lastActivityAt: row.lastActivityAt.getTime(),
    timeZone: row.timeZone,
    splitDayId: row.splitDayId,
    sourceCardId: row.sourceCardId,
    joinedWorkoutId: row.joinedWorkoutId,
    ...(row.rack !== null && { rack: row.rack as RackSharing }),
    importId: row.importId,
    updatedAt: row.updatedAt.getTime(),
    ...(row.fieldTimes !== null && { fieldTimes: row.fieldTimes }),
    blocks: row.blocks as WorkoutBlock[],
    deletedIds: row.deletedIds,
    revision: row.revision,
  };
}

export function mapStoredWorkoutRow(row: WorkoutRow): StoredWorkout {
  const tickLog = row.tickLog as Pick<StoredWorkout, 'receipts' | 'removal'>;
  return { ...tickLog, workout: convertRowToWorkout(row), isAutoClosed: row.isAutoClosed };
}

/** With `blockIndex`, the row's `blocks` holds only that block. */
export function buildWorkoutRow(
  userId: string,
  { workout, isAutoClosed, ...tickLog }: StoredWorkout,
  getExercise: ExerciseLookup,
  blockIndex?: number,
): WorkoutRow {
  const { startedAt, endedAt, timeZone, blocks } = workout;
  const localDate = getLocalDate(startedAt, timeZone);
  // Spreading `workout` and replacing the fields whose type differs is several times as slow.
  return {
    id: workout.id,
    name: workout.name,
    note: workout.note,
    status: workout.status,
    splitDayId: workout.splitDayId,
    sourceCardId: workout.sourceCardId,
    joinedWorkoutId: workout.joinedWorkoutId,
    importId: workout.importId,
    deletedIds: workout.deletedIds,
    revision: workout.revision,
    timeZone,
    userId,
    isAutoClosed,
    startedAt: new Date(startedAt),
    endedAt: endedAt === null ? null : new Date(endedAt),
    lastActivityAt: new Date(workout.lastActivityAt),
    updatedAt: new Date(workout.updatedAt),
    fieldTimes: workout.fieldTimes ? JSON.stringify(workout.fieldTimes) : null,
    rack: workout.rack ? JSON.stringify(workout.rack) : null,
    blocks: JSON.stringify(blockIndex === undefined ? blocks : blocks[blockIndex]),
    tickLog: JSON.stringify(tickLog),
    localDate,
    weekStart: getWeekStartOfDate(localDate),
    isCounted: isCountedWorkout(workout),
    doneSetCount: countDoneSets(workout),
    volumeKg: computeVolumeKg(workout, getExercise),
  };
}

export function buildPerformanceRows(
  userId: string,
  workout: Workout,
  getExercise: ExerciseLookup,
): PerformanceRow[] {
  const startedAt = new Date(workout.startedAt);
  return listPerformances(workout).map(({ workoutId, exerciseId, splitDayId, blocks, plans }) => {
    const best = getBestRecordValues(blocks.flat(), getExercise(exerciseId).trackingType);
    return {
      workoutId,
      exerciseId,
      userId,
      startedAt,
      splitDayId,
      bestE1rmKg: best.e1rm,
      bestWeightKg: best.weight,
      bestWeightReps: getMaxRepsAtWeight(blocks.flat(), best.weight),
      bestReps: best.reps,
      performedBlocks: JSON.stringify(blocks),
      blockPlans: plans && JSON.stringify(plans),
    };
  });
}
