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

const CHAT_COLORS: Record<CosmeticItem<'color'>['id'], ChatColor> = {
  'color-amber': { accent: colors.accent, ownFill: colors.accent, mateFill: colors.accentTint },
  'color-lagoon': {
    accent: '#6FE6DA',
    ownFill: ['#8AF0DF', '#3CC4D6'],
    mateFill: ['#0F4F4C', '#123F58'],
  },
  'color-glacier': {
    accent: '#9AD2FF',
    ownFill: ['#C4E8FF', '#6FB4FF'],
    mateFill: ['#1A466B', '#23356B'],
  },
  'color-clover': {
    accent: '#7FE596',
    ownFill: ['#A5EE8A', '#45CC88'],
    mateFill: ['#1F4F2C', '#10463F'],
  },
  'color-coral': {
    accent: '#FFA999',
    ownFill: ['#FFB896', '#FF7F86'],
    mateFill: ['#6B2F24', '#62223C'],
  },
  'color-lemon': {
    accent: '#FFE566',
    ownFill: ['#FFF59E', '#FFD23F'],
    mateFill: ['#634A06', '#57300F'],
  },
  'color-steel': {
    accent: '#C3D1DF',
    ownFill: ['#E2EAF2', '#9FB2C6', '#C9D6E3'],
    mateFill: ['#43525F', '#2C3845', '#3A4858'],
  },
  'color-orchid': {
    accent: '#D6BBFF',
    ownFill: ['#EBCBFF', '#C39BFF', '#9FA4FF'],
    mateFill: ['#552F78', '#40307A', '#2A3170'],
  },
  'color-flamingo': {
    accent: '#FFB0DA',
    ownFill: ['#FFCDB8', '#FF9ED2', '#F582E0'],
    mateFill: ['#732A42', '#68204F', '#4C2266'],
  },
  'color-volt': {
    accent: '#D2FF66',
    ownFill: ['#F0FF7A', '#BDF73A', '#5FE88A'],
    mateFill: ['#365C06', '#1A4A20', '#0E3A36'],
  },
  'color-chalk': {
    accent: '#FFFFFF',
    ownFill: ['#D3CAF5', '#FFFFFF', '#B0DBEE'],
    mateFill: ['#5C5C7C', '#47516E', '#38586A'],
  },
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

export const borderColors = { highlight: '#FFFFFF', shadow: '#241038', rubber: '#5B6975' } as const;

export const borderGradients = {
  leather: ['#B9773F', '#7A4522'],
  wood: ['#F0C88A', '#C98F4A', '#E3B26E', '#B0763A'],
  steel: ['#F2F6FA', '#8496A8', '#DCE5EE', '#66788A'],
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
