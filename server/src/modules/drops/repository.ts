import type { Drop } from '@rackmates/core/models/drops';
import type { DropGrants } from '@rackmates/core/rules/drops';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';

/** Older ready drops are listed as newer ones are opened. */
const MAX_LISTED_READY_DROPS = 99;

export type DropReward = Pick<Drop, 'itemId' | 'badgeTier'>;

function selectDrops(database: Database, userId: string) {
  return database
    .selectFrom('drops')
    .select(['id', 'crewId', 'isSolo', 'weekStart', 'itemId', 'badgeTier'])
    .select(
      sql<Drop['status']>`CASE WHEN opened_at IS NULL THEN 'ready' ELSE 'opened' END`.as('status'),
    )
    .where('userId', '=', userId);
}

function selectRevision(userId: string) {
  return sql<number>`greatest(0,
    (SELECT max(revision) FROM drops WHERE user_id = ${userId}),
    (SELECT max(revision) FROM owned_items WHERE user_id = ${userId}))`;
}

export async function getRevision(database: Database, userId: string): Promise<number> {
  const row = await database
    .selectNoFrom(selectRevision(userId).as('revision'))
    .executeTakeFirstOrThrow();
  return row.revision;
}

export function findDrop(
  database: Database,
  userId: string,
  dropId: string,
): Promise<Drop | undefined> {
  return selectDrops(database, userId).where('id', '=', dropId).executeTakeFirst();
}

export const listWeekDrops = precompileQuery((database, userId: string, weekStart: string) =>
  selectDrops(database, userId).where('weekStart', '=', weekStart),
);

/** Returns the ready drops of any week and the opened drops from `fromWeekStart` on. */
export function listCurrentDrops(
  database: Database,
  userId: string,
  fromWeekStart: string,
): Promise<Drop[]> {
  const readyDrops = selectDrops(database, userId)
    .where('openedAt', 'is', null)
    .orderBy('weekStart', 'desc')
    .limit(MAX_LISTED_READY_DROPS);
  return selectDrops(database, userId)
    .where('openedAt', 'is not', null)
    .where('weekStart', '>=', fromWeekStart)
    .unionAll((builder) => builder.parens(readyDrops))
    .orderBy('weekStart', 'desc')
    .orderBy('id')
    .execute();
}

export async function saveDropGrants(
  database: Database,
  userId: string,
  weekStart: string,
  { newDrops, grownCrewIds }: DropGrants,
): Promise<void> {
  const revision = sql<number>`${selectRevision(userId)} + 1`;
  for (const crewId of grownCrewIds) {
    await database
      .updateTable('drops')
      .set({ isSolo: false, revision })
      .where((builder) => builder.and({ userId, weekStart, crewId }))
      .execute();
  }
  if (newDrops.length === 0) return;
  await database
    .insertInto('drops')
    .values(newDrops.map((source) => ({ ...source, userId, weekStart, revision })))
    .execute();
}

export async function markDropOpened(
  database: Database,
  userId: string,
  dropId: string,
  values: DropReward & { openedAt: Date },
): Promise<void> {
  await database
    .updateTable('drops')
    .set({ ...values, revision: sql`${selectRevision(userId)} + 1` })
    .where('id', '=', dropId)
    .execute();
}
