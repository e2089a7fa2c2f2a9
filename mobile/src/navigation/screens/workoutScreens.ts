import type { ScreenDefinitions } from '../screenDefinition';

export interface WorkoutScreenParams {
  ActiveWorkout: undefined;
  PastWorkout: { workoutId?: string } | undefined;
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
