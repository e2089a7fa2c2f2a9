import { getWeekStart } from '@rackmates/core/rules/calendar';
import { countPlannedWorkouts } from '@rackmates/core/rules/plannedWorkouts/attendance';
import { getWeekCloseTime } from '@rackmates/core/rules/weeks';
import { useMemo } from 'react';
import { usePlannedWorkouts } from '../../stores/planned-workouts/plannedWorkoutsStore';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { useCurrentMinute } from '../time/useCurrentMinute';

/** Counts, by user id, the planned workouts that each user is in for in the rest of the viewer's week. */
export function usePlannedWorkoutCounts(): Record<string, number> {
  const plannedWorkouts = usePlannedWorkouts();
  const now = useCurrentMinute(plannedWorkouts.length > 0);
  return useMemo(() => {
    if (plannedWorkouts.length === 0) return {};
    const timeZone = getDeviceTimeZone();
    const weekEnd = getWeekCloseTime(getWeekStart(now, timeZone), [timeZone]);
    return countPlannedWorkouts(plannedWorkouts, { from: now, to: weekEnd });
  }, [plannedWorkouts, now]);
}
