import { profileRoutes } from '@rackmates/core/models/profiles';
import { isEqualJson } from '@rackmates/core/rules/structure';
import type { ApiClient } from '../apiClient';
import type { HistoryReplica } from './historyReplica';
import { replaceRows } from './statements';

/** Stores who the user trained with, which their own workouts do not say. */
export async function downloadPartners(
  replica: HistoryReplica,
  apiClient: ApiClient,
): Promise<void> {
  const rows = await apiClient.callRoute(profileRoutes.listPartnerMonths);
  await replica.runWrite(async ({ database }) => {
    const storedRows = await database
      .selectFrom('partnerMonths')
      .selectAll()
      .orderBy('startDate', 'desc')
      .orderBy('userId')
      .execute();
    if (isEqualJson(storedRows, rows)) return false;
    await database.deleteFrom('partnerMonths').execute();
    await replaceRows(database, 'partnerMonths', rows);
    return true;
  });
}
