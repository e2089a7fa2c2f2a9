import { listCosmeticItems, type Rarity } from '@rackmates/core/catalog/cosmetics';
import { computeContrastRatio, MIN_TEXT_CONTRAST } from '../../../../test/support/contrast';
import { colors } from '../colors';
import { getChatColor, rarityTones, revealGradients, type Fill } from '../cosmeticColors';

const SAMPLES_PER_SEGMENT = 10;

function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [start = 0, end = 0] = [from, to].map((color) =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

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

test.each(listCosmeticItems('color'))('$id keeps 4.5:1 text contrast in both bubbles', ({ id }) => {
  const { accent, lightFill, darkFill } = getChatColor(id);
  expect(getLowestContrast(colors.onAccent, lightFill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  expect(getLowestContrast(colors.text, darkFill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  expect(getLowestContrast(accent, darkFill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each<Rarity>(['common', 'rare', 'epic'])(
  'the %s reveal keeps 4.5:1 text contrast',
  (rarity) => {
    expect(
      getLowestContrast(colors[rarityTones[rarity]], revealGradients[rarity]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test('getChatColor returns the starter colour for an unknown id', () => {
  expect(getChatColor('color-unknown').accent).toBe(colors.accent);
});
