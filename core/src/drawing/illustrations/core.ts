import { createBarbell, createDumbbell } from '../freeWeights';
import type { Illustration, Limb, Part, Pose } from '../illustration';
import { createDeclineBench } from '../movements/pressing';
import { HANDS_ON_HIPS } from '../movements/squatting';
import {
  HAND,
  createBeam,
  createFrame,
  createGrip,
  createLoad,
  createPad,
  createPlate,
  followBone,
} from '../parts';
import {
  ALL_FOURS,
  type IllustrationTable,
  KNEE,
  KNEELING,
  LYING_ON_FLOOR,
  SEATED,
  STANDING,
  STANDING_FRONTAL,
  createIllustration,
  holdAtChest,
  pivotHip,
  placeHip,
  placeShoulder,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import { createCableStation, createChair, createPullUpBar, createTower } from '../stations';
import type { Point } from '../vectors';

const HANDS_AT_HEAD = holdAtChest(2, 19, 11, [1, 0.6, 0.8]);
const ARMS_CROSSED = holdAtChest(14, -6, -6, [1, 0.2, 0.5]);
const BAR: Point = [0, 222];
const PLANK_FOOT = plantFoot(-13, 0, 75);
const HIGH_PLANK: Pose = {
  trunk: placeHip(77, 56, 79),
  arm: reachPoint([125, 4]),
  leg: PLANK_FOOT,
};
const LEGS_ON_FLOOR = swingLimb(87, 88);

function illustrateHangingRaise(leg: Limb, trunk = placeShoulder(-8, 161, -16)): Illustration {
  return createIllustration(
    { trunk: placeShoulder(-1, 160.4), arm: reachPoint(BAR, 22), leg: swingLimb(2, 0) },
    [{}, { trunk, leg }],
    [createPullUpBar(BAR, -66)],
  );
}

function illustrateCaptainsChair(leg: Limb): Illustration {
  return createIllustration(
    { trunk: placeHip(0, 108), arm: swingLimb(0, 90), leg: swingLimb(2, 0) },
    [{}, { leg }],
    [
      createFrame([-18, 165], [-18, 2.2], [40, 2.2]),
      createPad([-14.5, 108], [-14.5, 160]),
      createPad([-14, 120], [28, 120]),
      createGrip([32, 120], [32, 136]),
    ],
  );
}

function illustrateDeclineRaise(top: Partial<Pose>): Illustration {
  const { base, parts } = createDeclineBench();
  return createIllustration({ ...base, arm: ARMS_CROSSED }, [{}, top], parts);
}

function illustrateSideBend(equipment: Part[]): Illustration {
  return createIllustration(
    { ...STANDING_FRONTAL, arm: swingLimb(0, 0, 5), farArm: HANDS_ON_HIPS },
    [{ tilt: 6, sideCurl: 20 }, {}],
    equipment,
    { view: 'front', thumbnailIndex: 0 },
  );
}

export const CORE_ILLUSTRATIONS: IllustrationTable = {
  plank: () =>
    createIllustration({ ...HIGH_PLANK, arm: reachPoint([168, 4.5], 18, [0, -1, 0]) }, [
      { trunk: placeShoulder(131.5, 34.5, 84) },
      { trunk: placeShoulder(136.5, 34.5, 81.4) },
    ]),
  'side-plank': () =>
    createIllustration(
      {
        ...STANDING,
        arm: reachPoint([31, 4.5], 50, [-1, -1, 0]),
        farArm: HANDS_ON_HIPS,
        leg: reachPoint([0, 7], -79),
        farLeg: reachPoint([0, 16], 79),
        footPitch: 0,
      },
      [
        { trunk: placeHip(0, 21), tilt: 68, sideCurl: -24 },
        { trunk: placeHip(0, 36), tilt: 72 },
      ],
      [],
      { view: 'front' },
    ),
  'mountain-climber': () =>
    createIllustration({ ...HIGH_PLANK, farLeg: PLANK_FOOT }, [{}, { leg: plantFoot(46, 12, 85) }]),
  crunch: () =>
    createIllustration({ ...LYING_ON_FLOOR, arm: HANDS_AT_HEAD }, [
      {},
      { trunk: placeHip(0, 11, -86), curl: 34, neckFlexion: 10 },
    ]),
  'sit-up': () =>
    createIllustration({ ...LYING_ON_FLOOR, arm: ARMS_CROSSED, leg: plantFoot(56) }, [
      {},
      { trunk: placeHip(0, 11, -24), curl: 20 },
    ]),
  'decline-crunch': () => illustrateDeclineRaise({ trunk: placeHip(0, 66, -98), curl: 38 }),
  'decline-sit-up': () => illustrateDeclineRaise({ trunk: placeHip(0, 66, -26), curl: 20 }),
  'swiss-ball-crunch': () =>
    createIllustration(
      { ...STANDING, arm: HANDS_AT_HEAD, leg: plantFoot(48) },
      [
        { trunk: placeHip(0, 58, -66), curl: -22 },
        { trunk: placeHip(0, 58, -60), curl: 26 },
      ],
      [createPlate([-21, 28], 28, 'back')],
    ),
  'reverse-crunch': () =>
    createIllustration(LYING_ON_FLOOR, [
      { trunk: placeShoulder(-50, 11, -90), leg: swingLimb(170, 85) },
      { trunk: placeShoulder(-50, 11, -135), curl: 38, neckFlexion: 7, leg: swingLimb(232, 130) },
    ]),
  'toe-touch': () =>
    createIllustration({ ...LYING_ON_FLOOR, leg: swingLimb(172, 174) }, [
      { arm: swingLimb(172) },
      { trunk: placeHip(0, 11, -82), curl: 36, arm: swingLimb(146) },
    ]),
  'bicycle-crunch': () =>
    createIllustration({ ...LYING_ON_FLOOR, arm: HANDS_AT_HEAD, curl: 32 }, [
      { leg: swingLimb(200, 85), farLeg: swingLimb(106, 102), twist: 25 },
      { leg: swingLimb(106, 102), farLeg: swingLimb(200, 85), twist: -25 },
    ]),
  'cable-crunch': () =>
    createIllustration(
      { ...KNEELING, arm: holdAtChest(12, 16, 10, [0.4, -1, 0.1]) },
      [
        { trunk: pivotHip(KNEE, 43, -10, 24), curl: 4 },
        {
          trunk: pivotHip(KNEE, 43, -14, 46),
          curl: 50,
          arm: holdAtChest(12, 16, 10, [-1, -0.6, 0.1]),
        },
      ],
      [createCableStation([72, 185]), createGrip()],
    ),
  'machine-crunch': () =>
    createIllustration(
      { ...SEATED, arm: holdAtChest(10, 14, 20, [1, -0.8, 0.1]) },
      [
        { trunk: placeHip(0, 53, -6) },
        { trunk: placeHip(0, 53, 10), curl: 40, arm: holdAtChest(10, 14, 20, [0, -1, 0.1]) },
      ],
      [
        createTower(-52, 150),
        createChair(placeHip(0, 53, -6), 22),
        createBeam([-41, 78], [-14, 78]),
        createLoad([-14, 78], followBone('shoulder', 14, 14), 1.8, 'back'),
        createLoad(followBone('shoulder', -12, 14), followBone('shoulder', 14, 14), 3.5, 'back'),
        createLoad(followBone('shoulder', 14, 14), HAND, 1.8, 'back'),
        createGrip(),
      ],
    ),
  'hanging-leg-raise': () => illustrateHangingRaise(swingLimb(96, 94)),
  'hanging-knee-raise': () => illustrateHangingRaise(swingLimb(118, 10)),
  'toes-to-bar': () => illustrateHangingRaise(swingLimb(192, 196), placeShoulder(-24, 165.5, -62)),
  'captains-chair-knee-raise': () => illustrateCaptainsChair(swingLimb(104, 5)),
  'captains-chair-leg-raise': () => illustrateCaptainsChair(swingLimb(90, 88)),
  'lying-leg-raise': () =>
    createIllustration(LYING_ON_FLOOR, [{ leg: swingLimb(94) }, { leg: swingLimb(174, 172) }]),
  'lying-knee-raise': () =>
    createIllustration(LYING_ON_FLOOR, [{ leg: swingLimb(98, 92) }, { leg: swingLimb(198, 88) }]),
  'flutter-kick': () =>
    createIllustration({ ...LYING_ON_FLOOR, neckFlexion: 20 }, [
      { leg: swingLimb(96), farLeg: swingLimb(116) },
      { leg: swingLimb(116), farLeg: swingLimb(96) },
    ]),
  'v-up': () =>
    createIllustration(LYING_ON_FLOOR, [
      { arm: swingLimb(266), leg: LEGS_ON_FLOOR },
      { trunk: placeHip(0, 11, -44), curl: 14, arm: swingLimb(116), leg: swingLimb(146) },
    ]),
  'hollow-hold': () =>
    createIllustration(LYING_ON_FLOOR, [
      { arm: swingLimb(266), leg: LEGS_ON_FLOOR },
      { curl: 24, arm: swingLimb(242), leg: swingLimb(106) },
    ]),
  'dead-bug': () =>
    createIllustration(
      {
        ...LYING_ON_FLOOR,
        arm: swingLimb(180),
        farArm: swingLimb(178),
        leg: swingLimb(178, 90),
        farLeg: swingLimb(180, 92),
      },
      [{}, { arm: swingLimb(260), farLeg: swingLimb(98, 94) }],
    ),
  'bird-dog': () =>
    createIllustration({ ...ALL_FOURS, farArm: swingLimb(0), farLeg: ALL_FOURS.leg }, [
      {},
      { farArm: swingLimb(94), leg: swingLimb(-88, -90) },
    ]),
  'ab-wheel-rollout': () =>
    createIllustration(
      KNEELING,
      [
        { trunk: pivotHip(KNEE, 43, 4, 60), curl: 14, arm: reachPoint([54, 10], 10) },
        { trunk: pivotHip(KNEE, 43, 62, 76), curl: 4, arm: reachPoint([141, 10], 10) },
      ],
      [createBarbell(10)],
    ),
  'russian-twist': () =>
    createIllustration(
      { ...STANDING, trunk: placeHip(0, 11, -38), leg: swingLimb(132, 78) },
      [
        { twist: -20, arm: holdAtChest(32, -16, 2, [0, -1, 0.5]) },
        { twist: 70, arm: holdAtChest(36, -40, 2, [0, -1, 0.5]) },
      ],
      [],
      { thumbnailIndex: 0 },
    ),
  'cable-woodchop': () =>
    createIllustration(
      { ...STANDING, trunk: placeHip(0, 87), leg: plantFoot(0, 0, 0, 30) },
      [
        { twist: 50, arm: holdAtChest(50, 28, 0, [0, -1, 0.4]) },
        { trunk: placeHip(-6, 80, 12), twist: -50, arm: holdAtChest(44, -36, 0, [0, -1, 0.4]) },
      ],
      [createCableStation([84, 195]), createGrip()],
      { view: 'front', thumbnailIndex: 0 },
    ),
  'side-bend': () => illustrateSideBend(createDumbbell('end')),
  'cable-side-bend': () =>
    illustrateSideBend([...createCableStation([62, 12]), createGrip(HAND, HAND, ['near'])]),
};
