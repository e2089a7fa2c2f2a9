import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import type { StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import type { Clock } from '../../infrastructure/clock';

/** As JSON; about 700 usual workouts. */
export const MAX_CACHE_BYTES = 8_000_000;
export const MAX_ENTRY_BYTES = 200_000;
export const ENTRY_LIFETIME_MS = 10 * MINUTE_MS;

export interface CachedWorkout {
  stored: StoredWorkout;
  /** A write from this entry is conditional on it, since any node can have changed the row. */
  rowVersion: string;
  byteCount: number;
}

/** The row that each user's latest tick on this node wrote. Nothing is ever answered from it. */
export interface ActiveWorkoutCache {
  findEntry: (userId: string) => CachedWorkout | undefined;
  /** A full cache keeps its entries, because users tick in turn and would each evict the next. */
  storeEntry: (userId: string, entry: CachedWorkout) => void;
}

export function createActiveWorkoutCache(clock: Clock): ActiveWorkoutCache {
  /** In order of expiry. */
  const entriesByUserId = new Map<string, CachedWorkout & { expiresAt: number }>();
  let totalByteCount = 0;

  function deleteEntry(userId: string): void {
    totalByteCount -= entriesByUserId.get(userId)?.byteCount ?? 0;
    entriesByUserId.delete(userId);
  }

  return {
    findEntry: (userId) => entriesByUserId.get(userId),

    storeEntry(userId, entry) {
      const now = clock.now();
      deleteEntry(userId);
      for (const [ownerId, { expiresAt }] of entriesByUserId) {
        if (expiresAt > now) break;
        deleteEntry(ownerId);
      }
      if (entry.byteCount > Math.min(MAX_ENTRY_BYTES, MAX_CACHE_BYTES - totalByteCount)) return;
      totalByteCount += entry.byteCount;
      entriesByUserId.set(userId, { ...entry, expiresAt: now + ENTRY_LIFETIME_MS });
    },
  };
}
