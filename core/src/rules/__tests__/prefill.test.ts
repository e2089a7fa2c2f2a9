import { expect, test } from 'vitest';
import { buildBlock } from '../../../../test/factories/workouts';
import { findCatalogExercise } from '../../catalog/exercises';
import type { PerformedSet } from '../../models/training';
import { createTemplateItem, findLastTimeSet, prefillSets } from '../prefill';

const exercise = findCatalogExercise('bench-press')!;
const lastTimeSets = buildBlock('bench-press', [
  { type: 'warmup', weightKg: 40, reps: 10 },
  [80, 8],
  { type: 'failure', weightKg: 80, reps: 7 },
]).sets;

const formatSets = (sets: PerformedSet[]): string[] =>
  sets.map(({ type, weightKg, reps }) => `${type} ${weightKg}×${reps}`);

test('prefillSets takes the values from last time and the count from the item', () => {
  expect(formatSets(prefillSets({ exercise, setCount: 3, reps: 5 }, lastTimeSets))).toEqual([
    'warmup 40×10',
    'normal 80×8',
    'normal 80×7',
    'normal 80×7',
  ]);
  expect(
    formatSets(prefillSets({ exercise, setCount: 1, warmupSetCount: 0 }, lastTimeSets)),
  ).toEqual(['normal 80×8']);
});

test('prefillSets takes an omitted count from last time', () => {
  expect(prefillSets({ exercise }, lastTimeSets.slice(0, 2))).toHaveLength(2);
});

test('prefillSets uses the targets without last-time numbers', () => {
  expect(formatSets(prefillSets({ exercise, setCount: 2, reps: 5 }, []))).toEqual([
    'normal 0×5',
    'normal 0×5',
  ]);
  expect(
    prefillSets({ exercise: findCatalogExercise('plank')!, setCount: 1, durationSec: 45 }, []),
  ).toEqual([{ type: 'normal', weightKg: 0, reps: 0, durationSec: 45 }]);
});

test('findLastTimeSet matches warm-ups to warm-ups', () => {
  expect(findLastTimeSet(lastTimeSets, { isWarmup: true, setNumber: 1 })?.weightKg).toBe(40);
  expect(findLastTimeSet(lastTimeSets, { isWarmup: false, setNumber: 1 })?.weightKg).toBe(80);
  expect(findLastTimeSet(lastTimeSets, { isWarmup: true, setNumber: 2 })).toBeUndefined();
});

test('createTemplateItem keeps the counts and reps and omits the weights', () => {
  expect(createTemplateItem(exercise, lastTimeSets, 4)).toEqual({
    exercise,
    setCount: 2,
    warmupSetCount: 1,
    reps: 8,
    durationSec: null,
    supersetGroup: 4,
  });
});
