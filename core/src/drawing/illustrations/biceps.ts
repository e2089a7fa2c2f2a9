import {
  createBarbell,
  createDumbbell,
  createDumbbells,
  createEzBar,
  createKettlebell,
} from '../freeWeights';
import type { Illustration, Part } from '../illustration';
import { HANDS_ON_HIPS } from '../movements/squatting';
import {
  FAR_HAND,
  HAND,
  createBeam,
  createGrip,
  createHandles,
  createPad,
  followJoint,
} from '../parts';
import {
  type IllustrationTable,
  SEATED,
  STAGGERED,
  STANDING,
  STANDING_FRONTAL,
  createIllustration,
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
  createLever,
  createRope,
  createSeat,
  createTower,
  createTrunkPad,
} from '../stations';

function illustrateCurl(equipment: Part[], base = STANDING): Illustration {
  return createIllustration(
    base,
    [{ arm: swingLimb(4, 16) }, { arm: swingLimb(12, 138) }],
    equipment,
  );
}

function illustrateInclineCurl(weight: Part[]): Illustration {
  const trunk = placeHip(0, 53, -32);
  return createIllustration(
    { ...SEATED, trunk },
    [{ arm: swingLimb(-2, 2) }, { arm: swingLimb(2, 135) }],
    [createChair(trunk, 78), weight],
  );
}

function illustratePreacherCurl(equipment: Part[]): Illustration {
  const trunk = placeHip(0, 53, 16);
  return createIllustration(
    { ...SEATED, trunk },
    [{ arm: swingLimb(50, 62) }, { arm: swingLimb(50, 172) }],
    [
      createSeat(trunk),
      createBeam([27, 80], [32, 2.2]),
      createPad([19, 85], [32, 74], 4.5),
      equipment,
    ],
    { thumbnailIndex: 0 },
  );
}

function illustrateSpiderCurl(weight: Part[]): Illustration {
  const trunk = placeHip(0, 72, 52);
  return createIllustration(
    { ...STANDING, trunk, leg: plantFoot(-60, 0, 45) },
    [{ arm: swingLimb(4, 6) }, { arm: swingLimb(8, 135) }],
    [createTrunkPad(trunk, 'chest', -14, 42), weight],
  );
}

export const BICEPS_ILLUSTRATIONS: IllustrationTable = {
  'dumbbell-curl': () => illustrateCurl(createDumbbell('end')),
  'barbell-curl': () => illustrateCurl(createBarbell(15)),
  'ez-bar-curl': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: swingLimb(6, 16, 4, -4) }, { arm: swingLimb(14, 140, 4, -4) }],
      [createEzBar()],
      { view: 'front' },
    ),
  'hammer-curl': () => illustrateCurl(createDumbbell('across')),
  'kettlebell-curl': () => illustrateCurl(createKettlebell(followJoint('hand', 2, -14))),
  'cable-curl': () => illustrateCurl([...createCableStation([58, 14]), createGrip()]),
  'cable-hammer-curl': () => illustrateCurl([...createCableStation([58, 14]), createRope()]),
  'single-arm-cable-curl': () =>
    illustrateCurl([...createCableStation([58, 14]), createGrip(HAND, HAND, ['near'])], {
      ...STANDING,
      farArm: HANDS_ON_HIPS,
    }),
  'band-curl': () => illustrateCurl([createBand([10, 2]), createGrip()]),
  'seated-dumbbell-curl': () =>
    createIllustration(
      SEATED,
      [{ arm: swingLimb(0, 4, 8) }, { arm: swingLimb(8, 142, 8) }],
      [createChair(SEATED.trunk), createDumbbell('end')],
    ),
  'drag-curl': () =>
    createIllustration(
      STANDING,
      [{ arm: reachPoint([12, 81.5]) }, { arm: reachPoint([14, 120]) }],
      [createBarbell(15)],
    ),
  'bayesian-curl': () =>
    createIllustration(
      { ...STAGGERED, farArm: HANDS_ON_HIPS },
      [{ arm: swingLimb(-28, -26) }, { arm: swingLimb(-22, 105) }],
      [createCableStation([-78, 30]), createGrip(HAND, HAND, ['near'])],
    ),
  'incline-dumbbell-curl': () => illustrateInclineCurl(createDumbbell('end')),
  'incline-hammer-curl': () => illustrateInclineCurl(createDumbbell('across')),
  'preacher-curl': () => illustratePreacherCurl(createBarbell(13)),
  'dumbbell-preacher-curl': () => illustratePreacherCurl(createDumbbell('end')),
  'cable-preacher-curl': () =>
    illustratePreacherCurl([...createCableStation([98, 14]), createGrip()]),
  'machine-preacher-curl': () =>
    illustratePreacherCurl([
      ...createTower(92, 140),
      createBeam([81, 82], [37, 82]),
      ...createLever([36.8, 81.8], HAND, 'front'),
      createGrip(),
    ]),
  'machine-curl': () =>
    createIllustration(
      SEATED,
      [{ arm: swingLimb(62, 72) }, { arm: swingLimb(62, 185) }],
      [
        createTower(-48, 140),
        createChair(SEATED.trunk, 56),
        createBeam([24, 80], [30, 2.2]),
        createPad([15, 85], [25, 80], 4.5),
        createLever([26.5, 88.9], HAND, 'front'),
        createGrip(),
      ],
    ),
  'spider-curl': () => illustrateSpiderCurl(createDumbbell('end')),
  'barbell-spider-curl': () => illustrateSpiderCurl(createBarbell(13)),
  'concentration-curl': () =>
    createIllustration(
      {
        ...SEATED,
        trunk: placeHip(0, 53, 42),
        leg: plantFoot(36, 0, 0, 34, [1, 1, 0.8]),
        farArm: reachPoint([34, 60], 32, [0, 0, 1]),
      },
      [{ arm: swingLimb(0, 10, 2, -4) }, { arm: swingLimb(0, 10, 2, -138) }],
      [createBench(-45, 45), createDumbbell('end')],
      { view: 'front' },
    ),
  'cross-body-hammer-curl': () =>
    createIllustration(
      { ...STANDING_FRONTAL, farArm: STANDING_FRONTAL.arm },
      [{}, { arm: swingLimb(12, 135, 2, -48) }],
      [createDumbbells('end')],
      { view: 'front' },
    ),
  'overhead-cable-curl': () =>
    createIllustration(
      STANDING_FRONTAL,
      [{ arm: swingLimb(0, 0, 96, 104) }, { arm: swingLimb(0, 0, 98, 218) }],
      [createCableStation([98, 172]), createCableStation([-98, 172], FAR_HAND), createHandles()],
      { view: 'front' },
    ),
};
