import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import type { Credentials } from './credentials';

const DATABASE_EPOCH_KEY = 'databaseEpoch';

interface EpochTracker {
  /** Returns '' until the first bootstrap. */
  getEpoch: () => string;
  setEpoch: (epoch: string) => void;
}

/** Remembers which server database the synced data came from, and names it in every request. */
export function createEpochTracker(
  storage: AccountStorage,
  credentials: Credentials,
): EpochTracker {
  let epoch = storage.readValue(DATABASE_EPOCH_KEY, () => z.string()) ?? '';
  credentials.setDatabaseEpoch(epoch);
  return {
    getEpoch: () => epoch,
    setEpoch(newEpoch) {
      if (epoch) return;
      epoch = newEpoch;
      credentials.setDatabaseEpoch(epoch);
      void storage.writeValue(DATABASE_EPOCH_KEY, epoch);
    },
  };
}
