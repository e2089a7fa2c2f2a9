import { createCirclePath, createRectPath, createStarPath } from '../../../utils/svgPaths';
import { createLineShape, createOutlinedShape, type StickerDesign } from './shapes';

export const WORD_STICKERS = {
  'new-pr': {
    name: 'New PR',
    shapes: [
      createOutlinedShape('orange', createRectPath(2, 36, 96, 36, 10)),
      createOutlinedShape('paper', createRectPath(2, 29, 96, 36, 10)),
    ],
    label: { text: 'NEW PR', color: 'ink', fontSize: 20, offsetY: -4 },
  },
  'leg-day': {
    name: 'Leg day',
    shapes: [
      createOutlinedShape(
        'yellow',
        'M45 3Q50 -1 55 3L97 45Q101 50 97 55L55 97Q50 101 45 97L3 55Q-1 50 3 45Z',
      ),
      createLineShape('ink', 'M50 9L91 50L50 91L9 50Z', 1.5),
    ],
    label: { text: 'LEG\nDAY', color: 'ink', fontSize: 19, offsetY: -1 },
  },
  'beast-mode': {
    name: 'Beast mode',
    shapes: [createOutlinedShape('red', createStarPath(50, 50, 39, 14))],
    label: { text: 'BEAST\nMODE', color: 'ink', fontSize: 18, offsetY: -1 },
  },
  'one-more-rep': {
    name: 'One more rep',
    shapes: [
      createOutlinedShape('green', createCirclePath(50, 50, 46)),
      createOutlinedShape('ink', createCirclePath(50, 50, 37)),
    ],
    label: { text: 'ONE\nMORE\nREP', color: 'green', fontSize: 17, offsetY: -1 },
  },
  'light-weight': {
    name: 'Light weight',
    shapes: [
      createOutlinedShape(
        'blue',
        'M18 16H82Q98 16 98 32V56Q98 72 82 72H44L20 90L25 72H18Q2 72 2 56V32Q2 16 18 16Z',
      ),
    ],
    label: { text: 'LIGHT\nWEIGHT!', color: 'ink', fontSize: 18, offsetY: -7 },
  },
  'early-shift': {
    name: 'Early shift',
    shapes: [
      createLineShape('orange', 'M50 8V18M26 15L31 23M74 15L69 23M9 32L17 37M91 32L83 37', 5),
      createOutlinedShape('yellow', 'M21 56A29 29 0 0 1 79 56Z'),
      createOutlinedShape('purple', createRectPath(1, 54, 98, 27, 8)),
    ],
    label: { text: 'EARLY SHIFT', color: 'ink', fontSize: 13.5, offsetY: 17 },
  },
  'no-excuses': {
    name: 'No excuses',
    shapes: [
      createOutlinedShape('ink', createRectPath(1, 22, 98, 56, 8)),
      createLineShape('orange', createRectPath(5, 26, 90, 48, 5), 2),
    ],
    label: { text: 'NO\nEXCUSES', color: 'orange', fontSize: 16, offsetY: -1 },
  },
  'crew-love': {
    name: 'Crew love',
    shapes: [
      createOutlinedShape(
        'pink',
        'M50 94C22 78 2 60 2 36C2 9 36 2 50 20C64 2 98 9 98 36C98 60 78 78 50 94Z',
      ),
    ],
    label: { text: 'CREW\nLOVE', color: 'ink', fontSize: 19, offsetY: -3 },
  },
} satisfies Record<string, StickerDesign>;
