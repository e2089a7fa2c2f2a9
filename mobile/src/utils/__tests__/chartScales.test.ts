import { expect, test } from '@jest/globals';
import dayjs from 'dayjs';
import { computeTimeTicks, computeValueTicks } from '../chartScales';

test.each([
  { values: [72, 104.5], expected: [70, 80, 90, 100, 110] },
  { values: [100], expected: [95, 100, 105] },
  { values: [1, 1], expected: [0, 1, 2] },
  { values: [93.3, 93.4], expected: [93, 94] },
])('computeValueTicks encloses $values', ({ values, expected }) => {
  expect(computeValueTicks(values)).toEqual(expected);
});

test.each([
  { dayCount: 6, expected: ['31 Dec', '2 Jan', '4 Jan', '6 Jan'] },
  { dayCount: 100, expected: ['Oct', 'Nov', 'Dec', 'Jan'] },
  { dayCount: 500, expected: ['Jan ’26', 'Jul ’26', 'Jan ’27'] },
  { dayCount: 2000, expected: ['2023', '2025', '2027'] },
])('computeTimeTicks labels $dayCount days', ({ dayCount, expected }) => {
  const end = dayjs('2027-01-06T12:00');
  const ticks = computeTimeTicks(end.subtract(dayCount, 'day').valueOf(), end.valueOf());
  expect(ticks.map(({ label }) => label)).toEqual(expected);
});
