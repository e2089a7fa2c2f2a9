import { eraseAccountStorage, type AccountStorage } from './accountStorage';
import type { FileStore } from './device/fileStore';
import type { KeyValueStorage } from './device/keyValueStorage';
import type { HistoryReplica } from './history/historyReplica';
import type { Outbox } from './outbox/outbox';
import { getRecordKey, listUnsyncedKeys } from './outbox/recordStorage';
import { HISTORY_RECOVERY, requeueSyncedRecords } from './outbox/recovery';

/** The stores outside the outbox that hold work which exists nowhere else. */
export const UNFINISHED_WORK_KEYS = {
  healthWrites: 'healthWrites',
  importJob: 'importJob',
  messageDrafts: 'messageDrafts',
  planDraft: 'planDraft',
  planText: 'planText',
  workoutDrafts: 'workoutDrafts',
};

/** The user's choices that apply to this phone only. */
export const DEVICE_SETTING_KEYS = {
  calendarChoices: 'calendarChoices',
  goalReminder: 'goalReminder',
  notificationKinds: 'notificationKinds',
  notificationPrompt: 'notificationPrompt',
  planScan: 'planScan',
  restSound: 'restSound',
  watch: 'watch',
};

export interface LocalAccount {
  userId: string;
  storage: AccountStorage;
  outbox: Outbox;
  replica: Pick<HistoryReplica, 'eraseReplica'>;
  keyValueStorage: KeyValueStorage;
  fileStore: Pick<FileStore, 'listFileNames' | 'deleteFile' | 'clearTemporaryFiles'>;
}

async function deleteFilesExcept(
  { userId, fileStore }: LocalAccount,
  keptFileNames: readonly string[],
): Promise<void> {
  const fileNames = (await fileStore.listFileNames()).filter(
    (fileName) => fileName.startsWith(userId) && !keptFileNames.includes(fileName),
  );
  await Promise.all(fileNames.map((fileName) => fileStore.deleteFile(fileName)));
  await fileStore.clearTemporaryFiles();
}

/** Retries the writes that failed, and ignores later ones. */
export async function closeStorage({ storage }: LocalAccount): Promise<void> {
  await storage.flushWrites().catch(console.error);
  storage.stopWrites();
}

function listSyncedKeys(storage: AccountStorage): string[] {
  const keptKeys = new Set([
    ...listUnsyncedKeys(storage),
    ...Object.values({ ...UNFINISHED_WORK_KEYS, ...DEVICE_SETTING_KEYS }),
  ]);
  return storage.listKeys('').filter((key) => !keptKeys.has(key));
}

/** For a server that was restored from a backup: queues every entity again and removes every cache. */
export function resetSyncedData(storage: AccountStorage): void {
  requeueSyncedRecords(storage);
  for (const key of listSyncedKeys(storage)) void storage.removeValue(key);
}

/** Removes what the server can restore. Drafts, unsynced entities, their files and settings stay. */
export async function removeSyncedData(
  account: LocalAccount,
  draftFileNames: readonly string[] = [],
): Promise<void> {
  const { storage, outbox } = account;
  await Promise.all(listSyncedKeys(storage).map(storage.removeValue));
  // The freed space gives an unsynced entity whose write failed a last chance.
  await closeStorage(account);
  // Until a recovery has ended, the device can hold the only copy of a workout or a selfie.
  const isRecovering = listUnsyncedKeys(storage).includes(getRecordKey(HISTORY_RECOVERY));
  await deleteFilesExcept(
    account,
    isRecovering
      ? await account.fileStore.listFileNames()
      : [...outbox.listFileNames(), ...draftFileNames],
  );
  if (!isRecovering) await account.replica.eraseReplica();
}

/** Also works after `removeSyncedData`. */
export async function removeAllData(account: LocalAccount): Promise<void> {
  account.storage.stopWrites();
  await eraseAccountStorage(account.keyValueStorage, account.userId);
  await deleteFilesExcept(account, []);
  await account.replica.eraseReplica();
}
