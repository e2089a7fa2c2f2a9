import sharp, { type Sharp } from 'sharp';

const GRID = { width: 60, height: 80, channels: 3 } as const;

function getPixelColor(x: number, y: number): number[] {
  if (Math.hypot(x - 30, y - 24) < 9) return [201, 141, 100];
  if (Math.hypot(x - 30, (y - 70) / 2) < 18) return [45, 127, 184];
  return x % 40 > 7 && x % 40 < 11 ? [102, 117, 127] : [217, 226, 230];
}

/** A figure between two uprights on a pale wall. Chain an output format to get a file. */
export function buildPhoto(width = 600, height = 800): Sharp {
  const pixels = Array.from({ length: GRID.width * GRID.height }, (_, index) =>
    getPixelColor(index % GRID.width, Math.floor(index / GRID.width)),
  );
  return sharp(Buffer.from(pixels.flat()), { raw: GRID }).resize(width, height, { fit: 'fill' });
}
