import type { ExportedRow } from '@rackmates/core/models/exports';
import {
  PERSONAL_ENTITY_KINDS,
  type PersonalEntityKind,
} from '@rackmates/core/models/personalEntityKinds';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema';
import { ignoreNotFound } from '../errors';
import { mapExportedRow } from './exportRepository';

const ROW_BATCH_SIZE = 1000;
/** For rows that hold a document of up to a megabyte. */
const DOCUMENT_BATCH_SIZE = 1;

/** The tables whose rows are exported whole, with the columns that identify a row of one user. */
const KEY_COLUMNS_BY_TABLE = {
  customExercises: ['id'],
  exercisePreferences: ['exerciseId'],
  personalRecords: ['workoutId', 'exerciseId', 'type'],
  bodyweightEntries: ['id'],
  bodyMeasurements: ['metric', 'date'],
  ranks: ['lift'],
  rankAnnouncements: ['refId', 'lift'],
  rankStandardChanges: ['changedAt'],
  cards: ['id'],
  workoutCheers: ['workoutId'],
  media: ['id'],
  formerMemberships: ['crewId'],
  threadMembers: ['threadId'],
  messageReactions: ['messageId', 'reactionId'],
  messageMentions: ['messageId', 'textOffset'],
  plannedWorkouts: ['id'],
  plannedWorkoutAnswers: ['id'],
  weekProgress: ['crewId', 'weekStart'],
  awayWeeks: ['weekStart'],
  reachedWeeks: ['weekStart'],
  nudges: ['recipientId'],
  drops: ['id'],
  ownedItems: ['itemId'],
  challengeEntries: ['id'],
  crewProgrammeParticipants: ['programmeId'],
  imports: ['id'],
} satisfies { [Table in keyof DB]?: (keyof DB[Table])[] };
type OwnedTable = keyof typeof KEY_COLUMNS_BY_TABLE;

/** Each batch is a query of its own, so a slow download holds no connection. */
async function* readBatches<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  keyColumns: readonly string[],
  batchSize = ROW_BATCH_SIZE,
): AsyncGenerator<ExportedRow[]> {
  const key = sql.join(keyColumns.map((column) => sql.ref(column)));
  const firstBatch = query.orderBy(key).limit(batchSize).$castTo<ExportedRow>();
  let rows = await firstBatch.execute();
  while (rows.length > 0) {
    yield rows.map(mapExportedRow);
    const lastRow = rows[batchSize - 1];
    if (!lastRow) return;
    const lastKey = sql.join(keyColumns.map((column) => lastRow[column]));
    rows = await firstBatch.where(sql<boolean>`(${key}) > (${lastKey})`).execute();
  }
}

export type ReadImage = (mediaId: string) => Promise<Buffer>;

/** One image per batch. An image that was deleted since its row was read is left out. */
async function* readImages(
  batches: AsyncIterable<ExportedRow[]>,
  readImage: ReadImage,
): AsyncGenerator<ExportedRow[]> {
  for await (const rows of batches) {
    for (const { id } of rows) {
      const image = await readImage(id as string).catch(ignoreNotFound);
      if (image) yield [{ id, jpegBase64: image.toString('base64') }];
    }
  }
}

/** A section runs its queries as it is iterated. None selects a credential or another user's text. */
export function openSections(
  database: Database,
  userId: string,
  readImage: ReadImage,
): Record<string, AsyncIterable<ExportedRow[]>> {
  const readOwned = (table: OwnedTable) =>
    readBatches(
      database.selectFrom(table).selectAll().where('userId', '=', userId),
      KEY_COLUMNS_BY_TABLE[table],
    );
  const readPersonalEntities = (kind: PersonalEntityKind) =>
    readBatches(
      database
        .selectFrom('personalEntities')
        .select(['id', 'content'])
        .where((builder) => builder.and({ userId, kind }))
        .where('content', 'is not', null),
      ['id'],
    );
  const ownedTables = Object.keys(KEY_COLUMNS_BY_TABLE) as OwnedTable[];
  const enteredChallengeIds = database
    .selectFrom('challengeEntries')
    .select('challengeId as id')
    .where('userId', '=', userId)
    .union(database.selectFrom('challenges').select('id').where('creatorId', '=', userId))
    .union(database.selectFrom('challenges').select('id').where('opponentId', '=', userId));
  return {
    ...Object.fromEntries(ownedTables.map((table) => [table, readOwned(table)])),
    ...Object.fromEntries(
      PERSONAL_ENTITY_KINDS.map((kind) => [`${kind}s`, readPersonalEntities(kind)]),
    ),
    progressPhotoImages: readImages(readPersonalEntities('progressPhoto'), readImage),
    splits: readBatches(
      database
        .selectFrom('splits')
        .selectAll()
        .where((builder) => builder.and({ userId, isDeleted: false })),
      ['id'],
      DOCUMENT_BATCH_SIZE,
    ),
    splitShares: readBatches(
      database.selectFrom('splitShares').selectAll().where('userId', '=', userId),
      ['id'],
      DOCUMENT_BATCH_SIZE,
    ),
    messageAttachments: readBatches(
      database
        .selectFrom('messageAttachments')
        .innerJoin('messages', 'messages.id', 'messageAttachments.messageId')
        .select(['messageId', 'content'])
        .where('senderId', '=', userId),
      ['messageId'],
    ),
    activeWorkouts: readBatches(
      database
        .selectFrom('workouts')
        .selectAll()
        .where((builder) => builder.and({ userId, status: 'active' })),
      ['id'],
      DOCUMENT_BATCH_SIZE,
    ),
    // `queueEntries` is left out, since it names other lifters' workouts.
    racks: readBatches(
      database
        .selectFrom('workouts')
        .select(['id', sql`rack - 'queueEntries'`.as('content')])
        .where('userId', '=', userId)
        .where('rack', 'is not', null),
      ['id'],
    ),
    memberships: readBatches(
      database
        .selectFrom('memberships')
        .innerJoin('crews', 'crews.id', 'memberships.crewId')
        .select(['crewId', 'crews.name as crewName', 'role', 'joinedAt'])
        .where('userId', '=', userId),
      ['crewId'],
    ),
    challenges: readBatches(
      database.selectFrom('challenges').selectAll().where('id', 'in', enteredChallengeIds),
      ['id'],
    ),
    crewProgrammes: readBatches(
      database.selectFrom('crewProgrammes').selectAll().where('authorId', '=', userId),
      ['id'],
      DOCUMENT_BATCH_SIZE,
    ),
    userBlocks: readBatches(
      database.selectFrom('userBlocks').select('blockedId').where('blockerId', '=', userId),
      ['blockedId'],
    ),
    sessions: readBatches(
      database
        .selectFrom('sessions')
        .select(['deviceId', 'deviceName', 'createdAt', 'lastUsedAt'])
        .where('userId', '=', userId),
      ['deviceId'],
    ),
    abuseReports: readBatches(
      database
        .selectFrom('abuseReports')
        .select(['id', 'targetType', 'targetId', 'reason', 'details', 'createdAt'])
        .where('reporterId', '=', userId),
      ['id'],
    ),
  };
}
