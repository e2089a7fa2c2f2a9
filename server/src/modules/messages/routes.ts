import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { sendMessageEvent, sendTypingEvent } from '@rackmates/core/models/messages';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createMinuteQuota } from '../../infrastructure/quotas';
import type { MessagesService } from './service';

interface MessagesRouteDependencies extends Pick<Infrastructure, 'config' | 'realtime'> {
  messages: MessagesService;
}

export function registerMessagesRoutes(
  { addRoute }: Router,
  { config, messages, realtime }: MessagesRouteDependencies,
): void {
  const consumeMessageQuota = createMinuteQuota(config.maxMessagesPerMinute, 'messages per user');
  const consumeTypingQuota = createMinuteQuota(
    config.maxMessagesPerMinute,
    'typing signals per user',
  );

  realtime.addClientEvent(sendMessageEvent, async (message, { userId }) => {
    await consumeMessageQuota(userId);
    return messages.sendMessage(userId, message);
  });
  realtime.addClientEvent(sendTypingEvent, async ({ threadId }, { userId }) => {
    await consumeTypingQuota(userId);
    await messages.sendTypingSignal(userId, threadId);
    return {};
  });

  addRoute(messageRoutes.getThread, ({ userId, params }) =>
    messages.getThread(userId, params.threadId),
  );
  addRoute(messageRoutes.updateThreadSettings, ({ userId, params, body }) =>
    messages.updateThreadSettings(userId, params.threadId, body),
  );
  addRoute(messageRoutes.listMessages, ({ userId, params, query }) =>
    messages.listMessages(userId, params.threadId, query.before),
  );
  addRoute(messageRoutes.listChanges, ({ userId, params, query }) =>
    messages.listChanges(userId, params.threadId, query.after),
  );
  addRoute(messageRoutes.listSenderMessages, async ({ userId, params }) => ({
    messages: await messages.listSenderMessages(userId, params.userId),
  }));
  addRoute(messageRoutes.listNewerMessages, ({ userId, params, query }) =>
    messages.listNewerMessages(userId, params.threadId, query.after),
  );
  addRoute(messageRoutes.searchMessages, ({ userId, params, query }) =>
    messages.searchMessages(userId, params.threadId, query),
  );
  addRoute(messageRoutes.listCardDiscussions, async ({ userId, params }) => ({
    discussions: await messages.listCardDiscussions(userId, params.cardId),
  }));
  addRoute(messageRoutes.editMessage, async ({ userId, params, body }) => {
    await consumeMessageQuota(userId);
    return messages.editMessage(userId, params.messageId, body);
  });
  addRoute(messageRoutes.pinMessage, ({ userId, params }) =>
    messages.setMessagePinned(userId, params.messageId, true),
  );
  addRoute(messageRoutes.unpinMessage, ({ userId, params }) =>
    messages.setMessagePinned(userId, params.messageId, false),
  );
  addRoute(messageRoutes.deleteMessage, ({ userId, params }) =>
    messages.deleteMessage(userId, params.messageId),
  );
  addRoute(messageRoutes.addReaction, ({ userId, params: { messageId, reactionId } }) =>
    messages.changeReaction(messageId, { userId, reactionId, isActive: true }),
  );
  addRoute(messageRoutes.removeReaction, ({ userId, params: { messageId, reactionId } }) =>
    messages.changeReaction(messageId, { userId, reactionId, isActive: false }),
  );
}
