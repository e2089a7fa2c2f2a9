import type { Anchor, JointAnchor, JointName, Part, Side } from './illustration';

export const BOTH_SIDES: readonly Side[] = ['near', 'far'];

export function followJoint(joint: JointName, x = 0, y = 0, side: Side = 'near'): JointAnchor {
  return { joint, side, offset: [x, y], isRotated: false };
}

/** A positive `across` is the front of a limb or of the hip, and the back of the shoulder. */
export function followBone(
  joint: JointName,
  along: number,
  across: number,
  side: Side = 'near',
): JointAnchor {
  return { joint, side, offset: [along, across], isRotated: true };
}

export const HAND = followJoint('hand');
export const FAR_HAND = followJoint('hand', 0, 0, 'far');

export function createBeam(from: Anchor, to: Anchor, radius = 2.2): Part {
  return { from, to, radius, paint: 'frame', layer: 'back' };
}

/** Joins consecutive points with beams. */
export function createFrame(...points: Anchor[]): Part[] {
  return points.slice(1).map((point, index) => createBeam(points[index] ?? point, point));
}

export function createPad(from: Anchor, to: Anchor, radius = 3.5): Part {
  return { from, to, radius, paint: 'pad', layer: 'back' };
}

export function createBox(left: number, right: number, height: number): Part {
  const x = (left + right) / 2;
  return { ...createBeam([x, 0], [x, height], (right - left) / 2), hasSquareEnds: true };
}

/** A part that the lifter moves or holds. */
export function createLoad(
  from: Anchor,
  to: Anchor,
  radius: number,
  layer: Part['layer'] = 'front',
): Part {
  return { from, to, radius, paint: 'load', layer };
}

export function createRoller(center: Anchor, radius = 5.5): Part {
  return createLoad(center, center, radius);
}

/** A translucent disc, so that the figure shows through it. */
export function createPlate(center: Anchor, radius: number, layer: Part['layer'] = 'front'): Part {
  return { from: center, to: center, radius, paint: 'plate', layer };
}

export function createGrip(from: Anchor = HAND, to = from, grippedBy = BOTH_SIDES): Part {
  return { ...createLoad(from, to, from === to ? 2.8 : 1.6), grippedBy };
}

export function moveToLayer(layer: Part['layer'], parts: readonly Part[]): Part[] {
  return parts.map((part) => ({ ...part, layer }));
}

export function createHandles(): Part[] {
  return BOTH_SIDES.map((side) => {
    const hand = followJoint('hand', 0, 0, side);
    return createGrip(hand, hand, [side]);
  });
}
