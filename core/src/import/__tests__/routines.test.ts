import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { findCatalogExercise } from '../../catalog/exercises';
import { parseHistoryCsv } from '../historyParser';
import { createRoutineDays, listRecentRoutines } from '../routines';

function summarizeRoutines(...rows: string[]): string[] {
  const text = ['Date,Workout,Exercise,Sets,Reps,Kg,Set type', ...rows].join('\n');
  const { workouts, exercises } = parseHistoryCsv(text, { timeZone: 'UTC' });
  const getExercise = (index: number) => findCatalogExercise(exercises[index]?.exerciseId ?? '');
  return createRoutineDays(listRecentRoutines(workouts), getExercise, randomUUID).map(
    ({ name, items }) =>
      `${name}: ${items.map(({ exerciseId, sets, reps }) => `${exerciseId} ${sets}x${reps}`).join(', ')}`,
  );
}

test('each recent routine becomes a day with its latest working sets, the one that is due first', () => {
  expect(
    summarizeRoutines(
      '2025-11-01,Old,Dips,3,8,10',
      '2025-11-03,Old,Dips,3,8,10',
      '2026-03-02,Legs,Squat,3,5,100',
      '2026-03-04,Push,Bench,3,8,60',
      '2026-03-06,Legs,Squat,3,5,100',
      '2026-03-07,Hotel gym,Shrugs,3,12,40',
      '2026-03-09,Push,Bench,4,6,65',
      '2026-03-11,Legs,Squat,2,8,40,warmup',
      '2026-03-11,Legs,Squat,5,5,100',
    ),
  ).toEqual(['Push: bench-press 4x6', 'Legs: squat 5x5']);
});

test('workouts without names are grouped by their exercises', () => {
  expect(
    summarizeRoutines(
      '2026-03-02,,Squat,3,5,100',
      '2026-03-04,,Bench,3,8,60',
      '2026-03-06,,Squat,3,5,100',
    ),
  ).toEqual(['Day 1: bench-press 3x8', 'Day 2: squat 3x5']);
});
