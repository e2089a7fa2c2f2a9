import { z } from 'zod';
import { defineRoute, emptyResponseSchema } from './api';
import { revisionSchema } from './primitives';
import { createSharedTextSchema } from './sharedText';
import { accountBootstrapSchema, pictureInputSchema, userParamsSchema, userSchema } from './users';

export const DELETE_CONFIRMATION = 'DELETE';

/** Leaves room for later revisions in a 32-bit column. */
const MAX_LOST_REVISION = 1_000_000_000;

export const newDisplayNameSchema = createSharedTextSchema(userSchema.shape.displayName);

const profileChangesSchema = userSchema
  .pick({
    unit: true,
    bodyweightKg: true,
    rankStandard: true,
    rankStandardChosenAt: true,
    restDefaultSec: true,
    timeZone: true,
    healthSync: true,
  })
  .extend({ displayName: newDisplayNameSchema })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const profileUpdateSchema = profileChangesSchema.extend({
  /** After a restore: the revision that had these values. They apply only if the stored one is lower. */
  lostRevision: revisionSchema.max(MAX_LOST_REVISION).optional(),
});
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const accountRoutes = {
  getAccount: defineRoute({
    method: 'GET',
    path: '/v1/account',
    summary: 'Get the profile and the blocked users',
    response: accountBootstrapSchema,
  }),
  updateProfile: defineRoute({
    method: 'PATCH',
    path: '/v1/account',
    summary: 'Change the given fields of the profile',
    body: profileUpdateSchema,
    response: userSchema,
  }),
  setPicture: defineRoute({
    method: 'PUT',
    path: '/v1/account/picture',
    summary: 'Make an upload the profile picture, or remove the picture',
    body: pictureInputSchema,
    response: userSchema,
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/v1/account',
    summary: 'Delete the account and all of its content',
    workload: 'bulk',
    query: z.object({ confirmation: z.literal(DELETE_CONFIRMATION) }),
    response: emptyResponseSchema,
  }),
  blockUser: defineRoute({
    method: 'PUT',
    path: '/v1/account/blocks/:userId',
    summary: 'Block a crew-mate, or a user who wrote in one of the threads',
    params: userParamsSchema,
    response: accountBootstrapSchema,
  }),
  unblockUser: defineRoute({
    method: 'DELETE',
    path: '/v1/account/blocks/:userId',
    summary: 'Unblock a user',
    params: userParamsSchema,
    response: accountBootstrapSchema,
  }),
};
