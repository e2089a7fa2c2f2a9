import { createBarbell, createDumbbell, createFrontalBarbell } from '../freeWeights';
import type { Illustration, Limb, Part, Side } from '../illustration';
import { BAR_ON_BACK, HANDS_ON_HIPS } from '../movements/squatting';
import {
  BOTH_SIDES,
  HAND,
  createBeam,
  createFrame,
  createGrip,
  createLoad,
  createPad,
  createPlate,
  createRoller,
  followBone,
  followJoint,
  moveToLayer,
} from '../parts';
import {
  ALL_FOURS,
  type IllustrationTable,
  SEATED,
  STANDING,
  createIllustration,
  hangArm,
  holdAtChest,
  placeHip,
  placeShoulder,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import {
  createBench,
  createCableStation,
  createFrontalChair,
  createLever,
  createTower,
  createTrunkPad,
} from '../stations';

const HANDS_ON_WEIGHT = holdAtChest(15, -48, 24, [0, -0.3, 1]);
const ARMS_ON_FLOOR = swingLimb(78, 89);
const WIDE_STANCE = plantFoot(0, 0, 0, 38, [0.6, 0.3, 1]);

function illustrateHipThrust(equipment: Part[], farLegs: Limb[] = []): Illustration {
  return createIllustration(
    { ...STANDING, arm: HANDS_ON_WEIGHT, leg: plantFoot(92) },
    [
      { trunk: placeShoulder(2, 50, -50), neckFlexion: 10, farLeg: farLegs[0] },
      { trunk: placeShoulder(-1, 51, -90), neckFlexion: 30, farLeg: farLegs[1] },
    ],
    [createBench(-36, -2, 40), equipment],
  );
}

function illustrateBridge(arm: Limb, weight: Part[], farLegs: Limb[] = []): Illustration {
  return createIllustration(
    { ...STANDING, arm, leg: plantFoot(88) },
    [
      { trunk: placeShoulder(0, 11, -90), farLeg: farLegs[0] },
      { trunk: placeShoulder(0, 11, -116), neckFlexion: 26, farLeg: farLegs[1] },
    ],
    weight,
  );
}

/** `padOffset` is positive for pads outside the knees. */
function illustrateHipMachine(from: number, to: number, padOffset: number): Illustration {
  const createKneePad = (side: Side, x: number): Part =>
    createLoad(followJoint('knee', x, 5, side), followJoint('knee', x, -12, side), 3.5);
  const createFootRest = (side: Side): Part =>
    createPad(followJoint('ball', -9, -2, side), followJoint('ball', 9, -2, side), 2);
  return createIllustration(
    {
      ...SEATED,
      trunk: placeHip(0, 62, -8),
      arm: reachPoint([0, 56], 28, [-1, 0, 1]),
      footPitch: 0,
    },
    [from, to].map((spread) => ({ leg: swingLimb(80, 0, spread, 0) })),
    [
      createFrontalChair(128, 52),
      createKneePad('near', padOffset),
      createKneePad('far', -padOffset),
      BOTH_SIDES.map(createFootRest),
    ],
    { view: 'front', thumbnailIndex: from > to ? 0 : 1 },
  );
}

function illustrateCableLegSwing(from: number, to: number, pulleyX: number): Illustration {
  const support = reachPoint([6, 122], 62, [0, -1, 0]);
  return createIllustration(
    {
      ...STANDING,
      farLeg: plantFoot(0, 0, 0, 7),
      arm: HANDS_ON_HIPS,
      farArm: pulleyX > 0 ? HANDS_ON_HIPS : support,
      footPitch: 0,
    },
    [from, to].map((spread) => ({ leg: swingLimb(10, 10, spread) })),
    [
      createCableStation([pulleyX, 10], followJoint('ankle')),
      createRoller(followJoint('ankle'), 4),
    ],
    { view: 'front', thumbnailIndex: from > to ? 0 : 1 },
  );
}

export const GLUTE_ILLUSTRATIONS: IllustrationTable = {
  'hip-thrust': () => illustrateHipThrust(createBarbell(20)),
  'dumbbell-hip-thrust': () => illustrateHipThrust(createDumbbell('end')),
  'bodyweight-hip-thrust': () => illustrateHipThrust([]),
  'single-leg-hip-thrust': () => illustrateHipThrust([], [swingLimb(160, 70), swingLimb(165, 80)]),
  'machine-hip-thrust': () =>
    illustrateHipThrust([
      ...createFrame([-20, 2.2], [136, 2.2], [136, 44]),
      ...createLever([136, 44], HAND, 'back'),
      createPlate(followJoint('hand', 26, -2), 14, 'back'),
      createRoller(HAND, 7),
    ]),
  'glute-bridge': () => illustrateBridge(ARMS_ON_FLOOR, []),
  'barbell-glute-bridge': () => illustrateBridge(HANDS_ON_WEIGHT, createBarbell(20)),
  'single-leg-glute-bridge': () =>
    illustrateBridge(ARMS_ON_FLOOR, [], [swingLimb(140), swingLimb(118)]),
  'hip-abduction': () => illustrateHipMachine(3, 44, 9),
  'hip-adduction': () => illustrateHipMachine(44, 6, -9),
  'cable-hip-abduction': () => illustrateCableLegSwing(0, 36, -58),
  'cable-hip-adduction': () => illustrateCableLegSwing(32, -10, 84),
  'cable-glute-kickback': () =>
    createIllustration(
      {
        ...STANDING,
        trunk: placeHip(-6, 90, 38),
        farLeg: plantFoot(0),
        arm: reachPoint([66, 112]),
      },
      [
        { leg: swingLimb(26, -38), footPitch: 25 },
        { leg: swingLimb(-46, -58), footPitch: 60 },
      ],
      [createCableStation([62, 12], followJoint('ankle')), createRoller(followJoint('ankle'), 4)],
    ),
  'machine-glute-kickback': () =>
    createIllustration(
      {
        ...STANDING,
        trunk: placeHip(-4, 90, 52),
        farLeg: plantFoot(0),
        arm: reachPoint([66, 104]),
      },
      [{ leg: swingLimb(38, -48) }, { leg: swingLimb(-56, -68) }],
      [
        createTower(84, 150),
        createBeam([73, 104], [66, 104]),
        createTrunkPad(placeHip(-4, 90, 52), 'chest', 22, 48),
        createLoad([-4, 90], followBone('ankle', 10, 4), 1.8, 'back'),
        createLoad(followBone('ankle', 9, -8), followBone('ankle', 14, 18), 2.5),
        createGrip([66, 104]),
      ],
    ),
  'donkey-kick': () =>
    createIllustration({ ...ALL_FOURS, farLeg: ALL_FOURS.leg }, [
      {},
      { leg: swingLimb(-98, -182), footPitch: 185 },
    ]),
  'cable-pull-through': () =>
    createIllustration(
      STANDING,
      [
        { trunk: placeHip(-28, 81, 68), arm: swingLimb(-38, -38, -12) },
        { arm: swingLimb(10, 10, -12) },
      ],
      [createCableStation([-84, 14]), createGrip()],
      { thumbnailIndex: 0 },
    ),
  'sumo-squat': () =>
    createIllustration(
      { ...STANDING, leg: WIDE_STANCE, arm: hangArm(14, 1) },
      [{ trunk: placeHip(0, 86.5) }, { trunk: placeHip(-12, 50, 18) }],
      [createDumbbell('vertical')],
      { view: 'front' },
    ),
  'barbell-sumo-squat': () =>
    createIllustration(
      { ...STANDING, leg: WIDE_STANCE, arm: BAR_ON_BACK },
      [{ trunk: placeHip(0, 86.5) }, { trunk: placeHip(-12, 50, 24) }],
      [moveToLayer('back', createFrontalBarbell(40))],
      { view: 'front' },
    ),
};
