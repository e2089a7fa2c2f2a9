import { createCirclePath, createRectPath, createStarPath } from '../../../utils/svgPaths';
import {
  createFilledShape,
  createLineShape,
  createOutlinedShape,
  type StickerDesign,
} from './shapes';

export const GYM_STICKERS = {
  'flexed-arm': {
    name: 'Flexed arm',
    shapes: [
      createOutlinedShape(
        'yellow',
        'M8 82C5 64 13 38 24 17C28 9 35 7 43 9L53 12C60 15 60 24 56 30C52 35 44 36 37 32C36 42 37 52 38 60C44 43 64 39 75 52C82 46 91 48 95 54V80C78 94 40 94 17 90C12 89 9 86 8 82Z',
      ),
      createLineShape('orange', 'M22 82C42 86 68 86 87 77', 5),
      createLineShape(
        'ink',
        'M38 60L40 68M75 52C78 56 79 60 79 63M50 72C57 75 65 74 71 71M41 19L39 25M50 21L48 27',
      ),
      createLineShape('paper', 'M49 56C52 52 57 50 62 51', 4),
    ],
  },
  dumbbell: {
    name: 'Dumbbell',
    shapes: [
      createOutlinedShape('steel', createRectPath(20, 43, 60, 14, 3)),
      createLineShape('slate', 'M42 53L45 47M49 53L52 47M56 53L59 47', 2),
      createOutlinedShape(
        'slate',
        createRectPath(3, 33, 14, 34, 5),
        createRectPath(83, 33, 14, 34, 5),
      ),
      createOutlinedShape(
        'blue',
        createRectPath(13, 21, 20, 58, 7),
        createRectPath(67, 21, 20, 58, 7),
      ),
      createLineShape('paper', 'M20 30V44M74 30V44', 4),
    ],
  },
  barbell: {
    name: 'Barbell',
    shapes: [
      createOutlinedShape('steel', 'M1 56Q50 34 99 56L97 63Q50 42 3 63Z'),
      createOutlinedShape('yellow', 'M1 38L10 35L22 72L13 75Z', 'M99 38L90 35L78 72L87 75Z'),
      createOutlinedShape('red', 'M7 24L20 20L38 77L25 81Z', 'M93 24L80 20L62 77L75 81Z'),
      createLineShape('paper', 'M16 29L20 42M84 29L80 42'),
      createLineShape('orange', 'M50 20V33M38 24L41 34M62 24L59 34', 4),
    ],
  },
  kettlebell: {
    name: '24 kg kettlebell',
    shapes: [
      createOutlinedShape(
        'steel',
        'M28 48L21 24C19 12 27 4 38 4H62C73 4 81 12 79 24L72 48H60L66 24C67 19 64 16 60 16H40C36 16 33 19 34 24L40 48Z',
      ),
      createOutlinedShape('purple', 'M33 95A33 33 0 1 1 67 95Z'),
      createLineShape('paper', 'M26 61C27 54 31 49 36 46', 4),
    ],
    label: { text: '24', color: 'ink', fontSize: 25, offsetY: 18 },
  },
  plate: {
    name: 'Weight plate',
    shapes: [
      createOutlinedShape('red', createCirclePath(50, 50, 46)),
      createLineShape('ink', createCirclePath(50, 50, 36), 2),
      createLineShape('paper', 'M33 30A26 26 0 0 1 67 30M33 70A26 26 0 0 0 67 70', 5),
      createFilledShape('paper', createCirclePath(24, 50, 3), createCirclePath(76, 50, 3)),
      createOutlinedShape('steel', createCirclePath(50, 50, 15)),
      createFilledShape('ink', createCirclePath(50, 50, 7)),
    ],
  },
  trophy: {
    name: 'Trophy',
    shapes: [
      createOutlinedShape(
        'orange',
        'M28 16H6C5 38 15 50 34 52V43C22 42 16 35 15 25H28Z',
        'M72 16H94C95 38 85 50 66 52V43C78 42 84 35 85 25H72Z',
        'M44 58H56C56 70 59 75 65 80H35C41 75 44 70 44 58Z',
      ),
      createOutlinedShape('yellow', 'M25 7H75V34C75 52 65 64 50 64C35 64 25 52 25 34Z'),
      createOutlinedShape('slate', createRectPath(26, 79, 48, 16, 4)),
      createFilledShape('orange', createStarPath(34, 16, 7)),
      createLineShape('yellow', 'M41 87H59', 4),
    ],
  },
  medal: {
    name: 'Number 1 medal',
    shapes: [
      createOutlinedShape('blue', 'M62 4H84L60 46H38Z'),
      createOutlinedShape('red', 'M16 4H38L62 46H40Z'),
      createOutlinedShape('yellow', createCirclePath(50, 66, 30)),
      createLineShape('orange', createCirclePath(50, 66, 21), 4),
    ],
    label: { text: '1', color: 'ink', fontSize: 28, offsetY: 15 },
  },
  shaker: {
    name: 'Protein shaker',
    shapes: [
      createOutlinedShape('orange', createRectPath(52, 3, 16, 16, 4)),
      createOutlinedShape('paper', 'M26 32H74L69 90Q68 96 62 96H38Q32 96 31 90Z'),
      createOutlinedShape('pink', 'M28 52C42 44 56 60 72 50L69 90Q68 96 62 96H38Q32 96 31 90Z'),
      createOutlinedShape('slate', 'M28 26L34 14H68L72 26Z'),
      createOutlinedShape('slate', createRectPath(22, 24, 56, 11, 4)),
      createLineShape('ink', 'M38 63H47M39 73H45M40 83H48'),
      createFilledShape('paper', createCirclePath(60, 68, 3), createCirclePath(57, 80, 2)),
    ],
  },
  stopwatch: {
    name: 'Stopwatch',
    shapes: [
      createOutlinedShape('steel', createRectPath(45, 10, 10, 14, 1), 'M72 27L80 18L88 25L80 34Z'),
      createOutlinedShape('red', createRectPath(38, 3, 24, 10, 4)),
      createOutlinedShape('green', createCirclePath(50, 58, 38)),
      createOutlinedShape('paper', createCirclePath(50, 58, 28)),
      createFilledShape('orange', 'M50 58V35A23 23 0 0 1 70 46Z'),
      createLineShape('ink', 'M50 58L68 47M28 58H32M68 58H72M50 76V80'),
      createFilledShape('ink', createCirclePath(50, 58, 4.5)),
    ],
  },
  drumstick: {
    name: 'Chicken leg',
    shapes: [
      createOutlinedShape(
        'paper',
        'M40 52L22 71C12 65 2 74 7 82C9 85 12 86 15 86C15 96 28 98 32 89C33 86 32 82 30 79L49 61Z',
      ),
      createOutlinedShape(
        'brown',
        'M33 52C37 42 36 28 47 16C59 3 78 4 88 14C98 25 97 43 85 54C73 65 59 63 49 68C46 62 45 62 41 61C40 56 38 54 33 52Z',
      ),
      createLineShape('yellow', 'M51 26C55 19 62 16 68 16', 4),
      createFilledShape(
        'ink',
        createCirclePath(78, 36, 1.8),
        createCirclePath(70, 46, 1.8),
        createCirclePath(80, 45, 1.8),
      ),
    ],
  },
} satisfies Record<string, StickerDesign>;
