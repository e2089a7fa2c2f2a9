import { z } from 'zod';
import type { AccountStorage } from './accountStorage';

const createWeeksVersion1Schema = () => z.object({ selectedCrewId: z.string().nullish() });

/** Moves data that an earlier format stored under another key. Shapes migrate in `storageFormat.ts`. */
export function migrateStorageKeys(storage: AccountStorage): void {
  if (storage.listKeys('selectedCrew').length > 0) return;
  const selectedCrewId = storage.readPartialValue(
    'weeks',
    createWeeksVersion1Schema,
  )?.selectedCrewId;
  if (selectedCrewId) void storage.writeValue('selectedCrew', { selectedCrewId });
}
