import { errorBodySchema } from '@rackmates/core/models/errors';
import { z } from 'zod';
import type { AccountStorage } from '../accountStorage';
import type { GetSchema } from '../storageFormat';
import type { EntityRecord, EntityRecords, EntityReference, Identified, SyncState } from './types';

const RECORD_KEY_PREFIX = 'entity:';

const createSyncStateSchema = (): z.ZodType<SyncState> =>
  z.discriminatedUnion('status', [
    z.object({ status: z.literal('synced') }),
    z.object({ status: z.literal('draft') }),
    z.object({ status: z.literal('pending'), sequence: z.number() }),
    z.object({
      status: z.literal('failed'),
      sequence: z.number(),
      errorCode: errorBodySchema.shape.code,
    }),
  ]);

export function getRecordKey({ kind, id }: EntityReference): string {
  return `${RECORD_KEY_PREFIX}${kind}:${id}`;
}

export function readRecords<Entity extends Identified>(
  storage: AccountStorage,
  kind: string,
  getEntitySchema: GetSchema<Entity>,
): EntityRecords<Entity> {
  let recordSchema: z.ZodType<EntityRecord<Entity>> | undefined;
  const getRecordSchema: GetSchema<EntityRecord<Entity>> = () =>
    (recordSchema ??= z.object({ entity: getEntitySchema(), sync: createSyncStateSchema() }));
  const records: Record<string, EntityRecord<Entity>> = {};
  for (const key of storage.listKeys(getRecordKey({ kind, id: '' }))) {
    const record = storage.readValue(key, getRecordSchema);
    if (record) records[record.entity.id] = record;
  }
  return records;
}

export function listRecordKeys(storage: AccountStorage): string[] {
  return storage.listKeys(RECORD_KEY_PREFIX);
}

/** Returns the keys of the draft, pending and failed entities of every kind, registered or not. */
export function listUnsyncedKeys(storage: AccountStorage): string[] {
  const recordSchema = z.object({ sync: createSyncStateSchema() });
  return listRecordKeys(storage).filter(
    (key) => storage.readPartialValue(key, () => recordSchema)?.sync.status !== 'synced',
  );
}
