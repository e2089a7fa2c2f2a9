import { weekRoutes, weekStatusSchema, type WeekStatus } from '@rackmates/core/models/weeks';
import { z } from 'zod';
import { getServices } from '../../services/appServices';
import { omitKey } from '../../utils/omitKey';
import { createAccountStore } from '../account/accountStore';
import { getCurrentUser } from '../account/authStore';
import { useCrewsStore } from '../crews/crewsStore';

const weeksStateSchema = z.object({
  /** By crew id. */
  statuses: z.record(z.string(), weekStatusSchema),
  selectedCrewId: z.string().nullable(),
});

export const useWeeksStore = createAccountStore<z.infer<typeof weeksStateSchema>>(
  { statuses: {}, selectedCrewId: null },
  { key: 'weeks', schema: weeksStateSchema },
);

/** Returns the last selected crew while the user is in it, else their first; `null` without a crew. */
export function useSelectedCrewId(): string | null {
  const selectedCrewId = useWeeksStore((state) => state.selectedCrewId);
  return useCrewsStore(
    ({ crews }) => (crews.find(({ id }) => id === selectedCrewId) ?? crews[0])?.id ?? null,
  );
}

export function selectCrew(crewId: string): void {
  useWeeksStore.setState({ selectedCrewId: crewId });
}

/** Ignores a status that is no newer than the one held, or that was requested by another account. */
export function applyWeekStatus(status: WeekStatus): void {
  const { statuses } = useWeeksStore.getState();
  const isMember = status.members.some(({ userId }) => userId === getCurrentUser().id);
  if (isMember && status.revision > (statuses[status.crewId]?.revision ?? 0)) {
    useWeeksStore.setState({ statuses: { ...statuses, [status.crewId]: status } });
  }
}

export function removeWeekStatus(crewId: string): void {
  useWeeksStore.setState(({ statuses }) => ({
    statuses: omitKey(statuses, crewId),
  }));
}

export async function fetchWeekStatus(crewId: string): Promise<void> {
  const input = { params: { crewId } };
  applyWeekStatus(await getServices().apiClient.request(weekRoutes.getWeekStatus, input));
}

export async function updateWeeklyGoal(crewId: string, weeklyGoal: number): Promise<void> {
  const input = { params: { crewId }, body: { weeklyGoal } };
  applyWeekStatus(await getServices().apiClient.request(weekRoutes.updateWeeklyGoal, input));
}
