import { beforeEach, expect, test } from '@jest/globals';
import { buildCustomExercise } from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { createCustomExercise, findOrCreateExercise } from '../../exercises/exercisesStore';
import { getActiveWorkout, markSetDone } from '../activeWorkout';
import { convertActiveSets, hasUnfinishedDoneSet } from '../exerciseTracking';
import { saveWorkout } from '../workoutsStore';

beforeEach(async () => void (await openTestAccount()));

test('the rows of an active workout follow a new tracking type, until one is ticked', () => {
  const exercise = createCustomExercise(buildCustomExercise());
  const block = buildBlock(exercise.id, [{ weightKg: 40, reps: 12, done: false }]);
  saveWorkout(buildWorkout({ status: 'active', blocks: [block] }));
  expect(hasUnfinishedDoneSet(exercise.id)).toBe(false);

  convertActiveSets({ ...exercise, trackingType: 'timed' });
  expect(getActiveWorkout()?.blocks[0]?.sets).toMatchObject([
    { weightKg: 40, reps: 0, durationSec: 30 },
  ]);

  markSetDone(block.sets[0]!.id);
  expect(hasUnfinishedDoneSet(exercise.id)).toBe(true);
});

test("a crew-mate's exercise is copied once when the viewer's of that name tracks something else", () => {
  const ownExercise = createCustomExercise(buildCustomExercise({ name: 'Yoke' }));
  const timedExercise = buildCustomExercise({ name: 'Yoke', trackingType: 'timed' });

  const copy = findOrCreateExercise(timedExercise);

  expect(copy).toMatchObject({ name: 'Yoke', trackingType: 'timed' });
  expect(findOrCreateExercise(timedExercise).id).toBe(copy.id);
  expect(findOrCreateExercise(buildCustomExercise({ name: 'yoke' })).id).toBe(ownExercise.id);
});
