import { messageAttachmentSchema } from './messageAttachments';
import { z } from 'zod';
import { hasVisibleCharacter } from '../rules/visibleText';
import { defineClientEvent, emptyResponseSchema } from './api';
import { cardPostSchema } from './cards';
import { challengePostSchema } from './challenges';
import { programmePostSchema } from './crewProgrammes';
import { MAX_MENTIONS_PER_MESSAGE, MAX_MESSAGE_LENGTH, MAX_PHOTOS_PER_MESSAGE } from './limits';
import { noticeSchema } from './notices';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  revisionSchema,
  timestampSchema,
} from './primitives';
import { rankPostSchema, recordPostSchema } from './records';
import { refuseSlurs } from './sharedText';
import { withFallback } from './tolerantParsing';
import { hasUnknownValue } from './unknownValues';
import { publicUserSchema } from './users';
import { streakPostSchema } from './weeks';

export const MESSAGE_PAGE_SIZE = 30;
export const SEARCH_PAGE_SIZE = 20;
/** A card lists and counts its latest replies in each crew up to this number. */
export const MAX_LISTED_REPLIES = 100;
/** Unread messages are counted up to this number, which the app shows as "99+". */
export const MAX_UNREAD_COUNT = 100;
/** A client that is further behind receives the newest page in place of the changes. */
export const MAX_CATCH_UP_CHANGES = 200;

/** The content of a message that the server posts. It holds no display name. */
export const postSchema = z.discriminatedUnion('kind', [
  cardPostSchema,
  recordPostSchema,
  rankPostSchema,
  streakPostSchema,
  challengePostSchema,
  programmePostSchema,
]);
export type Post = z.infer<typeof postSchema>;

/** Every change to a thread takes its next sequence number, starting at 1. */
export const sequenceSchema = revisionSchema;

const reactionSchema = z.object({ userId: idSchema, reactionId: z.string() });
export type Reaction = z.infer<typeof reactionSchema>;

/** The range of `body`, in UTF-16 code units, that holds "@" and the user's name. */
const mentionSchema = z.object({
  userId: idSchema,
  offset: createIntegerSchema(0, 2 * MAX_MESSAGE_LENGTH),
  length: createIntegerSchema(2, 2 * MAX_MESSAGE_LENGTH),
});
export type Mention = z.infer<typeof mentionSchema>;

const baseMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** The sequence number of the message's creation, which orders the thread. */
  sequence: sequenceSchema,
  /** The sequence number of its latest change. */
  revision: sequenceSchema,
  /** `null` for a post about the whole crew, and after the sender deleted their account. */
  senderId: idSchema.nullable(),
  kind: withFallback(
    z.enum(['text', 'card', 'pr', 'rank', 'streak', 'challenge', 'programme']),
    'text',
  ),
  /**
   * Only a `visible` message has content. It is `deleted` by a user, `retracted` by the server while
   * a post is not true, and `anonymized` when its sender deletes their account.
   */
  status: withFallback(z.enum(['visible', 'deleted', 'retracted', 'anonymized']), 'visible'),
  /** Empty for photos without a caption. */
  body: z.string().nullable(),
  mediaIds: z.array(idSchema).optional(),
  /** Only on a `text` message. A client that cannot read it shows `body`. */
  attachment: withFallback(messageAttachmentSchema.optional(), undefined),
  post: withFallback(postSchema.nullable(), null),
  refId: idSchema.nullable(),
  refKey: z.string().nullable(),
  reactions: z.array(reactionSchema),
  createdAt: timestampSchema,
});

/** The current state of the message that a reply refers to. */
export const quoteSchema = baseMessageSchema.pick({
  sequence: true,
  revision: true,
  senderId: true,
  status: true,
  body: true,
  post: true,
  mediaIds: true,
  attachment: true,
});
export type Quote = z.infer<typeof quoteSchema>;

/** Each optional field is absent while it would be empty or false. */
export const messageSchema = baseMessageSchema.extend({
  mentions: z.array(mentionSchema).optional(),
  replyToId: idSchema.optional(),
  replyTo: quoteSchema.optional(),
  /** For a card, the sender of each of its latest visible replies, newest first. */
  replySenderIds: z.array(idSchema).optional(),
  editedAt: timestampSchema.optional(),
  isPinned: z.boolean().optional(),
  /** Set on a `text` message that the server wrote. A client that cannot read it shows `body`. */
  notice: withFallback(noticeSchema.optional(), undefined),
  /** The crew's owner deleted another member's message. */
  isRemovedByOwner: z.boolean().optional(),
});
export type Message = z.infer<typeof messageSchema>;

/** Whether the message has content that only a newer app can show. It keeps its position. */
export function isMessageUnsupported(message: Message): boolean {
  const { post, status } = message;
  if (status !== 'visible') return false;
  if (post?.kind === 'pr' && hasUnknownValue(post, 'trackingType', 'types')) return true;
  return hasUnknownValue(message, 'kind', 'status', 'post');
}

const messageTextSchema = z.object({
  /** May be empty only in a message with photos. */
  body: refuseSlurs(
    createTextSchema(0, MAX_MESSAGE_LENGTH).refine(
      (body) => body === '' || hasVisibleCharacter(body),
      'must have a visible character',
    ),
  ),
  /** In ascending `offset`. A mention of a user outside the thread becomes plain text. */
  mentions: z.array(mentionSchema).max(MAX_MENTIONS_PER_MESSAGE).optional(),
});
export type MessageText = z.infer<typeof messageTextSchema>;

/** Replaces the text and its mentions, unless the message has an edit with a later `editedAt`. */
export const messageEditSchema = messageTextSchema.extend({ editedAt: timestampSchema });
export type MessageEdit = z.infer<typeof messageEditSchema>;

export const newMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  ...messageTextSchema.shape,
  /** A message of the same thread. */
  replyToId: idSchema.nullish(),
  /** The sender's uploads that nothing refers to yet. */
  mediaIds: z.array(idSchema).max(MAX_PHOTOS_PER_MESSAGE).optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messagePageSchema = z.object({
  /** In ascending `sequence`. */
  messages: z.array(messageSchema),
  /** The `before` of the preceding page; `null` at the start of the thread. */
  olderCursor: sequenceSchema.nullable(),
  /** `messages` includes every change up to this sequence number, and possibly later ones. */
  lastSequence: sequenceSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const newerPageSchema = messagePageSchema.omit({ olderCursor: true }).extend({
  /** The `after` of the following page; `null` at the end of the thread. */
  newerCursor: sequenceSchema.nullable(),
});
export type NewerPage = z.infer<typeof newerPageSchema>;

export const searchPageSchema = z.object({
  /** Newest first. */
  items: z.array(messageSchema),
  nextCursor: z.string().nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

/** A card's post in one crew, with its latest replies, oldest first. */
export const discussionSchema = z.object({
  message: messageSchema,
  replies: z.array(messageSchema),
});
export type Discussion = z.infer<typeof discussionSchema>;

export const threadSettingsSchema = z.object({
  lastReadSequence: sequenceSchema,
  isMuted: z.boolean(),
  settingsRevision: revisionSchema,
});
export type ThreadSettings = z.infer<typeof threadSettingsSchema>;

export const threadSettingsChangesSchema = threadSettingsSchema
  .omit({ settingsRevision: true })
  .partial();
export type ThreadSettingsChanges = z.infer<typeof threadSettingsChangesSchema>;

/** A thread as one member sees it, with its newest messages. */
export const threadSchema = z.object({
  /** The crew's id, or the result of `getDirectThreadId`. */
  id: idSchema,
  /** The other user of a direct thread. */
  peer: publicUserSchema.nullable(),
  /** The `sequence` of the newest unread messages, ascending. Unlike a count, it merges idempotently. */
  unreadSequences: z.array(sequenceSchema),
  pinnedMessage: messageSchema.optional(),
  ...threadSettingsSchema.shape,
  ...messagePageSchema.shape,
});
export type Thread = z.infer<typeof threadSchema>;

export const threadChangesSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('changes'),
    messages: z.array(messageSchema),
    lastSequence: sequenceSchema,
  }),
  z.object({ type: z.literal('reload'), thread: threadSchema }),
]);
export type ThreadChanges = z.infer<typeof threadChangesSchema>;

export const chatBootstrapSchema = z.object({ threads: z.array(threadSchema) });
export type ChatBootstrap = z.infer<typeof chatBootstrapSchema>;

export const threadParamsSchema = z.object({ threadId: idSchema });

/** Idempotent on the message id. The first message between two crew-mates creates their thread. */
export const sendMessageEvent = defineClientEvent({
  name: 'message:send',
  payload: newMessageSchema,
  response: messageSchema,
});

/** A client repeats it every few seconds while its user types. Nothing is stored. */
export const sendTypingEvent = defineClientEvent({
  name: 'typing:send',
  workload: 'read',
  payload: threadParamsSchema,
  response: emptyResponseSchema,
});

export const messageEventSchemas = {
  'message:new': messageSchema,
  'message:update': messageSchema,
  'message:delete': messageSchema,
  reaction: messageSchema,
  'typing:update': threadParamsSchema.extend({ userId: idSchema }),
  /** The thread changed in bulk, or the user gained or lost access to it. */
  'thread:update': threadParamsSchema,
  /** Sent to the devices of the user whose settings changed. */
  'thread:settings': threadSettingsSchema.extend(threadParamsSchema.shape),
};
