import { PLATE_RADIUS, createBarbell, createDumbbell, createKettlebell } from '../freeWeights';
import type { Illustration, Part, Pose, Trunk } from '../illustration';
import { illustrateWalk } from '../movements/gait';
import { BAR_AT_KNEES, DEADLIFT_START } from '../movements/hinging';
import { UPRIGHT_SQUAT_BOTTOM } from '../movements/squatting';
import {
  type IllustrationTable,
  STANDING,
  createIllustration,
  getTrunkPoint,
  hangArm,
  placeHip,
  plantFoot,
  reachPoint,
  swingLimb,
} from '../poses';
import { type Vector, translatePoint } from '../vectors';

const ELBOWS_HIGH: Vector = [-0.5, -0.1, 1];
const ELBOWS_FORWARD: Vector = [1, -0.6, 0.3];
const ELBOWS_BACK: Vector = [-1, 0, 0.4];
const ELBOWS_THROUGH: Vector = [0.9, -0.8, -0.4];
const ON_TOES = { trunk: placeHip(4, 97, -6), leg: plantFoot(0, 0, 30), shrug: 4 };
const CLEAN_FROM_FLOOR = { trunk: DEADLIFT_START, arm: reachPoint([9, 22.8], 28, ELBOWS_BACK) };
const CLEAN_FROM_HANG = {
  trunk: placeHip(-22, 83, 42),
  arm: reachPoint([10, 59], 28, ELBOWS_BACK),
};
const CLEAN_EXTENSION = { ...ON_TOES, arm: reachPoint([16, 108], 28, ELBOWS_BACK) };
const POWER_CATCH = { trunk: placeHip(-14, 76, 12), arm: reachPoint([7, 129], 28, ELBOWS_THROUGH) };
const SQUAT_CATCH = { trunk: UPRIGHT_SQUAT_BOTTOM, arm: reachPoint([12, 91], 28, ELBOWS_THROUGH) };

function illustrateOlympicLift(...poses: Partial<Pose>[]): Illustration {
  return createIllustration(STANDING, poses, [createBarbell(PLATE_RADIUS)]);
}

function illustrateSnatch(trunk: Trunk): Illustration {
  const overhead = translatePoint(getTrunkPoint(trunk, 'shoulder'), -2, 56.8);
  return illustrateOlympicLift(
    { trunk: placeHip(-31, 52.5, 58), arm: reachPoint([10, 22], 42, ELBOWS_HIGH) },
    { ...ON_TOES, arm: reachPoint([20, 116], 42, ELBOWS_HIGH) },
    { trunk, arm: reachPoint(overhead, 42, [-0.4, -0.6, 1]) },
  );
}

function illustrateThruster(weight: Part[]): Illustration {
  return createIllustration(
    STANDING,
    [
      SQUAT_CATCH,
      { trunk: placeHip(-2, 90), arm: reachPoint([12, 146], 28, ELBOWS_FORWARD) },
      { arm: reachPoint([2, 202.7], 28, ELBOWS_FORWARD) },
    ],
    weight,
    { thumbnailIndex: 0 },
  );
}

export const FULL_BODY_ILLUSTRATIONS: IllustrationTable = {
  'power-clean': () => illustrateOlympicLift(CLEAN_FROM_FLOOR, CLEAN_EXTENSION, POWER_CATCH),
  clean: () => illustrateOlympicLift(CLEAN_FROM_FLOOR, CLEAN_EXTENSION, SQUAT_CATCH),
  'hang-clean': () => illustrateOlympicLift(CLEAN_FROM_HANG, CLEAN_EXTENSION, SQUAT_CATCH),
  'hang-power-clean': () => illustrateOlympicLift(CLEAN_FROM_HANG, CLEAN_EXTENSION, POWER_CATCH),
  'clean-pull': () =>
    illustrateOlympicLift(
      { trunk: DEADLIFT_START, arm: hangArm(9, 24) },
      { trunk: BAR_AT_KNEES, arm: hangArm(9, 24) },
      { ...ON_TOES, arm: hangArm(15, 24) },
    ),
  'high-pull': () =>
    illustrateOlympicLift(CLEAN_FROM_FLOOR, CLEAN_EXTENSION, {
      ...ON_TOES,
      arm: reachPoint([17, 130], 28, [-0.4, 0.6, 1]),
    }),
  snatch: () => illustrateSnatch(placeHip(-19, 41, 30)),
  'power-snatch': () => illustrateSnatch(placeHip(-14, 76, 20)),
  thruster: () => illustrateThruster(createBarbell()),
  'dumbbell-thruster': () => illustrateThruster(createDumbbell('horizontal')),
  'kettlebell-swing': () =>
    createIllustration(
      STANDING,
      [
        { trunk: placeHip(-28, 79, 66), arm: swingLimb(-34, -34, -12) },
        { trunk: placeHip(-3, 91, 8), arm: swingLimb(14, 14, -12) },
        { arm: swingLimb(86, 86, -12) },
      ],
      [createKettlebell()],
    ),
  'farmers-carry': () => illustrateWalk(createDumbbell('horizontal'), 0),
  'jumping-jack': () =>
    createIllustration(
      { ...STANDING, footPitch: 0 },
      [
        { trunk: placeHip(0, 92), arm: swingLimb(0, 0, 8), leg: swingLimb(0) },
        { trunk: placeHip(0, 98), arm: swingLimb(0, 0, 85, 95), leg: swingLimb(0, 0, 10) },
        { trunk: placeHip(0, 87), arm: swingLimb(0, 0, 150, 175), leg: swingLimb(0, 0, 20) },
      ],
      [],
      { view: 'front' },
    ),
};
