import { z } from 'zod';
import { STRENGTH_METRICS } from '../statistics/strength';
import { defineRoute } from './api';
import { exerciseIdSchema, mainLiftSchema } from './exercises';
import { timestampSchema } from './primitives';
import { trendRangeSchema } from './profiles';
import { userParamsSchema } from './users';

/** The change over the period, to one decimal. `null` without an earlier value above 0. */
const percentSchema = z.number().nullable();

const liftChangeSchema = z.object({
  lift: mainLiftSchema,
  ownPercent: percentSchema,
  matePercent: percentSchema,
});
export type LiftChange = z.infer<typeof liftChangeSchema>;

const metricTrendSchema = z.object({
  /** The best of the 28 days up to the period's latest session. */
  value: z.number().nullable(),
  percent: percentSchema,
  points: z.array(z.object({ startedAt: timestampSchema, value: z.number() })),
});
export type MetricTrend = z.infer<typeof metricTrendSchema>;

/** Values are in kg, reps, seconds, metres, and seconds per km. */
const metricComparisonSchema = z.object({
  metric: z.enum(STRENGTH_METRICS),
  own: metricTrendSchema,
  mate: metricTrendSchema,
});
export type MetricComparison = z.infer<typeof metricComparisonSchema>;

const rangeQuerySchema = z.object({ range: trendRangeSchema });

export const comparisonRoutes = {
  listLiftChanges: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:userId/comparison/lifts',
    summary: "List the user's and a crew-mate's percentage change in each main lift",
    params: userParamsSchema,
    query: rangeQuerySchema,
    response: z.object({ lifts: z.array(liftChangeSchema) }),
  }),
  listSharedExercises: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:userId/comparison/exercises',
    summary: "List the user's exercises that a crew-mate has logged too",
    params: userParamsSchema,
    response: z.object({ exerciseIds: z.array(exerciseIdSchema) }),
  }),
  getExerciseComparison: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:userId/comparison/exercises/:exerciseId',
    summary:
      "Get the user's and a crew-mate's trends in an exercise; empty unless both have logged it",
    params: userParamsSchema.extend({ exerciseId: exerciseIdSchema }),
    query: rangeQuerySchema,
    response: z.object({ metrics: z.array(metricComparisonSchema) }),
  }),
};
