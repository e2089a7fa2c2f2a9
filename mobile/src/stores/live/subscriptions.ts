import { getServices } from '../../services/appServices';
import { logUnexpectedError } from '../../services/requestErrors';
import { coalesceRuns } from '../../utils/coalesceRuns';
import type { AccountSession } from '../account/accountSession';
import { crewsQuery, getCrews } from '../crews/crewsStore';
import { copyAddedExercises } from './joinedWorkoutStore';
import {
  applyLiveWorkout,
  endLiveWorkout,
  refreshLiveWorkouts,
  useLiveWorkoutsStore,
} from './liveWorkoutsStore';

const getMembersKey = (): string =>
  getCrews()
    .flatMap(({ members }) => (members.length > 1 ? members.map(({ id }) => id) : []))
    .join();

export function startLiveWorkouts(session: AccountSession): void {
  const runRefresh = coalesceRuns(refreshLiveWorkouts);
  const runCopy = coalesceRuns(copyAddedExercises);
  let membersKey = getMembersKey();

  function requestRefresh(): void {
    // After a failure, each lifter appears with their next set.
    if (membersKey && getServices().socketClient.isConnected()) runRefresh().catch(() => undefined);
  }

  session.onServerEvent('live:update', applyLiveWorkout);
  session.onServerEvent('live:end', ({ workoutId }) => endLiveWorkout(workoutId));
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
