import { beforeEach, expect, test } from '@jest/globals';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { saveWorkout } from '../../workout/workoutsStore';
import { getRankedExerciseId } from '../recordsStore';

beforeEach(async () => {
  await openTestAccount();
});

test('getRankedExerciseId returns the strongest variant, or the lift itself without a record', () => {
  const blocks = [buildBlock('deadlift', [[100, 5]]), buildBlock('sumo-deadlift', [[140, 5]])];
  saveWorkout(buildWorkout({ blocks }));
  expect(getRankedExerciseId('deadlift')).toBe('sumo-deadlift');
  expect(getRankedExerciseId('squat')).toBe('squat');
});
