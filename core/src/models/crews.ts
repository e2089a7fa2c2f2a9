import { z } from 'zod';
import { getThreadType } from '../rules/threadIds';
import { defineRoute, emptyResponseSchema } from './api';
import { MAX_CREW_NAME_LENGTH, MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from './limits';
import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from './primitives';
import { createSharedTextSchema } from './sharedText';
import { withFallback } from './tolerantParsing';
import { pictureInputSchema, publicUserSchema } from './users';

/** Fits an invite token, or a code with the spaces and hyphens that entry ignores. */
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
  /** The secret in the invitation link. It is replaced together with `code`. */
  inviteToken: z.string().optional(),
  /** A media id, readable by the members. */
  pictureId: idSchema.nullable().optional(),
  ownerId: idSchema,
  weeklyGoal: weeklyGoalSchema,
  pendingGoal: weeklyGoalSchema.nullable(),
  streakWeeks: z.number().int(),
  /** The owner's setting. A week that began while it was on still allows them. */
  allowsAwayWeeks: z.boolean().optional(),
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
  allowsAwayWeeks: z.boolean().optional(),
});
export type NewCrew = z.infer<typeof newCrewSchema>;

const crewChangesSchema = newCrewSchema
  .pick({ name: true, allowsAwayWeeks: true })
  .partial()
  .refine(
    ({ name, allowsAwayWeeks }) => name !== undefined || allowsAwayWeeks !== undefined,
    'must have name or allowsAwayWeeks',
  );
export type CrewChanges = z.infer<typeof crewChangesSchema>;

/** All that the holder of an invitation learns before joining. */
const crewPreviewSchema = crewSchema
  .pick({ name: true, code: true, weeklyGoal: true })
  .extend({ memberCount: z.number().int() });
export type CrewPreview = z.infer<typeof crewPreviewSchema>;

const invitationSchema = z.object({ code: createTextSchema(1, MAX_TYPED_CODE_LENGTH) });

/** The owner removed the user from a crew, which had this name at the time. */
export const crewRemovalSchema = z.object({
  crewId: idSchema,
  crewName: z.string(),
  removedAt: timestampSchema,
});
export type CrewRemoval = z.infer<typeof crewRemovalSchema>;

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
    summary: 'Join a crew by its invite code or token',
    body: invitationSchema,
    response: crewSchema,
  }),
  previewCrew: defineRoute({
    method: 'POST',
    path: '/v1/crews/preview',
    summary: "Get a crew's name, size and goal by its invite code or token",
    body: invitationSchema,
    response: crewPreviewSchema,
  }),
  setCrewPicture: defineRoute({
    method: 'PUT',
    path: '/v1/crews/:crewId/picture',
    summary: "Make an upload the crew's picture, or remove the picture (owner only)",
    params: crewParamsSchema,
    body: pictureInputSchema,
    response: crewSchema,
  }),
  updateCrew: defineRoute({
    method: 'PATCH',
    path: '/v1/crews/:crewId',
    summary: 'Rename a crew, or turn away weeks on or off (owner only)',
    params: crewParamsSchema,
    body: crewChangesSchema,
    response: crewSchema,
  }),
  regenerateCode: defineRoute({
    method: 'POST',
    path: '/v1/crews/:crewId/code',
    summary: 'Replace the invite code and token (owner only)',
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
  /** Sent to the removed member only. */
  'crew:removal': crewRemovalSchema,
};
