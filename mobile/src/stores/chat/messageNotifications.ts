import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import type { Message, Thread } from '@rackmates/core/models/messages';
import { isAddressedTo } from '@rackmates/core/rules/mentions';
import { isConversationMessage } from '@rackmates/core/rules/notices';
import { getThreadType } from '@rackmates/core/rules/threadIds';
import { getServices } from '../../services/appServices';
import { describeMessage } from '../../services/chat/messagePreviews';
import type { PushNotification } from '../../services/device/pushGateway';
import { isAppInBackground } from '../../utils/appState';
import type { Unsubscribe } from '../../utils/emitter';
import { getSession } from '../account/accountSession';
import { getCurrentUser } from '../account/authStore';
import { findPublicUser, getCrews } from '../crews/crewsStore';
import {
  findNotifiedMessage,
  isMessageHandled,
  listNotifiedMessages,
  markMessagesHandled,
  removeNotifiedMessage,
  saveNotifiedMessage,
} from '../notifications/notificationLog';
import {
  trackOperation,
  updateNotification,
  withdrawNotification,
} from '../notifications/presentation';
import { announcesAttendedChange } from '../planned-workouts/attendedChanges';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { useNotificationKindsStore } from '../settings/notificationKindsStore';
import { useChatStore } from './chatStore';

const visibleThreadIds = new Set<string>();
/** Direct messages that wait for their thread's download, which tells whether it is muted. */
const deferredMessagesByThreadId = new Map<string, Message[]>();

const getThread = (threadId: string): Thread | undefined =>
  useChatStore.getState().threadsById[threadId];
const getNotificationId = (threadId: string): string => `thread:${threadId}`;

/** Such a message is notified despite mute, and by the background task in a crew too. */
export function isPriorityMessage(message: Message): boolean {
  const { id: userId } = getCurrentUser();
  return (
    (useNotificationKindsStore.getState().mentions && isAddressedTo(message, userId)) ||
    announcesAttendedChange(message, userId)
  );
}

function isKindEnabled(message: Message, thread: Thread | undefined): boolean {
  const { directMessages, crewMessages } = useNotificationKindsStore.getState();
  if (isPriorityMessage(message)) return true;
  if (thread?.isMuted) return false;
  return getThreadType(message.threadId) === 'dm' ? directMessages : crewMessages;
}

function isSilenced(message: Message, thread: Thread | undefined): boolean {
  const { threadId, senderId, sequence } = message;
  return (
    !isConversationMessage(message) ||
    senderId === getCurrentUser().id ||
    (senderId !== null && getBlockedUserIds().has(senderId)) ||
    (visibleThreadIds.has(threadId) && !isAppInBackground()) ||
    !isKindEnabled(message, thread) ||
    isMessageHandled(threadId, sequence)
  );
}

function buildNotification(message: Message, thread: Thread | undefined): PushNotification | null {
  const { threadId, senderId } = message;
  const crew = getCrews().find(({ id }) => id === threadId);
  const sender = findPublicUser(getCrews(), senderId) ?? thread?.peer;
  const content =
    getThreadType(threadId) === 'crew'
      ? crew && {
          title: crew.name,
          body: describeMessage(message, sender?.displayName),
          path: `crews/${crew.id}`,
        }
      : sender && {
          title: sender.displayName,
          body: describeMessage(message),
          path: `messages/${sender.id}`,
        };
  return content ? { ...content, id: getNotificationId(threadId) } : null;
}

/** Returns a message's notification at most once. */
export function createMessageNotification(message: Message): PushNotification | null {
  const { threadId } = message;
  const thread = getThread(threadId);
  if (!thread && getThreadType(threadId) === 'dm') {
    const earlierMessages = deferredMessagesByThreadId.get(threadId) ?? [];
    deferredMessagesByThreadId.set(threadId, [...earlierMessages, message]);
    return null;
  }
  const notification = isSilenced(message, thread) ? null : buildNotification(message, thread);
  if (!notification) return null;
  markMessagesHandled(threadId, [message.sequence]);
  saveNotifiedMessage(message);
  return notification;
}

function cancelThreadNotifications(threadId: string): void {
  removeNotifiedMessage(threadId);
  withdrawNotification(getNotificationId(threadId));
}

function isNoLongerUnread(thread: Thread, sequence: number): boolean {
  const isReceived =
    thread.lastSequence >= sequence ||
    thread.messages.some((message) => message.sequence === sequence);
  return isReceived && !thread.unreadSequences.includes(sequence);
}

/** `messages` are current versions of messages of one thread. */
function applyEdits(messages: readonly Message[]): void {
  const thread = getThread(messages[0]?.threadId ?? '');
  const notified = thread && findNotifiedMessage(thread.id);
  const message = notified && messages.findLast(({ sequence }) => sequence === notified.sequence);
  if (!message || (message.editedAt ?? 0) <= (notified.editedAt ?? 0)) return;
  saveNotifiedMessage(message);
  const notification = buildNotification(message, thread);
  if (notification) updateNotification(notification);
}

/** A snapshot holds no change of a message that precedes its page. */
async function refreshNotifiedMessage(threadId: string): Promise<void> {
  const sequence = findNotifiedMessage(threadId)?.sequence ?? Infinity;
  if (sequence >= (getThread(threadId)?.olderCursor ?? 0)) return;
  const { messages } = await getServices().apiClient.callRoute(messageRoutes.listMessages, {
    params: { threadId },
    query: { before: sequence + 1 },
  });
  applyEdits(messages);
}

function notifyDeferredMessages(threadId: string): void {
  const messages = deferredMessagesByThreadId.get(threadId);
  const thread = getThread(threadId);
  if (!messages || !thread) return;
  deferredMessagesByThreadId.delete(threadId);
  for (const message of messages) {
    if (isNoLongerUnread(thread, message.sequence)) continue;
    const notification = createMessageNotification(
      thread.messages.find(({ id }) => id === message.id) ?? message,
    );
    if (notification) getServices().pushGateway.deliverNotification(notification);
  }
}

/** A notification follows its message's edit, and goes when that is deleted, hidden, or read on any device. */
export function observeNotifiedMessages(): Unsubscribe {
  const { onMessageChanges, onThreadSnapshot } = getSession().chatClient;
  const subscriptions = [
    useChatStore.subscribe(({ threadsById }, previous) => {
      for (const [threadId, notified] of listNotifiedMessages()) {
        const thread = threadsById[threadId];
        if (thread === previous.threadsById[threadId]) continue;
        if (!thread || isNoLongerUnread(thread, notified.sequence))
          cancelThreadNotifications(threadId);
        else applyEdits(thread.messages);
      }
    }),
    onMessageChanges(applyEdits),
    onThreadSnapshot((threadId) => {
      notifyDeferredMessages(threadId);
      trackOperation(refreshNotifiedMessage(threadId));
    }),
  ];
  return () => {
    deferredMessagesByThreadId.clear();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Keeps message text from staying on the lock screen after sign-out. */
export function cancelMessageNotifications(): void {
  Object.keys(useChatStore.getState().threadsById)
    .map(getNotificationId)
    .forEach(withdrawNotification);
}

/** Dismisses the notifications of a thread that is on screen, and raises no banner for it. */
export function suppressThreadNotifications(threadId: string): Unsubscribe {
  cancelThreadNotifications(threadId);
  visibleThreadIds.add(threadId);
  return () => void visibleThreadIds.delete(threadId);
}
