import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import type { CustomExercise } from '@rackmates/core/models/exercises';
import type { Replica } from '../outbox/replica';
import type { Identified } from '../outbox/types';

/** Stands in for a custom exercise that the device lacks. Any stored version outranks it. */
export function createFallbackExercise(id: string): CustomExercise {
  return {
    id,
    name: 'Custom exercise',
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
    if (!customExercises.getRecords()[id] && !findCatalogExercise(id)) {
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
