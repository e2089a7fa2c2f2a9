import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type Message, type Thread } from '@rackmates/core/models/messages';
import { getThreadType } from '@rackmates/core/rules/threadIds';
import { getServices } from '../../services/appServices';
import { ignoreNotFound } from '../../services/requestErrors';
import type { AccountSession } from '../account/accountSession';
import { useChatStore } from '../chat/chatStore';
import { createMessageNotification, isPriorityMessage } from '../chat/messageNotifications';
import { onBootstrap, refreshBootstrap } from '../sync/bootstrapStore';
import { isMessageHandled, markMessagesHandled } from './notificationLog';

/** Also waits for open threads, which catch up after the bootstrap. */
async function refreshThreads({ chatClient }: AccountSession): Promise<void> {
  let catchUp = Promise.resolve();
  const unsubscribe = onBootstrap(({ chat }) => {
    catchUp = chatClient.applyBootstrap(chat);
  });
  await refreshBootstrap().finally(unsubscribe);
  await catchUp;
}

/** Returns the thread's messages from `minSequence` on, fetching those that precede its stored page. */
async function listMessagesFrom(thread: Thread, minSequence: number): Promise<Message[]> {
  let { messages, olderCursor } = thread;
  while (olderCursor !== null && olderCursor > minSequence) {
    const page = await getServices().apiClient.callRoute(messageRoutes.listMessages, {
      params: { threadId: thread.id },
      query: { before: olderCursor },
    });
    messages = [...page.messages, ...messages];
    olderCursor = page.olderCursor;
  }
  return messages;
}

function listUnhandledSequences(threadId: string): number[] {
  const unreadSequences = useChatStore.getState().threadsById[threadId]?.unreadSequences ?? [];
  return unreadSequences.filter((sequence) => !isMessageHandled(threadId, sequence));
}

async function notifyThread(thread: Thread): Promise<void> {
  const [firstSequence] = listUnhandledSequences(thread.id);
  if (firstSequence === undefined) return;
  const messages = await listMessagesFrom(thread, firstSequence);
  // During the fetch, messages may have been read, deleted or notified, or the user signed out.
  const sequences = listUnhandledSequences(thread.id);
  const missedMessages = messages.filter(({ sequence }) => sequences.includes(sequence));
  const candidates = missedMessages.filter(
    (message) => getThreadType(thread.id) === 'dm' || isPriorityMessage(message),
  );
  for (const message of candidates.reverse()) {
    const notification = createMessageNotification(message);
    if (!notification) continue;
    getServices().pushGateway.deliverNotification({ ...notification, isFromBackgroundTask: true });
    break;
  }
  markMessagesHandled(
    thread.id,
    missedMessages.map(({ sequence }) => sequence),
  );
}

/** Raises one notification for each thread with a new unread direct or priority message. */
export async function notifyMissedMessages(session: AccountSession): Promise<void> {
  await refreshThreads(session);
  const threads = Object.values(useChatStore.getState().threadsById);
  await Promise.all(threads.map((thread) => notifyThread(thread).catch(ignoreNotFound)));
}
