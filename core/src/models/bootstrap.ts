import { z } from 'zod';
import { defineRoute } from './api';
import { awayWeeksSchema } from './awayWeeks';
import { crewRemovalSchema, crewSchema } from './crews';
import { dropsBootstrapSchema } from './drops';
import { chatBootstrapSchema } from './messages';
import { recentNudgesSchema } from './nudges';
import { personalEntitiesBootstrapSchema } from './personalEntities';
import { plannedWorkoutSchema } from './plannedWorkouts';
import { recordsBootstrapSchema } from './records';
import { trainingBootstrapSchema } from './training';
import { accountBootstrapSchema } from './users';
import { weeksBootstrapSchema } from './weeks';

const bootstrapSchema = z.object({
  /** Changes when the database is restored from a backup. Revisions compare within one epoch only. */
  databaseEpoch: z.string(),
  account: accountBootstrapSchema,
  training: trainingBootstrapSchema,
  personalEntities: personalEntitiesBootstrapSchema,
  records: recordsBootstrapSchema,
  crews: z.array(crewSchema),
  /** Those of the last 30 days, newest first. */
  crewRemovals: z.array(crewRemovalSchema).optional(),
  chat: chatBootstrapSchema,
  plannedWorkouts: z.array(plannedWorkoutSchema).optional(),
  weeks: weeksBootstrapSchema,
  awayWeeks: awayWeeksSchema.optional(),
  nudges: recentNudgesSchema.optional(),
  drops: dropsBootstrapSchema,
});
export type Bootstrap = z.infer<typeof bootstrapSchema>;

export const bootstrapRoutes = {
  getBootstrap: defineRoute({
    method: 'GET',
    path: '/v1/bootstrap',
    summary: 'Get the working set that a device keeps for offline use',
    workload: 'sync',
    response: bootstrapSchema,
  }),
};
