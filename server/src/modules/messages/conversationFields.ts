import { MAX_LISTED_REPLIES } from '@rackmates/core/models/messages';
import { sql, type RawBuilder } from 'kysely';
import { convertToEpochMs, messageByteCount } from '../../infrastructure/database/expressions';

const fromOriginal = sql`FROM messages AS original WHERE original.id = messages.reply_to_id`;

/** The size of the text or post that the current `messages` row quotes. */
export const quoteByteCount = sql<number>`coalesce((SELECT ${messageByteCount} ${fromOriginal}), 0)`;

/** An object with the `attachment` of the row `table`, if it has one. Its `null` values are kept. */
function selectAttachmentField(table: string): RawBuilder<unknown> {
  return sql`coalesce((
    SELECT jsonb_build_object('attachment', content)
    FROM message_attachments WHERE message_id = ${sql.ref(`${table}.id`)}
  ), '{}')`;
}

/** The optional fields of `Message` that the current `messages` row has, as a JSONB object. */
export const conversationFields = sql`jsonb_strip_nulls(jsonb_build_object(
  'mediaIds', messages.media_ids,
  'editedAt', ${convertToEpochMs('messages.editedAt')},
  'isPinned', nullif(messages.is_pinned, false),
  'notice', messages.notice,
  'isRemovedByOwner', nullif(messages.is_removed_by_owner, false),
  'mentions', (
    SELECT jsonb_agg(
      jsonb_build_object('userId', user_id, 'offset', text_offset, 'length', text_length)
      ORDER BY text_offset
    )
    FROM message_mentions WHERE messages.body LIKE '%@%' AND message_id = messages.id
  ),
  'replySenderIds', nullif(ARRAY(
    SELECT sender_id FROM messages AS reply
    WHERE messages.kind = 'card' AND reply.reply_to_id = messages.id
    ORDER BY sequence DESC LIMIT ${sql.lit(MAX_LISTED_REPLIES)}
  ), '{}')
)) || ${selectAttachmentField('messages')} || coalesce((
  SELECT jsonb_build_object('replyToId', id, 'replyTo', jsonb_build_object(
    'sequence', sequence, 'revision', revision, 'senderId', sender_id, 'status', status,
    'body', body, 'post', post
  ) || jsonb_strip_nulls(jsonb_build_object('mediaIds', media_ids))
    || ${selectAttachmentField('original')})
  ${fromOriginal}
), '{}')`;
