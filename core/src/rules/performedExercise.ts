import { findCatalogExercise } from '../catalog/exercises';
import type { Exercise } from '../models/exercises';
import type { SetValues } from '../models/workouts';
import { tracksMeasure } from './tracking';

/**
 * Returns `exercise` as a card or a live workout describes it. A catalogue run or carry whose `sets`
 * have no distance is `timed`, which is also how a 1.0.0 app logs and reads it.
 */
export function getPerformedExercise(exercise: Exercise, sets: readonly SetValues[]): Exercise {
  const isTimed =
    tracksMeasure(exercise.trackingType, 'distanceM') &&
    !sets.some(({ distanceM }) => distanceM) &&
    findCatalogExercise(exercise.id) !== undefined;
  return isTimed ? { ...exercise, trackingType: 'timed' } : exercise;
}
