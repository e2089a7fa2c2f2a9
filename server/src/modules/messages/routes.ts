import { messageRoutes, sendMessageEvent } from '@rackmates/core/models/messages';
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

  realtime.addClientEvent(sendMessageEvent, async (message, { userId }) => {
    await consumeMessageQuota(userId);
    return messages.sendMessage(userId, message);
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
