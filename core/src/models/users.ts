import { z } from 'zod';
import {
  MAX_BODYWEIGHT_KG,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_REST_SEC,
  MIN_BODYWEIGHT_KG,
  MIN_DISPLAY_NAME_LENGTH,
} from './limits';
import {
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  revisionSchema,
  timestampSchema,
  timeZoneSchema,
  unitSchema,
} from './primitives';
import { withFallback } from './tolerantParsing';

export const DEFAULT_REST_SEC = 90;

/** CosmeticItem ids. */
export const equippedSchema = z.object({
  color: z.string(),
  border: z.string(),
  badge: z.string().nullable(),
});
export type Equipped = z.infer<typeof equippedSchema>;

export const rankStandardSchema = withFallback(z.enum(['default', 'womens']), 'default');
export type RankStandard = z.infer<typeof rankStandardSchema>;

/** All that crew-mates receive about a user. */
export const publicUserSchema = z.object({
  id: idSchema,
  displayName: createTextSchema(MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH),
  equipped: equippedSchema,
  /** The number of drops opened after every item was owned. */
  badgeTier: z.number().int(),
  /** A media id, readable by the user and their current crew-mates. */
  pictureId: idSchema.nullable().optional(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

/** The account as its owner sees it. */
export const userSchema = publicUserSchema.extend({
  email: z.string(),
  unit: unitSchema,
  bodyweightKg: createNumberSchema(MIN_BODYWEIGHT_KG, MAX_BODYWEIGHT_KG).nullable(),
  /** Absent until the user chooses one, which means `default`. */
  rankStandard: rankStandardSchema.optional(),
  /** Orders the choices of several devices. In a request, it defaults to the time of arrival. */
  rankStandardChosenAt: timestampSchema.optional(),
  restDefaultSec: createIntegerSchema(0, MAX_REST_SEC),
  timeZone: timeZoneSchema,
  healthSync: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: timestampSchema,
  revision: revisionSchema,
});
export type User = z.infer<typeof userSchema>;

export const accountBootstrapSchema = z.object({
  user: userSchema,
  blockedUsers: z.array(publicUserSchema),
});
export type AccountBootstrap = z.infer<typeof accountBootstrapSchema>;

/** `null` removes the picture. */
export const pictureInputSchema = z.object({ mediaId: idSchema.nullable() });

export const userParamsSchema = z.object({ userId: idSchema });

export const userEventSchemas = {
  /** Sent to the user and their crew-mates. */
  'user:update': publicUserSchema,
};
