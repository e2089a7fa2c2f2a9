import type { Illustration, Pose } from './illustration';
import { cos } from './vectors';

/** Interpolates every number of two values with the same structure. An omitted number is 0. */
function interpolateValue(from: unknown, to: unknown, ratio: number): unknown {
  if (from === to) return from;
  if (typeof (from ?? to) === 'number')
    return Number(from ?? 0) * (1 - ratio) + Number(to ?? 0) * ratio;
  if (typeof from !== 'object' || typeof to !== 'object') return from ?? to;
  const [start, end] = [from as Record<string, unknown>, to as Record<string, unknown>];
  if (Array.isArray(from))
    return from.map((value, index) => interpolateValue(value, end[index], ratio));
  return Object.fromEntries(
    Object.keys({ ...start, ...end }).map((key) => [
      key,
      interpolateValue(start[key], end[key], ratio),
    ]),
  );
}

/** Constraints are interpolated instead of joints, so every pose in between satisfies them too. */
function interpolatePoses(poses: readonly Pose[], progress: number): Pose {
  const position = progress * (poses.length - 1);
  const index = Math.min(Math.floor(position), poses.length - 2);
  return interpolateValue(poses[index], poses[index + 1], position - index) as Pose;
}

/** Returns the pose at `phase`, from 0 to 1, of a cycle that ends where it began. */
export function getPoseAt({ poses, isAlternating }: Illustration, phase: number): Pose {
  if (!isAlternating) return interpolatePoses(poses, (1 - cos(phase * 360)) / 2);
  if (phase < 0.5) return interpolatePoses(poses, phase * 2);
  const pose = interpolatePoses(poses, phase * 2 - 1);
  const { arm, leg, farArm = arm, farLeg = leg } = pose;
  return { ...pose, arm: farArm, leg: farLeg, farArm: arm, farLeg: leg };
}
