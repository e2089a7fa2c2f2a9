import type { Message, NewMessage, Reaction } from '@rackmates/core/models/messages';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

const INSERT_TEXT_MESSAGE = /* sql */ `
  WITH thread AS (
    UPDATE threads SET last_sequence = last_sequence + 1
    WHERE id = $2 AND $3 = ANY (member_ids) AND NOT EXISTS (SELECT FROM messages WHERE id = $1)
    RETURNING last_sequence, member_ids
  )
  INSERT INTO messages (id, thread_id, sequence, revision, sender_id, kind, body, created_at)
  SELECT $1, $2, last_sequence, last_sequence, $3, 'text', $4, $5 FROM thread
  ON CONFLICT (id) DO NOTHING
  RETURNING sequence, (SELECT to_json(member_ids) FROM thread) AS "memberIds"`;

/**
 * Completes a statement whose `saved` expression returns the changed messages. Without the array,
 * PostgreSQL expects 100 threads and scans the table.
 */
const advanceThreads = sql`
  UPDATE threads SET last_sequence = latest.revision
  FROM (SELECT thread_id, max(revision) AS revision FROM saved GROUP BY thread_id) AS latest
  WHERE threads.id = latest.thread_id AND threads.id = ANY(ARRAY(SELECT thread_id FROM saved))`;

interface InsertedMessage {
  sequence: number;
  memberIds: string[];
}

/**
 * Authorizes, numbers and inserts a message and reads its recipients, in one prepared statement.
 * Returns `undefined` when the id exists or the sender is not a member of the thread.
 */
export async function insertTextMessage(
  pool: Pool,
  { id, threadId, body }: NewMessage,
  senderId: string,
  createdAt: Date,
): Promise<InsertedMessage | undefined> {
  const { rows } = await pool.query<InsertedMessage>({
    name: 'insertTextMessage',
    text: INSERT_TEXT_MESSAGE,
    values: [id, threadId, senderId, body, createdAt],
  });
  return rows[0];
}

/** Writes messages of locked threads, and advances each thread to its highest `revision`. */
export async function upsertMessages(
  database: Database,
  messages: readonly (Message & { isRestorable: boolean })[],
): Promise<void> {
  await sql`
    WITH saved AS (
      INSERT INTO messages (
        id, thread_id, sequence, revision, sender_id, kind, status, body, post, ref_id, ref_key,
        reply_to_id, media_ids, edited_at, is_pinned,
        notice, is_removed_by_owner, is_restorable, created_at
      )
      SELECT id, "threadId", sequence, revision, "senderId", kind, status, body, post, "refId",
        "refKey", "replyToId", "mediaIds", to_timestamp("editedAt" / 1000), "isPinned" IS TRUE,
        notice, "isRemovedByOwner" IS TRUE, "isRestorable", to_timestamp("createdAt" / 1000)
      FROM jsonb_to_recordset(${JSON.stringify(messages)}) AS message (
        id uuid, "threadId" uuid, sequence integer, revision integer, "senderId" uuid,
        kind message_kind, status message_status, body text, post jsonb, "refId" uuid,
        "replyToId" uuid, "mediaIds" uuid[], "editedAt" numeric, "isPinned" boolean,
        "refKey" text, notice jsonb, "isRemovedByOwner" boolean,
        "isRestorable" boolean, "createdAt" numeric
      )
      ON CONFLICT (id) DO UPDATE SET
        revision = excluded.revision, status = excluded.status, body = excluded.body,
        post = excluded.post, ref_id = excluded.ref_id, ref_key = excluded.ref_key,
        reply_to_id = excluded.reply_to_id, media_ids = excluded.media_ids,
        edited_at = excluded.edited_at, is_pinned = excluded.is_pinned,
        is_removed_by_owner = excluded.is_removed_by_owner, is_restorable = excluded.is_restorable
      WHERE messages.thread_id = excluded.thread_id
      RETURNING thread_id, revision
    )
    ${advanceThreads}`.execute(database);
}

/** Makes the retraction of the matching posts permanent. Their thread must be locked. */
export async function finalizeRetractions(
  database: Database,
  filter: { id: string } | { threadId: string; senderId: string },
): Promise<void> {
  await database
    .updateTable('messages')
    .set({ isRestorable: false })
    .where((builder) => builder.and(filter))
    .where(sql<boolean>`is_restorable`)
    .execute();
}

export async function insertReaction(
  database: Database,
  message: Message,
  reaction: Reaction,
): Promise<void> {
  await database
    .insertInto('messageReactions')
    .values({ ...reaction, messageId: message.id, messageRevision: message.revision })
    .execute();
}

export async function deleteReaction(
  database: Database,
  message: Message,
  { userId, reactionId }: Reaction,
): Promise<void> {
  await database
    .deleteFrom('messageReactions')
    .where('messageId', '=', message.id)
    .where('userId', '=', userId)
    .where('reactionId', '=', reactionId)
    .execute();
}

export async function deleteAllReactions(
  database: Database,
  messageIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('messageReactions')
    .where('messageId', '=', matchAnyValue(messageIds))
    .execute();
}

/** Returns up to `maxCount` of the messages that a user sent, or else of those with their reaction or mention. */
export async function listMessagesInvolving(
  database: Database,
  userId: string,
  maxCount: number,
): Promise<{ id: string; threadId: string; replyToId: string | null }[]> {
  const messages = database.selectFrom('messages').select(['id', 'threadId', 'replyToId']);
  const sentMessages = await messages.where('senderId', '=', userId).limit(maxCount).execute();
  if (sentMessages.length > 0) return sentMessages;
  const involvedIds = database
    .selectFrom('messageReactions')
    .select('messageId')
    .where('userId', '=', userId)
    .unionAll(
      database.selectFrom('messageMentions').select('messageId').where('userId', '=', userId),
    )
    .limit(maxCount);
  return messages.where('id', 'in', involvedIds).execute();
}

/** Of `messageIds`, empties the user's own and removes their reactions and mentions. The threads must be locked. */
export async function anonymizeMessages(
  database: Database,
  userId: string,
  messageIds: readonly string[],
): Promise<void> {
  await sql`
    WITH numbered AS (
      SELECT messages.id, sender_id IS NOT DISTINCT FROM ${userId}::uuid AS is_own,
        last_sequence + row_number() OVER (PARTITION BY thread_id) AS revision
      FROM messages JOIN threads ON threads.id = messages.thread_id
      WHERE messages.id = ANY(${messageIds})
    ), emptied AS (
      UPDATE messages SET revision = numbered.revision,
        status = CASE status WHEN 'retracted' THEN status ELSE 'anonymized' END,
        sender_id = NULL, body = NULL, post = NULL, ref_id = NULL, ref_key = NULL,
        reply_to_id = NULL, media_ids = NULL, edited_at = NULL, is_pinned = false
      FROM numbered WHERE messages.id = numbered.id AND is_own
      RETURNING thread_id, messages.revision
    ), reacted AS (
      UPDATE messages SET revision = numbered.revision
      FROM numbered WHERE messages.id = numbered.id AND NOT is_own
      RETURNING thread_id, messages.revision
    ), removed_reactions AS (
      DELETE FROM message_reactions USING numbered
      WHERE message_id = numbered.id AND (is_own OR user_id = ${userId})
    ), removed_mentions AS (
      DELETE FROM message_mentions USING numbered
      WHERE message_id = numbered.id AND (is_own OR user_id = ${userId})
    ), removed_attachments AS (
      DELETE FROM message_attachments USING numbered WHERE message_id = numbered.id AND is_own
    ), saved AS (TABLE emptied UNION ALL TABLE reacted)
    ${advanceThreads}`.execute(database);
}
