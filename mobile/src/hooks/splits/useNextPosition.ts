import type { Split, SplitPosition } from '@rackmates/core/models/splits';
import { findNextPosition } from '@rackmates/core/rules/splitRotation';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { useLocalDate } from '../time/useLocalDate';

export function useNextPosition(split: Split): SplitPosition | undefined {
  const workouts = useWorkoutsStore(({ finishedWorkouts }) => finishedWorkouts);
  return findNextPosition(split, workouts, useLocalDate());
}
