import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../../factories/time';
import { buildBlock, buildWorkout } from '../../factories/workouts';
import type { TestUser } from '../../support/testUser';
import { getWorkout, saveWorkout } from '../../support/workouts';

/** Returns a block of `setCount` sets of 60×8, none of them done. */
export function buildPendingBlock(exerciseId = 'bench-press', setCount = 3): WorkoutBlock {
  return buildBlock(
    exerciseId,
    Array.from({ length: setCount }, () => ({ done: false })),
  );
}

/** Saves a live workout that started 20 minutes ago. */
export function saveActiveWorkout(
  user: TestUser,
  blocks = [buildPendingBlock()],
): Promise<Workout> {
  const startedAt = TEST_START_TIME - 20 * MINUTE_MS;
  return saveWorkout(
    user,
    buildWorkout({ status: 'active', startedAt, lastActivityAt: TEST_START_TIME, blocks }),
  );
}

export function saveYesterdaysWorkout(user: TestUser, blocks = [buildBlock()]): Promise<Workout> {
  return saveWorkout(
    user,
    buildWorkout({ name: 'Heavy day', startedAt: TEST_START_TIME - DAY_MS, blocks }),
  );
}

/** Returns the server's done sets as `weightKg×reps`. */
export async function listDoneSets(user: TestUser, workoutId: string): Promise<string[]> {
  const { blocks } = await getWorkout(user, workoutId);
  return blocks.flatMap(({ sets }) =>
    sets.filter((set) => set.done).map((set) => `${set.weightKg}×${set.reps}`),
  );
}
