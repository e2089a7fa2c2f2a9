import { z } from 'zod';
import { defineRoute } from './api';
import { idSchema, localDateSchema, revisionSchema } from './primitives';
import { userSchema } from './users';

export const cosmeticItemIdSchema = z
  .string()
  .regex(/^[a-z-]{1,40}$/, 'must be 1 to 40 lower-case letters and hyphens');

/** A drop is stored once it is earned. Until then the app shows it as locked, from the week's progress. */
const dropSchema = z.object({
  id: idSchema,
  /** `null` after the crew was deleted. */
  crewId: idSchema.nullable(),
  /** The one drop of the week that the user's one-member crews give together. */
  isSolo: z.boolean().default(false),
  weekStart: localDateSchema,
  status: z.enum(['ready', 'opened']),
  /** An opened drop has either `itemId` or, when every item was owned, `badgeTier`. */
  itemId: cosmeticItemIdSchema.nullable(),
  badgeTier: z.number().int().nullable(),
});
export type Drop = z.infer<typeof dropSchema>;

export const inventorySchema = z.object({
  /** The ready drops and the opened ones of the current week, newest week first. */
  drops: z.array(dropSchema),
  /** Includes the starter items. */
  ownedItemIds: z.array(cosmeticItemIdSchema),
  /** The owned items that no drop gives, which `ownedItemIds` omits. Absent while empty. */
  awardItemIds: z.array(cosmeticItemIdSchema).optional(),
  revision: revisionSchema,
});
export type Inventory = z.infer<typeof inventorySchema>;

const openedDropSchema = z.object({
  drop: dropSchema,
  inventory: inventorySchema,
  user: userSchema,
});
export type OpenedDrop = z.infer<typeof openedDropSchema>;

const equippedChangesSchema = z.object({
  color: cosmeticItemIdSchema.optional(),
  border: cosmeticItemIdSchema.optional(),
  badge: cosmeticItemIdSchema.nullable().optional(),
});
export type EquippedChanges = z.infer<typeof equippedChangesSchema>;

export const dropsBootstrapSchema = z.object({ inventory: inventorySchema });
export type DropsBootstrap = z.infer<typeof dropsBootstrapSchema>;

export const dropRoutes = {
  getInventory: defineRoute({
    method: 'GET',
    path: '/v1/inventory',
    summary: "Get the user's drops and cosmetic items",
    response: inventorySchema,
  }),
  equipItems: defineRoute({
    method: 'PATCH',
    path: '/v1/inventory/equipped',
    summary: 'Equip an owned colour, border or badge',
    body: equippedChangesSchema,
    response: userSchema,
  }),
  openDrop: defineRoute({
    method: 'POST',
    path: '/v1/drops/:dropId/open',
    summary: 'Open a drop; a repeated request returns the same reward',
    params: z.object({ dropId: idSchema }),
    response: openedDropSchema,
  }),
};

export const dropEventSchemas = {
  /** Sent to the user when a drop is earned or opened. */
  'drop:update': inventorySchema,
};
