import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { PlatePairs } from '../../../models/gyms';
import { createGymDraft } from '../../gyms';
import { computePlateChange, planLoadings, type PlateStack } from '../loadingPlan';

const { plates: STANDARD_PLATES } = createGymDraft('Gym', 'kg');

const sumPlates = (stack: PlateStack) => stack.reduce((sum, weight) => sum + weight, 0);
const listPlates = (plates: PlatePairs[]): number[] =>
  plates.flatMap(({ weight, pairCount }) => Array(pairCount).fill(weight));

/** Takes plates off one at a time, until the rest of `target` can be put on. */
function countMoves(source: PlateStack, target: PlateStack): number {
  return source.every((weight, index) => weight === target[index])
    ? target.length - source.length
    : 1 + countMoves(source.slice(0, -1), target);
}

/** Returns every sequence of `sparePlates` that adds up to `total`. */
function listAllStacks(total: number, sparePlates: number[]): PlateStack[] {
  if (total <= 0) return total === 0 ? [[]] : [];
  return [...new Set(sparePlates)].flatMap((weight) =>
    listAllStacks(total - weight, sparePlates.toSpliced(sparePlates.indexOf(weight), 1)).map(
      (stack) => [weight, ...stack],
    ),
  );
}

/** A plate that is put on never has one of half its weight or less inside it. */
function isConventionalChange(source: PlateStack, target: PlateStack): boolean {
  const firstAddedIndex = target.findIndex((weight, index) => weight !== source[index]);
  return (
    firstAddedIndex < 0 ||
    target.every(
      (weight, index) =>
        index < firstAddedIndex || target.slice(0, index).every((inner) => 2 * inner > weight),
    )
  );
}

const getChangeCost = (source: PlateStack, target: PlateStack): number =>
  isConventionalChange(source, target) ? countMoves(source, target) : Infinity;

function findMinMoveCount(currentStack: PlateStack, candidateLists: PlateStack[][]): number {
  let paths = [{ stack: currentStack, moveCount: 0 }];
  for (const candidates of candidateLists) {
    paths = candidates.map((stack) => ({
      stack,
      moveCount: Math.min(
        ...paths.map((path) => path.moveCount + getChangeCost(path.stack, stack)),
      ),
    }));
  }
  return Math.min(...paths.map(({ moveCount }) => moveCount));
}

test('from 25, 15 and 5 a side, 70 kg takes off 5 and then 15', () => {
  const [stack] = planLoadings([25, 15, 5], [[25]], STANDARD_PLATES);
  expect(computePlateChange([25, 15, 5], stack)).toEqual({
    removedPlates: [5, 15],
    addedPlates: [],
  });
});

test('an inner plate is reached only by taking off those outside it', () => {
  expect(computePlateChange([25, 15, 5], [25, 10, 5])).toEqual({
    removedPlates: [5, 15],
    addedPlates: [10, 5],
  });
});

test('100 kg is loaded as 20 and 20 when the next lifter needs 60 kg', () => {
  expect(planLoadings([], [[25, 15]], STANDARD_PLATES)).toEqual([[25, 15]]);
  expect(planLoadings([], [[25, 15], [20]], STANDARD_PLATES)).toEqual([[20, 20], [20]]);
});

test('a small plate comes off before a 20 goes on, and a 15 stays', () => {
  expect(planLoadings([25, 2.5], [[25, 20, 2.5]], STANDARD_PLATES)).toEqual([[25, 20, 2.5]]);
  expect(planLoadings([], [[5], [20, 5]], STANDARD_PLATES)).toEqual([[5], [25]]);
  expect(planLoadings([25, 15], [[25, 25, 10]], STANDARD_PLATES)).toEqual([[25, 15, 20]]);
});

test('a rack without plates has only the empty bar', () => {
  expect(planLoadings([], [[], []], [])).toEqual([[], []]);
});

test('a plate set that is too fine to search gets the default stacks', () => {
  const plates = [20, 1.13].map((weight) => ({ weight, pairCount: 4 }));
  expect(planLoadings([1.13], [[20, 20, 1.13]], plates)).toEqual([[20, 20, 1.13]]);
});

test('a round of up to four lifters moves as few plates as brute force finds', () => {
  const roundArbitrary = fc
    .uniqueArray(
      fc.record({
        weight: fc.constantFrom(25, 20, 15, 10, 5, 2.5, 1.25, 0.5),
        pairCount: fc.integer({ min: 1, max: 2 }),
      }),
      { minLength: 2, maxLength: 4, selector: ({ weight }) => weight },
    )
    .chain((plates) => {
      const allPlates = listPlates(plates);
      const stack = fc.shuffledSubarray(allPlates, { maxLength: Math.min(5, allPlates.length) });
      return fc.tuple(fc.constant(plates), fc.array(stack, { minLength: 2, maxLength: 5 }));
    });
  const property = fc.property(roundArbitrary, ([plates, [currentStack, ...defaultStacks]]) => {
    const candidateLists = defaultStacks.map((stack) =>
      listAllStacks(sumPlates(stack), listPlates(plates)),
    );
    const stacks = planLoadings(currentStack, defaultStacks, plates);
    candidateLists.forEach((candidates, index) => expect(candidates).toContainEqual(stacks[index]));
    const moveCount = stacks.reduce(
      (count, stack, index) => count + getChangeCost(stacks[index - 1] ?? currentStack, stack),
      0,
    );
    expect(moveCount).toBe(findMinMoveCount(currentStack, candidateLists));
  });
  fc.assert(property, { seed: 17, numRuns: 500 });
});
