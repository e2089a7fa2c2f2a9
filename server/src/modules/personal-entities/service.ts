import { ApiError } from '@rackmates/core/models/errors';
import {
  PERSONAL_ENTITIES,
  type PersonalEntitiesBootstrap,
  type PersonalEntityBase,
} from '@rackmates/core/models/personalEntities';
import { PERSONAL_ENTITY_KINDS } from '@rackmates/core/models/personalEntityKinds';
import type { Edited } from '@rackmates/core/models/primitives';
import type { Tombstone } from '@rackmates/core/models/training';
import { createTombstone, isTombstone } from '@rackmates/core/rules/tombstones';
import { assertClientTimestamp } from '@rackmates/core/rules/timestamps';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { deleteFieldChanges, mergeLoggedCopy, type LogKey } from '../fieldChangeLogs';
import type { MediaService } from '../media/service';
import type { UsersService } from '../users/service';
import * as repository from './repository';

export interface PersonalEntitiesService {
  /** Returns what is stored afterwards: the merged entity, or the tombstone. */
  saveEntity: (
    key: repository.CollectionKey,
    copy: Edited<PersonalEntityBase>,
  ) => Promise<PersonalEntityBase | Tombstone>;
  /** Also succeeds for an id that has not arrived yet, whose later arrival it then ignores. */
  deleteEntity: (key: repository.CollectionKey, id: string) => Promise<Tombstone>;
  getBootstrap: (snapshot: Database, userId: string) => Promise<PersonalEntitiesBootstrap>;
}

interface PersonalEntitiesDependencies extends Pick<Infrastructure, 'clock' | 'runTransaction'> {
  media: Pick<MediaService, 'attachPrivateMedia' | 'replaceMedia'>;
  users: Pick<UsersService, 'lockUser'>;
}

function getLogKey({ userId, kind }: repository.CollectionKey, entityId: string): LogKey {
  return { userId, entityKind: kind, entityId };
}

function assertValidTimestamps(entity: PersonalEntityBase, now: number): void {
  for (const [field, value] of Object.entries(entity)) {
    if (field.endsWith('At') && typeof value === 'number') assertClientTimestamp(field, value, now);
  }
}

async function writeEntity<Entity extends PersonalEntityBase | Tombstone>(
  { database, emitEvent }: Transaction,
  key: repository.CollectionKey,
  entity: Entity,
): Promise<Entity> {
  const revisions = await repository.getLatestRevisions(database, key.userId);
  const written = { ...entity, revision: revisions[key.kind] + 1 };
  await repository.upsertEntity(database, key, written);
  emitEvent([key.userId], `${key.kind}:update`, written);
  return written;
}

export function createPersonalEntitiesService({
  clock,
  media,
  runTransaction,
  users,
}: PersonalEntitiesDependencies): PersonalEntitiesService {
  return {
    saveEntity: (key, copy) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        await users.lockUser(transaction, key.userId);
        assertValidTimestamps(copy, clock.now());
        const stored = await repository.findEntity(database, key, copy.id);
        if (stored && isTombstone(stored)) return stored;
        const { schema, maxCount, hasImage } = PERSONAL_ENTITIES[key.kind];
        if (!stored && (await repository.countEntities(database, key)) >= maxCount) {
          throw new ApiError(
            'limit_exceeded',
            `A user can have at most ${maxCount} entities of kind ${key.kind}`,
          );
        }
        if (!stored && hasImage) await media.attachPrivateMedia(transaction, key.userId, copy.id);
        const merged = await mergeLoggedCopy(
          database,
          getLogKey(key, copy.id),
          stored,
          copy,
          clock.now(),
        );
        // Two devices together can exceed the length of a list.
        const [issue] = schema.safeParse(merged).error?.issues ?? [];
        if (issue) {
          throw new ApiError(
            'limit_exceeded',
            `merged ${key.kind}.${issue.path.join('.')}: ${issue.message}`,
          );
        }
        return merged === stored ? stored : writeEntity(transaction, key, merged);
      }),

    deleteEntity: (key, id) =>
      runTransaction(async (transaction) => {
        await users.lockUser(transaction, key.userId);
        const stored = await repository.findEntity(transaction.database, key, id);
        if (stored && isTombstone(stored)) return stored;
        if (stored && PERSONAL_ENTITIES[key.kind].hasImage)
          await media.replaceMedia(transaction, key.userId, id, null);
        await deleteFieldChanges(transaction.database, getLogKey(key, id));
        return writeEntity(transaction, key, createTombstone({ id, revision: 0 }));
      }),

    async getBootstrap(snapshot, userId) {
      const revisions = await repository.getLatestRevisions(snapshot, userId);
      const entries = PERSONAL_ENTITY_KINDS.map(async (kind) => {
        const revision = revisions[kind];
        const entities =
          revision > 0 ? await repository.listEntities(snapshot, { userId, kind }) : [];
        return [kind, { revision, entities }];
      });
      return Object.fromEntries(await Promise.all(entries)) as PersonalEntitiesBootstrap;
    },
  };
}
