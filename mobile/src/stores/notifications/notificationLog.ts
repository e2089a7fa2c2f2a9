/** Records what the socket or the background task has handled, so that each item is notified once. */
import { MAX_UNREAD_COUNT, type Message } from '@rackmates/core/models/messages';
import { z } from 'zod';
import { getServices } from '../../services/appServices';
import type { PushNotification } from '../../services/device/pushGateway';
import { omitKey } from '../../utils/omitKey';
import { createAccountStore } from '../account/accountStore';
import { withdrawNotification } from './presentation';

/** Exceeds `MAX_UNREAD_COUNT`, since a deletion brings an older message back among the unread. */
const MAX_SEQUENCES_PER_THREAD = 2 * MAX_UNREAD_COUNT;

const createNotifiedMessageSchema = () =>
  z.object({ sequence: z.number(), editedAt: z.number().optional() });
type NotifiedMessage = z.infer<ReturnType<typeof createNotifiedMessageSchema>>;

const createLogSchema = () =>
  z.object({
    /** The message that each thread's notification shows, which outlives the process. */
    notifiedMessagesByThreadId: z.record(z.string(), createNotifiedMessageSchema()),
    sequencesByThreadId: z.record(z.string(), z.array(z.number())),
    idsByGroup: z.record(z.string(), z.array(z.string())),
  });

const logStore = createAccountStore<z.infer<ReturnType<typeof createLogSchema>>>(
  { notifiedMessagesByThreadId: {}, sequencesByThreadId: {}, idsByGroup: {} },
  { key: 'notificationLog', getSchema: createLogSchema },
);

export function isMessageHandled(threadId: string, sequence: number): boolean {
  return logStore.getState().sequencesByThreadId[threadId]?.includes(sequence) === true;
}

export function markMessagesHandled(threadId: string, sequences: readonly number[]): void {
  const { sequencesByThreadId } = logStore.getState();
  const mergedSequences = [...new Set([...(sequencesByThreadId[threadId] ?? []), ...sequences])]
    .sort((left, right) => left - right)
    .slice(-MAX_SEQUENCES_PER_THREAD);
  logStore.setState({
    sequencesByThreadId: { ...sequencesByThreadId, [threadId]: mergedSequences },
  });
}

export function listNotifiedMessages(): [threadId: string, NotifiedMessage][] {
  return Object.entries(logStore.getState().notifiedMessagesByThreadId);
}

export function findNotifiedMessage(threadId: string): NotifiedMessage | undefined {
  return logStore.getState().notifiedMessagesByThreadId[threadId];
}

export function saveNotifiedMessage({ threadId, sequence, editedAt }: Message): void {
  const { notifiedMessagesByThreadId: messages } = logStore.getState();
  logStore.setState({
    notifiedMessagesByThreadId: { ...messages, [threadId]: { sequence, editedAt } },
  });
}

export function removeNotifiedMessage(threadId: string): void {
  const { notifiedMessagesByThreadId: messages } = logStore.getState();
  if (threadId in messages)
    logStore.setState({ notifiedMessagesByThreadId: omitKey(messages, threadId) });
}

/** Given all current items of `group`, delivers the new ones and withdraws those that are gone. */
export function syncNotificationGroup(
  group: 'invitations' | 'crewRemovals',
  notifications: readonly PushNotification[],
  { isEnabled = true } = {},
): void {
  const { idsByGroup } = logStore.getState();
  const previousIds = idsByGroup[group] ?? [];
  const ids = notifications.map(({ id }) => id);
  const removedIds = previousIds.filter((id) => !ids.includes(id));
  const newNotifications = notifications.filter(({ id }) => !previousIds.includes(id));
  if (removedIds.length + newNotifications.length === 0) return;
  logStore.setState({ idsByGroup: { ...idsByGroup, [group]: ids } });
  removedIds.forEach(withdrawNotification);
  if (!isEnabled) return;
  for (const notification of newNotifications)
    getServices().pushGateway.deliverNotification(notification);
}

export function withdrawNotificationGroups(): void {
  Object.values(logStore.getState().idsByGroup).flat().forEach(withdrawNotification);
}
