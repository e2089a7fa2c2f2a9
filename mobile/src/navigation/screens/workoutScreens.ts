import type { ScreenDefinitions } from '../screenDefinition';

export interface WorkoutScreenParams {
  ActiveWorkout: undefined;
  /** Without `workoutId` it adds a workout, on `date` (`YYYY-MM-DD`) or else today. */
  PastWorkout: { workoutId?: string; date?: string } | undefined;
}

export const workoutScreens: ScreenDefinitions<WorkoutScreenParams> = {
  ActiveWorkout: {
    path: 'workout',
    placement: 'modal',
    loadModule: (): unknown => require('../../screens/ActiveWorkoutScreen'),
  },
  PastWorkout: {
    path: 'past-workout/:workoutId?',
    placement: 'modal',
    loadModule: (): unknown => require('../../screens/PastWorkoutScreen'),
  },
};
