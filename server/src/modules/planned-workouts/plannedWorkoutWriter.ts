/** The lock on its thread orders every write to a planned workout, and fixes the recipients of its events. */
import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import type { Transaction } from '../../infrastructure/database/transaction';
import * as repository from './repository';

export interface LockedPlannedWorkout {
  plannedWorkout: PlannedWorkout;
  memberIds: string[];
}

export async function writePlannedWorkout(
  { database, emitEvent }: Transaction,
  { plannedWorkout: stored, memberIds }: { plannedWorkout?: PlannedWorkout; memberIds: string[] },
  changed: PlannedWorkout,
): Promise<PlannedWorkout> {
  const plannedWorkout = { ...changed, revision: changed.revision + 1 };
  await repository.savePlannedWorkout(database, plannedWorkout, stored?.answers ?? []);
  emitEvent(memberIds, 'planned-workout:update', plannedWorkout);
  return plannedWorkout;
}

export async function deletePlannedWorkouts(
  { database, emitEvent }: Transaction,
  memberIds: readonly string[],
  plannedWorkouts: readonly PlannedWorkout[],
): Promise<void> {
  const ids = plannedWorkouts.map(({ id }) => id);
  if (ids.length > 0) await repository.deletePlannedWorkouts(database, ids);
  for (const plannedWorkoutId of ids)
    emitEvent(memberIds, 'planned-workout:delete', { plannedWorkoutId });
}
