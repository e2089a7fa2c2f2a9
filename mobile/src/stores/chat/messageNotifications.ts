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
import { isMessageHandled, markMessagesHandled } from '../notifications/notificationLog';
import { withdrawNotification } from '../notifications/presentation';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { useNotificationKindsStore } from '../settings/notificationKindsStore';
import { useChatStore } from './chatStore';

const visibleThreadIds = new Set<string>();
/** The message that each thread's banner or notification shows. */
const notifiedSequencesByThreadId = new Map<string, number>();

const getNotificationId = (threadId: string): string => `thread:${threadId}`;

/** A mention or a reply gets through mute. */
function isKindEnabled(message: Message, thread: Thread | undefined): boolean {
  const { directMessages, mentions, crewMessages } = useNotificationKindsStore.getState();
  if (mentions && isAddressedTo(message, getCurrentUser().id)) return true;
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

/** Returns a message's notification at most once. */
export function createMessageNotification(message: Message): PushNotification | null {
  const { threadId, senderId, sequence } = message;
  const thread = useChatStore.getState().threadsById[threadId];
  if (isSilenced(message, thread)) return null;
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
  if (!content) return null;
  markMessagesHandled(threadId, [sequence]);
  notifiedSequencesByThreadId.set(threadId, sequence);
  return { ...content, id: getNotificationId(threadId) };
}

function cancelThreadNotifications(threadId: string): void {
  notifiedSequencesByThreadId.delete(threadId);
  withdrawNotification(getNotificationId(threadId));
}

function isNoLongerUnread(thread: Thread, sequence: number): boolean {
  const isReceived =
    thread.lastSequence >= sequence ||
    thread.messages.some((message) => message.sequence === sequence);
  return isReceived && !thread.unreadSequences.includes(sequence);
}

/** Withdraws a notification when its message is deleted, hidden, or read on any device. */
export function observeNotifiedMessages(): Unsubscribe {
  notifiedSequencesByThreadId.clear();
  // A notification from before this launch shows its thread's newest unread message.
  for (const { id, unreadSequences } of Object.values(useChatStore.getState().threadsById)) {
    const sequence = unreadSequences.at(-1);
    if (sequence !== undefined) notifiedSequencesByThreadId.set(id, sequence);
  }
  return useChatStore.subscribe(({ threadsById }, previous) => {
    for (const [threadId, sequence] of notifiedSequencesByThreadId) {
      const thread = threadsById[threadId];
      const isOutdated = thread
        ? isNoLongerUnread(thread, sequence)
        : threadId in previous.threadsById;
      if (isOutdated) cancelThreadNotifications(threadId);
    }
  });
}

/** Keeps message text from staying on the lock screen after sign-out. */
export function cancelMessageNotifications(): void {
  Object.keys(useChatStore.getState().threadsById).forEach(cancelThreadNotifications);
}

/** Dismisses the notifications of a thread that is on screen, and raises no banner for it. */
export function suppressThreadNotifications(threadId: string): Unsubscribe {
  cancelThreadNotifications(threadId);
  visibleThreadIds.add(threadId);
  return () => void visibleThreadIds.delete(threadId);
}
