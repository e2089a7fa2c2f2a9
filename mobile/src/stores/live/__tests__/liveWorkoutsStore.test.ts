import { expect, jest, test } from '@jest/globals';
import type { Workout } from '@rackmates/core/models/workouts';
import { createLiveWorkout } from '@rackmates/core/rules/liveWorkouts';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { getExercise } from '../../exercises/exercisesStore';
import {
  applyLiveWorkout,
  endLiveWorkout,
  refreshLiveWorkouts,
  useLiveWorkoutsStore,
} from '../liveWorkoutsStore';

const buildLiveWorkout = (userId: string, overrides: Partial<Workout> = {}) =>
  createLiveWorkout(userId, buildWorkout({ status: 'active', ...overrides }), getExercise);

test('a late response neither overwrites a newer update nor revives an ended workout', async () => {
  const { services } = await openTestAccount();
  const [updated, ended] = [buildLiveWorkout('updated'), buildLiveWorkout('ended')];
  applyLiveWorkout(buildLiveWorkout('endedWhileOffline'));
  jest.spyOn(services.apiClient, 'callRoute').mockResolvedValue({ liveWorkouts: [updated, ended] });

  const refresh = refreshLiveWorkouts();
  applyLiveWorkout({ ...updated, revision: 5 });
  endLiveWorkout(ended.id);
  await refresh;
  expect(useLiveWorkoutsStore.getState().workoutsByUserId).toEqual({
    updated: { ...updated, revision: 5 },
  });
});

test("of one user's two workouts the one with the later activity is held", async () => {
  await openTestAccount();
  const laterWorkout = buildLiveWorkout('lifter', { lastActivityAt: 200 });
  applyLiveWorkout(laterWorkout);
  applyLiveWorkout(buildLiveWorkout('lifter', { lastActivityAt: 100, revision: 9 }));
  expect(useLiveWorkoutsStore.getState().workoutsByUserId).toEqual({ lifter: laterWorkout });
});
