import { createBarbell, createDumbbell } from '../freeWeights';
import type { Illustration, Limb, Part, Pose } from '../illustration';
import { LEG_PRESS_POSE, createLegPress } from '../movements/legPress';
import { BAR_ON_BACK } from '../movements/squatting';
import {
  HAND,
  createBeam,
  createBox,
  createFrame,
  createGrip,
  createLoad,
  createPlate,
  createRoller,
  followBone,
  followJoint,
} from '../parts';
import {
  type IllustrationTable,
  SEATED,
  STANDING,
  createIllustration,
  holdAtChest,
  placeHip,
  plantFoot,
  reachPoint,
  standOnFoot,
  swingLimb,
} from '../poses';
import { createChair, createLever, createSeat, createSmithRail, createTower } from '../stations';

const STEP_HEIGHT = 12;
const RAISED_LEG = swingLimb(4, -70);
const HAND_ON_POST = reachPoint([46, 128]);

function illustrateCalfRaise(
  changes: Partial<Pose>,
  equipment: Part[],
  stepHeight = STEP_HEIGHT,
): Illustration {
  const pitches = [stepHeight > 0 ? -18 : 0, 42];
  return createIllustration(
    { ...STANDING, ...changes },
    pitches.map((pitch) => standOnFoot(plantFoot(0, stepHeight, pitch))),
    [stepHeight > 0 ? [createBox(9, 40, stepHeight)] : [], equipment],
  );
}

function illustrateMachineCalfRaise(farLeg?: Limb): Illustration {
  return illustrateCalfRaise({ arm: holdAtChest(24, 8, 22, [0.3, -1, 0.2]), farLeg }, [
    ...createTower(68, 185),
    createLoad(followJoint('shoulder', 0, 9), followJoint('shoulder', 54, 9), 1.8, 'middle'),
    createLoad(followJoint('shoulder', -7, 9), followJoint('shoulder', 7, 9), 4),
  ]);
}

export const CALF_ILLUSTRATIONS: IllustrationTable = {
  'standing-calf-raise': () => illustrateMachineCalfRaise(),
  'single-leg-machine-calf-raise': () => illustrateMachineCalfRaise(RAISED_LEG),
  'bodyweight-calf-raise': () =>
    illustrateCalfRaise({ arm: HAND_ON_POST }, [createBeam([48, 175], [48, 2.2])]),
  'single-leg-calf-raise': () =>
    illustrateCalfRaise({ arm: HAND_ON_POST, farLeg: RAISED_LEG }, [
      createBeam([48, 175], [48, 2.2]),
    ]),
  'dumbbell-calf-raise': () => illustrateCalfRaise({}, createDumbbell('horizontal'), 0),
  'single-leg-dumbbell-calf-raise': () =>
    illustrateCalfRaise({ farArm: HAND_ON_POST, farLeg: RAISED_LEG }, [
      createBeam([48, 175], [48, 2.2]),
      ...createDumbbell('horizontal'),
    ]),
  'barbell-calf-raise': () => illustrateCalfRaise({ arm: BAR_ON_BACK }, createBarbell(), 0),
  'smith-machine-calf-raise': () =>
    illustrateCalfRaise({ arm: BAR_ON_BACK }, [...createSmithRail(-4), ...createBarbell()]),
  'seated-calf-raise': () =>
    createIllustration(
      { ...SEATED, trunk: placeHip(0, 58), arm: reachPoint([36, 80]) },
      [{ leg: plantFoot(42, 10, -18) }, { leg: plantFoot(42, 10, 40) }],
      [
        createSeat(placeHip(0, 58)),
        createBox(52, 70, 10),
        createLoad([4, 40], followJoint('knee', 42, 0), 1.8, 'back'),
        createPlate(followJoint('knee', 38, 0), 14, 'back'),
        createLoad(followJoint('knee', -12, 10), followJoint('knee', -1, 10), 4),
        createLoad(followJoint('knee', -6, 10), HAND, 1.6),
        createGrip(),
      ],
    ),
  'leg-press-calf-raise': () =>
    createIllustration(
      { ...LEG_PRESS_POSE, leg: reachPoint([59, 99.5]) },
      [{ footPitch: -152 }, { footPitch: -100 }],
      createLegPress(),
    ),
  'calf-extension': () =>
    createIllustration(
      {
        ...SEATED,
        trunk: placeHip(0, 53, -18),
        arm: reachPoint([6, 50], 26),
        leg: reachPoint([82, 36]),
      },
      [{ footPitch: -95 }, { footPitch: -42 }],
      [
        createTower(-66, 140),
        createChair(placeHip(0, 53, -18)),
        createFrame([6, 2.2], [84, 2.2], [82, 36]),
        createLever([82, 36], followBone('ball', 3, -3), 'back'),
        createRoller(followBone('ball', 3, -3), 4.5),
        createGrip([6, 50]),
      ],
    ),
};
