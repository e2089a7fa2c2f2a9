export interface SeededRandom {
  /** From 0, inclusive, to 1. */
  nextFloat: () => number;
  /** From 0 to `upperBound - 1`. */
  nextInt: (upperBound: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** The Mulberry32 generator, for seed data, simulations and benchmarks that must repeat. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;
  function nextFloat(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  const nextInt = (upperBound: number): number => Math.floor(nextFloat() * upperBound);
  return {
    nextFloat,
    nextInt,
    pickItem<Item>(items: readonly Item[]) {
      if (items.length === 0) throw new Error('items must not be empty');
      return items[nextInt(items.length)] as Item;
    },
  };
}
