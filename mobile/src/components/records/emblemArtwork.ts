import { createCirclePath } from '../../utils/svgPaths';

/** SVG paths in a 48×48 view box. */
interface EmblemArtwork {
  /** Ribbons, wings or rays, behind the body. */
  trim?: string;
  body: string;
  symbol: string;
  isSymbolFilled?: true;
}

/** Indexed by tier: an empty ring, a medal, a shield, a starburst, a finned hexagon, a gem, a winged star and a crown. */
export const EMBLEM_ARTWORK: readonly [EmblemArtwork, ...EmblemArtwork[]] = [
  { body: createCirclePath(24, 24, 17), symbol: 'M15 24H33M18 21V27M30 21V27' },
  {
    trim: 'M11 2H20L24 10 28 2H37L29 18H19Z',
    body: createCirclePath(24, 30, 15),
    symbol: 'M17 32.5 24 26.5 31 32.5',
  },
  {
    body: 'M24 3 41 9V23C41 34 34 41 24 45 14 41 7 34 7 23V9Z',
    symbol: 'M16 23 24 16.5 32 23M16 31 24 24.5 32 31',
  },
  {
    body: 'M24 2 30.5 8.3 39.6 8.4 39.7 17.5 46 24 39.7 30.5 39.6 39.6 30.5 39.7 24 46 17.5 39.7 8.4 39.6 8.3 30.5 2 24 8.3 17.5 8.4 8.4 17.5 8.3Z',
    symbol: 'M17 20 24 14.5 31 20M17 26.5 24 21 31 26.5M17 33 24 27.5 31 33',
  },
  {
    trim: 'M0 12 10 17V22L2 19ZM2 23 10 25V31L5 30ZM48 12 38 17V22L46 19ZM46 23 38 25V31L43 30Z',
    body: 'M24 2 37 12V36L24 46 11 36V12Z',
    symbol: 'M24 14 26 22 31 24 26 26 24 34 22 26 17 24 22 22Z',
    isSymbolFilled: true,
  },
  { body: 'M12 7H36L46 19 24 44 2 19Z', symbol: 'M9 19H39M24 36 17 19 24 11 31 19Z' },
  {
    trim: 'M0 5 19 14 12 19 3 15ZM48 5 29 14 36 19 45 15ZM1 26 12 28 10 37ZM47 26 36 28 38 37ZM19 41 24 38 29 41 24 48Z',
    body: 'M24 3 30.5 16 44.5 18.3 34.5 28.4 36.7 42.5 24 36 11.3 42.5 13.5 28.4 3.5 18.3 17.5 16Z',
    symbol: 'M25.5 17 19.5 25.5H23.5L22.5 31 28.5 23H24.5Z',
    isSymbolFilled: true,
  },
  {
    trim: `M8 41H40V46H8Z${createCirclePath(4, 10, 3.5)}${createCirclePath(24, 4, 3.5)}${createCirclePath(44, 10, 3.5)}`,
    body: 'M4 14 15 22 24 8 33 22 44 14 39 38H9Z',
    symbol: 'M24 23 28 28 24 33 20 28Z',
    isSymbolFilled: true,
  },
];
