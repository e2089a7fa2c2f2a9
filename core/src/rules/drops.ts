import { COSMETIC_ITEMS, type CosmeticItem, type Rarity } from '../catalog/cosmetics';
import type { Drop } from '../models/drops';
import { MAX_DROPS_PER_WEEK } from '../models/limits';
import type { CrewWeek } from './crewWeek';

const RARITY_WEIGHTS: Record<Rarity, number> = { common: 70, rare: 25, epic: 5 };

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

/** An earned drop, or the reason why there is none. `unsynced` is a goal met on the device only. */
export type WeekDrop = Drop | { status: 'locked' | 'unsynced' | 'limitReached' };

export function getWeekDrop(drops: readonly Drop[], week: CrewWeek): WeekDrop {
  const weekDrops = drops.filter(({ weekStart }) => weekStart === week.weekStart);
  const drop = weekDrops.find(({ crewId }) => crewId === week.crew.id);
  if (drop) return drop;
  if (weekDrops.length >= MAX_DROPS_PER_WEEK) return { status: 'limitReached' };
  return { status: week.viewer.isMet ? 'unsynced' : 'locked' };
}
