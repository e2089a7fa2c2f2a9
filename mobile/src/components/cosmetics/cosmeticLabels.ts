import type { CosmeticKind, Rarity } from '@rackmates/core/catalog/cosmetics';

export const KIND_LABELS: Record<CosmeticKind, string> = {
  color: 'colour',
  border: 'border',
  badge: 'badge',
  reaction: 'reaction',
};

export const RARITY_LABELS: Record<Rarity, string> = {
  common: 'Common',
  rare: 'Rare',
  epic: 'Epic',
};
