import { z } from 'zod';
import { RECORD_TYPES } from '../rules/recordValues';
import { defineRoute } from './api';
import { exerciseIdSchema, mainLiftSchema, trackingTypeSchema } from './exercises';
import {
  createIntegerSchema,
  idSchema,
  nameSchema,
  revisionSchema,
  timestampSchema,
} from './primitives';
import { rankStandardSchema } from './users';
import { repsSchema, weightKgSchema } from './workouts';

const MAX_RANK_TIER = 7;

export const recordTypeSchema = z.enum(RECORD_TYPES);
const rankTierSchema = createIntegerSchema(0, MAX_RANK_TIER);

/** One step in the progression of an exercise's record of one type. */
export const personalRecordSchema = z.object({
  exerciseId: exerciseIdSchema,
  type: recordTypeSchema,
  /** In kg, or a count for the type `reps`. */
  value: z.number(),
  workoutId: idSchema,
  setId: idSchema,
  weightKg: weightKgSchema,
  reps: repsSchema,
  /** The start of the workout. */
  achievedAt: timestampSchema,
  /** The value that this record beat. `null` for a first record and for more reps at the record weight. */
  previousValue: z.number().nullable(),
  /** The `achievedAt` of the record that beat this one; `null` while it stands. */
  supersededAt: timestampSchema.nullable(),
});
export type PersonalRecord = z.infer<typeof personalRecordSchema>;

export const rankSchema = z.object({
  lift: mainLiftSchema,
  tier: rankTierSchema,
  e1rmKg: z.number(),
});
export type Rank = z.infer<typeof rankSchema>;

/** The PRs of one exercise in one workout, with the set that represents them. */
export const recordPostSchema = z.object({
  kind: z.literal('pr'),
  exerciseId: exerciseIdSchema,
  exerciseName: nameSchema,
  trackingType: trackingTypeSchema,
  types: z.array(recordTypeSchema),
  weightKg: weightKgSchema,
  reps: repsSchema,
});
export type RecordPost = z.infer<typeof recordPostSchema>;

export const rankPostSchema = z.object({
  kind: z.literal('rank'),
  lift: mainLiftSchema,
  tier: rankTierSchema,
  /** Absent for `default`. */
  standard: rankStandardSchema.optional(),
});
export type RankPost = z.infer<typeof rankPostSchema>;

export const recordsBootstrapSchema = z.object({
  /** Rises with every change to the user's finished workouts. */
  revision: revisionSchema,
  workoutCount: z.number().int(),
  /** The workouts of `workoutCount` that started at or after `recentSince`. */
  recentWorkoutIds: z.array(idSchema),
  recentSince: timestampSchema,
  /** The standing records, and those that recent workouts beat, so that an offline edit can restore them. */
  records: z.array(personalRecordSchema),
});
export type RecordsBootstrap = z.infer<typeof recordsBootstrapSchema>;

export const recordRoutes = {
  getRecords: defineRoute({
    method: 'GET',
    path: '/v1/records',
    summary: 'Get the records that a device keeps for offline use',
    response: recordsBootstrapSchema,
  }),
};
