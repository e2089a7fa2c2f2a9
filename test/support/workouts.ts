import type { CustomExercise } from '@rackmates/core/models/exercises';
import type { Split } from '@rackmates/core/models/splits';
import { trainingRoutes, type Tombstone } from '@rackmates/core/models/training';
import type { SetEntry, Workout } from '@rackmates/core/models/workouts';
import type { TestUser } from './testUser';

type Client = Pick<TestUser, 'request'>;

/** Returns the server's merged copy. */
export function saveWorkout({ request }: Client, workout: Workout): Promise<Workout> {
  return request(trainingRoutes.saveWorkout, { params: { workoutId: workout.id }, body: workout });
}

export function autoFinishWorkout({ request }: Client, workout: Workout): Promise<Workout> {
  const params = { workoutId: workout.id };
  return request(trainingRoutes.autoFinishWorkout, { params, body: workout });
}

export function getWorkout({ request }: Client, workoutId: string): Promise<Workout> {
  return request(trainingRoutes.getWorkout, { params: { workoutId } });
}

export function deleteWorkout(
  { request }: Client,
  workoutId: string,
  revision?: number,
): Promise<Tombstone | Workout> {
  return request(trainingRoutes.deleteWorkout, { params: { workoutId }, query: { revision } });
}

export function saveSplit({ request }: Client, split: Split): Promise<Split | Tombstone> {
  return request(trainingRoutes.saveSplit, { params: { splitId: split.id }, body: split });
}

export function saveCustomExercise(
  { request }: Client,
  exercise: CustomExercise,
): Promise<CustomExercise> {
  const params = { exerciseId: exercise.id };
  return request(trainingRoutes.saveCustomExercise, { params, body: exercise });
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
