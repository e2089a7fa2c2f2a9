import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computePaceSec,
  convertToKg,
  getDisplayDistance,
  getDisplayWeight,
  parseDecimal,
} from '../units';

test.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 60 ', 60],
  ['.5', 0.5],
  ['', null],
  ['1e3', null],
  ['-5', null],
  ['1,000.5', null],
])('parseDecimal(%j) is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('a weight typed in the other unit has one decimal', () => {
  expect(getDisplayWeight(207.5, 'lb')).toBe(457.5);
  expect(getDisplayWeight(convertToKg(25, 'lb'), 'kg')).toBe(11.3);
  expect(getDisplayWeight(61.25, 'kg')).toBe(61.25);
});

test('5 km in 25:00 is 3.11 mi at 8:03', () => {
  const run = { distanceM: 5000, durationSec: 25 * 60 };
  expect([getDisplayDistance(5000, 'km'), computePaceSec(run, 'km')]).toEqual([5, 5 * 60]);
  expect([getDisplayDistance(5000, 'mi'), computePaceSec(run, 'mi')]).toEqual([3.11, 8 * 60 + 3]);
  expect(computePaceSec({ ...run, distanceM: 0 }, 'km')).toBeNull();
});

test('a weight typed in lb reads back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(220_000), (hundredths) => {
      expect(getDisplayWeight(convertToKg(hundredths / 100, 'lb'), 'lb')).toBe(hundredths / 100);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
