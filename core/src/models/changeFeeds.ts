import { z } from 'zod';
import { defineRoute } from './api';
import { cardStateSchema } from './cards';
import { importHeaderSchema } from './imports';
import { measurementSchema } from './measurements';
import { createCursorSchema, WORKOUT_CURSOR_PATTERN, workoutPageQuerySchema } from './pages';
import { idSchema, revisionSchema } from './primitives';
import { tombstoneSchema } from './training';
import { workoutSchema } from './workouts';

const changeQuerySchema = workoutPageQuerySchema.extend({
  /** The `revision` of the first page of the previous complete download, or 0. */
  afterRevision: z.coerce.number().pipe(revisionSchema),
});
export type ChangeQuery = z.infer<typeof changeQuerySchema>;

const changePageSchema = z.object({
  nextCursor: z.string().nullable(),
  /** The latest revision. A change made between two pages has a higher one than the first page. */
  revision: revisionSchema,
  /** The number of changes on the later pages. */
  remainingCount: z.number().int(),
});
export type ChangePage<Item> = z.infer<typeof changePageSchema> & { items: Item[] };

const workoutChangeSchema = z.union([
  tombstoneSchema.extend({ importId: idSchema.nullable() }),
  workoutSchema,
]);

const importStateSchema = importHeaderSchema.extend({ id: idSchema, isUndone: z.boolean() });
export type ImportState = z.infer<typeof importStateSchema>;

const workoutChangePageSchema = changePageSchema.extend({
  items: z.array(workoutChangeSchema),
  /** The imports that `items` refer to. */
  imports: z.array(importStateSchema),
});
export type WorkoutChangePage = z.infer<typeof workoutChangePageSchema>;

export const changeFeedRoutes = {
  listWorkoutChanges: defineRoute({
    method: 'GET',
    path: '/v1/history/workout-changes',
    summary: "List the user's finished and deleted workouts, latest change first",
    workload: 'sync',
    query: changeQuerySchema.extend({
      cursor: createCursorSchema(`${WORKOUT_CURSOR_PATTERN}(?:_\\d{1,9})?`),
    }),
    response: workoutChangePageSchema,
  }),
  listMeasurementChanges: defineRoute({
    method: 'GET',
    path: '/v1/history/measurement-changes',
    summary: "List the user's bodyweights and body measurements, latest change first",
    workload: 'sync',
    query: changeQuerySchema.extend({
      cursor: createCursorSchema('\\d{1,9}'),
    }),
    response: changePageSchema.extend({ items: z.array(measurementSchema) }),
  }),
  listCardChanges: defineRoute({
    method: 'GET',
    path: '/v1/history/card-changes',
    summary: "List the user's posted and deleted cards, latest change first",
    workload: 'sync',
    query: changeQuerySchema,
    response: changePageSchema.extend({ items: z.array(cardStateSchema) }),
  }),
};
