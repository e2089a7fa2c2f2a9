import type { LiveWorkout } from '@rackmates/core/models/liveWorkouts';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { isWorkoutLive } from '@rackmates/core/rules/liveWorkouts';
import { useShallow } from 'zustand/shallow';
import { useCrews } from '../../stores/crews/crewsStore';
import { useLiveWorkoutsStore, type LiveWorkoutsState } from '../../stores/live/liveWorkoutsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { useNow } from '../time/useNow';

/** No event marks the end of the 15 minutes, so live status is evaluated at this interval. */
export const LIVE_STATUS_INTERVAL_MS = 5 * SECOND_MS;

/** Live status is hidden while offline, and for blocked users. */
function useVisibilityFilter(): (workout: LiveWorkout) => boolean {
  const isOffline = useIsOffline();
  const blockedUserIds = useBlockedUserIds();
  return ({ userId }) => !isOffline && !blockedUserIds.has(userId);
}

function listLiveWorkouts(
  { workoutsByUserId, endedWorkoutIds }: LiveWorkoutsState,
  now: number,
): LiveWorkout[] {
  return Object.values(workoutsByUserId).filter(
    (workout) => isWorkoutLive(workout, now) && !endedWorkoutIds.includes(workout.id),
  );
}

/** Returns, by user id, the group of each crew-mate's workout that is live at `now`. */
export function useLiveGroupIds(now: number): Record<string, string> {
  const isVisible = useVisibilityFilter();
  return useLiveWorkoutsStore(
    useShallow((state) =>
      Object.fromEntries(
        listLiveWorkouts(state, now)
          .filter(isVisible)
          .map(({ userId, groupId }) => [userId, groupId]),
      ),
    ),
  );
}

/** Returns the crew-mates who are lifting now, of one crew or all, latest start first. */
export function useLiveUserIds(crewId?: string): string[] {
  const now = useNow(LIVE_STATUS_INTERVAL_MS);
  const isVisible = useVisibilityFilter();
  const memberIds = useCrews()
    .filter(({ id }) => crewId === undefined || id === crewId)
    .flatMap(({ members }) => members.map(({ id }) => id));
  return useLiveWorkoutsStore(
    useShallow((state) =>
      listLiveWorkouts(state, now)
        .filter(isVisible)
        .sort((left, right) => right.startedAt - left.startedAt)
        .map(({ userId }) => userId)
        .filter((userId) => memberIds.includes(userId)),
    ),
  );
}

/** Returns the other workouts of a joined group, and those that ended with a done set. */
export function usePartnerWorkouts(groupId: string): LiveWorkout[] {
  const isVisible = useVisibilityFilter();
  return useLiveWorkoutsStore(
    useShallow(({ workoutsByUserId, endedWorkoutIds }) =>
      Object.values(workoutsByUserId)
        .filter(isVisible)
        .filter((workout) => workout.groupId === groupId)
        .filter(
          ({ id, exercises }) =>
            !endedWorkoutIds.includes(id) || exercises.some(({ latestSet }) => latestSet),
        ),
    ),
  );
}
