import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { computeRetryDelayMs } from './backoff';
import type { KeyValueStorage } from './device/keyValueStorage';
import type { GetRetryDelayMs } from './retryingTask';
import {
  decodeOwnValue,
  decodeStoredValue,
  encodeStoredValue,
  type GetSchema,
} from './storageFormat';
import { createStorageWriter, type StorageWriter } from './storageWriter';

export interface StorageStatus {
  hasFailedWrites: boolean;
  unreadableCount: number;
}

/** One user's stored values, loaded once. A read validates any value that this build did not write. */
export interface AccountStorage extends Omit<StorageWriter, 'writeText'> {
  /** An unreadable value reads as `undefined`. Unless it is a cache, it is reported and kept. */
  readValue: <Value>(key: string, getSchema: GetSchema<Value>) => Value | undefined;
  /** Never rejects: a failed write is reported and retried. */
  writeValue: (key: string, value: unknown) => Promise<void>;
  /** As `readValue`, with a schema that covers only some fields. The others stay unvalidated. */
  readPartialValue: AccountStorage['readValue'];
  /** As `writeValue`, for a value with unvalidated fields. The next `readValue` validates it. */
  writePartialValue: AccountStorage['writeValue'];
  removeValue: (key: string) => Promise<void>;
  listKeys: (keyPrefix: string) => string[];
  discardUnreadableValues: () => Promise<void>;
  statusStore: StoreApi<StorageStatus>;
}

interface StorageOptions {
  /** See `AppServices.buildId`. */
  buildId?: string;
  getRetryDelayMs?: GetRetryDelayMs;
}

interface StoredEntry {
  /** The key in device storage. One `~` is appended for each unreadable value that it must not overwrite. */
  deviceKey: string;
  /** `null` when the device failed to read it. */
  text: string | null;
  isVerified: boolean;
}

/** Copies of server data that the next bootstrap replaces, so an unreadable one is discarded. */
const CACHE_KEY_PATTERN =
  /^(thread:.*|query:.*|blockedUsers|crewRemovals|crews|inventory|invitations|lastTime|notificationLog|recentCards|records|weeks)$/;

const getAccountPrefix = (userId: string): string => `${userId}:`;

async function listDeviceKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getAccountPrefix(userId)));
}

/** Removes every value of the user, unreadable ones included. */
export async function eraseAccountStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const deviceKeys = await listDeviceKeys(storage, userId);
  await Promise.all(deviceKeys.map((key) => storage.removeItem(key)));
}

async function loadEntries(storage: KeyValueStorage, userId: string): Promise<StoredEntry[]> {
  const deviceKeys = await listDeviceKeys(storage, userId);
  const readPair = async (key: string) =>
    [key, await storage.getItem(key).catch(() => null)] as const;
  // On Android one oversized value fails the whole batch.
  const pairs = await storage
    .multiGet(deviceKeys)
    .catch(() => Promise.all(deviceKeys.map(readPair)));
  return pairs
    .map(([deviceKey, text]) => ({ deviceKey, text, isVerified: false }))
    .sort((left, right) => left.deviceKey.length - right.deviceKey.length);
}

export async function openAccountStorage(
  storage: KeyValueStorage,
  userId: string,
  { buildId, getRetryDelayMs = computeRetryDelayMs }: StorageOptions = {},
): Promise<AccountStorage> {
  const accountPrefix = getAccountPrefix(userId);
  const entriesByKey = new Map<string, StoredEntry>();
  const nextDeviceKeys = new Map<string, string>();
  const unreadableDeviceKeys: string[] = [];
  const statusStore = createStore<StorageStatus>(() => ({
    hasFailedWrites: false,
    unreadableCount: 0,
  }));
  const { writeText, ...writerControls } = createStorageWriter(
    storage,
    (hasFailedWrites) => statusStore.setState({ hasFailedWrites }),
    getRetryDelayMs,
  );

  function markUnreadable(key: string): void {
    const entry = entriesByKey.get(key);
    if (!entry) return;
    entriesByKey.delete(key);
    if (CACHE_KEY_PATTERN.test(key)) return void writeText(entry.deviceKey, null);
    nextDeviceKeys.set(key, `${entry.deviceKey}~`);
    statusStore.setState({ unreadableCount: unreadableDeviceKeys.push(entry.deviceKey) });
  }

  function decodeEntry<Value>(
    key: string,
    getSchema: GetSchema<Value>,
  ): { value: Value | undefined; isOwn: boolean } {
    const entry = entriesByKey.get(key);
    let value = entry?.text ? (decodeOwnValue(entry.text, buildId) as Value) : undefined;
    const isOwn = value !== undefined;
    if (entry?.text && !isOwn) value = decodeStoredValue(key, entry.text, getSchema());
    if (entry && value !== undefined) entry.isVerified = true;
    else markUnreadable(key);
    return { value, isOwn };
  }

  function readValue<Value>(key: string, getSchema: GetSchema<Value>): Value | undefined {
    const { value, isOwn } = decodeEntry(key, getSchema);
    // The next start need not validate it again.
    if (buildId && value !== undefined && !isOwn) void writeValue(key, value);
    return value;
  }

  function replaceText(key: string, text: string | null): Promise<void> {
    if (!entriesByKey.get(key)?.isVerified) decodeEntry(key, () => z.unknown());
    const deviceKey =
      entriesByKey.get(key)?.deviceKey ?? nextDeviceKeys.get(key) ?? accountPrefix + key;
    if (text === null) entriesByKey.delete(key);
    else entriesByKey.set(key, { deviceKey, text, isVerified: true });
    return writeText(deviceKey, text);
  }

  function writeValue(key: string, value: unknown): Promise<void> {
    return replaceText(key, encodeStoredValue(value, buildId));
  }

  for (const entry of await loadEntries(storage, userId)) {
    const key = entry.deviceKey.slice(accountPrefix.length).replace(/~+$/, '');
    markUnreadable(key);
    entriesByKey.set(key, entry);
  }

  return {
    ...writerControls,
    statusStore,
    readValue,
    readPartialValue: (key, getSchema) => decodeEntry(key, getSchema).value,
    writeValue,
    writePartialValue: (key, value) => replaceText(key, encodeStoredValue(value)),
    removeValue: (key) => replaceText(key, null),
    listKeys: (keyPrefix) => [...entriesByKey.keys()].filter((key) => key.startsWith(keyPrefix)),
    async discardUnreadableValues() {
      const removals = unreadableDeviceKeys.splice(0).map((key) => writeText(key, null));
      statusStore.setState({ unreadableCount: 0 });
      await Promise.all(removals);
    },
  };
}
