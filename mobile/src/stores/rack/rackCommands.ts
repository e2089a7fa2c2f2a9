import type { RackEquipment } from '@rackmates/core/models/rackSharing';
import type { Workout } from '@rackmates/core/models/workouts';
import {
  chooseRackEquipment,
  joinRack,
  leaveRack,
  skipRackTurn,
  type RackContext,
} from '@rackmates/core/rules/rack/rackEditing';
import { createRackEquipment } from '@rackmates/core/rules/rack/rackLoading';
import { getCurrentUser } from '../account/authStore';
import { getCurrentGym } from '../gyms/gymsStore';
import { findActiveWorkout } from '../workout/activeWorkout';
import { saveWorkout } from '../workout/workoutsStore';
import { createRackContext } from './rackStore';

function editRack(
  workoutId: string,
  applyEdit: (workout: Workout, context: RackContext) => Workout,
): void {
  const workout = findActiveWorkout(workoutId);
  if (workout) saveWorkout(applyEdit(workout, createRackContext(workout)));
}

export function startRackSharing(workoutId: string): void {
  const equipment = createRackEquipment(getCurrentUser().unit, getCurrentGym());
  editRack(workoutId, (workout, context) => joinRack(workout, equipment, context));
}

export function stopRackSharing(workoutId: string): void {
  editRack(workoutId, leaveRack);
}

export function skipTurn(workoutId: string, skippedWorkoutId: string): void {
  editRack(workoutId, (workout, context) => skipRackTurn(workout, skippedWorkoutId, context));
}

export function saveRackEquipment(workoutId: string, equipment: RackEquipment): void {
  editRack(workoutId, (workout, context) => chooseRackEquipment(workout, equipment, context));
}
