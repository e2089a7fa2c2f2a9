import type { PlatePairs } from '../../models/gyms';
import { convertToHundredths, getGreatestCommonDivisor } from '../plates';

/** The plates on one sleeve, innermost first. Only the outermost can be moved. */
export type PlateStack = readonly number[];

/** Each list is in the order of handling. */
export interface PlateChange {
  removedPlates: number[];
  addedPlates: number[];
}

/** A move outweighs any number of loaded plates, which only break ties. */
const MOVE_COST = 10_000;
/** Every plate inside an added one exceeds this share of its weight: 20 goes over 15, but not over 10. */
const MIN_INNER_PLATE_RATIO = 0.5;
/** These bound the work for an unusual plate set, alike on every device. */
const MAX_TOTAL_STEPS = 2000;
const MAX_SEARCH_STATES = 2000;
/** From this many states on, a span takes the first solution that it finds. */
const MAX_EXACT_STATES = 1000;

export function computePlateChange(source: PlateStack, target: PlateStack): PlateChange {
  let keptCount = 0;
  while (keptCount < source.length && source[keptCount] === target[keptCount]) keptCount += 1;
  return { removedPlates: source.slice(keptCount).reverse(), addedPlates: target.slice(keptCount) };
}

export function countPlatePairs(plates: readonly PlatePairs[], weight: number): number {
  return plates.reduce(
    (count, plate) => count + (plate.weight === weight ? plate.pairCount : 0),
    0,
  );
}

interface PlateSize extends PlatePairs {
  /** The weight as a multiple of the greatest common divisor of all sizes. */
  stepCount: number;
}

/** Stack 0 is on the bar. Totals are in the steps of `PlateSize`. */
interface Round {
  sizes: PlateSize[];
  totals: number[];
  /** By the total of the plates inside it, each plate of stack 0. */
  initialSizes: Map<number, PlateSize[]>;
}

/** The consecutive stacks `first` to `last`, which share inner plates that add up to `total`. */
interface Span {
  first: number;
  last: number;
  total: number;
}

interface Solution {
  cost: number;
  /** The plates outside the shared ones, for each stack of the span. */
  stacks: PlateStack[];
}

const NO_SOLUTION: Solution = { cost: Infinity, stacks: [] };
const NO_SIZES: PlateSize[] = [];

function createRound(stacks: readonly PlateStack[], plates: readonly PlatePairs[]): Round {
  const weights = [
    ...new Set(plates.flatMap(({ weight, pairCount }) => (pairCount > 0 ? weight : []))),
  ];
  const getPairHundredths = (weight: number): number => convertToHundredths(2 * weight);
  const divisor = weights.map(getPairHundredths).reduce(getGreatestCommonDivisor, 0);
  const countSteps = (stack: PlateStack): number =>
    stack.reduce((sum, weight) => sum + getPairHundredths(weight) / divisor, 0);
  const sizes = weights
    .sort((left, right) => right - left)
    .map((weight) => ({
      weight,
      pairCount: countPlatePairs(plates, weight),
      stepCount: countSteps([weight]),
    }));
  const initialSizes = new Map(
    stacks[0]?.map((weight, index, stack) => [
      countSteps(stack.slice(0, index)),
      sizes.filter((size) => size.weight === weight),
    ]),
  );
  return { sizes, totals: stacks.map(countSteps), initialSizes };
}

/** The cost of a plate that stays on through a span. Stack 0 is loaded, and the last stays loaded. */
function getPlateCost({ totals }: Round, first: number, last: number): number {
  return MOVE_COST * (Number(first > 0) + Number(last < totals.length - 1)) + last - first + 1;
}

/** Returns the pairs that are left and may go on outside `innerPlates`. */
function listSpareSizes({ sizes }: Round, innerPlates: PlateStack): PlateSize[] {
  const minWeight = Math.min(...innerPlates);
  return sizes.flatMap((size) => {
    const pairCount = size.pairCount - innerPlates.filter((plate) => plate === size.weight).length;
    const isSpare = pairCount > 0 && minWeight > size.weight * MIN_INNER_PLATE_RATIO;
    return isSpare ? { ...size, pairCount } : [];
  });
}

function listNextSizes(
  round: Round,
  first: number,
  total: number,
  spareSizes = round.sizes,
): PlateSize[] {
  return first > 0 ? spareSizes : (round.initialSizes.get(total) ?? NO_SIZES);
}

/** Whether `spareSizes` weigh enough for the heaviest stack of a span. Stack 0 needs none of them. */
function canCompleteSpan(
  { totals }: Round,
  { first, last, total }: Span,
  spareSizes: readonly PlateSize[],
): boolean {
  const maxTotal = spareSizes.reduce((sum, size) => sum + size.pairCount * size.stepCount, total);
  return first === 0 || Math.max(...totals.slice(first, last + 1)) <= maxTotal;
}

/** Solves the recurrence of `searchStacks` for unlimited pairs in any order, which bounds each span's cost from below. */
function buildCostBounds(round: Round): (span: Span) => number {
  const { totals } = round;
  const costsBySpan: Float64Array[] = [];
  const getBound = (first: number, last: number, total: number): number =>
    costsBySpan[first * totals.length + last]?.[total] ?? Infinity;
  for (let first = totals.length - 1; first >= 0; first -= 1) {
    for (let last = first; last < totals.length; last += 1) {
      const maxTotal = Math.min(...totals.slice(first, last + 1));
      const plateCost = getPlateCost(round, first, last);
      const costs = new Float64Array(maxTotal + 1);
      costsBySpan[first * totals.length + last] = costs;
      for (let total = maxTotal; total >= 0; total -= 1) {
        let cost = first === last && total === maxTotal ? 0 : Infinity;
        for (const { stepCount } of listNextSizes(round, first, total)) {
          cost = Math.min(cost, plateCost + (costs[total + stepCount] ?? Infinity));
        }
        for (let index = first; index < last; index += 1) {
          cost = Math.min(cost, getBound(first, index, total) + getBound(index + 1, last, total));
        }
        costs[total] = cost;
      }
    }
  }
  return ({ first, last, total }) => getBound(first, last, total);
}

/**
 * Branch and bound. The stacks of a span either share one more plate, or divide into two spans that
 * share none. Of two equal options, the heavier plate goes inside.
 */
function searchStacks(round: Round): Solution {
  const getBound = buildCostBounds(round);
  const solutionsByState = new Map<string, Solution>();

  function listOptions(span: Span, spareSizes: PlateSize[]) {
    const { first, last, total } = span;
    const additions = listNextSizes(round, first, total, spareSizes).map(
      ({ weight, stepCount }) => ({
        plates: [weight],
        cost: getPlateCost(round, first, last),
        spans: [{ first, last, total: total + stepCount }],
      }),
    );
    const divisions = Array.from({ length: last - first }, (_, offset) => ({
      plates: [],
      cost: 0,
      spans: [
        { first, last: first + offset, total },
        { first: first + offset + 1, last, total },
      ],
    }));
    return [...additions, ...divisions]
      .map((option, index) => ({
        option,
        index,
        bound: option.spans.reduce((sum, part) => sum + getBound(part), option.cost),
      }))
      .filter(({ bound }) => bound < Infinity)
      .sort((left, right) => left.bound - right.bound || left.index - right.index);
  }

  function solveSpan(span: Span, innerPlates: PlateStack): Solution {
    const { first, last, total } = span;
    if (first === last && total === round.totals[first]) return { cost: 0, stacks: [[]] };
    const state = [first, last, ...[...innerPlates].sort()].join();
    const knownSolution = solutionsByState.get(state);
    if (knownSolution) return knownSolution;
    if (solutionsByState.size >= MAX_SEARCH_STATES) return NO_SOLUTION;
    const spareSizes = listSpareSizes(round, innerPlates);
    if (!canCompleteSpan(round, span, spareSizes)) return NO_SOLUTION;
    let best = NO_SOLUTION;
    for (const { option, bound } of listOptions(span, spareSizes)) {
      if (bound >= best.cost) break;
      if (best !== NO_SOLUTION && solutionsByState.size >= MAX_EXACT_STATES) break;
      const parts = option.spans.map((part) => solveSpan(part, [...innerPlates, ...option.plates]));
      const cost = parts.reduce((sum, part) => sum + part.cost, option.cost);
      if (cost >= best.cost) continue;
      const outerStacks = parts.flatMap(({ stacks }) => stacks);
      best = { cost, stacks: outerStacks.map((stack) => [...option.plates, ...stack]) };
    }
    solutionsByState.set(state, best);
    return best;
  }

  return solveSpan({ first: 0, last: round.totals.length - 1, total: 0 }, []);
}

/**
 * Returns stacks with the weights of `defaultStacks` that, loaded in turn after `currentStack`, move
 * the fewest plates within `MIN_INNER_PLATE_RATIO`. `plates` must suffice for each given stack. Where
 * the work limit is reached, the result is the best found so far, or else `defaultStacks`.
 */
export function planLoadings(
  currentStack: PlateStack,
  defaultStacks: readonly PlateStack[],
  plates: readonly PlatePairs[],
): readonly PlateStack[] {
  const round = createRound([currentStack, ...defaultStacks], plates);
  if (Math.max(...round.totals) > MAX_TOTAL_STEPS) return defaultStacks;
  const solution = searchStacks(round);
  return solution === NO_SOLUTION ? defaultStacks : solution.stacks.slice(1);
}
