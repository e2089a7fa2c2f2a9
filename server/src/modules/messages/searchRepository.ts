import type { Message } from '@rackmates/core/models/messages';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { selectMessages } from './readRepository';

/** The number of sequence numbers that a search scans in order before it uses the GIN index. */
const SCANNED_SEQUENCE_RANGE = 2000;

interface MessageSearch {
  viewerId: string;
  threadId: string;
  text: string;
  before: number;
  maxCount: number;
}

/**
 * A GIN index returns every match, unordered. Frequent words therefore fill the page from an ordered
 * scan of the latest messages, and the limit ends the statement before its second branch runs.
 */
export function selectMatchingIds({
  viewerId,
  threadId,
  text,
  before,
  maxCount,
}: MessageSearch): RawBuilder<string> {
  const minScannedSequence = before - SCANNED_SEQUENCE_RANGE;
  const isMatch = sql`search_terms @@ (
    SELECT string_agg(quote_literal(term) || ':*', ' & ')::tsquery
    FROM unnest(list_search_terms(${threadId}, ${text})) AS term
  )`;
  const isReadable = sql`thread_id = ${threadId} AND notice IS NULL AND sender_id <> ALL (ARRAY(
    SELECT blocked_id FROM user_blocks WHERE blocker_id = ${viewerId}
  ))`;
  // OFFSET 0 keeps the outer conditions out of a subquery, which leaves each one a single usable index.
  return sql`(
    SELECT id FROM (
      SELECT id, thread_id, sender_id, notice, search_terms FROM messages
      WHERE thread_id = ${threadId} AND sequence < ${before} AND sequence >= ${minScannedSequence}
      ORDER BY sequence DESC LIMIT (SELECT ${sql.lit(SCANNED_SEQUENCE_RANGE)}) OFFSET 0
    ) AS latest WHERE ${isMatch} AND ${isReadable}
  ) UNION ALL (
    SELECT id FROM (
      SELECT id, thread_id, sender_id, notice, sequence FROM messages WHERE ${isMatch} OFFSET 0
    ) AS indexed WHERE sequence < ${minScannedSequence} AND ${isReadable}
    ORDER BY sequence DESC LIMIT ${maxCount}
  ) LIMIT ${maxCount}`;
}

/** Returns the newest matches that precede `before`. */
export async function listMatchingMessages(
  database: Database,
  search: MessageSearch,
): Promise<Message[]> {
  const rows = await selectMessages(database)
    .where('id', '=', sql<string>`ANY (ARRAY(${selectMatchingIds(search)}))`)
    .orderBy('sequence', 'desc')
    .execute();
  return rows.map((row) => row.message);
}
