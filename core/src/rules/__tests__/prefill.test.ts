import { expect, test } from 'vitest';
import {
  buildBlock,
  buildWorkout,
  type SetSpecification,
} from '../../../../test/factories/workouts';
import { findCatalogExercise } from '../../catalog/exercises';
import type { PerformedSet } from '../../models/training';
import { listPerformances } from '../lastTime';
import { createTemplateItem, findLastTimeSet, prefillSets, selectLastTimeSets } from '../prefill';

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
  expect(
    findLastTimeSet(lastTimeSets, { isWarmup: true, setNumber: 1, dropNumber: 0 })?.weightKg,
  ).toBe(40);
  expect(
    findLastTimeSet(lastTimeSets, { isWarmup: false, setNumber: 1, dropNumber: 0 })?.weightKg,
  ).toBe(80);
  expect(
    findLastTimeSet(lastTimeSets, { isWarmup: true, setNumber: 2, dropNumber: 0 }),
  ).toBeUndefined();
});

test('createTemplateItem keeps the counts and reps and omits the weights', () => {
  expect(createTemplateItem(exercise, lastTimeSets, 4)).toEqual({
    exercise,
    setCount: 2,
    warmupSetCount: 1,
    setTypes: ['warmup', 'normal', 'normal'],
    reps: 8,
    durationSec: null,
    supersetGroup: 4,
  });
});

function performBlocks(...blockSets: SetSpecification[][]): PerformedSet[][] {
  const blocks = blockSets.map((sets) => buildBlock('bench-press', sets));
  return listPerformances(buildWorkout({ blocks }))[0]!.blocks;
}

const performSets = (...sets: SetSpecification[]): PerformedSet[] => performBlocks(sets)[0]!;
const buildDropSet = (weightKg: number): SetSpecification => ({ type: 'dropSet', weightKg });

test('three sets that each had a drop set are prefilled as six', () => {
  const sets = performSets(
    [80, 8],
    buildDropSet(60),
    [80, 7],
    buildDropSet(55),
    [75, 6],
    buildDropSet(50),
  );
  const expectedSets = [
    'normal 80×8',
    'dropSet 60×8',
    'normal 80×7',
    'dropSet 55×8',
    'normal 75×6',
    'dropSet 50×8',
  ];
  expect(formatSets(prefillSets({ exercise, setCount: 3 }, sets))).toEqual(expectedSets);
  expect(formatSets(prefillSets({ exercise }, sets))).toEqual(expectedSets);
  expect(formatSets(prefillSets({ exercise, setCount: 4 }, sets))).toEqual([
    ...expectedSets,
    'normal 75×6',
  ]);
});

test("a copied workout has its author's drop sets and not the viewer's", () => {
  const item = createTemplateItem(
    exercise,
    performSets([100, 5], [100, 5], buildDropSet(70)),
    null,
  );
  expect(item.setCount).toBe(2);
  expect(formatSets(prefillSets(item, []))).toEqual(['normal 0×5', 'normal 0×5', 'dropSet 0×5']);
  expect(
    prefillSets(item, performSets([60, 8], buildDropSet(40), [60, 6])).map(({ type }) => type),
  ).toEqual(['normal', 'normal', 'dropSet']);
});

test('sets after a skipped one keep their own rows', () => {
  const sets = performSets({ done: false }, buildDropSet(40), [70, 6], [80, 4]);
  const findWeight = (setNumber: number, dropNumber = 0): number | undefined =>
    findLastTimeSet(sets, { isWarmup: false, setNumber, dropNumber })?.weightKg;
  expect([findWeight(1), findWeight(1, 1), findWeight(2), findWeight(3)]).toEqual([
    undefined,
    40,
    70,
    80,
  ]);
  expect(formatSets(prefillSets({ exercise }, sets))).toEqual([
    'normal 70×6',
    'dropSet 40×8',
    'normal 70×6',
    'normal 80×4',
  ]);
});

test('blocks after a skipped one keep their own numbers', () => {
  const blocks = performBlocks([{ done: false }], [[100, 5]], [[60, 10]]);
  expect(selectLastTimeSets(blocks, 1)).toMatchObject([{ weightKg: 100 }]);
});

test('a rower opens as one row, and drops a weight that it cannot show', () => {
  const rower = { exercise: findCatalogExercise('rowing-machine')! };
  const expectedSet = { type: 'normal', weightKg: 0, reps: 0, distanceM: 0 };
  expect(prefillSets(rower, [])).toEqual([{ ...expectedSet, durationSec: 600 }]);
  expect(prefillSets(rower, performSets({ weightKg: 5, reps: 0, durationSec: 480 }))).toEqual([
    { ...expectedSet, durationSec: 480 },
  ]);
});

test('a carry follows the measure of its target, else that of last time, else distance', () => {
  const carry = { exercise: findCatalogExercise('farmers-carry')!, setCount: 1 };
  const timedSets = performSets({ weightKg: 40, reps: 0, durationSec: 45 });
  expect(prefillSets(carry, [])).toMatchObject([{ distanceM: 20, durationSec: null }]);
  expect(prefillSets(carry, timedSets)).toEqual(timedSets);
  expect(prefillSets({ ...carry, distanceM: 30 }, timedSets)).toMatchObject([
    { weightKg: 40, distanceM: 30, durationSec: null },
  ]);
});
