import { findCatalogExercise } from '../catalog/exercises';
import { findIllustration } from '../drawing/findIllustration';
import type { Illustration } from '../drawing/illustration';
import type { MuscleGroup } from '../models/exercises';
import { BACK_INSTRUCTIONS } from './instructions/back';
import { BICEPS_INSTRUCTIONS } from './instructions/biceps';
import { CALF_INSTRUCTIONS } from './instructions/calves';
import { CARDIO_INSTRUCTIONS } from './instructions/cardio';
import { CHEST_INSTRUCTIONS } from './instructions/chest';
import { CORE_INSTRUCTIONS } from './instructions/core';
import { FOREARM_INSTRUCTIONS } from './instructions/forearms';
import { FULL_BODY_INSTRUCTIONS } from './instructions/fullBody';
import { GLUTE_INSTRUCTIONS } from './instructions/glutes';
import { HAMSTRING_INSTRUCTIONS } from './instructions/hamstrings';
import type { Instructions, InstructionTable } from './instructions/instructionTable';
import { OTHER_INSTRUCTIONS } from './instructions/other';
import { QUAD_INSTRUCTIONS } from './instructions/quads';
import { SHOULDER_INSTRUCTIONS } from './instructions/shoulders';
import { TRICEPS_INSTRUCTIONS } from './instructions/triceps';

export interface ExerciseGuide extends Instructions {
  illustration: Illustration | null;
}

/** Getters, so that the app's inline requires evaluate only the table in use. */
const TABLE_GETTERS: Record<MuscleGroup, () => InstructionTable> = {
  chest: () => CHEST_INSTRUCTIONS,
  quads: () => QUAD_INSTRUCTIONS,
  back: () => BACK_INSTRUCTIONS,
  shoulders: () => SHOULDER_INSTRUCTIONS,
  hamstrings: () => HAMSTRING_INSTRUCTIONS,
  biceps: () => BICEPS_INSTRUCTIONS,
  triceps: () => TRICEPS_INSTRUCTIONS,
  glutes: () => GLUTE_INSTRUCTIONS,
  calves: () => CALF_INSTRUCTIONS,
  core: () => CORE_INSTRUCTIONS,
  forearms: () => FOREARM_INSTRUCTIONS,
  fullBody: () => FULL_BODY_INSTRUCTIONS,
  cardio: () => CARDIO_INSTRUCTIONS,
  other: () => OTHER_INSTRUCTIONS,
};

/** Returns `null` for an `exerciseId` that is not in the catalogue. */
export function getExerciseGuide(exerciseId: string): ExerciseGuide | null {
  const exercise = findCatalogExercise(exerciseId);
  const instructions = exercise && TABLE_GETTERS[exercise.muscleGroup]()[exerciseId];
  return instructions ? { ...instructions, illustration: findIllustration(exerciseId) } : null;
}
