import type { PlacedSticker } from '@rackmates/core/models/cards';
import { applyHandleDrag, constrainSticker, getHandlePosition } from '../cardGeometry';

/** Its centre is at (250, 350) on a card 500 wide. */
const sticker: PlacedSticker = { id: 'flame', x: 0.5, y: 0.5, scale: 1, rotation: 0 };

test('constrainSticker clamps the position and scale and wraps the rotation', () => {
  expect(constrainSticker({ ...sticker, x: -1, y: 2, scale: 9, rotation: 550 })).toEqual({
    id: 'flame',
    x: 0,
    y: 1,
    scale: 3,
    rotation: -170,
  });
});

test('applyHandleDrag doubles and quarter-turns a sticker whose handle moves that way', () => {
  expect(applyHandleDrag(sticker, 500, { x: 300, y: 350 }, { x: 250, y: 450 })).toEqual({
    ...sticker,
    scale: 2,
    rotation: 90,
  });
});

test('getHandlePosition keeps the handle of a sticker in the corner on the card', () => {
  expect(getHandlePosition({ ...sticker, x: 1, y: 1 }, 500, 22)).toEqual({ x: 478, y: 678 });
});
