import { expect, test } from '@jest/globals';
import { computeContrastRatio, MIN_TEXT_CONTRAST } from '../../../../test/support/contrast';
import { colors } from '../colors';
import { getTierColor } from '../rankColors';

test.each([0, 1, 2, 3, 4, 5, 6, 7])('the colour of tier %d is legible on a card', (tier) => {
  expect(computeContrastRatio(getTierColor(tier), colors.card)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
