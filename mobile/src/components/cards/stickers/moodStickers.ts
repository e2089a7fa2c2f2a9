import { createCirclePath, createRectPath, createStarPath } from '../../../utils/svgPaths';
import {
  createFilledShape,
  createLineShape,
  createOutlinedShape,
  type StickerDesign,
} from './shapes';

export const MOOD_STICKERS = {
  flame: {
    name: 'Flame',
    shapes: [
      createOutlinedShape(
        'red',
        'M53 3C56 21 71 28 79 44C91 68 77 96 50 96C26 96 11 77 17 56C19 47 24 40 29 35C30 42 33 46 37 47C34 31 40 14 53 3Z',
      ),
      createFilledShape(
        'orange',
        'M52 24C57 37 69 43 73 57C78 76 67 92 50 92C33 92 22 79 26 60C30 64 37 65 43 62C41 48 44 35 52 24Z',
      ),
      createFilledShape(
        'yellow',
        'M53 54C56 63 65 68 64 79C63 87 57 92 50 92C42 92 36 86 37 77C40 79 43 79 46 77C45 68 48 60 53 54Z',
      ),
    ],
  },
  crown: {
    name: 'Crown',
    shapes: [
      createOutlinedShape('yellow', 'M17 74L8 32L32 50L50 19L68 50L92 32L83 74Z'),
      createOutlinedShape(
        'orange',
        createRectPath(14, 71, 72, 14, 5),
        createCirclePath(8, 29, 6),
        createCirclePath(50, 16, 7),
        createCirclePath(92, 29, 6),
      ),
      createOutlinedShape('red', 'M50 46L58 56L50 66L42 56Z'),
      createFilledShape('blue', createCirclePath(28, 62, 4), createCirclePath(72, 62, 4)),
    ],
  },
  bolt: {
    name: 'Lightning bolt',
    shapes: [
      createOutlinedShape('yellow', 'M40 3H73L59 36H83L34 97L43 56H19Z'),
      createFilledShape('orange', 'M64 40H75L42 81Z'),
      createLineShape('paper', 'M45 12L37 32', 4),
    ],
  },
  heart: {
    name: 'Heartbeat',
    shapes: [
      createOutlinedShape(
        'red',
        'M50 91C24 72 4 56 4 35C4 10 37 2 50 26C63 2 96 10 96 35C96 56 76 72 50 91Z',
      ),
      createLineShape('paper', 'M19 50H35L42 37L53 66L61 46L65 50H81', 5),
      createLineShape('pink', 'M14 33C15 26 19 22 25 21', 4),
    ],
  },
  star: {
    name: 'Star',
    shapes: [
      createOutlinedShape('yellow', createStarPath(54, 50, 27)),
      createFilledShape('ink', createCirclePath(41, 50, 3.5), createCirclePath(59, 50, 3.5)),
      createFilledShape('pink', createCirclePath(34, 59, 4.5), createCirclePath(66, 59, 4.5)),
      createLineShape('ink', 'M43 60Q50 68 57 60'),
    ],
  },
  skull: {
    name: 'Skull',
    shapes: [
      createOutlinedShape(
        'paper',
        'M50 5C25 5 11 22 11 44C11 58 17 68 28 73V86Q28 95 37 95H63Q72 95 72 86V73C83 68 89 58 89 44C89 22 75 5 50 5Z',
      ),
      createOutlinedShape('red', 'M19 19Q50 13 81 19L88 33Q50 26 12 33Z'),
      createFilledShape(
        'ink',
        createCirclePath(33, 51, 11),
        createCirclePath(67, 51, 11),
        'M50 61L57 73H43Z',
      ),
      createLineShape('ink', 'M39 83V94M50 83V94M61 83V94'),
    ],
  },
  sweat: {
    name: 'Sweat drops',
    shapes: [
      createOutlinedShape(
        'blue',
        'M36 16C46 36 64 50 64 68A28 28 0 0 1 8 68C8 50 26 36 36 16Z',
        'M72 3C77 13 85 19 85 28A13 13 0 0 1 59 28C59 19 67 13 72 3Z',
        'M84 51C88 59 95 64 95 71A11 11 0 0 1 73 71C73 64 80 59 84 51Z',
      ),
      createLineShape('paper', 'M18 68C18 77 23 83 30 85M66 28Q66 32 69 34', 4),
    ],
  },
  rocket: {
    name: 'Rocket',
    shapes: [
      createOutlinedShape('orange', 'M24 62C11 67 7 80 5 95C20 93 33 89 38 76Z'),
      createFilledShape('yellow', 'M27 67C20 71 17 77 16 84C23 83 29 80 33 73Z'),
      createOutlinedShape(
        'red',
        'M42 30C26 28 14 37 7 51L29 55Z',
        'M70 58C72 74 63 86 49 93L45 71Z',
      ),
      createOutlinedShape('paper', 'M23 57C36 22 62 4 95 5C96 38 78 64 43 77Z'),
      createOutlinedShape('red', 'M69 9Q81 4 95 5Q96 19 91 31Q76 24 69 9Z'),
      createOutlinedShape('blue', createCirclePath(60, 40, 11)),
    ],
  },
  sunglasses: {
    name: 'Cool face',
    shapes: [
      createOutlinedShape('yellow', createCirclePath(50, 50, 44)),
      createOutlinedShape(
        'ink',
        'M5 33H44Q50 36 56 33H95V39L88 41C88 62 57 64 55 42H45C43 64 12 62 12 41L5 39Z',
      ),
      createLineShape('blue', 'M21 46L27 39M29 48L36 39M64 46L70 39M72 48L79 39'),
      createLineShape('ink', 'M34 71Q53 84 69 67', 4),
    ],
  },
  headphones: {
    name: 'Headphones',
    shapes: [
      createOutlinedShape('slate', 'M9 62V49A41 41 0 0 1 91 49V62H80V49A30 30 0 0 0 20 49V62Z'),
      createOutlinedShape(
        'green',
        createRectPath(3, 56, 22, 32, 10),
        createRectPath(75, 56, 22, 32, 10),
      ),
      createOutlinedShape(
        'steel',
        createRectPath(19, 51, 12, 42, 6),
        createRectPath(69, 51, 12, 42, 6),
      ),
      createLineShape('orange', 'M41 66V78M50 58V86M59 64V80', 5),
    ],
  },
} satisfies Record<string, StickerDesign>;
