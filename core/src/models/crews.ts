import { z } from 'zod';
import { getThreadType } from '../rules/threadIds';
import { defineRoute, emptyResponseSchema } from './api';
import { MAX_CREW_NAME_LENGTH, MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from './limits';
import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from './primitives';
import { createSharedTextSchema } from './sharedText';
import { withFallback } from './tolerantParsing';
import { publicUserSchema } from './users';

/** Allows for the spaces and hyphens that code entry ignores. */
const MAX_TYPED_CODE_LENGTH = 32;

export const weeklyGoalSchema = createIntegerSchema(MIN_WEEKLY_GOAL, MAX_WEEKLY_GOAL);

const crewMemberSchema = publicUserSchema.extend({
  role: withFallback(z.enum(['owner', 'member']), 'member'),
  joinedAt: timestampSchema,
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

export const crewSchema = z.object({
  id: idSchema,
  name: createTextSchema(1, MAX_CREW_NAME_LENGTH),
  code: z.string(),
  ownerId: idSchema,
  weeklyGoal: weeklyGoalSchema,
  pendingGoal: weeklyGoalSchema.nullable(),
  streakWeeks: z.number().int(),
  createdAt: timestampSchema,
  /** Longest-standing first. */
  members: z.array(crewMemberSchema),
  /** Those who left, for the names on their messages and posts. */
  formerMembers: z.array(publicUserSchema),
});
export type Crew = z.infer<typeof crewSchema>;

export const newCrewSchema = z.object({
  name: createSharedTextSchema(crewSchema.shape.name),
  weeklyGoal: weeklyGoalSchema,
});
export type NewCrew = z.infer<typeof newCrewSchema>;

export const crewParamsSchema = z.object({ crewId: idSchema });

export const crewRoutes = {
  listCrews: defineRoute({
    method: 'GET',
    path: '/v1/crews',
    summary: "List the user's crews with their members",
    response: z.array(crewSchema),
  }),
  createCrew: defineRoute({
    method: 'PUT',
    path: '/v1/crews/:crewId',
    summary: 'Create a crew that the user owns',
    params: z.object({
      crewId: idSchema.refine((id) => getThreadType(id) === 'crew', 'must not have UUID version 0'),
    }),
    body: newCrewSchema,
    response: crewSchema,
  }),
  joinCrew: defineRoute({
    method: 'POST',
    path: '/v1/crews/join',
    summary: 'Join a crew by its invite code',
    body: z.object({ code: createTextSchema(1, MAX_TYPED_CODE_LENGTH) }),
    response: crewSchema,
  }),
  renameCrew: defineRoute({
    method: 'PATCH',
    path: '/v1/crews/:crewId',
    summary: 'Rename a crew (owner only)',
    params: crewParamsSchema,
    body: newCrewSchema.pick({ name: true }),
    response: crewSchema,
  }),
  regenerateCode: defineRoute({
    method: 'POST',
    path: '/v1/crews/:crewId/code',
    summary: 'Replace the invite code (owner only)',
    params: crewParamsSchema,
    response: crewSchema,
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/v1/crews/:crewId/members/:userId',
    summary: 'Remove another member and replace the invite code (owner only)',
    params: crewParamsSchema.extend({ userId: idSchema }),
    response: crewSchema,
  }),
  leaveCrew: defineRoute({
    method: 'DELETE',
    path: '/v1/crews/:crewId/membership',
    summary: 'Leave a crew',
    params: crewParamsSchema,
    response: emptyResponseSchema,
  }),
};

export const crewEventSchemas = {
  /** The crew's details or members changed. A user who has just left receives it too. */
  'crew:update': crewParamsSchema,
};
