import { MAX_SENT_SPLITS_PER_USER, MAX_SPLITS_PER_USER } from '@rackmates/core/models/limits';
import type { SplitShare, SplitShareDetail } from '@rackmates/core/models/splitShares';
import type { SplitSnapshot } from '@rackmates/core/models/splitSnapshots';
import { summarizeSplit } from '@rackmates/core/rules/splitSnapshots';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { convertToEpochMs } from '../../infrastructure/database/expressions';

/** Covers every share of one author. */
const MAX_LISTED_SHARES = MAX_SENT_SPLITS_PER_USER + MAX_SPLITS_PER_USER;

interface NewShare {
  id: string;
  userId: string;
  splitId: string;
  snapshot: SplitSnapshot;
  createdAt: Date;
}

function serializeSnapshot(snapshot: SplitSnapshot) {
  const text = JSON.stringify(snapshot);
  return { ...summarizeSplit(snapshot), snapshot: text, byteCount: Buffer.byteLength(text) };
}

/** Returns `false`, and writes nothing, when the id exists. */
export async function insertChatShare(database: Database, share: NewShare): Promise<boolean> {
  const row = await database
    .insertInto('splitShares')
    .values({ ...share, ...serializeSnapshot(share.snapshot), messageId: share.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** A split that is on the profile already keeps its share's id. */
export async function upsertProfileShare(database: Database, share: NewShare): Promise<void> {
  const content = serializeSnapshot(share.snapshot);
  await database
    .insertInto('splitShares')
    .values({ ...share, ...content })
    .onConflict((conflict) =>
      conflict.column('splitId').where('messageId', 'is', null).doUpdateSet(content),
    )
    .execute();
}

export async function deleteProfileShare(database: Database, splitId: string): Promise<void> {
  await database
    .deleteFrom('splitShares')
    .where('splitId', '=', splitId)
    .where('messageId', 'is', null)
    .execute();
}

export function measureChatShares(
  database: Database,
  userId: string,
): Promise<{ shareCount: number; byteCount: number }> {
  return database
    .selectFrom('splitShares')
    .select((builder) => builder.fn.countAll<number>().as('shareCount'))
    .select(sql<number>`coalesce(sum(byte_count), 0)`.as('byteCount'))
    .where('userId', '=', userId)
    .where('messageId', 'is not', null)
    .where('snapshot', 'is not', null)
    .executeTakeFirstOrThrow();
}

/**
 * Drops the user's snapshots in crews that they left, and in direct threads with none of `mateIds`.
 * The rows stay, since the `copyOwnerIds` of their messages are maintained through them.
 */
export async function dropUnreachableSnapshots(
  database: Database,
  userId: string,
  mateIds: readonly string[],
): Promise<void> {
  await sql`
    UPDATE split_shares SET snapshot = NULL
    FROM messages JOIN threads ON threads.id = messages.thread_id
    WHERE split_shares.user_id = ${userId} AND messages.id = split_shares.message_id
      AND snapshot IS NOT NULL
      AND (${userId}::uuid <> ALL(member_ids)
        OR (threads.crew_id IS NULL AND NOT member_ids && ${mateIds}::uuid[]))
  `.execute(database);
}

export interface ShareViewer {
  viewerId: string;
  /** The viewer and their crew-mates, or some of them. */
  authorIds: readonly string[];
}

/** A share in a chat needs both users in its thread. A block in either direction, or a suspension, hides any. */
function selectReadableShares(database: Database, { viewerId, authorIds }: ShareViewer) {
  return database
    .selectFrom('splitShares')
    .innerJoin('users', 'users.id', 'splitShares.userId')
    .leftJoin('messages', 'messages.id', 'splitShares.messageId')
    .leftJoin('threads', 'threads.id', 'messages.threadId')
    .where(
      sql<boolean>`users.id = ANY(${authorIds}) AND users.suspended_at IS NULL AND snapshot IS NOT NULL
        AND (message_id IS NULL OR member_ids @> ARRAY[users.id, ${viewerId}::uuid])
        AND NOT EXISTS (
          SELECT FROM user_blocks
          WHERE (blocker_id, blocked_id) IN ((users.id, ${viewerId}), (${viewerId}, users.id))
        )`,
    )
    .select([
      'splitShares.id',
      'users.id as authorId',
      'splitShares.name',
      'dayCount',
      'weekCount',
      'threadId',
      sql<string | null>`CASE WHEN users.id = ${viewerId} THEN split_id END`.as('splitId'),
      sql<number>`(
        SELECT count(DISTINCT splits.user_id) FROM splits WHERE source_id = split_shares.id
      )`.as('copyCount'),
      convertToEpochMs('splitShares.createdAt').as('createdAt'),
    ]);
}

export function listShares(database: Database, viewer: ShareViewer): Promise<SplitShare[]> {
  return selectReadableShares(database, viewer)
    .orderBy('splitShares.createdAt', 'desc')
    .orderBy('splitShares.id')
    .limit(MAX_LISTED_SHARES)
    .execute();
}

export function findShare(
  database: Database,
  viewer: ShareViewer,
  shareId: string,
): Promise<SplitShareDetail | undefined> {
  return selectReadableShares(database, viewer)
    .select(sql<SplitSnapshot>`snapshot`.as('snapshot'))
    .where('splitShares.id', '=', shareId)
    .executeTakeFirst();
}

/** Returns the author's snapshot in the message, or with a `messageId` of `null` those on their profile. */
export async function listSnapshots(
  database: Database,
  authorId: string,
  messageId: string | null,
): Promise<SplitSnapshot[]> {
  const rows = await database
    .selectFrom('splitShares')
    .select('snapshot')
    .where('userId', '=', authorId)
    .where('messageId', 'is not distinct from', messageId)
    .where('snapshot', 'is not', null)
    .execute();
  return rows.map(({ snapshot }) => snapshot as SplitSnapshot);
}

export async function findChatShareAuthorId(
  database: Database,
  shareId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('splitShares')
    .select('userId')
    .where('messageId', '=', shareId)
    .executeTakeFirst();
  return row?.userId;
}

/** Returns the members of the thread who keep a copy of the share. */
export async function listCopyOwnerIds(
  database: Database,
  shareId: string,
  threadId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('threadMembers')
    .select('userId')
    .where('threadId', '=', threadId)
    .where(
      'userId',
      'in',
      database.selectFrom('splits').select('userId').where('sourceId', '=', shareId),
    )
    .orderBy('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

export async function listCopiedShareIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('splitShares')
    .select('id')
    .where(
      'id',
      'in',
      database.selectFrom('splits').select('sourceId').where('userId', '=', userId),
    )
    .execute();
  return rows.map(({ id }) => id);
}
