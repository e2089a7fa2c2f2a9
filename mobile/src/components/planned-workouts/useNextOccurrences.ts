import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import {
  listNextOccurrences,
  type Occurrence,
} from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { useMemo } from 'react';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import { selectFinishedWorkouts, useWorkoutsStore } from '../../stores/workout/workoutsStore';

/** Returns the next occurrence of each planned workout that the viewer has not done yet, earliest first. */
export function useNextOccurrences(plannedWorkouts: readonly PlannedWorkout[]): {
  occurrences: Occurrence[];
  now: number;
} {
  const now = useCurrentMinute();
  const finishedWorkouts = useWorkoutsStore(selectFinishedWorkouts);
  return useMemo(() => {
    const finishedGroupIds = finishedWorkouts.flatMap(
      ({ joinedWorkoutId }) => joinedWorkoutId ?? [],
    );
    return { occurrences: listNextOccurrences(plannedWorkouts, now, finishedGroupIds), now };
  }, [plannedWorkouts, finishedWorkouts, now]);
}
