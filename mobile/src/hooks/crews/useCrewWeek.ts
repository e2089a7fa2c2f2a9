import { getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { summarizeCrewWeek, type CrewWeek } from '@rackmates/core/rules/crewWeek';
import { countWeekWorkouts } from '@rackmates/core/rules/weeks';
import { useMemo } from 'react';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';
import { weeksQuery } from '../../stores/weeks/weeksStore';
import { selectFinishedWorkouts, useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { useLocalDate } from '../time/useLocalDate';
import { useDeferredStore } from '../ui/useDeferredStore';

/** Works offline. Returns `null` unless the user is in the crew and its status has arrived. */
export function useCrewWeek(crewId: string | null): CrewWeek | null {
  const crew = useCrew(crewId);
  const status = useWorkingSet(weeksQuery, ({ statuses }) => statuses[crewId ?? '']);
  const workouts = useDeferredStore(useWorkoutsStore, selectFinishedWorkouts);
  const userId = useCurrentUserId();
  const localDate = useLocalDate();
  return useMemo(() => {
    if (!crew || !status) return null;
    const workoutCount = countWeekWorkouts(workouts, getWeekStartOfDate(localDate));
    return summarizeCrewWeek(crew, status, { userId, localDate, workoutCount });
  }, [crew, status, workouts, userId, localDate]);
}
