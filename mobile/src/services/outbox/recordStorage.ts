import { errorBodySchema } from '@rackmates/core/models/errors';
import { z } from 'zod';
import type { AccountStorage } from '../accountStorage';
import type { EntityRecord, EntityRecords, EntityReference, Identified, SyncState } from './types';

const RECORD_KEY_PREFIX = 'entity:';

const syncStateSchema: z.ZodType<SyncState> = z.discriminatedUnion('status', [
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
  entitySchema: z.ZodType<Entity>,
): EntityRecords<Entity> {
  const recordSchema = z.object({ entity: entitySchema, sync: syncStateSchema });
  const records: Record<string, EntityRecord<Entity>> = {};
  for (const key of storage.listKeys(getRecordKey({ kind, id: '' }))) {
    const record = storage.readValue(key, recordSchema);
    if (record) records[record.entity.id] = record;
  }
  return records;
}

export function listRecordKeys(storage: AccountStorage): string[] {
  return storage.listKeys(RECORD_KEY_PREFIX);
}

/** Returns the keys of the draft, pending and failed entities of every kind, registered or not. */
export function listUnsyncedKeys(storage: AccountStorage): string[] {
  const recordSchema = z.object({ sync: syncStateSchema });
  return listRecordKeys(storage).filter(
    (key) => storage.readValue(key, recordSchema)?.sync.status !== 'synced',
  );
}
