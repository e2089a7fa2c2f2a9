import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { changeSetValue, NO_VALUE_EDITS } from '../valueCarryOver';

function applyWeightChanges(
  weights: number[],
  changes: [setIndex: number, weightKg: number][],
  doneSetIndex?: number,
): number[] {
  const block = buildBlock(
    'bench-press',
    weights.map((weightKg, index) => ({ weightKg, done: index === doneSetIndex })),
  );
  let state = { workout: buildWorkout({ blocks: [block] }), valueEdits: NO_VALUE_EDITS };
  for (const [setIndex, weightKg] of changes) {
    const change = { setId: block.sets[setIndex]!.id, field: 'weightKg', value: weightKg } as const;
    state = changeSetValue(state.workout, change, state.valueEdits, 10);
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

test('reps carry to the later untouched sets with the same target, whatever their weight', () => {
  const target = { reps: 5 };
  const sets = [{}, { weightKg: 90 }, {}, { target: { reps: 5, isAmrap: true } }, { done: true }];
  const block = buildBlock(
    'squat',
    sets.map((set) => ({ reps: 5, target, done: false, ...set })),
  );
  const changes = [
    [1, 'weightKg', 95],
    [2, 'reps', 5],
    [0, 'reps', 6],
  ] as const;
  const { workout } = changes.reduce(
    (state, [index, field, value]) =>
      changeSetValue(
        state.workout,
        { setId: block.sets[index]!.id, field, value },
        state.valueEdits,
        10,
      ),
    { workout: buildWorkout({ blocks: [block] }), valueEdits: NO_VALUE_EDITS },
  );
  expect(workout.blocks[0]!.sets.map(({ reps }) => reps)).toEqual([6, 6, 5, 5, 5]);
});
