import { cheerRoutes, type Cheer } from '@rackmates/core/models/cheers';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';

interface CheersState {
  /** Those that the user sent and received. */
  cheers: readonly Cheer[];
  /** The time of the latest received cheer that has been shown. */
  shownUntil: number;
}

const MAX_CHEERS = 100;

export const useCheersStore = createAccountStore<CheersState>({ cheers: [], shownUntil: 0 });

/** A cheer arrives as an event, as a response and with each fetch of the live workouts. */
export function applyCheer(cheer: Cheer): void {
  const { cheers } = useCheersStore.getState();
  const isKnown = cheers.some(
    ({ workoutId, senderId, cheeredAt }) =>
      workoutId === cheer.workoutId && senderId === cheer.senderId && cheeredAt >= cheer.cheeredAt,
  );
  if (!isKnown) useCheersStore.setState({ cheers: [...cheers, cheer].slice(-MAX_CHEERS) });
}

export async function sendCheer(workoutId: string): Promise<void> {
  const { apiClient } = getServices();
  applyCheer(await apiClient.callRoute(cheerRoutes.cheerWorkout, { params: { workoutId } }));
}
