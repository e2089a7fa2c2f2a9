import { z } from 'zod';
import { exerciseIdSchema } from './exercises';
import { MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from './limits';
import {
  createIntegerSchema,
  idSchema,
  localDateSchema,
  revisionSchema,
  timestampSchema,
} from './primitives';

const entitySchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  revision: revisionSchema,
});

/** An exercise that Progress lists beside the main lifts. Two devices can each pin the same one. */
export const pinnedLiftSchema = entitySchema.extend({ exerciseId: exerciseIdSchema });

/** The user's own goal from `weekStart` on. Of two for one week, the later `updatedAt` applies. */
export const weeklyGoalSchema = entitySchema.extend({
  weekStart: localDateSchema,
  workoutCount: createIntegerSchema(MIN_WEEKLY_GOAL, MAX_WEEKLY_GOAL),
});
export type WeeklyGoal = z.infer<typeof weeklyGoalSchema>;
