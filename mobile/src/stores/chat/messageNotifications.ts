import type { Message, Thread } from '@rackmates/core/models/messages';
import { isAddressedTo } from '@rackmates/core/rules/mentions';
import { isConversationMessage } from '@rackmates/core/rules/notices';
import { getThreadType } from '@rackmates/core/rules/threadIds';
import { describeMessage } from '../../services/chat/messagePreviews';
import type { PushNotification } from '../../services/device/pushGateway';
import { isAppInBackground } from '../../utils/appState';
import type { Unsubscribe } from '../../utils/emitter';
import { getCurrentUser } from '../account/authStore';
import { findPublicUser, getCrews } from '../crews/crewsStore';
import {
  isMessageHandled,
  listNotifiedMessages,
  markMessagesHandled,
  removeNotifiedMessage,
  saveNotifiedMessage,
} from '../notifications/notificationLog';
import { updateNotification, withdrawNotification } from '../notifications/presentation';
import { announcesAttendedChange } from '../planned-workouts/attendedChanges';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { useNotificationKindsStore } from '../settings/notificationKindsStore';
import { useChatStore } from './chatStore';

const visibleThreadIds = new Set<string>();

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
  const thread = useChatStore.getState().threadsById[message.threadId];
  const notification = isSilenced(message, thread) ? null : buildNotification(message, thread);
  if (!notification) return null;
  markMessagesHandled(message.threadId, [message.sequence]);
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

function applyEdit(thread: Thread, notified: Pick<Message, 'sequence' | 'editedAt'>): void {
  const message = thread.messages.findLast(({ sequence }) => sequence === notified.sequence);
  if (!message || message.editedAt === notified.editedAt) return;
  saveNotifiedMessage(message);
  const notification = buildNotification(message, thread);
  if (notification) updateNotification(notification);
}

/** A notification follows its message's edit, and goes when that is deleted, hidden, or read on any device. */
export function observeNotifiedMessages(): Unsubscribe {
  return useChatStore.subscribe(({ threadsById }, previous) => {
    for (const [threadId, notified] of listNotifiedMessages()) {
      const thread = threadsById[threadId];
      if (thread === previous.threadsById[threadId]) continue;
      if (!thread || isNoLongerUnread(thread, notified.sequence))
        cancelThreadNotifications(threadId);
      else applyEdit(thread, notified);
    }
  });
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
