import { MAX_BLOCKS_PER_WORKOUT, MAX_NOTE_LENGTH } from '@rackmates/core/models/limits';
import type { Workout } from '@rackmates/core/models/workouts';
import { buildBlock, buildWorkout } from './workouts';

/** The longest note, in characters of four bytes. */
export const LARGEST_NOTE = '💪'.repeat(MAX_NOTE_LENGTH);

/** A valid workout of about 900 kB. */
export function buildLargeWorkout(overrides: Partial<Workout> = {}): Workout {
  const blocks = Array.from({ length: MAX_BLOCKS_PER_WORKOUT }, () =>
    buildBlock('bench-press', [{}, {}, {}, {}, {}], { note: LARGEST_NOTE }),
  );
  return buildWorkout({ blocks, ...overrides });
}
