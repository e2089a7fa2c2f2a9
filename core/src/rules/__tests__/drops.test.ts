import { expect, test } from 'vitest';
import { createSeededRandom } from '../../../../dev/seed/seededRandom';
import {
  COSMETIC_ITEMS,
  findCosmeticItem,
  listCosmeticItems,
  STARTER_ITEM_IDS,
  type CosmeticItem,
} from '../../catalog/cosmetics';
import { cosmeticItemIdSchema } from '../../models/drops';
import { drawItem } from '../drops';

function drawItems(ownedItemIds: readonly string[], drawCount: number): CosmeticItem[] {
  const { nextInt } = createSeededRandom(7);
  const ownedItemIdSet = new Set(ownedItemIds);
  return Array.from({ length: drawCount }, () => drawItem(ownedItemIdSet, nextInt)!);
}

function getPercentage(items: CosmeticItem[], isMatch: (item: CosmeticItem) => boolean): number {
  return (100 * items.filter(isMatch).length) / items.length;
}

test('the catalogue has at least 48 items with distinct valid ids, names and emoji', () => {
  const reactions = listCosmeticItems('reaction');
  expect(COSMETIC_ITEMS.length).toBeGreaterThanOrEqual(48);
  expect(new Set(COSMETIC_ITEMS.map(({ id }) => cosmeticItemIdSchema.parse(id))).size).toBe(
    COSMETIC_ITEMS.length,
  );
  expect(new Set(COSMETIC_ITEMS.map(({ name }) => name)).size).toBe(COSMETIC_ITEMS.length);
  expect(new Set(reactions.map(({ emoji }) => emoji)).size).toBe(reactions.length);
});

test('the starter items are one colour, one border and five reactions', () => {
  expect(STARTER_ITEM_IDS.map((id) => findCosmeticItem(id)?.kind)).toEqual([
    'color',
    'border',
    'reaction',
    'reaction',
    'reaction',
    'reaction',
    'reaction',
  ]);
});

test('over 100,000 draws the rarities are within one point of 70, 25 and 5', () => {
  const items = drawItems(STARTER_ITEM_IDS, 100_000);
  for (const [rarity, expectedPercentage] of Object.entries({ common: 70, rare: 25, epic: 5 })) {
    const percentage = getPercentage(items, (item) => item.rarity === rarity);
    expect(Math.abs(percentage - expectedPercentage), rarity).toBeLessThan(1);
  }
});

test('drawItem skips an exhausted rarity and picks uniformly within a rarity', () => {
  const unownedItemIds = ['color-orchid', 'badge-bolt', 'badge-crown'];
  const ownedItemIds = COSMETIC_ITEMS.map(({ id }) => id).filter(
    (id) => !unownedItemIds.includes(id),
  );
  const items = drawItems(ownedItemIds, 30_000);
  for (const [index, weight] of [12.5, 12.5, 5].entries()) {
    const percentage = getPercentage(items, ({ id }) => id === unownedItemIds[index]);
    expect(Math.abs(percentage - (100 * weight) / 30)).toBeLessThan(1);
  }
});

test('drawItem returns each unowned item once, then undefined', () => {
  const { nextInt } = createSeededRandom(7);
  const ownedItemIds = new Set(STARTER_ITEM_IDS);
  for (let ownedCount = ownedItemIds.size; ownedCount < COSMETIC_ITEMS.length; ownedCount += 1) {
    ownedItemIds.add(drawItem(ownedItemIds, nextInt)!.id);
  }
  expect(ownedItemIds.size).toBe(COSMETIC_ITEMS.length);
  expect(drawItem(ownedItemIds, nextInt)).toBeUndefined();
});
