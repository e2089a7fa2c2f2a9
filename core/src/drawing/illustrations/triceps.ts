import { createBarbell, createDumbbell } from '../freeWeights';
import type { Illustration, Limb, Part } from '../illustration';
import { BENT_OVER } from '../movements/hinging';
import {
  createFlatBench,
  illustrateBenchPress,
  illustrateDip,
  illustrateLeverMachine,
  illustrateSmithPress,
} from '../movements/pressing';
import { HANDS_ON_HIPS } from '../movements/squatting';
import { HAND, createBeam, createGrip, createPad, followBone } from '../parts';
import {
  type IllustrationTable,
  LYING_ON_BENCH,
  SEATED,
  STAGGERED,
  STANDING,
  createIllustration,
  fitLever,
  placeHip,
  placeShoulder,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import {
  createBand,
  createBench,
  createCableStation,
  createChair,
  createLever,
  createRope,
  createTower,
} from '../stations';

function illustratePushdown(equipment: Part[], farArm?: Limb): Illustration {
  return createIllustration(
    { ...STANDING, trunk: placeHip(-7, 90, 12), farArm },
    [{ arm: swingLimb(2, 112) }, { arm: swingLimb(6, 12) }],
    equipment,
    { thumbnailIndex: 0 },
  );
}

function illustrateSkullCrusher(equipment: Part[]): Illustration {
  return createIllustration(
    LYING_ON_BENCH,
    [{ arm: swingLimb(190, 192) }, { arm: swingLimb(198, 292) }],
    [createBench(-84, 12), equipment],
  );
}

function illustrateOverheadExtension(weight: Part[], farArm?: Limb): Illustration {
  return createIllustration(
    { ...SEATED, farArm, neckFlexion: 10 },
    [{ arm: swingLimb(172, 295) }, { arm: swingLimb(176, 182) }],
    [createChair(SEATED.trunk, 38), weight],
    { thumbnailIndex: 0 },
  );
}

export const TRICEPS_ILLUSTRATIONS: IllustrationTable = {
  'triceps-pushdown': () => illustratePushdown([...createCableStation([46, 195]), createGrip()]),
  'rope-pushdown': () => illustratePushdown([...createCableStation([46, 195]), createRope()]),
  'single-arm-pushdown': () =>
    illustratePushdown(
      [...createCableStation([46, 195]), createGrip(HAND, HAND, ['near'])],
      HANDS_ON_HIPS,
    ),
  'band-pushdown': () =>
    illustratePushdown([createBeam([48, 200], [48, 2.2]), createBand([48, 194]), createGrip()]),
  'skull-crusher': () => illustrateSkullCrusher(createBarbell(13)),
  'dumbbell-skull-crusher': () => illustrateSkullCrusher(createDumbbell('across')),
  'cable-skull-crusher': () =>
    illustrateSkullCrusher([...createCableStation([-130, 40]), createGrip()]),
  'close-grip-bench-press': () =>
    illustrateBenchPress(
      { ...createFlatBench(), touchOffset: [20, 15] },
      createBarbell(),
      [18, 18],
    ),
  'smith-machine-close-grip-press': () =>
    illustrateSmithPress({ ...createFlatBench(), touchOffset: [18, 15] }, 18),
  'overhead-triceps-extension': () => illustrateOverheadExtension(createDumbbell('vertical')),
  'french-press': () => illustrateOverheadExtension(createBarbell(13)),
  'single-arm-triceps-extension': () =>
    illustrateOverheadExtension(createDumbbell('across'), reachPoint([32, 64])),
  'overhead-cable-extension': () =>
    createIllustration(
      { ...STAGGERED, trunk: placeHip(0, 85, 32) },
      [{ arm: swingLimb(138, 258) }, { arm: swingLimb(132, 136) }],
      [createCableStation([-66, 150]), createRope()],
    ),
  'triceps-kickback': () =>
    createIllustration(
      {
        ...STANDING,
        trunk: placeHip(0, 90, 76),
        leg: plantFoot(-12),
        farLeg: swingLimb(8, -90),
        farArm: reachPoint([70, 47]),
      },
      [{ arm: swingLimb(-86, 0) }, { arm: swingLimb(-92, -90) }],
      [createBench(-26, 84), createDumbbell('across')],
    ),
  'cable-triceps-kickback': () =>
    createIllustration(
      { ...BENT_OVER, farArm: reachPoint([76, 96]) },
      [{ arm: swingLimb(-78, 20) }, { arm: swingLimb(-84, -80) }],
      [createCableStation([72, 56]), createGrip(HAND, HAND, ['near'])],
    ),
  'machine-triceps-extension': () =>
    createIllustration(
      SEATED,
      [{ arm: swingLimb(58, 175) }, { arm: swingLimb(58, 64) }],
      [
        createTower(-48, 140),
        createChair(SEATED.trunk, 56),
        createBeam([23, 79], [30, 2.2]),
        createPad([14, 84], [24, 78], 4.5),
        createLever([25.4, 87.1], HAND, 'front'),
        createGrip(followBone('hand', 0, -6), followBone('hand', 0, 6)),
      ],
    ),
  'triceps-dip': () => illustrateDip(14),
  'bench-dip': () =>
    createIllustration(
      { ...STANDING, arm: reachPoint([0, 47], 20, [-1, 0.2, 0.1]), leg: plantFoot(84) },
      [{ trunk: placeShoulder(8, 108, -10) }, { trunk: placeShoulder(16, 78, -4) }],
      [createBench(-34, 0)],
    ),
  'machine-dip': () =>
    illustrateLeverMachine(
      placeHip(0, 53, 6),
      fitLever([12, 76], [10, 42.5], -58),
      [-1, 0.2, 0.2],
      -58,
    ),
};
