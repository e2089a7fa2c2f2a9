import { findCatalogExercise, type CatalogExercise } from '../../catalog/exercises';
import {
  barTypeSchema,
  muscleGroupSchema,
  trackingTypeSchema,
  type CustomExerciseDraft,
  type TrackingType,
} from '../../models/exercises';
import type { HistorySource, ImportedSet } from '../../models/imports';
import { getSetMeasure, tracksMeasure } from '../../rules/tracking';
import { inferExerciseDraft } from '../exerciseInference';
import { matchExercise } from '../exerciseMatching';
import type { RowTexts } from './shapes';

/** Strong lists it beside "Chest Fly (Dumbbell)". */
const STRONG_MACHINE_FLY_NAME = 'Chest Fly';

/** One distinct exercise of a file. */
export interface HistoryExercise {
  /** `null` without a catalogue match. */
  exerciseId: string | null;
  /** The custom exercise that it becomes otherwise, under its name as written. */
  draft: CustomExerciseDraft;
  setCount: number;
}

export type ExerciseTexts = Pick<
  RowTexts,
  'catalogId' | 'equipment' | 'muscleGroup' | 'trackingType'
>;

export function pickExerciseTexts({
  catalogId,
  equipment,
  muscleGroup,
  trackingType,
}: RowTexts): ExerciseTexts {
  return { catalogId, equipment, muscleGroup, trackingType };
}

function findOption<Option extends string>(
  options: readonly Option[],
  text: string,
): Option | undefined {
  return options.find((option) => option.toLowerCase() === text.trim().toLowerCase());
}

/** The values in `sets` take precedence over `suggestedType`. */
function inferTrackingType(
  suggestedType: TrackingType,
  sets: readonly ImportedSet[],
): TrackingType {
  const hasWeight = sets.some(({ weightKg }) => weightKg > 0);
  const hasDuration = sets.some(({ durationSec }) => durationSec);
  if (sets.every(({ reps }) => reps === 0)) {
    if (sets.some(({ distanceM }) => distanceM)) return hasWeight ? 'weightedDistance' : 'distance';
    if (hasDuration || !hasWeight) return 'timed';
  }
  if (suggestedType === 'assisted' || suggestedType === 'bodyweight') return suggestedType;
  return hasWeight ? 'weighted' : 'bodyweight';
}

/** Whether every set has a measure, but none that the exercise tracks. */
function conflictsWithSets(
  { trackingType }: CatalogExercise,
  sets: readonly ImportedSet[],
): boolean {
  const isConflicting = (set: ImportedSet): boolean =>
    !tracksMeasure(trackingType, getSetMeasure(trackingType, set));
  return sets.length > 0 && sets.every(isConflicting);
}

/** Where a name states no equipment, `source` and `sets` override the catalogue's default. */
function matchLoggedExercise(
  source: HistorySource,
  name: string,
  sets: readonly ImportedSet[],
): CatalogExercise | undefined {
  if (source === 'strong' && name === STRONG_MACHINE_FLY_NAME) {
    return matchExercise(`${name} machine`);
  }
  const isUnloaded = sets.length > 0 && sets.every(({ weightKg }) => weightKg === 0);
  const exercise =
    (isUnloaded ? matchExercise(`${name} bodyweight`) : undefined) ??
    matchExercise(name.replace(/, Leverage Machine$/, ' machine'));
  return exercise && conflictsWithSets(exercise, sets) ? undefined : exercise;
}

/** `texts` is a row of the exercise, and `sets` are all of its sets. */
export function buildHistoryExercise(
  source: HistorySource,
  name: string,
  texts: ExerciseTexts,
  sets: readonly ImportedSet[],
): HistoryExercise {
  // A Rackmates export names the catalogue entry, so a custom exercise with a catalogue name stays custom.
  const match =
    source === 'rackmates'
      ? findCatalogExercise(texts.catalogId.trim())
      : matchLoggedExercise(source, name, sets);
  const suggested = inferExerciseDraft(name);
  const draft = {
    name,
    barType: findOption(barTypeSchema.options, texts.equipment) ?? suggested.barType,
    muscleGroup: findOption(muscleGroupSchema.options, texts.muscleGroup) ?? suggested.muscleGroup,
    trackingType:
      findOption(trackingTypeSchema.options, texts.trackingType) ??
      inferTrackingType(suggested.trackingType, sets),
  };
  return { exerciseId: match?.id ?? null, draft, setCount: sets.length };
}
