import type { CustomExercise } from '@rackmates/core/models/exercises';
import type { Gym } from '@rackmates/core/models/gyms';
import type { Split, SplitDay } from '@rackmates/core/models/splits';
import type { TrainingBootstrap } from '@rackmates/core/models/training';
import { createGymDraft } from '@rackmates/core/rules/gyms';
import { randomUUID } from 'node:crypto';

export const EMPTY_TRAINING_BOOTSTRAP: TrainingBootstrap = {
  customExercises: [],
  exercisePreferences: [],
  splits: { revision: 0, splits: [] },
  history: { revision: 0, workouts: [], performances: [] },
};

export function buildCustomExercise(overrides: Partial<CustomExercise> = {}): CustomExercise {
  return {
    id: randomUUID(),
    name: 'Sandbag shouldering',
    isMain: false,
    barType: 'machine',
    trackingType: 'weighted',
    muscleGroup: 'fullBody',
    isArchived: false,
    updatedAt: 1,
    revision: 0,
    ...overrides,
  };
}

/** Each exercise has a target of 3 sets of 8. */
export function buildSplitDay(name = 'Push', exerciseIds = ['bench-press']): SplitDay {
  return {
    id: randomUUID(),
    name,
    items: exerciseIds.map((exerciseId) => ({
      id: randomUUID(),
      exerciseId,
      sets: 3,
      reps: 8,
      maxReps: null,
      durationSec: null,
      supersetGroup: null,
    })),
  };
}

export function buildSplit(overrides: Partial<Split> = {}): Split {
  return {
    id: randomUUID(),
    name: 'My split',
    days: [buildSplitDay()],
    activatedAt: 1,
    updatedAt: 1,
    revision: 0,
    ...overrides,
  };
}

export function buildGym(overrides: Partial<Gym> = {}): Gym {
  return {
    ...createGymDraft('My gym', overrides.unit ?? 'kg'),
    id: randomUUID(),
    activatedAt: 1,
    updatedAt: 1,
    revision: 0,
    ...overrides,
  };
}
