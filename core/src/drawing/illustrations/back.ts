import {
  PLATE_RADIUS,
  createBarbell,
  createDumbbell,
  createDumbbells,
  createFrontalBarbell,
  createKettlebell,
} from '../freeWeights';
import type { Illustration, Limb, Part, Trunk } from '../illustration';
import { BAR_AT_KNEES, BENT_OVER, DEADLIFT_START } from '../movements/hinging';
import { createKneePad, illustrateLeverMachine } from '../movements/pressing';
import {
  BOTH_SIDES,
  FAR_HAND,
  HAND,
  createBeam,
  createBox,
  createFrame,
  createGrip,
  createHandles,
  createLoad,
  createPad,
  createPlate,
  createRoller,
  followBone,
  followJoint,
  moveToLayer,
} from '../parts';
import {
  type IllustrationTable,
  SEATED,
  SEATED_FRONTAL,
  STANDING,
  STANDING_FRONTAL,
  STRAIGHT_LEG_LENGTH,
  createIllustration,
  fitLever,
  hangArm,
  holdAtChest,
  pivotHip,
  placeHip,
  placeShoulder,
  plantFoot,
  reachPoint,
  reversePoses,
  swingLimb,
} from '../poses';
import {
  createBench,
  createCable,
  createCableStation,
  createLever,
  createPullUpBar,
  createSeat,
  createSmithRail,
  createTower,
  createTrunkPad,
} from '../stations';
import type { Point, Vector } from '../vectors';

const PULL_UP_BAR: Point = [0, 222];
const ELBOWS_DOWN: Vector = [0.3, -1, 0.7];
const ELBOWS_BACK: Vector = [-0.6, -1, 0.3];

function illustrateDeadlift(equipment: Part[], barX = 9): Illustration {
  return createIllustration(
    { ...STANDING, arm: hangArm(barX) },
    [{ trunk: DEADLIFT_START, neckFlexion: -10 }, { trunk: BAR_AT_KNEES }, {}],
    equipment,
    { thumbnailIndex: 0 },
  );
}

function illustratePartialDeadlift(start: Trunk, support: Part[]): Illustration {
  return createIllustration(
    { ...STANDING, arm: hangArm(9) },
    [{ trunk: start }, {}],
    [support, createBarbell(PLATE_RADIUS)],
    { thumbnailIndex: 0 },
  );
}

function illustrateBentRow(
  equipment: Part[],
  start: Point = [19, 42],
  end: Point = [4, 80],
): Illustration {
  return createIllustration(
    BENT_OVER,
    [{ arm: reachPoint(start, 22) }, { arm: reachPoint(end, 22) }],
    equipment,
    { thumbnailIndex: 0 },
  );
}

function illustrateBenchRow(weight: Part[]): Illustration {
  return createIllustration(
    {
      ...STANDING,
      trunk: placeHip(0, 90, 76),
      leg: plantFoot(-12),
      farLeg: swingLimb(8, -90),
      farArm: reachPoint([70, 47]),
    },
    [{ arm: reachPoint([47, 40.5]) }, { arm: reachPoint([26, 80]) }],
    [createBench(-26, 84), weight],
    { thumbnailIndex: 0 },
  );
}

function illustrateCableRow(
  end: Limb,
  pole: Vector,
  gripWidth: number,
  farArm?: Limb,
): Illustration {
  return createIllustration(
    { ...SEATED, leg: reachPoint([77, 30]), footPitch: -72, farArm },
    [
      { trunk: placeHip(0, 42, 10), arm: reachPoint([65, 70], gripWidth, pole) },
      { trunk: placeHip(0, 42, -6), arm: end },
    ],
    [
      createBench(-24, 44, 32),
      createBeam([86, 26], [92, 2.2]),
      createPad([85, 22], [93, 48], 2.5),
      createCableStation([112, 62]),
      createGrip(
        followJoint('hand', 0, -5),
        followJoint('hand', 0, 5),
        farArm ? ['near'] : BOTH_SIDES,
      ),
    ],
    { thumbnailIndex: 0 },
  );
}

function illustrateRowMachine(from: Point, to: Point, pivotOffset: number): Illustration {
  const trunk = placeHip(0, 53, 8);
  return illustrateLeverMachine(trunk, fitLever(from, to, pivotOffset), ELBOWS_BACK, 100, [
    ...createSeat(trunk),
    ...createTrunkPad(trunk, 'chest', 24, 48),
  ]);
}

function illustratePullUp(
  gripWidth: number,
  pole: Vector,
  leg = swingLimb(10, -35),
  equipment: Part[] = [],
): Illustration {
  return createIllustration(
    { ...STANDING, leg, arm: reachPoint(PULL_UP_BAR, gripWidth, pole) },
    [{ trunk: placeShoulder(-3, 161.6) }, { trunk: placeShoulder(-16, 214, -12) }],
    [equipment, createPullUpBar(PULL_UP_BAR)],
  );
}

function illustrateFrontalPullUp(gripWidth: number, hangY: number): Illustration {
  return createIllustration(
    {
      ...STANDING,
      leg: swingLimb(5, -25, -2),
      footPitch: 60,
      arm: reachPoint(PULL_UP_BAR, gripWidth, [0.2, -1, 0.8]),
    },
    [{ trunk: placeShoulder(-2, hangY) }, { trunk: placeShoulder(-13, 213, -8) }],
    [
      createBeam([-66, 222], [-66, 2.2]),
      createBeam([66, 222], [66, 2.2]),
      { ...createGrip([-66, 222], [66, 222]), layer: 'back' },
    ],
    { view: 'back' },
  );
}

function illustratePulldown(
  gripWidth: number,
  pole: Vector,
  handle: Part,
  farArm?: Limb,
): Illustration {
  return createIllustration(
    { ...SEATED, farArm },
    [
      { trunk: placeHip(0, 53, -4), arm: reachPoint([12, 160], gripWidth, pole) },
      { trunk: placeHip(0, 53, -15), arm: reachPoint([6, 102], gripWidth, pole) },
    ],
    [
      createTower(84, 200),
      createBeam([84, 200], [12, 200]),
      createSeat(SEATED.trunk),
      createBeam([32, 66], [73, 66]),
      createPad([32, 66], [32, 66], 6),
      createCable([12, 196]),
      handle,
    ],
    { thumbnailIndex: 0 },
  );
}

function illustrateFrontalPulldown(gripWidth: number, topY: number): Illustration {
  return createIllustration(
    { ...SEATED_FRONTAL, trunk: placeHip(0, 53, -8) },
    [topY, 104].map((y) => ({ arm: reachPoint([8, y], gripWidth, ELBOWS_DOWN) })),
    [
      createFrame([-34, 2.2], [-34, 196], [34, 196], [34, 2.2]),
      createCable([0, 192], followJoint('hand', -gripWidth), 'back'),
      { ...createGrip(followJoint('hand', -14, 0, 'far'), followJoint('hand', 14)), layer: 'back' },
      moveToLayer('middle', createBench(-17, 17)),
    ],
    { view: 'back' },
  );
}

function illustrateShrug(equipment: Part[], spread = 6): Illustration {
  return createIllustration(
    { ...STANDING_FRONTAL, arm: swingLimb(6, 6, spread) },
    [{ shrug: -2 }, { shrug: 7 }],
    equipment,
    { view: 'back' },
  );
}

export const BACK_ILLUSTRATIONS: IllustrationTable = {
  deadlift: () => illustrateDeadlift(createBarbell(PLATE_RADIUS)),
  'smith-machine-deadlift': () => illustrateDeadlift([...createSmithRail(9), ...createBarbell()]),
  'dumbbell-deadlift': () => illustrateDeadlift(createDumbbell('horizontal'), 6),
  'kettlebell-deadlift': () =>
    createIllustration(
      { ...STANDING, arm: hangArm(11, 5) },
      [{ trunk: placeHip(-32, 65, 66) }, {}],
      [createKettlebell()],
      { thumbnailIndex: 0 },
    ),
  'trap-bar-deadlift': () =>
    createIllustration(
      { ...STANDING, arm: hangArm(4, 28) },
      [{ trunk: placeHip(-29, 55, 46) }, {}],
      [
        createPlate(followJoint('hand', 0, -6.5), PLATE_RADIUS),
        createLoad(followJoint('hand', -30, -6.5), followJoint('hand', 30, -6.5), 1.6),
        createGrip(followJoint('hand', -8), followJoint('hand', 8)),
      ],
      { thumbnailIndex: 0 },
    ),
  'sumo-deadlift': () =>
    createIllustration(
      { ...STANDING, arm: hangArm(9, 16), leg: plantFoot(0, 0, 0, 42, [0.6, 0.3, 1]) },
      [{ trunk: placeHip(-30, 58, 59) }, { trunk: placeHip(0, 85) }],
      [createFrontalBarbell(74, 19.4)],
      { view: 'front', thumbnailIndex: 0 },
    ),
  'deficit-deadlift': () =>
    createIllustration(
      { ...STANDING, arm: hangArm(10), leg: plantFoot(0, 7) },
      [
        { trunk: placeHip(-33, 66.8, 70) },
        { trunk: placeHip(-29, 87, 52) },
        { trunk: placeHip(0, 98.8) },
      ],
      [createBox(-16, 30, 7), createBarbell(PLATE_RADIUS)],
      { thumbnailIndex: 0 },
    ),
  'rack-pull': () =>
    illustratePartialDeadlift(BAR_AT_KNEES, [
      ...createFrame([-55, 2.2], [-55, 195], [50, 195], [50, 2.2]),
      createPad([-55, 44], [50, 44], 2),
    ]),
  'block-pull': () => illustratePartialDeadlift(placeHip(-31, 74.4, 58), [createBox(-14, 32, 17)]),
  'barbell-row': () => illustrateBentRow(createBarbell()),
  'smith-machine-row': () =>
    illustrateBentRow([...createSmithRail(12), ...createBarbell()], [12, 43], [12, 82]),
  'underhand-barbell-row': () =>
    createIllustration(
      { ...STANDING, trunk: placeHip(-20, 85, 50) },
      [{ arm: reachPoint([17, 55.5]) }, { arm: reachPoint([2, 86]) }],
      [createBarbell()],
    ),
  'pendlay-row': () =>
    createIllustration(
      { ...BENT_OVER, trunk: placeHip(-30, 77, 83) },
      [{ arm: reachPoint([15, 22], 24) }, { arm: reachPoint([8, 66], 24) }],
      [createBarbell(PLATE_RADIUS)],
    ),
  't-bar-row': () =>
    createIllustration(
      { ...BENT_OVER, trunk: placeHip(-24, 80, 56) },
      [70, 57].map((bearing) => ({
        arm: reachPoint({ origin: [-105, 4], radius: 134, bearing }, 8),
      })),
      [
        createBox(-113, -97, 4),
        createLever([-105, 4]),
        createLoad(HAND, followJoint('hand', 26, 12), 1.8),
        createLoad(followJoint('hand', 12, 24), followJoint('hand', 26, -6), 3.5),
        createGrip(),
      ],
    ),
  'dumbbell-row': () => illustrateBenchRow(createDumbbell('horizontal')),
  'kettlebell-row': () => illustrateBenchRow(createKettlebell(followJoint('hand', 0, -15))),
  'chest-supported-row': () =>
    createIllustration(
      { ...STANDING, trunk: placeHip(0, 72, 52), leg: plantFoot(-60, 0, 45) },
      [{ arm: reachPoint([41, 41.2]) }, { arm: reachPoint([24, 76]) }],
      [createTrunkPad(placeHip(0, 72, 52), 'chest', -14, 52), createDumbbell('horizontal')],
    ),
  'chest-supported-t-bar-row': () =>
    createIllustration(
      { ...STANDING, trunk: placeHip(0, 78, 48), leg: plantFoot(-52, 0, 40) },
      [66, 49].map((bearing) => ({
        arm: reachPoint({ origin: [-50, 10], radius: 105, bearing }, 26),
      })),
      [
        createTrunkPad(placeHip(0, 78, 48), 'chest', 4, 50),
        createLever([-50, 10], HAND, 'back'),
        createLoad(HAND, followJoint('hand', 22, 12), 1.8),
        createLoad(followJoint('hand', 9, 22), followJoint('hand', 23, -4), 3.5),
        createGrip(),
      ],
    ),
  'seal-row': () =>
    createIllustration(
      { ...STANDING, trunk: placeHip(0, 86, 90), leg: swingLimb(-86, -90) },
      [{ arm: reachPoint([48, 25], 24) }, { arm: reachPoint([36, 64], 24) }],
      [createBench(-72, 58, 75), createBarbell()],
    ),
  'inverted-row': () =>
    createIllustration(
      { ...STANDING, leg: reachPoint([0, 7]), arm: reachPoint([-108, 92], 26, [0.3, -1, 0.6]) },
      [
        { trunk: pivotHip([0, 7], STRAIGHT_LEG_LENGTH, -77.8) },
        { trunk: pivotHip([0, 7], STRAIGHT_LEG_LENGTH, -59.5) },
      ],
      [createBeam([-108, 125], [-108, 2.2]), createGrip([-108, 92])],
      { thumbnailIndex: 0 },
    ),
  'seated-cable-row': () =>
    illustrateCableRow(reachPoint([10, 66], 12, ELBOWS_BACK), ELBOWS_BACK, 10),
  'wide-grip-cable-row': () =>
    illustrateCableRow(reachPoint([9, 78], 32, [-1, -0.4, 0.8]), [-1, -0.4, 0.8], 32),
  'single-arm-cable-row': () =>
    illustrateCableRow(
      reachPoint([10, 64], 18, ELBOWS_BACK),
      ELBOWS_BACK,
      14,
      reachPoint([34, 58]),
    ),
  'machine-row': () => illustrateRowMachine([65, 92], [20, 86], 78),
  'iso-lateral-row': () => illustrateRowMachine([65, 88], [18, 82], -76),
  'machine-low-row': () => illustrateRowMachine([58, 72], [14, 74], -84),
  'machine-high-row': () => illustrateRowMachine([48, 146], [20, 90], -58),
  'pull-up': () => illustrateFrontalPullUp(30, 161.5),
  'close-grip-pull-up': () => illustrateFrontalPullUp(12, 160.8),
  'wide-grip-pull-up': () => illustrateFrontalPullUp(44, 166),
  'chin-up': () => illustratePullUp(18, [0.6, -1, 0.1]),
  'neutral-grip-pull-up': () =>
    illustratePullUp(22, [0.6, -1, 0.2], undefined, [createGrip([-11, 222], [11, 222])]),
  'negative-pull-up': () =>
    reversePoses(illustratePullUp(28, ELBOWS_DOWN, swingLimb(14, -70), [createBox(-4, 38, 55)])),
  'assisted-pull-up': () =>
    illustratePullUp(30, ELBOWS_DOWN, swingLimb(4, -90), createKneePad(222)),
  'assisted-chin-up': () =>
    illustratePullUp(18, [0.6, -1, 0.1], swingLimb(4, -90), createKneePad(222)),
  'lat-pulldown': () => illustrateFrontalPulldown(36, 159.5),
  'wide-grip-lat-pulldown': () => illustrateFrontalPulldown(47, 154.5),
  'close-grip-lat-pulldown': () =>
    illustratePulldown(
      8,
      [0.4, -1, 0.3],
      createGrip(followJoint('hand', -6), followJoint('hand', 6)),
    ),
  'neutral-grip-lat-pulldown': () =>
    illustratePulldown(
      26,
      [0.4, -1, 0.3],
      createGrip(followJoint('hand', -7), followJoint('hand', 7)),
    ),
  'underhand-lat-pulldown': () => illustratePulldown(19, [0.4, -1, 0.1], createGrip()),
  'single-arm-lat-pulldown': () =>
    illustratePulldown(20, [0.4, -1, 0.2], createGrip(HAND, HAND, ['near']), reachPoint([30, 75])),
  'machine-lat-pulldown': () =>
    illustrateLeverMachine(
      placeHip(0, 53, -6),
      fitLever([12, 160], [12, 104], 72),
      ELBOWS_DOWN,
      95,
      [
        ...createSeat(SEATED.trunk),
        createBeam([32, 66], [84, 66]),
        createPad([32, 66], [32, 66], 6),
      ],
    ),
  'straight-arm-pulldown': () =>
    createIllustration(
      { ...STANDING, trunk: placeHip(-16, 87, 30) },
      [{ arm: swingLimb(118, 124) }, { arm: swingLimb(-6, 0) }],
      [createCableStation([98, 195]), createGrip()],
      { thumbnailIndex: 0 },
    ),
  'back-extension': () =>
    createIllustration(
      {
        ...STANDING,
        leg: reachPoint([0, 30]),
        footPitch: 45,
        arm: holdAtChest(14, -6, -6, [0, -1, 0.6]),
      },
      [
        {
          trunk: pivotHip([0, 30], STRAIGHT_LEG_LENGTH, 45, 125),
          arm: holdAtChest(14, -6, -6, [-1, 0.2, 0.5]),
        },
        {
          trunk: pivotHip([0, 30], STRAIGHT_LEG_LENGTH, 45),
          arm: holdAtChest(14, -6, -6, [-0.4, -1, 0.5]),
        },
      ],
      [
        createFrame([-22, 2.2], [76, 2.2]),
        createFrame([-6, 2.2], [56, 64], [56, 2.2]),
        createPad([49, 59], [63, 73], 5),
        createPad([-12, 28], [9, 7], 2.5),
        createPad([-1, 42], [-1, 42], 5),
      ],
    ),
  'machine-back-extension': () =>
    createIllustration(
      { ...SEATED, arm: holdAtChest(14, -6, -6, [0.3, -1, 0.5]) },
      [{ trunk: placeHip(0, 53, 38) }, { trunk: placeHip(0, 53, -22) }],
      [
        createTower(-68, 140),
        createBeam([-57, 53], [0, 53]),
        createSeat(SEATED.trunk),
        createLever([0, 53], followBone('shoulder', -8, 17), 'back'),
        createRoller(followBone('shoulder', -8, 17), 6.5),
      ],
    ),
  superman: () =>
    createIllustration({ ...STANDING, footPitch: 160 }, [
      { trunk: placeHip(0, 11, 88), arm: swingLimb(82, 86), leg: swingLimb(-85, -90) },
      {
        trunk: placeHip(0, 11, 84),
        curl: -14,
        arm: swingLimb(106, 108),
        leg: swingLimb(-102, -104),
      },
    ]),
  'barbell-shrug': () => illustrateShrug(moveToLayer('back', createFrontalBarbell(48))),
  'dumbbell-shrug': () => illustrateShrug(createDumbbells('end'), 9),
  'smith-machine-shrug': () =>
    illustrateShrug([
      ...createFrame([-48, 2.2], [-48, 195], [48, 195], [48, 2.2]),
      ...moveToLayer('back', createFrontalBarbell(48)),
    ]),
  'cable-shrug': () =>
    illustrateShrug(
      [
        ...createCableStation([56, 12]),
        ...createCableStation([-56, 12], FAR_HAND),
        ...createHandles(),
      ],
      13,
    ),
};
