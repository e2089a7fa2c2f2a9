import { weekRoutes, weekStatusSchema, type WeekStatus } from '@rackmates/core/models/weeks';
import { z } from 'zod';
import { getServices } from '../../services/appServices';
import { ignoreNotFound } from '../../services/requestErrors';
import { selectLatestRevision } from '../../utils/revisions';
import { createAccountStore } from '../account/accountStore';
import { crewsQuery, getCrews } from '../crews/crewsStore';
import { defineWorkingSetQuery, useWorkingSet } from '../sync/workingSetQuery';

/** `statuses` is keyed by crew id. */
const createWeeksSchema = () => z.object({ statuses: z.record(z.string(), weekStatusSchema) });
type Weeks = z.infer<ReturnType<typeof createWeeksSchema>>;

const NO_WEEKS: Weeks = { statuses: {} };

function addStatus({ statuses }: Weeks, status: WeekStatus): Weeks {
  const { crewId } = status;
  return { statuses: { ...statuses, [crewId]: selectLatestRevision(statuses[crewId], status) } };
}

async function fetchWeeks(): Promise<Weeks> {
  const { apiClient } = getServices();
  const statuses = await Promise.all(
    getCrews().map(({ id }) =>
      apiClient
        .callRoute(weekRoutes.getWeekStatus, { params: { crewId: id } })
        .catch(ignoreNotFound),
    ),
  );
  const weeks = statuses.filter((status) => status !== null).reduce(addStatus, NO_WEEKS);
  // A crew that arrived during the requests keeps its status.
  return { statuses: { ...weeksQuery.getData().statuses, ...weeks.statuses } };
}

export const weeksQuery = defineWorkingSetQuery<Weeks>({
  storageKey: 'weeks',
  getSchema: createWeeksSchema,
  emptyData: NO_WEEKS,
  selectFromBootstrap: ({ weeks }) => weeks.statuses.reduce(addStatus, NO_WEEKS),
  fetchData: fetchWeeks,
});

const useSelectedCrewStore = createAccountStore<{ selectedCrewId: string | null }>(
  { selectedCrewId: null },
  { key: 'selectedCrew', getSchema: () => z.object({ selectedCrewId: z.string().nullable() }) },
);

/** Returns the last selected crew while the user is in it, else their first; `null` without a crew. */
export function useSelectedCrewId(): string | null {
  const selectedCrewId = useSelectedCrewStore((state) => state.selectedCrewId);
  return useWorkingSet(
    crewsQuery,
    ({ crews }) => (crews.find(({ id }) => id === selectedCrewId) ?? crews[0])?.id ?? null,
  );
}

export function selectCrew(crewId: string): void {
  useSelectedCrewStore.setState({ selectedCrewId: crewId });
}

export function applyWeekStatus(status: WeekStatus): void {
  weeksQuery.updateData((weeks) => addStatus(weeks, status));
}

export async function updateWeeklyGoal(crewId: string, weeklyGoal: number): Promise<void> {
  const input = { params: { crewId }, body: { weeklyGoal } };
  await weeksQuery.applyMutation(
    getServices().apiClient.callRoute(weekRoutes.updateWeeklyGoal, input),
    addStatus,
  );
}
