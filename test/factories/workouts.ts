import { randomUUID } from 'node:crypto';
import type { SetEntry, Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import { HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from './time';

/** `[weightKg, reps]` for a done set, or any of a set's fields. */
export type SetSpecification = readonly [weightKg: number, reps: number] | Partial<SetEntry>;

export function buildSet(overrides: Partial<SetEntry> = {}): SetEntry {
  return {
    id: randomUUID(),
    order: 0,
    type: 'normal',
    weightKg: 60,
    reps: 8,
    durationSec: null,
    rpe: null,
    done: true,
    completedAt: null,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildBlock(
  exerciseId = 'bench-press',
  sets: readonly SetSpecification[] = [{}, {}, {}],
  overrides: Partial<WorkoutBlock> = {},
): WorkoutBlock {
  return {
    id: randomUUID(),
    order: 0,
    exerciseId,
    note: '',
    supersetGroup: null,
    updatedAt: 1,
    sets: sets.map((set, order) =>
      buildSet({ order, ...('length' in set ? { weightKg: set[0], reps: set[1] } : set) }),
    ),
    ...overrides,
  };
}

/** By default a counted workout: 45 minutes of bench press, three sets of 60×8. Blocks are numbered in the given order. */
export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  const {
    status = 'finished',
    startedAt = TEST_START_TIME - HOUR_MS,
    blocks = [buildBlock()],
  } = overrides;
  const { endedAt = status === 'finished' ? startedAt + 45 * MINUTE_MS : null } = overrides;
  return {
    id: randomUUID(),
    name: 'Push day',
    note: '',
    status,
    startedAt,
    endedAt,
    lastActivityAt: endedAt ?? startedAt,
    timeZone: 'UTC',
    splitDayId: null,
    sourceCardId: null,
    joinedWorkoutId: null,
    importId: null,
    updatedAt: endedAt ?? startedAt,
    deletedIds: [],
    revision: 0,
    ...overrides,
    blocks: blocks.map((block, order) => ({ ...block, order })),
  };
}
