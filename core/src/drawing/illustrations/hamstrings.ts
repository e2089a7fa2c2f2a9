import { createBarbell, createDumbbell } from '../freeWeights';
import type { Illustration, Part } from '../illustration';
import { createHingePoses, illustrateHinge } from '../movements/hinging';
import {
  createBeam,
  createBox,
  createFrame,
  createGrip,
  createPad,
  createRoller,
  followBone,
} from '../parts';
import {
  type IllustrationTable,
  KNEE,
  KNEELING,
  SEATED,
  STANDING,
  createIllustration,
  hangArm,
  holdAtChest,
  pivotHip,
  placeHip,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import { createChair, createLever, createSmithRail, createTower } from '../stations';

const ANKLE_ROLLER = followBone('ankle', -4, -9);

function illustrateSingleLegHinge(weight: Part[]): Illustration {
  return createIllustration(
    STANDING,
    [
      { arm: hangArm(11), farLeg: swingLimb(-6, -52) },
      { trunk: placeHip(-14, 88.5, 78), arm: hangArm(24), farLeg: swingLimb(-78, -82) },
    ],
    weight,
  );
}

export const HAMSTRING_ILLUSTRATIONS: IllustrationTable = {
  'romanian-deadlift': () => illustrateHinge(createBarbell()),
  'dumbbell-romanian-deadlift': () => illustrateHinge(createDumbbell('end')),
  'smith-machine-romanian-deadlift': () =>
    illustrateHinge([...createSmithRail(11), ...createBarbell()]),
  'stiff-leg-deadlift': () => illustrateHinge(createBarbell(), 88, 16, 14),
  'dumbbell-stiff-leg-deadlift': () => illustrateHinge(createDumbbell('end'), 88, 16, 14),
  'single-leg-romanian-deadlift': () => illustrateSingleLegHinge(createDumbbell('end')),
  'barbell-single-leg-deadlift': () => illustrateSingleLegHinge(createBarbell()),
  'good-morning': () =>
    createIllustration(
      { ...STANDING, arm: holdAtChest(-8, 3, 38, [-1, -0.7, 0.2]) },
      createHingePoses(72, 21),
      [createBarbell()],
    ),
  'lying-leg-curl': () =>
    createIllustration(
      {
        ...STANDING,
        trunk: placeHip(0, 70, 99),
        arm: reachPoint([72, 42], 20, [-0.5, -1, 0.3]),
        neckFlexion: -14,
      },
      [{ leg: swingLimb(-80, -86) }, { leg: swingLimb(-80, -196) }],
      [
        createTower(104, 120),
        createFrame([-28, 50], [-28, 2.2], [93, 2.2]),
        createBeam([36, 48], [36, 2.2]),
        createBeam([50, 47], [72, 42]),
        createPad([-38, 50], [0, 56]),
        createPad([0, 56], [52, 46]),
        createLever([-42.3, 62.5], ANKLE_ROLLER),
        createRoller(ANKLE_ROLLER),
        createGrip([72, 42]),
      ],
    ),
  'seated-leg-curl': () =>
    createIllustration(
      { ...SEATED, trunk: placeHip(0, 62, -14), arm: reachPoint([32, 84]) },
      [{ leg: swingLimb(88, 82) }, { leg: swingLimb(88, -14) }],
      [
        createTower(-60, 140),
        createChair(placeHip(0, 62, -14), 62),
        createPad([27, 73], [38, 72], 4.5),
        createBeam([32, 74], [32, 84]),
        createLever([43, 60.5], ANKLE_ROLLER),
        createRoller(ANKLE_ROLLER),
        createGrip([32, 84]),
      ],
      { thumbnailIndex: 0 },
    ),
  'standing-leg-curl': () =>
    createIllustration(
      {
        ...STANDING,
        trunk: placeHip(0, 97.5, 18),
        farLeg: plantFoot(0, 6),
        arm: reachPoint([48, 118]),
      },
      [
        { leg: swingLimb(4, -16), footPitch: 12 },
        { leg: swingLimb(4, -112), footPitch: 120 },
      ],
      [
        createTower(66, 150),
        createBox(-8, 24, 6),
        createBeam([55, 70], [16, 70]),
        createBeam([55, 118], [48, 118]),
        createPad([14, 62], [14, 80], 4),
        createLever([3, 54.6], ANKLE_ROLLER),
        createRoller(ANKLE_ROLLER),
        createGrip([48, 118]),
      ],
    ),
  'glute-ham-raise': () =>
    createIllustration(
      { ...KNEELING, leg: reachPoint([-40, 92]), footPitch: 95 },
      [
        { trunk: pivotHip([0, 80], 43, 78), arm: holdAtChest(14, -6, -6, [-0.8, -0.6, 0.5]) },
        { trunk: pivotHip([0, 80], 43, 8), arm: holdAtChest(14, -6, -6, [0.4, -1, 0.5]) },
      ],
      [
        createFrame([-52, 70], [-52, 2.2], [18, 2.2], [18, 60]),
        createPad([17, 61], [17, 61], 14),
        createPad([-51, 70], [-51, 102], 2.5),
        createPad([-36, 100], [-36, 100], 5),
        createPad([-36, 82], [-36, 82], 5),
      ],
    ),
  'nordic-curl': () =>
    createIllustration(
      KNEELING,
      [{ arm: swingLimb(10, 130) }, { trunk: pivotHip(KNEE, 43, 58), arm: swingLimb(-5, 60) }],
      [createBeam([-38, 16], [-38, 2.2]), createRoller([-38, 16])],
    ),
};
