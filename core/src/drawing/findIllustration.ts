import { findCatalogExercise } from '../catalog/exercises';
import type { MuscleGroup } from '../models/exercises';
import type { Illustration } from './illustration';
import { BACK_ILLUSTRATIONS } from './illustrations/back';
import { BICEPS_ILLUSTRATIONS } from './illustrations/biceps';
import { CALF_ILLUSTRATIONS } from './illustrations/calves';
import { CARDIO_ILLUSTRATIONS } from './illustrations/cardio';
import { CHEST_ILLUSTRATIONS } from './illustrations/chest';
import { CORE_ILLUSTRATIONS } from './illustrations/core';
import { FOREARM_ILLUSTRATIONS } from './illustrations/forearms';
import { FULL_BODY_ILLUSTRATIONS } from './illustrations/fullBody';
import { GLUTE_ILLUSTRATIONS } from './illustrations/glutes';
import { HAMSTRING_ILLUSTRATIONS } from './illustrations/hamstrings';
import { QUAD_ILLUSTRATIONS } from './illustrations/quads';
import { SHOULDER_ILLUSTRATIONS } from './illustrations/shoulders';
import { TRICEPS_ILLUSTRATIONS } from './illustrations/triceps';
import type { IllustrationTable } from './poses';

/** Getters, so that the app's inline requires evaluate only the table in use. */
const TABLE_GETTERS: Partial<Record<MuscleGroup, () => IllustrationTable>> = {
  chest: () => CHEST_ILLUSTRATIONS,
  back: () => BACK_ILLUSTRATIONS,
  shoulders: () => SHOULDER_ILLUSTRATIONS,
  biceps: () => BICEPS_ILLUSTRATIONS,
  triceps: () => TRICEPS_ILLUSTRATIONS,
  forearms: () => FOREARM_ILLUSTRATIONS,
  core: () => CORE_ILLUSTRATIONS,
  quads: () => QUAD_ILLUSTRATIONS,
  hamstrings: () => HAMSTRING_ILLUSTRATIONS,
  glutes: () => GLUTE_ILLUSTRATIONS,
  calves: () => CALF_ILLUSTRATIONS,
  fullBody: () => FULL_BODY_ILLUSTRATIONS,
  cardio: () => CARDIO_ILLUSTRATIONS,
};

export function findIllustration(exerciseId: string): Illustration | null {
  const exercise = findCatalogExercise(exerciseId);
  return (exercise && TABLE_GETTERS[exercise.muscleGroup]?.()[exerciseId]?.()) ?? null;
}
