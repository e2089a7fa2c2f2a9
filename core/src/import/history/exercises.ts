import { findCatalogExercise } from '../../catalog/exercises';
import { tokenizeName } from '../../catalog/nameTokens';
import {
  barTypeSchema,
  muscleGroupSchema,
  trackingTypeSchema,
  type BarType,
  type CustomExerciseDraft,
  type TrackingType,
} from '../../models/exercises';
import type { ImportedSet } from '../../models/imports';
import { matchExercise } from '../exerciseMatching';
import type { Layout } from './columns';
import { ASSISTED_NAME, getCell } from './rows';

/** One distinct exercise of a file. */
export interface HistoryExercise {
  /** `null` without a catalogue match. */
  exerciseId: string | null;
  /** The custom exercise that it becomes otherwise, under its name as written. */
  draft: CustomExerciseDraft;
  setCount: number;
}

function findOption<Option extends string>(
  options: readonly Option[],
  text: string,
): Option | undefined {
  return options.find((option) => option.toLowerCase() === text.trim().toLowerCase());
}

function inferTrackingType(name: string, sets: readonly ImportedSet[]): TrackingType {
  const hasWeight = sets.some(({ weightKg }) => weightKg > 0);
  const hasDuration = sets.some(({ durationSec }) => durationSec);
  if (sets.every(({ reps }) => reps === 0) && (hasDuration || !hasWeight)) return 'timed';
  if (ASSISTED_NAME.test(name)) return 'assisted';
  return hasWeight ? 'weighted' : 'bodyweight';
}

function inferBarType(name: string, trackingType: TrackingType): BarType {
  const tokens = tokenizeName(name);
  const isLoaded = trackingType === 'weighted' || trackingType === 'assisted';
  return (
    barTypeSchema.options.find((barType) => tokens.includes(barType)) ??
    (isLoaded ? 'machine' : 'body')
  );
}

/** `cells` is a row of the exercise, and `sets` are all of its sets. */
export function describeExercise(
  { source, indexByColumn }: Layout,
  name: string,
  cells: readonly string[],
  sets: readonly ImportedSet[],
): HistoryExercise {
  // Our export names the catalogue entry, so a custom exercise with a catalogue name stays custom.
  const match =
    source === 'rackmates'
      ? findCatalogExercise(getCell(cells, indexByColumn.catalogId).trim())
      : matchExercise(name);
  const trackingType =
    findOption(trackingTypeSchema.options, getCell(cells, indexByColumn.trackingType)) ??
    inferTrackingType(name, sets);
  const barType =
    findOption(barTypeSchema.options, getCell(cells, indexByColumn.barType)) ??
    inferBarType(name, trackingType);
  const muscleGroup =
    findOption(muscleGroupSchema.options, getCell(cells, indexByColumn.muscleGroup)) ?? 'other';
  return {
    exerciseId: match?.id ?? null,
    draft: { name, barType, trackingType, muscleGroup },
    setCount: sets.length,
  };
}
