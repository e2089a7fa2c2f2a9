import { trainingRoutes } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { extractWorkoutDelta } from '@rackmates/core/rules/workoutMerge';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { editSet, getWorkout, saveWorkout } from '../../../../../test/support/workouts';
import { createServices } from '../../../services';
import {
  createActiveWorkoutCache,
  ENTRY_LIFETIME_MS,
  MAX_CACHE_BYTES,
  MAX_ENTRY_BYTES,
} from '../activeWorkoutCache';

const server = await startTestServer();
afterAll(server.close);

const listReps = ({ blocks }: Workout): number[] => blocks.map(({ sets }) => sets[0]!.reps);

function buildDelta(base: Workout, blockIndex: number, reps: number): Workout {
  return extractWorkoutDelta(base, editSet(base, { reps }, { blockIndex }));
}

async function sendDelta(user: TestUser, body: Workout): Promise<number | null> {
  const params = { workoutId: body.id };
  return (await user.callRoute(trainingRoutes.saveWorkoutDelta, { params, body })).revision;
}

/** Returns a workout with 1, 8 and 8 reps whose latest write was a delta. */
async function createCachedWorkout(): Promise<{ user: TestUser; workout: Workout }> {
  const user = await server.createUser();
  const blocks = ['squat', 'dip', 'pull-up'].map((id) => buildBlock(id, [[60, 8]]));
  const started = await saveWorkout(user, buildWorkout({ status: 'active', blocks }));
  await sendDelta(user, buildDelta(started, 0, 1));
  return { user, workout: await getWorkout(user, started.id) };
}

describe('a delta that follows another on the same node', () => {
  test('is stored without reading the workout', async () => {
    const { user, workout } = await createCachedWorkout();
    const query = vi.spyOn(server.services.pool, 'query');
    await sendDelta(user, buildDelta(workout, 1, 2));
    expect(query.mock.calls).toMatchObject([[{ name: 'update_active_workout' }]]);
    query.mockRestore();
    expect(listReps(await getWorkout(user, workout.id))).toEqual([1, 2, 8]);
  });

  test("respects another node's write", async () => {
    const { user, workout } = await createCachedWorkout();
    const otherNode = createServices(server.services);
    await otherNode.workouts.saveWorkoutDelta(user.id, buildDelta(workout, 1, 2));
    expect(await sendDelta(user, buildDelta(workout, 2, 3))).toBeNull();
    expect(await sendDelta(user, extractWorkoutDelta(workout, workout))).toBeNull();
    await sendDelta(user, buildDelta(await getWorkout(user, workout.id), 2, 3));
    expect(listReps(await getWorkout(user, workout.id))).toEqual([1, 2, 3]);
  });

  test('is merged with a restored row that has the same revision', async () => {
    const { user, workout } = await createCachedWorkout();
    await server.services.database
      .updateTable('workouts')
      .set({ blocks: JSON.stringify(workout.blocks.slice(1)) })
      .where('id', '=', workout.id)
      .execute();
    await sendDelta(user, buildDelta(workout, 1, 2));
    expect(listReps(await getWorkout(user, workout.id))).toEqual([2, 8]);
  });

  test('is refused from another user', async () => {
    const { workout } = await createCachedWorkout();
    const request = sendDelta(await server.createUser(), buildDelta(workout, 1, 2));
    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('a full cache accepts another user only after an entry has expired', () => {
  let now = 0;
  const cache = createActiveWorkoutCache({ now: () => now });
  const stored = { workout: buildWorkout(), isAutoClosed: false };
  function isAccepted(userId: string, byteCount = MAX_ENTRY_BYTES): boolean {
    cache.storeEntry(userId, { stored, rowVersion: '1', byteCount });
    return cache.findEntry(userId) !== undefined;
  }
  expect(isAccepted('oversized', MAX_ENTRY_BYTES + 1)).toBe(false);
  for (let index = 0; index < MAX_CACHE_BYTES / MAX_ENTRY_BYTES; index += 1) {
    expect(isAccepted(`user ${index}`)).toBe(true);
  }
  expect([isAccepted('late'), isAccepted('user 0')]).toEqual([false, true]);
  now += ENTRY_LIFETIME_MS;
  expect(isAccepted('late')).toBe(true);
  expect(cache.findEntry('user 0')).toBeUndefined();
});
