import { computeContrastRatio, MIN_TEXT_CONTRAST } from '../../../../test/support/contrast';
import { colors, memberColors } from '../colors';

const TONES = ['accent', 'success', 'error', 'info', 'reward'] as const;
const TEXT_COLORS = ['text', 'textSecondary', ...TONES] as const;
const SURFACES = ['screen', 'card', 'raised'] as const;

test.each([
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [colors[text], colors[surface]])),
  ...TONES.flatMap((tone) =>
    [colors[tone], colors.textSecondary].map((text) => [text, colors[`${tone}Tint`]]),
  ),
  ...[colors.accent, colors.accentGradientEnd, colors.error, ...memberColors].map((fill) => [
    colors.onAccent,
    fill,
  ]),
])('text %s on %s has a contrast ratio of at least 4.5', (textColor, backgroundColor) => {
  expect(computeContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
