import type { Split, SplitDay } from '@rackmates/core/models/splits';
import type { Tombstone } from '@rackmates/core/models/training';
import { createTombstone, isTombstone } from '@rackmates/core/rules/tombstones';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Splits } from '../../infrastructure/database/schema';

const TOMBSTONE_CONTENT: Omit<Split, 'id' | 'revision'> = {
  name: '',
  days: [],
  activatedAt: 0,
  updatedAt: 0,
};

const serializeOptional = (value: object | null | undefined): string | null =>
  value ? JSON.stringify(value) : null;

function mapSplitRow(row: Selectable<Splits>): Split {
  return {
    id: row.id,
    name: row.name,
    days: row.days as SplitDay[],
    weeks: (row.weeks ?? undefined) as Split['weeks'],
    trainingMaxes: (row.trainingMaxes ?? undefined) as Split['trainingMaxes'],
    chosenPosition: (row.chosenPosition ?? undefined) as Split['chosenPosition'],
    sourceId: row.sourceId ?? undefined,
    profileSharing: (row.profileSharing ?? undefined) as Split['profileSharing'],
    activatedAt: row.activatedAt.getTime(),
    updatedAt: row.updatedAt.getTime(),
    revision: row.revision,
  };
}

function selectSplits(database: Database, userId: string) {
  return database.selectFrom('splits').where('userId', '=', userId);
}

export async function listSplits(database: Database, userId: string): Promise<Split[]> {
  const rows = await selectSplits(database, userId)
    .selectAll()
    .where('isDeleted', '=', false)
    .orderBy('activatedAt', 'desc')
    .execute();
  return rows.map(mapSplitRow);
}

export async function listProfileSplits(database: Database, userId: string): Promise<Split[]> {
  const rows = await selectSplits(database, userId)
    .selectAll()
    .where('profileSharing', 'is not', null)
    .execute();
  return rows.map(mapSplitRow);
}

export function measureSplits(
  database: Database,
  userId: string,
): Promise<{ splitCount: number; byteCount: number }> {
  return selectSplits(database, userId)
    .select((builder) => builder.fn.countAll<number>().as('splitCount'))
    .select(
      sql<number>`coalesce(sum(octet_length(concat(days, weeks, training_maxes))), 0)`.as(
        'byteCount',
      ),
    )
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow();
}

export async function findSplit(
  database: Database,
  userId: string,
  splitId: string,
): Promise<Split | Tombstone | undefined> {
  const row = await selectSplits(database, userId)
    .selectAll()
    .where('id', '=', splitId)
    .executeTakeFirst();
  return row && (row.isDeleted ? createTombstone(row) : mapSplitRow(row));
}

export async function getLatestRevision(database: Database, userId: string): Promise<number> {
  const { revision } = await selectSplits(database, userId)
    .select((builder) => builder.fn.max<number | null>('revision').as('revision'))
    .executeTakeFirstOrThrow();
  return revision ?? 0;
}

/** Returns `false`, and writes nothing, when another user owns the id. */
export async function upsertSplit(
  database: Database,
  userId: string,
  split: Split | Tombstone,
): Promise<boolean> {
  const content = isTombstone(split) ? TOMBSTONE_CONTENT : split;
  const values = {
    name: content.name,
    days: JSON.stringify(content.days),
    weeks: serializeOptional(content.weeks),
    trainingMaxes: serializeOptional(content.trainingMaxes),
    chosenPosition: serializeOptional(content.chosenPosition),
    sourceId: content.sourceId ?? null,
    profileSharing: content.profileSharing ?? null,
    activatedAt: new Date(content.activatedAt),
    updatedAt: new Date(content.updatedAt),
    isDeleted: isTombstone(split),
    revision: split.revision,
  };
  const row = await database
    .insertInto('splits')
    .values({ ...values, id: split.id, userId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(values).where('splits.userId', '=', userId),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}
