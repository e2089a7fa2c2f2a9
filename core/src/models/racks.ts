import { z } from 'zod';
import { defineRoute } from './api';
import { exerciseSchema } from './exercises';
import { idSchema, nameSchema, revisionSchema, timestampSchema } from './primitives';
import { rackSharingSchema } from './rackSharing';
import { setValuesSchema, weightKgSchema } from './workouts';

const rackSetSchema = setValuesSchema.extend({
  exerciseName: nameSchema,
  trackingType: exerciseSchema.shape.trackingType,
  usesBar: z.boolean(),
  isWarmup: z.boolean(),
  setNumber: z.number().int(),
  dropNumber: z.number().int(),
  setCount: z.number().int(),
});
export type RackSet = z.infer<typeof rackSetSchema>;

/** All that crew-mates receive about a workout that shares a rack, or did. */
const rackLifterSchema = rackSharingSchema.omit({ turns: true }).extend({
  workoutId: idSchema,
  userId: idSchema,
  groupId: idSchema,
  revision: revisionSchema,
  lastActivityAt: timestampSchema,
  /** Of any exercise; 0 before the first turn. */
  latestTurnAt: timestampSchema,
  /** The latest turn with the bar. Its plates stay on the bar after the lifter has left. */
  latestLoading: z
    .object({
      takenAt: timestampSchema,
      weightKg: weightKgSchema,
      platesPerSide: z.array(z.number()),
    })
    .nullable(),
  /** `null` when no set is left to do, and unless `isSharing`. */
  nextSet: rackSetSchema.nullable(),
});
export type RackLifter = z.infer<typeof rackLifterSchema>;

/** Sent to the recipients of `live:update`. */
export const rackEventSchemas = { 'rack:update': rackLifterSchema };

export const rackRoutes = {
  listRackLifters: defineRoute({
    method: 'GET',
    path: '/v1/racks/:groupId/lifters',
    summary: "List the crew-mates who share a joined workout's rack, or recently did",
    params: z.object({ groupId: idSchema }),
    response: z.object({ lifters: z.array(rackLifterSchema) }),
  }),
};
