import { beforeEach, expect, test } from '@jest/globals';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { deleteWorkout, saveWorkout } from '../../workout/workoutsStore';
import { applyRecords, getRankedExerciseId, getWorkoutCount } from '../recordsStore';

beforeEach(async () => {
  await openTestAccount();
});

test('getWorkoutCount counts each unsynced finish and deletion once in a long history', () => {
  const recentWorkout = buildWorkout({ revision: 5 });
  const newWorkout = buildWorkout({ revision: 6 });
  const snapshot = { records: [], recentSince: 1000, recentWorkoutIds: [recentWorkout.id] };
  applyRecords({ ...snapshot, revision: 1, workoutCount: 150 });

  saveWorkout(recentWorkout);
  saveWorkout(buildWorkout({ startedAt: 10, revision: 2 }));
  expect(getWorkoutCount()).toBe(150);
  saveWorkout(newWorkout);
  saveWorkout(buildWorkout({ startedAt: 20, revision: 0 }));
  expect(getWorkoutCount()).toBe(152);
  deleteWorkout(recentWorkout.id);
  expect(getWorkoutCount()).toBe(151);

  const recentWorkoutIds = [recentWorkout.id, newWorkout.id];
  applyRecords({ ...snapshot, recentWorkoutIds, revision: 2, workoutCount: 151 });
  expect(getWorkoutCount()).toBe(151);
});

test('getRankedExerciseId returns the strongest variant, or the lift itself without a record', () => {
  const blocks = [buildBlock('deadlift', [[100, 5]]), buildBlock('sumo-deadlift', [[140, 5]])];
  saveWorkout(buildWorkout({ blocks }));
  expect(getRankedExerciseId('deadlift')).toBe('sumo-deadlift');
  expect(getRankedExerciseId('squat')).toBe('squat');
});
