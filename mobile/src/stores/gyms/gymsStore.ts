import type { Gym } from '@rackmates/core/models/gyms';
import {
  computeAvailableLoads,
  type AvailableLoads,
  type LoadContext,
} from '@rackmates/core/rules/availableLoads';
import { findCurrentGym } from '@rackmates/core/rules/gyms';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import { useMemo } from 'react';
import { getNow } from '../../services/appServices';
import { getCurrentUser, useUnit } from '../account/authStore';
import {
  getExercise,
  getExercisePreference,
  useExercise,
  useExercisePreference,
} from '../exercises/exercisesStore';
import {
  listPersonalEntities,
  updatePersonalEntity,
  usePersonalEntities,
} from '../sync/personalEntitiesStore';

export function getCurrentGym(): Gym | undefined {
  return findCurrentGym(listPersonalEntities('gym'));
}

export function useCurrentGym(): Gym | undefined {
  return findCurrentGym(usePersonalEntities('gym'));
}

/** `null` selects the standard equipment. */
export function selectGym(gymId: string | null): void {
  const activatedAt = getNextUpdatedAt(getCurrentGym()?.activatedAt ?? 0, getNow());
  for (const gym of listPersonalEntities('gym')) {
    if (gym.id === gymId) updatePersonalEntity('gym', gym.id, { activatedAt });
    else if (gym.activatedAt !== null) updatePersonalEntity('gym', gym.id, { activatedAt: null });
  }
}

/** Returns the loads of the exercise in the current gym, in the user's unit. */
export function getAvailableLoads(exerciseId: string): AvailableLoads {
  return computeAvailableLoads({
    exercise: getExercise(exerciseId),
    preference: getExercisePreference(exerciseId),
    unit: getCurrentUser().unit,
    gym: getCurrentGym(),
  });
}

export function useLoadContext(exerciseId: string): LoadContext {
  const exercise = useExercise(exerciseId);
  const preference = useExercisePreference(exerciseId);
  const unit = useUnit();
  const gym = useCurrentGym();
  return useMemo(() => ({ exercise, preference, unit, gym }), [exercise, preference, unit, gym]);
}

export function useAvailableLoads(exerciseId: string): AvailableLoads {
  const context = useLoadContext(exerciseId);
  return useMemo(() => computeAvailableLoads(context), [context]);
}
