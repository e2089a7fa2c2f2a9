import { abuseReportRoutes } from '@rackmates/core/models/abuseReports';
import { createAttemptLimiter } from '../../infrastructure/attemptLimiter';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { AbuseReportsService } from './service';

export function registerAbuseReportsRoutes(
  { addRoute }: Router,
  { abuseReports, pool }: Pick<Infrastructure, 'pool'> & { abuseReports: AbuseReportsService },
): void {
  // Each report is an e-mail to the operator.
  const limitReport = createAttemptLimiter(pool, {
    name: 'reports',
    countedOutcomes: ['success'],
    maxPerSubject: 20,
    maxPerIpAddress: 200,
  });

  addRoute(abuseReportRoutes.createReport, async ({ userId, params, body, request }) => {
    await limitReport({ subject: userId, ipAddress: request.ip }, () =>
      abuseReports.createReport(userId, params.reportId, body),
    );
    return {};
  });
}
