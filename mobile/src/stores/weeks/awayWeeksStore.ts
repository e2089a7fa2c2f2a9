import { awayWeekRoutes, awayWeeksSchema, type AwayWeeks } from '@rackmates/core/models/awayWeeks';
import { getServices } from '../../services/appServices';
import { defineWorkingSetQuery, useWorkingSet } from '../sync/workingSetQuery';

const NO_AWAY_WEEKS: AwayWeeks = { weekStarts: [] };

export const awayWeeksQuery = defineWorkingSetQuery<AwayWeeks>({
  storageKey: 'awayWeeks',
  getSchema: () => awayWeeksSchema,
  emptyData: NO_AWAY_WEEKS,
  selectFromBootstrap: ({ awayWeeks }) => awayWeeks ?? NO_AWAY_WEEKS,
  fetchData: () => getServices().apiClient.callRoute(awayWeekRoutes.listAwayWeeks),
});

export function useAwayWeekStarts(): string[] {
  return useWorkingSet(awayWeeksQuery, ({ weekStarts }) => weekStarts);
}

export async function setWeekAway(weekStart: string, isAway: boolean): Promise<void> {
  const route = isAway ? awayWeekRoutes.markAwayWeek : awayWeekRoutes.unmarkAwayWeek;
  // Applies only this week, since the responses for two weeks can arrive in either order.
  await awayWeeksQuery.applyMutation(
    getServices().apiClient.callRoute(route, { params: { weekStart } }),
    ({ weekStarts }) => {
      const otherWeekStarts = weekStarts.filter((candidate) => candidate !== weekStart);
      return { weekStarts: isAway ? [...otherWeekStarts, weekStart].sort() : otherWeekStarts };
    },
  );
}
