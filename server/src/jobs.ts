import type { ScheduledJob } from './infrastructure/jobs';
import type { Services } from './services';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';
const EVERY_DAY = '43 3 * * *';

export function listScheduledJobs({
  abuseReports,
  accounts,
  auth,
  cards,
  challenges,
  crewProgrammes,
  imports,
  media,
  messages,
  plannedWorkouts,
  weeks,
  workouts,
}: Services): ScheduledJob[] {
  return [
    { name: 'close-weeks', cron: EVERY_MINUTE, runJob: weeks.closeDueWeeks },
    { name: 'advance-challenges', cron: EVERY_MINUTE, runJob: challenges.advanceDueChallenges },
    { name: 'end-crew-programmes', cron: EVERY_MINUTE, runJob: crewProgrammes.endDueProgrammes },
    { name: 'post-expired-drafts', cron: EVERY_MINUTE, runJob: cards.postExpiredDrafts },
    { name: 'mail-pending-reports', cron: EVERY_MINUTE, runJob: abuseReports.mailPendingReports },
    { name: 'erase-deleted-accounts', cron: EVERY_MINUTE, runJob: accounts.eraseDeletedAccounts },
    { name: 'erase-deleted-threads', cron: EVERY_HOUR, runJob: messages.eraseDeletedThreads },
    { name: 'erase-discarded-workouts', cron: EVERY_DAY, runJob: workouts.eraseDiscardedWorkouts },
    { name: 'resume-import-undos', cron: EVERY_MINUTE, runJob: imports.resumeImportUndos },
    { name: 'delete-unreferenced-media', cron: EVERY_HOUR, runJob: media.deleteUnreferencedMedia },
    {
      name: 'delete-ended-planned-workouts',
      cron: EVERY_HOUR,
      runJob: plannedWorkouts.deleteEndedWorkouts,
    },
    { name: 'delete-expired-codes', cron: EVERY_HOUR, runJob: auth.deleteExpiredCodes },
    { name: 'delete-expired-sessions', cron: EVERY_HOUR, runJob: auth.deleteExpiredSessions },
  ];
}
