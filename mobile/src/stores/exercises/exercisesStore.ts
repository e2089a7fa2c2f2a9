import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { getExerciseNameKey } from '@rackmates/core/import/exerciseMatching';
import { ApiError } from '@rackmates/core/models/errors';
import type {
  CustomExercise,
  CustomExerciseDraft,
  CustomExerciseGuide,
  Exercise,
  ExercisePreference,
} from '@rackmates/core/models/exercises';
import { MAX_CUSTOM_EXERCISES } from '@rackmates/core/models/limits';
import type { Unit } from '@rackmates/core/models/primitives';
import { deriveId } from '@rackmates/core/rules/ticks';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import {
  buildWeightSettingChanges,
  getWeightSetting,
  type WeightSetting,
} from '@rackmates/core/rules/weightSettings';
import { useShallow } from 'zustand/shallow';
import { getNow, getServices } from '../../services/appServices';
import { createFallbackExercise } from '../../services/training/repairs';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';
import { getCurrentUser, useUnit } from '../account/authStore';

interface ExercisesState {
  /** Archived ones included. */
  customExercisesById: Readonly<Record<string, CustomExercise>>;
  preferencesById: Readonly<Record<string, ExercisePreference>>;
}

type ExerciseSettings = Omit<ExercisePreference, 'id' | 'updatedAt' | 'revision'>;

const DEFAULT_SETTINGS: ExerciseSettings = { restSec: null, weightStepKg: null, barWeightKg: null };

export const useExercisesStore = createAccountStore<ExercisesState>({
  customExercisesById: {},
  preferencesById: {},
});

function findCustomExercise(exerciseId: string): CustomExercise | undefined {
  return useExercisesStore.getState().customExercisesById[exerciseId];
}

function findExercise(exerciseId: string): Exercise | undefined {
  return findCustomExercise(exerciseId) ?? findCatalogExercise(exerciseId);
}

/** A workout from another device can arrive before its custom exercise, hence the fallback. */
export function getExercise(exerciseId: string): Exercise {
  return findExercise(exerciseId) ?? createFallbackExercise(exerciseId);
}

export function useExercise(exerciseId: string): Exercise {
  return useExercisesStore(() => findExercise(exerciseId)) ?? getExercise(exerciseId);
}

export function listCustomExercises(): CustomExercise[] {
  return Object.values(useExercisesStore.getState().customExercisesById);
}

/** Archived ones included. */
export function useCustomExercises(): CustomExercise[] {
  return useExercisesStore(useShallow(listCustomExercises));
}

/** Throws `limit_exceeded` at `MAX_CUSTOM_EXERCISES`. */
export function createCustomExercise(
  draft: CustomExerciseDraft & CustomExerciseGuide,
  id: string = getServices().generateId(),
): CustomExercise {
  if (listCustomExercises().length >= MAX_CUSTOM_EXERCISES) {
    throw new ApiError('limit_exceeded', `At most ${MAX_CUSTOM_EXERCISES} custom exercises`);
  }
  const { name, barType, trackingType, muscleGroup, primaryMuscles, secondaryMuscles, note } =
    draft;
  const exercise: CustomExercise = {
    id,
    name,
    barType,
    trackingType,
    muscleGroup,
    primaryMuscles,
    secondaryMuscles,
    note,
    isMain: false,
    isArchived: false,
    updatedAt: getNow(),
    revision: 0,
  };
  getSession().training.customExercises.saveEntity(exercise);
  return exercise;
}

/** The server keeps the `trackingType` of an exercise that has a done set. */
export function updateCustomExercise(
  exerciseId: string,
  changes: Partial<CustomExerciseDraft & CustomExerciseGuide & Pick<CustomExercise, 'isArchived'>>,
): void {
  const exercise = findCustomExercise(exerciseId);
  if (!exercise) return;
  const updatedAt = getNextUpdatedAt(exercise.updatedAt, getNow());
  getSession().training.customExercises.saveEntity({ ...exercise, ...changes, updatedAt });
}

/** Returns the user's own version of anyone's exercise: itself, or one with the same name and tracking type. */
export function findEquivalentExercise(exercise: Exercise): Exercise | undefined {
  const knownExercise = findExercise(exercise.id);
  if (knownExercise) return knownExercise;
  const nameKey = getExerciseNameKey(exercise.name);
  return listCustomExercises().find(
    ({ name, trackingType }) =>
      trackingType === exercise.trackingType && getExerciseNameKey(name) === nameKey,
  );
}

/** The copy's id is equal on all of the user's devices, since a duplicate exercise could never be deleted. */
function copyExercise(exercise: Exercise): CustomExercise {
  const user = getCurrentUser();
  // Ids are unique across users, and the private `createdAt` keeps others from predicting this one.
  const copyId = deriveId(user.id, user.createdAt, exercise.id, exercise.trackingType);
  // An earlier copy that the user has renamed keeps that id.
  return createCustomExercise(exercise, findCustomExercise(copyId) ? undefined : copyId);
}

/** Returns the equivalent exercise, which is restored if it matched by name, or else a new copy. */
export function findOrCreateExercise(exercise: Exercise): Exercise {
  const match = findEquivalentExercise(exercise);
  if (match && match.id !== exercise.id && findCustomExercise(match.id)?.isArchived) {
    updateCustomExercise(match.id, { isArchived: false });
  }
  return match ?? copyExercise(exercise);
}

export function getExercisePreference(exerciseId: string): ExerciseSettings {
  return useExercisesStore.getState().preferencesById[exerciseId] ?? DEFAULT_SETTINGS;
}

export function useExercisePreference(exerciseId: string): ExerciseSettings {
  return useExercisesStore(() => getExercisePreference(exerciseId));
}

export function updateExercisePreference(
  exerciseId: string,
  changes: Partial<ExerciseSettings>,
): void {
  const preference = useExercisesStore.getState().preferencesById[exerciseId];
  getSession().training.exercisePreferences.saveEntity({
    ...(preference ?? { ...DEFAULT_SETTINGS, id: exerciseId, revision: 0 }),
    ...changes,
    updatedAt: getNextUpdatedAt(preference?.updatedAt ?? 0, getNow()),
  });
}

/** Returns the exercise's bar weight or weight step in the user's unit. */
export function useWeightSetting(exerciseId: string, setting: WeightSetting): number {
  return getWeightSetting(useExercisePreference(exerciseId), setting, useUnit());
}

/** `value` is in `unit`, and applies only to it. */
export function updateWeightSetting(
  exerciseId: string,
  setting: WeightSetting,
  value: number,
  unit: Unit = getCurrentUser().unit,
): void {
  const preference = getExercisePreference(exerciseId);
  updateExercisePreference(exerciseId, buildWeightSettingChanges(preference, setting, unit, value));
}
