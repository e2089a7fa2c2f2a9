import { getWeekStart } from '@rackmates/core/rules/calendar';
import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import { countPlannedWorkouts } from '@rackmates/core/rules/plannedWorkouts/attendance';
import { getWeekCloseTime } from '@rackmates/core/rules/weeks';
import { useMemo } from 'react';
import { useCurrentUserId } from '../../stores/account/authStore';
import { usePlannedWorkouts } from '../../stores/planned-workouts/plannedWorkoutsStore';
import { getActiveWorkout } from '../../stores/workout/activeWorkout';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { useLiveGroupIds } from '../live/useLiveWorkouts';
import { useCurrentMinute } from '../time/useCurrentMinute';
import { useDeferredStore } from '../ui/useDeferredStore';

function getActiveGroupId(): string | undefined {
  const workout = getActiveWorkout();
  return workout && getWorkoutGroupId(workout);
}

/** Counts, by user id, the workouts that each user is doing now or is in for in the rest of the viewer's week. */
export function usePlannedWorkoutCounts(): Record<string, number> {
  const plannedWorkouts = usePlannedWorkouts();
  const now = useCurrentMinute();
  const viewerId = useCurrentUserId();
  const viewerGroupId = useDeferredStore(useWorkoutsStore, getActiveGroupId);
  const liveGroupIds = useLiveGroupIds(now);
  return useMemo(() => {
    const groupIds = { ...liveGroupIds, ...(viewerGroupId && { [viewerId]: viewerGroupId }) };
    if (plannedWorkouts.length + Object.keys(groupIds).length === 0) return {};
    const timeZone = getDeviceTimeZone();
    const weekEnd = getWeekCloseTime(getWeekStart(now, timeZone), [timeZone]);
    return countPlannedWorkouts(plannedWorkouts, { from: now, to: weekEnd }, groupIds);
  }, [plannedWorkouts, now, liveGroupIds, viewerId, viewerGroupId]);
}
