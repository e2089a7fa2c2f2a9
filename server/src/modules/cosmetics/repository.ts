import type { Database } from '../../infrastructure/database/database';

export async function listItemIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('ownedItems')
    .select('itemId')
    .where('userId', '=', userId)
    .orderBy('itemId')
    .execute();
  return rows.map((row) => row.itemId);
}

export async function insertItem(
  database: Database,
  userId: string,
  itemId: string,
  revision = 0,
): Promise<void> {
  await database.insertInto('ownedItems').values({ userId, itemId, revision }).execute();
}
