import { crewRemovalSchema, type CrewRemoval } from '@rackmates/core/models/crews';
import { z } from 'zod';
import { createAccountStore } from '../account/accountStore';
import { syncNotificationGroup } from '../notifications/notificationLog';
import { useBootstrapStore } from '../sync/bootstrapStore';

const createStateSchema = () =>
  z.object({
    removals: z.array(crewRemovalSchema),
    dismissedIds: z.array(z.string()),
  });

/** The crews that recently removed the user. */
export const useCrewRemovalsStore = createAccountStore<
  z.infer<ReturnType<typeof createStateSchema>>
>({ removals: [], dismissedIds: [] }, { key: 'crewRemovals', getSchema: createStateSchema });

export function getRemovalId({ crewId, removedAt }: CrewRemoval): string {
  return `removal:${crewId}:${removedAt}`;
}

export function replaceCrewRemovals(removals: CrewRemoval[]): void {
  if (removals.length + useCrewRemovalsStore.getState().removals.length === 0) return;
  const ids = removals.map(getRemovalId);
  useCrewRemovalsStore.setState(({ dismissedIds }) => ({
    removals,
    dismissedIds: dismissedIds.filter((id) => ids.includes(id)),
  }));
  const notifications = removals.map((removal) => ({
    id: getRemovalId(removal),
    title: removal.crewName,
    body: 'The owner removed you from this crew.',
    path: 'crews',
  }));
  // A removal that precedes the sign-in is not news.
  syncNotificationGroup('crewRemovals', notifications, {
    isEnabled: useBootstrapStore.getState().hasLoaded,
  });
}

export function addCrewRemoval(removal: CrewRemoval): void {
  const { removals } = useCrewRemovalsStore.getState();
  replaceCrewRemovals([removal, ...removals.filter(({ crewId }) => crewId !== removal.crewId)]);
}

export function dismissCrewRemoval(removal: CrewRemoval): void {
  useCrewRemovalsStore.setState(({ dismissedIds }) => ({
    dismissedIds: [...dismissedIds, getRemovalId(removal)],
  }));
}
