import { createBarbell, createDumbbell } from '../freeWeights';
import type { Illustration, Part } from '../illustration';
import { createGrip } from '../parts';
import {
  type IllustrationTable,
  SEATED,
  STANDING,
  createIllustration,
  placeHip,
  placeShoulder,
  reachPoint,
  swingLimb,
} from '../poses';
import { createCableStation, createPullUpBar, createSeat } from '../stations';

function illustrateReverseCurl(equipment: Part[]): Illustration {
  return createIllustration(
    STANDING,
    [{ arm: swingLimb(4, 16) }, { arm: swingLimb(8, 122) }],
    equipment,
  );
}

function illustrateWristCurl(equipment: Part[], from = -55, to = 50): Illustration {
  return createIllustration(
    { ...SEATED, trunk: placeHip(0, 53, 36), arm: swingLimb(-4, 88) },
    [{ wristFlexion: from }, { wristFlexion: to }],
    [createSeat(SEATED.trunk), equipment],
  );
}

export const FOREARM_ILLUSTRATIONS: IllustrationTable = {
  'wrist-curl': () => illustrateWristCurl(createBarbell(13)),
  'dumbbell-wrist-curl': () => illustrateWristCurl(createDumbbell('end')),
  'cable-wrist-curl': () => illustrateWristCurl([...createCableStation([92, 12]), createGrip()]),
  'reverse-wrist-curl': () => illustrateWristCurl(createBarbell(11), -65, 35),
  'reverse-curl': () => illustrateReverseCurl(createBarbell(13)),
  'dumbbell-reverse-curl': () => illustrateReverseCurl(createDumbbell('end')),
  'cable-reverse-curl': () =>
    illustrateReverseCurl([...createCableStation([58, 14]), createGrip()]),
  'dead-hang': () =>
    createIllustration(
      { ...STANDING, leg: swingLimb(4, -8), arm: reachPoint([0, 222]) },
      [{ trunk: placeShoulder(-1, 160.2) }, { trunk: placeShoulder(-1, 156.2), shrug: 4 }],
      [createPullUpBar([0, 222])],
    ),
};
