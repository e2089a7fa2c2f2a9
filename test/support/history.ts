import { randomUUID } from 'node:crypto';
import { buildImportBatches } from '@rackmates/core/import/historyBatches';
import { parseHistoryCsv } from '@rackmates/core/import/historyParser';
import { importRoutes, type HistoryImport, type ImportBatch } from '@rackmates/core/models/imports';
import { profileRoutes, type Profile } from '@rackmates/core/models/profiles';
import type { TestUser } from './testUser';

export function buildHistoryBatches(csvText: string, timeZone: string): ImportBatch[] {
  const history = parseHistoryCsv(csvText, { defaultUnit: 'kg', timeZone });
  const exercises = history.exercises.map(({ exerciseId, draft }) => exerciseId ?? draft);
  return buildImportBatches(history.workouts, exercises).map((batch) => ({
    ...batch,
    fileName: 'history.csv',
    source: history.source,
  }));
}

/** Uploads a history file through the API as the app does, with kg as the default unit. */
export async function importHistory(
  user: TestUser,
  csvText: string,
  importId: string = randomUUID(),
): Promise<HistoryImport> {
  let result: HistoryImport | undefined;
  for (const body of buildHistoryBatches(csvText, user.timeZone)) {
    result = await user.callRoute(importRoutes.importBatch, {
      params: { importId },
      body,
    });
  }
  if (!result) throw new Error('csvText contains no workout');
  return result;
}

export function getProfile(viewer: TestUser, userId: string = viewer.id): Promise<Profile> {
  return viewer.callRoute(profileRoutes.getProfile, { params: { userId } });
}
