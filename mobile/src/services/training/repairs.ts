import type { CustomExercise } from '@rackmates/core/models/exercises';
import { idSchema } from '@rackmates/core/models/primitives';
import type { Replica } from '../outbox/replica';
import type { Identified } from '../outbox/types';

const isCustomExerciseId = (id: string): boolean => idSchema.safeParse(id).success;

/** A catalogue id spells its exercise's name. */
const formatCatalogId = (id: string): string =>
  id.replace(/-/g, ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

/** Replaces an exercise that the device lacks. Any stored version takes precedence. */
export function createFallbackExercise(id: string): CustomExercise {
  return {
    id,
    name: isCustomExerciseId(id) ? 'Custom exercise' : formatCatalogId(id),
    isMain: false,
    barType: 'machine',
    trackingType: 'weighted',
    muscleGroup: 'other',
    isArchived: false,
    updatedAt: 0,
    revision: 0,
  };
}

/** Queues a stand-in for each exercise that was lost before it synced, so that its sets can sync. */
export function restoreMissingExercises(
  customExercises: Replica<CustomExercise>,
  exercises: readonly Identified[],
): void {
  for (const { id } of exercises) {
    if (!customExercises.getRecords()[id] && isCustomExerciseId(id)) {
      customExercises.saveEntity(createFallbackExercise(id));
    }
  }
}

/**
 * Moves the future timestamps of `entity`, the fields named `…At`, back by one offset so that the
 * latest is `now`. What was logged with a wrong clock can then sync, with its durations intact.
 */
export function rebaseFutureTimestamps<Entity>(entity: Entity, now: number): Entity {
  const isFuture = (key: string, value: unknown): value is number =>
    key.endsWith('At') && typeof value === 'number' && value > now;
  let offsetMs = 0;
  const text = JSON.stringify(entity, (key, value: unknown) => {
    if (isFuture(key, value)) offsetMs = Math.max(offsetMs, value - now);
    return value;
  });
  return JSON.parse(text, (key, value: unknown) =>
    isFuture(key, value) ? value - offsetMs : value,
  ) as Entity;
}
