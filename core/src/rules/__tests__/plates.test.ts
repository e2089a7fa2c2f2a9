import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computePlateLoad, PLATE_WEIGHTS } from '../plates';
import { convertFromKg, convertToKg } from '../units';

test.each([
  [100, 20, 'kg', [25, 15], 100, 'exact'],
  [101, 20, 'kg', [25, 15], 100, 'nearestLower'],
  [62.5, 15, 'kg', [20, 2.5, 1.25], 62.5, 'exact'],
  [20, 20, 'kg', [], 20, 'exact'],
  [19.99, 20, 'kg', [], 20, 'belowBar'],
  [225, 45, 'lb', [45, 45], 225, 'exact'],
  [149.999, 45, 'lb', [45, 5, 2.5], 150, 'exact'],
  [convertFromKg(convertToKg(150, 'lb'), 'lb'), 45, 'lb', [45, 5, 2.5], 150, 'exact'],
] as const)(
  'computePlateLoad loads %d on a bar of %d %s',
  (targetWeight, barWeight, unit, platesPerSide, loadedWeight, status) => {
    expect(computePlateLoad({ targetWeight, barWeight, unit })).toEqual({
      platesPerSide,
      loadedWeight,
      status,
    });
  },
);

test('computePlateLoad leaves less than a pair of the lightest plates unloaded', () => {
  const property = fc.property(
    fc.integer({ min: 4500, max: 220_000 }),
    fc.constantFrom('kg', 'lb'),
    (targetHundredths, unit) => {
      const targetWeight = targetHundredths / 100;
      const barWeight = { kg: 20, lb: 45 }[unit];
      const { platesPerSide, loadedWeight } = computePlateLoad({ targetWeight, barWeight, unit });
      expect(platesPerSide.reduce((sum, plate) => sum + 2 * plate, barWeight)).toBe(loadedWeight);
      expect(targetWeight - loadedWeight).toBeGreaterThanOrEqual(0);
      expect(targetWeight - loadedWeight).toBeLessThan(2 * Math.min(...PLATE_WEIGHTS[unit]));
    },
  );
  fc.assert(property, { seed: 1 });
});

test('computePlateLoad rejects a targetWeight that is not finite', () => {
  expect(() => computePlateLoad({ targetWeight: Infinity, barWeight: 20, unit: 'kg' })).toThrow(
    'targetWeight and barWeight must be finite, received Infinity and 20',
  );
});

test.each([
  [60, { 15: 1, 10: 2 }, [10, 10], 'exact'],
  [69, { 15: 1, 10: 2 }, [10, 10], 'nearestLower'],
  [200, { 15: 1, 10: 2 }, [15, 10, 10], 'nearestLower'],
  [80, { 25: 1, 15: 2, 2.5: 2 }, [25, 2.5, 2.5], 'exact'],
  [20.25, { 20: 0, 0.125: 1 }, [0.125], 'exact'],
  [60, {}, [], 'nearestLower'],
])(
  'computePlateLoad loads %d kg from the pairs %j',
  (targetWeight, pairs, platesPerSide, status) => {
    const plates = Object.entries<number>(pairs).map(([weight, pairCount]) => ({
      weight: Number(weight),
      pairCount,
    }));
    expect(computePlateLoad({ targetWeight, barWeight: 20, unit: 'kg', plates })).toMatchObject({
      platesPerSide,
      status,
    });
  },
);

test('computePlateLoad with plates equals an exhaustive search', () => {
  const plateArbitrary = fc.record({
    weight: fc.constantFrom(25, 20, 15, 10, 7.5, 5, 2, 1.25, 0.5),
    pairCount: fc.integer({ min: 0, max: 3 }),
  });
  const property = fc.property(
    fc.array(plateArbitrary, { maxLength: 5 }),
    fc.integer({ min: 20, max: 200 }),
    (plates, targetWeight) => {
      const getTotal = (side: number[]) => side.reduce((sum, plate) => sum + 2 * plate, 20);
      const [expectedPlates] = plates
        .reduce<number[][]>(
          (sides, { weight, pairCount }) =>
            sides.flatMap((side) =>
              Array.from({ length: pairCount + 1 }, (_, count) =>
                side.concat(Array<number>(count).fill(weight)).sort((left, right) => right - left),
              ),
            ),
          [[]],
        )
        .filter((side) => getTotal(side) <= targetWeight)
        .sort(
          (left, right) =>
            getTotal(right) - getTotal(left) ||
            (right.map((plate, index) => plate - (left[index] ?? 0)).find(Boolean) ?? 0),
        );
      expect(
        computePlateLoad({ targetWeight, barWeight: 20, unit: 'kg', plates }).platesPerSide,
      ).toEqual(expectedPlates);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('computePlateLoad rejects a negative plate', () => {
  const plates = [{ weight: -5, pairCount: 1 }];
  expect(() => computePlateLoad({ targetWeight: 60, barWeight: 20, unit: 'kg', plates })).toThrow(
    'received -5 and 1',
  );
});
