import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type Message } from '@rackmates/core/models/messages';
import type { ApiClient } from '../apiClient';
import type { ChatStore, PendingReaction } from './chatState';

/** Returns a function that shows a reaction at once, and reverts it if the request fails. */
export function createReactionSender(
  apiClient: Pick<ApiClient, 'callRoute'>,
  store: ChatStore,
  receiveMessage: (message: Message) => void,
): (reaction: PendingReaction) => Promise<void> {
  let latestRequest: Promise<unknown> = Promise.resolve();

  async function sendRequest({ messageId, reactionId, isActive }: PendingReaction): Promise<void> {
    const route = isActive ? messageRoutes.addReaction : messageRoutes.removeReaction;
    receiveMessage(await apiClient.callRoute(route, { params: { messageId, reactionId } }));
  }

  return (reaction) => {
    store.setState(({ pendingReactions }) => ({
      pendingReactions: [...pendingReactions, reaction],
    }));
    // One request at a time, so that a removal cannot overtake the addition that it undoes.
    const request = latestRequest.then(() =>
      // Sign-out empties the store; the request would otherwise run with the next user's token.
      store.getState().pendingReactions.includes(reaction) ? sendRequest(reaction) : undefined,
    );
    latestRequest = request.catch(() => undefined);
    return request.finally(() =>
      store.setState(({ pendingReactions }) => ({
        pendingReactions: pendingReactions.filter((other) => other !== reaction),
      })),
    );
  };
}
