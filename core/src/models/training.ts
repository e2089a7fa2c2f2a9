import { z } from 'zod';
import { defineRoute, type EventPayloads } from './api';
import { customExerciseSchema, exerciseIdSchema, exercisePreferenceSchema } from './exercises';
import {
  MAX_SETS_PER_WORKOUT,
  MAX_TOMBSTONES_PER_WORKOUT,
  MERGED_WORKOUT_LIMIT_FACTOR,
} from './limits';
import { editTimesSchema, idSchema, revisionSchema, timestampSchema } from './primitives';
import { splitSchema } from './splits';
import {
  blockPlanSchema,
  setTargetSchema,
  setTypeSchema,
  setValuesSchema,
  workoutSchema,
} from './workouts';

/** What remains of a deleted split or workout, so that a late retry does not recreate it. */
export const tombstoneSchema = z.object({
  id: idSchema,
  isDeleted: z.literal(true),
  revision: revisionSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

const performedSetSchema = setValuesSchema.extend({
  type: setTypeSchema,
  target: setTargetSchema.nullish(),
  /** Present in a block with a skipped set, where the list order does not give it. */
  slot: z.object({ setNumber: z.number().int(), dropNumber: z.number().int() }).optional(),
});
export type PerformedSet = z.infer<typeof performedSetSchema>;

/** The done sets of one exercise in one finished workout. */
export const exercisePerformanceSchema = z.object({
  exerciseId: exerciseIdSchema,
  workoutId: idSchema,
  splitDayId: idSchema.nullable(),
  startedAt: timestampSchema,
  /** One list for each block of the exercise; that of a skipped block is empty. */
  blocks: z.array(z.array(performedSetSchema)),
  /** The plan of each block. Absent when no block has one. */
  plans: z.array(blockPlanSchema.nullable()).optional(),
});
export type ExercisePerformance = z.infer<typeof exercisePerformanceSchema>;

/**
 * A device drops a synced entity that a snapshot lacks, unless the entity's revision is above the
 * snapshot's, which means that it was written later.
 */
const snapshotSchema = z.object({ revision: revisionSchema });

const splitsSnapshotSchema = snapshotSchema.extend({ splits: z.array(splitSchema) });
export type SplitsSnapshot = z.infer<typeof splitsSnapshotSchema>;

const historySnapshotSchema = snapshotSchema.extend({
  /** The active and the recent workouts, and the latest one of each split. */
  workouts: z.array(workoutSchema),
  /** The latest two per exercise, and per exercise and split day as many as its progression reads. */
  performances: z.array(exercisePerformanceSchema),
});
export type HistorySnapshot = z.infer<typeof historySnapshotSchema>;

export const trainingBootstrapSchema = z.object({
  customExercises: z.array(customExerciseSchema),
  exercisePreferences: z.array(exercisePreferenceSchema),
  splits: splitsSnapshotSchema,
  history: historySnapshotSchema,
});
export type TrainingBootstrap = z.infer<typeof trainingBootstrapSchema>;

export const MAX_DELETION_IDS =
  MERGED_WORKOUT_LIMIT_FACTOR * (MAX_TOMBSTONES_PER_WORKOUT + MAX_SETS_PER_WORKOUT);

const workoutParamsSchema = z.object({ workoutId: idSchema });
const splitParamsSchema = z.object({ splitId: idSchema });
const workoutBodySchema = workoutSchema.omit({ id: true });

/** What the deleting device had seen. With neither field, that is everything stored. */
const workoutDeletionSchema = z.object({
  revision: revisionSchema,
  /** The tombstones of its copy, and the ids of the ticks in it. */
  deletedIds: z.array(idSchema).max(MAX_DELETION_IDS),
});
export type WorkoutDeletion = Partial<z.infer<typeof workoutDeletionSchema>>;

/** The workout remains when it has done sets that the deleting device had not seen. */
const deletionResultSchema = z.union([tombstoneSchema, workoutSchema]);

export const trainingRoutes = {
  getHistorySnapshot: defineRoute({
    method: 'GET',
    path: '/v1/workouts/snapshot',
    summary: 'Get the recent workouts and last-time numbers',
    workload: 'sync',
    response: historySnapshotSchema,
  }),
  getWorkout: defineRoute({
    method: 'GET',
    path: '/v1/workouts/:workoutId',
    summary: "Get one of the user's workouts",
    params: workoutParamsSchema,
    response: workoutSchema,
  }),
  saveWorkout: defineRoute({
    method: 'PUT',
    path: '/v1/workouts/:workoutId',
    summary: 'Merge a copy of a workout into the stored one and return the result',
    params: workoutParamsSchema,
    body: workoutBodySchema,
    response: workoutSchema,
  }),
  saveWorkoutDelta: defineRoute({
    method: 'PUT',
    path: '/v1/workouts/:workoutId/delta',
    summary: 'Merge the blocks and sets of an active workout that changed since `revision`',
    acceptsSocketSession: true,
    params: workoutParamsSchema,
    body: workoutBodySchema,
    /** `null` when the delta does not apply, so that the client has to send the whole workout. */
    response: z.object({ revision: revisionSchema.nullable() }),
  }),
  autoFinishWorkout: defineRoute({
    method: 'PUT',
    path: '/v1/workouts/:workoutId/auto-finish',
    summary: 'Merge a copy of a workout, then finish or discard the result if it is idle',
    params: workoutParamsSchema,
    body: workoutBodySchema,
    response: workoutSchema,
  }),
  deleteWorkout: defineRoute({
    method: 'DELETE',
    path: '/v1/workouts/:workoutId',
    summary: 'Delete a workout and its card, except for sets that were done after `revision`',
    params: workoutParamsSchema,
    query: z.object({ revision: z.coerce.number().pipe(revisionSchema).optional() }),
    response: deletionResultSchema,
  }),
  saveWorkoutDeletion: defineRoute({
    method: 'PUT',
    path: '/v1/workouts/:workoutId/deletion',
    summary: 'Delete a workout as of `revision`, and also the later ticks in `deletedIds`',
    params: workoutParamsSchema,
    body: workoutDeletionSchema,
    response: deletionResultSchema,
  }),
  saveSplit: defineRoute({
    method: 'PUT',
    path: '/v1/splits/:splitId',
    summary: 'Merge a copy of a split into the stored one, unless that is deleted',
    params: splitParamsSchema,
    body: splitSchema.omit({ id: true }).extend(editTimesSchema.shape),
    response: z.union([tombstoneSchema, splitSchema]),
  }),
  deleteSplit: defineRoute({
    method: 'DELETE',
    path: '/v1/splits/:splitId',
    summary: 'Delete a split',
    params: splitParamsSchema,
    response: tombstoneSchema,
  }),
  saveCustomExercise: defineRoute({
    method: 'PUT',
    path: '/v1/exercises/:exerciseId',
    summary: 'Merge a copy of a custom exercise into the stored one',
    params: z.object({ exerciseId: idSchema }),
    body: customExerciseSchema.omit({ id: true }).extend(editTimesSchema.shape),
    response: customExerciseSchema,
  }),
  saveExercisePreference: defineRoute({
    method: 'PUT',
    path: '/v1/exercises/:exerciseId/preference',
    summary: "Merge a copy of the user's settings for an exercise into the stored ones",
    params: z.object({ exerciseId: exerciseIdSchema }),
    body: exercisePreferenceSchema.omit({ id: true }).extend(editTimesSchema.shape),
    response: exercisePreferenceSchema,
  }),
};

/** Sent to the owner's devices only. */
export const trainingEventSchemas = {
  'workout:update': workoutSchema.pick({ id: true, revision: true }),
  'workout:delete': tombstoneSchema,
  /** The finished workouts changed, so snapshots below `revision` are out of date. */
  'history:update': snapshotSchema,
  'split:update': z.union([tombstoneSchema, splitSchema]),
  'exercises:update': z.array(customExerciseSchema),
  'exercise-preference:update': exercisePreferenceSchema,
};
export type TrainingEvents = EventPayloads<typeof trainingEventSchemas>;
