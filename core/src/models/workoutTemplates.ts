import { z } from 'zod';
import { exerciseSchema } from './exercises';
import { MAX_BLOCKS_PER_WORKOUT, MAX_SETS_PER_WORKOUT } from './limits';
import { createIntegerSchema, idSchema, nameSchema } from './primitives';
import {
  repsSchema,
  setDistanceSchema,
  setDurationSchema,
  setTypeSchema,
  supersetGroupSchema,
} from './workouts';

const setCountSchema = createIntegerSchema(0, MAX_SETS_PER_WORKOUT);

const templateItemSchema = z.object({
  exercise: exerciseSchema,
  /** Excludes warm-ups and drop sets. An omitted count is taken from last time. */
  setCount: setCountSchema.optional(),
  warmupSetCount: setCountSchema.optional(),
  /** The type of each set in order. It takes precedence over the counts. */
  setTypes: z.array(setTypeSchema).max(MAX_SETS_PER_WORKOUT).optional(),
  /** Targets, which apply when the user has no last-time numbers. */
  reps: repsSchema.nullish(),
  durationSec: setDurationSchema.nullish(),
  distanceM: setDistanceSchema.nullish(),
  supersetGroup: supersetGroupSchema.nullish(),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

/** What a new workout copies from a split day, a card or a live workout. It holds no weights. */
export const workoutTemplateSchema = z.object({
  name: nameSchema,
  splitDayId: idSchema.nullish(),
  sourceCardId: idSchema.nullish(),
  joinedWorkoutId: idSchema.nullish(),
  items: z.array(templateItemSchema).max(MAX_BLOCKS_PER_WORKOUT),
});
export type WorkoutTemplate = z.infer<typeof workoutTemplateSchema>;
