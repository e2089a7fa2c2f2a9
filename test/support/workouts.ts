import type { CustomExercise } from '@rackmates/core/models/exercises';
import type { Split } from '@rackmates/core/models/splits';
import { trainingRoutes, type Tombstone } from '@rackmates/core/models/training';
import type { SetEntry, Workout } from '@rackmates/core/models/workouts';
import type { TestUser } from './testUser';

type Client = Pick<TestUser, 'callRoute'>;

/** Returns the server's merged copy. */
export function saveWorkout({ callRoute }: Client, workout: Workout): Promise<Workout> {
  return callRoute(trainingRoutes.saveWorkout, {
    params: { workoutId: workout.id },
    body: workout,
  });
}

export function autoFinishWorkout({ callRoute }: Client, workout: Workout): Promise<Workout> {
  const params = { workoutId: workout.id };
  return callRoute(trainingRoutes.autoFinishWorkout, { params, body: workout });
}

export function getWorkout({ callRoute }: Client, workoutId: string): Promise<Workout> {
  return callRoute(trainingRoutes.getWorkout, { params: { workoutId } });
}

export function deleteWorkout(
  { callRoute }: Client,
  workoutId: string,
  revision?: number,
): Promise<Tombstone | Workout> {
  return callRoute(trainingRoutes.deleteWorkout, { params: { workoutId }, query: { revision } });
}

export function saveSplit({ callRoute }: Client, split: Split): Promise<Split | Tombstone> {
  return callRoute(trainingRoutes.saveSplit, { params: { splitId: split.id }, body: split });
}

export function saveCustomExercise(
  { callRoute }: Client,
  exercise: CustomExercise,
): Promise<CustomExercise> {
  const params = { exerciseId: exercise.id };
  return callRoute(trainingRoutes.saveCustomExercise, { params, body: exercise });
}

/** Returns `workout` with a newer version of one set, by default the first. */
export function editSet(
  workout: Workout,
  changes: Partial<SetEntry>,
  { blockIndex = 0, setIndex = 0 } = {},
): Workout {
  const editedSet = workout.blocks[blockIndex]?.sets[setIndex];
  const blocks = workout.blocks.map((block) => ({
    ...block,
    sets: block.sets.map((set) =>
      set === editedSet ? { ...set, updatedAt: set.updatedAt + 1, ...changes } : set,
    ),
  }));
  return { ...workout, blocks };
}
