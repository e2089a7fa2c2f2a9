import { z } from 'zod';
import { getWeekdayIndex } from '../rules/calendar';
import { defineRoute } from './api';
import { localDateSchema } from './primitives';

/** Every week that the user has marked, oldest first. */
export const awayWeeksSchema = z.object({ weekStarts: z.array(localDateSchema) });
export type AwayWeeks = z.infer<typeof awayWeeksSchema>;

const awayWeekParamsSchema = z.object({
  weekStart: localDateSchema.refine((date) => getWeekdayIndex(date) === 0, 'must be a Monday'),
});

export const awayWeekRoutes = {
  listAwayWeeks: defineRoute({
    method: 'GET',
    path: '/v1/account/away-weeks',
    summary: "List the user's away weeks",
    response: awayWeeksSchema,
  }),
  markAwayWeek: defineRoute({
    method: 'PUT',
    path: '/v1/account/away-weeks/:weekStart',
    summary: 'Mark the current or a coming week as away',
    params: awayWeekParamsSchema,
    response: awayWeeksSchema,
  }),
  unmarkAwayWeek: defineRoute({
    method: 'DELETE',
    path: '/v1/account/away-weeks/:weekStart',
    summary: 'Unmark an away week that has not ended',
    params: awayWeekParamsSchema,
    response: awayWeeksSchema,
  }),
};

export const awayWeekEventSchemas = {
  /** Sent to the user who marked or unmarked the week. Their crews receive `week:update`. */
  'away:update': awayWeekParamsSchema,
};
