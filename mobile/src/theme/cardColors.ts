import { backdropIdSchema, type BackdropId, type Card } from '@rackmates/core/models/cards';

export const cardColors = {
  /** Behind the stats, so that they keep their contrast on any selfie. */
  shade: '#14181F',
  songChip: 'rgba(20, 24, 31, 0.82)',
} as const;

export const backdropColors: Record<
  BackdropId,
  Record<'base' | 'upperGlow' | 'lowerGlow', string>
> = {
  plate: { base: '#3B3550', upperGlow: '#F59A38', lowerGlow: '#7A4FD0' },
  waves: { base: '#1F3F52', upperGlow: '#46D6B4', lowerGlow: '#3F6FE0' },
  sunrise: { base: '#4A2C45', upperGlow: '#FF7A59', lowerGlow: '#C2408F' },
  night: { base: '#171C40', upperGlow: '#5A62D6', lowerGlow: '#6A3AB8' },
  summit: { base: '#2C4238', upperGlow: '#E8C84A', lowerGlow: '#22A07E' },
  track: { base: '#14366B', upperGlow: '#6DB8FF', lowerGlow: '#1F66D0' },
  knurl: { base: '#20262D', upperGlow: '#8FA2B5', lowerGlow: '#4A5866' },
  pulse: { base: '#45141F', upperGlow: '#F0424F', lowerGlow: '#B02A30' },
};

/** `index` wraps around. */
export function getBackdropIdAt(index: number): BackdropId {
  const { options } = backdropIdSchema;
  return options[index % options.length] ?? 'plate';
}

/** Unless the author chose a backdrop, the id selects one, so that a card looks the same to everyone. */
export function getBackdropId({ id, decoration }: Pick<Card, 'id' | 'decoration'>): BackdropId {
  return decoration.backdropId ?? getBackdropIdAt(parseInt(id.slice(0, 8), 16));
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
