import type { Illustration, Limb, Part } from '../illustration';
import { illustrateRun, illustrateWalk } from '../movements/gait';
import {
  createBeam,
  createFrame,
  createGrip,
  createLoad,
  createPad,
  createPlate,
  followJoint,
} from '../parts';
import {
  type IllustrationTable,
  STANDING,
  createIllustration,
  placeHip,
  reachPoint,
} from '../poses';
import { createCable } from '../stations';
import { type Point, translatePoint } from '../vectors';

const CRANK: Point = [20, 36];

function illustratePedalling(lean: number, handlebar: Point, frame: Part[]): Illustration {
  const reachPedal = (bearing: number): Limb =>
    reachPoint({ origin: translatePoint(CRANK, -11, 9), radius: 16, bearing });
  return createIllustration(
    {
      ...STANDING,
      trunk: placeHip(-8, 108, lean),
      arm: reachPoint(handlebar),
      footPitch: 10,
      neckFlexion: -lean / 2,
    },
    [90, 270].map((bearing) => ({ leg: reachPedal(bearing), farLeg: reachPedal(bearing + 180) })),
    [
      frame,
      createBeam(CRANK, [-8, 95]),
      createPad([-18, 96], [2, 96], 3),
      createLoad(followJoint('ball', 0, 0, 'far'), followJoint('ball'), 1.6, 'middle'),
      createGrip(handlebar),
    ],
    { isAlternating: true },
  );
}

export const CARDIO_ILLUSTRATIONS: IllustrationTable = {
  running: () => illustrateRun([]),
  treadmill: () =>
    illustrateRun(
      [
        createPad([-78, 7], [72, 7], 5),
        ...createFrame([68, 8], [78, 112], [48, 108]),
        createPad([74, 114], [84, 130]),
      ],
      12,
    ),
  walking: () => illustrateWalk([]),
  cycling: () =>
    illustratePedalling(
      48,
      [66, 102],
      [
        createPlate([-28, 33], 33, 'back'),
        createPlate([82, 33], 33, 'back'),
        ...createFrame([-2, 82], [-28, 33], CRANK, [64, 86], [-2, 82]),
        ...createFrame([82, 33], [60, 100], [66, 102]),
      ],
    ),
  'exercise-bike': () =>
    illustratePedalling(
      26,
      [60, 120],
      [
        createPlate([62, 32], 22, 'back'),
        ...createFrame([-22, 2.2], [84, 2.2]),
        ...createFrame([6, 2.2], CRANK, [62, 32]),
        createBeam([68, 2.2], [56, 118]),
      ],
    ),
  'rowing-machine': () =>
    createIllustration(
      { ...STANDING, leg: reachPoint([72, 26]), footPitch: -50 },
      [
        { trunk: placeHip(30, 38, 24), arm: reachPoint([106, 60], 18, [-1, -0.4, 0.4]) },
        { trunk: placeHip(-6, 38, 8), arm: reachPoint([57, 63], 18, [-1, -0.4, 0.4]) },
        { trunk: placeHip(-11.5, 38, -22), arm: reachPoint([-8, 70], 18, [-1, -0.4, 0.4]) },
      ],
      [
        createFrame([-42, 2.2], [-42, 20], [120, 20], [132, 2.2]),
        createPlate([128, 44], 22, 'back'),
        createPad(followJoint('hip', -10, -13), followJoint('hip', 10, -13), 3),
        createPad([75, 15], [92, 35], 2),
        createCable([124, 56]),
        createGrip(),
      ],
    ),
};
