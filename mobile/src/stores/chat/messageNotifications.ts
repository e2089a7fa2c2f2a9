import type { Message, Thread } from '@rackmates/core/models/messages';
import { getServices } from '../../services/appServices';
import { describeMessage } from '../../services/chat/messagePreviews';
import type { PushNotification } from '../../services/device/pushGateway';
import { isAppInBackground } from '../../utils/appState';
import type { Unsubscribe } from '../../utils/emitter';
import { createAccountStore } from '../account/accountStore';
import { getCurrentUser } from '../account/authStore';
import { findPublicUser, getCrews } from '../crews/crewsStore';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { getActiveWorkout } from '../workout/activeWorkout';
import { useChatStore } from './chatStore';

export const useMessageBannerStore = createAccountStore<{ banner: PushNotification | null }>({
  banner: null,
});

const visibleThreadIds = new Set<string>();
/** The message that each thread's banner or notification shows. */
const notifiedSequencesByThreadId = new Map<string, number>();

const getNotificationId = (threadId: string): string => `thread:${threadId}`;

function isSilenced({ threadId, senderId, post }: Message): boolean {
  return (
    senderId === getCurrentUser().id ||
    (senderId !== null && getBlockedUserIds().has(senderId)) ||
    // A crew-mate's Finish is a burst of posts, whose banners would cover the workout's header.
    (post !== null && getActiveWorkout() !== undefined) ||
    (visibleThreadIds.has(threadId) && !isAppInBackground()) ||
    useChatStore.getState().threadsById[threadId]?.isMuted === true
  );
}

export function createMessageNotification(message: Message): PushNotification | null {
  if (isSilenced(message)) return null;
  notifiedSequencesByThreadId.set(message.threadId, message.sequence);
  const id = getNotificationId(message.threadId);
  const crew = getCrews().find((candidate) => candidate.id === message.threadId);
  const sender = findPublicUser(getCrews(), message.senderId);
  if (crew) {
    const body = describeMessage(message, sender?.displayName);
    return { id, title: crew.name, body, path: `crews/${crew.id}` };
  }
  if (!sender) return null;
  const body = describeMessage(message);
  return { id, title: sender.displayName, body, path: `messages/${sender.id}` };
}

export function presentNotification(notification: PushNotification): void {
  if (isAppInBackground()) {
    getServices()
      .localNotifications.scheduleNotification({
        ...notification,
        channel: 'messages',
        triggerAt: null,
      })
      .catch(console.warn);
  } else {
    useMessageBannerStore.setState({ banner: notification });
  }
}

export function dismissMessageBanner(): void {
  useMessageBannerStore.setState({ banner: null });
}

function cancelThreadNotifications(threadId: string): void {
  notifiedSequencesByThreadId.delete(threadId);
  const id = getNotificationId(threadId);
  if (useMessageBannerStore.getState().banner?.id === id) dismissMessageBanner();
  getServices().localNotifications.cancelNotification(id).catch(console.warn);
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
