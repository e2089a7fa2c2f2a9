import { z } from 'zod';
import { countDaysBetween } from '../rules/calendar';
import { defineRoute } from './api';
import { cardDecorationSchema, cardPostSchema, doneSetSchema } from './cards';
import { exerciseIdSchema, exerciseSchema, mainLiftSchema } from './exercises';
import { createPageSchema, workoutPageQuerySchema } from './pages';
import { idSchema, localDateSchema, timestampSchema } from './primitives';
import { personalRecordSchema, rankSchema, recordTypeSchema } from './records';
import { publicUserSchema, rankStandardSchema, userParamsSchema } from './users';

const MAX_ACTIVITY_DAYS = 100;

const profileSchema = z.object({
  user: publicUserSchema,
  workoutCount: z.number().int(),
  ranks: z.array(rankSchema),
  /** The standard of `ranks`. */
  rankStandard: rankStandardSchema.optional(),
  /** The standing records. */
  records: z.array(personalRecordSchema),
  /** The exercises of `records`. */
  exercises: z.array(exerciseSchema),
});
export type Profile = z.infer<typeof profileSchema>;

const historyEntrySchema = z.object({
  workoutId: idSchema,
  startedAt: timestampSchema,
  stats: cardPostSchema.shape.stats,
  /** `null` unless the card is posted. */
  card: cardDecorationSchema.pick({ caption: true, selfieMediaId: true }).nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const activityEntrySchema = z.object({
  workoutId: idSchema,
  startedAt: timestampSchema,
  /** The start date in the workout's own time zone. */
  date: localDateSchema,
  volumeKg: z.number(),
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

/** The done sets of one exercise in one workout. */
const exerciseSessionSchema = z.object({
  workoutId: idSchema,
  startedAt: timestampSchema,
  date: localDateSchema,
  workoutName: z.string(),
  note: z.string(),
  sets: z.array(doneSetSchema),
});
export type ExerciseSession = z.infer<typeof exerciseSessionSchema>;

export const trendRangeSchema = z.enum(['3m', '6m', '1y', 'all']);
export type TrendRange = z.infer<typeof trendRangeSchema>;

const trendPointSchema = z.object({
  workoutId: idSchema,
  startedAt: timestampSchema,
  value: z.number(),
});
export type TrendPoint = z.infer<typeof trendPointSchema>;

/** A workout's point with its heaviest set. */
const topSetPointSchema = trendPointSchema.extend({
  weight: z.number().nullable(),
  weightReps: z.number().int(),
});
export type TopSetPoint = z.infer<typeof topSetPointSchema>;

const comparisonSchema = z.object({
  ownPoints: z.array(trendPointSchema),
  matePoints: z.array(trendPointSchema),
  /** The workouts whose heaviest set is above 12 reps, valued as if it had 12. */
  mateHighRepPoints: z.array(topSetPointSchema).optional(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

/** The user's workouts in one month that were joined with those of one crew-mate. */
const partnerMonthSchema = z.object({
  startDate: localDateSchema,
  userId: idSchema,
  workoutCount: z.number().int(),
});
export type PartnerMonth = z.infer<typeof partnerMonthSchema>;

const exerciseParamsSchema = z.object({ exerciseId: exerciseIdSchema });

export const profileRoutes = {
  getProfile: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:userId',
    summary: 'Get the ranks and records of the user or a crew-mate',
    params: userParamsSchema,
    response: profileSchema,
  }),
  listHistory: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:userId/history',
    summary: "List the user's finished workouts or a crew-mate's posted cards, newest first",
    params: userParamsSchema,
    query: workoutPageQuerySchema.extend({ date: localDateSchema.optional() }),
    response: createPageSchema(historyEntrySchema),
  }),
  getComparison: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:userId/comparison',
    summary: "Get the user's and a crew-mate's e1rm trends for one lift",
    params: userParamsSchema,
    query: z.object({ lift: mainLiftSchema, range: trendRangeSchema }),
    response: comparisonSchema,
  }),
  listActivity: defineRoute({
    method: 'GET',
    path: '/v1/history/activity',
    summary: "List the date and volume of the user's workouts between two dates, both included",
    query: z
      .object({ fromDate: localDateSchema, toDate: localDateSchema })
      .refine(
        ({ fromDate, toDate }) => countDaysBetween(fromDate, toDate) < MAX_ACTIVITY_DAYS,
        `must span at most ${MAX_ACTIVITY_DAYS} days`,
      ),
    response: z.array(activityEntrySchema),
  }),
  listPartnerMonths: defineRoute({
    method: 'GET',
    path: '/v1/history/partners',
    summary: "Count the user's joined workouts by month and crew-mate, newest first",
    response: z.array(partnerMonthSchema),
  }),
  listExerciseSessions: defineRoute({
    method: 'GET',
    path: '/v1/history/exercises/:exerciseId',
    summary: "List the user's sets of an exercise by workout, newest first",
    params: exerciseParamsSchema,
    query: workoutPageQuerySchema,
    response: createPageSchema(exerciseSessionSchema),
  }),
  getExerciseTrend: defineRoute({
    method: 'GET',
    path: '/v1/history/exercises/:exerciseId/trend',
    summary: "Get the user's best value per workout for an exercise, sampled over long ranges",
    params: exerciseParamsSchema,
    query: z.object({ type: recordTypeSchema, range: trendRangeSchema }),
    response: z.array(trendPointSchema),
  }),
};
