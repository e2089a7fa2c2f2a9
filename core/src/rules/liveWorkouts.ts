import type { ExerciseLookup } from '../models/exercises';
import type { LiveExercise, LiveWorkout } from '../models/liveWorkouts';
import type { Workout } from '../models/workouts';
import type { TemplateItem, WorkoutTemplate } from '../models/workoutTemplates';
import { MINUTE_MS } from './calendar';
import { getPerformedExercise } from './performedExercise';
import { createTemplateItem, pickSetValues } from './prefill';
import { deriveId } from './ticks';
import { findCurrentSet, findLatestDoneIndex } from './workoutProgress';
import { groupDoneSetsByExercise, listExerciseIds } from './workoutStats';

export const LIVE_TIMEOUT_MS = 15 * MINUTE_MS;

/** The fields of an active workout from which its live status is derived. */
export type LiveWorkoutSource = Pick<
  Workout,
  'id' | 'name' | 'startedAt' | 'lastActivityAt' | 'joinedWorkoutId' | 'blocks' | 'revision'
>;

/** A workout without `status`, such as a `LiveWorkout`, is taken to be active. */
export function isWorkoutLive(
  { status = 'active', lastActivityAt }: { status?: Workout['status']; lastActivityAt: number },
  now: number,
): boolean {
  return status === 'active' && now - lastActivityAt <= LIVE_TIMEOUT_MS;
}

export function getWorkoutGroupId(workout: Pick<Workout, 'id' | 'joinedWorkoutId'>): string {
  return workout.joinedWorkoutId ?? workout.id;
}

/**
 * Returns the `joinedWorkoutId` of every workout that starts from one occurrence of a planned
 * workout. Each device computes it alone, so the lifters may start offline or at the same moment.
 */
export function getOccurrenceGroupId(planId: string, occurrenceKey: string | number): string {
  return deriveId('occurrence', planId, occurrenceKey);
}

function listLiveExercises(
  workout: LiveWorkoutSource,
  getExercise: ExerciseLookup,
): LiveExercise[] {
  const doneSetsByExerciseId = groupDoneSetsByExercise(workout);
  return listExerciseIds([workout]).map((id) => {
    const doneSets = doneSetsByExerciseId.get(id) ?? [];
    const { name, trackingType } = getPerformedExercise(getExercise(id), doneSets);
    const latestSet = doneSets[findLatestDoneIndex(doneSets)];
    return {
      id,
      name,
      trackingType,
      doneSetCount: doneSets.length,
      latestSet: latestSet ? pickSetValues(latestSet) : null,
    };
  });
}

/** Copies each field by name, so that notes and fields added later stay private. */
export function createLiveWorkout(
  userId: string,
  workout: LiveWorkoutSource,
  getExercise: ExerciseLookup,
): LiveWorkout {
  const currentSet = findCurrentSet(workout);
  return {
    id: workout.id,
    userId,
    groupId: getWorkoutGroupId(workout),
    name: workout.name,
    startedAt: workout.startedAt,
    lastActivityAt: workout.lastActivityAt,
    revision: workout.revision,
    currentSet: currentSet && {
      exerciseName: getExercise(currentSet.block.exerciseId).name,
      isWarmup: currentSet.isWarmup,
      setNumber: currentSet.setNumber,
      setCount: currentSet.setCount,
    },
    exercises: listLiveExercises(workout, getExercise),
  };
}

export function createJoinTemplate(
  workout: LiveWorkoutSource,
  getExercise: ExerciseLookup,
): WorkoutTemplate {
  return {
    name: workout.name,
    joinedWorkoutId: getWorkoutGroupId(workout),
    items: workout.blocks.map(({ exerciseId, sets, supersetGroup }) =>
      createTemplateItem(getExercise(exerciseId), sets, supersetGroup),
    ),
  };
}

/**
 * Returns what a joiner appends to `blocks` when the lifter has added `addedItems`, whose exercises
 * are the joiner's own. A superset stays linked only if it arrives whole and its number is unused.
 */
export function listMissingItems(
  addedItems: readonly TemplateItem[],
  blocks: Workout['blocks'],
): TemplateItem[] {
  const items = addedItems.filter(
    ({ exercise }) => !blocks.some(({ exerciseId }) => exerciseId === exercise.id),
  );
  return items.map((item) => {
    const isInGroup = (other: Pick<TemplateItem, 'supersetGroup'>): boolean =>
      other.supersetGroup === item.supersetGroup;
    const isLinked = items.filter(isInGroup).length > 1 && !blocks.some(isInGroup);
    return isLinked ? item : { ...item, supersetGroup: null };
  });
}
