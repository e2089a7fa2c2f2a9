import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { formatHistoryCsv } from '@rackmates/core/import/historyExport';
import { afterAll, expect, test } from 'vitest';
import { buildCustomExercise } from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { getBootstrap } from '../../../../../test/support/accounts';
import { importHistory } from '../../../../../test/support/history';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';

const server = await startTestServer();
afterAll(server.close);

const STORED_ROW = '2026-03-02 18:05:10,Push,Bench Press (Barbell),3,5,100 kg';

async function importRows(user: TestUser, ...rows: string[]): Promise<number> {
  const text = ['Date,Workout,Exercise,Sets,Reps,Weight', ...rows].join('\n');
  return (await importHistory(user, text)).workoutCount;
}

async function listCustomNames(user: TestUser): Promise<string[]> {
  return (await getBootstrap(user)).training.customExercises.map(({ name }) => name).sort();
}

test('a workout is not added again after a rename, without its seconds, corrected, or from another app', async () => {
  const user = await server.createUser();
  await importRows(user, STORED_ROW);
  for (const row of [
    '2026-03-02 18:05:10,Chest day,Bench Press (Barbell),3,5,100 kg',
    '2026-03-02 18:05,Push,Bench Press (Barbell),3,5,100 kg',
    '2026-03-02 18:05:10,Push,Bench Press (Barbell),4,8,80 kg',
    '2026-03-02 18:21,Evening Workout,Flat barbell thing,3,5,220.5 lb',
    '2026-03-02,,Bench,3,5,100 kg',
  ]) {
    expect(await importRows(user, row), row).toBe(0);
  }
});

test('other workouts of that day, and the same sets on another, are added', async () => {
  const user = await server.createUser();
  await importRows(user, STORED_ROW);
  for (const row of [
    '2026-03-02 18:40,Legs,Squat,3,5,100 kg',
    '2026-03-02 07:00,Push,Bench,3,5,100 kg',
    '2026-03-02,,Dips,3,8,0',
    '2026-03-02,,Pull-ups,3,6,0',
    '2026-03-03 18:05:10,Push,Bench,3,5,100 kg',
  ]) {
    expect(await importRows(user, row), row).toBe(1);
  }
});

test('our export keeps two workouts with the same start and name, and custom exercises with similar names', async () => {
  const exercises = ['Keg toss', 'Keg tosses'].map((name) => buildCustomExercise({ name }));
  const workout = buildWorkout({ blocks: exercises.map(({ id }) => buildBlock(id, [{}])) });
  const getExercise = (id: string) =>
    findCatalogExercise(id) ?? exercises.find((exercise) => exercise.id === id)!;
  const user = await server.createUser();
  const importCopies = async (count: number): Promise<number> => {
    const text = formatHistoryCsv(
      Array.from({ length: count }, () => workout),
      getExercise,
      'kg',
    );
    return (await importHistory(user, text)).workoutCount;
  };
  expect([await importCopies(2), await importCopies(2), await importCopies(3)]).toEqual([2, 0, 1]);
  expect(await listCustomNames(user)).toEqual(['Keg toss', 'Keg tosses']);
});

test('a weighted form and an opposite direction are exercises of their own, and a plural is not', async () => {
  const user = await server.createUser();
  const names = [
    'Band Twist (Down to up)',
    'Band Twist (Up to down)',
    'Spanish Squat',
    'Weighted Spanish Squat',
  ];
  await importRows(
    user,
    ...[...names, 'spanish squats'].map((name) => `2026-03-02,,${name},2,12,20 kg`),
  );
  expect(await listCustomNames(user)).toEqual(names);
});
