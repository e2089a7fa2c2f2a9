import type { CustomExercise } from '@rackmates/core/models/exercises';
import type { Gym } from '@rackmates/core/models/gyms';
import type { SetGroup, Split, SplitDay, SplitItem } from '@rackmates/core/models/splits';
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

/** By default 3 sets of 8. */
export function buildSplitItem(overrides: Partial<SplitItem> = {}): SplitItem {
  return {
    id: randomUUID(),
    exerciseId: 'bench-press',
    sets: 3,
    reps: 8,
    maxReps: null,
    durationSec: null,
    supersetGroup: null,
    ...overrides,
  };
}

export function buildSetGroup(overrides: Partial<SetGroup> = {}): SetGroup {
  return { id: randomUUID(), count: 1, reps: 5, ...overrides };
}

export function buildSplitDay(name = 'Push', exerciseIds = ['bench-press']): SplitDay {
  return {
    id: randomUUID(),
    name,
    items: exerciseIds.map((exerciseId) => buildSplitItem({ exerciseId })),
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
