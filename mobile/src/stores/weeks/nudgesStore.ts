import {
  nudgeRoutes,
  recentNudgesSchema,
  type Nudge,
  type RecentNudges,
} from '@rackmates/core/models/nudges';
import { getServices } from '../../services/appServices';
import { defineWorkingSetQuery, useWorkingSet } from '../sync/workingSetQuery';

const NO_NUDGES: RecentNudges = { nudges: [] };

export const nudgesQuery = defineWorkingSetQuery<RecentNudges>({
  storageKey: 'nudges',
  getSchema: () => recentNudgesSchema,
  emptyData: NO_NUDGES,
  selectFromBootstrap: ({ nudges }) => nudges ?? NO_NUDGES,
  fetchData: () => getServices().apiClient.callRoute(nudgeRoutes.listNudges),
});

function addNudge({ nudges }: RecentNudges, nudge: Nudge): RecentNudges {
  return {
    nudges: [...nudges.filter(({ recipientId }) => recipientId !== nudge.recipientId), nudge],
  };
}

export function applyNudge(nudge: Nudge): void {
  nudgesQuery.updateData((data) => addNudge(data, nudge));
}

export function useLatestNudgeTime(userId: string): number | undefined {
  return useWorkingSet(
    nudgesQuery,
    ({ nudges }) => nudges.find(({ recipientId }) => recipientId === userId)?.sentAt,
  );
}

export async function nudgeMember(crewId: string, userId: string): Promise<void> {
  await nudgesQuery.applyMutation(
    getServices().apiClient.callRoute(nudgeRoutes.nudgeMember, { params: { crewId, userId } }),
    addNudge,
  );
}
