import type { Exercise } from '@rackmates/core/models/exercises';
import { convertPendingSets } from '@rackmates/core/rules/editing/sets';
import { groupDoneSetsByExercise } from '@rackmates/core/rules/workoutStats';
import { getNow } from '../../services/appServices';
import { listActiveWorkouts } from './activeWorkout';
import { listWorkoutDrafts } from './editorSources';
import { saveWorkout } from './workoutsStore';

/** Whether an active workout or an unsaved past one has a done set of the exercise. */
export function hasUnfinishedDoneSet(exerciseId: string): boolean {
  return [...listActiveWorkouts(), ...listWorkoutDrafts()].some((workout) =>
    groupDoneSetsByExercise(workout).has(exerciseId),
  );
}

/** Gives the exercise's remaining rows in active workouts the fields of its new tracking type. */
export function convertActiveSets(exercise: Exercise): void {
  for (const workout of listActiveWorkouts()) {
    const convertedWorkout = workout.blocks
      .filter(({ exerciseId }) => exerciseId === exercise.id)
      .reduce(
        (result, { id }) => convertPendingSets(result, { blockId: id, exercise }, getNow()),
        workout,
      );
    if (convertedWorkout !== workout) saveWorkout(convertedWorkout);
  }
}
