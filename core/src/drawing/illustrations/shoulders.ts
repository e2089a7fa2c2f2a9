import {
  createBarbell,
  createDumbbell,
  createDumbbells,
  createFrontalBarbell,
  createKettlebell,
} from '../freeWeights';
import type { Illustration, Part } from '../illustration';
import { BENT_OVER } from '../movements/hinging';
import { illustrateLeverMachine } from '../movements/pressing';
import { HANDS_ON_HIPS } from '../movements/squatting';
import {
  FAR_HAND,
  HAND,
  createBeam,
  createBox,
  createFrame,
  createGrip,
  createHandles,
  createLoad,
  createRoller,
  followBone,
  followJoint,
} from '../parts';
import {
  type IllustrationTable,
  SEATED,
  SEATED_FRONTAL,
  STAGGERED,
  STANDING,
  STANDING_FRONTAL,
  createIllustration,
  fitLever,
  holdAtChest,
  pivotHip,
  placeHip,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import {
  createBand,
  createBench,
  createCable,
  createCableStation,
  createChair,
  createFlyMachine,
  createFrontalChair,
  createLever,
  createSmithRail,
} from '../stations';
import type { Vector } from '../vectors';

const ELBOWS_OUT: Vector = [0.3, -1, 1];
const ELBOWS_FORWARD: Vector = [1, -0.6, 0.4];
const PRESS_START = swingLimb(20, 178, 68, 2);
const PRESS_END = swingLimb(20, 178, 168, -8);
const ARM_LOWERED = swingLimb(10, 20, 9, 6);
const ARM_RAISED = swingLimb(10, 60, 86, 80);

function illustrateFrontRaise(equipment: Part[]): Illustration {
  return createIllustration(
    STANDING,
    [{ arm: swingLimb(10, 16) }, { arm: swingLimb(88, 94) }],
    equipment,
  );
}

function illustrateUprightRow(equipment: Part[]): Illustration {
  return createIllustration(
    STANDING_FRONTAL,
    [81.5, 126].map((y) => ({ arm: reachPoint([13, y], 17, [-0.2, 0.6, 1]) })),
    equipment,
    { view: 'front' },
  );
}

function illustrateSeatedBarPress(lockoutX: number, equipment: Part[]): Illustration {
  const trunk = placeHip(0, 53, -7);
  return createIllustration(
    { ...SEATED, trunk },
    [
      { arm: reachPoint([9, 108], 28, ELBOWS_FORWARD) },
      { arm: reachPoint([lockoutX, 161.4], 28, ELBOWS_FORWARD) },
    ],
    [equipment, createChair(trunk, 56), createBarbell(16)],
  );
}

function illustrateFacePull(equipment: Part[]): Illustration {
  return createIllustration(
    { ...STAGGERED, trunk: placeHip(-4, 86, -3) },
    [
      { arm: reachPoint([52, 148], 8, [-0.3, -0.1, 1]) },
      { arm: reachPoint([4, 158], 28, [-0.8, -0.4, 1]) },
    ],
    [equipment, createGrip()],
  );
}

function illustrateRotation(from: number, to: number, equipment: Part[]): Illustration {
  return createIllustration(
    STANDING_FRONTAL,
    [from, to].map((spread) => ({
      arm: swingLimb(0, 90, 5, spread),
      farArm: STANDING_FRONTAL.arm,
    })),
    [equipment, createGrip(HAND, HAND, ['near'])],
    { view: 'front' },
  );
}

export const SHOULDER_ILLUSTRATIONS: IllustrationTable = {
  'overhead-press': () =>
    createIllustration(
      STANDING,
      [
        { arm: reachPoint([13, 143], 26, ELBOWS_FORWARD) },
        {
          trunk: placeHip(1, 91.8, -5),
          neckFlexion: -10,
          arm: reachPoint([10, 170], 26, ELBOWS_FORWARD),
        },
        { arm: reachPoint([1, 203], 26, ELBOWS_FORWARD), neckFlexion: 8 },
      ],
      [createBarbell(16)],
    ),
  'push-press': () =>
    createIllustration(
      STANDING,
      [
        { trunk: placeHip(-5, 78), arm: reachPoint([8, 130], 26, ELBOWS_FORWARD) },
        {
          trunk: placeHip(0, 91.8, -4),
          neckFlexion: -10,
          arm: reachPoint([10, 156], 26, ELBOWS_FORWARD),
        },
        { arm: reachPoint([1, 203], 26, ELBOWS_FORWARD) },
      ],
      [createBarbell()],
    ),
  'seated-overhead-press': () => illustrateSeatedBarPress(0, []),
  'smith-machine-shoulder-press': () => illustrateSeatedBarPress(9, createSmithRail(9)),
  'dumbbell-shoulder-press': () =>
    createIllustration(
      SEATED_FRONTAL,
      [{ arm: PRESS_START }, { arm: PRESS_END }],
      [createFrontalChair(), createDumbbells('horizontal')],
      { view: 'front', thumbnailIndex: 0 },
    ),
  'standing-dumbbell-press': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: PRESS_START }, { arm: PRESS_END }],
      [createDumbbells('horizontal')],
      { view: 'front', thumbnailIndex: 0 },
    ),
  'single-arm-shoulder-press': () =>
    createIllustration(
      { ...STANDING_FRONTAL, farArm: HANDS_ON_HIPS },
      [{ arm: PRESS_START }, { arm: PRESS_END }],
      [createDumbbell('horizontal')],
      { view: 'front' },
    ),
  'kettlebell-press': () =>
    createIllustration(
      { ...STANDING, farArm: STANDING.arm },
      [{ arm: swingLimb(22, 172) }, { arm: swingLimb(176, 180) }],
      [createKettlebell(followBone('hand', -8, 11))],
    ),
  'cable-shoulder-press': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: PRESS_START }, { arm: PRESS_END }],
      [createCableStation([68, 40]), createCableStation([-68, 40], FAR_HAND), createHandles()],
      { view: 'front' },
    ),
  'arnold-press': () =>
    createIllustration(
      SEATED_FRONTAL,
      [
        { arm: holdAtChest(20, 6, 14, [0.4, -1, 0]) },
        { arm: holdAtChest(6, 28, 44, ELBOWS_OUT) },
        { arm: holdAtChest(2, 61.4, 20, ELBOWS_OUT) },
      ],
      [createFrontalChair(), createDumbbells('horizontal')],
      { view: 'front', thumbnailIndex: 1 },
    ),
  'machine-shoulder-press': () =>
    illustrateLeverMachine(
      placeHip(0, 53, -8),
      fitLever([12, 110], [6, 161], 62),
      [0.6, -1, 0.6],
      -62,
    ),
  'landmine-press': () =>
    createIllustration(
      { ...STAGGERED, farArm: HANDS_ON_HIPS },
      [-50, -36].map((bearing) => ({
        arm: reachPoint({ origin: [180, 4], radius: 200, bearing }, 14, [0, -1, 0.2]),
      })),
      [
        createBox(172, 188, 4),
        createLever([180, 4]),
        createLoad(followJoint('hand', 6, -27), followJoint('hand', 27, -7), 3.5),
        createGrip(HAND, HAND, ['near']),
      ],
    ),
  'pike-push-up': () =>
    createIllustration(
      { ...STANDING, leg: plantFoot(-13, 0, 45), arm: reachPoint([90, 4], 24, [-1, 0.3, 0.5]) },
      [
        { trunk: pivotHip([-4.2, 14.1], 84.5, 22, 128) },
        { trunk: pivotHip([-4.2, 14.1], 84.5, 40, 136) },
      ],
      [],
      { thumbnailIndex: 0 },
    ),
  'lateral-raise': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: ARM_LOWERED }, { arm: ARM_RAISED }],
      [createDumbbells('end')],
      { view: 'front' },
    ),
  'seated-lateral-raise': () =>
    createIllustration(
      { ...SEATED_FRONTAL, leg: plantFoot(40, 0, 0, 12) },
      [{ arm: swingLimb(0, 10, 14, 10) }, { arm: ARM_RAISED }],
      [createBench(-20, 20), createDumbbells('end')],
      { view: 'front' },
    ),
  'cable-lateral-raise': () =>
    createIllustration(
      { ...STANDING_FRONTAL, farArm: HANDS_ON_HIPS },
      [{ arm: swingLimb(14, 24, -4, -14) }, { arm: ARM_RAISED }],
      [createCableStation([-52, 14]), createGrip(HAND, HAND, ['near'])],
      { view: 'front' },
    ),
  'band-lateral-raise': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: ARM_LOWERED }, { arm: ARM_RAISED }],
      [createBand([20, 2]), createBand([-20, 2], FAR_HAND), createHandles()],
      { view: 'front' },
    ),
  'machine-lateral-raise': () =>
    createIllustration(
      SEATED_FRONTAL,
      [{ arm: swingLimb(5, 80, 10, 0) }, { arm: swingLimb(5, 88, 84, 10) }],
      [
        createFrame([-40, 2.2], [-40, 146], [40, 146], [40, 2.2]),
        createFrontalChair(),
        createLever([18, 103], followBone('elbow', -4, 10), 'back'),
        createLever([-18, 103], followBone('elbow', -4, -10, 'far'), 'back'),
        createRoller(followBone('elbow', -4, 10)),
        createRoller(followBone('elbow', -4, -10, 'far')),
      ],
      { view: 'front' },
    ),
  'front-raise': () => illustrateFrontRaise(createDumbbell('end')),
  'barbell-front-raise': () => illustrateFrontRaise(createBarbell(13)),
  'plate-front-raise': () =>
    illustrateFrontRaise([createLoad(followBone('hand', 0, -15), followBone('hand', 0, 15), 2.8)]),
  'cable-front-raise': () => illustrateFrontRaise([...createCableStation([-42, 14]), createGrip()]),
  'band-front-raise': () => illustrateFrontRaise([createBand([10, 2]), createGrip()]),
  'upright-row': () => illustrateUprightRow(createFrontalBarbell(50)),
  'dumbbell-upright-row': () => illustrateUprightRow(createDumbbells('horizontal')),
  'cable-upright-row': () =>
    illustrateUprightRow([
      ...createCable([0, 5], followJoint('hand', -17)),
      createGrip(followJoint('hand', -8, 0, 'far'), followJoint('hand', 8)),
    ]),
  'face-pull': () => illustrateFacePull(createCableStation([92, 160])),
  'band-face-pull': () =>
    illustrateFacePull([createBeam([92, 185], [92, 2.2]), createBand([92, 156])]),
  'rear-delt-fly': () =>
    createIllustration(
      { ...STANDING_FRONTAL, trunk: placeHip(-24, 82, 62), neckFlexion: -10 },
      [{ arm: swingLimb(0, 0, 4, -10) }, { arm: swingLimb(0, 0, 88, 72) }],
      [createDumbbells('end')],
      { view: 'front' },
    ),
  'rear-delt-row': () =>
    createIllustration(
      BENT_OVER,
      [
        { arm: reachPoint([22, 42], 22, [-0.2, 1, 1]) },
        { arm: reachPoint([20, 82], 40, [-0.2, 1, 1]) },
      ],
      [createDumbbell('end')],
    ),
  'reverse-pec-deck': () =>
    createIllustration(
      SEATED_FRONTAL,
      [{ arm: swingLimb(86, 90, 14, 0) }, { arm: swingLimb(80, 90, 84, 74) }],
      [createFlyMachine(), createFrontalChair(100)],
      { view: 'back' },
    ),
  'cable-rear-delt-fly': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: swingLimb(100, 112, 14, 0) }, { arm: swingLimb(70, 80, 84, 76) }],
      [
        createCableStation([-92, 172], HAND, 'back'),
        createCableStation([92, 172], FAR_HAND, 'back'),
        createHandles(),
      ],
      { view: 'back' },
    ),
  'single-arm-cable-reverse-fly': () =>
    createIllustration(
      { ...STANDING_FRONTAL, farArm: HANDS_ON_HIPS },
      [{ arm: swingLimb(80, 88, -20, -45) }, { arm: swingLimb(70, 80, 84, 76) }],
      [createCableStation([-66, 142]), createGrip(HAND, HAND, ['near'])],
      { view: 'front' },
    ),
  'band-pull-apart': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: swingLimb(76, 80, 4, 2) }, { arm: swingLimb(40, 50, 80, 78) }],
      [createBand(FAR_HAND), createHandles()],
      { view: 'front' },
    ),
  'external-rotation': () => illustrateRotation(-50, 70, createCableStation([-62, 112])),
  'internal-rotation': () => illustrateRotation(65, -55, createCableStation([84, 112])),
  'band-external-rotation': () =>
    illustrateRotation(-50, 70, [createBeam([-62, 175], [-62, 2.2]), createBand([-62, 112])]),
};
