import {
  MAX_UNREAD_COUNT,
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessagePage,
  type Post,
  type Thread,
} from '@rackmates/core/models/messages';
import type { PublicUser } from '@rackmates/core/models/users';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import {
  convertToEpochMs,
  matchAnyValue,
  messageByteCount,
  publicUserFields,
} from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import type { DB } from '../../infrastructure/database/schema';
import { conversationFields, quoteByteCount } from './conversationFields';

/** Identifies a post within a thread. */
export interface PostKey {
  kind: Post['kind'];
  /** The workout, challenge or crew that the post is about. */
  refId: string;
  /** Distinguishes posts with one `refId`: an exercise id, a lift, a week start or a phase; else empty. */
  refKey: string;
}

/** The current `messages` row as a `Message`. */
export const messageJson = sql<Message>`${conversationFields} || jsonb_build_object(
  'id', messages.id, 'threadId', messages.thread_id, 'sequence', messages.sequence,
  'revision', messages.revision, 'senderId', messages.sender_id, 'kind', messages.kind,
  'status', messages.status, 'body', messages.body, 'post', messages.post,
  'refId', messages.ref_id, 'refKey', messages.ref_key,
  'createdAt', ${convertToEpochMs('messages.createdAt')},
  'reactions', ARRAY(
    SELECT json_build_object('userId', user_id, 'reactionId', reaction_id)
    FROM message_reactions WHERE message_id = messages.id ORDER BY message_revision
  )
)`;

const pinnedMessageJson = sql<Message | null>`(
  SELECT ${messageJson} FROM messages WHERE thread_id = threads.id AND is_pinned
)`;

const peerJson = sql<PublicUser | null>`(
  SELECT json_build_object(${publicUserFields})
  FROM users
  WHERE threads.crew_id IS NULL
    AND users.id = (array_remove(threads.member_ids, thread_members.user_id))[1]
)`;

/** Unread messages are searched among a thread's latest changes only, which bounds any query plan. */
const MAX_UNREAD_SEQUENCE_RANGE = 10 * MAX_UNREAD_COUNT;

const unreadSequences = sql<number[]>`ARRAY(
  SELECT sequence FROM messages
  WHERE thread_id = threads.id
    AND sequence > greatest(
      thread_members.last_read_sequence,
      threads.last_sequence - ${sql.lit(MAX_UNREAD_SEQUENCE_RANGE)}
    )
    AND kind = 'text' AND notice IS NULL
    AND status = 'visible' AND sender_id IS DISTINCT FROM thread_members.user_id
    AND (sender_id IS NULL OR sender_id NOT IN (
      SELECT blocked_id FROM user_blocks WHERE blocker_id = thread_members.user_id
    ))
  ORDER BY sequence DESC LIMIT ${sql.lit(MAX_UNREAD_COUNT)}
)`;

/** The bootstrap holds a page of each thread. */
const MAX_MESSAGE_PAGE_BYTES = 48 * 1024;

type PageRow<Result> = Omit<Result, 'messages' | 'olderCursor'> & { messages: (Message | null)[] };

/**
 * One page of the current `threads` row, newest first, and one more message if any precedes it.
 * Messages past `MAX_MESSAGE_PAGE_BYTES` are `null`.
 */
function selectPageMessages(before?: number): RawBuilder<(Message | null)[]> {
  const rowCount = sql.lit(MESSAGE_PAGE_SIZE + 1);
  // Given a constant inner limit and a short average thread, the planner would read and sort even a
  // long thread whole. With a subquery as the limit it keeps the ordered index scan.
  return sql`to_json(ARRAY(
    SELECT CASE WHEN coalesce(sum(${messageByteCount} + ${quoteByteCount}) OVER (
      ORDER BY sequence DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
    ), 0) < ${sql.lit(MAX_MESSAGE_PAGE_BYTES)} THEN ${messageJson} END
    FROM (
      SELECT * FROM messages
      WHERE thread_id = threads.id AND status <> 'retracted'
        ${before === undefined ? sql`` : sql`AND sequence < ${before}`}
      ORDER BY sequence DESC LIMIT (SELECT ${rowCount})
    ) AS messages ORDER BY sequence DESC LIMIT ${rowCount}
  ))`;
}

function mapPageRow(row: PageRow<MessagePage>): MessagePage {
  const messages = row.messages
    .slice(0, MESSAGE_PAGE_SIZE)
    .filter((message) => message !== null)
    .reverse();
  const olderCursor = row.messages.length > messages.length ? messages[0]?.sequence : undefined;
  return { messages, olderCursor: olderCursor ?? null, lastSequence: row.lastSequence };
}

type ThreadRow = Omit<PageRow<Thread>, 'pinnedMessage'> & { pinnedMessage: Message | null };

function mapThreadRow({ pinnedMessage, ...row }: ThreadRow): Thread {
  return {
    ...row,
    ...mapPageRow(row),
    ...(pinnedMessage && { pinnedMessage }),
    unreadSequences: row.unreadSequences.reverse(),
  };
}

export function selectMemberThreads(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'threadMembers' | 'threads', object> {
  return database
    .selectFrom('threadMembers')
    .innerJoin('threads', 'threads.id', 'threadMembers.threadId')
    .where('threadMembers.userId', '=', userId);
}

function selectThreads(database: Database, userId: string) {
  return selectMemberThreads(database, userId).select([
    'id',
    'lastSequence',
    'lastReadSequence',
    'isMuted',
    'settingsRevision',
    peerJson.as('peer'),
    pinnedMessageJson.as('pinnedMessage'),
    unreadSequences.as('unreadSequences'),
    selectPageMessages().as('messages'),
  ]);
}

export async function findThread(
  database: Database,
  userId: string,
  threadId: string,
): Promise<Thread | undefined> {
  const row = await selectThreads(database, userId).where('id', '=', threadId).executeTakeFirst();
  return row && mapThreadRow(row);
}

/** Returns the crew threads, then the direct threads with the latest messages. */
export async function listThreads(
  database: Database,
  userId: string,
  maxCount: number,
): Promise<Thread[]> {
  const lastMessageTime = sql`(
    SELECT created_at FROM messages WHERE thread_id = threads.id ORDER BY sequence DESC LIMIT 1
  )`;
  const rows = await selectThreads(database, userId)
    .orderBy('crewId')
    .orderBy(lastMessageTime, 'desc')
    .limit(maxCount)
    .execute();
  return rows.map(mapThreadRow);
}

export async function findMessagePage(
  database: Database,
  userId: string,
  threadId: string,
  before: number | undefined,
): Promise<MessagePage | undefined> {
  const row = await selectMemberThreads(database, userId)
    .select(['lastSequence', selectPageMessages(before).as('messages')])
    .where('id', '=', threadId)
    .executeTakeFirst();
  return row && mapPageRow(row);
}

export function selectMessages(
  database: Database,
): SelectQueryBuilder<DB, 'messages', { message: Message }> {
  return database.selectFrom('messages').select(messageJson.as('message'));
}

export async function findMessage(
  database: Database,
  messageId: string,
): Promise<Message | undefined> {
  const row = await selectMessages(database).where('id', '=', messageId).executeTakeFirst();
  return row?.message;
}

export async function listMessagesChangedAfter(
  database: Database,
  threadId: string,
  sequence: number,
): Promise<Message[]> {
  const rows = await selectMessages(database)
    .where('threadId', '=', threadId)
    .where('revision', '>', sequence)
    .orderBy('revision')
    .execute();
  return rows.map((row) => row.message);
}

/** Returns the latest messages with the sender's own words or photos that the viewer can read. */
export async function listSenderMessages(
  database: Database,
  viewerId: string,
  senderId: string,
  maxCount: number,
): Promise<Message[]> {
  const rows = await selectMessages(database)
    .where('senderId', '=', senderId)
    .where('threadId', 'in', selectMemberThreads(database, viewerId).select('id'))
    .where('status', '=', 'visible')
    .where('kind', 'in', ['text', 'card'])
    .where('notice', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(maxCount)
    .execute();
  return rows.map((row) => row.message);
}

export interface StoredPost {
  message: Message;
  /** The post is retracted, and returns when it is updated. */
  isRestorable: boolean;
}

export const listPostKeys = precompileQuery((database, refIds: readonly string[]) =>
  database
    .selectFrom('messages')
    .select(['kind', 'refId', 'refKey'])
    .where('refId', '=', matchAnyValue(refIds)),
);

function buildKeyCondition(keys: readonly PostKey[]): RawBuilder<boolean> {
  const [key, ...otherKeys] = keys;
  // PostgreSQL would plan the general form again for each single key.
  if (key && otherKeys.length === 0)
    return sql`(ref_id, kind, ref_key) = (${key.refId}, ${key.kind}, ${key.refKey})`;
  return sql`(ref_id, kind, ref_key) IN (SELECT * FROM unnest(
    ${keys.map(({ refId }) => refId)}::uuid[],
    ${keys.map(({ kind }) => kind)}::message_kind[],
    ${keys.map(({ refKey }) => refKey)}::text[]
  ))`;
}

/** Returns the posts with one of `keys`, in every thread. */
export function listPosts(database: Database, keys: readonly PostKey[]): Promise<StoredPost[]> {
  return selectMessages(database)
    .select('isRestorable')
    .where(buildKeyCondition(keys))
    .orderBy('sequence')
    .execute();
}
