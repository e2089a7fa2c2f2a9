import { expect, test } from 'vitest';
import { listCatalogExercises } from '../../catalog/exercises';
import { STARTER_SPLITS } from '../../catalog/starterSplits';
import { getPoseAt } from '../animation';
import { findIllustration } from '../findIllustration';
import type { JointName, Part, Pose, Side, View } from '../illustration';
import { projectVector } from '../projection';
import { resolveAnchor } from '../scene';
import { resolveArcPoint, solveSkeleton, type Skeleton } from '../skeleton';

const FRAME_COUNT = 120;
const TOLERANCE_CM = 1;
const SIDES: Side[] = ['near', 'far'];
const BONES: [JointName, JointName, number][] = [
  ['shoulder', 'elbow', 30],
  ['elbow', 'wrist', 25],
  ['wrist', 'hand', 7],
  ['hip', 'knee', 43],
  ['knee', 'ankle', 42],
];

const animations = listCatalogExercises().flatMap((exercise) => {
  const illustration = findIllustration(exercise.id);
  if (!illustration) return [];
  const frames = Array.from({ length: FRAME_COUNT + 1 }, (_, index) => {
    const pose = getPoseAt(illustration, (index % FRAME_COUNT) / FRAME_COUNT);
    return { pose, skeleton: solveSkeleton(pose) };
  });
  return { exercise, ...illustration, frames };
});
type Animation = (typeof animations)[number];

const measureDistance = (from: readonly number[], to: readonly number[]) =>
  Math.hypot(...from.map((value, index) => value - to[index]!));
const measureRange = (values: number[]) => Math.max(...values) - Math.min(...values);
const getArm = (pose: Pose, side: Side) => (side === 'far' && pose.farArm) || pose.arm;
const getLeg = (pose: Pose, side: Side) => (side === 'far' && pose.farLeg) || pose.leg;

/** The distance in the picture from a joint to the centre line of `part`. */
function measureGap(part: Part, skeleton: Skeleton, view: View, side: Side, joint: JointName) {
  const [x, y] = projectVector(skeleton[side][joint], view);
  const [fromX, fromY] = resolveAnchor(part.from, skeleton, view);
  const [toX, toY] = resolveAnchor(part.to, skeleton, view);
  const [width, height] = [toX - fromX, toY - fromY];
  const projection = ((x - fromX) * width + (y - fromY) * height) / (width ** 2 + height ** 2 || 1);
  const ratio = Math.max(0, Math.min(1, projection));
  return measureDistance([x, y], [fromX + ratio * width, fromY + ratio * height]);
}

/** Returns the greatest error of each exercise that has one above `limit`. */
function findViolations(listErrors: (animation: Animation) => number[], limit = TOLERANCE_CM) {
  const errors = animations.map(
    (animation) => [animation.exercise.id, Math.max(0, ...listErrors(animation))] as const,
  );
  return Object.fromEntries(errors.filter(([, error]) => !(error <= limit)));
}

function findFrameViolations(
  listErrors: (frame: Animation['frames'][number], side: Side) => number | number[],
  limit?: number,
) {
  return findViolations(
    ({ frames }) => frames.flatMap((frame) => SIDES.flatMap((side) => listErrors(frame, side))),
    limit,
  );
}

test('at least 180 exercises have an illustration of their own, with two or three poses', () => {
  const idsByDrawing = new Map<string, string[]>();
  for (const { exercise, view, poses, equipment } of animations) {
    const key = JSON.stringify([view, poses, equipment]);
    idsByDrawing.set(key, [...(idsByDrawing.get(key) ?? []), exercise.id]);
  }

  expect(animations.length).toBeGreaterThanOrEqual(180);
  expect([...idsByDrawing.values()].filter((ids) => ids.length > 1)).toEqual([]);
  expect(new Set(animations.map(({ poses }) => poses.length))).toEqual(new Set([2, 3]));
});

test('every exercise of a starter programme has an illustration', () => {
  const exerciseIds = new Set(
    STARTER_SPLITS.flatMap(({ itemsByDayName }) => Object.values(itemsByDayName).flat()).map(
      ({ exerciseId }) => exerciseId,
    ),
  );

  expect(exerciseIds).toContain('squat');
  expect([...exerciseIds].filter((exerciseId) => !findIllustration(exerciseId))).toEqual([]);
});

test('no bone changes its length', () => {
  const violations = findFrameViolations(
    ({ skeleton }, side) =>
      BONES.map(([from, to, expectedLength]) =>
        Math.abs(measureDistance(skeleton[side][from], skeleton[side][to]) - expectedLength),
      ),
    1e-6,
  );

  expect(violations).toEqual({});
});

test('hands stay on every bar and handle', () => {
  const violations = findViolations(({ frames, equipment, view }) =>
    frames.flatMap(({ skeleton }) =>
      equipment.flatMap((part) =>
        (part.grippedBy ?? []).map((side) => measureGap(part, skeleton, view, side, 'hand')),
      ),
    ),
  );

  expect(violations).toEqual({});
});

test('every barbell exercise has both hands on a bar, a constant distance apart', () => {
  const violations = findViolations(({ exercise, frames, equipment }) => {
    if (exercise.barType !== 'barbell' && exercise.equipment !== 'smithMachine') return [];
    if (new Set(equipment.flatMap(({ grippedBy }) => grippedBy ?? [])).size < 2) return [Infinity];
    return [
      measureRange(
        frames.map(({ skeleton }) => measureDistance(skeleton.near.hand, skeleton.far.hand)),
      ),
    ];
  });

  expect(violations).toEqual({});
});

test('a hand or an ankle reaches the point that it rests on', () => {
  const violations = findFrameViolations(({ pose, skeleton }, side) =>
    (
      [
        [getArm(pose, side), 'hand'],
        [getLeg(pose, side), 'ankle'],
      ] as const
    ).map(([limb, joint]) =>
      limb.kind === 'reach'
        ? measureDistance(resolveArcPoint(limb.point), skeleton[side][joint])
        : 0,
    ),
  );

  expect(violations).toEqual({});
});

test('a planted foot stays on its spot', () => {
  const violations = findFrameViolations(({ pose, skeleton }, side) => {
    const leg = getLeg(pose, side);
    return leg.kind === 'plant' ? measureDistance(leg.ball, skeleton[side].ball) : 0;
  });

  expect(violations).toEqual({});
});

test('a standing figure always has a foot on the floor or on equipment, and that foot never slides', () => {
  const violations = findViolations(({ frames, poses, equipment, view }) => {
    const plantedSides = SIDES.filter((side) => getLeg(poses[0]!, side).kind === 'plant');
    const errors = plantedSides.map((side) =>
      Math.max(
        ...frames.flatMap(({ skeleton }) => [
          measureDistance(skeleton[side].ball, frames[0]!.skeleton[side].ball),
          Math.min(
            Math.abs(skeleton[side].ball[1]),
            ...equipment.map(
              (part) => Math.abs(measureGap(part, skeleton, view, side, 'ball')) - part.radius,
            ),
          ),
        ]),
      ),
    );
    return errors.length > 0 ? [Math.min(...errors)] : [];
  });

  expect(violations).toEqual({});
});

test('no joint goes through the floor', () => {
  expect(
    findFrameViolations(({ skeleton }, side) => Object.values(skeleton[side]).map(([, y]) => -y)),
  ).toEqual({});
});

test('no joint jumps between two frames, or from the last frame to the first', () => {
  const violations = findViolations(
    ({ frames }) =>
      frames
        .slice(1)
        .flatMap(({ skeleton }, index) =>
          SIDES.flatMap((side) =>
            BONES.map(([, joint]) =>
              measureDistance(skeleton[side][joint], frames[index]!.skeleton[side][joint]),
            ),
          ),
        ),
    12,
  );

  expect(violations).toEqual({});
});
