export const cardColors = {
  /** Behind the stats, so that they keep their contrast on any selfie. */
  shade: '#14181F',
  songChip: 'rgba(20, 24, 31, 0.82)',
} as const;

/** Backdrops of cards without a selfie: a base and two glows. */
const cardBackdrops = [
  { base: '#3B3550', upperGlow: '#F59A38', lowerGlow: '#7A4FD0' },
  { base: '#1F3F52', upperGlow: '#46D6B4', lowerGlow: '#3F6FE0' },
  { base: '#4A2C45', upperGlow: '#FF7A59', lowerGlow: '#C2408F' },
  { base: '#2A3558', upperGlow: '#6DB8FF', lowerGlow: '#9460E8' },
  { base: '#2C4238', upperGlow: '#E8C84A', lowerGlow: '#22A07E' },
] as const;

/** The id selects the colours, so that a card looks the same to everyone. */
export function getCardBackdrop(cardId: string): (typeof cardBackdrops)[number] {
  return cardBackdrops[parseInt(cardId.slice(0, 8), 16) % cardBackdrops.length] ?? cardBackdrops[0];
}

export const stickerColors = {
  ink: '#1C242B',
  paper: '#FBF6EA',
  steel: '#B4C0C8',
  slate: '#566673',
  red: '#FF5F5A',
  orange: '#FF9A3D',
  yellow: '#FFD45E',
  green: '#5EDC9A',
  blue: '#62B6FF',
  purple: '#B48CFF',
  pink: '#FF9EC4',
  brown: '#D0803F',
} as const;

export type StickerColor = keyof typeof stickerColors;
