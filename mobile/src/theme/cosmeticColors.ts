import {
  findCosmeticItem,
  type CosmeticItem,
  type Rarity,
} from '@rackmates/core/catalog/cosmetics';
import { mixColors } from './mixColors';
import { palettes, type Scheme, type Tone } from './palettes';

const colors = palettes.dark;

export type GradientStops = readonly [string, string, ...string[]];
export type Fill = string | GradientStops;

export interface ChatColor {
  /** The sender's name and bubble border, as crew-mates see them. */
  accent: string;
  /** The sender's own bubble, under `ink` text. */
  ownFill: Fill;
  /** The bubble that crew-mates see, under `text` and `accent` text. */
  mateFill: Fill;
}

function createSolidColor(accent: string, mateFill: string): ChatColor {
  return { accent, ownFill: accent, mateFill };
}

const CHAT_COLORS: Record<CosmeticItem<'color'>['id'], ChatColor> = {
  'color-amber': createSolidColor(colors.accent, colors.accentTint),
  'color-lagoon': createSolidColor('#5EDCD2', '#11494E'),
  'color-glacier': createSolidColor('#7CC4FF', '#1C4064'),
  'color-clover': createSolidColor('#62D97E', '#1C4B30'),
  'color-coral': createSolidColor('#FF8F7E', '#5C2622'),
  'color-lemon': createSolidColor('#FFE566', '#4F4710'),
  'color-steel': createSolidColor('#A9BACB', '#36424F'),
  'color-orchid': createSolidColor('#C9A7FF', '#43306E'),
  'color-flamingo': createSolidColor('#FF9ED2', '#612348'),
  'color-volt': createSolidColor('#C6FF3D', '#2F4400'),
  'color-chalk': createSolidColor('#FFFFFF', '#5A5C5E'),
  'color-sunset': {
    accent: '#FFC27A',
    ownFill: ['#FFD45E', '#FF8F6B', '#FF7AC0'],
    mateFill: ['#663A0C', '#6E2622', '#641C4C'],
  },
  'color-aurora': {
    accent: '#8CF5C6',
    ownFill: ['#6BF2A8', '#62C9FF', '#CFA0FF'],
    mateFill: ['#0E5238', '#14436B', '#4A2A7A'],
  },
  'color-nebula': {
    accent: '#F0B8FF',
    ownFill: ['#8C9BFF', '#E08CFF', '#FF8FB1'],
    mateFill: ['#232A80', '#531F78', '#6B1A44'],
  },
  'color-tropic': {
    accent: '#E4FA7A',
    ownFill: ['#FFF066', '#8FEB6B', '#2FD6D6'],
    mateFill: ['#524A06', '#22541A', '#054F57'],
  },
};

function mapFill(fill: Fill, mapColor: (color: string) => string): Fill {
  if (typeof fill === 'string') return mapColor(fill);
  const [first, second, ...rest] = fill;
  return [mapColor(first), mapColor(second), ...rest.map(mapColor)];
}

/** An id from a newer catalogue gets the starter colour. */
export function getChatColor(colorId: string, scheme: Scheme): ChatColor {
  const color = CHAT_COLORS[findCosmeticItem(colorId, 'color')?.id ?? 'color-amber'];
  if (scheme === 'dark') return color;
  return {
    accent: mixColors(color.accent, '#000000', 0.58),
    ownFill: color.ownFill,
    mateFill: mapFill(color.ownFill, (stop) => mixColors(stop, '#FFFFFF', 0.62)),
  };
}

export const borderGradients = {
  gilded: ['#FFF3B8', '#D99A1C', '#FFE27A', '#A86A0C', '#FFF3B8'],
  prism: ['#FF6B8B', '#FFD45E', '#5EDC9A', '#5EB8FF', '#C98BFF'],
} as const satisfies Record<string, GradientStops>;

export const badgeColors = {
  ink: colors.screen,
  cream: colors.text,
  amber: colors.accent,
  green: colors.success,
  blue: colors.info,
  violet: colors.reward,
  steel: '#A9BACB',
  gold: '#FFD45E',
  red: '#FF6B6F',
  teal: '#5EDCD2',
  pink: '#FF9ED2',
} as const;

export const rarityTones: Record<Rarity, Tone> = {
  common: 'success',
  rare: 'info',
  epic: 'reward',
};

/** The backdrop of a drop's reveal, under `colors.text` and the rarity's tone. */
export const revealGradients: Record<Rarity, GradientStops> = {
  common: ['#1F4A40', colors.card],
  rare: ['#17457A', '#213A5C', colors.card],
  epic: ['#4B1F8C', '#66204F', '#54300F'],
};
