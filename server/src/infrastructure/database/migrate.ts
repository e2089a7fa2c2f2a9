import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database';
import users from './migrations/0001_users';
import training from './migrations/0002_training';
import crews from './migrations/0003_crews';
import messages from './migrations/0004_messages';
import cards from './migrations/0005_cards';
import records from './migrations/0006_records';
import weeks from './migrations/0007_weeks';
import drops from './migrations/0008_drops';
import challenges from './migrations/0009_challenges';
import imports from './migrations/0010_imports';
import abuseReports from './migrations/0011_abuse_reports';
import mergeState from './migrations/0012_merge_state';
import posts from './migrations/0013_posts';
import weeksAndChallenges from './migrations/0014_weeks_and_challenges';
import signIn from './migrations/0015_sign_in';
import isolation from './migrations/0016_isolation';
import reportRetention from './migrations/0017_report_retention';
import changeFeed from './migrations/0018_change_feed';
import tracking from './migrations/0019_tracking';
import programmes from './migrations/0020_programmes';
import personalEntities from './migrations/0021_personal_entities';
import exerciseGuides from './migrations/0022_exercise_guides';
import historySources from './migrations/0023_history_sources';
import trainingPartners from './migrations/0024_training_partners';
import measurements from './migrations/0025_measurements';
import conversation from './migrations/0026_conversation';
import invitationsAndPictures from './migrations/0027_invitations_and_pictures';
import notices from './migrations/0028_notices';
import plannedWorkouts from './migrations/0029_planned_workouts';
import sharedSplits from './migrations/0031_shared_splits';
import fairComparison from './migrations/0034_fair_comparison';
import racksAndCheers from './migrations/0032_racks_and_cheers';
import awayWeeks from './migrations/0030_away_weeks';
import crewProgrammes from './migrations/0033_crew_programmes';
import undoAndLateChanges from './migrations/0036_undo_and_late_changes';
import { runWithoutTimeouts } from './timeouts';

/** A released migration never changes; a schema change adds the next number. */
const STATEMENTS_BY_MIGRATION_NAME: Record<string, string> = {
  '0001_users': users,
  '0002_training': training,
  '0003_crews': crews,
  '0004_messages': messages,
  '0005_cards': cards,
  '0006_records': records,
  '0007_weeks': weeks,
  '0008_drops': drops,
  '0009_challenges': challenges,
  '0010_imports': imports,
  '0011_abuse_reports': abuseReports,
  '0012_merge_state': mergeState,
  '0013_posts': posts,
  '0014_weeks_and_challenges': weeksAndChallenges,
  '0015_sign_in': signIn,
  '0016_isolation': isolation,
  '0017_report_retention': reportRetention,
  '0018_change_feed': changeFeed,
  '0019_tracking': tracking,
  '0020_programmes': programmes,
  '0021_personal_entities': personalEntities,
  '0022_exercise_guides': exerciseGuides,
  '0023_history_sources': historySources,
  '0024_training_partners': trainingPartners,
  '0025_measurements': measurements,
  '0026_conversation': conversation,
  '0027_invitations_and_pictures': invitationsAndPictures,
  '0028_notices': notices,
  '0029_planned_workouts': plannedWorkouts,
  '0031_shared_splits': sharedSplits,
  '0034_fair_comparison': fairComparison,
  '0032_racks_and_cheers': racksAndCheers,
  '0030_away_weeks': awayWeeks,
  '0033_crew_programmes': crewProgrammes,
  '0036_undo_and_late_changes': undoAndLateChanges,
};

const migrations = Object.fromEntries(
  Object.entries(STATEMENTS_BY_MIGRATION_NAME).map(([name, statements]): [string, Migration] => [
    name,
    {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    },
  ]),
);

/** Applies pending migrations in one transaction, under a lock that concurrent nodes wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await runWithoutTimeouts(database, (connection) =>
    new Migrator({ db: connection, provider }).migrateToLatest(),
  );
  if (error) throw new Error('Database migration failed', { cause: error });
}
