import { z } from 'zod';
import { defineRoute } from './api';
import { crewParamsSchema } from './crews';
import { idSchema, timestampSchema } from './primitives';

/** The user's latest nudge of one crew-mate. */
const nudgeSchema = z.object({ recipientId: idSchema, sentAt: timestampSchema });
export type Nudge = z.infer<typeof nudgeSchema>;

/** Those of the last 24 hours. */
export const recentNudgesSchema = z.object({ nudges: z.array(nudgeSchema) });
export type RecentNudges = z.infer<typeof recentNudgesSchema>;

export const nudgeRoutes = {
  listNudges: defineRoute({
    method: 'GET',
    path: '/v1/account/nudges',
    summary: 'List the nudges that the user sent in the last 24 hours',
    response: recentNudgesSchema,
  }),
  nudgeMember: defineRoute({
    method: 'POST',
    path: '/v1/crews/:crewId/members/:userId/nudge',
    summary:
      'Nudge a member who is below the goal; a repeat within 24 hours returns the first nudge',
    params: crewParamsSchema.extend({ userId: idSchema }),
    response: nudgeSchema,
  }),
};

export const nudgeEventSchemas = {
  /** Sent to the sender's devices. The recipient receives a direct message. */
  'nudge:sent': nudgeSchema,
};
