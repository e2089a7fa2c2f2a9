import type { Part, Pose } from '../illustration';
import {
  createBeam,
  createFrame,
  createGrip,
  createLoad,
  createPad,
  createPlate,
  followJoint,
} from '../parts';
import { placeHip, reachPoint } from '../poses';
import { createTrunkPad } from '../stations';

export const LEG_PRESS_POSE: Pose = {
  trunk: placeHip(0, 40, -56),
  arm: reachPoint([4, 36], 28),
  leg: reachPoint([58, 98]),
  footPitch: -135,
};

/** A 45-degree sled, whose platform follows the ball of the near foot. */
export function createLegPress(): Part[] {
  return [
    ...createFrame([-45, 2.2], [122, 2.2], [122, 126], [14, 18], [14, 2.2]),
    ...createTrunkPad(LEG_PRESS_POSE.trunk, 'back', 0, 78),
    createPad([-4, 25], [16, 31]),
    createBeam(followJoint('ball', 20, -16), followJoint('ball', 38, -19)),
    createPlate(followJoint('ball', 28, 6), 16, 'back'),
    createLoad(followJoint('ball', -9, 12.5), followJoint('ball', 22, -18.5), 2.5),
    createGrip([4, 36]),
  ];
}
