import { z } from 'zod';
import { defineRoute } from './api';
import { cosmeticItemIdSchema } from './drops';
import { MAX_SEARCH_TEXT_LENGTH } from './limits';
import {
  discussionSchema,
  messageEditSchema,
  messagePageSchema,
  messageSchema,
  newerPageSchema,
  searchPageSchema,
  sequenceSchema,
  threadChangesSchema,
  threadParamsSchema,
  threadSchema,
  threadSettingsChangesSchema,
  threadSettingsSchema,
} from './messages';
import { createTextSchema, idSchema } from './primitives';
import { userParamsSchema } from './users';

const sequenceQuerySchema = z.coerce.number().pipe(sequenceSchema);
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
  listNewerMessages: defineRoute({
    method: 'GET',
    path: '/v1/threads/:threadId/newer-messages',
    summary: 'Get the page of messages that follows a sequence number',
    params: threadParamsSchema,
    query: z.object({ after: sequenceQuerySchema }),
    response: newerPageSchema,
  }),
  searchMessages: defineRoute({
    method: 'GET',
    path: '/v1/threads/:threadId/search',
    summary: 'List the messages in which each word of a text starts a word, newest first',
    params: threadParamsSchema,
    query: z.object({
      text: createTextSchema(1, MAX_SEARCH_TEXT_LENGTH),
      cursor: z
        .string()
        .regex(/^\d{1,9}$/, 'must be the nextCursor of a page')
        .optional(),
    }),
    response: searchPageSchema,
  }),
  listCardDiscussions: defineRoute({
    method: 'GET',
    path: '/v1/cards/:cardId/discussions',
    summary: "List a card's posts in the user's crews, with their reactions and replies",
    params: z.object({ cardId: idSchema }),
    response: z.object({ discussions: z.array(discussionSchema) }),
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
  editMessage: defineRoute({
    method: 'PATCH',
    path: '/v1/messages/:messageId',
    summary: 'Edit the text or caption of an own message',
    params: messageParamsSchema,
    body: messageEditSchema,
    response: messageSchema,
  }),
  pinMessage: defineRoute({
    method: 'PUT',
    path: '/v1/messages/:messageId/pin',
    summary: "Pin a message in place of its thread's pinned one",
    params: messageParamsSchema,
    response: messageSchema,
  }),
  unpinMessage: defineRoute({
    method: 'DELETE',
    path: '/v1/messages/:messageId/pin',
    summary: 'Unpin a message',
    params: messageParamsSchema,
    response: messageSchema,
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
