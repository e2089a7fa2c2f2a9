import type { RackLifter } from '@rackmates/core/models/racks';
import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import { hasLiveWorkoutEnded, useLiveWorkoutsStore } from '../live/liveWorkoutsStore';
import { listActiveWorkouts } from '../workout/activeWorkout';
import { applyRackLifter, refreshRack, useRackStore } from './rackStore';

/** Sends no request unless the user is in a joined workout. */
export async function refreshActiveRack(): Promise<void> {
  const liveWorkouts = Object.values(useLiveWorkoutsStore.getState().workoutsByUserId);
  const workout = listActiveWorkouts().find(
    ({ id, joinedWorkoutId, rack }) =>
      rack !== undefined ||
      joinedWorkoutId !== null ||
      liveWorkouts.some(({ groupId }) => groupId === id),
  );
  if (workout) await refreshRack(getWorkoutGroupId(workout));
}

/** Ignores other racks, and an update that arrives after the end of its workout. */
export function applyRackUpdate(lifter: RackLifter): void {
  const isPartner = listActiveWorkouts().map(getWorkoutGroupId).includes(lifter.groupId);
  if (isPartner && !hasLiveWorkoutEnded(lifter.workoutId)) applyRackLifter(lifter);
}

/** Returns whether the workout was at the rack. Only a fetch tells if its plates are still on the bar. */
export function endRackLifter(userId: string, workoutId: string): boolean {
  const lifter = useRackStore.getState().liftersByUserId[userId];
  if (lifter?.workoutId !== workoutId) return false;
  applyRackLifter({ ...lifter, isSharing: false, nextSet: null });
  return true;
}
