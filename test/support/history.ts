import { randomUUID } from 'node:crypto';
import { buildImportBatches } from '@rackmates/core/import/historyBatches';
import { parseHistoryCsv } from '@rackmates/core/import/historyParser';
import { importRoutes, type HistoryImport } from '@rackmates/core/models/imports';
import { profileRoutes, type Profile } from '@rackmates/core/models/profiles';
import type { TestUser } from './testUser';

/** Uploads a history file through the API as the app does, with kg as the default unit. */
export async function importHistory(
  user: TestUser,
  csvText: string,
  importId: string = randomUUID(),
): Promise<HistoryImport> {
  const history = parseHistoryCsv(csvText, { defaultUnit: 'kg', timeZone: user.timeZone });
  const exercises = history.exercises.map(({ exerciseId, draft }) => exerciseId ?? draft);
  let result: HistoryImport | undefined;
  for (const batch of buildImportBatches(history.workouts, exercises)) {
    result = await user.request(importRoutes.importBatch, {
      params: { importId },
      body: { ...batch, fileName: 'history.csv', source: history.source },
    });
  }
  if (!result) throw new Error('csvText contains no workout');
  return result;
}

export function getProfile(viewer: TestUser, userId: string = viewer.id): Promise<Profile> {
  return viewer.request(profileRoutes.getProfile, { params: { userId } });
}
