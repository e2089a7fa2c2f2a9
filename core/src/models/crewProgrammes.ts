import { z } from 'zod';
import { defineRoute } from './api';
import { exerciseSchema, mainLiftSchema } from './exercises';
import { MAX_PROGRAMME_WEEKS, MIN_PROGRAMME_WEEKS } from './limits';
import { createPageSchema } from './pages';
import { createIntegerSchema, idSchema, localDateSchema, timestampSchema } from './primitives';
import { splitSnapshotDraftSchema, splitSnapshotSchema } from './splitSnapshots';

export const programmeTermsSchema = z.object({
  crewId: idSchema,
  /** From today to a week ahead, in the owner's time zone. */
  startDate: localDateSchema,
  weekCount: createIntegerSchema(MIN_PROGRAMME_WEEKS, MAX_PROGRAMME_WEEKS),
  daysPerWeek: createIntegerSchema(1, 7),
});
export type ProgrammeTerms = z.infer<typeof programmeTermsSchema>;

const crewProgrammeInputSchema = programmeTermsSchema.extend({ split: splitSnapshotDraftSchema });
export type CrewProgrammeInput = z.infer<typeof crewProgrammeInputSchema>;

const crewProgrammeSchema = programmeTermsSchema.extend({
  id: idSchema,
  name: z.string(),
  /** The main lifts whose gains are averaged. */
  lifts: z.array(mainLiftSchema),
  /** A workout of the viewer's completes a day when its `splitDayId` is one of these. */
  dayIds: z.array(idSchema),
  /** The current members who have opted in, earliest first. */
  participantIds: z.array(idSchema),
  endedAt: timestampSchema.nullable(),
  isEndedEarly: z.boolean(),
});
export type CrewProgramme = z.infer<typeof crewProgrammeSchema>;

const standingSchema = z.object({
  userId: idSchema,
  completedDayCount: z.int(),
  hasBadgeDays: z.boolean(),
  /** The mean of `liftGains`; `null` while that is empty. */
  gainPercent: z.number().nullable(),
  /** Only the lifts that have a baseline and a later result. */
  liftGains: z.array(z.object({ lift: mainLiftSchema, gainPercent: z.number() })),
});
export type ProgrammeStanding = z.infer<typeof standingSchema>;

const allOutSetSchema = z.object({
  userId: idSchema,
  exercise: exerciseSchema.pick({ id: true, name: true, trackingType: true }),
  weightKg: z.number(),
  reps: z.int(),
});
export type AllOutSet = z.infer<typeof allOutSetSchema>;

const programmeBoardSchema = crewProgrammeSchema.extend({
  /** In the order of `participantIds`. */
  standings: z.array(standingSchema),
  /** Each participant's best per exercise in the viewer's programme week, latest first. */
  allOutSets: z.array(allOutSetSchema),
});
export type ProgrammeBoard = z.infer<typeof programmeBoardSchema>;

export const programmeAttachmentSchema = z.object({
  type: z.literal('crewProgramme'),
  programmeId: idSchema,
  name: z.string(),
  weekCount: z.int(),
});

/** The recap of the programme `refId`. Its results are the board's, so they follow a corrected workout. */
export const programmePostSchema = z.object({ kind: z.literal('programme') });

const programmeParamsSchema = z.object({ programmeId: idSchema });

export const crewProgrammeEventSchemas = {
  /** Sent to the crew. With `isScoreChange`, only the standings and all-out sets can differ. */
  'crew-programme:update': programmeParamsSchema.extend({ isScoreChange: z.boolean() }),
};

export const crewProgrammeRoutes = {
  listRunningProgrammes: defineRoute({
    method: 'GET',
    path: '/v1/crew-programmes/running',
    summary: "List the programmes of the user's crews that have not ended",
    response: z.object({ programmes: z.array(crewProgrammeSchema) }),
  }),
  listEndedProgrammes: defineRoute({
    method: 'GET',
    path: '/v1/crew-programmes/ended',
    summary: "List the ended programmes of the user's crews, latest first",
    query: z.object({ cursor: idSchema.optional() }),
    response: createPageSchema(crewProgrammeSchema),
  }),
  getProgrammeBoard: defineRoute({
    method: 'GET',
    path: '/v1/crew-programmes/:programmeId',
    summary: 'Get a crew programme with its standings and all-out sets',
    params: programmeParamsSchema,
    response: programmeBoardSchema,
  }),
  getProgrammeSplit: defineRoute({
    method: 'GET',
    path: '/v1/crew-programmes/:programmeId/split',
    summary: 'Get the split of a running crew programme; a copy must keep its day ids',
    params: programmeParamsSchema,
    response: splitSnapshotSchema,
  }),
  startProgramme: defineRoute({
    method: 'PUT',
    path: '/v1/crew-programmes/:programmeId',
    summary: 'Start a programme for a crew that has none running (owner only)',
    params: programmeParamsSchema,
    body: crewProgrammeInputSchema,
    response: crewProgrammeSchema,
  }),
  endProgramme: defineRoute({
    method: 'POST',
    path: '/v1/crew-programmes/:programmeId/end',
    summary: 'End a crew programme early (owner only)',
    params: programmeParamsSchema,
    response: crewProgrammeSchema,
  }),
  joinProgramme: defineRoute({
    method: 'PUT',
    path: '/v1/crew-programmes/:programmeId/participation',
    summary: 'Opt in to a running crew programme',
    params: programmeParamsSchema,
    response: crewProgrammeSchema,
  }),
  leaveProgramme: defineRoute({
    method: 'DELETE',
    path: '/v1/crew-programmes/:programmeId/participation',
    summary: 'Opt out of a running crew programme',
    params: programmeParamsSchema,
    response: crewProgrammeSchema,
  }),
};
