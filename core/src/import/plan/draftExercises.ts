import { findCatalogExercise } from '../../catalog/exercises';
import type { Exercise, TrackingType } from '../../models/exercises';
import type { PlanAnnotations } from '../../models/planDrafts';
import { truncateName } from '../../rules/splitEditing';
import { tracksMeasure, type Measure } from '../../rules/tracking';
import { inferExerciseDraft } from '../exerciseInference';
import { getExerciseNameKey } from '../exerciseMatching';
import type { PlanItem } from './items';

/** A shorter distance is a carry or a drag, which has a weight. */
const MIN_CARDIO_DISTANCE_M = 200;

function getMeasure({ distanceM, durationSec }: PlanItem): Measure {
  return distanceM ? 'distanceM' : durationSec ? 'durationSec' : 'reps';
}

function inferTrackingType({ distanceM, durationSec, groups }: PlanItem): TrackingType {
  const hasLoad = groups.some(({ load }) => load);
  if (distanceM)
    return hasLoad || distanceM < MIN_CARDIO_DISTANCE_M ? 'weightedDistance' : 'distance';
  return durationSec ? 'timed' : hasLoad ? 'weighted' : 'bodyweight';
}

/** Returns a function that finds an item's exercise, or adds a new one to `newExercisesById`. */
export function createExerciseResolver(
  newExercisesById: PlanAnnotations['newExercisesById'],
  customExercises: readonly Exercise[],
  generateId: () => string,
): (item: PlanItem) => Exercise {
  const exercisesByNameKey = new Map<string, Exercise[]>();
  const indexExercise = (exercise: Exercise): void => {
    const nameKey = getExerciseNameKey(exercise.name);
    exercisesByNameKey.set(nameKey, [...(exercisesByNameKey.get(nameKey) ?? []), exercise]);
  };
  [...customExercises, ...Object.values(newExercisesById)].forEach(indexExercise);

  return (item) => {
    const { exerciseId, exerciseName, needsReview } = item;
    const name = truncateName(exerciseName.charAt(0).toUpperCase() + exerciseName.slice(1));
    const measure = getMeasure(item);
    // Reps that need review may be the default, which does not indicate the exercise's tracking type.
    const fitsItem = ({ trackingType }: Exercise): boolean =>
      tracksMeasure(trackingType, measure) || (measure === 'reps' && needsReview);
    const knownExercise =
      findCatalogExercise(exerciseId ?? '') ??
      exercisesByNameKey.get(getExerciseNameKey(name))?.find(fitsItem);
    if (knownExercise) return knownExercise;
    const exercise: Exercise = { ...inferExerciseDraft(name), id: generateId(), isMain: false };
    if (!fitsItem(exercise)) exercise.trackingType = inferTrackingType(item);
    indexExercise(exercise);
    newExercisesById[exercise.id] = exercise;
    return exercise;
  };
}
