import { COSMETIC_ITEMS, type CosmeticItem, type Rarity } from '../catalog/cosmetics';

export const RARITY_WEIGHTS: Record<Rarity, number> = { common: 70, rare: 25, epic: 5 };

/**
 * Picks a rarity by weight among those with an unowned item, then one such item uniformly.
 * Returns `undefined` when every item is owned. `nextInt` returns 0 to `upperBound - 1`.
 */
export function drawItem(
  ownedItemIds: ReadonlySet<string>,
  nextInt: (upperBound: number) => number,
): CosmeticItem | undefined {
  const unownedItems = COSMETIC_ITEMS.filter(({ id }) => !ownedItemIds.has(id));
  const rarities = [...new Set(unownedItems.map(({ rarity }) => rarity))];
  if (rarities.length === 0) return undefined;

  const weightedRarities = rarities.flatMap((rarity) =>
    Array<Rarity>(RARITY_WEIGHTS[rarity]).fill(rarity),
  );
  const drawnRarity = weightedRarities[nextInt(weightedRarities.length)];
  const candidates = unownedItems.filter(({ rarity }) => rarity === drawnRarity);
  return candidates[nextInt(candidates.length)];
}
