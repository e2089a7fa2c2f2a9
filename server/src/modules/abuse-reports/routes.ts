import { abuseReportRoutes } from '@rackmates/core/models/abuseReports';
import { createAttemptLimiter } from '../../infrastructure/attemptLimiter';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { AbuseReportsService } from './service';

/** Each report is an e-mail to the operator. */
const REPORT_LIMITS = { name: 'reports', maxPerSubject: 20, maxPerIpAddress: 200 };

export function registerAbuseReportsRoutes(
  { addRoute }: Router,
  { abuseReports, pool }: Pick<Infrastructure, 'pool'> & { abuseReports: AbuseReportsService },
): void {
  const { consumeAttempt } = createAttemptLimiter(pool, REPORT_LIMITS);

  addRoute(abuseReportRoutes.createReport, async ({ userId, params, body, request }) => {
    await consumeAttempt({ subject: userId, ipAddress: request.ip });
    await abuseReports.createReport(userId, params.reportId, body);
    return {};
  });
}
