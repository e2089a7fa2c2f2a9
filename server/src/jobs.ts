import type { ScheduledJob } from './infrastructure/jobs';
import type { Services } from './services';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';

export function listScheduledJobs({
  abuseReports,
  accounts,
  auth,
  cards,
  challenges,
  imports,
  media,
  weeks,
}: Services): ScheduledJob[] {
  return [
    { name: 'close-weeks', cron: EVERY_MINUTE, run: weeks.closeDueWeeks },
    { name: 'advance-challenges', cron: EVERY_MINUTE, run: challenges.advanceDueChallenges },
    { name: 'post-expired-drafts', cron: EVERY_MINUTE, run: cards.postExpiredDrafts },
    { name: 'mail-pending-reports', cron: EVERY_MINUTE, run: abuseReports.mailPendingReports },
    { name: 'erase-deleted-accounts', cron: EVERY_MINUTE, run: accounts.eraseDeletedAccounts },
    { name: 'resume-import-undos', cron: EVERY_MINUTE, run: imports.resumeImportUndos },
    { name: 'delete-unreferenced-media', cron: EVERY_HOUR, run: media.deleteUnreferencedMedia },
    { name: 'delete-expired-codes', cron: EVERY_HOUR, run: auth.deleteExpiredCodes },
    { name: 'delete-expired-sessions', cron: EVERY_HOUR, run: auth.deleteExpiredSessions },
  ];
}
