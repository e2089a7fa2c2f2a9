import type { AccountSession } from '../account/accountSession';
import { onBlockedUsersChange } from '../safety/blockedUsersStore';
import { storeRemovedWorkouts } from './attendedChanges';
import { startDeviceEntries } from './deviceEntries';
import {
  plannedWorkoutsQuery,
  refreshVisibleWorkouts,
  removePlannedWorkout,
  upsertPlannedWorkout,
  usePlannedWorkoutsStore,
  useQueuedAnswersStore,
} from './plannedWorkoutsStore';

export function startPlannedWorkouts(session: AccountSession): void {
  plannedWorkoutsQuery.followBootstraps(session);
  session.onServerEvent('planned-workout:update', (plannedWorkout) =>
    plannedWorkoutsQuery.updateData((list) => upsertPlannedWorkout(list, plannedWorkout)),
  );
  session.onServerEvent('planned-workout:delete', ({ plannedWorkoutId }) =>
    plannedWorkoutsQuery.updateData((list) => removePlannedWorkout(list, plannedWorkoutId)),
  );
  const handleChange = (): void => refreshVisibleWorkouts(session.userId);
  session.onStop(plannedWorkoutsQuery.subscribe(handleChange));
  session.onStop(useQueuedAnswersStore.subscribe(handleChange));
  session.onStop(onBlockedUsersChange(handleChange));
  handleChange();
  session.onStop(
    usePlannedWorkoutsStore.subscribe((_, previous) =>
      storeRemovedWorkouts(previous.plannedWorkouts),
    ),
  );
  startDeviceEntries(session);
}
