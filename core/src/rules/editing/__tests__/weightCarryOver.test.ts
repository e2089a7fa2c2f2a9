import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { changeSetWeight, type WeightEdits } from '../weightCarryOver';

function applyWeightChanges(
  weights: number[],
  changes: [setIndex: number, weightKg: number][],
  doneSetIndex?: number,
): number[] {
  const block = buildBlock(
    'bench-press',
    weights.map((weightKg, index) => ({ weightKg, done: index === doneSetIndex })),
  );
  let state = { workout: buildWorkout({ blocks: [block] }), weightEdits: new Map() as WeightEdits };
  for (const [setIndex, weightKg] of changes) {
    const change = { setId: block.sets[setIndex]!.id, weightKg };
    state = changeSetWeight(state.workout, change, state.weightEdits, 10);
  }
  return state.workout.blocks[0]!.sets.map((set) => set.weightKg);
}

test('a weight carries to the following sets that had the same weight', () => {
  expect(applyWeightChanges([80, 80, 80, 70], [[1, 82.5]])).toEqual([80, 82.5, 82.5, 70]);
});

test('a weight does not carry to a done set', () => {
  expect(applyWeightChanges([80, 80, 80], [[0, 85]], 1)).toEqual([85, 80, 85]);
});

test('a weight does not carry to a set that the user changed', () => {
  expect(
    applyWeightChanges(
      [80, 80, 80],
      [
        [2, 85],
        [2, 80],
        [0, 90],
      ],
    ),
  ).toEqual([90, 90, 80]);
});

test('typing through the weight of a later set leaves that set unchanged', () => {
  expect(
    applyWeightChanges(
      [90, 90, 10],
      [
        [0, 1],
        [0, 10],
        [0, 100],
      ],
    ),
  ).toEqual([100, 100, 10]);
});
