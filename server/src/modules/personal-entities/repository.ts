import type { PersonalEntityBase } from '@rackmates/core/models/personalEntities';
import {
  PERSONAL_ENTITY_KINDS,
  type PersonalEntityKind,
} from '@rackmates/core/models/personalEntityKinds';
import type { Tombstone } from '@rackmates/core/models/training';
import { createTombstone, isTombstone } from '@rackmates/core/rules/tombstones';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { buildTextArray } from '../../infrastructure/database/expressions';
import type { PersonalEntities } from '../../infrastructure/database/schema';

/** One user's entities of one kind. Ids are unique within it only. */
export interface CollectionKey {
  userId: string;
  kind: PersonalEntityKind;
}

function mapEntityRow({ id, revision, content }: Selectable<PersonalEntities>): PersonalEntityBase {
  return { ...(content as { updatedAt: number }), id, revision };
}

function selectRows(database: Database, { userId, kind }: CollectionKey) {
  return database.selectFrom('personalEntities').where((builder) => builder.and({ userId, kind }));
}

function selectLiveRows(database: Database, key: CollectionKey) {
  return selectRows(database, key).where('content', 'is not', null);
}

export async function listEntities(
  database: Database,
  key: CollectionKey,
): Promise<PersonalEntityBase[]> {
  const rows = await selectLiveRows(database, key).selectAll().orderBy('id').execute();
  return rows.map(mapEntityRow);
}

export async function countEntities(database: Database, key: CollectionKey): Promise<number> {
  const { entityCount } = await selectLiveRows(database, key)
    .select((builder) => builder.fn.countAll<number>().as('entityCount'))
    .executeTakeFirstOrThrow();
  return entityCount;
}

export async function findEntity(
  database: Database,
  key: CollectionKey,
  id: string,
): Promise<PersonalEntityBase | Tombstone | undefined> {
  const row = await selectRows(database, key).selectAll().where('id', '=', id).executeTakeFirst();
  return row && (row.content === null ? createTombstone(row) : mapEntityRow(row));
}

export async function getLatestRevisions(
  database: Database,
  userId: string,
): Promise<Record<PersonalEntityKind, number>> {
  const { rows } = await sql<{ kind: PersonalEntityKind; revision: number | null }>`
    SELECT kind, (
      SELECT max(revision) FROM personal_entities WHERE user_id = ${userId} AND kind = kinds.kind
    ) AS revision
    FROM unnest(${buildTextArray(PERSONAL_ENTITY_KINDS)}) AS kinds(kind)
  `.execute(database);
  const entries = rows.map(({ kind, revision }) => [kind, revision ?? 0]);
  return Object.fromEntries(entries) as Record<PersonalEntityKind, number>;
}

export async function upsertEntity(
  database: Database,
  { userId, kind }: CollectionKey,
  entity: PersonalEntityBase | Tombstone,
): Promise<void> {
  const { id, revision, ...fields } = entity;
  const values = { revision, content: isTombstone(entity) ? null : JSON.stringify(fields) };
  await database
    .insertInto('personalEntities')
    .values({ ...values, userId, kind, id })
    .onConflict((conflict) => conflict.columns(['userId', 'kind', 'id']).doUpdateSet(values))
    .execute();
}
