import { z } from 'zod';
import { defineRoute } from './api';
import { createPageSchema, workoutPageQuerySchema } from './pages';
import { userSchema } from './users';
import { workoutSchema } from './workouts';

/** Of the app's JSON export. Added sections and fields do not raise it. */
export const EXPORT_FORMAT_VERSION = 1;

/** A database row with camel-case keys. Times are epoch milliseconds. */
const exportedRowSchema = z.record(z.string(), z.unknown());
export type ExportedRow = z.infer<typeof exportedRowSchema>;

const accountExportSchema = z.object({
  user: userSchema,
  sections: z.record(z.string(), z.array(exportedRowSchema)),
});
export type AccountExport = z.infer<typeof accountExportSchema>;

export const exportRoutes = {
  exportAccount: defineRoute({
    method: 'GET',
    path: '/v1/export/account',
    summary: "Get all of the user's data except finished workouts and messages",
    workload: 'export',
    response: accountExportSchema,
  }),
  exportWorkouts: defineRoute({
    method: 'GET',
    path: '/v1/export/workouts',
    summary: "List the user's finished workouts in full, by default newest first",
    workload: 'export',
    query: workoutPageQuerySchema.extend({ order: z.enum(['asc', 'desc']).optional() }),
    response: createPageSchema(workoutSchema),
  }),
  exportMessages: defineRoute({
    method: 'GET',
    path: '/v1/export/messages',
    summary: "List the user's own messages and posts, oldest first",
    workload: 'export',
    query: workoutPageQuerySchema,
    response: createPageSchema(exportedRowSchema),
  }),
};
