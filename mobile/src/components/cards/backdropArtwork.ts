import type { BackdropId } from '@rackmates/core/models/cards';
import { createCirclePath } from '../../utils/svgPaths';

/** An SVG path in a 500×700 view box; stroked when it has a `strokeWidth`, else filled. */
interface BackdropLayer {
  path: string;
  strokeWidth?: number;
  opacity: number;
}

function repeatPath(count: number, createPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createPath(index)).join('');
}

function createRayPath(index: number): string {
  const [start, end] = [index, index + 0.5].map((step) => {
    const angle = (step * Math.PI) / 8;
    return `${Math.round(410 + 800 * Math.cos(angle))} ${Math.round(100 + 800 * Math.sin(angle))}`;
  });
  return `M410 100L${start} ${end}Z`;
}

/** The brightest parts are in the top right corner, clear of the highlight's text. */
export const BACKDROP_ARTWORK: Record<BackdropId, { name: string; layers: BackdropLayer[] }> = {
  plate: {
    name: 'Plate',
    layers: [
      {
        path: createCirclePath(470, 60, 190) + createCirclePath(470, 60, 40),
        strokeWidth: 30,
        opacity: 0.13,
      },
      {
        path: createCirclePath(470, 60, 146) + createCirclePath(470, 60, 90),
        strokeWidth: 5,
        opacity: 0.16,
      },
    ],
  },
  waves: {
    name: 'Waves',
    layers: [90, 170, 250, 330].map((y) => ({
      path: `M0 ${y}q70-60 140-25t140-20 140-20 140-20V0H0Z`,
      opacity: 0.055,
    })),
  },
  sunrise: {
    name: 'Sunrise',
    layers: [
      { path: repeatPath(16, createRayPath), opacity: 0.08 },
      { path: createCirclePath(410, 100, 58), opacity: 0.6 },
    ],
  },
  night: {
    name: 'Night',
    layers: [
      {
        path: repeatPath(36, (index) =>
          createCirclePath(
            (index * index * 37 + index * 131) % 500,
            (index * 97) % 380,
            1 + (index % 3) * 0.8,
          ),
        ),
        opacity: 0.45,
      },
      { path: 'M400 42a58 58 0 1 0 62 76 50 50 0 0 1-62-76Z', opacity: 0.85 },
    ],
  },
  summit: {
    name: 'Summit',
    layers: [
      { path: 'M0 330 130 190 210 260 390 60 500 190V700H0Z', opacity: 0.11 },
      { path: 'M0 420 170 310 260 370 420 240 500 310V700H0Z', opacity: 0.08 },
      { path: 'M390 60 441 120 412 110 392 134 370 110 336 120Z', opacity: 0.6 },
    ],
  },
  track: {
    name: 'Track',
    layers: [
      {
        path: repeatPath(
          6,
          (index) =>
            `M0 ${30 + index * 38}H200a${270 - index * 38} ${270 - index * 38} 0 0 1 ${270 - index * 38} ${270 - index * 38}V700`,
        ),
        strokeWidth: 4,
        opacity: 0.18,
      },
    ],
  },
  knurl: {
    name: 'Knurl',
    layers: [
      {
        path: repeatPath(34, (index) => `M${index * 36 - 700} 0l700 700M${index * 36} 0l-700 700`),
        strokeWidth: 3,
        opacity: 0.09,
      },
    ],
  },
  pulse: {
    name: 'Pulse',
    layers: [22, 6].map((strokeWidth) => ({
      path: 'M0 90H300l20-24 22 50 30-90 36 170 28-126 16 20H500',
      strokeWidth,
      opacity: 2.4 / strokeWidth,
    })),
  },
};
