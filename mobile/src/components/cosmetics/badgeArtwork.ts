import type { CosmeticItem } from '@rackmates/core/catalog/cosmetics';
import type { badgeColors } from '../../theme/cosmeticColors';
import { createCirclePath } from '../../utils/svgPaths';

export type BadgeId = CosmeticItem<'badge'>['id'];

/** An SVG path in a 24×24 view box; stroked when it has a `strokeWidth`, else filled. */
interface BadgeLayer {
  color: keyof typeof badgeColors;
  path: string;
  strokeWidth?: number;
}

export const BADGE_ARTWORK: Record<BadgeId, BadgeLayer[]> = {
  'badge-dumbbell': [
    { color: 'cream', path: 'M2 12h20', strokeWidth: 2.6 },
    { color: 'blue', path: 'M6.8 6.5v11M17.2 6.5v11', strokeWidth: 3.6 },
    { color: 'blue', path: 'M2.8 9v6M21.2 9v6', strokeWidth: 2.8 },
  ],
  'badge-kettlebell': [
    {
      color: 'steel',
      path: 'M8 10 6.6 5.6C6.1 3.8 7.2 2.5 9 2.5h6c1.8 0 2.9 1.3 2.4 3.1L16 10',
      strokeWidth: 2.4,
    },
    { color: 'green', path: 'M8 22.5a8 8 0 1 1 8 0z' },
    { color: 'cream', path: 'M7.3 15a4.8 4.8 0 0 1 2.7-3.7', strokeWidth: 1.5 },
  ],
  'badge-bumper': [
    { color: 'red', path: createCirclePath(12, 12, 10.5) },
    { color: 'ink', path: createCirclePath(12, 12, 7.4), strokeWidth: 1 },
    { color: 'cream', path: createCirclePath(12, 12, 3.8) },
    { color: 'ink', path: createCirclePath(12, 12, 1.7) },
  ],
  'badge-shaker': [
    { color: 'cream', path: 'M6 9h12l-1.4 12.2a1.5 1.5 0 0 1-1.5 1.3H8.9a1.5 1.5 0 0 1-1.5-1.3z' },
    {
      color: 'teal',
      path: 'M5 9V6.5l2-2h5.5v-3H16v3h1l2 2V9zM6.7 15h10.6l-.7 6.2a1.5 1.5 0 0 1-1.5 1.3H8.9a1.5 1.5 0 0 1-1.5-1.3z',
    },
    { color: 'ink', path: 'M10 12h3M10 18.5h3', strokeWidth: 1.2 },
  ],
  'badge-timer': [
    { color: 'steel', path: 'M9.5 2h5M12 2v3M18.5 7 20 5.5', strokeWidth: 2.2 },
    { color: 'cream', path: createCirclePath(12, 13.8, 9) },
    { color: 'amber', path: 'M12 13.8V7a6.8 6.8 0 0 1 5.9 10.2z' },
    { color: 'ink', path: 'M12 7.5v6.3l5.2 3', strokeWidth: 1.4 },
  ],
  'badge-sunrise': [
    {
      color: 'gold',
      path: 'M12 3.5V6M3.8 7.2 5.6 9M20.2 7.2 18.4 9M1.2 14h1.5M21.3 14h1.5',
      strokeWidth: 2,
    },
    { color: 'amber', path: 'M5.2 15.8a6.8 6.8 0 0 1 13.6 0z' },
    { color: 'cream', path: 'M2 18.2h20M7.5 21.6h9', strokeWidth: 1.8 },
  ],
  'badge-moon': [
    { color: 'violet', path: 'M10 2.2A10 10 0 1 0 21.8 14 8.6 8.6 0 0 1 10 2.2z' },
    { color: 'cream', path: 'm17.5 2 1.2 3.3L22 6.5l-3.3 1.2-1.2 3.3-1.2-3.3L13 6.5l3.3-1.2z' },
  ],
  'badge-pulse': [
    {
      color: 'pink',
      path: 'M12 22C5 17 1.5 13 1.5 8.6A5.7 5.7 0 0 1 12 5.5a5.7 5.7 0 0 1 10.5 3.1C22.5 13 19 17 12 22z',
    },
    { color: 'ink', path: 'M4.5 12H8l2-3.5 3 7.5 2-4h4.5', strokeWidth: 1.7 },
  ],
  'badge-bolt': [
    { color: 'gold', path: 'M15 1 3.5 14H10L9 23 20.5 10H14z' },
    { color: 'amber', path: 'M20.5 10 9 23l4-11z' },
  ],
  'badge-summit': [
    { color: 'teal', path: 'M11 21.5 17.5 9l6 12.5z' },
    { color: 'blue', path: 'M.5 21.5 10 2.5l9.5 19z' },
    { color: 'cream', path: 'm10 2.5 4.2 8.4-2.4-1L10 12.4 8.2 9.9l-2.4 1z' },
  ],
  'badge-anvil': [
    {
      color: 'steel',
      path: 'M.5 9.5H7V8.3h16V12c-3.5.3-5.5 1.5-5.5 3.6 0 1.8 1.3 2.9 3 3.4v2.5h-13V19c1.7-.5 3-1.6 3-3.2 0-1-.6-1.6-1.8-1.6C4.7 14.2 1.8 12.6.5 9.5z',
    },
    { color: 'amber', path: 'M14 5.3V1.8M10.2 5.6 8.3 3.4M17.8 5.6l1.9-2.2', strokeWidth: 1.8 },
  ],
  'badge-shield': [
    { color: 'green', path: 'm12 1 9.5 3.5V11c0 5.8-3.8 10-9.5 12-5.7-2-9.5-6.2-9.5-12V4.5z' },
    { color: 'ink', path: 'm7.5 11 4.5-3.8 4.5 3.8M7.5 16l4.5-3.8 4.5 3.8', strokeWidth: 2.2 },
  ],
  'badge-rocket': [
    { color: 'amber', path: 'M9.3 17.5h5.4c0 2.6-1 4.5-2.7 6-1.7-1.5-2.7-3.4-2.7-6z' },
    { color: 'red', path: 'm8 10-4.5 5v4.5L9 16.5zM16 10l4.5 5v4.5l-5.5-3z' },
    { color: 'cream', path: 'M12 .5c4.8 3.7 6 10 3.8 16.5H8.2C6 10.5 7.2 4.2 12 .5z' },
    { color: 'ink', path: createCirclePath(12, 8.8, 2.1) },
  ],
  'badge-crown': [
    { color: 'gold', path: 'm2 7 5.3 4.8L12 4l4.7 7.8L22 7l-2 11H4z' },
    { color: 'amber', path: 'M5 20.5h14', strokeWidth: 2.6 },
    { color: 'red', path: 'm12 11.3 2 2.6-2 2.6-2-2.6z' },
    {
      color: 'cream',
      path:
        createCirclePath(2.2, 6.4, 1.7) +
        createCirclePath(12, 3.4, 1.9) +
        createCirclePath(21.8, 6.4, 1.7),
    },
  ],
  'badge-finisher': [
    { color: 'blue', path: 'M3.5 1h5l5.5 9h-5z' },
    { color: 'red', path: 'M20.5 1h-5L10 10h5z' },
    { color: 'gold', path: createCirclePath(12, 15.5, 7.5) },
    { color: 'ink', path: 'm8.6 15.7 2.4 2.4 4.4-4.9', strokeWidth: 1.9 },
  ],
  'badge-gem': [
    { color: 'teal', path: 'M6 3h12l5 6.5L12 22.5 1 9.5z' },
    { color: 'blue', path: 'M1 9.5h6.5l4.5 13zM23 9.5h-6.5l-4.5 13z' },
    { color: 'violet', path: 'M6 3h6L7.5 9.5zM18 3h-6l4.5 6.5z' },
    { color: 'cream', path: 'm12 3 4.5 6.5h-9z' },
  ],
};
