import type { AccountStorage } from './accountStorage';
import type { FileStore } from './device/fileStore';
import type { Outbox } from './outbox/outbox';
import { listUnsyncedKeys } from './outbox/recordStorage';

interface LocalAccount {
  userId: string;
  storage: AccountStorage;
  outbox: Outbox;
  fileStore: Pick<FileStore, 'listFileNames' | 'deleteFile'>;
}

async function removeDataExcept(
  { userId, storage, fileStore }: LocalAccount,
  keptKeys: readonly string[],
  keptFileNames: readonly string[],
): Promise<void> {
  const keys = storage.listKeys('').filter((key) => !keptKeys.includes(key));
  await Promise.all(keys.map(storage.removeValue));
  await storage.flushWrites().finally(storage.stopWrites);
  const fileNames = (await fileStore.listFileNames()).filter(
    (fileName) => fileName.startsWith(userId) && !keptFileNames.includes(fileName),
  );
  await Promise.all(fileNames.map((fileName) => fileStore.deleteFile(fileName)));
}

/** Removes what the server can restore. Unsynced entities, their files and unreadable values stay. */
export function removeSyncedData(account: LocalAccount): Promise<void> {
  const { storage, outbox } = account;
  return removeDataExcept(account, listUnsyncedKeys(storage), outbox.listFileNames());
}

export async function removeAllData(account: LocalAccount): Promise<void> {
  const { storage } = account;
  // Removal sets a damaged value aside instead of erasing it, so the discard has to follow it.
  await Promise.all(storage.listKeys('').map(storage.removeValue));
  await storage.discardUnreadableValues();
  await removeDataExcept(account, [], []);
}
