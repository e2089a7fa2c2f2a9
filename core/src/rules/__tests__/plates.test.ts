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
