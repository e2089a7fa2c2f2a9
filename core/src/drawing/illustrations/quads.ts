import { createBarbell, createDumbbell } from '../freeWeights';
import type { Illustration, Limb, Part } from '../illustration';
import { LEG_PRESS_POSE, createLegPress } from '../movements/legPress';
import {
  BAR_ON_BACK,
  BAR_ON_SHOULDERS,
  HANDS_ON_HIPS,
  SQUAT_BOTTOM,
  SQUAT_TOP,
  UPRIGHT_SQUAT_BOTTOM,
} from '../movements/squatting';
import {
  createBeam,
  createBox,
  createFrame,
  createGrip,
  createLoad,
  createPad,
  createPlate,
  createRoller,
  followBone,
  followJoint,
} from '../parts';
import {
  type IllustrationTable,
  KNEE,
  KNEELING,
  SEATED,
  STANDING,
  addPause,
  createIllustration,
  holdAtChest,
  pivotHip,
  placeHip,
  placeShoulder,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import { createBench, createChair, createLever, createSmithRail, createTower } from '../stations';

const ARMS_DOWN = swingLimb(0, 0, 6);
const ARMS_FORWARD = swingLimb(86, 90);
const REAR_FOOT = plantFoot(0, 0, 60);
const FRONT_FOOT = plantFoot(88);
const LUNGE_BOTTOM = { trunk: placeHip(50, 52, 6), leg: FRONT_FOOT, farLeg: REAR_FOOT };

function illustrateBackSquat(bottom = SQUAT_BOTTOM, equipment: Part[] = []): Illustration {
  return createIllustration(
    { ...STANDING, arm: BAR_ON_BACK },
    [{ trunk: SQUAT_TOP }, { trunk: bottom, neckFlexion: -14 }],
    [equipment, createBarbell()],
  );
}

function illustrateLunge(arm: Limb, weight: Part[]): Illustration {
  return createIllustration(
    { ...STANDING, arm, farLeg: plantFoot(0) },
    [
      {},
      { trunk: placeHip(22, 87, 3), leg: plantFoot(52, 12), farLeg: plantFoot(0, 0, 14) },
      LUNGE_BOTTOM,
    ],
    weight,
  );
}

function illustrateReverseLunge(arm: Limb, weight: Part[]): Illustration {
  return createIllustration(
    { ...STANDING, arm, leg: FRONT_FOOT },
    [
      { trunk: placeHip(88, 91.8), farLeg: FRONT_FOOT },
      { trunk: placeHip(74, 85, 8), farLeg: plantFoot(34, 10, 40) },
      LUNGE_BOTTOM,
    ],
    weight,
  );
}

function illustrateWalkingLunge(arm: Limb, weight: Part[]): Illustration {
  return createIllustration(
    { ...STANDING, arm, leg: FRONT_FOOT },
    [
      LUNGE_BOTTOM,
      { trunk: placeHip(76, 84, 10), farLeg: plantFoot(30, 12, 60) },
      { trunk: placeHip(90, 91.5, 2), farLeg: plantFoot(116, 22, 10) },
    ],
    weight,
    { thumbnailIndex: 0 },
  );
}

function illustrateSplitSquat(arm: Limb, equipment: Part[]): Illustration {
  return createIllustration(
    { ...LUNGE_BOTTOM, arm },
    [{ trunk: placeHip(50, 81, 6) }, {}],
    equipment,
  );
}

function illustrateBulgarianSquat(arm: Limb, weight: Part[]): Illustration {
  return createIllustration(
    { ...STANDING, arm, leg: plantFoot(12), farLeg: reachPoint([-64, 49]), footPitch: 150 },
    [{ trunk: placeHip(-8, 88, 10) }, { trunk: placeHip(-22, 51, 20) }],
    [createBench(-102, -68), weight],
  );
}

function illustrateLegPress(farLeg?: Limb): Illustration {
  return createIllustration(
    { ...LEG_PRESS_POSE, farLeg },
    [{ leg: reachPoint([58, 98]) }, { leg: reachPoint([37, 77]) }],
    createLegPress(),
  );
}

function illustrateLegExtension(farLeg?: Limb): Illustration {
  const trunk = placeHip(0, 62, -12);
  const roller = followBone('ankle', -4, 9);
  return createIllustration(
    { ...SEATED, trunk, arm: reachPoint([6, 56], 26), farLeg },
    [{ leg: swingLimb(88, -6) }, { leg: swingLimb(88, 84) }],
    [
      createTower(-58, 140),
      createChair(trunk, 62),
      createLever([43, 60.5], roller),
      createRoller(roller),
      createGrip([6, 56]),
    ],
  );
}

export const QUAD_ILLUSTRATIONS: IllustrationTable = {
  squat: () => illustrateBackSquat(),
  'paused-squat': () => addPause(illustrateBackSquat()),
  'high-bar-squat': () => illustrateBackSquat(placeHip(-16, 37, 31)),
  'low-bar-squat': () =>
    createIllustration(
      { ...STANDING, arm: holdAtChest(-11, -4, 40, [-1, -0.8, 0.2]) },
      [{ trunk: placeHip(2, 91.6, 14) }, { trunk: placeHip(-26, 46, 50), neckFlexion: -10 }],
      [createBarbell()],
    ),
  'box-squat': () => illustrateBackSquat(placeHip(-29, 49, 44), [createBox(-58, -20, 38)]),
  'pin-squat': () =>
    illustrateBackSquat(SQUAT_BOTTOM, [
      ...createFrame([-50, 2.2], [-50, 195], [52, 195], [52, 2.2]),
      createPad([-50, 84.5], [52, 84.5], 2),
    ]),
  'smith-machine-squat': () =>
    createIllustration(
      { ...STANDING, leg: plantFoot(12) },
      [
        { trunk: placeShoulder(8, 141, 4), arm: reachPoint([0, 144], 38, [-0.5, -1, 0.2]) },
        { trunk: placeShoulder(6, 89, 28), arm: reachPoint([0, 95], 38, [-0.5, -1, 0.2]) },
      ],
      [createSmithRail(0), createBarbell()],
    ),
  'front-squat': () =>
    createIllustration(
      { ...STANDING, arm: BAR_ON_SHOULDERS },
      [{ trunk: placeHip(-2, 91.7, -2) }, { trunk: UPRIGHT_SQUAT_BOTTOM, neckFlexion: -14 }],
      [createBarbell()],
    ),
  'overhead-squat': () =>
    createIllustration(
      STANDING,
      [
        { arm: swingLimb(178, 178, 24) },
        { trunk: placeHip(-19, 41, 30), arm: swingLimb(182, 182, 24), neckFlexion: -14 },
      ],
      [createBarbell()],
    ),
  'goblet-squat': () =>
    createIllustration(
      { ...STANDING, arm: holdAtChest(19, -6, 4, [0, -1, 0.3]) },
      [{}, { trunk: placeHip(-21, 41, 26), neckFlexion: -14 }],
      [createDumbbell('vertical')],
    ),
  'dumbbell-squat': () =>
    createIllustration(
      { ...STANDING, arm: ARMS_DOWN },
      [{}, { trunk: placeHip(-24, 46, 36), neckFlexion: -14 }],
      [createDumbbell('horizontal')],
    ),
  'bodyweight-squat': () =>
    createIllustration(STANDING, [
      {},
      { trunk: placeHip(-23, 43, 36), arm: ARMS_FORWARD, neckFlexion: -20 },
    ]),
  'pistol-squat': () =>
    createIllustration({ ...STANDING, arm: ARMS_FORWARD }, [
      { farLeg: swingLimb(28, 26) },
      { trunk: placeHip(-18, 28, 38), farLeg: swingLimb(88, 86), neckFlexion: -20 },
    ]),
  'wall-sit': () =>
    createIllustration(
      { ...STANDING, leg: plantFoot(43) },
      [{ trunk: placeHip(0, 78) }, { trunk: placeHip(0, 50), arm: swingLimb(12, 62) }],
      [createBox(-20, -12, 175)],
    ),
  'hack-squat': () =>
    createIllustration(
      { ...STANDING, leg: plantFoot(56, 16, -20), arm: holdAtChest(14, 6, 24, [0.6, -1, 0.2]) },
      [{ trunk: placeHip(5, 85, -35) }, { trunk: placeHip(29, 50.7, -35) }],
      [
        createFrame([38, 2.2], [-62, 145], [-62, 2.2], [84, 2.2], [84, 18]),
        createPad([46, 5], [86, 19.5], 2.5),
        createPad(followBone('hip', 6, -14.5), followBone('shoulder', 26, 14.5)),
        createPlate(followBone('shoulder', -18, 32), 16, 'back'),
        createLoad(followBone('shoulder', 10, 10), followBone('shoulder', 10, -4), 4, 'middle'),
        createGrip(),
      ],
    ),
  'leg-press': () => illustrateLegPress(),
  'single-leg-press': () => illustrateLegPress(plantFoot(52)),
  'seated-leg-press': () =>
    createIllustration(
      { ...SEATED, trunk: placeHip(0, 53, -22), arm: reachPoint([6, 50], 26), footPitch: -95 },
      [{ leg: reachPoint([48, 66]) }, { leg: reachPoint([82, 66]) }],
      [
        createTower(-68, 140),
        createChair(placeHip(0, 53, -22)),
        createFrame([6, 24], [112, 24], [112, 2.2]),
        createLoad(followJoint('ball', 5, -28), followJoint('ball', 1, 14), 2.5),
        createBeam(followJoint('ball', 6, -20), followJoint('ball', 12, -55)),
        createGrip([6, 50]),
      ],
      { thumbnailIndex: 0 },
    ),
  'leg-extension': () => illustrateLegExtension(),
  'single-leg-extension': () => illustrateLegExtension(swingLimb(88, -8)),
  lunge: () => illustrateLunge(ARMS_DOWN, createDumbbell('horizontal')),
  'barbell-lunge': () => illustrateLunge(BAR_ON_BACK, createBarbell()),
  'bodyweight-lunge': () => illustrateLunge(HANDS_ON_HIPS, []),
  'reverse-lunge': () => illustrateReverseLunge(ARMS_DOWN, createDumbbell('horizontal')),
  'barbell-reverse-lunge': () => illustrateReverseLunge(BAR_ON_BACK, createBarbell()),
  'walking-lunge': () => illustrateWalkingLunge(ARMS_DOWN, createDumbbell('horizontal')),
  'barbell-walking-lunge': () => illustrateWalkingLunge(BAR_ON_BACK, createBarbell()),
  'split-squat': () => illustrateSplitSquat(ARMS_DOWN, createDumbbell('horizontal')),
  'barbell-split-squat': () => illustrateSplitSquat(BAR_ON_BACK, createBarbell()),
  'smith-machine-split-squat': () =>
    illustrateSplitSquat(BAR_ON_BACK, [...createSmithRail(47.6), ...createBarbell()]),
  'bulgarian-split-squat': () => illustrateBulgarianSquat(ARMS_DOWN, createDumbbell('horizontal')),
  'barbell-bulgarian-split-squat': () => illustrateBulgarianSquat(BAR_ON_BACK, createBarbell()),
  'step-up': () =>
    createIllustration(
      { ...STANDING, arm: ARMS_DOWN, leg: plantFoot(36, 40) },
      [
        { trunk: placeHip(6, 90, 14), farLeg: plantFoot(-4) },
        { trunk: placeHip(28, 122, 12), farLeg: plantFoot(0, 42, 30) },
        { trunk: placeHip(36, 131.8), farLeg: plantFoot(34, 40) },
      ],
      [createBox(24, 68, 40), createDumbbell('horizontal')],
      { thumbnailIndex: 0 },
    ),
  'reverse-nordic': () =>
    createIllustration({ ...KNEELING, arm: holdAtChest(14, -6, -6, [0.6, -1, 0.5]) }, [
      {},
      { trunk: pivotHip(KNEE, 43, -40) },
    ]),
};
