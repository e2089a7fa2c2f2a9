import { z } from 'zod';
import { exerciseIdSchema } from './exercises';
import { MAX_DAYS_PER_SPLIT, MAX_ITEMS_PER_SPLIT_DAY, MAX_SETS_PER_SPLIT_ITEM } from './limits';
import {
  createIntegerSchema,
  idSchema,
  nameSchema,
  revisionSchema,
  timestampSchema,
} from './primitives';
import { repsSchema, setDistanceSchema, setDurationSchema, supersetGroupSchema } from './workouts';

export const splitItemSchema = z.object({
  id: idSchema,
  exerciseId: exerciseIdSchema,
  sets: createIntegerSchema(1, MAX_SETS_PER_SPLIT_ITEM),
  reps: repsSchema,
  /** The upper bound of a rep range. */
  maxReps: repsSchema.nullable(),
  /** The target of a timed exercise. */
  durationSec: setDurationSchema.nullable(),
  /** The target in metres, in place of reps or a time. */
  distanceM: setDistanceSchema.nullish(),
  supersetGroup: supersetGroupSchema.nullable(),
});
export type SplitItem = z.infer<typeof splitItemSchema>;

/** A day's index is its position in `days`. Workouts refer to its id, which reordering does not change. */
const splitDaySchema = z.object({
  id: idSchema,
  name: nameSchema,
  items: z.array(splitItemSchema).max(MAX_ITEMS_PER_SPLIT_DAY),
});
export type SplitDay = z.infer<typeof splitDaySchema>;

export const splitSchema = z.object({
  id: idSchema,
  name: nameSchema,
  days: z.array(splitDaySchema).max(MAX_DAYS_PER_SPLIT),
  /** The split with the latest value is the active one, so that switching is a single write. */
  activatedAt: timestampSchema,
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type Split = z.infer<typeof splitSchema>;
