import {
  findCosmeticItem,
  type CosmeticItem,
  type Rarity,
} from '@rackmates/core/catalog/cosmetics';
import type { Drop } from '@rackmates/core/models/drops';
import { UNSUPPORTED_CONTENT_MESSAGE } from '../../services/errorMessages';
import { KIND_LABELS, RARITY_LABELS } from '../cosmetics/cosmeticLabels';

export interface DropReward {
  /** Absent for a badge tier, and for an item from a newer catalogue. */
  item?: CosmeticItem;
  rarity: Rarity;
  title: string;
  caption: string;
}

/** Describes what an opened drop gave. */
export function getDropReward({ itemId, badgeTier }: Drop): DropReward {
  if (itemId === null) {
    return { rarity: 'epic', title: `Badge tier +${badgeTier}`, caption: 'Collection complete' };
  }
  const item = findCosmeticItem(itemId);
  if (!item)
    return { rarity: 'common', title: 'Something new', caption: UNSUPPORTED_CONTENT_MESSAGE };
  const caption = `${RARITY_LABELS[item.rarity]} ${KIND_LABELS[item.kind]}`;
  return { item, rarity: item.rarity, title: item.name, caption };
}
