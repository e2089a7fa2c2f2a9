import { randomInt } from 'node:crypto';

export interface RandomSource {
  /** Returns a uniformly distributed integer from 0 to `upperBound - 1`. */
  nextInt: (upperBound: number) => number;
}

export const systemRandom: RandomSource = { nextInt: (upperBound) => randomInt(upperBound) };
