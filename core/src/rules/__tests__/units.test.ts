import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToKg, getDisplayWeight, parseDecimal } from '../units';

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

test('getDisplayWeight rounds a conversion to 2 decimals', () => {
  expect([getDisplayWeight(convertToKg(25, 'lb'), 'kg'), getDisplayWeight(100, 'lb')]).toEqual([
    11.34, 220.46,
  ]);
});

test('a weight typed in lb reads back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(220_000), (hundredths) => {
      expect(getDisplayWeight(convertToKg(hundredths / 100, 'lb'), 'lb')).toBe(hundredths / 100);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
