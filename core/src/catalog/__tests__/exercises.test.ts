import { describe, expect, test } from 'vitest';
import { listExerciseNameKeys } from '../../import/exerciseMatching';
import { exerciseSchema } from '../../models/exercises';
import { findCatalogExercise, listCatalogExercises } from '../exercises';
import { EXERCISE_IDS_BY_MAIN_LIFT } from '../mainLifts';

const exercises = listCatalogExercises();
const exerciseIds = exercises.map(({ id }) => id).sort();

describe('listCatalogExercises', () => {
  test('returns at least 250 valid exercises with distinct ids', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(250);
    expect(new Set(exerciseIds).size).toBe(exercises.length);
    expect(exercises.filter((exercise) => !exerciseSchema.safeParse(exercise).success)).toEqual([]);
  });

  // Stored workouts refer to these ids, so the snapshot may only gain lines.
  test('keeps every released id', async () => {
    await expect(`${exerciseIds.join('\n')}\n`).toMatchFileSnapshot('exerciseIds.txt');
  });

  test('sets isMain on exactly the exercises that count toward a ranked lift', () => {
    const mainExerciseIds = exercises.filter(({ isMain }) => isMain).map(({ id }) => id);
    expect(mainExerciseIds.sort()).toEqual(Object.values(EXERCISE_IDS_BY_MAIN_LIFT).flat().sort());
  });

  test('gives no name or alias to two exercises', () => {
    const nameKeys = exercises.flatMap((exercise) => [...new Set(listExerciseNameKeys(exercise))]);
    expect(nameKeys.filter((nameKey, index) => nameKeys.indexOf(nameKey) !== index)).toEqual([]);
  });
});

describe('findCatalogExercise', () => {
  test.each([
    ['bench-press', 'Bench Press', 'barbell', 'weighted'],
    ['lateral-raise', 'Lateral Raise', 'dumbbell', 'weighted'],
    ['pull-up', 'Pull-up', 'body', 'bodyweight'],
    ['assisted-dip', 'Assisted Dip', 'machine', 'assisted'],
    ['plank', 'Plank', 'body', 'timed'],
    ['farmers-carry', "Farmer's Carry", 'dumbbell', 'weightedDistance'],
    ['rowing-machine', 'Rowing Machine', 'machine', 'distance'],
  ])('resolves %s', (exerciseId, name, barType, trackingType) => {
    expect(findCatalogExercise(exerciseId)).toMatchObject({ name, barType, trackingType });
  });

  test('returns undefined for an unknown id', () => {
    expect(findCatalogExercise('constructor')).toBeUndefined();
  });
});
