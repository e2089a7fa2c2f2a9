import type { ReactElement } from 'react';
import { usePlannedWorkoutsStore } from '../../stores/planned-workouts/plannedWorkoutsStore';
import { NextOccurrenceCard } from './NextOccurrenceCard';

export function PlannedWorkoutHomeCard(): ReactElement | null {
  const hasPlannedWorkouts = usePlannedWorkoutsStore(
    ({ plannedWorkouts }) => plannedWorkouts.length > 0,
  );
  return hasPlannedWorkouts ? <NextOccurrenceCard /> : null;
}
