import type { Anchor, Part, Trunk } from './illustration';
import {
  BOTH_SIDES,
  createBeam,
  createFrame,
  createGrip,
  createLoad,
  createPad,
  followBone,
  followJoint,
  HAND,
} from './parts';
import { getTrunkPoint } from './poses';
import { cos, offsetPoint, sin, type Point } from './vectors';

const BENCH_HEIGHT = 43;
const PAD_RADIUS = 3.5;
/** From the spine to the centre of a pad that the trunk rests on. */
const PAD_OFFSET = 14.5;

export function createBench(left: number, right: number, height = BENCH_HEIGHT): Part[] {
  const y = height - PAD_RADIUS;
  const legPositions = right - left > 45 ? [left + 12, right - 12] : [(left + right) / 2];
  return [
    ...legPositions.flatMap((x) => [
      createBeam([x, y], [x, 2.2]),
      createBeam([x - 9, 2.2], [x + 9, 2.2]),
    ]),
    createPad([left, y], [right, y]),
  ];
}

export function createSeat(trunk: Trunk): Part[] {
  const [x, y] = getTrunkPoint(trunk, 'hip');
  return createBench(x - 12, x + 24, y - 10);
}

/** A pad along the back or the chest, from `start` to `end` up the spine, on a post. */
export function createTrunkPad(
  trunk: Trunk,
  side: 'back' | 'chest',
  start: number,
  end: number,
): Part[] {
  const locatePoint = (along: number): Point =>
    offsetPoint(
      getTrunkPoint(trunk, 'hip'),
      [sin(trunk.lean), cos(trunk.lean)],
      along,
      side === 'back' ? PAD_OFFSET : -PAD_OFFSET,
    );
  const middle = locatePoint((start + end) / 2);
  const footX = middle[0] + (side === 'back' ? -8 : 8);
  return [
    createBeam(middle, [footX, 2.2]),
    createBeam([footX - 9, 2.2], [footX + 9, 2.2]),
    createPad(locatePoint(start), locatePoint(end)),
  ];
}

export function createChair(trunk: Trunk, backLength = 72): Part[] {
  return [...createSeat(trunk), ...createTrunkPad(trunk, 'back', -2, backLength)];
}

export function createFrontalChair(top = 122, seatHeight = BENCH_HEIGHT): Part[] {
  return [createBeam([0, seatHeight + 12], [0, top - 10], 15), ...createBench(-20, 20, seatHeight)];
}

/** Seen from the front or the back: two handles that hang from an overhead beam. */
export function createFlyMachine(): Part[] {
  return [
    ...createFrame([-36, 2.2], [-36, 158], [36, 158], [36, 2.2]),
    ...BOTH_SIDES.flatMap((side) => {
      const elbow = followJoint('hand', 0, 42, side);
      return [
        createLoad([side === 'near' ? 14 : -14, 158], elbow, 1.8, 'back'),
        { ...createGrip(elbow, followJoint('hand', 0, -9, side), [side]), layer: 'back' as const },
      ];
    }),
  ];
}

/** A machine's upright frame with its weight stack. */
export function createTower(x: number, height = 205): Part[] {
  const plates = [10, 17, 24, 31, 38, 45].map((y) => createPad([x - 5, y], [x + 5, y], 2.8));
  return [
    ...createFrame([x - 11, 2.2], [x - 11, height], [x + 11, height], [x + 11, 2.2], [x - 11, 2.2]),
    createBeam([x, 45], [x, height], 0.7),
    ...plates,
  ];
}

export function createCable(
  pulley: Point,
  end: Anchor = HAND,
  layer: Part['layer'] = 'middle',
): Part[] {
  return [
    { from: pulley, to: end, radius: 0.8, paint: 'cable', layer },
    createPad(pulley, pulley, 4.5),
  ];
}

/** A tower on the side of `pulley` that faces away from the origin, and its cable. */
export function createCableStation(
  pulley: Point,
  end: Anchor = HAND,
  layer?: Part['layer'],
): Part[] {
  const [x, y] = pulley;
  return [
    ...createTower(x + Math.sign(x) * 15, Math.max(185, y + 5)),
    ...createCable(pulley, end, layer),
  ];
}

export function createRope(): Part {
  return { ...createGrip(followBone('hand', 0, -7), followBone('hand', 0, 8)), radius: 2.2 };
}

export function createBand(from: Anchor, to: Anchor = HAND): Part {
  return { from, to, radius: 1.3, paint: 'cable', layer: 'front' };
}

/** A rigid arm of a machine. */
export function createLever(
  pivot: Point,
  end: Anchor = HAND,
  layer: Part['layer'] = 'middle',
): Part[] {
  return [createLoad(pivot, end, 1.8, layer), createLoad(pivot, pivot, 3.6, layer)];
}

export function createSmithRail(x: number): Part[] {
  const hooks = [60, 80, 100, 120, 140, 160, 180].map((y) =>
    createBeam([x - 13, y], [x - 7, y + 3], 1.2),
  );
  return [
    ...createFrame([x + 30, 2.2], [x - 40, 2.2]),
    ...createFrame([x - 14, 2.2], [x - 14, 200], [x, 200]),
    createPad([x, 3], [x, 200], 1.4),
    ...hooks,
  ];
}

/** Seen from the side, on a post at `postX`. */
export function createPullUpBar(bar: Point, postX = 55): Part[] {
  return [...createFrame(bar, [postX, bar[1]], [postX, 2.2]), createGrip(bar)];
}
