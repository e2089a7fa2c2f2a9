import { getExerciseGuide } from '@rackmates/core';
import { expect, test } from 'vitest';
import { listCatalogExercises } from '../../catalog/exercises';

const guides = listCatalogExercises().map((exercise) => ({
  ...exercise,
  ...getExerciseGuide(exercise.id),
}));

test('every catalogue exercise has three or four steps of its own and a mistake', () => {
  const incompleteGuides = guides.filter(
    ({ steps = [], mistake }) => steps.length < 3 || steps.length > 4 || !mistake,
  );

  expect(incompleteGuides).toEqual([]);
  expect(new Set(guides.map(({ steps }) => steps?.join())).size).toBe(guides.length);
});

test.each([
  [/dumbbell/i, ['dumbbell']],
  [/kettlebell/i, ['kettlebell']],
  [/pulley|cable/i, ['cable']],
  [/\bband\b/i, ['band']],
  [/\bEZ\b/, ['ezBar']],
  [/unhook/i, ['smithMachine']],
])('%s appears only in the guides for %s', (pattern, expectedEquipment) => {
  const matches = guides.filter(({ steps, mistake }) =>
    pattern.test(`${steps?.join()} ${mistake}`),
  );

  expect([...new Set(matches.map(({ equipment }) => equipment))]).toEqual(expectedEquipment);
});

test('illustration is null for an exercise without a drawing', () => {
  expect(getExerciseGuide('romanian-deadlift')?.illustration).toMatchObject({ view: 'side' });
  expect(getExerciseGuide('yoga')?.illustration).toBeNull();
});

test.each(['', 'unknown-lift', 'constructor', '__proto__'])(
  'the id "%s" has no guide',
  (exerciseId) => {
    expect(getExerciseGuide(exerciseId)).toBeNull();
  },
);
