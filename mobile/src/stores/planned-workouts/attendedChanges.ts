import type { Message } from '@rackmates/core/models/messages';
import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import { isAffectedByChange } from '@rackmates/core/rules/plannedWorkouts/announcements';
import { getNow } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';
import { findPlannedWorkout } from './plannedWorkoutsStore';

/** The last state of each removed workout by id, since a cancellation's message arrives after the removal. */
const removedWorkoutsStore = createAccountStore<Record<string, PlannedWorkout>>({});

export function storeRemovedWorkouts(previousWorkouts: readonly PlannedWorkout[]): void {
  for (const previous of previousWorkouts) {
    if (!findPlannedWorkout(previous.id))
      removedWorkoutsStore.setState({ [previous.id]: previous });
  }
}

/** Whether `message` announces a change to a workout that the user is in for. */
export function announcesAttendedChange({ attachment }: Message, userId: string): boolean {
  if (attachment?.type !== 'plannedWorkout') return false;
  const { plannedWorkoutId } = attachment;
  const plannedWorkout =
    findPlannedWorkout(plannedWorkoutId) ?? removedWorkoutsStore.getState()[plannedWorkoutId];
  return (
    plannedWorkout !== undefined && isAffectedByChange(plannedWorkout, attachment, userId, getNow())
  );
}
