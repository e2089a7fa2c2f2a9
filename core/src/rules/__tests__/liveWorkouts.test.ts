import { expect, test } from 'vitest';
import { buildBlock } from '../../../../test/factories/workouts';
import { findCatalogExercise } from '../../catalog/exercises';
import { listMissingItems } from '../liveWorkouts';

const superset = ['squat', 'pull-up'].map((id) => ({
  exercise: findCatalogExercise(id)!,
  supersetGroup: 1,
}));

test.each([
  ['keeps a whole superset', buildBlock('deadlift'), ['squat 1', 'pull-up 1']],
  ['skips an exercise that the joiner has', buildBlock('squat'), ['pull-up null']],
  [
    "links nothing to the joiner's own superset",
    buildBlock('deadlift', [], { supersetGroup: 1 }),
    ['squat null', 'pull-up null'],
  ],
])('listMissingItems %s', (_, block, expected) => {
  const items = listMissingItems(superset, [block]);
  expect(items.map(({ exercise, supersetGroup }) => `${exercise.id} ${supersetGroup}`)).toEqual(
    expected,
  );
});
