import type { ErrorCode } from '@rackmates/core/models/errors';
import type { Subscribe } from '../../utils/emitter';
import type { GetSchema } from '../storageFormat';

/** Each queue sends one entity at a time, oldest first, and has its own backoff. */
export type QueueName = 'training' | 'messages' | 'media';

export interface Identified {
  id: string;
}

export interface EntityReference extends Identified {
  kind: string;
}

/** `sequence` orders the entities of a queue. */
export type SyncState =
  | { status: 'synced' }
  | { status: 'draft' }
  | { status: 'pending'; sequence: number }
  | { status: 'failed'; sequence: number; errorCode: ErrorCode };

/** Stored under one key, so that an entity and its sync state change atomically. */
export interface EntityRecord<Entity> {
  entity: Entity;
  sync: SyncState;
}

export type EntityRecords<Entity> = Readonly<Record<string, EntityRecord<Entity>>>;

/** How the outbox stores and sends one kind of entity. No callback runs after the outbox stopped. */
export interface EntityKind<Entity extends Identified, Response = unknown> {
  /** Part of the storage key, so renaming it needs a migration. */
  name: string;
  queue: QueueName;
  getSchema: GetSchema<Entity>;
  /** The user's name for the entity, such as "Workout: Push day". */
  describeEntity: (entity: Entity) => string;
  /** Must be idempotent. A 4xx `ApiError` fails the entity; any other rejection is retried. */
  sendEntity: (entity: Entity) => Promise<Response>;
  /** The entity is not sent while one of these, in any queue, is unsynced. */
  listDependencies?: (entity: Entity) => EntityReference[];
  /** The `FileStore` files that sign-out keeps while the entity is unsynced. */
  listFileNames?: (entity: Entity) => string[];
  /** Runs before the record changes, also when `entity` was edited or removed in the meantime. */
  onAcknowledged?: (response: Response, entity: Entity) => void;
  /** Returns the copy that stays on the device once `entity` is synced. By default none does. */
  getSyncedEntity?: (entity: Entity) => Entity | null;
  /** Returns what to send when the user retries the failed entity. By default it is unchanged. */
  prepareRetry?: (entity: Entity) => Entity;
  /** Runs after the user discarded the entity. */
  onDiscarded?: (entity: Entity) => void;
}

export interface EntityCollection<Entity> {
  getRecords: () => EntityRecords<Entity>;
  /** Calls the listener now and after each change. */
  observeRecords: Subscribe<EntityRecords<Entity>>;
  /** Stores the entity at once and queues it. A pending entity keeps its position in the queue. */
  saveEntity: (entity: Entity) => void;
  /** Stores the entity without queueing it. Sign-out keeps it, like a pending one. */
  saveDraft: (entity: Entity) => void;
  /** Replaces a stored entity and keeps its sync state, so a failed one is not sent again. */
  replaceEntity: (entity: Entity) => void;
  /** Stores entities that the server already has, and removes `removedIds`, as one change. */
  storeSyncedEntities: (entities: readonly Entity[], removedIds?: readonly string[]) => void;
  /** Removes the entity from the device and the queue. A request in flight may still arrive. */
  removeEntity: (id: string) => void;
  retryEntity: (id: string) => void;
  /** Removes an unsynced entity at the user's request. */
  discardEntity: (id: string) => void;
}

/** A pending or failed entity, as the user sees it. */
export interface OutboxItem extends EntityReference {
  description: string;
  /** `blocked` is pending with a failed dependency. */
  status: 'pending' | 'blocked' | 'failed';
  errorCode: ErrorCode | null;
}

export interface OutboxStatus {
  /** In the order in which they were queued. */
  items: OutboxItem[];
  /** A queue's last attempt failed, and it still has pending items. */
  isRetrying: boolean;
}
