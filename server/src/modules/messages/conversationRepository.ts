import { MAX_LISTED_REPLIES, type Mention, type Message } from '@rackmates/core/models/messages';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { messageJson, selectMemberThreads, selectMessages } from './readRepository';

export async function findPinnedMessage(
  database: Database,
  threadId: string,
): Promise<Message | undefined> {
  const row = await selectMessages(database)
    .where('threadId', '=', threadId)
    .where((builder) => builder.ref('isPinned'))
    .executeTakeFirst();
  return row?.message;
}

export async function listMessagesAfter(
  database: Database,
  threadId: string,
  sequence: number,
  maxCount: number,
): Promise<Message[]> {
  const page = database
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('sequence', '>', sequence)
    .where('status', '<>', 'retracted')
    .orderBy('sequence')
    // A subquery as the limit keeps the ordered index scan, whatever the average thread's length.
    .limit(sql<number>`(SELECT ${sql.lit(maxCount)})`);
  // The constant outer limit keeps the estimated cost below the threshold for JIT compilation.
  const rows = await database
    .selectFrom(page.as('messages'))
    .select(messageJson.as('message'))
    .orderBy('sequence')
    .limit(sql.lit(maxCount))
    .execute();
  return rows.map((row) => row.message);
}

/** Returns the card's visible posts in the viewer's threads. */
export async function listCardMessages(
  database: Database,
  viewerId: string,
  cardId: string,
): Promise<Message[]> {
  const rows = await selectMessages(database)
    .where((builder) => builder.and({ refId: cardId, kind: 'card', status: 'visible' }))
    .where('threadId', 'in', selectMemberThreads(database, viewerId).select('id'))
    .orderBy('threadId')
    .execute();
  return rows.map((row) => row.message);
}

/** Returns the latest replies, oldest first. A removed message is no longer a reply. */
export async function listReplies(database: Database, messageId: string): Promise<Message[]> {
  const rows = await selectMessages(database)
    .where('replyToId', '=', messageId)
    .orderBy('sequence', 'desc')
    .limit(MAX_LISTED_REPLIES)
    .execute();
  return rows.map((row) => row.message).reverse();
}

export async function insertMentions(
  database: Database,
  messageId: string,
  mentions: readonly Mention[],
): Promise<void> {
  await database
    .insertInto('messageMentions')
    .values(
      mentions.map(({ userId, offset, length }) => ({
        messageId,
        userId,
        textOffset: offset,
        textLength: length,
      })),
    )
    .execute();
}

export async function deleteMentions(database: Database, messageId: string): Promise<void> {
  await database.deleteFrom('messageMentions').where('messageId', '=', messageId).execute();
}
