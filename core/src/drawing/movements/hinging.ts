import type { Illustration, Part, Pose } from '../illustration';
import { STANDING, createIllustration, hangArm, pivotHip, placeHip } from '../poses';

export const DEADLIFT_START = placeHip(-33, 64.3, 67);
export const BAR_AT_KNEES = placeHip(-29, 80, 52);
export const BENT_OVER: Pose = { ...STANDING, trunk: placeHip(-24, 83, 66), neckFlexion: -10 };

/** The hips move back on an arc about the ankles, so the knees keep the same slight bend. */
export function createHingePoses(
  lean: number,
  hipTravel = 19,
): [top: Partial<Pose>, bottom: Partial<Pose>] {
  return [
    { trunk: pivotHip([0, 7], 84.7, 0) },
    { trunk: pivotHip([0, 7], 83, -hipTravel, lean), neckFlexion: -10 },
  ];
}

export function illustrateHinge(
  equipment: Part[],
  lean = 72,
  hipTravel = 21,
  handX = 11,
): Illustration {
  return createIllustration(
    { ...STANDING, arm: hangArm(handX) },
    createHingePoses(lean, hipTravel),
    equipment,
  );
}
