import { z } from 'zod';
import { defineRoute } from './api';
import { idSchema, timestampSchema } from './primitives';

/** A user cheers one workout at most once in this time. */
export const CHEER_INTERVAL_MS = 5 * 60_000;

export const cheerSchema = z.object({
  workoutId: idSchema,
  senderId: idSchema,
  cheeredAt: timestampSchema,
});
export type Cheer = z.infer<typeof cheerSchema>;

/** Sent to the lifter and the sender. */
export const cheerEventSchemas = { 'live:cheer': cheerSchema };

export const cheerRoutes = {
  cheerWorkout: defineRoute({
    method: 'PUT',
    path: '/v1/live-workouts/:workoutId/cheer',
    summary: "Cheer a crew-mate's live workout; within 5 minutes, return the previous cheer",
    params: z.object({ workoutId: idSchema }),
    response: cheerSchema,
  }),
};
