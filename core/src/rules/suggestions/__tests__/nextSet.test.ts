import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { findCatalogExercise } from '../../../catalog/exercises';
import type { SetEntry } from '../../../models/workouts';
import { listPerformances } from '../../lastTime';
import { listRecordCandidates } from '../../records';
import { suggestNextSet } from '../nextSet';
import { findRecordReps } from '../recordReps';

const exercise = findCatalogExercise('squat')!;

/** The last of `sets` is the current one. */
function buildInput(lastTimeSets: Partial<SetEntry>[], sets: Partial<SetEntry>[]) {
  const lastWorkout = buildWorkout({
    startedAt: 1000,
    blocks: [buildBlock('squat', lastTimeSets)],
  });
  const block = buildBlock(
    'squat',
    sets.map((set, index) => ({ ...set, done: index < sets.length - 1 })),
  );
  return {
    workout: buildWorkout({ status: 'active', blocks: [block] }),
    block,
    set: block.sets.at(-1)!,
    exercise,
    performances: listPerformances(lastWorkout),
    recordCandidates: listRecordCandidates(lastWorkout, () => exercise),
    unit: 'kg' as const,
    loads: { weightStep: 2.5 },
    isWeightEdited: false,
  };
}

const RAMP = [60, 80, 100].map((weightKg) => ({ weightKg, reps: 5 }));
const listWeights = (input: Parameters<typeof suggestNextSet>[0]) => [
  ...new Set(suggestNextSet(input).map(({ weightKg }) => weightKg)),
];

test('an as-many-as-possible set is offered the reps around those that equal the last one', () => {
  const input = buildInput(
    [{ weightKg: 105, reps: 9, target: { reps: 5, isAmrap: true } }],
    [{ weightKg: 112.5, reps: 3, target: { reps: 3, isAmrap: true } }],
  );
  expect(suggestNextSet(input)).toEqual([5, 6, 7].map((reps) => ({ weightKg: 112.5, reps })));
});

test('a weight that the plan or the user chose stays', () => {
  expect(listWeights(buildInput(RAMP, [{ weightKg: 62.5, target: { reps: 5 } }]))).toEqual([62.5]);
  expect(listWeights({ ...buildInput(RAMP, [{ weightKg: 80 }]), isWeightEdited: true })).toEqual([
    80,
  ]);
});

test('a weight that the gym cannot load is not suggested', () => {
  const input = buildInput(RAMP, [RAMP[0]!, RAMP[1]!, RAMP[1]!]);
  expect(listWeights(input)).toContain(100);
  expect(listWeights({ ...input, loads: { weightStep: 2.5, weights: [80] } })).toEqual([80]);
});

test("a beginner's second set is offered nothing below the bar, and other weights for the plan's reps", () => {
  const set = { weightKg: 20, reps: 5, target: { reps: 5 } };
  const input = { ...buildInput([], [set, set]), loads: { weightStep: 2.5, minWeight: 20 } };
  const otherWeights = suggestNextSet(input).filter(({ weightKg }) => weightKg !== 20);
  expect(otherWeights).not.toEqual([]);
  expect(otherWeights.filter(({ weightKg, reps }) => weightKg < 20 || reps !== 5)).toEqual([]);
});

test.each([
  [100, [], 6],
  [95, [], 7],
  [102.5, [], 1],
  [60, [], undefined],
  [100, [{ weightKg: 100, reps: 8 }], 9],
])('after 100×5, a record at %d kg following %j takes %s reps', (weightKg, doneSets, expected) => {
  expect(findRecordReps(weightKg, 12, buildInput(RAMP, [...doneSets, { weightKg }]))).toBe(
    expected,
  );
});
