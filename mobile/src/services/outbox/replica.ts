import { isTombstone } from '@rackmates/core/rules/tombstones';
import { createEmitter, type Subscribe } from '../../utils/emitter';
import type { Outbox } from './outbox';
import type { EntityCollection, EntityKind, EntityRecord, Identified } from './types';

export interface Revisioned extends Identified {
  revision: number;
}

export interface ReplicaKind<Entity extends Revisioned> extends Omit<
  EntityKind<Entity>,
  'sendEntity' | 'onAcknowledged' | 'getSyncedEntity'
> {
  /** Resolves the server's copy. `serverCopy` is the latest one seen since the app started. */
  sendEntity: (entity: Entity, serverCopy: Entity | undefined) => Promise<Entity>;
  /** Returns what to store and queue when `entity` replaces `record`. By default it is `entity`. */
  prepareSave?: (entity: Entity, record: EntityRecord<Entity> | undefined) => Entity;
  /** By default a tombstone stays, so that its deletion can be repeated on a restored server. */
  evictsTombstones?: boolean;
  /** Returns a value equal to `serverCopy` that reuses the unchanged parts of `entity`. */
  shareStructure?: (entity: Entity, serverCopy: Entity) => Entity;
}

/** A collection whose entities stay on the device after they synced, and follow the server. */
export interface Replica<Entity> extends Pick<
  EntityCollection<Entity>,
  'getRecords' | 'observeRecords' | 'saveEntity'
> {
  /** Applies each copy with a higher revision. An unsynced entity takes it once it has synced. */
  applyServerCopies: (serverCopies: readonly Entity[]) => void;
  /** As `applyServerCopies`, and evicts the other entities that were written up to `revision`. */
  applySnapshot: (serverCopies: readonly Entity[], revision: number) => void;
  /** Emits the server's answer to each change, before the record changes. */
  onAcknowledged: Subscribe<Entity>;
}

export function createReplica<Entity extends Revisioned>(
  outbox: Outbox,
  { shareStructure = (_, serverCopy) => serverCopy, ...kind }: ReplicaKind<Entity>,
): Replica<Entity> {
  /** The latest known server copy of each unsynced entity. */
  const shadowCopies = new Map<string, Entity>();
  const acknowledgements = createEmitter<Entity>();
  let snapshot = { ids: new Set<string>(), revision: -1 };

  const isEvicted = (entity: Entity): boolean =>
    entity.revision <= snapshot.revision &&
    !snapshot.ids.has(entity.id) &&
    (kind.evictsTombstones || !isTombstone(entity));

  function updateShadowCopy(serverCopy: Entity): void {
    const { revision = -1 } = shadowCopies.get(serverCopy.id) ?? {};
    if (serverCopy.revision > revision) shadowCopies.set(serverCopy.id, serverCopy);
  }

  function takeShadowCopy(id: string): Entity | null {
    const serverCopy = shadowCopies.get(id);
    shadowCopies.delete(id);
    return serverCopy && !isEvicted(serverCopy) ? serverCopy : null;
  }

  const collection = outbox.registerKind<Entity, Entity>({
    ...kind,
    async sendEntity(entity) {
      const baseCopy = shadowCopies.get(entity.id);
      const response = await kind.sendEntity(entity, baseCopy);
      // The response is later than `baseCopy` even if a restored backup gave it a lower revision.
      if (shadowCopies.get(entity.id) === baseCopy) shadowCopies.delete(entity.id);
      return response;
    },
    onAcknowledged(serverCopy) {
      updateShadowCopy(serverCopy);
      acknowledgements.emit(serverCopy);
    },
    getSyncedEntity(entity) {
      const serverCopy = takeShadowCopy(entity.id);
      return serverCopy && shareStructure(entity, serverCopy);
    },
    onDiscarded(entity) {
      const serverCopy = takeShadowCopy(entity.id);
      if (serverCopy) collection.storeSyncedEntities([serverCopy]);
      kind.onDiscarded?.(entity);
    },
  });

  /** Returns what to store for `serverCopy`: one entity, or none. */
  function resolveServerCopy(serverCopy: Entity): Entity[] {
    const record = collection.getRecords()[serverCopy.id];
    if (!record) return isEvicted(serverCopy) ? [] : [serverCopy];
    if (record.sync.status !== 'synced') {
      updateShadowCopy(serverCopy);
      return [];
    }
    const isNewer = serverCopy.revision > record.entity.revision;
    return isNewer ? [shareStructure(record.entity, serverCopy)] : [];
  }

  return {
    getRecords: collection.getRecords,
    observeRecords: collection.observeRecords,
    onAcknowledged: acknowledgements.subscribe,
    saveEntity(entity) {
      const record = collection.getRecords()[entity.id];
      if (record?.sync.status === 'synced') updateShadowCopy(record.entity);
      collection.saveEntity(kind.prepareSave?.(entity, record) ?? entity);
    },
    applyServerCopies: (serverCopies) =>
      collection.storeSyncedEntities(serverCopies.flatMap(resolveServerCopy)),
    applySnapshot(serverCopies, revision) {
      snapshot = { ids: new Set(serverCopies.map(({ id }) => id)), revision };
      const evictedIds = Object.values(collection.getRecords())
        .filter(({ entity, sync }) => sync.status === 'synced' && isEvicted(entity))
        .map(({ entity }) => entity.id);
      collection.storeSyncedEntities(serverCopies.flatMap(resolveServerCopy), evictedIds);
    },
  };
}
