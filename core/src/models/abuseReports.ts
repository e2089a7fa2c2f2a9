import { z } from 'zod';
import { defineRoute, emptyResponseSchema } from './api';
import { createTextSchema, idSchema } from './primitives';

export const MAX_REPORT_DETAILS_LENGTH = 1000;

const reportTargetSchema = z.object({
  type: z.enum(['message', 'card', 'user', 'crew']),
  id: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const abuseReportSchema = z.object({
  target: reportTargetSchema,
  reason: z.enum(['harassment', 'hate', 'sexual', 'violence', 'spam', 'other']),
  details: createTextSchema(0, MAX_REPORT_DETAILS_LENGTH),
});
export type AbuseReport = z.infer<typeof abuseReportSchema>;

export const abuseReportRoutes = {
  createReport: defineRoute({
    method: 'PUT',
    path: '/v1/reports/:reportId',
    summary: 'Report a message, a card, a user or a crew to the operator',
    params: z.object({ reportId: idSchema }),
    body: abuseReportSchema,
    response: emptyResponseSchema,
  }),
};
