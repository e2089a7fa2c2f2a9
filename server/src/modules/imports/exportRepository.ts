import type { AccountExport, ExportedRow } from '@rackmates/core/models/exports';
import type { Page } from '@rackmates/core/models/pages';
import type { Workout } from '@rackmates/core/models/workouts';
import type { Database } from '../../infrastructure/database/database';
import { buildCursorCondition, buildPage, buildWorkoutPage } from '../pages';

const WORKOUT_PAGE_SIZE = 200;
const MESSAGE_PAGE_SIZE = 2000;

/** The tables whose rows are exported whole. */
const OWNED_TABLES = [
  'customExercises',
  'exercisePreferences',
  'personalRecords',
  'bodyweightEntries',
  'ranks',
  'rankAnnouncements',
  'cards',
  'media',
  'formerMemberships',
  'threadMembers',
  'messageReactions',
  'weekProgress',
  'drops',
  'ownedItems',
  'challengeEntries',
  'imports',
] as const;

function convertDates(row: object): ExportedRow {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]: [string, unknown]) => [
      column,
      value instanceof Date ? value.getTime() : value,
    ]),
  );
}

/** No query selects a credential or another user's text. */
function buildSectionQueries(database: Database, userId: string) {
  const selectOwned = (table: (typeof OWNED_TABLES)[number]) =>
    database.selectFrom(table).selectAll().where('userId', '=', userId);
  const enteredChallengeIds = database
    .selectFrom('challengeEntries')
    .select('challengeId as id')
    .where('userId', '=', userId)
    .union(database.selectFrom('challenges').select('id').where('creatorId', '=', userId))
    .union(database.selectFrom('challenges').select('id').where('opponentId', '=', userId));
  return {
    ...Object.fromEntries(OWNED_TABLES.map((table) => [table, selectOwned(table)])),
    splits: database
      .selectFrom('splits')
      .selectAll()
      .where((builder) => builder.and({ userId, isDeleted: false })),
    activeWorkouts: database
      .selectFrom('workouts')
      .selectAll()
      .where((builder) => builder.and({ userId, status: 'active' })),
    memberships: database
      .selectFrom('memberships')
      .innerJoin('crews', 'crews.id', 'memberships.crewId')
      .select(['crewId', 'crews.name as crewName', 'role', 'joinedAt'])
      .where('userId', '=', userId),
    challenges: database
      .selectFrom('challenges')
      .selectAll()
      .where('id', 'in', enteredChallengeIds),
    userBlocks: database
      .selectFrom('userBlocks')
      .select('blockedId')
      .where('blockerId', '=', userId),
    abuseReports: database
      .selectFrom('abuseReports')
      .select(['id', 'targetType', 'targetId', 'reason', 'details', 'createdAt'])
      .where('reporterId', '=', userId),
  };
}

export async function readSections(
  database: Database,
  userId: string,
): Promise<AccountExport['sections']> {
  const sections: AccountExport['sections'] = {};
  for (const [name, query] of Object.entries(buildSectionQueries(database, userId))) {
    sections[name] = (await query.execute()).map(convertDates);
  }
  return sections;
}

export async function listWorkouts(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Workout>> {
  const rows = await database
    .selectFrom('workouts')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'finished')
    .where(buildCursorCondition('startedAt', 'id', cursor))
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(WORKOUT_PAGE_SIZE + 1)
    .execute();
  // A row has a column for every field of a workout; the response schema drops the derived ones.
  return buildWorkoutPage(rows.map(convertDates) as Workout[], WORKOUT_PAGE_SIZE);
}

export async function listMessages(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ExportedRow>> {
  const query = database
    .selectFrom('messages')
    .select(['id', 'threadId', 'kind', 'body', 'post', 'refId', 'createdAt'])
    .where('senderId', '=', userId)
    .where('status', '=', 'visible')
    .orderBy('id')
    .limit(MESSAGE_PAGE_SIZE + 1);
  const rows = await (cursor ? query.where('id', '>', cursor) : query).execute();
  const { items, nextCursor } = buildPage(rows, MESSAGE_PAGE_SIZE, ({ id }) => id);
  return { items: items.map(convertDates), nextCursor };
}
