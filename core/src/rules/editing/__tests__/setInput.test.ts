import { expect, test } from 'vitest';
import { buildSet } from '../../../../../test/factories/workouts';
import { convertToKg, getDisplayWeight } from '../../units';
import { getInputUnits, parseFieldText, stepFieldValue } from '../setInput';

const METRIC = getInputUnits('distance', 'kg');
const IMPERIAL = getInputUnits('distance', 'lb');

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
  ['21,097', 'distanceM', 21_097],
  ['1.0001', 'distanceM', null],
] as const)('parseFieldText reads "%s" as %s %s', (text, field, expectedValue) => {
  expect(parseFieldText(text, field, METRIC)).toBe(expectedValue);
});

test('a weight typed in lb reads back unchanged', () => {
  expect(getDisplayWeight(parseFieldText('90', 'weightKg', IMPERIAL)!, 'lb')).toBe(90);
});

test('a converted value steps from the number that the user sees', () => {
  expect(stepFieldValue({ weightKg: 207.5 }, 'weightKg', 5, IMPERIAL)).toBe(
    convertToKg(462.5, 'lb'),
  );
  expect(stepFieldValue({ distanceM: 1609.344 }, 'distanceM', 0.1, METRIC)).toBe(1710);
});

test('stepFieldValue accumulates no conversion error', () => {
  let set = buildSet({ weightKg: 0 });
  for (let stepCount = 0; stepCount < 63; stepCount += 1) {
    set = { ...set, weightKg: stepFieldValue(set, 'weightKg', 5, IMPERIAL) };
  }
  expect(set.weightKg).toBe(convertToKg(315, 'lb'));
});

test('stepFieldValue stays within the limits', () => {
  expect(stepFieldValue(buildSet({ weightKg: 1 }), 'weightKg', -2.5, METRIC)).toBe(0);
  expect(stepFieldValue(buildSet({ weightKg: 999 }), 'weightKg', 5, IMPERIAL)).toBe(1000);
  expect(stepFieldValue(buildSet({ reps: 100 }), 'reps', 1, METRIC)).toBe(100);
});

test('a logged weight that is typed or stepped to as displayed keeps its stored value', () => {
  const context = { ...IMPERIAL, loggedWeightsKg: [100] };
  const heavierSet = { weightKg: convertToKg(225.5, 'lb') };
  expect(parseFieldText('220.5', 'weightKg', context)).toBe(100);
  expect(stepFieldValue(heavierSet, 'weightKg', -5, context)).toBe(100);
  expect(parseFieldText('220.6', 'weightKg', context)).toBe(convertToKg(220.6, 'lb'));
  const loggedWeightsKg = [convertToKg(220.5, 'lb'), 100];
  expect(parseFieldText('100', 'weightKg', { ...METRIC, loggedWeightsKg })).toBe(100);
});
