import { idSchema } from '@rackmates/core/models/primitives';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { addBlocks } from '@rackmates/core/rules/editing/blocks';
import { findExceededLimit } from '@rackmates/core/rules/editing/workouts';
import { listMissingItems } from '@rackmates/core/rules/liveWorkouts';
import { z } from 'zod';
import { createAccountStore } from '../account/accountStore';
import { findOrCreateExercise } from '../exercises/exercisesStore';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { createEditContext, findActiveWorkout } from '../workout/activeWorkout';
import { prefillBlocks } from '../workout/workoutPrefill';
import { saveWorkout } from '../workout/workoutsStore';
import { fetchJoinTemplate } from './joinTemplate';
import { useLiveWorkoutsStore } from './liveWorkoutsStore';

const createJoinSchema = () =>
  z.object({
    workoutId: idSchema,
    sourceWorkoutId: idSchema,
    /** Each exercise of the source is copied once, so that one which the user deleted stays deleted. */
    copiedExerciseIds: z.array(z.string()),
  });
type Join = z.infer<ReturnType<typeof createJoinSchema>>;

/** Only the device that joined holds this, so that two devices do not both copy an exercise. */
const useJoinedWorkoutStore = createAccountStore<{ join: Join | null }>(
  { join: null },
  { key: 'joinedWorkout', getSchema: () => z.object({ join: createJoinSchema().nullable() }) },
);

const listItemExerciseIds = ({ items }: Pick<WorkoutTemplate, 'items'>): string[] =>
  items.map(({ exercise }) => exercise.id);

/** Records that the user's workout was started from `template`, of a crew-mate's live workout. */
export function recordJoin(
  workoutId: string,
  sourceWorkoutId: string,
  template: WorkoutTemplate,
): void {
  const copiedExerciseIds = listItemExerciseIds(template);
  useJoinedWorkoutStore.setState({ join: { workoutId, sourceWorkoutId, copiedExerciseIds } });
}

function hasAddedExercises({ sourceWorkoutId, copiedExerciseIds }: Join): boolean {
  return Object.values(useLiveWorkoutsStore.getState().workoutsByUserId)
    .filter(({ id, userId }) => id === sourceWorkoutId && !getBlockedUserIds().has(userId))
    .some(({ exercises }) => exercises.some(({ id }) => !copiedExerciseIds.includes(id)));
}

/** Appends the exercises that the joined lifter has added to the user's active workout. */
export async function copyAddedExercises(): Promise<void> {
  const { join } = useJoinedWorkoutStore.getState();
  if (!join || !findActiveWorkout(join.workoutId) || !hasAddedExercises(join)) return;
  const template = await fetchJoinTemplate(join.sourceWorkoutId);
  const workout = findActiveWorkout(join.workoutId);
  if (!workout || useJoinedWorkoutStore.getState().join !== join) return;

  const items = template.items.filter(
    ({ exercise }) => !join.copiedExerciseIds.includes(exercise.id),
  );
  const copiedExerciseIds = [...join.copiedExerciseIds, ...listItemExerciseIds({ items })];
  useJoinedWorkoutStore.setState({ join: { ...join, copiedExerciseIds } });
  const ownItems = items.map((item) => ({
    ...item,
    exercise: findOrCreateExercise(item.exercise),
  }));
  const newBlocks = prefillBlocks(workout, listMissingItems(ownItems, workout.blocks));
  const extendedWorkout = addBlocks(workout, newBlocks, createEditContext());
  if (newBlocks.length > 0 && !findExceededLimit(extendedWorkout)) saveWorkout(extendedWorkout);
}
