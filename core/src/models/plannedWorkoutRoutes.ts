import { z } from 'zod';
import { defineRoute, emptyResponseSchema } from './api';
import { MAX_LOCATION_LENGTH } from './limits';
import {
  answerSchema,
  plannedDaySchema,
  plannedWorkoutSchema,
  scheduleSchema,
} from './plannedWorkouts';
import { createTextSchema, idSchema, localDateSchema } from './primitives';
import { createSharedTextSchema } from './sharedText';

export const locationSchema = createSharedTextSchema(createTextSchema(1, MAX_LOCATION_LENGTH));

const proposalSchema = z.object({
  /** A crew's id, or the result of `getDirectThreadId`. An edit cannot change it. */
  threadId: idSchema,
  schedule: scheduleSchema,
  location: locationSchema.nullable(),
  /** The server removes any load or note. */
  day: plannedDaySchema.nullable(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const newAnswerSchema = answerSchema.omit({ userId: true }).extend({
  /** If the workout has since become weekly, the answer applies to its first date only. */
  isForSingleWorkout: z.boolean().optional(),
});
export type NewAnswer = z.infer<typeof newAnswerSchema>;

const paramsSchema = z.object({ plannedWorkoutId: idSchema });
const dateParamsSchema = paramsSchema.extend({ date: localDateSchema });

export const plannedWorkoutRoutes = {
  listPlannedWorkouts: defineRoute({
    method: 'GET',
    path: '/v1/planned-workouts',
    summary: "List the planned workouts of the user's crew and direct chats",
    response: z.object({ plannedWorkouts: z.array(plannedWorkoutSchema) }),
  }),
  savePlannedWorkout: defineRoute({
    method: 'PUT',
    path: '/v1/planned-workouts/:plannedWorkoutId',
    summary: "Propose a workout in a chat, or edit it as its proposer or the crew's owner",
    params: paramsSchema,
    body: proposalSchema,
    response: plannedWorkoutSchema,
  }),
  cancelPlannedWorkout: defineRoute({
    method: 'DELETE',
    path: '/v1/planned-workouts/:plannedWorkoutId',
    summary: 'Cancel a planned workout with all its occurrences',
    params: paramsSchema,
    response: emptyResponseSchema,
  }),
  cancelOccurrence: defineRoute({
    method: 'PUT',
    path: '/v1/planned-workouts/:plannedWorkoutId/cancelled-dates/:date',
    summary: 'Cancel one occurrence of a weekly planned workout',
    params: dateParamsSchema,
    response: plannedWorkoutSchema,
  }),
  restoreOccurrence: defineRoute({
    method: 'DELETE',
    path: '/v1/planned-workouts/:plannedWorkoutId/cancelled-dates/:date',
    summary: 'Restore a cancelled occurrence',
    params: dateParamsSchema,
    response: plannedWorkoutSchema,
  }),
  answerPlannedWorkout: defineRoute({
    method: 'PUT',
    path: '/v1/planned-workouts/:plannedWorkoutId/answer',
    summary: 'Answer In or Out, for every occurrence or for one date',
    params: paramsSchema,
    body: newAnswerSchema,
    response: plannedWorkoutSchema,
  }),
};
