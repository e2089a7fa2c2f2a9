import type { AccountSession } from '../account/accountSession';
import { onBlockedUsersChange } from '../safety/blockedUsersStore';
import { startDeviceEntries } from './deviceEntries';
import {
  plannedWorkoutsQuery,
  refreshVisibleWorkouts,
  removePlannedWorkout,
  upsertPlannedWorkout,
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
  startDeviceEntries(session);
}
