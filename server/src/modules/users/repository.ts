import type { Equipped, PublicUser, User } from '@rackmates/core/models/users';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import type { UserBlocks, Users } from '../../infrastructure/database/schema';

/** A user with the columns that decide whether they can sign in. */
export interface UserAccount {
  user: User;
  passwordHash: string | null;
  passwordSetAt: number | undefined;
  isSuspended: boolean;
}

export type UserKey = { id: string } | { email: string };

function mapUserRow(row: Selectable<Users>): User {
  return {
    id: row.id,
    displayName: row.displayName,
    equipped: row.equipped as Equipped,
    badgeTier: row.badgeTier,
    pictureId: row.pictureId,
    email: row.email,
    unit: row.unit,
    bodyweightKg: row.bodyweightKg,
    ...(row.rankStandard && {
      rankStandard: row.rankStandard,
      rankStandardChosenAt: row.rankStandardChosenAt?.getTime(),
    }),
    restDefaultSec: row.restDefaultSec,
    timeZone: row.timeZone,
    healthSync: row.healthSync,
    hasPassword: row.passwordHash !== null,
    createdAt: row.createdAt.getTime(),
    revision: row.revision,
  };
}

function selectPublicUsers(database: Database) {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'equipped', 'badgeTier', 'pictureId'])
    .$castTo<PublicUser>();
}

export async function insertUser(database: Database, values: Insertable<Users>): Promise<User> {
  return mapUserRow(
    await database.insertInto('users').values(values).returningAll().executeTakeFirstOrThrow(),
  );
}

export async function updateUser(
  database: Database,
  userId: string,
  values: Updateable<Users>,
): Promise<User> {
  const row = await database
    .updateTable('users')
    .set((builder) => ({ revision: builder('revision', '+', 1), ...values }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapUserRow(row);
}

const lockUserRows = precompileQuery((database, id: string) =>
  database
    .selectFrom('users')
    .selectAll()
    .where((builder) => builder.and({ id, isDeleted: false }))
    .forNoKeyUpdate(),
);

/** The first statement of nearly every write. */
export async function lockUser(database: Database, userId: string): Promise<User | undefined> {
  return (await lockUserRows(database, userId)).map(mapUserRow)[0];
}

export async function findAccount(
  database: Database,
  key: UserKey,
  { shouldLock }: { shouldLock: boolean },
): Promise<UserAccount | undefined> {
  const query = database
    .selectFrom('users')
    .selectAll()
    .where((builder) => builder.and({ ...key, isDeleted: false }));
  const row = await (shouldLock ? query.forNoKeyUpdate() : query).executeTakeFirst();
  return (
    row && {
      user: mapUserRow(row),
      passwordHash: row.passwordHash,
      passwordSetAt: row.passwordSetAt?.getTime(),
      isSuspended: row.suspendedAt !== null,
    }
  );
}

/** Frees the e-mail address, and hides the row from `findAccount`. */
export async function markUserDeleted(database: Database, userId: string): Promise<void> {
  await updateUser(database, userId, {
    isDeleted: true,
    email: userId,
    passwordHash: null,
    displayName: 'Deleted user',
    pictureId: null,
    bodyweightKg: null,
    rankStandard: null,
    rankStandardChosenAt: null,
  });
}

export async function listDeletedUserIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where('isDeleted', '=', true)
    .execute();
  return rows.map(({ id }) => id);
}

export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

export function listPublicUsers(
  database: Database,
  userIds: readonly string[],
): Promise<PublicUser[]> {
  return selectPublicUsers(database).where('id', '=', matchAnyValue(userIds)).execute();
}

export function listBlockedUsers(database: Database, blockerId: string): Promise<PublicUser[]> {
  return selectPublicUsers(database)
    .innerJoin('userBlocks', 'userBlocks.blockedId', 'users.id')
    .where('userBlocks.blockerId', '=', blockerId)
    .orderBy('displayName')
    .execute();
}

export async function listBlockerIds(database: Database, blockedId: string): Promise<string[]> {
  const blocks = await database
    .selectFrom('userBlocks')
    .select('blockerId')
    .where('blockedId', '=', blockedId)
    .execute();
  return blocks.map(({ blockerId }) => blockerId);
}

export async function hasBlockBetween(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const userIds = [userId, otherUserId];
  const block = await database
    .selectFrom('userBlocks')
    .select('blockerId')
    .where('blockerId', 'in', userIds)
    .where('blockedId', 'in', userIds)
    .executeTakeFirst();
  return block !== undefined;
}

/** The key share lock keeps the other user from being deleted before a row references them. */
export async function isContact(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const threadIds = database.selectFrom('threadMembers').select('threadId');
  const ownThreadIds = threadIds.where('userId', '=', userId);
  const sharedThreads = threadIds
    .where('userId', '=', otherUserId)
    .where('threadId', 'in', ownThreadIds);
  const readableMessages = database
    .selectFrom('messages')
    .select('id')
    .where('senderId', '=', otherUserId)
    .where('threadId', 'in', ownThreadIds);
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', otherUserId)
    .where((builder) => builder.exists(sharedThreads).or(builder.exists(readableMessages)))
    .forKeyShare()
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertBlock(database: Database, block: UserBlocks): Promise<void> {
  await database
    .insertInto('userBlocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(database: Database, block: UserBlocks): Promise<void> {
  await database
    .deleteFrom('userBlocks')
    .where((builder) => builder.and(block))
    .execute();
}
