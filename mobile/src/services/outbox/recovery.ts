import type { ProfileUpdate } from '@rackmates/core/models/accounts';
import type { User } from '@rackmates/core/models/users';
import { z } from 'zod';
import type { AccountStorage } from '../accountStorage';
import { getRecordKey, listRecordKeys, listUnsyncedKeys } from './recordStorage';
import type { EntityReference, SyncState } from './types';

/** Queued while the history in SQLite may hold versions that the server lost. */
export const HISTORY_RECOVERY: EntityReference = { kind: 'historyRecovery', id: 'history' };

export const PROFILE_UPDATE_KIND = 'profileUpdate';
const PROFILE_RECOVERY: EntityReference = { kind: PROFILE_UPDATE_KIND, id: 'recovery' };

/** Precedes every change that was already queued. */
const REQUEUED: SyncState = { status: 'pending', sequence: 0 };

/**
 * For a server that was restored from a backup: queues every synced entity of every kind again,
 * and the history. Sending is idempotent, so what the server still has stays as it is. The outbox
 * must be stopped.
 */
export function requeueSyncedRecords(storage: AccountStorage): void {
  const unsyncedKeys = new Set(listUnsyncedKeys(storage));
  const recordSchema = z.object({ entity: z.record(z.string(), z.unknown()), sync: z.unknown() });
  for (const key of listRecordKeys(storage)) {
    const record = storage.readPartialValue(key, () => recordSchema);
    if (!record) continue;
    void storage.writePartialValue(key, {
      // Only the kinds that are merged per field read `isBaseLost`.
      entity: { ...record.entity, isBaseLost: true },
      sync: unsyncedKeys.has(key) ? record.sync : REQUEUED,
    });
  }
  const entity = { id: HISTORY_RECOVERY.id };
  void storage.writeValue(getRecordKey(HISTORY_RECOVERY), { entity, sync: REQUEUED });
}

/** Queues the profile as the device knew it before the restore, once. The outbox must be stopped. */
export function requeueProfile(storage: AccountStorage, user: User): void {
  const key = getRecordKey(PROFILE_RECOVERY);
  if (listRecordKeys(storage).includes(key)) return;
  const { displayName, unit, bodyweightKg, restDefaultSec, healthSync, revision } = user;
  // A bodyweight returns with the history's measurements; only its removal is not among them.
  const removal = bodyweightKg === null && { bodyweightKg };
  const standard = {
    rankStandard: user.rankStandard,
    rankStandardChosenAt: user.rankStandardChosenAt,
  };
  const profile = { displayName, unit, restDefaultSec, healthSync, ...standard, ...removal };
  const changes: ProfileUpdate = { ...profile, lostRevision: revision };
  // It precedes the requeued workouts, whose rank posts depend on the standard.
  const sync: SyncState = { status: 'pending', sequence: -1 };
  void storage.writeValue(key, { entity: { id: PROFILE_RECOVERY.id, changes }, sync });
}
