import { eraseAccountStorage, type AccountStorage } from './accountStorage';
import type { FileStore } from './device/fileStore';
import type { KeyValueStorage } from './device/keyValueStorage';
import type { Outbox } from './outbox/outbox';
import { listUnsyncedKeys } from './outbox/recordStorage';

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
  goalReminder: 'goalReminder',
  notificationPrompt: 'notificationPrompt',
  planScan: 'planScan',
  watch: 'watch',
};

export interface LocalAccount {
  userId: string;
  storage: AccountStorage;
  outbox: Outbox;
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

/** Removes what the server can restore. Drafts, unsynced entities, their files and settings stay. */
export async function removeSyncedData(
  account: LocalAccount,
  draftFileNames: readonly string[] = [],
): Promise<void> {
  const { storage, outbox } = account;
  const keptKeys = new Set([
    ...listUnsyncedKeys(storage),
    ...Object.values({ ...UNFINISHED_WORK_KEYS, ...DEVICE_SETTING_KEYS }),
  ]);
  const keys = storage.listKeys('').filter((key) => !keptKeys.has(key));
  await Promise.all(keys.map(storage.removeValue));
  // The freed space gives an unsynced entity whose write failed a last chance.
  await closeStorage(account);
  await deleteFilesExcept(account, [...outbox.listFileNames(), ...draftFileNames]);
}

/** Also works after `removeSyncedData`. */
export async function removeAllData(account: LocalAccount): Promise<void> {
  account.storage.stopWrites();
  await eraseAccountStorage(account.keyValueStorage, account.userId);
  await deleteFilesExcept(account, []);
}
