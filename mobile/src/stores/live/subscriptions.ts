import { getServices } from '../../services/appServices';
import { logUnexpectedError } from '../../services/requestErrors';
import { coalesceRuns } from '../../utils/coalesceRuns';
import type { AccountSession } from '../account/accountSession';
import { crewsQuery, getCrews } from '../crews/crewsStore';
import { applyRackUpdate, endRackLifter, refreshActiveRack } from '../rack/rackSync';
import { blockedUsersQuery, onBlockedUsersChange } from '../safety/blockedUsersStore';
import { onWorkoutChange } from '../workout/workoutsStore';
import { applyCheer } from './cheersStore';
import { copyAddedExercises } from './joinedWorkoutStore';
import {
  applyLiveWorkout,
  endLiveWorkout,
  hasLiveWorkoutEnded,
  refreshLiveWorkouts,
  useLiveWorkoutsStore,
} from './liveWorkoutsStore';

const getMembersKey = (): string =>
  getCrews()
    .flatMap(({ members }) => (members.length > 1 ? members.map(({ id }) => id) : []))
    .join();

export function startLiveWorkouts(session: AccountSession): void {
  const runRefresh = coalesceRuns(async () => {
    if (membersKey) await refreshLiveWorkouts();
    await refreshActiveRack();
  });
  const runCopy = coalesceRuns(copyAddedExercises);
  let membersKey = getMembersKey();

  function requestRefresh(): void {
    // After a failure, each lifter appears with their next set.
    if (getServices().socketClient.isConnected()) runRefresh().catch(() => undefined);
  }

  session.onServerEvent('live:update', (workout) => {
    // The update is late, or a block that ended the workout for this user has been removed.
    if (hasLiveWorkoutEnded(workout.id)) requestRefresh();
    else applyLiveWorkout(workout);
  });
  session.onServerEvent('live:end', ({ userId, workoutId }) => {
    endLiveWorkout(workoutId);
    if (endRackLifter(userId, workoutId)) requestRefresh();
  });
  session.onServerEvent('live:cheer', (cheer) => applyCheer(cheer));
  session.onServerEvent('rack:update', (lifter) => applyRackUpdate(lifter));
  session.onStop(
    onWorkoutChange(({ previous, current }) => {
      const isNew = !previous && current?.status === 'active';
      if (isNew && (current.joinedWorkoutId ?? current.rack)) requestRefresh();
    }),
  );
  session.onStop(onBlockedUsersChange(requestRefresh));
  // A block that is removed before this device has read it ends a workout, and changes only the revision.
  session.onStop(
    blockedUsersQuery.subscribe(({ revision }, previous) => {
      const hasEndedWorkout = useLiveWorkoutsStore.getState().endedWorkoutIds.length > 0;
      if (hasEndedWorkout && revision !== previous.revision) requestRefresh();
    }),
  );
  session.onConnectionChange(requestRefresh);
  session.onForeground(requestRefresh);
  // After a failure, the joined lifter's next update repeats the copy.
  session.onStop(useLiveWorkoutsStore.subscribe(() => void runCopy().catch(logUnexpectedError)));
  session.onStop(
    crewsQuery.subscribe(() => {
      if (membersKey === getMembersKey()) return;
      membersKey = getMembersKey();
      requestRefresh();
    }),
  );
}
