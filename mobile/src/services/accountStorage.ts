import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { computeRetryDelayMs } from './backoff';
import type { KeyValueStorage } from './device/keyValueStorage';
import type { GetRetryDelayMs } from './retryingTask';
import { decodeStoredValue, encodeStoredValue } from './storageFormat';
import { createStorageWriter, type StorageWriter } from './storageWriter';

export interface StorageStatus {
  hasFailedWrites: boolean;
  unreadableCount: number;
}

/** One user's stored values. They are loaded once, and each is validated when it is read. */
export interface AccountStorage extends Omit<StorageWriter, 'writeText'> {
  /** An unreadable value reads as `undefined`. Unless it is a cache, it is reported and kept. */
  readValue: <Value>(key: string, schema: z.ZodType<Value>) => Value | undefined;
  /** Never rejects: a failed write is reported and retried. */
  writeValue: (key: string, value: unknown) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
  listKeys: (keyPrefix: string) => string[];
  discardUnreadableValues: () => Promise<void>;
  statusStore: StoreApi<StorageStatus>;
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
  /^(thread:.*|query:.*|blockedUsers|crewRemovals|crews|inventory|lastTime|notificationLog|recentCards|records|weeks)$/;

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
  getRetryDelayMs: GetRetryDelayMs = computeRetryDelayMs,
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

  function readValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const text = entriesByKey.get(key)?.text;
    const value = text ? decodeStoredValue(key, text, schema) : undefined;
    if (value === undefined) markUnreadable(key);
    return value;
  }

  function replaceText(key: string, text: string | null): Promise<void> {
    if (!entriesByKey.get(key)?.isVerified) readValue(key, z.unknown());
    const deviceKey =
      entriesByKey.get(key)?.deviceKey ?? nextDeviceKeys.get(key) ?? accountPrefix + key;
    if (text === null) entriesByKey.delete(key);
    else entriesByKey.set(key, { deviceKey, text, isVerified: true });
    return writeText(deviceKey, text);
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
    writeValue: (key, value) => replaceText(key, encodeStoredValue(value)),
    removeValue: (key) => replaceText(key, null),
    listKeys: (keyPrefix) => [...entriesByKey.keys()].filter((key) => key.startsWith(keyPrefix)),
    async discardUnreadableValues() {
      const removals = unreadableDeviceKeys.splice(0).map((key) => writeText(key, null));
      statusStore.setState({ unreadableCount: 0 });
      await Promise.all(removals);
    },
  };
}
