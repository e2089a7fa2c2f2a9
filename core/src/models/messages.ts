import { z } from 'zod';
import { defineClientEvent, defineRoute } from './api';
import { cardPostSchema } from './cards';
import { challengePostSchema } from './challenges';
import { cosmeticItemIdSchema } from './drops';
import { MAX_MESSAGE_LENGTH } from './limits';
import { createTextSchema, idSchema, revisionSchema, timestampSchema } from './primitives';
import { rankPostSchema, recordPostSchema } from './records';
import { createSharedTextSchema } from './sharedText';
import { withFallback } from './tolerantParsing';
import { hasUnknownValue } from './unknownValues';
import { publicUserSchema, userParamsSchema } from './users';
import { streakPostSchema } from './weeks';

export const MESSAGE_PAGE_SIZE = 30;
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
]);
export type Post = z.infer<typeof postSchema>;

/** Every change to a thread takes its next sequence number, starting at 1. */
const sequenceSchema = revisionSchema;
const sequenceQuerySchema = z.coerce.number().pipe(sequenceSchema);

const reactionSchema = z.object({ userId: idSchema, reactionId: z.string() });
export type Reaction = z.infer<typeof reactionSchema>;

const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** The sequence number of the message's creation, which orders the thread. */
  sequence: sequenceSchema,
  /** The sequence number of its latest change. */
  revision: sequenceSchema,
  /** `null` for a post about the whole crew, and after the sender deleted their account. */
  senderId: idSchema.nullable(),
  kind: withFallback(z.enum(['text', 'card', 'pr', 'rank', 'streak', 'challenge']), 'text'),
  /**
   * Only a `visible` message has content. It is `deleted` by a user, `retracted` by the server while
   * a post is not true, and `anonymized` when its sender deletes their account.
   */
  status: withFallback(z.enum(['visible', 'deleted', 'retracted', 'anonymized']), 'visible'),
  body: z.string().nullable(),
  post: withFallback(postSchema.nullable(), null),
  refId: idSchema.nullable(),
  refKey: z.string().nullable(),
  reactions: z.array(reactionSchema),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** Whether the message has content that only a newer app can show. It keeps its position. */
export function isMessageUnsupported(message: Message): boolean {
  const { post, status } = message;
  if (status !== 'visible') return false;
  if (post?.kind === 'pr' && hasUnknownValue(post, 'trackingType', 'types')) return true;
  return hasUnknownValue(message, 'kind', 'status', 'post');
}

export const newMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  body: createSharedTextSchema(createTextSchema(1, MAX_MESSAGE_LENGTH)),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

const messagePageSchema = z.object({
  /** In ascending `sequence`. */
  messages: z.array(messageSchema),
  /** The `before` of the preceding page; `null` at the start of the thread. */
  olderCursor: sequenceSchema.nullable(),
  /** `messages` includes every change up to this sequence number, and possibly later ones. */
  lastSequence: sequenceSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

const threadSettingsSchema = z.object({
  lastReadSequence: sequenceSchema,
  isMuted: z.boolean(),
  settingsRevision: revisionSchema,
});
export type ThreadSettings = z.infer<typeof threadSettingsSchema>;

const threadSettingsChangesSchema = threadSettingsSchema.omit({ settingsRevision: true }).partial();
export type ThreadSettingsChanges = z.infer<typeof threadSettingsChangesSchema>;

/** A thread as one member sees it, with its newest messages. */
export const threadSchema = z.object({
  /** The crew's id, or the result of `getDirectThreadId`. */
  id: idSchema,
  /** The other user of a direct thread. */
  peer: publicUserSchema.nullable(),
  /** The `sequence` of the newest unread messages, ascending. Unlike a count, it merges idempotently. */
  unreadSequences: z.array(sequenceSchema),
  ...threadSettingsSchema.shape,
  ...messagePageSchema.shape,
});
export type Thread = z.infer<typeof threadSchema>;

const threadChangesSchema = z.discriminatedUnion('type', [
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

const threadParamsSchema = z.object({ threadId: idSchema });
const messageParamsSchema = z.object({ messageId: idSchema });
const reactionParamsSchema = messageParamsSchema.extend({
  reactionId: cosmeticItemIdSchema,
});

export const messageRoutes = {
  getThread: defineRoute({
    method: 'GET',
    path: '/v1/threads/:threadId',
    summary: 'Get a thread with its newest page of messages',
    params: threadParamsSchema,
    response: threadSchema,
  }),
  updateThreadSettings: defineRoute({
    method: 'PATCH',
    path: '/v1/threads/:threadId/settings',
    summary: 'Advance the read marker of a thread, or mute it',
    params: threadParamsSchema,
    body: threadSettingsChangesSchema,
    response: threadSettingsSchema,
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/v1/threads/:threadId/messages',
    summary: 'Get the page of messages that precedes a sequence number',
    params: threadParamsSchema,
    query: z.object({ before: sequenceQuerySchema.optional() }),
    response: messagePageSchema,
  }),
  listChanges: defineRoute({
    method: 'GET',
    path: '/v1/threads/:threadId/changes',
    summary: 'Get the messages that changed after a sequence number',
    params: threadParamsSchema,
    query: z.object({ after: sequenceQuerySchema }),
    response: threadChangesSchema,
  }),
  listSenderMessages: defineRoute({
    method: 'GET',
    path: '/v1/senders/:userId/messages',
    summary: "List one sender's latest texts and cards in the user's threads, newest first",
    params: userParamsSchema,
    response: z.object({ messages: z.array(messageSchema) }),
  }),
  deleteMessage: defineRoute({
    method: 'DELETE',
    path: '/v1/messages/:messageId',
    summary: "Delete a message (its sender or the crew's owner)",
    params: messageParamsSchema,
    response: messageSchema,
  }),
  addReaction: defineRoute({
    method: 'PUT',
    path: '/v1/messages/:messageId/reactions/:reactionId',
    summary: 'React to a message with an owned reaction',
    params: reactionParamsSchema,
    response: messageSchema,
  }),
  removeReaction: defineRoute({
    method: 'DELETE',
    path: '/v1/messages/:messageId/reactions/:reactionId',
    summary: "Remove the user's reaction from a message",
    params: reactionParamsSchema,
    response: messageSchema,
  }),
};

/** Idempotent on the message id. The first message between two crew-mates creates their thread. */
export const sendMessageEvent = defineClientEvent({
  name: 'message:send',
  payload: newMessageSchema,
  response: messageSchema,
});

/** Each of these events carries the whole message after the change. */
export const MESSAGE_CHANGE_EVENTS = [
  'message:new',
  'message:update',
  'message:delete',
  'reaction',
] as const;
export type MessageChangeEvent = (typeof MESSAGE_CHANGE_EVENTS)[number];

export const messageEventSchemas = {
  'message:new': messageSchema,
  'message:update': messageSchema,
  'message:delete': messageSchema,
  reaction: messageSchema,
  /** The thread changed in bulk, or the user gained or lost access to it. */
  'thread:update': threadParamsSchema,
  /** Sent to the devices of the user whose settings changed. */
  'thread:settings': threadSettingsSchema.extend(threadParamsSchema.shape),
};
