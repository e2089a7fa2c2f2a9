/**
 * Small entities that only their owner reads. An entry in `PERSONAL_ENTITIES` gives a kind its two
 * routes, its event, a bootstrap section, an export section and a replica in the app's outbox.
 */
import { z } from 'zod';
import { defineRoute, type RouteDefinition } from './api';
import { goalSchema } from './goals';
import { gymSchema } from './gyms';
import {
  MAX_GOALS_PER_USER,
  MAX_GYMS_PER_USER,
  MAX_PINNED_LIFTS,
  MAX_WEEKLY_GOALS_PER_USER,
  MAX_PROGRESS_PHOTOS_PER_USER,
} from './limits';
import {
  mapPersonalEntityKinds,
  PERSONAL_ENTITY_KINDS,
  type PersonalEntityKind,
} from './personalEntityKinds';
import { editTimesSchema, idSchema, revisionSchema, type Edited } from './primitives';
import { progressPhotoSchema } from './progressPhotos';
import { pinnedLiftSchema, weeklyGoalSchema } from './progress';
import { tombstoneSchema, type Tombstone } from './training';

export interface PersonalEntityBase {
  id: string;
  updatedAt: number;
  revision: number;
}

interface PersonalEntityOptions<Entity> {
  /** The user's word for one entity. */
  label: string;
  path: RouteDefinition['path'];
  /** Must bound the entity's size. A field named `…At` is a time that is not in the future. */
  schema: z.ZodObject & z.ZodType<Entity>;
  /** Per user. The bootstrap holds all of them. */
  maxCount: number;
  /** The entity has the id of an uploaded image, which is private and is deleted with it. */
  hasImage?: boolean;
}

function definePersonalEntity<Entity extends PersonalEntityBase>(
  options: PersonalEntityOptions<Entity>,
) {
  const { label, schema, maxCount, hasImage = false } = options;
  const path = `${options.path}/:id` as const;
  const params = z.object({ id: idSchema });
  const storedSchema: z.ZodType<PersonalEntityBase | Tombstone> = z.union([
    tombstoneSchema,
    schema,
  ]);
  const body: z.ZodType = schema.omit({ id: true }).extend(editTimesSchema.shape);
  return {
    label,
    maxCount,
    hasImage,
    schema: schema as z.ZodType<Entity>,
    storedSchema,
    saveRoute: defineRoute({
      method: 'PUT',
      path,
      summary: `Merge a copy of a ${label.toLowerCase()} into the stored one, unless that is deleted`,
      params,
      body: body as z.ZodType<Edited<Omit<PersonalEntityBase, 'id'>>>,
      response: storedSchema,
    }),
    deleteRoute: defineRoute({
      method: 'DELETE',
      path,
      summary: `Delete a ${label.toLowerCase()}`,
      params,
      response: tombstoneSchema,
    }),
  };
}

export const PERSONAL_ENTITIES = {
  goal: definePersonalEntity({
    label: 'Goal',
    path: '/v1/goals',
    schema: goalSchema,
    maxCount: MAX_GOALS_PER_USER,
  }),
  progressPhoto: definePersonalEntity({
    label: 'Progress photo',
    path: '/v1/progress-photos',
    schema: progressPhotoSchema,
    maxCount: MAX_PROGRESS_PHOTOS_PER_USER,
    hasImage: true,
  }),
  pinnedLift: definePersonalEntity({
    label: 'Pinned lift',
    path: '/v1/pinned-lifts',
    schema: pinnedLiftSchema,
    maxCount: MAX_PINNED_LIFTS,
  }),
  weeklyGoal: definePersonalEntity({
    label: 'Weekly goal',
    path: '/v1/weekly-goals',
    schema: weeklyGoalSchema,
    maxCount: MAX_WEEKLY_GOALS_PER_USER,
  }),
  gym: definePersonalEntity({
    label: 'Gym',
    path: '/v1/gyms',
    schema: gymSchema,
    maxCount: MAX_GYMS_PER_USER,
  }),
} satisfies Record<PersonalEntityKind, unknown>;

export type PersonalEntity<Kind extends PersonalEntityKind> = z.infer<
  (typeof PERSONAL_ENTITIES)[Kind]['schema']
>;

/** For each kind, its entities and the latest revision of any of them, deleted ones included. */
export const personalEntitiesBootstrapSchema = z.object(
  mapPersonalEntityKinds((kind) =>
    z.object({
      revision: revisionSchema,
      entities: z.array<z.ZodType<PersonalEntityBase>>(PERSONAL_ENTITIES[kind].schema),
    }),
  ),
);
export type PersonalEntitiesBootstrap = z.infer<typeof personalEntitiesBootstrapSchema>;

/** Sent to the owner's devices only. */
export const personalEntityEventSchemas = Object.fromEntries(
  PERSONAL_ENTITY_KINDS.map((kind) => [`${kind}:update`, PERSONAL_ENTITIES[kind].storedSchema]),
) as Record<`${PersonalEntityKind}:update`, z.ZodType<PersonalEntityBase | Tombstone>>;
