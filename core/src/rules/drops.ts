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

/** A crew whose goal the user has met. `isSolo` means that it had no other member in that week. */
export interface DropSource {
  crewId: string;
  isSolo: boolean;
}

type EarnedDrop = Pick<Drop, 'crewId' | 'isSolo'>;
type DropLimit = 'limitReached' | 'soloLimitReached';

function findDropLimit(weekDrops: readonly EarnedDrop[], isSolo: boolean): DropLimit | undefined {
  if (weekDrops.length >= MAX_DROPS_PER_WEEK) return 'limitReached';
  return isSolo && weekDrops.some((drop) => drop.isSolo) ? 'soloLimitReached' : undefined;
}

export interface DropGrants {
  newDrops: DropSource[];
  /** The crews that gave a solo drop and have gained a member, so that it is now their own drop. */
  grownCrewIds: string[];
}

/** Returns what `sources` add to the drops that the user has earned in one week. */
export function selectDropGrants(
  weekDrops: readonly EarnedDrop[],
  sources: readonly DropSource[],
): DropGrants {
  const grownCrewIds = sources
    .filter(({ isSolo }) => !isSolo)
    .map(({ crewId }) => crewId)
    .filter((crewId) => weekDrops.some((drop) => drop.isSolo && drop.crewId === crewId));
  const earnedDrops = weekDrops.map(({ crewId, isSolo }) => ({
    crewId,
    isSolo: isSolo && !grownCrewIds.some((grownCrewId) => grownCrewId === crewId),
  }));
  const newDrops: DropSource[] = [];
  for (const source of sources) {
    const isEarned = earnedDrops.some(({ crewId }) => crewId === source.crewId);
    const limit = findDropLimit([...earnedDrops, ...newDrops], source.isSolo);
    if (!isEarned && !limit) newDrops.push(source);
  }
  return { newDrops, grownCrewIds };
}

/** An earned drop, or the reason why there is none. `unsynced` is a goal met on the device only. */
export type WeekDrop = Drop | { status: 'locked' | 'unsynced' | DropLimit };

export function getWeekDrop(drops: readonly Drop[], week: CrewWeek): WeekDrop {
  const weekDrops = drops.filter(({ weekStart }) => weekStart === week.weekStart);
  const drop = weekDrops.find(({ crewId }) => crewId === week.crew.id);
  if (drop) return drop;
  const isSolo = !week.members.some(({ isRequired, isExcused }) => isRequired || isExcused);
  return {
    status: findDropLimit(weekDrops, isSolo) ?? (week.viewer.isMet ? 'unsynced' : 'locked'),
  };
}
