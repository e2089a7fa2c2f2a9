import { sendTypingEvent } from '@rackmates/core/models/messages';
import { getNow, getServices } from '../../services/appServices';
import type { Unsubscribe } from '../../utils/emitter';
import { useChatStore } from './chatStore';

const SIGNAL_INTERVAL_MS = 3000;
const SIGNAL_TIMEOUT_MS = 5000;

let latestSignal: { threadId: string; sentAt: number } | undefined;

/** Call it on each keystroke. A signal is never queued or retried. */
export function sendTypingSignal(threadId: string): void {
  const { socketClient } = getServices();
  const sentAt = getNow();
  const isRecent =
    latestSignal?.threadId === threadId &&
    Math.abs(sentAt - latestSignal.sentAt) < SIGNAL_INTERVAL_MS;
  if (isRecent || !socketClient.isConnected() || !useChatStore.getState().threadsById[threadId])
    return;
  latestSignal = { threadId, sentAt };
  socketClient.sendEvent(sendTypingEvent, { threadId }).catch(() => undefined);
}

/** A user counts as typing until their message arrives or their signals stop. */
export function observeTypingUsers(
  threadId: string,
  listener: (userIds: string[]) => void,
): Unsubscribe {
  const { onServerEvent } = getServices().socketClient;
  const timersByUserId = new Map<string, ReturnType<typeof setTimeout>>();

  function removeUser(userId: string): void {
    clearTimeout(timersByUserId.get(userId));
    if (timersByUserId.delete(userId)) listener([...timersByUserId.keys()]);
  }

  function addUser(userId: string): void {
    clearTimeout(timersByUserId.get(userId));
    timersByUserId.set(
      userId,
      setTimeout(() => removeUser(userId), SIGNAL_TIMEOUT_MS),
    );
    listener([...timersByUserId.keys()]);
  }

  const subscriptions = [
    onServerEvent('typing:update', (signal) => {
      if (signal.threadId === threadId) addUser(signal.userId);
    }),
    onServerEvent('message:new', (message) => {
      if (message.threadId === threadId && message.senderId) removeUser(message.senderId);
    }),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const userId of [...timersByUserId.keys()]) removeUser(userId);
  };
}
