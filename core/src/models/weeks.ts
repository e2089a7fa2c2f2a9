import { z } from 'zod';
import { defineRoute } from './api';
import { crewParamsSchema, weeklyGoalSchema } from './crews';
import { createPageSchema } from './pages';
import { idSchema, localDateSchema, revisionSchema, timestampSchema } from './primitives';

const countSchema = z.number().int();

/** A goal edit that has not been applied yet. */
const goalChangeSchema = z.object({
  effectiveWeekStart: localDateSchema,
  weeklyGoal: weeklyGoalSchema,
});
export type GoalChange = z.infer<typeof goalChangeSchema>;

const goalScheduleSchema = z.object({
  /** The goal of the open week. */
  weeklyGoal: weeklyGoalSchema,
  /** In week order. There are two when a member has begun the week of the first. */
  goalChanges: z.array(goalChangeSchema),
});
export type GoalSchedule = z.infer<typeof goalScheduleSchema>;

/** Consecutive weeks in which a crew allows away weeks. */
const awayPeriodSchema = z.object({
  firstWeekStart: localDateSchema,
  /** The first week after the period; `null` while the option is on. */
  endWeekStart: localDateSchema.nullable(),
});
export type AwayPeriod = z.infer<typeof awayPeriodSchema>;

const weekMemberSchema = z.object({
  userId: idSchema,
  firstRequiredWeekStart: localDateSchema,
  /** The weeks with a counted workout, among those that are open or current in any time zone. */
  progress: z.array(z.object({ weekStart: localDateSchema, workoutCount: countSchema })),
  /** The member's away weeks among the same weeks and all later ones. */
  awayWeekStarts: z.array(localDateSchema).optional(),
});
export type WeekMember = z.infer<typeof weekMemberSchema>;

/** The same for every member: each device selects the week of its own local date. */
export const weekStatusSchema = goalScheduleSchema.extend({
  crewId: idSchema,
  streakWeeks: countSchema,
  bestStreakWeeks: countSchema.optional(),
  awayPeriods: z.array(awayPeriodSchema).optional(),
  /** The latest streak and the missed week that ended it; `null` while one runs, and before the first. */
  endedStreak: z
    .object({ streakWeeks: countSchema, missedWeekStart: localDateSchema })
    .nullable()
    .default(null),
  /** The earliest week that has not closed. */
  openWeekStart: localDateSchema,
  /** The goal of the last closed week, which a member who joined or moved west may still be in. */
  previousWeeklyGoal: weeklyGoalSchema.nullable(),
  /** When the open week has ended in every member's time zone. */
  closesAt: timestampSchema,
  members: z.array(weekMemberSchema),
  revision: revisionSchema,
});
export type WeekStatus = z.infer<typeof weekStatusSchema>;

/**
 * `waiting` leaves the streak unchanged: the week had fewer than two members or only away ones, and
 * so no `progress`, or it was a first week in which fewer than two reached the goal.
 */
const weekOutcomeSchema = z.enum(['met', 'missed', 'waiting']);
export type WeekOutcome = z.infer<typeof weekOutcomeSchema>;

/** A required member's result in a closed week. */
const weekProgressSchema = z.object({
  /** `null` after the account was deleted. */
  userId: idSchema.nullable(),
  workoutCount: countSchema,
  isMet: z.boolean(),
});
export type WeekProgress = z.infer<typeof weekProgressSchema>;

const closedWeekSchema = z.object({
  weekStart: localDateSchema,
  weeklyGoal: weeklyGoalSchema,
  outcome: weekOutcomeSchema,
  /** The streak after this week. */
  streakWeeks: countSchema,
  progress: z.array(weekProgressSchema),
  /** The members whom an away week excused; `null` for a deleted account. */
  awayUserIds: z.array(idSchema.nullable()).optional(),
  closedAt: timestampSchema,
});
export type ClosedWeek = z.infer<typeof closedWeekSchema>;

/** The crew's totals when the week closed. It identifies no member, so it outlives their accounts. */
const weekRecapSchema = z.object({
  workoutCount: countSchema,
  volumeKg: z.number(),
  recordCount: countSchema,
  requiredCount: countSchema,
  metCount: countSchema,
  awayCount: countSchema,
  /** The best streak before this week. */
  previousBestStreakWeeks: countSchema,
});
export type WeekRecap = z.infer<typeof weekRecapSchema>;

export const streakPostSchema = z.object({
  kind: z.literal('streak'),
  weekStart: localDateSchema,
  /** `restored` is a missed week that a late workout turned into a met one. */
  outcome: z.enum(['met', 'missed', 'restored']),
  previousStreakWeeks: countSchema,
  streakWeeks: countSchema,
  recap: weekRecapSchema.optional(),
});
export type StreakPost = z.infer<typeof streakPostSchema>;

export const weeksBootstrapSchema = z.object({ statuses: z.array(weekStatusSchema) });
export type WeeksBootstrap = z.infer<typeof weeksBootstrapSchema>;

export const weekRoutes = {
  getWeekStatus: defineRoute({
    method: 'GET',
    path: '/v1/crews/:crewId/week-status',
    summary: "Get a crew's goal, streak and current workout counts",
    params: crewParamsSchema,
    response: weekStatusSchema,
  }),
  listClosedWeeks: defineRoute({
    method: 'GET',
    path: '/v1/crews/:crewId/weeks',
    summary: "List a crew's closed weeks, newest first",
    params: crewParamsSchema,
    query: z.object({ cursor: localDateSchema.optional() }),
    response: createPageSchema(closedWeekSchema),
  }),
  updateWeeklyGoal: defineRoute({
    method: 'PUT',
    path: '/v1/crews/:crewId/goal',
    summary: 'Change the weekly goal from the first week that no member has begun (owner only)',
    params: crewParamsSchema,
    body: z.object({ weeklyGoal: weeklyGoalSchema }),
    response: weekStatusSchema,
  }),
};

export const weekEventSchemas = {
  /** Sent to the crew's members. */
  'week:update': weekStatusSchema,
};
