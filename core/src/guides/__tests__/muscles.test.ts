import { expect, test } from 'vitest';
import { buildCustomExercise } from '../../../../test/factories/training';
import { findCatalogExercise, listCatalogExercises } from '../../catalog/exercises';
import { listMovementGroups } from '../movementGroups';
import { getExerciseMuscles } from '../muscles';

test('every catalogue exercise is in one group, which has a primary muscle and repeats none', () => {
  const groups = listMovementGroups();

  expect(groups.flatMap(({ exerciseIds }) => exerciseIds).sort()).toEqual(
    listCatalogExercises()
      .map(({ id }) => id)
      .sort(),
  );
  expect(
    groups.filter(
      ({ primary, secondary }) =>
        primary.length === 0 ||
        new Set([...primary, ...secondary]).size < primary.length + secondary.length,
    ),
  ).toEqual([]);
});

test('a bench press works the chest, helped by the triceps and shoulders', () => {
  expect(getExerciseMuscles(findCatalogExercise('bench-press')!)).toEqual({
    primary: ['chest'],
    secondary: ['triceps', 'shoulders'],
  });
});

test.each([
  [{ muscleGroup: 'quads' }, ['quads'], []],
  [
    { muscleGroup: 'core', primaryMuscles: [], secondaryMuscles: ['abs', 'glutes'] },
    ['abs'],
    ['glutes'],
  ],
  [{ muscleGroup: 'other', primaryMuscles: null }, [], []],
  [
    {
      muscleGroup: 'back',
      primaryMuscles: ['traps', 'traps'],
      secondaryMuscles: ['traps', 'neck', 'neck'],
    },
    ['traps'],
    ['neck'],
  ],
])('a custom exercise with %j works %j and %j', (fields, primary, secondary) => {
  expect(getExerciseMuscles(buildCustomExercise(fields))).toEqual({ primary, secondary });
});
