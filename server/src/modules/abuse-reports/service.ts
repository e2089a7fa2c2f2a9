import type { AbuseReport } from '@rackmates/core/models/abuseReports';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import { readReportTarget, type ReportTargetDependencies } from './reportTargets';
import { formatReport } from './reportText';
import * as repository from './repository';

export interface AbuseReportsService {
  /** Stores the report and e-mails the operator. It succeeds also when the mail fails. */
  createReport: (reporterId: string, reportId: string, report: AbuseReport) => Promise<void>;
  mailPendingReports: () => Promise<void>;
  /** Returns the text of the oldest unresolved reports. */
  listOpenReports: () => Promise<string[]>;
  resolveReport: (reportId: string) => Promise<void>;
}

type AbuseReportsDependencies = ReportTargetDependencies &
  Pick<Infrastructure, 'clock' | 'config' | 'logger' | 'mailer' | 'runTransaction'>;

export function createAbuseReportsService(
  dependencies: AbuseReportsDependencies,
): AbuseReportsService {
  const { clock, config, database, logger, mailer, runTransaction, users } = dependencies;

  async function mailReport(report: repository.StoredReport): Promise<void> {
    try {
      await mailer.sendMail({
        to: config.operatorEmail,
        subject: `Rackmates report: ${report.targetType}, ${report.reason}`,
        text: formatReport(report),
      });
    } catch (error) {
      return logger.error({ err: error, reportId: report.id }, 'report mail failed');
    }
    await repository.updateReport(database, report.id, { mailedAt: new Date(clock.now()) });
  }

  return {
    async createReport(reporterId, id, { target, reason, details }) {
      const content = await readReportTarget(dependencies, reporterId, target);
      const newReport = await runTransaction(async (transaction) => {
        await users.lockUser(transaction, reporterId);
        await users.assertContact(transaction.database, reporterId, content.reportedUserId);
        return repository.insertReport(transaction.database, {
          ...content,
          id,
          reporterId,
          targetType: target.type,
          targetId: target.id,
          reason,
          details,
          createdAt: new Date(clock.now()),
        });
      });
      if (newReport) return mailReport(newReport);
      if (!(await repository.hasReport(database, { id, reporterId }))) {
        throw createNotFoundError('reportId', id);
      }
    },

    async mailPendingReports() {
      // The request that created a newer report may still be mailing it.
      const createdBefore = new Date(clock.now() - MINUTE_MS);
      for (const report of await repository.listUnmailedReports(database, createdBefore)) {
        await mailReport(report);
      }
    },

    listOpenReports: async () => (await repository.listOpenReports(database)).map(formatReport),

    async resolveReport(reportId) {
      const resolvedAt = new Date(clock.now());
      if (!(await repository.updateReport(database, reportId, { resolvedAt }))) {
        throw createNotFoundError('reportId', reportId);
      }
    },
  };
}
