import type { KeyValueStorage } from '@rackmates/mobile/src/services/device/keyValueStorage';

/** Device storage over `textsByKey`, which a test can inspect or hand to a restarted client. */
export function createMemoryStorage(textsByKey = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...textsByKey.keys()],
    getItem: async (key) => textsByKey.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, textsByKey.get(key) ?? null]),
    setItem: async (key, text) => void textsByKey.set(key, text),
    removeItem: async (key) => void textsByKey.delete(key),
  };
}
