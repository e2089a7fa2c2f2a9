import { expect, test } from 'vitest';
import { buildCustomExercise } from '../../../../test/factories/training';
import { listCatalogExercises } from '../exercises';
import { searchExercises } from '../exerciseSearch';

function searchIds(query: string, recentIds?: string[]): string[] {
  return searchExercises(listCatalogExercises(), query, recentIds).map(({ id }) => id);
}

test.each([
  ['BENCH', 'bench-press'],
  ['press incline db', 'incline-dumbbell-press'],
  ['pullups', 'pull-up'],
  ['pull ups', 'pull-up'],
  ['ohp', 'overhead-press'],
  ['rdl', 'romanian-deadlift'],
  ['db rdl', 'dumbbell-romanian-deadlift'],
  ['bss', 'bulgarian-split-squat'],
  ['crunches', 'crunch'],
  ['farmers', 'farmers-carry'],
  ['squ', 'squat'],
  ['sqaut', 'squat'],
  ['dedlift', 'deadlift'],
  ['sentadilla', 'squat'],
])('searchExercises ranks %j as %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each(['Lat Pulldown', 'Close-Grip Bench Press', 'Assisted Pull-up', 'Safety Bar Squat'])(
  'searchExercises finds %s after every keystroke',
  (name) => {
    const prefixes = Array.from(name, (_, index) => name.slice(0, index + 1));
    const hasResult = (query: string): boolean =>
      searchExercises(listCatalogExercises(), query).some((exercise) => exercise.name === name);
    expect(prefixes.filter((prefix) => !hasResult(prefix))).toEqual([]);
  },
);

test('searchExercises matches the muscle group and equipment', () => {
  expect(searchIds('calves barbell')).toEqual(['barbell-calf-raise']);
  expect(searchIds('quads machine')).toContain('leg-extension');
});

test('searchExercises ranks an exact match, then recent exercises', () => {
  expect(searchIds('curl', ['seated-leg-curl']).slice(0, 2)).toEqual([
    'dumbbell-curl',
    'seated-leg-curl',
  ]);
});

test('searchExercises finds a custom exercise in any script, and nothing for other text', () => {
  const exercises = ['Жим лёжа', '🦵 thing'].map((name) => buildCustomExercise({ name }));
  expect(searchExercises(exercises, 'жим')).toEqual([exercises[0]]);
  expect(searchExercises(exercises, '🦵')).toEqual([exercises[1]]);
  expect(searchIds('(.*')).toEqual([]);
});
