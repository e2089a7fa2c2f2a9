import { BAR_TYPE_BY_EQUIPMENT, listNamedEquipment } from '../catalog/equipment';
import type { CatalogExercise } from '../catalog/exercises';
import { tokenizeName } from '../catalog/nameTokens';
import type { BarType, CustomExerciseDraft, TrackingType } from '../models/exercises';
import { tracksMeasure } from '../rules/tracking';
import { matchExercise } from './exerciseMatching';

const MAX_BASE_NAME_TOKEN_COUNT = 3;

/** Returns the catalogue exercise that the longest, then last, run of `tokens` names. */
function findBaseExercise(tokens: readonly string[]): CatalogExercise | undefined {
  for (let tokenCount = MAX_BASE_NAME_TOKEN_COUNT; tokenCount > 0; tokenCount -= 1) {
    for (let index = tokens.length - tokenCount; index >= 0; index -= 1) {
      const exercise = matchExercise(tokens.slice(index, index + tokenCount).join(' '));
      if (exercise) return exercise;
    }
  }
  return undefined;
}

/** Whether some words of `text` name a catalogue exercise. */
export function mentionsExercise(text: string): boolean {
  return findBaseExercise(tokenizeName(text)) !== undefined;
}

function inferTrackingType(
  tokens: readonly string[],
  barType: BarType,
  baseExercise?: CatalogExercise,
): TrackingType {
  if (tokens.includes('assisted')) return 'assisted';
  if (tokens.includes('hold')) return 'timed';
  if (baseExercise && !tracksMeasure(baseExercise.trackingType, 'reps')) {
    return baseExercise.trackingType;
  }
  return barType === 'body' ? 'bodyweight' : 'weighted';
}

/** Proposes the fields of a custom exercise from its name: "Archer push-up" resembles a push-up. */
export function inferExerciseDraft(name: string): CustomExerciseDraft {
  const tokens = tokenizeName(name);
  const baseExercise = findBaseExercise(tokens);
  const [equipment] = listNamedEquipment(tokens);
  const barType = BAR_TYPE_BY_EQUIPMENT[equipment ?? baseExercise?.equipment ?? 'other'];
  return {
    name,
    barType,
    trackingType: inferTrackingType(tokens, barType, baseExercise),
    muscleGroup: baseExercise?.muscleGroup ?? 'other',
  };
}
