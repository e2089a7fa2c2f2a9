import type { Rank } from '@rackmates/core/models/records';
import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { RankAnnouncements } from '../../infrastructure/database/schema';

export type RankAnnouncement = Selectable<RankAnnouncements>;

/** Returns the ranks in the order of `MAIN_LIFTS`, which the `main_lift` enum repeats. */
export function listRanks(database: Database, userId: string): Promise<Rank[]> {
  return database
    .selectFrom('ranks')
    .select(['lift', 'tier', 'e1rmKg'])
    .where('userId', '=', userId)
    .orderBy('lift')
    .execute();
}

export async function replaceRanks(
  database: Database,
  userId: string,
  ranks: readonly Rank[],
  updatedAt: Date,
): Promise<void> {
  await database.deleteFrom('ranks').where('userId', '=', userId).execute();
  if (ranks.length === 0) return;
  await database
    .insertInto('ranks')
    .values(ranks.map((rank) => ({ ...rank, userId, updatedAt })))
    .execute();
}

export function listAnnouncements(database: Database, userId: string): Promise<RankAnnouncement[]> {
  return database
    .selectFrom('rankAnnouncements')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
}

/** A user has at most one announcement per lift and tier, so all are rewritten together. */
export async function replaceAnnouncements(
  database: Database,
  userId: string,
  announcements: readonly RankAnnouncement[],
): Promise<void> {
  await database.deleteFrom('rankAnnouncements').where('userId', '=', userId).execute();
  if (announcements.length === 0) return;
  await database.insertInto('rankAnnouncements').values(announcements).execute();
}
