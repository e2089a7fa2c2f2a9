import type { ArcPoint, Illustration, Limb, Part, PlantedFoot, Pose, Trunk } from './illustration';
import { BALL_OFFSET, SPINE_LENGTH, getAnklePoint, resolveArcPoint } from './skeleton';
import {
  acos,
  getBearing,
  getDirection,
  getDistance,
  offsetPoint,
  type Point,
  type Vector,
} from './vectors';

/** Builders, so that an illustration is evaluated only when it is shown. */
export type IllustrationTable = Readonly<Record<string, () => Illustration>>;

/** From the hip to the ankle, with the knee straight but not locked. */
export const STRAIGHT_LEG_LENGTH = 84.9;

function convertToArcPoint(point: Point | ArcPoint): ArcPoint {
  return 'origin' in point ? point : { origin: point, radius: 0, bearing: 0 };
}

export function placeHip(x: number, y: number, lean = 0): Trunk {
  return { joint: 'hip', point: convertToArcPoint([x, y]), lean };
}

export function placeShoulder(x: number, y: number, lean = 0): Trunk {
  return { joint: 'shoulder', point: convertToArcPoint([x, y]), lean };
}

/** Places the hip on an arc, as about a knee or an ankle that stays where it is. */
export function pivotHip(origin: Point, radius: number, bearing: number, lean = bearing): Trunk {
  return { joint: 'hip', point: { origin, radius, bearing }, lean };
}

/** Tilts the body about `pivot` as one straight line, until the shoulder is `distance` from `target`. */
export function pivotBody(pivot: Point, legLength: number, target: Point, distance: number): Trunk {
  const [length, span] = [legLength + SPINE_LENGTH, getDistance(pivot, target)];
  const angle = acos((length ** 2 + span ** 2 - distance ** 2) / (2 * length * span));
  return pivotHip(pivot, legLength, getBearing(pivot, target) - angle);
}

/** Stands upright on `foot`, however far its heel is raised. */
export function standOnFoot(foot: PlantedFoot): Pick<Pose, 'trunk' | 'leg'> {
  const hipY = getAnklePoint(foot)[1] + STRAIGHT_LEG_LENGTH - 0.2;
  return { trunk: placeHip(foot.ball[0] - 9, hipY), leg: foot };
}

export function getTrunkPoint({ joint, point, lean }: Trunk, target: Trunk['joint']): Point {
  const origin = resolveArcPoint(point);
  if (joint === target) return origin;
  return resolveArcPoint({
    origin,
    radius: target === 'hip' ? -SPINE_LENGTH : SPINE_LENGTH,
    bearing: lean,
  });
}

/** `x` is that of the ankle while the foot is flat, and `y` is the height of the surface. */
export function plantFoot(x: number, y = 0, pitch = 0, z = 9, pole?: Vector): PlantedFoot {
  return { kind: 'plant', ball: [x + BALL_OFFSET[0], y], pitch, z, pole };
}

/** An angle of 0 is down, 90 forward and 180 up. A spread turns the bone outward from there. */
export function swingLimb(
  upperAngle: number,
  lowerAngle = upperAngle,
  upperSpread = 0,
  lowerSpread = upperSpread,
): Limb {
  return { kind: 'swing', angles: [upperAngle, lowerAngle], spreads: [upperSpread, lowerSpread] };
}

/** Keeps a hand or an ankle on a point of the scene. */
export function reachPoint(point: Point | ArcPoint, z?: number, pole?: Vector): Limb {
  return { kind: 'reach', point: convertToArcPoint(point), z, pole };
}

/** Keeps a hand on a point that moves with the chest, measured from between the shoulders. */
export function holdAtChest(forward: number, up: number, z: number, pole: Vector): Limb {
  return { kind: 'hold', offset: [forward, up, z], pole };
}

/** Keeps the arm straight and the hand on the vertical line at `x`. */
export function hangArm(x: number, z = 20): Limb {
  return { kind: 'hang', x, z };
}

export interface LeverArc {
  pivot: Point;
  start: ArcPoint;
  end: ArcPoint;
}

/** Returns the arc of a lever's end; its pivot is `offset` to the left of the line of travel. */
export function fitLever(from: Point, to: Point, offset: number): LeverArc {
  const pivot = offsetPoint(from, getDirection(from, to), getDistance(from, to) / 2, offset);
  const start = {
    origin: pivot,
    radius: getDistance(pivot, from),
    bearing: getBearing(pivot, from),
  };
  const sweep = ((getBearing(pivot, to) - start.bearing + 540) % 360) - 180;
  return { pivot, start, end: { ...start, bearing: start.bearing + sweep } };
}

export const STANDING: Pose = { trunk: placeHip(0, 91.8), arm: swingLimb(0, 4), leg: plantFoot(0) };
export const SEATED: Pose = { ...STANDING, trunk: placeHip(0, 53), leg: plantFoot(44) };
export const LYING_ON_BENCH: Pose = {
  ...STANDING,
  trunk: placeHip(0, 54, -90),
  leg: plantFoot(38),
};
export const LYING_ON_FLOOR: Pose = {
  trunk: placeHip(0, 11, -90),
  arm: swingLimb(79, 88),
  leg: plantFoot(48),
};
export const STAGGERED: Pose = {
  ...STANDING,
  trunk: placeHip(0, 86, 12),
  leg: plantFoot(22),
  farLeg: plantFoot(-34, 0, 20),
};
export const KNEE: Point = [0, 6];
export const KNEELING: Pose = {
  ...STANDING,
  trunk: pivotHip(KNEE, 43, 0),
  leg: reachPoint([-42, 7]),
  footPitch: 156,
};
export const ALL_FOURS: Pose = {
  trunk: placeHip(0, 49, 70),
  arm: reachPoint([47, 4.2]),
  leg: swingLimb(0, -91),
  footPitch: 156,
  neckFlexion: 10,
};
/** Stances with the feet apart, for the front and the back view. */
export const STANDING_FRONTAL: Pose = {
  ...STANDING,
  arm: swingLimb(0, 0, 8, 4),
  leg: plantFoot(0, 0, 0, 14),
};
export const SEATED_FRONTAL: Pose = { ...SEATED, leg: plantFoot(40, 0, 0, 24, [1, 1, 0.5]) };

/** Each pose is `base` with the given changes. */
export function createIllustration(
  base: Pose,
  changes: readonly Partial<Pose>[],
  equipment: readonly (Part | readonly Part[])[] = [],
  options: Partial<Pick<Illustration, 'view' | 'thumbnailIndex' | 'isAlternating'>> = {},
): Illustration {
  return {
    view: 'side',
    thumbnailIndex: changes.length - 1,
    isAlternating: false,
    ...options,
    poses: changes.map((change) => ({ ...base, ...change })),
    equipment: equipment.flat(),
  };
}

/** Repeats the last of two poses, so that the animation holds it. */
export function addPause(illustration: Illustration): Illustration {
  return { ...illustration, poses: [...illustration.poses, ...illustration.poses.slice(-1)] };
}

export function reversePoses(illustration: Illustration): Illustration {
  const { poses, thumbnailIndex } = illustration;
  return {
    ...illustration,
    poses: [...poses].reverse(),
    thumbnailIndex: poses.length - 1 - thumbnailIndex,
  };
}
