import { describe, expect, test } from '@jest/globals';
import { listCosmeticItems } from '@rackmates/core/catalog/cosmetics';
import { computeContrastRatio, MIN_TEXT_CONTRAST } from '../../../../test/support/contrast';
import { getChatColor, rarityTones, revealGradients, type Fill } from '../cosmeticColors';
import { mixColors } from '../mixColors';
import { brandGradient, memberColors, palettes } from '../palettes';
import { plateColors } from '../plateColors';
import { getTierColor } from '../rankColors';

const TONES = ['accent', 'success', 'error', 'info', 'reward'] as const;
const SURFACES = ['screen', 'card', 'raised'] as const;
const SAMPLES_PER_SEGMENT = 10;

/** A gradient can be darker between two stops than at either. */
function getLowestContrast(textColor: string, fill: Fill): number {
  const stops = [fill].flat();
  const samples = stops.flatMap((stop, stopIndex) =>
    Array.from({ length: SAMPLES_PER_SEGMENT }, (_, index) =>
      mixColors(stop, stops[stopIndex + 1] ?? stop, index / SAMPLES_PER_SEGMENT),
    ),
  );
  return Math.min(...samples.map((sample) => computeContrastRatio(textColor, sample)));
}

function expectLegible(textColors: readonly string[], fills: readonly Fill[]): void {
  const pairs = textColors.flatMap((textColor) => fills.map((fill) => ({ textColor, fill })));
  expect(
    pairs.filter(({ textColor, fill }) => getLowestContrast(textColor, fill) < MIN_TEXT_CONTRAST),
  ).toEqual([]);
}

describe.each(['dark', 'light'] as const)('the %s scheme keeps 4.5:1 text contrast', (scheme) => {
  const colors = palettes[scheme];
  const surfaces = SURFACES.map((surface) => colors[surface]);
  const tones = TONES.map((tone) => colors[tone]);

  test('on every surface', () => {
    expectLegible([colors.text, colors.textSecondary, ...tones, ...memberColors[scheme]], surfaces);
  });

  test.each(TONES)('on the %s tint', (tone) => {
    expectLegible([colors[tone], colors.text, colors.textSecondary], [colors[`${tone}Tint`]]);
  });

  test('on filled controls, avatars and plates', () => {
    expectLegible([colors.onAccent], [...tones, ...memberColors[scheme]]);
    expectLegible([colors.ink], [brandGradient, colors.paper, ...Object.values(plateColors.kg)]);
  });

  test('for every rank tier', () => {
    const tierColors = Array.from({ length: 8 }, (_, tier) => getTierColor(tier, scheme));
    expectLegible(tierColors, [colors.screen, colors.card]);
  });

  test.each(listCosmeticItems('color'))('in both bubbles of $id', ({ id }) => {
    const { accent, ownFill, mateFill } = getChatColor(id, scheme);
    expectLegible([colors.ink], [ownFill]);
    expectLegible([colors.text, accent], [mateFill]);
  });
});

test.each(['common', 'rare', 'epic'] as const)(
  'the %s reveal keeps 4.5:1 text contrast',
  (rarity) => {
    expectLegible(
      [palettes.dark.text, palettes.dark[rarityTones[rarity]]],
      [revealGradients[rarity]],
    );
  },
);

test('getChatColor returns the starter colour for an unknown id', () => {
  expect(getChatColor('color-unknown', 'dark').accent).toBe(palettes.dark.accent);
});
