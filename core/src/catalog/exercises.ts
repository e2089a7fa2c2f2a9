import type { Exercise, MuscleGroup } from '../models/exercises';
import { BAR_TYPE_BY_EQUIPMENT, type Equipment } from './equipment';
import { BICEPS_ENTRIES, FOREARM_ENTRIES, TRICEPS_ENTRIES } from './listing/arms';
import type { ListingEntry } from './listing/entry';
import { CALF_ENTRIES, GLUTE_ENTRIES, HAMSTRING_ENTRIES, QUAD_ENTRIES } from './listing/legs';
import { BACK_ENTRIES, CHEST_ENTRIES, SHOULDER_ENTRIES } from './listing/torso';
import {
  CARDIO_ENTRIES,
  CORE_ENTRIES,
  FULL_BODY_ENTRIES,
  OTHER_ENTRIES,
} from './listing/wholeBody';
import { findMainLift } from './mainLifts';

export interface CatalogExercise extends Exercise {
  equipment: Equipment;
  aliases: readonly string[];
}

const ENTRIES_BY_MUSCLE_GROUP: Record<MuscleGroup, readonly ListingEntry[]> = {
  chest: CHEST_ENTRIES,
  quads: QUAD_ENTRIES,
  back: BACK_ENTRIES,
  shoulders: SHOULDER_ENTRIES,
  hamstrings: HAMSTRING_ENTRIES,
  biceps: BICEPS_ENTRIES,
  triceps: TRICEPS_ENTRIES,
  glutes: GLUTE_ENTRIES,
  calves: CALF_ENTRIES,
  core: CORE_ENTRIES,
  forearms: FOREARM_ENTRIES,
  fullBody: FULL_BODY_ENTRIES,
  cardio: CARDIO_ENTRIES,
  other: OTHER_ENTRIES,
};

function createExercise(
  [name, equipment, aliases = [], trackingType]: ListingEntry,
  muscleGroup: MuscleGroup,
): CatalogExercise {
  const id = name.toLowerCase().replaceAll("'", '').replaceAll(' ', '-');
  const barType = BAR_TYPE_BY_EQUIPMENT[equipment];
  return {
    id,
    name,
    isMain: findMainLift(id) !== undefined,
    barType,
    trackingType: trackingType ?? (barType === 'body' ? 'bodyweight' : 'weighted'),
    muscleGroup,
    equipment,
    aliases,
  };
}

let exercises: readonly CatalogExercise[] | undefined;
let exercisesById: Map<string, CatalogExercise> | undefined;

/** Returns the catalogue by muscle group, with each group's most common exercises first. */
export function listCatalogExercises(): readonly CatalogExercise[] {
  exercises ??= Object.entries(ENTRIES_BY_MUSCLE_GROUP).flatMap(([muscleGroup, entries]) =>
    entries.map((entry) => createExercise(entry, muscleGroup as MuscleGroup)),
  );
  return exercises;
}

export function findCatalogExercise(exerciseId: string): CatalogExercise | undefined {
  exercisesById ??= new Map(listCatalogExercises().map((exercise) => [exercise.id, exercise]));
  return exercisesById.get(exerciseId);
}
