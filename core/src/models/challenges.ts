import { z } from 'zod';
import { EXERCISE_IDS_BY_MAIN_LIFT, MAIN_LIFTS } from '../catalog/mainLifts';
import { countDaysBetween } from '../rules/calendar';
import { defineRoute } from './api';
import { MAX_CHALLENGE_DAYS } from './limits';
import { createPageSchema } from './pages';
import { createIntegerSchema, idSchema, localDateSchema, timestampSchema } from './primitives';
import { publicUserSchema } from './users';

/** Two workouts a day, the rate of the highest weekly goal. */
export const MAX_CHALLENGE_TARGET = 2 * MAX_CHALLENGE_DAYS;

export const CHALLENGE_EXERCISE_IDS = MAIN_LIFTS.map((lift) => EXERCISE_IDS_BY_MAIN_LIFT[lift][0]);

/** What the creator chooses. Both dates belong to the challenge, in each participant's own time zone. */
const challengeTermsSchema = z.object({
  type: z.enum(['most_workouts', 'lift_gain', 'crew_goal']),
  scope: z.enum(['crew', '1v1']),
  exerciseId: z.enum(CHALLENGE_EXERCISE_IDS).nullable(),
  /** Whether a `lift_gain` is ranked by kg or by percent of the baseline. Absent means `absolute`. */
  scoring: z.enum(['absolute', 'percent']).optional(),
  target: createIntegerSchema(1, MAX_CHALLENGE_TARGET).nullable(),
  startDate: localDateSchema,
  endDate: localDateSchema,
});
export type ChallengeTerms = z.infer<typeof challengeTermsSchema>;

export function countChallengeDays({
  startDate,
  endDate,
}: Pick<ChallengeTerms, 'startDate' | 'endDate'>): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export const challengeInputSchema = challengeTermsSchema
  .extend({ crewId: idSchema, opponentId: idSchema.nullable() })
  .refine(({ type, scope }) => type !== 'crew_goal' || scope === 'crew', {
    path: ['scope'],
    error: 'must be crew when type is crew_goal',
  })
  .refine(({ scope, opponentId }) => (scope === '1v1') === (opponentId !== null), {
    path: ['opponentId'],
    error: 'must be set when scope is 1v1, and null otherwise',
  })
  .refine(({ type, exerciseId }) => (type === 'lift_gain') === (exerciseId !== null), {
    path: ['exerciseId'],
    error: 'must be set when type is lift_gain, and null otherwise',
  })
  .refine(({ type, scoring }) => type === 'lift_gain' || scoring !== 'percent', {
    path: ['scoring'],
    error: 'can be percent only when type is lift_gain',
  })
  .refine(({ type, target }) => (type === 'crew_goal') === (target !== null), {
    path: ['target'],
    error: 'must be set when type is crew_goal, and null otherwise',
  })
  .refine(
    (input) => input.endDate >= input.startDate && countChallengeDays(input) <= MAX_CHALLENGE_DAYS,
    { path: ['endDate'], error: `must give a duration of 1 to ${MAX_CHALLENGE_DAYS} days` },
  );
export type ChallengeInput = z.infer<typeof challengeInputSchema>;

const closeReasonSchema = z.enum([
  'declined',
  'expired',
  'cancelled',
  'participant_left',
  'goal_reached',
  'window_ended',
]);
export type ChallengeCloseReason = z.infer<typeof closeReasonSchema>;

/** `null` after the account was deleted. */
const participantSchema = publicUserSchema.pick({ id: true, displayName: true }).nullable();
export type Participant = z.infer<typeof participantSchema>;

/** Values are an e1rm in kg for `lift_gain`, and a workout count otherwise. */
const challengeEntrySchema = z.object({
  user: participantSchema,
  baseline: z.number(),
  current: z.number(),
});
export type ChallengeEntry = z.infer<typeof challengeEntrySchema>;

const rankedEntrySchema = challengeEntrySchema.extend({
  /** In kg for every `lift_gain`, because an app that does not know `scoring` labels it so. */
  score: z.number(),
  /** Present when `scoring` is `percent`, and then decides `position` and `isWinner`. */
  scorePercent: z.number().optional(),
  /** Tied entries share a position. */
  position: z.number().int(),
  isWinner: z.boolean(),
});
export type RankedEntry = z.infer<typeof rankedEntrySchema>;

const challengeSchema = challengeTermsSchema.extend({
  id: idSchema,
  crewId: idSchema,
  creator: participantSchema,
  opponent: participantSchema,
  /** An `active` challenge holds one of the crew's slots, also before it has started. */
  status: z.enum(['pending', 'active', 'declined', 'finished']),
  hasStarted: z.boolean(),
  createdAt: timestampSchema,
  /** When the opponent accepted a 1v1. */
  acceptedAt: timestampSchema.nullable(),
  /** When the first day begins for the first participant, and not before creation or acceptance. */
  startsAt: timestampSchema,
  /** When the last day has ended for every participant. */
  endsAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
  closeReason: closeReasonSchema.nullable(),
  /** Best first. */
  entries: z.array(rankedEntrySchema),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** A challenge as it is stored, before its entries are ranked. */
export type ChallengeState = Omit<Challenge, 'entries'> & { entries: ChallengeEntry[] };

export const challengePostSchema = z.object({
  kind: z.literal('challenge'),
  terms: challengeTermsSchema,
  /** The creator and opponent of a 1v1; empty for a crew challenge. `null` is a deleted user. */
  rivalIds: z.array(idSchema.nullable()),
  phase: z.enum(['created', 'started', 'result']),
  closeReason: closeReasonSchema.nullable(),
  winnerIds: z.array(idSchema.nullable()),
  /** 0 when `scoring` is `percent`, for which an app that does not know `scoring` shows no score. */
  winningScore: z.number(),
  winningPercent: z.number().optional(),
});
export type ChallengePostContent = z.infer<typeof challengePostSchema>;

export const challengeEventSchemas = {
  /** Sent to the crew. `opponentId` names the user whose invitations may have changed. */
  'challenge:update': z.object({ challengeId: idSchema, opponentId: idSchema.nullable() }),
};

const challengeParamsSchema = z.object({ challengeId: idSchema });
const challengeListSchema = z.object({ challenges: z.array(challengeSchema) });

export const challengeRoutes = {
  listOpenChallenges: defineRoute({
    method: 'GET',
    path: '/v1/challenges/open',
    summary: "List the active challenges of the user's crews and the user's pending 1v1s",
    response: challengeListSchema,
  }),
  listClosedChallenges: defineRoute({
    method: 'GET',
    path: '/v1/challenges/closed',
    summary: "List the finished challenges of the user's crews and the user's declined ones",
    query: z.object({ cursor: idSchema.optional() }),
    response: createPageSchema(challengeSchema),
  }),
  listInvitations: defineRoute({
    method: 'GET',
    path: '/v1/challenges/invitations',
    summary: "List the 1v1s that wait for the user's answer",
    response: challengeListSchema,
  }),
  getChallenge: defineRoute({
    method: 'GET',
    path: '/v1/challenges/:challengeId',
    summary: 'Get a challenge with its leaderboard',
    params: challengeParamsSchema,
    response: challengeSchema,
  }),
  createChallenge: defineRoute({
    method: 'PUT',
    path: '/v1/challenges/:challengeId',
    summary: 'Create a crew challenge or a 1v1 invitation, or replace one that can be cancelled',
    params: challengeParamsSchema,
    body: challengeInputSchema,
    response: challengeSchema,
  }),
  acceptChallenge: defineRoute({
    method: 'POST',
    path: '/v1/challenges/:challengeId/accept',
    summary: 'Accept a 1v1 as its opponent',
    params: challengeParamsSchema,
    response: challengeSchema,
  }),
  declineChallenge: defineRoute({
    method: 'POST',
    path: '/v1/challenges/:challengeId/decline',
    summary: 'Decline a 1v1 as its opponent',
    params: challengeParamsSchema,
    response: challengeSchema,
  }),
  joinChallenge: defineRoute({
    method: 'POST',
    path: '/v1/challenges/:challengeId/join',
    summary: 'Take part in a crew goal that started before the user joined the crew',
    params: challengeParamsSchema,
    response: challengeSchema,
  }),
  cancelChallenge: defineRoute({
    method: 'POST',
    path: '/v1/challenges/:challengeId/cancel',
    summary: 'Cancel a crew challenge until its first day ends, or a 1v1 until it starts',
    params: challengeParamsSchema,
    response: challengeSchema,
  }),
};
