import { z } from 'zod';
import { coalesceRuns } from '../../utils/coalesceRuns';
import type { AccountStorage } from '../accountStorage';

/** A notification or a calendar event that should exist. */
export interface DeviceEntry {
  key: string;
  /** The entry is written again whenever this changes. */
  fingerprint: string;
  /** After this time the entry is left as it is. */
  expiresAt: number;
  /** Receives the system's id of the previous version, and resolves that of the new one. */
  writeEntry: (systemId: string | undefined) => Promise<string>;
}

export interface EntryTarget {
  storageKey: string;
  listEntries: () => DeviceEntry[];
  isPermitted: () => Promise<boolean>;
  removeEntry: (systemId: string) => Promise<void>;
}

export interface EntryReconciler {
  /** Makes the system's entries match `listEntries`. What a failed run left undone, the next one does. */
  reconcileEntries: () => Promise<void>;
  /** Removes every unexpired entry, and writes no more. */
  stopReconciler: () => Promise<void>;
}

const createWrittenEntrySchema = () =>
  z.object({
    key: z.string(),
    fingerprint: z.string(),
    expiresAt: z.number(),
    systemId: z.string(),
  });

export function createEntryReconciler(
  { storageKey, listEntries, isPermitted, removeEntry }: EntryTarget,
  storage: Pick<AccountStorage, 'readValue' | 'writeValue' | 'removeValue'>,
  getNow: () => number,
): EntryReconciler {
  const storedEntries =
    storage.readValue(storageKey, () => z.array(createWrittenEntrySchema())) ?? [];
  const writtenByKey = new Map(storedEntries.map((entry) => [entry.key, entry]));
  let isStopped = false;

  async function storeEntries(): Promise<void> {
    if (isStopped) return;
    await (writtenByKey.size > 0
      ? storage.writeValue(storageKey, [...writtenByKey.values()])
      : storage.removeValue(storageKey));
  }

  const reconcileEntries = coalesceRuns(async () => {
    const entries = isStopped ? [] : listEntries();
    const obsoleteEntries = [...writtenByKey.values()].filter(
      ({ key }) => !entries.some((entry) => entry.key === key),
    );
    const changedEntries = entries.filter(
      ({ key, fingerprint }) => writtenByKey.get(key)?.fingerprint !== fingerprint,
    );
    if (obsoleteEntries.length + changedEntries.length === 0 || !(await isPermitted())) return;
    for (const { key, systemId, expiresAt } of obsoleteEntries) {
      if (expiresAt > getNow()) await removeEntry(systemId);
      writtenByKey.delete(key);
      await storeEntries();
    }
    for (const { writeEntry, ...entry } of changedEntries) {
      const systemId = await writeEntry(writtenByKey.get(entry.key)?.systemId);
      writtenByKey.set(entry.key, { ...entry, systemId });
      await storeEntries();
    }
  });

  return {
    reconcileEntries,
    stopReconciler() {
      isStopped = true;
      // Sign-out closes the storage before the removals have finished.
      void storage.removeValue(storageKey);
      return reconcileEntries();
    },
  };
}
