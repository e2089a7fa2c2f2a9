import { findCatalogExercise } from '../../catalog/exercises';
import type { Exercise, ExerciseLookup } from '../../models/exercises';
import type { RackLifter, RackSet } from '../../models/racks';
import type { Workout } from '../../models/workouts';
import { getWorkoutGroupId } from '../liveWorkouts';
import { pickSetValues } from '../prefill';
import { findCurrentSet, findSet, getSetPosition, type SetLocation } from '../workoutProgress';

export type RackLifterSource = Pick<
  Workout,
  'id' | 'status' | 'lastActivityAt' | 'joinedWorkoutId' | 'blocks' | 'revision' | 'rack'
>;

/** An EZ bar and a trap bar take plates too, but are not the rack's bar. */
function usesRackBar({ id, barType }: Exercise): boolean {
  return (findCatalogExercise(id)?.equipment ?? barType) === 'barbell';
}

export function createRackSet(location: SetLocation, getExercise: ExerciseLookup): RackSet {
  const exercise = getExercise(location.block.exerciseId);
  return {
    ...pickSetValues(location.set),
    ...getSetPosition(location),
    exerciseName: exercise.name,
    trackingType: exercise.trackingType,
    usesBar: usesRackBar(exercise),
  };
}

/** Returns `null` for a workout that has never shared a rack. */
export function createRackLifter(
  userId: string,
  workout: RackLifterSource,
  getExercise: ExerciseLookup,
): RackLifter | null {
  const { rack } = workout;
  if (!rack) return null;
  const doneTurns = rack.turns.flatMap(({ setId, takenAt, platesPerSide }) => {
    const set = findSet(workout, setId)?.set;
    return set?.done ? { takenAt, platesPerSide, weightKg: set.weightKg } : [];
  });
  const loadings = doneTurns.flatMap(({ platesPerSide, ...turn }) =>
    platesPerSide ? { ...turn, platesPerSide } : [],
  );
  const isSharing = rack.isSharing && workout.status === 'active';
  const currentSet = isSharing ? findCurrentSet(workout) : null;
  return {
    workoutId: workout.id,
    userId,
    groupId: getWorkoutGroupId(workout),
    revision: workout.revision,
    lastActivityAt: workout.lastActivityAt,
    isSharing,
    joinedAt: rack.joinedAt,
    equipment: rack.equipment,
    queueEntries: rack.queueEntries,
    latestTurnAt: doneTurns.at(-1)?.takenAt ?? 0,
    latestLoading: loadings.at(-1) ?? null,
    nextSet: currentSet && createRackSet(currentSet, getExercise),
  };
}
