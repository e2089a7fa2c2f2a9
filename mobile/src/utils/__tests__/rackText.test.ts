import { expect, test } from '@jest/globals';
import { formatPlateChange } from '../rackText';

test.each([
  [[25, 15, 5], [25], 'Each side: take off 5 and 15'],
  [[25, 15, 5], [25, 10, 2.5, 1.25], 'Each side: take off 5 and 15, put on 10, 2.5 and 1.25'],
  [[], [20, 20, 5], 'Each side: put on 2\u00A0×\u00A020 and 5'],
  [[20], [20], 'Leave the plates as they are'],
  [[], [], 'Just the bar'],
])('formatPlateChange describes %j to %j', (source, target, expected) => {
  expect(formatPlateChange(source, target)).toBe(expected);
});
