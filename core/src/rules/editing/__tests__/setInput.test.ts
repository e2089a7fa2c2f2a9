import { expect, test } from 'vitest';
import { buildSet } from '../../../../../test/factories/workouts';
import { convertToKg, getDisplayWeight } from '../../units';
import { getFieldStep, parseFieldText, stepFieldValue } from '../setInput';

test.each([
  ['65,5', 'weightKg', 65.5],
  ['65.5', 'weightKg', 65.5],
  ['65.', 'weightKg', 65],
  ['.', 'weightKg', 0],
  ['', 'weightKg', 0],
  ['1.255', 'weightKg', null],
  ['1.2.', 'weightKg', null],
  ['-5', 'weightKg', null],
  ['12', 'reps', 12],
  ['1.5', 'reps', null],
  ['90', 'durationSec', 90],
  ['130', 'durationSec', 90],
  ['10005', 'durationSec', 3605],
] as const)('parseFieldText reads "%s" as %s %s', (text, field, expectedValue) => {
  expect(parseFieldText(text, field, 'kg')).toBe(expectedValue);
});

test('a weight typed in lb reads back unchanged', () => {
  expect(getDisplayWeight(parseFieldText('90', 'weightKg', 'lb')!, 'lb')).toBe(90);
});

test('getFieldStep prefers the weight step of the exercise', () => {
  expect(getFieldStep('weightKg', 'kg', null)).toBe(2.5);
  expect(getFieldStep('weightKg', 'lb', null)).toBe(5);
  expect(getFieldStep('weightKg', 'lb', convertToKg(2.5, 'lb'))).toBe(2.5);
});

test('stepFieldValue accumulates no conversion error', () => {
  let set = buildSet({ weightKg: 0 });
  for (let stepCount = 0; stepCount < 63; stepCount += 1) {
    set = { ...set, weightKg: stepFieldValue(set, 'weightKg', 5, 'lb') };
  }
  expect(set.weightKg).toBe(convertToKg(315, 'lb'));
});

test('stepFieldValue stays within the limits', () => {
  expect(stepFieldValue(buildSet({ weightKg: 1 }), 'weightKg', -2.5, 'kg')).toBe(0);
  expect(stepFieldValue(buildSet({ weightKg: 999 }), 'weightKg', 5, 'lb')).toBe(1000);
  expect(stepFieldValue(buildSet({ reps: 100 }), 'reps', 1, 'kg')).toBe(100);
});
