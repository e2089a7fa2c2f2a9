import { z } from 'zod';
import { defineRoute } from './api';
import { cheerSchema } from './cheers';
import { exerciseSchema } from './exercises';
import { idSchema, nameSchema, revisionSchema, timestampSchema } from './primitives';
import { setValuesSchema } from './workouts';
import { workoutTemplateSchema } from './workoutTemplates';

const liveExerciseSchema = exerciseSchema
  .pick({ id: true, name: true, trackingType: true })
  .extend({ doneSetCount: z.number().int(), latestSet: setValuesSchema.nullable() });
export type LiveExercise = z.infer<typeof liveExerciseSchema>;

/** All that crew-mates receive about an active workout. */
const liveWorkoutSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Equal for a workout and all that joined it. */
  groupId: idSchema,
  name: nameSchema,
  startedAt: timestampSchema,
  lastActivityAt: timestampSchema,
  revision: revisionSchema,
  /** `null` when no set is left to do. */
  currentSet: z
    .object({
      exerciseName: nameSchema,
      isWarmup: z.boolean(),
      setNumber: z.number().int(),
      setCount: z.number().int(),
    })
    .nullable(),
  exercises: z.array(liveExerciseSchema),
});
export type LiveWorkout = z.infer<typeof liveWorkoutSchema>;

/** Sent to the lifter's crew-mates, unless either has blocked the other. */
export const liveWorkoutEventSchemas = {
  'live:update': liveWorkoutSchema,
  /** The workout was finished or discarded. Inactivity sends no event. */
  'live:end': z.object({ workoutId: idSchema, userId: idSchema }),
};

export const liveWorkoutRoutes = {
  listLiveWorkouts: defineRoute({
    method: 'GET',
    path: '/v1/live-workouts',
    summary: 'List the live workout of each crew-mate who has one',
    response: z.object({
      liveWorkouts: z.array(liveWorkoutSchema),
      /** Those that the user sent or received within `CHEER_INTERVAL_MS`. */
      cheers: z.array(cheerSchema).optional(),
    }),
  }),
  getLiveWorkoutTemplate: defineRoute({
    method: 'GET',
    path: '/v1/live-workouts/:workoutId/template',
    summary: "Get the exercises and set counts with which to join a crew-mate's live workout",
    params: z.object({ workoutId: idSchema }),
    response: workoutTemplateSchema,
  }),
};
