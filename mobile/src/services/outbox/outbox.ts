import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from '../accountStorage';
import { computeRetryDelayMs } from '../backoff';
import type { GetRetryDelayMs } from '../retryingTask';
import { createEntityCollection, type QueueEntry } from './entityCollection';
import { getRecordKey } from './recordStorage';
import { createSendQueue, type SendQueue } from './sendQueue';
import type {
  EntityCollection,
  EntityKind,
  EntityReference,
  Identified,
  OutboxItem,
  OutboxStatus,
  QueueName,
} from './types';

export interface Outbox {
  /** Restores the kind's stored entities. Register all kinds in one tick, before any is sent. */
  registerKind: <Entity extends Identified, Response>(
    kind: EntityKind<Entity, Response>,
  ) => EntityCollection<Entity>;
  /** Sends without waiting for a backoff. Resolves when each queue is empty or has failed again. */
  flushQueues: () => Promise<void>;
  retryItem: (item: EntityReference) => void;
  discardItem: (item: EntityReference) => void;
  /** Returns the files that unsynced entities need. */
  listFileNames: () => string[];
  statusStore: StoreApi<OutboxStatus>;
  /** Ends sending and ignores later changes and responses. Stored entities stay. */
  stopQueues: () => void;
}

type ItemActions = Pick<EntityCollection<unknown>, 'retryEntity' | 'discardEntity'>;

function getSequence({ sync }: QueueEntry): number {
  return 'sequence' in sync ? sync.sequence : 0;
}

/** Runs `task` in a later task, and returns a function that cancels it. */
type DeferTask = (task: () => void) => () => void;

const deferToNextTask: DeferTask = (task) => {
  const timeout = setTimeout(task);
  return () => clearTimeout(timeout);
};

export function createOutbox(
  storage: AccountStorage,
  getRetryDelayMs: GetRetryDelayMs = computeRetryDelayMs,
  deferTask = deferToNextTask,
): Outbox {
  const actionsByKind = new Map<string, ItemActions>();
  const entriesByKind = new Map<string, QueueEntry[]>();
  const statusStore = createStore<OutboxStatus>(() => ({ items: [], isRetrying: false }));
  /** Every unsynced entity by its key, oldest first. */
  let entriesByKey = new Map<string, QueueEntry>();
  let lastSequence = 0;
  let isStopped = false;
  let cancelSending: (() => void) | undefined;

  const listUnsyncedDependencies = (entry: QueueEntry): QueueEntry[] =>
    entry
      .listDependencies()
      .flatMap((reference) => entriesByKey.get(getRecordKey(reference)) ?? []);

  const isBlocked = (entry: QueueEntry): boolean =>
    listUnsyncedDependencies(entry).some(
      (dependency) => dependency.sync.status === 'failed' || isBlocked(dependency),
    );

  const isReady = (entry: QueueEntry): boolean =>
    !isStopped && entry.sync.status === 'pending' && listUnsyncedDependencies(entry).length === 0;

  function createItem(entry: QueueEntry): OutboxItem {
    const { kind, id, sync } = entry;
    const item = { kind, id, description: entry.describeEntity() };
    return sync.status === 'failed'
      ? { ...item, status: 'failed', errorCode: sync.errorCode }
      : { ...item, status: isBlocked(entry) ? 'blocked' : 'pending', errorCode: null };
  }

  function publishStatus(): void {
    const entries = [...entriesByKey.values()];
    statusStore.setState({
      items: entries.filter(({ sync }) => sync.status !== 'draft').map(createItem),
      isRetrying: entries.some((entry) => queues[entry.queue].isRetrying() && isReady(entry)),
    });
  }

  function replaceEntries(kindName: string, kindEntries: QueueEntry[]): void {
    entriesByKind.set(kindName, kindEntries);
    const entries = [...entriesByKind.values()]
      .flat()
      .sort((left, right) => getSequence(left) - getSequence(right));
    entriesByKey = new Map(entries.map((entry) => [getRecordKey(entry), entry]));
    lastSequence = Math.max(lastSequence, ...entries.slice(-1).map(getSequence));
    publishStatus();
  }

  const createQueue = (queue: QueueName, isOrdered: boolean): SendQueue =>
    createSendQueue({
      isOrdered,
      listReadyEntries: () =>
        [...entriesByKey.values()].filter((entry) => entry.queue === queue && isReady(entry)),
      onRetryStateChange: publishStatus,
      getRetryDelayMs,
    });
  const queues: Record<QueueName, SendQueue> = {
    training: createQueue('training', false),
    messages: createQueue('messages', true),
    media: createQueue('media', false),
  };

  /** Sends in a later task, so that the change is painted before its request is built. */
  function scheduleSending(): void {
    cancelSending ??= deferTask(() => {
      cancelSending = undefined;
      for (const queue of Object.values(queues)) queue.requestRun();
    });
  }

  return {
    statusStore,
    registerKind(kind) {
      const { listQueueEntries, ...collection } = createEntityCollection(kind, {
        storage,
        getNextSequence: () => lastSequence + 1,
        isStopped: () => isStopped,
      });
      collection.observeRecords(() => {
        replaceEntries(kind.name, listQueueEntries());
        // Restoring sends nothing. A later change can release a dependent in any queue.
        if (actionsByKind.has(kind.name)) scheduleSending();
      });
      actionsByKind.set(kind.name, collection);
      return collection;
    },
    async flushQueues() {
      await Promise.all(Object.values(queues).map((queue) => queue.runNow()));
    },
    retryItem: ({ kind, id }) => actionsByKind.get(kind)?.retryEntity(id),
    discardItem: ({ kind, id }) => actionsByKind.get(kind)?.discardEntity(id),
    listFileNames: () => [...entriesByKey.values()].flatMap((entry) => entry.listFileNames()),
    stopQueues() {
      isStopped = true;
      cancelSending?.();
      for (const queue of Object.values(queues)) queue.stopRuns();
    },
  };
}
