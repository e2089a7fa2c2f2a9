import type { Anchor, Part, Side } from './illustration';
import {
  BOTH_SIDES,
  createFrame,
  createGrip,
  createHandles,
  createLoad,
  createPlate,
  followBone,
  followJoint,
  HAND,
} from './parts';
import type { Point } from './vectors';

/** The radius of a full-size plate, and so the height of a bar on the floor. */
export const PLATE_RADIUS = 22;

/** Seen from its end. */
export function createBarbell(radius = 18, center: Anchor = HAND): Part[] {
  return [createPlate(center, radius), createGrip(center)];
}

/** Seen from the front; `overhang` is the length beyond each hand. */
export function createFrontalBarbell(overhang: number, plateRadius = 16): Part[] {
  const createEdgePlate = (side: Side, inset: number, radius: number): Part => {
    const x = (overhang - inset) * (side === 'near' ? 1 : -1);
    return createLoad(
      followJoint('hand', x, -radius, side),
      followJoint('hand', x, radius, side),
      2.4,
    );
  };
  return [
    createGrip(followJoint('hand', -overhang, 0, 'far'), followJoint('hand', overhang)),
    ...BOTH_SIDES.flatMap((side) => [
      createEdgePlate(side, 13, plateRadius),
      createEdgePlate(side, 7.5, plateRadius * 0.7),
    ]),
  ];
}

/** Seen from the front, with the hands 36 cm apart. */
export function createEzBar(): Part[] {
  const bends: Point[] = [
    [-72, 0],
    [-48, 0],
    [-42, 3],
    [-28, -4],
    [-18, 2],
    [-8, -4],
    [6, 3],
    [12, 0],
    [36, 0],
  ];
  return [
    ...createFrame(...bends.map((bend) => followJoint('hand', ...bend))).map(({ from, to }) =>
      createLoad(from, to, 1.6),
    ),
    ...createHandles(),
    ...[-64, 28].map((x) => createLoad(followJoint('hand', x, -11), followJoint('hand', x, 11), 3)),
  ];
}

/** How the handle lies in the picture: towards the viewer, across or along the forearm, or fixed. */
export type DumbbellAxis = 'end' | 'across' | 'along' | 'horizontal' | 'vertical';

export function createDumbbell(
  axis: DumbbellAxis,
  side: Side = 'near',
  layer: Part['layer'] = 'front',
): Part[] {
  if (axis === 'end') {
    const center = followJoint('hand', 0, 0, side);
    return [createPlate(center, 8, layer), { ...createGrip(center, center, [side]), layer }];
  }
  // A dumbbell that is `along` or `vertical` is held by one end.
  const locatePoint = (along: number, across: number): Anchor =>
    ({
      across: followBone('hand', across, along, side),
      along: followBone('hand', along + 7, across, side),
      horizontal: followJoint('hand', along, across, side),
      vertical: followJoint('hand', across, along - 6, side),
    })[axis];
  return [
    { ...createGrip(locatePoint(-10, 0), locatePoint(10, 0), [side]), layer },
    ...[-10, 10].map((along) =>
      createLoad(locatePoint(along, -4), locatePoint(along, 4), 3.6, layer),
    ),
  ];
}

export function createDumbbells(axis: DumbbellAxis): Part[] {
  return BOTH_SIDES.flatMap((side) => createDumbbell(axis, side));
}

/** By default the bell is in line with the forearm. */
export function createKettlebell(center: Anchor = followBone('hand', 15, 0)): Part[] {
  return [createPlate(followBone('hand', 4, 0), 5.5), createLoad(center, center, 9.5)];
}
