import { expect, test } from 'vitest';
import { findCatalogExercise, listCatalogExercises } from '../../catalog/exercises';
import { getExerciseMuscles } from '../../guides/muscles';
import { muscleSchema, type Muscle } from '../../models/exercises';
import { getThumbnail } from '../thumbnails';

test('every catalogue thumbnail has at most eight valid paths, one of them for the working muscles', () => {
  const invalidExercises = listCatalogExercises().filter((exercise) => {
    const { paths } = getThumbnail(exercise.id, getExerciseMuscles(exercise));
    return (
      paths.length > 8 ||
      paths.some(({ path }) => path.includes('NaN')) ||
      !paths.some(({ paint }) => paint === 'primary')
    );
  });

  expect(invalidExercises.map(({ id }) => id)).toEqual([]);
});

test('a thumbnail is computed once', () => {
  const getSquatThumbnail = () =>
    getThumbnail('squat', getExerciseMuscles(findCatalogExercise('squat')!));

  expect(getSquatThumbnail()).toBe(getSquatThumbnail());
});

test("a custom exercise's thumbnail follows its muscles", () => {
  const findMusclePath = (muscle: Muscle) =>
    getThumbnail('custom', { primary: [muscle], secondary: [] }).paths.find(
      ({ paint }) => paint === 'primary',
    )?.path;

  expect(new Set(muscleSchema.options.flatMap((muscle) => findMusclePath(muscle) ?? [])).size).toBe(
    17,
  );
});
