import type { ArcPoint, JointName, Limb, PlantedFoot, Pose, Side } from './illustration';
import {
  addScaled,
  cos,
  getBearing,
  getDotProduct,
  normalizeVector,
  offsetPoint,
  sin,
  type Point,
  type Vector,
} from './vectors';

export const BONE_LENGTHS = {
  lowerSpine: 22,
  upperSpine: 28,
  neck: 21,
  upperArm: 30,
  forearm: 25,
  hand: 7,
  thigh: 43,
  shin: 42,
  toes: 6,
} as const;
export const SPINE_LENGTH = BONE_LENGTHS.lowerSpine + BONE_LENGTHS.upperSpine;
/** From the ankle to the ball of a flat foot. */
export const BALL_OFFSET: Point = [13, -7];

const HALF_SHOULDER_WIDTH = 18;
const HALF_HIP_WIDTH = 9;
const ARM_LENGTHS: Point = [BONE_LENGTHS.upperArm, BONE_LENGTHS.forearm + BONE_LENGTHS.hand];
const LEG_LENGTHS: Point = [BONE_LENGTHS.thigh, BONE_LENGTHS.shin];
const RELAXED_FOOT_PITCH = 15;

export type SideJoints = Record<JointName, Vector>;

export interface Skeleton extends Record<Side, SideJoints> {
  pelvis: Frame;
  waist: Vector;
  chest: Frame;
  head: Frame;
}

export interface Frame {
  origin: Vector;
  forward: Vector;
  up: Vector;
  lateral: Vector;
}

interface Chain {
  root: Vector;
  lengths: Point;
  /** 1 on the near side and -1 on the far side. */
  sideSign: number;
  /** 1 for a knee, which bends forward, and -1 for an elbow. */
  bendSign: number;
}

export function resolveArcPoint({ origin, radius, bearing }: ArcPoint): Point {
  return offsetPoint(origin, [sin(bearing), cos(bearing)], radius);
}

const getFootAxis = (pitch: number): Point => [cos(pitch), -sin(pitch)];

export function getAnklePoint({ ball, pitch }: PlantedFoot): Point {
  return offsetPoint(ball, getFootAxis(pitch), -BALL_OFFSET[0], -BALL_OFFSET[1]);
}

function createAxes(lean: number, tilt: number): Omit<Frame, 'origin'> {
  return {
    forward: [cos(lean), -sin(lean) * cos(tilt), -sin(lean) * sin(tilt)],
    up: [sin(lean), cos(lean) * cos(tilt), cos(lean) * sin(tilt)],
    lateral: [0, -sin(tilt), cos(tilt)],
  };
}

function getTarget(
  limb: Exclude<Limb, { kind: 'swing' }>,
  { root, lengths, sideSign }: Chain,
  chest: Frame,
): Vector {
  switch (limb.kind) {
    case 'reach':
      return [...resolveArcPoint(limb.point), limb.z === undefined ? root[2] : limb.z * sideSign];
    case 'plant':
      return [...getAnklePoint(limb), limb.z * sideSign];
    case 'hold': {
      const [forward, up, z] = limb.offset;
      const midline = addScaled(addScaled(chest.origin, chest.forward, forward), chest.up, up);
      return addScaled(midline, chest.lateral, z * sideSign);
    }
    case 'hang': {
      const z = limb.z * sideSign;
      const drop = Math.sqrt(
        (lengths[0] + lengths[1]) ** 2 - (limb.x - root[0]) ** 2 - (z - root[2]) ** 2,
      );
      return [limb.x, root[1] - drop, z];
    }
  }
}

/** Two-bone inverse kinematics. A target out of reach is missed; a bone never stretches. */
function solveChain(
  { root, lengths: [upper, lower], sideSign, bendSign }: Chain,
  target: Vector,
  pole: Vector | undefined,
): [middle: Vector, end: Vector] {
  const span = addScaled(target, root, -1);
  const axis = normalizeVector(span);
  const distance = Math.max(Math.abs(upper - lower), Math.min(Math.hypot(...span), upper + lower));
  const along = (upper ** 2 - lower ** 2 + distance ** 2) / (2 * distance);
  const hint: Vector = pole
    ? [pole[0], pole[1], pole[2] * sideSign]
    : [-axis[1] * bendSign, axis[0] * bendSign, 0];
  const bend = normalizeVector(addScaled(hint, axis, -getDotProduct(hint, axis)));
  const height = Math.sqrt(Math.max(0, upper ** 2 - along ** 2));
  return [addScaled(addScaled(root, axis, along), bend, height), addScaled(root, axis, distance)];
}

function solveLimb(limb: Limb, chain: Chain, chest: Frame): [middle: Vector, end: Vector] {
  if (limb.kind !== 'swing') {
    return solveChain(chain, getTarget(limb, chain, chest), 'pole' in limb ? limb.pole : undefined);
  }
  const extendBone = (start: Vector, index: 0 | 1): Vector => {
    const [angle, spread] = [limb.angles[index], limb.spreads[index]];
    const direction: Vector = [
      cos(spread) * sin(angle),
      -cos(spread) * cos(angle),
      sin(spread) * chain.sideSign,
    ];
    return addScaled(start, direction, chain.lengths[index]);
  };
  const middle = extendBone(chain.root, 0);
  return [middle, extendBone(middle, 1)];
}

function solveArm(
  pose: Pose,
  limb: Limb,
  sideSign: number,
  chest: Frame,
): Pick<SideJoints, 'shoulder' | 'elbow' | 'wrist' | 'hand'> {
  const { shrug = 0, wristFlexion = 0 } = pose;
  const shoulder = addScaled(
    addScaled(chest.origin, chest.up, shrug),
    chest.lateral,
    HALF_SHOULDER_WIDTH * sideSign,
  );
  const [elbow, end] = solveLimb(
    limb,
    { root: shoulder, lengths: ARM_LENGTHS, sideSign, bendSign: -1 },
    chest,
  );
  const axis = normalizeVector(addScaled(end, elbow, -1));
  const wrist = addScaled(elbow, axis, BONE_LENGTHS.forearm);
  const flexedAxis = offsetPoint([0, 0], [axis[0], axis[1]], cos(wristFlexion), sin(wristFlexion));
  return {
    shoulder,
    elbow,
    wrist,
    hand: addScaled(wrist, [...flexedAxis, axis[2]], BONE_LENGTHS.hand),
  };
}

function solveLeg(
  pose: Pose,
  limb: Limb,
  sideSign: number,
  pelvis: Frame,
): Pick<SideJoints, 'hip' | 'knee' | 'ankle' | 'ball' | 'toe'> {
  const hip = addScaled(pelvis.origin, pelvis.lateral, HALF_HIP_WIDTH * sideSign);
  const [knee, ankle] = solveLimb(
    limb,
    { root: hip, lengths: LEG_LENGTHS, sideSign, bendSign: 1 },
    pelvis,
  );
  const isPlanted = limb.kind === 'plant';
  const axis = getFootAxis(
    isPlanted ? limb.pitch : (pose.footPitch ?? getBearing(ankle, knee) + RELAXED_FOOT_PITCH),
  );
  const ball = offsetPoint([ankle[0], ankle[1]], axis, ...BALL_OFFSET);
  // The toes of a planted foot stay flat while its heel rises.
  const toe = offsetPoint(ball, isPlanted && limb.pitch > 0 ? [1, 0] : axis, BONE_LENGTHS.toes);
  return { hip, knee, ankle, ball: [...ball, ankle[2]], toe: [...toe, ankle[2]] };
}

/** Positions every joint in three dimensions, so that a limb that points at the viewer is foreshortened. */
export function solveSkeleton(pose: Pose): Skeleton {
  const { trunk, curl = 0, sideCurl = 0, tilt = 0, twist = 0, neckFlexion = 0 } = pose;
  const lowerAxes = createAxes(trunk.lean, tilt);
  const upperAxes = createAxes(trunk.lean + curl, tilt + sideCurl);
  const headAxes = createAxes(trunk.lean + curl + neckFlexion, tilt + sideCurl);
  const root: Vector = [...resolveArcPoint(trunk.point), 0];
  const origin =
    trunk.joint === 'hip'
      ? root
      : addScaled(
          addScaled(root, upperAxes.up, -BONE_LENGTHS.upperSpine),
          lowerAxes.up,
          -BONE_LENGTHS.lowerSpine,
        );
  const pelvis = { ...lowerAxes, origin };
  const waist = addScaled(origin, lowerAxes.up, BONE_LENGTHS.lowerSpine);
  const rotateAxis = (from: Vector, towards: Vector, angle: number): Vector =>
    addScaled(addScaled([0, 0, 0], from, cos(angle)), towards, sin(angle));
  const chest: Frame = {
    origin: addScaled(waist, upperAxes.up, BONE_LENGTHS.upperSpine),
    up: upperAxes.up,
    forward: rotateAxis(upperAxes.forward, upperAxes.lateral, twist),
    lateral: rotateAxis(upperAxes.lateral, upperAxes.forward, -twist),
  };
  return {
    pelvis,
    waist,
    chest,
    head: { ...headAxes, origin: addScaled(chest.origin, headAxes.up, BONE_LENGTHS.neck) },
    near: { ...solveArm(pose, pose.arm, 1, chest), ...solveLeg(pose, pose.leg, 1, pelvis) },
    far: {
      ...solveArm(pose, pose.farArm ?? pose.arm, -1, chest),
      ...solveLeg(pose, pose.farLeg ?? pose.leg, -1, pelvis),
    },
  };
}
