import { colors } from './colors';

/** Indexed by tier. Each is also used for text on a card. */
const TIER_COLORS = [
  colors.textSecondary,
  '#E3A274',
  '#D3DCE3',
  '#FFD45E',
  '#8CE6DA',
  colors.info,
  colors.reward,
  '#FF8FB1',
];

export function getTierColor(tier: number): string {
  return TIER_COLORS[tier] ?? colors.textSecondary;
}
