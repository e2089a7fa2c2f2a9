import { rackRoutes, type RackLifter } from '@rackmates/core/models/racks';
import type { Workout } from '@rackmates/core/models/workouts';
import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import type { RackContext } from '@rackmates/core/rules/rack/rackEditing';
import { useShallow } from 'zustand/shallow';
import { getNow, getServices } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';
import { getCurrentUser } from '../account/authStore';
import { getExercise } from '../exercises/exercisesStore';

interface RackState {
  /** The other lifters. They stay while the device is offline, so that the rack keeps working. */
  liftersByUserId: Readonly<Record<string, RackLifter>>;
}

export const useRackStore = createAccountStore<RackState>({ liftersByUserId: {} });

const selectPartners = ({ liftersByUserId }: RackState, groupId: string): RackLifter[] =>
  Object.values(liftersByUserId).filter((lifter) => lifter.groupId === groupId);

export function useRackPartners(groupId: string): RackLifter[] {
  return useRackStore(useShallow((state) => selectPartners(state, groupId)));
}

export function createRackContext(workout: Workout): RackContext {
  const partners = selectPartners(useRackStore.getState(), getWorkoutGroupId(workout));
  return { userId: getCurrentUser().id, partners, getExercise, now: getNow() };
}

/** Of one workout the higher revision applies, and of one user's two the later activity. */
function addLifter(state: RackState, lifter: RackLifter): RackState {
  const storedLifter = state.liftersByUserId[lifter.userId];
  const version = storedLifter?.workoutId === lifter.workoutId ? 'revision' : 'lastActivityAt';
  if (storedLifter && lifter[version] < storedLifter[version]) return state;
  return { liftersByUserId: { ...state.liftersByUserId, [lifter.userId]: lifter } };
}

export function applyRackLifter(lifter: RackLifter): void {
  useRackStore.setState((state) => addLifter(state, lifter));
}

/** Replaces the lifters that were held when the request began, and keeps those from later events. */
export async function refreshRack(groupId: string): Promise<void> {
  const { apiClient, credentials } = getServices();
  const token = credentials.getToken();
  const previousLifters = useRackStore.getState().liftersByUserId;
  const { lifters } = await apiClient.callRoute(rackRoutes.listRackLifters, {
    params: { groupId },
  });
  if (token !== credentials.getToken()) return;
  const laterLifters = Object.values(useRackStore.getState().liftersByUserId).filter(
    (lifter) => lifter !== previousLifters[lifter.userId],
  );
  useRackStore.setState([...lifters, ...laterLifters].reduce(addLifter, { liftersByUserId: {} }));
}
