import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { findCatalogExercise } from '../../../catalog/exercises';
import { workoutSchema, type Workout } from '../../../models/workouts';
import { mergeWorkouts } from '../../workoutMerge';
import {
  addBlocks,
  deleteBlock,
  linkSuperset,
  moveBlock,
  replaceExercise,
  restoreBlock,
} from '../blocks';
import { addSet, deleteSets, restoreSet, updateSets } from '../sets';
import { changeSetValue, NO_VALUE_EDITS } from '../valueCarryOver';
import { completeSet, finishWorkout, truncateBlocks, untickSet } from '../workouts';

const NOW = 5000;
const context = { now: NOW, generateId: randomUUID };
const exercise = findCatalogExercise('bench-press')!;
const targetValues = { type: 'normal', weightKg: 0, reps: 12, durationSec: null } as const;

const workout = buildWorkout({
  status: 'active',
  startedAt: 1000,
  blocks: [
    buildBlock('bench-press', [[80, 8], { weightKg: 85, reps: 5, done: false }]),
    buildBlock('dip'),
    buildBlock('pull-up'),
  ],
});
const [bench, dip, pullUp] = [workout.blocks[0]!, workout.blocks[1]!, workout.blocks[2]!];
const [doneSet, pendingSet] = [bench.sets[0]!, bench.sets[1]!];

const formatBlocks = ({ blocks }: Workout): string[] =>
  blocks.map(
    ({ exerciseId, sets }) =>
      `${exerciseId} ${sets.map((set) => `${set.weightKg}×${set.reps}`).join()}`,
  );

test('completeSet updates its set only, and shares every other object', () => {
  const result = completeSet(workout, pendingSet.id, 4000, NOW);
  expect(result.blocks[0]!.sets[1]).toMatchObject({
    done: true,
    completedAt: 4000,
    updatedAt: NOW,
  });
  expect(result.blocks[0]!.sets[0]).toBe(doneSet);
  expect(result.blocks[0]!.updatedAt).toBe(bench.updatedAt);
  expect(result.blocks[1]).toBe(dip);
  expect(completeSet(result, pendingSet.id, 4500, NOW)).toBe(result);
  expect(completeSet(result, randomUUID(), 4500, NOW)).toBe(result);
});

const carryWeight = (source: Workout, now: number): Workout =>
  changeSetValue(
    updateSets(source, [doneSet.id], { weightKg: pendingSet.weightKg }, now),
    { setId: doneSet.id, field: 'weightKg', value: 90 },
    NO_VALUE_EDITS,
    now,
  ).workout;

function expectMergedSet(left: Workout, right: Workout, expectedSet: object): void {
  expect(mergeWorkouts(left, right).blocks[0]!.sets[1]).toMatchObject(expectedSet);
  expect(mergeWorkouts(right, left).blocks[0]!.sets[1]).toMatchObject(expectedSet);
}

test('a weight that an outdated copy carries to a set does not undo its tick', () => {
  const outdatedCopy = carryWeight(workout, NOW + 1000);
  expect(outdatedCopy.blocks[0]!.sets[1]!.weightKg).toBe(90);
  const tickedCopy = completeSet(workout, pendingSet.id, NOW, NOW);
  expectMergedSet(tickedCopy, outdatedCopy, { done: true, weightKg: 85 });
});

test('an untick undoes the tick that it saw and no later one, regardless of the timestamps', () => {
  const tickedCopy = completeSet(workout, pendingSet.id, NOW, NOW);
  const untickedCopy = untickSet(tickedCopy, pendingSet.id, 0);
  expectMergedSet(tickedCopy, untickedCopy, { done: false, completedAt: null });
  const retickedCopy = completeSet(untickedCopy, pendingSet.id, 0, 0);
  expectMergedSet(retickedCopy, carryWeight(untickedCopy, NOW + 1000), {
    done: true,
    weightKg: 85,
  });
});

test('an edit sorts after the previous version after the clock moved back', () => {
  expect(updateSets(workout, [doneSet.id], { reps: 9 }, 0).blocks[0]!.sets[0]!.updatedAt).toBe(2);
});

test('addSet repeats the previous working set, and puts a warm-up first', () => {
  const lastTimeSets = [{ type: 'warmup', weightKg: 40, reps: 10, durationSec: null } as const];
  const addBenchSet = (isWarmup: boolean): string | undefined =>
    formatBlocks(addSet(workout, { block: bench, isWarmup, lastTimeSets, exercise }, context))[0];
  expect(addBenchSet(false)).toBe('bench-press 80×8,85×5,85×5');
  expect(addBenchSet(true)).toBe('bench-press 40×10,80×8,85×5');
});

test('a deleted set or block is restored at its index under a new id', () => {
  const withSet = restoreSet(
    deleteSets(workout, [doneSet.id]),
    { block: bench, set: doneSet },
    context,
  );
  const result = restoreBlock(deleteBlock(withSet, dip.id), dip, 1, context);
  expect(formatBlocks(result)).toEqual(formatBlocks(workout));
  expect(result.deletedIds).toEqual(expect.arrayContaining([doneSet.id, dip.id]));
  expect(JSON.stringify(result.blocks)).not.toMatch(new RegExp(result.deletedIds.join('|')));
});

test('linkSuperset extends an existing superset', () => {
  const result = linkSuperset(
    linkSuperset(workout, [dip.id, pullUp.id], NOW),
    [bench.id, dip.id],
    NOW,
  );
  expect(result.blocks.map((block) => block.supersetGroup)).toEqual([0, 0, 0]);
});

test.each([
  [true, ['barbell-row 80×8,0×12', 'dip 60×8,60×8,60×8']],
  [false, ['bench-press 80×8', 'barbell-row 0×12']],
])(
  'replaceExercise keeps done sets when shouldMoveDoneSets is %s',
  (shouldMoveDoneSets, expectedBlocks) => {
    const sets = [targetValues, targetValues];
    const replacement = { block: bench, exerciseId: 'barbell-row', sets, shouldMoveDoneSets };
    expect(formatBlocks(replaceExercise(workout, replacement, context)).slice(0, 2)).toEqual(
      expectedBlocks,
    );
  },
);

test('finishWorkout keeps the sets that are not done, and never ends before the start', () => {
  const result = finishWorkout(workout, 500, NOW);
  expect(result).toMatchObject({ status: 'finished', endedAt: 1000 });
  expect(result.blocks).toBe(workout.blocks);
});

test('finishWorkout keeps the duration up to lastActivityAt after the clock moved back', () => {
  expect(finishWorkout({ ...workout, lastActivityAt: 4000 }, 500, 500).endedAt).toBe(4000);
});

test('truncateBlocks drops the sets past the limit', () => {
  const block = { exerciseId: 'dip', supersetGroup: null, sets: Array(300).fill(targetValues) };
  expect(truncateBlocks([block, block, block]).map(({ sets }) => sets.length)).toEqual([
    300, 200, 0,
  ]);
});

test('any sequence of insertions and moves leaves a valid workout sorted by order', () => {
  const operationArbitrary = fc.tuple(
    fc.constantFrom('move', 'block', 'set', 'warmup'),
    fc.nat(),
    fc.nat(),
  );
  const property = fc.property(fc.array(operationArbitrary, { minLength: 60 }), (operations) => {
    let result = workout;
    for (const [operation, source, destination] of operations) {
      const block = result.blocks[source % result.blocks.length]!;
      const index = destination % result.blocks.length;
      if (operation === 'move') {
        result = moveBlock(result, block.id, index, NOW);
        expect(result.blocks[index]!.id).toBe(block.id);
      } else if (operation === 'block') {
        result = addBlocks(result, [block], context, index);
      } else {
        const isWarmup = operation === 'warmup';
        result = addSet(result, { block, isWarmup, lastTimeSets: [], exercise }, context);
      }
    }
    for (const entries of [result.blocks, ...result.blocks.map((block) => block.sets)]) {
      const orders = entries.map((entry) => entry.order);
      expect(orders).toEqual([...new Set(orders)].sort((left, right) => left - right));
    }
    expect(workoutSchema.safeParse(result).error).toBeUndefined();
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
