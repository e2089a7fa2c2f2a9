import { createBarbell, createDumbbell, createDumbbells } from '../freeWeights';
import type { Illustration, Limb } from '../illustration';
import {
  type PressBench,
  createDeclineBench,
  createFlatBench,
  createInclineBench,
  createKneePad,
  illustrateBenchPress,
  illustrateDip,
  illustrateLeverMachine,
  illustratePushUp,
  illustrateSmithPress,
} from '../movements/pressing';
import {
  FAR_HAND,
  HAND,
  createBeam,
  createFrame,
  createGrip,
  createHandles,
  createLoad,
  createPlate,
  followJoint,
  moveToLayer,
} from '../parts';
import {
  type IllustrationTable,
  LYING_ON_BENCH,
  LYING_ON_FLOOR,
  SEATED,
  SEATED_FRONTAL,
  STAGGERED,
  STANDING,
  STANDING_FRONTAL,
  addPause,
  createIllustration,
  fitLever,
  holdAtChest,
  pivotBody,
  placeHip,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import {
  createBand,
  createBench,
  createCableStation,
  createChair,
  createFlyMachine,
  createFrontalChair,
  createLever,
} from '../stations';

function illustrateCableFly(pulleyY: number, open: Limb, closed: Limb): Illustration {
  return createIllustration(
    STANDING_FRONTAL,
    [{ arm: open }, { arm: closed }],
    [
      createCableStation([92, pulleyY]),
      createCableStation([-92, pulleyY], FAR_HAND),
      createHandles(),
    ],
    { view: 'front', thumbnailIndex: 0 },
  );
}

function illustratePlateLoadedPress(): Illustration {
  const trunk = placeHip(0, 53, -14);
  const { pivot, start, end } = fitLever([10, 92], [48, 98], 76);
  return createIllustration(
    { ...SEATED, trunk },
    [start, end].map((point) => ({ arm: reachPoint(point, 28, [-0.6, -0.7, 0.7]) })),
    [
      createFrame([-56, 2.2], [-56, pivot[1]], pivot),
      createChair(trunk),
      createLever(pivot),
      createLoad(HAND, followJoint('hand', 26, 8), 1.8, 'back'),
      createPlate(followJoint('hand', 26, 8), 15, 'back'),
      createGrip(),
    ],
  );
}

function createFloor(): PressBench {
  return { base: LYING_ON_FLOOR, parts: [], touchOffset: [16, 27] };
}

export const CHEST_ILLUSTRATIONS: IllustrationTable = {
  'bench-press': () => illustrateBenchPress(createFlatBench(), createBarbell()),
  'paused-bench-press': () => addPause(illustrateBenchPress(createFlatBench(), createBarbell())),
  'feet-up-bench-press': () =>
    illustrateBenchPress(
      {
        ...createFlatBench(),
        base: { ...LYING_ON_BENCH, leg: plantFoot(44, 43) },
        parts: createBench(-84, 64),
      },
      createBarbell(),
    ),
  'incline-bench-press': () => illustrateBenchPress(createInclineBench(), createBarbell()),
  'decline-bench-press': () => illustrateBenchPress(createDeclineBench(), createBarbell()),
  'floor-press': () => illustrateBenchPress(createFloor(), createBarbell()),
  'dumbbell-bench-press': () =>
    illustrateBenchPress(createFlatBench(), createDumbbell('end'), [19, 36]),
  'incline-dumbbell-press': () =>
    illustrateBenchPress(createInclineBench(), createDumbbell('end'), [19, 36]),
  'decline-dumbbell-press': () =>
    illustrateBenchPress(createDeclineBench(), createDumbbell('end'), [19, 36]),
  'dumbbell-floor-press': () =>
    illustrateBenchPress(createFloor(), createDumbbell('end'), [19, 34]),
  'smith-machine-bench-press': () => illustrateSmithPress(createFlatBench()),
  'smith-machine-incline-press': () => illustrateSmithPress(createInclineBench()),
  'smith-machine-decline-press': () => illustrateSmithPress(createDeclineBench()),
  'machine-chest-press': () =>
    illustrateLeverMachine(
      placeHip(0, 53, -8),
      fitLever([14, 92], [53, 95], 72),
      [-0.6, -0.7, 0.7],
      -58,
    ),
  'incline-machine-press': () =>
    illustrateLeverMachine(
      placeHip(0, 53, -25),
      fitLever([0, 98], [28, 132], 62),
      [0, -1, 0.7],
      -78,
    ),
  'iso-lateral-chest-press': () => illustratePlateLoadedPress(),
  'decline-machine-press': () =>
    illustrateLeverMachine(
      placeHip(0, 53, -14),
      fitLever([12, 86], [43, 78], 78),
      [-0.8, -0.6, 0.7],
      -64,
    ),
  'cable-chest-press': () =>
    createIllustration(
      STAGGERED,
      [
        { arm: holdAtChest(16, -8, 32, [-0.7, -0.5, 0.7]) },
        { arm: holdAtChest(61, 6, 14, [-0.7, -0.5, 0.7]) },
      ],
      [createCableStation([-70, 130]), createGrip()],
    ),
  'incline-cable-press': () =>
    illustrateBenchPress(
      createInclineBench(),
      [...createCableStation([-88, 14]), createGrip()],
      [16, 34],
    ),
  'band-fly': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: swingLimb(25, 115, 72, 60) }, { arm: swingLimb(55, 72, 6, -30) }],
      [
        createBeam([0, 190], [0, 2.2]),
        moveToLayer('back', [createBand([0, 150]), createBand([0, 150], FAR_HAND)]),
        createHandles(),
      ],
      { view: 'front', thumbnailIndex: 0 },
    ),
  dip: () => illustrateDip(34),
  'assisted-dip': () => illustrateDip(20, swingLimb(8, -90), createKneePad(180)),
  'push-up': () => illustratePushUp([120, 4]),
  'incline-push-up': () => illustratePushUp([112, 47], 0, 24, createBench(104, 140)),
  'decline-push-up': () => illustratePushUp([122, 4], 43, 24, createBench(-28, 10)),
  'kneeling-push-up': () =>
    createIllustration(
      { ...STANDING, leg: reachPoint([-39, 21.5]), arm: reachPoint([76, 4], 24, [-1, 0.5, 0.6]) },
      [61.3, 24].map((distance) => ({ trunk: pivotBody([0, 6], 43, [76, 4], distance) })),
      [],
      { thumbnailIndex: 0 },
    ),
  'cable-fly': () => illustrateCableFly(150, swingLimb(25, 115, 72, 60), swingLimb(55, 72, 6, -30)),
  'high-to-low-cable-fly': () =>
    illustrateCableFly(190, swingLimb(60, 120, 88, 66), swingLimb(28, 42, 4, -28)),
  'low-to-high-cable-fly': () =>
    illustrateCableFly(14, swingLimb(0, 20, 38, 32), swingLimb(78, 100, 6, -30)),
  'seated-cable-fly': () =>
    createIllustration(
      SEATED_FRONTAL,
      [{ arm: swingLimb(25, 115, 72, 60) }, { arm: swingLimb(55, 72, 6, -30) }],
      [
        createFrontalChair(),
        createCableStation([92, 100]),
        createCableStation([-92, 100], FAR_HAND),
        createHandles(),
      ],
      { view: 'front', thumbnailIndex: 0 },
    ),
  'pec-deck': () =>
    createIllustration(
      SEATED_FRONTAL,
      [{ arm: swingLimb(60, 90, 74, 60) }, { arm: swingLimb(78, 90, 6, -28) }],
      [createFlyMachine(), createFrontalChair()],
      { view: 'front', thumbnailIndex: 0 },
    ),
  'dumbbell-fly': () =>
    createIllustration(
      { ...LYING_ON_BENCH, leg: plantFoot(38, 0, 0, 30, [1, 1, 0.5]) },
      [{ arm: swingLimb(180, 180, 4, -20) }, { arm: swingLimb(180, 180, 92, 64) }],
      [createBench(-12, 12), createDumbbells('end')],
      { view: 'back' },
    ),
  'incline-dumbbell-fly': () =>
    createIllustration(
      { ...SEATED_FRONTAL, trunk: placeHip(0, 53, -45) },
      [{ arm: swingLimb(175, 175, 4, -20) }, { arm: swingLimb(175, 175, 94, 64) }],
      [createFrontalChair(104), createDumbbells('end')],
      { view: 'front' },
    ),
  'dumbbell-pullover': () =>
    createIllustration(
      LYING_ON_BENCH,
      [{ arm: swingLimb(170, 182, -10) }, { arm: swingLimb(252, 272, -10) }],
      [createBench(-78, 12), createDumbbell('across')],
    ),
};
