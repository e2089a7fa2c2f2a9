import { ApiError } from '@rackmates/core/models/errors';
import { createEmitter } from '../../utils/emitter';
import type { AccountStorage } from '../accountStorage';
import { getRecordKey, readRecords } from './recordStorage';
import type {
  EntityCollection,
  EntityKind,
  EntityRecord,
  EntityReference,
  Identified,
  QueueName,
  SyncState,
} from './types';

/** An unsynced entity without its type, so that one queue can hold several kinds. */
export interface QueueEntry extends EntityReference {
  queue: QueueName;
  sync: SyncState;
  describeEntity: () => string;
  listDependencies: () => EntityReference[];
  listFileNames: () => string[];
  /** Resolves when the server accepted or refused the entity, and rejects when it is to be retried. */
  sendEntity: () => Promise<void>;
}

interface CollectionContext {
  storage: AccountStorage;
  getNextSequence: () => number;
  isStopped: () => boolean;
}

const RETRIED_CLIENT_STATUSES = [401, 408, 412, 426, 429];

export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRIED_CLIENT_STATUSES.includes(error.status)
  );
}

export function createEntityCollection<Entity extends Identified, Response>(
  kind: EntityKind<Entity, Response>,
  { storage, getNextSequence, isStopped }: CollectionContext,
): EntityCollection<Entity> & { listQueueEntries: () => QueueEntry[] } {
  const changes = createEmitter();
  let records = readRecords(storage, kind.name, kind.getSchema);

  function writeRecords(written: EntityRecord<Entity>[], removedIds: readonly string[] = []): void {
    if (isStopped() || written.length + removedIds.length === 0) return;
    const nextRecords = { ...records };
    for (const record of written) {
      nextRecords[record.entity.id] = record;
      void storage.writeValue(getRecordKey({ kind: kind.name, id: record.entity.id }), record);
    }
    for (const id of removedIds) {
      delete nextRecords[id];
      void storage.removeValue(getRecordKey({ kind: kind.name, id }));
    }
    records = nextRecords;
    changes.emit();
  }

  function saveEntity(entity: Entity): void {
    const sync = records[entity.id]?.sync;
    const sequence = sync?.status === 'pending' ? sync.sequence : getNextSequence();
    writeRecords([{ entity, sync: { status: 'pending', sequence } }]);
  }

  function storeSyncedEntities(entities: readonly Entity[], removedIds?: readonly string[]): void {
    writeRecords(
      entities.map((entity) => ({ entity, sync: { status: 'synced' } })),
      removedIds,
    );
  }

  function removeEntity(id: string): void {
    if (records[id]) writeRecords([], [id]);
  }

  async function sendRecord(record: EntityRecord<Entity>): Promise<void> {
    const { entity } = record;
    // The response to an older version does not acknowledge an edit made while it was in flight.
    const isCurrent = (): boolean => records[entity.id] === record;
    try {
      const response = await kind.sendEntity(entity);
      if (isStopped()) return;
      kind.onAcknowledged?.(response, entity);
      if (!isCurrent()) return;
      const syncedEntity = kind.getSyncedEntity?.(entity);
      if (syncedEntity) storeSyncedEntities([syncedEntity]);
      else removeEntity(entity.id);
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      if (!isCurrent() || record.sync.status !== 'pending') return;
      writeRecords([{ entity, sync: { ...record.sync, status: 'failed', errorCode: error.code } }]);
    }
  }

  return {
    getRecords: () => records,
    observeRecords(listener) {
      listener(records);
      return changes.subscribe(() => listener(records));
    },
    saveEntity,
    saveDraft: (entity) => writeRecords([{ entity, sync: { status: 'draft' } }]),
    replaceEntity(entity) {
      const record = records[entity.id];
      if (record) writeRecords([{ ...record, entity }]);
    },
    storeSyncedEntities,
    removeEntity,
    retryEntity(id) {
      const record = records[id];
      if (record?.sync.status !== 'failed' || isStopped()) return;
      saveEntity(kind.prepareRetry?.(record.entity) ?? record.entity);
    },
    discardEntity(id) {
      const record = records[id];
      if (!record || record.sync.status === 'synced' || isStopped()) return;
      removeEntity(id);
      kind.onDiscarded?.(record.entity);
    },
    listQueueEntries: () =>
      Object.values(records)
        .filter(({ sync }) => sync.status !== 'synced')
        .map((record) => ({
          kind: kind.name,
          id: record.entity.id,
          queue: kind.queue,
          sync: record.sync,
          describeEntity: () => kind.describeEntity(record.entity),
          listDependencies: () => kind.listDependencies?.(record.entity) ?? [],
          listFileNames: () => kind.listFileNames?.(record.entity) ?? [],
          sendEntity: () => sendRecord(record),
        })),
  };
}
