import type { ExerciseMuscles } from '../guides/muscles';
import type { Muscle } from '../models/exercises';
import { getPoseAt } from './animation';
import { drawFigure, type Paint, type Shape } from './figure';
import type { Anchor, Illustration, JointName, Part, Pose, View } from './illustration';
import { convertToPathUnits, mergeBounds, outlineLine, type Bounds } from './outlines';
import { projectVector } from './projection';
import { solveSkeleton, type Skeleton } from './skeleton';
import { getDirection, offsetPoint, translatePoint, type Point } from './vectors';

export interface PaintedPath {
  path: string;
  paint: Paint;
}

export interface Picture {
  bounds: Bounds;
  paths: readonly PaintedPath[];
}

const PARENT_JOINTS: Partial<Record<JointName, JointName>> = {
  elbow: 'shoulder',
  wrist: 'elbow',
  hand: 'wrist',
  knee: 'hip',
  ankle: 'knee',
  ball: 'ankle',
  toe: 'ball',
};
const NO_MUSCLES: ExerciseMuscles = { primary: [], secondary: [] };
const BOUNDS_PHASES = [0, 0.125, 0.2, 0.25, 0.3, 0.375, 0.5];
const SCENE_MARGIN = 6;
const FLOOR_RADIUS = 1.2;
const UPPER_BODY_RADIUS = 14;
/** The thumbnail of an exercise for any other muscle is cropped to the upper body. */
const WHOLE_FIGURE_MUSCLES: readonly Muscle[] = [
  'abs',
  'obliques',
  'lowerBack',
  'quads',
  'hamstrings',
  'glutes',
  'adductors',
  'calves',
  'shins',
];

export function resolveAnchor(anchor: Anchor, skeleton: Skeleton, view: View): Point {
  if (!('joint' in anchor)) return anchor;
  const joints = skeleton[anchor.side];
  const point = projectVector(joints[anchor.joint], view);
  if (!anchor.isRotated) return translatePoint(point, ...anchor.offset);
  const parentJoint = PARENT_JOINTS[anchor.joint];
  const parent = projectVector(parentJoint ? joints[parentJoint] : skeleton.waist, view);
  return offsetPoint(point, getDirection(parent, point), ...anchor.offset);
}

function drawParts(parts: readonly Part[], skeleton: Skeleton, view: View): Shape[] {
  return parts.map(({ from, to, radius, hasSquareEnds, paint }) => ({
    ...outlineLine(
      resolveAnchor(from, skeleton, view),
      resolveAnchor(to, skeleton, view),
      radius,
      hasSquareEnds,
    ),
    paint,
  }));
}

function drawShapes(
  { view, equipment }: Illustration,
  pose: Pose,
  muscles: ExerciseMuscles,
): Shape[] {
  const skeleton = solveSkeleton(pose);
  const figure = drawFigure(skeleton, view, muscles);
  const drawLayer = (name: Part['layer']): Shape[] =>
    drawParts(
      equipment.filter(({ layer }) => layer === name),
      skeleton,
      view,
    );
  const middle =
    view === 'side' ? [drawLayer('middle'), figure.middle] : [figure.middle, drawLayer('middle')];
  return [drawLayer('back'), figure.back, ...middle, figure.front, drawLayer('front')].flat();
}

/** Returns the area that holds the floor and the whole animation. */
export function getSceneBounds(illustration: Illustration): Bounds {
  const shapes = BOUNDS_PHASES.flatMap((phase) =>
    drawShapes(illustration, getPoseAt(illustration, phase), NO_MUSCLES),
  );
  return { ...mergeBounds(shapes, SCENE_MARGIN), bottom: -SCENE_MARGIN };
}

export function drawScene(
  illustration: Illustration,
  pose: Pose,
  muscles: ExerciseMuscles,
  bounds: Bounds,
): Picture {
  const floor = outlineLine(
    [bounds.left + FLOOR_RADIUS, -FLOOR_RADIUS],
    [bounds.right - FLOOR_RADIUS, -FLOOR_RADIUS],
    FLOOR_RADIUS,
  );
  return {
    bounds,
    paths: [{ ...floor, paint: 'frame' }, ...drawShapes(illustration, pose, muscles)],
  };
}

/** Draws one pose in a square around the figure, merged into at most eight paths. */
export function drawThumbnail(
  { view, equipment }: Pick<Illustration, 'view' | 'equipment'>,
  pose: Pose,
  { primary }: ExerciseMuscles,
): Picture {
  const skeleton = solveSkeleton(pose);
  const { back, middle, front } = drawFigure(skeleton, view, { primary, secondary: [] });
  const parts = drawParts(equipment, skeleton, view);
  const trunk = [...back, ...middle];
  const mergeShapes = (shapes: Shape[], paint: Paint, ...otherPaints: Paint[]): PaintedPath => ({
    paint,
    path: shapes
      .filter((shape) => shape.paint === paint || otherPaints.includes(shape.paint))
      .map(({ path }) => path)
      .join(''),
  });
  const paths = [
    mergeShapes(parts, 'pad', 'frame'),
    mergeShapes(trunk, 'farBody'),
    mergeShapes(trunk, 'body'),
    mergeShapes(trunk, 'primary'),
    mergeShapes(front, 'body'),
    mergeShapes(front, 'primary'),
    mergeShapes(parts, 'plate'),
    mergeShapes(parts, 'load', 'cable'),
  ];
  const heldParts = equipment.filter(({ layer, from }) => layer === 'front' && 'joint' in from);
  const upperBody = outlineLine(
    projectVector(skeleton.pelvis.origin, view),
    projectVector(skeleton.head.origin, view),
    UPPER_BODY_RADIUS,
  );
  const body =
    primary.some((muscle) => WHOLE_FIGURE_MUSCLES.includes(muscle)) || primary.length === 0
      ? trunk
      : [upperBody];
  const { left, right, bottom, top } = mergeBounds(
    [...body, ...front, ...drawParts(heldParts, skeleton, view)],
    SCENE_MARGIN,
  );
  const halfSize = Math.max(right - left, top - bottom) / 2;
  const [x, y] = [(left + right) / 2, (bottom + top) / 2];
  return {
    bounds: { left: x - halfSize, right: x + halfSize, bottom: y - halfSize, top: y + halfSize },
    paths: paths.filter(({ path }) => path !== ''),
  };
}

export function formatViewBox({ left, right, bottom, top }: Bounds): string {
  return [left, -top, right - left, top - bottom].map(convertToPathUnits).join(' ');
}
