import type { User } from '@rackmates/core/models/users';
import type { StandardChange } from '@rackmates/core/rules/rankProgression';
import type { Database } from '../../infrastructure/database/database';

/** Oldest first. Runs no statement for a user who never chose a standard. */
export async function listStandardChanges(
  database: Database,
  user: Pick<User, 'id' | 'rankStandard'>,
): Promise<StandardChange[]> {
  if (user.rankStandard === undefined) return [];
  const rows = await database
    .selectFrom('rankStandardChanges')
    .select(['standard', 'changedAt', 'earlierWorkoutIds'])
    .where('userId', '=', user.id)
    .orderBy('changedAt')
    .execute();
  return rows.map((row) => ({ ...row, changedAt: row.changedAt.getTime() }));
}

export async function insertStandardChange(
  database: Database,
  userId: string,
  change: StandardChange,
): Promise<void> {
  await database
    .insertInto('rankStandardChanges')
    .values({ ...change, userId, changedAt: new Date(change.changedAt) })
    .execute();
}

export async function deleteStandardChange(
  database: Database,
  userId: string,
  { changedAt }: StandardChange,
): Promise<void> {
  await database
    .deleteFrom('rankStandardChanges')
    .where((builder) => builder.and({ userId, changedAt: new Date(changedAt) }))
    .execute();
}
