import { eraseAccountStorage, type AccountStorage } from './accountStorage';
import type { FileStore } from './device/fileStore';
import type { KeyValueStorage } from './device/keyValueStorage';
import type { Outbox } from './outbox/outbox';
import { listUnsyncedKeys } from './outbox/recordStorage';

/** The stores outside the outbox that hold work which exists nowhere else. */
export const UNFINISHED_WORK_KEYS = {
  healthWrites: 'healthWrites',
  messageDrafts: 'messageDrafts',
  planDraft: 'planDraft',
  planText: 'planText',
  workoutDrafts: 'workoutDrafts',
};

export interface LocalAccount {
  userId: string;
  storage: AccountStorage;
  outbox: Outbox;
  keyValueStorage: KeyValueStorage;
  fileStore: Pick<FileStore, 'listFileNames' | 'deleteFile'>;
}

async function deleteFilesExcept(
  { userId, fileStore }: LocalAccount,
  keptFileNames: readonly string[],
): Promise<void> {
  const fileNames = (await fileStore.listFileNames()).filter(
    (fileName) => fileName.startsWith(userId) && !keptFileNames.includes(fileName),
  );
  await Promise.all(fileNames.map((fileName) => fileStore.deleteFile(fileName)));
}

/** Removes what the server can restore. Unsynced entities, their files and unreadable values stay. */
export async function removeSyncedData(
  account: LocalAccount,
  extraKeptKeys: readonly string[] = [],
): Promise<void> {
  const { storage, outbox } = account;
  const keptKeys = new Set([...listUnsyncedKeys(storage), ...extraKeptKeys]);
  const keys = storage.listKeys('').filter((key) => !keptKeys.has(key));
  await Promise.all(keys.map(storage.removeValue));
  // The freed space gives an unsynced entity whose write failed a last chance.
  await storage.flushWrites().catch(console.error);
  storage.stopWrites();
  await deleteFilesExcept(account, outbox.listFileNames());
}

/** Also works after `removeSyncedData`. */
export async function removeAllData(account: LocalAccount): Promise<void> {
  account.storage.stopWrites();
  await eraseAccountStorage(account.keyValueStorage, account.userId);
  await deleteFilesExcept(account, []);
}
