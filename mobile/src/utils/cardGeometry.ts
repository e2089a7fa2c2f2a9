import type { StickerId } from '@rackmates/core/catalog/stickers';
import {
  MAX_STICKER_SCALE,
  MIN_STICKER_SCALE,
  type PlacedSticker,
} from '@rackmates/core/models/cards';
import { clampValue } from './clampValue';

/** Every length on a card is designed at this width and scaled with the card. */
export const CARD_DESIGN_WIDTH = 358;
export const CARD_ASPECT_RATIO = 5 / 7;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

const STICKER_WIDTH_FRACTION = 0.3;

/** New stickers take these in turn. All are clear of the highlight, and the first ones of the song, stats and face. */
const START_POSITIONS = [
  { x: 0.83, y: 0.24, rotation: 8 },
  { x: 0.83, y: 0.46, rotation: -6 },
  { x: 0.56, y: 0.1, rotation: -8 },
  { x: 0.84, y: 0.11, rotation: 4 },
  { x: 0.82, y: 0.35, rotation: 0 },
] as const;

interface Point {
  x: number;
  y: number;
}

export function createPlacedSticker(id: StickerId, stickerCount: number): PlacedSticker {
  return {
    id,
    scale: 1,
    ...(START_POSITIONS[stickerCount % START_POSITIONS.length] ?? START_POSITIONS[0]),
  };
}

/** Keeps the centre on the card and the scale and rotation within the schema's ranges. */
export function constrainSticker({ id, x, y, scale, rotation }: PlacedSticker): PlacedSticker {
  'worklet';
  return {
    id,
    x: clampValue(x, 0, 1),
    y: clampValue(y, 0, 1),
    scale: clampValue(scale, MIN_STICKER_SCALE, MAX_STICKER_SCALE),
    rotation: rotation - 360 * Math.round(rotation / 360),
  };
}

export function getStickerSize({ scale }: PlacedSticker, cardWidth: number): number {
  'worklet';
  return cardWidth * STICKER_WIDTH_FRACTION * scale;
}

function getStickerCenter({ x, y }: PlacedSticker, cardWidth: number): Point {
  'worklet';
  return { x: x * cardWidth, y: (y * cardWidth) / CARD_ASPECT_RATIO };
}

/** Moves artwork of `artSize` from the card's top left corner to where the sticker is. */
export function getStickerTransform(
  sticker: PlacedSticker,
  cardWidth: number,
  artSize: number,
): [{ translateX: number }, { translateY: number }, { rotate: string }, { scale: number }] {
  'worklet';
  const { x, y } = getStickerCenter(sticker, cardWidth);
  return [
    { translateX: x - artSize / 2 },
    { translateY: y - artSize / 2 },
    { rotate: `${sticker.rotation}deg` },
    { scale: getStickerSize(sticker, cardWidth) / artSize },
  ];
}

/** Returns the sticker's bottom right corner, kept `margin` inside the card so that it can be reached. */
export function getHandlePosition(
  sticker: PlacedSticker,
  cardWidth: number,
  margin: number,
): Point {
  'worklet';
  const { x, y } = getStickerCenter(sticker, cardWidth);
  const distance = getStickerSize(sticker, cardWidth) / Math.SQRT2;
  const angle = (sticker.rotation + 45) / DEGREES_PER_RADIAN;
  return {
    x: clampValue(x + distance * Math.cos(angle), margin, cardWidth - margin),
    y: clampValue(y + distance * Math.sin(angle), margin, cardWidth / CARD_ASPECT_RATIO - margin),
  };
}

/** Scales and rotates the sticker about its centre so that its point at `from` moves to `to`. */
export function applyHandleDrag(
  sticker: PlacedSticker,
  cardWidth: number,
  from: Point,
  to: Point,
): PlacedSticker {
  'worklet';
  const { x, y } = getStickerCenter(sticker, cardWidth);
  const scaleFactor =
    Math.hypot(to.x - x, to.y - y) / Math.max(1, Math.hypot(from.x - x, from.y - y));
  const angleChange = Math.atan2(to.y - y, to.x - x) - Math.atan2(from.y - y, from.x - x);
  return {
    ...sticker,
    scale: sticker.scale * scaleFactor,
    rotation: sticker.rotation + angleChange * DEGREES_PER_RADIAN,
  };
}
