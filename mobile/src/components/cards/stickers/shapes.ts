import type { StickerColor } from '../../../theme/cardColors';

/** Coordinates run from 0 to 100. */
export interface StickerShape {
  path: string;
  fill: StickerColor | null;
  stroke: StickerColor;
  strokeWidth: number;
}

export interface StickerDesign {
  /** Read by screen readers. */
  name: string;
  shapes: StickerShape[];
  /** Centred, then moved down by `offsetY`. */
  label?: { text: string; color: StickerColor; fontSize: number; offsetY?: number };
}

const OUTLINE_WIDTH = 3;

export function createOutlinedShape(fill: StickerColor, ...paths: string[]): StickerShape {
  return { path: paths.join(''), fill, stroke: 'ink', strokeWidth: OUTLINE_WIDTH };
}

export function createFilledShape(fill: StickerColor, ...paths: string[]): StickerShape {
  return { path: paths.join(''), fill, stroke: fill, strokeWidth: 0 };
}

export function createLineShape(
  stroke: StickerColor,
  path: string,
  strokeWidth = OUTLINE_WIDTH,
): StickerShape {
  return { path, fill: null, stroke, strokeWidth };
}
