import { palettes, type Scheme } from './palettes';

const { dark, light } = palettes;

/** Indexed by tier. Each is also used for text on a card. */
const TIER_COLORS: Record<Scheme, readonly string[]> = {
  dark: [
    dark.textSecondary,
    '#E3A274',
    '#D3DCE3',
    '#FFD45E',
    '#8CE6DA',
    dark.info,
    dark.reward,
    '#FF8FB1',
  ],
  light: [
    light.textSecondary,
    '#96501F',
    '#52667A',
    '#836400',
    '#09726A',
    light.info,
    light.reward,
    '#BA2259',
  ],
};

export function getTierColor(tier: number, scheme: Scheme): string {
  return TIER_COLORS[scheme][tier] ?? palettes[scheme].textSecondary;
}
