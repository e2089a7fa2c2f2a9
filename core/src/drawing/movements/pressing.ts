import { createBarbell } from '../freeWeights';
import type { Illustration, Part, Pose, Trunk } from '../illustration';
import {
  createBeam,
  createFrame,
  createGrip,
  createLoad,
  createPad,
  followBone,
  followJoint,
} from '../parts';
import {
  LYING_ON_BENCH,
  type LeverArc,
  SEATED,
  STANDING,
  STRAIGHT_LEG_LENGTH,
  createIllustration,
  getTrunkPoint,
  pivotBody,
  placeHip,
  placeShoulder,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import { getAnklePoint } from '../skeleton';
import {
  createBench,
  createChair,
  createLever,
  createSmithRail,
  createTower,
  createTrunkPad,
} from '../stations';
import { type Point, type Vector, translatePoint } from '../vectors';

const ELBOWS_DOWN: Vector = [0.5, -1, 0.8];
const LOCKOUT_REACH = 61.6;

export interface PressBench {
  base: Pose;
  parts: Part[]; /** Where the weight meets the chest, from the shoulder. */
  touchOffset: Point;
}

export function createFlatBench(): PressBench {
  return { base: LYING_ON_BENCH, parts: createBench(-84, 12), touchOffset: [14, 16] };
}

export function createInclineBench(): PressBench {
  const trunk = placeHip(0, 53, -55);
  return { base: { ...SEATED, trunk }, parts: createChair(trunk, 80), touchOffset: [12, 12] };
}

export function createDeclineBench(): PressBench {
  const trunk = placeHip(0, 66, -106);
  return {
    base: { ...LYING_ON_BENCH, trunk, leg: swingLimb(106, 15) },
    parts: [
      ...createTrunkPad(trunk, 'back', -30, 82),
      ...createFrame([28, 2.2], [28, 60], [61, 46]),
      createPad([36, 66], [36, 66], 6),
      createPad([61, 46], [61, 46], 6),
    ],
    touchOffset: [11, 19],
  };
}

/** `gripWidths` are the distances of a hand from the midline at lockout and at the chest. */
export function illustrateBenchPress(
  { base, parts, touchOffset }: PressBench,
  weight: Part[],
  gripWidths: Point = [30, 30],
  lockoutX = 2,
): Illustration {
  const shoulder = getTrunkPoint(base.trunk, 'shoulder');
  const lockoutY = Math.sqrt(LOCKOUT_REACH ** 2 - (gripWidths[0] - 18) ** 2 - lockoutX ** 2);
  const pole: Vector = gripWidths[1] > 22 ? ELBOWS_DOWN : [1, -1, 0.3];
  return createIllustration(
    base,
    [
      { arm: reachPoint(translatePoint(shoulder, lockoutX, lockoutY), gripWidths[0], pole) },
      { arm: reachPoint(translatePoint(shoulder, ...touchOffset), gripWidths[1], pole) },
    ],
    [parts, weight],
    { thumbnailIndex: 0 },
  );
}

export function illustrateSmithPress(bench: PressBench, gripWidth = 30): Illustration {
  const railX = getTrunkPoint(bench.base.trunk, 'shoulder')[0] + bench.touchOffset[0];
  return illustrateBenchPress(
    bench,
    [...createSmithRail(railX), ...createBarbell()],
    [gripWidth, gripWidth],
    bench.touchOffset[0],
  );
}

export function illustratePushUp(
  hand: Point,
  footY = 0,
  gripWidth = 24,
  equipment: Part[] = [],
): Illustration {
  const leg = plantFoot(-13, footY, 75);
  const lockoutReach = Math.sqrt(LOCKOUT_REACH ** 2 - (gripWidth - 18) ** 2);
  return createIllustration(
    { ...STANDING, leg, arm: reachPoint(hand, gripWidth, [-1, 0.5, 0.6]) },
    [lockoutReach, 24].map((distance) => ({
      trunk: pivotBody(getAnklePoint(leg), STRAIGHT_LEG_LENGTH, hand, distance),
    })),
    equipment,
    { thumbnailIndex: 0 },
  );
}

export function illustrateDip(
  lean: number,
  leg = swingLimb(8, -70),
  equipment: Part[] = [],
): Illustration {
  return createIllustration(
    { ...STANDING, leg, arm: reachPoint([0, 115], 24, [-1, 0.3, 0.2]) },
    [{ trunk: placeShoulder(2, 176.4, lean / 3) }, { trunk: placeShoulder(17, 146, lean) }],
    [
      equipment,
      createBeam([-38, 113], [-38, 2.2]),
      createBeam([42, 113], [42, 2.2]),
      { ...createGrip([-42, 115], [46, 115]), layer: 'middle' },
    ],
  );
}

/** The counterweighted pad of an assisted dip or pull-up machine, under the shins. */
export function createKneePad(towerHeight: number): Part[] {
  return [
    ...createTower(66, towerHeight),
    createLoad(followJoint('knee', -28, -9), followJoint('knee', 6, -9), 3.5),
    createBeam(followJoint('knee', 0, -10), [55, 60]),
  ];
}

/** A seated machine whose handles swing about a pivot; see `fitLever`. */
export function illustrateLeverMachine(
  trunk: Trunk,
  lever: LeverArc,
  pole: Vector,
  towerX: number,
  parts: Part[] = createChair(trunk),
): Illustration {
  const { pivot, start, end } = lever;
  return createIllustration(
    { ...SEATED, trunk },
    [{ arm: reachPoint(start, 28, pole) }, { arm: reachPoint(end, 28, pole) }],
    [
      createTower(towerX, Math.max(140, pivot[1])),
      createBeam([towerX, pivot[1]], pivot),
      parts,
      createLever(pivot),
      createGrip(followBone('hand', 0, -6), followBone('hand', 0, 6)),
    ],
  );
}
