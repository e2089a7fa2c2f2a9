import type { Equipped } from '../models/users';

export type CosmeticKind = 'color' | 'border' | 'badge' | 'reaction';
export type Rarity = 'common' | 'rare' | 'epic';

export const DEFAULT_EQUIPPED: Equipped = {
  color: 'color-amber',
  border: 'border-plain',
  badge: null,
};

interface ItemDefinition {
  /** Stored in inventories and reactions, so an id is never renamed or removed. */
  id: `${CosmeticKind}-${string}`;
  kind: CosmeticKind;
  name: string;
  rarity: Rarity;
  emoji?: string;
}

/** In display order. The app's artwork is keyed by these ids. */
export const COSMETIC_ITEMS = [
  { id: 'color-amber', kind: 'color', name: 'Amber', rarity: 'common' },
  { id: 'color-lagoon', kind: 'color', name: 'Lagoon', rarity: 'common' },
  { id: 'color-glacier', kind: 'color', name: 'Glacier', rarity: 'common' },
  { id: 'color-clover', kind: 'color', name: 'Clover', rarity: 'common' },
  { id: 'color-coral', kind: 'color', name: 'Coral', rarity: 'common' },
  { id: 'color-lemon', kind: 'color', name: 'Lemon', rarity: 'common' },
  { id: 'color-steel', kind: 'color', name: 'Steel', rarity: 'common' },
  { id: 'color-orchid', kind: 'color', name: 'Orchid', rarity: 'rare' },
  { id: 'color-flamingo', kind: 'color', name: 'Flamingo', rarity: 'rare' },
  { id: 'color-volt', kind: 'color', name: 'Volt', rarity: 'rare' },
  { id: 'color-chalk', kind: 'color', name: 'Chalk', rarity: 'rare' },
  { id: 'color-sunset', kind: 'color', name: 'Sunset', rarity: 'epic' },
  { id: 'color-aurora', kind: 'color', name: 'Aurora', rarity: 'epic' },
  { id: 'color-nebula', kind: 'color', name: 'Nebula', rarity: 'epic' },
  { id: 'color-tropic', kind: 'color', name: 'Tropic', rarity: 'epic' },

  { id: 'border-plain', kind: 'border', name: 'Plain', rarity: 'common' },
  { id: 'border-outline', kind: 'border', name: 'Outline', rarity: 'common' },
  { id: 'border-stitched', kind: 'border', name: 'Stitched', rarity: 'common' },
  { id: 'border-knurled', kind: 'border', name: 'Knurled', rarity: 'common' },
  { id: 'border-box', kind: 'border', name: 'Box', rarity: 'common' },
  { id: 'border-platform', kind: 'border', name: 'Platform', rarity: 'common' },
  { id: 'border-collars', kind: 'border', name: 'Collars', rarity: 'common' },
  { id: 'border-blade', kind: 'border', name: 'Blade', rarity: 'rare' },
  { id: 'border-double', kind: 'border', name: 'Double', rarity: 'rare' },
  { id: 'border-neon', kind: 'border', name: 'Neon', rarity: 'rare' },
  { id: 'border-gilded', kind: 'border', name: 'Gilded', rarity: 'epic' },
  { id: 'border-prism', kind: 'border', name: 'Prism', rarity: 'epic' },

  { id: 'badge-dumbbell', kind: 'badge', name: 'Dumbbell', rarity: 'common' },
  { id: 'badge-kettlebell', kind: 'badge', name: 'Kettlebell', rarity: 'common' },
  { id: 'badge-bumper', kind: 'badge', name: 'Bumper', rarity: 'common' },
  { id: 'badge-shaker', kind: 'badge', name: 'Shaker', rarity: 'common' },
  { id: 'badge-timer', kind: 'badge', name: 'Timer', rarity: 'common' },
  { id: 'badge-sunrise', kind: 'badge', name: 'Sunrise', rarity: 'common' },
  { id: 'badge-moon', kind: 'badge', name: 'Moon', rarity: 'common' },
  { id: 'badge-pulse', kind: 'badge', name: 'Pulse', rarity: 'common' },
  { id: 'badge-bolt', kind: 'badge', name: 'Bolt', rarity: 'rare' },
  { id: 'badge-summit', kind: 'badge', name: 'Summit', rarity: 'rare' },
  { id: 'badge-anvil', kind: 'badge', name: 'Anvil', rarity: 'rare' },
  { id: 'badge-shield', kind: 'badge', name: 'Shield', rarity: 'rare' },
  { id: 'badge-rocket', kind: 'badge', name: 'Rocket', rarity: 'rare' },
  { id: 'badge-crown', kind: 'badge', name: 'Crown', rarity: 'epic' },
  { id: 'badge-gem', kind: 'badge', name: 'Gem', rarity: 'epic' },

  { id: 'reaction-fire', kind: 'reaction', name: 'Fire', rarity: 'common', emoji: '🔥' },
  { id: 'reaction-flex', kind: 'reaction', name: 'Flex', rarity: 'common', emoji: '💪' },
  { id: 'reaction-clap', kind: 'reaction', name: 'Clap', rarity: 'common', emoji: '👏' },
  { id: 'reaction-thumbs-up', kind: 'reaction', name: 'Thumbs up', rarity: 'common', emoji: '👍' },
  { id: 'reaction-love', kind: 'reaction', name: 'Love', rarity: 'common', emoji: '❤️' },
  { id: 'reaction-laugh', kind: 'reaction', name: 'Laugh', rarity: 'common', emoji: '😂' },
  { id: 'reaction-eyes', kind: 'reaction', name: 'Eyes', rarity: 'common', emoji: '👀' },
  { id: 'reaction-hundred', kind: 'reaction', name: 'Hundred', rarity: 'common', emoji: '💯' },
  { id: 'reaction-bump', kind: 'reaction', name: 'Bump', rarity: 'common', emoji: '👊' },
  { id: 'reaction-steam', kind: 'reaction', name: 'Steam', rarity: 'common', emoji: '😤' },
  { id: 'reaction-protein', kind: 'reaction', name: 'Protein', rarity: 'common', emoji: '🍗' },
  { id: 'reaction-heart', kind: 'reaction', name: 'Heart', rarity: 'common', emoji: '🧡' },
  { id: 'reaction-leg-day', kind: 'reaction', name: 'Leg day', rarity: 'common', emoji: '🦵' },
  { id: 'reaction-skull', kind: 'reaction', name: 'Skull', rarity: 'rare', emoji: '💀' },
  { id: 'reaction-gorilla', kind: 'reaction', name: 'Gorilla', rarity: 'rare', emoji: '🦍' },
  { id: 'reaction-unreal', kind: 'reaction', name: 'Unreal', rarity: 'rare', emoji: '🤯' },
  { id: 'reaction-ice-cold', kind: 'reaction', name: 'Ice cold', rarity: 'rare', emoji: '🥶' },
  { id: 'reaction-bionic', kind: 'reaction', name: 'Bionic', rarity: 'rare', emoji: '🦾' },
  { id: 'reaction-goat', kind: 'reaction', name: 'GOAT', rarity: 'epic', emoji: '🐐' },
  { id: 'reaction-dragon', kind: 'reaction', name: 'Dragon', rarity: 'epic', emoji: '🐉' },
] as const satisfies readonly ItemDefinition[];

export const FINISHER_BADGE_ID = 'badge-finisher';

/** Earned outside drops: no drop gives one, and a complete collection does not need them. */
const AWARD_ITEMS = [
  { id: FINISHER_BADGE_ID, kind: 'badge', name: 'Finisher', rarity: 'epic' },
] as const satisfies readonly ItemDefinition[];

const ALL_ITEMS = [...COSMETIC_ITEMS, ...AWARD_ITEMS];

export function isAwardItem(itemId: string): boolean {
  return AWARD_ITEMS.some(({ id }) => id === itemId);
}

export type CosmeticItem<Kind extends CosmeticKind = CosmeticKind> = Extract<
  (typeof ALL_ITEMS)[number],
  { kind: Kind }
>;

/** Owned by every user without an inventory row. */
export const STARTER_ITEM_IDS: readonly string[] = [
  DEFAULT_EQUIPPED.color,
  DEFAULT_EQUIPPED.border,
  'reaction-fire',
  'reaction-flex',
  'reaction-clap',
  'reaction-thumbs-up',
  'reaction-love',
];

const itemsById = new Map<string, CosmeticItem>(ALL_ITEMS.map((item) => [item.id, item]));

function hasKind<Kind extends CosmeticKind>(
  item: CosmeticItem,
  kind: Kind | undefined,
): item is CosmeticItem<Kind> {
  return kind === undefined || item.kind === kind;
}

/** Returns `undefined` for an unknown `itemId`, and for an item of another `kind` when one is given. */
export function findCosmeticItem<Kind extends CosmeticKind = CosmeticKind>(
  itemId: string,
  kind?: Kind,
): CosmeticItem<Kind> | undefined {
  const item = itemsById.get(itemId);
  return item && hasKind(item, kind) ? item : undefined;
}

export function listCosmeticItems<Kind extends CosmeticKind>(kind: Kind): CosmeticItem<Kind>[] {
  return ALL_ITEMS.filter((item): item is CosmeticItem<Kind> => hasKind(item, kind));
}
