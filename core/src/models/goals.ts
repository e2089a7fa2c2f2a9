import { z } from 'zod';
import { exerciseIdSchema } from './exercises';
import { MAX_REPS, MAX_WEIGHT_KG } from './limits';
import {
  createNumberSchema,
  idSchema,
  localDateSchema,
  revisionSchema,
  timestampSchema,
} from './primitives';

/** Reps in one set for a `reps` goal, and kilograms otherwise. */
const goalValueSchema = createNumberSchema(0, Math.max(MAX_REPS, MAX_WEIGHT_KG));

export const goalSchema = z.object({
  id: idSchema,
  type: z.enum(['lift', 'reps', 'bodyweight']),
  /** `null` for a bodyweight goal. */
  exerciseId: exerciseIdSchema.nullable(),
  /** The sets of a `reps` goal count from this weight on. */
  minWeightKg: createNumberSchema(0, MAX_WEIGHT_KG).nullish(),
  targetValue: goalValueSchema,
  /** The value on `startDate`. For bodyweight it decides between gaining and losing. */
  startValue: goalValueSchema,
  startDate: localDateSchema,
  targetDate: localDateSchema.nullable(),
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type Goal = z.infer<typeof goalSchema>;
