import type { Illustration, Part } from '../illustration';
import { STANDING, createIllustration, placeHip, swingLimb } from '../poses';

export function illustrateWalk(equipment: Part[], armSwing = 20, floorY = 0): Illustration {
  const [leading, trailing] = [swingLimb(22, 16), swingLimb(-12, -28)];
  const [forward, backward] = [
    swingLimb(armSwing * 0.8, armSwing * 2),
    swingLimb(-armSwing, -armSwing / 3),
  ];
  return createIllustration(
    { ...STANDING, trunk: placeHip(0, floorY + 88.5, 2), footPitch: 0 },
    [
      { leg: leading, farLeg: trailing, arm: backward, farArm: forward },
      {
        trunk: placeHip(0, floorY + 93, 2),
        leg: swingLimb(2, 2),
        farLeg: swingLimb(24, -42),
        arm: swingLimb(0, armSwing / 2),
        farArm: swingLimb(0, armSwing / 2),
      },
      { leg: trailing, farLeg: leading, arm: forward, farArm: backward },
    ],
    equipment,
    { isAlternating: true },
  );
}

export function illustrateRun(equipment: Part[], floorY = 0): Illustration {
  const [leading, trailing] = [swingLimb(48, 4), swingLimb(-24, -62)];
  const [forward, backward] = [swingLimb(28, 125), swingLimb(-48, 45)];
  return createIllustration(
    { ...STANDING, trunk: placeHip(0, floorY + 99, 9) },
    [
      { leg: leading, farLeg: trailing, arm: backward, farArm: forward },
      {
        trunk: placeHip(0, floorY + 98.5, 9),
        leg: swingLimb(18, 0),
        farLeg: swingLimb(22, -88),
        arm: swingLimb(-10, 85),
        farArm: swingLimb(-10, 85),
      },
      { leg: trailing, farLeg: leading, arm: forward, farArm: backward },
    ],
    equipment,
    { isAlternating: true },
  );
}
