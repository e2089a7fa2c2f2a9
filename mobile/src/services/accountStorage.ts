import type { z } from 'zod';
import type { KeyValueStorage } from './device/keyValueStorage';

const SCHEMA_VERSION = 1;

/** One user's stored values. They are loaded once, and each is validated when it is first read. */
export interface AccountStorage {
  readValue: <Value>(key: string, schema: z.ZodType<Value>) => Value | undefined;
  writeValue: (key: string, value: unknown) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
  listKeys: (keyPrefix: string) => string[];
}

// PLACEHOLDER(sync): keep and report unreadable values; report and retry failed writes.
export async function openAccountStorage(
  storage: KeyValueStorage,
  userId: string,
): Promise<AccountStorage> {
  const accountPrefix = `${userId}:`;
  const storedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(accountPrefix));
  const textsByKey = new Map(
    (await storage.multiGet(storedKeys)).map(([key, text]) => [
      key.slice(accountPrefix.length),
      text,
    ]),
  );
  return {
    readValue(key, schema) {
      const text = textsByKey.get(key);
      return text
        ? schema.safeParse((JSON.parse(text) as { value: unknown }).value).data
        : undefined;
    },
    writeValue(key, value) {
      const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
      textsByKey.set(key, text);
      return storage.setItem(accountPrefix + key, text);
    },
    removeValue(key) {
      textsByKey.delete(key);
      return storage.removeItem(accountPrefix + key);
    },
    listKeys: (keyPrefix) => [...textsByKey.keys()].filter((key) => key.startsWith(keyPrefix)),
  };
}
