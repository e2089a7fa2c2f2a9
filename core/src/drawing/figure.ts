import type { ExerciseMuscles } from '../guides/muscles';
import type { Muscle } from '../models/exercises';
import {
  HEAD_SHAPES,
  SEGMENT_SHAPES,
  type CrossSection,
  type LimbSegment,
  type SegmentShape,
} from './anatomy';
import type { EquipmentPaint, Side, View } from './illustration';
import { outlineCurve, outlineLine, type Outline } from './outlines';
import { getDepth, projectVector } from './projection';
import { BONE_LENGTHS, SPINE_LENGTH, type Frame, type Skeleton } from './skeleton';
import {
  addScaled,
  getDirection,
  getDistance,
  getDotProduct,
  offsetPoint,
  translatePoint,
  type Point,
  type Vector,
} from './vectors';

export type Paint = EquipmentPaint | 'body' | 'farBody' | 'hair' | keyof ExerciseMuscles;

export interface Shape extends Outline {
  paint: Paint;
}

/** The figure in drawing order; equipment goes between the layers. */
export interface FigureLayers {
  back: Shape[];
  middle: Shape[];
  front: Shape[];
}

interface Figure {
  skeleton: Skeleton;
  view: View;
  muscles: ExerciseMuscles;
}

const HALF_TRUNK_DEPTH = 10;
/** How far behind the chest a limb must be for the trunk to cover it. */
const OCCLUSION_DEPTH = 14;

function findMusclePaint(
  { primary, secondary }: ExerciseMuscles,
  muscle: Muscle,
): Paint | undefined {
  if (primary.includes(muscle)) return 'primary';
  return secondary.includes(muscle) ? 'secondary' : undefined;
}

function drawSegment(
  { sections, patches }: SegmentShape,
  muscles: ExerciseMuscles,
  locatePoint: (distance: number, across: number) => Point,
): Shape[] {
  const traceEdge = (range: readonly CrossSection[], ratio: number): Point[] =>
    range.map(([distance, front, back]) =>
      locatePoint(distance, ratio * (ratio > 0 ? front : back)),
    );
  const outlineBand = (range: readonly CrossSection[], from: number, to: number): Outline =>
    outlineCurve([...traceEdge(range, to), ...traceEdge(range, from).reverse()]);
  const drawPatches = (paint: keyof ExerciseMuscles): Shape[] =>
    patches
      .filter(([muscle]) => muscles[paint].includes(muscle))
      .map(([, firstIndex, lastIndex, from, to]) => ({
        ...outlineBand(sections.slice(firstIndex, lastIndex + 1), from, to),
        paint,
      }));
  return [
    { ...outlineBand(sections, -1, 1), paint: 'body' },
    ...drawPatches('secondary'),
    ...drawPatches('primary'),
  ];
}

function drawBone(
  { view, muscles }: Figure,
  side: Side,
  segment: LimbSegment,
  from: Vector,
  to: Vector,
): Shape[] {
  const [start, end] = [projectVector(from, view), projectVector(to, view)];
  const axis = getDirection(start, end);
  const length = BONE_LENGTHS[segment];
  const scale = getDistance(start, end) / length;
  const acrossSign = view !== 'side' && side === 'far' ? -1 : 1;
  return drawSegment(SEGMENT_SHAPES[view][segment], muscles, (distance, across) => {
    // Only the part between the joints is foreshortened, so that the ends stay round.
    const inner = Math.max(0, Math.min(distance, length));
    return offsetPoint(start, axis, inner * scale + distance - inner, across * acrossSign);
  });
}

function drawArm(figure: Figure, side: Side): Shape[] {
  const { shoulder, elbow, wrist, hand } = figure.skeleton[side];
  const palm = addScaled(hand, addScaled(wrist, hand, -1), 0.5);
  return [
    ...drawBone(figure, side, 'upperArm', shoulder, elbow),
    ...drawBone(figure, side, 'forearm', elbow, wrist),
    {
      ...outlineLine(projectVector(palm, figure.view), projectVector(hand, figure.view), 4),
      paint: 'body',
    },
  ];
}

function outlineFoot({ skeleton, view }: Figure, side: Side): Outline {
  const joints = skeleton[side];
  const ankle = projectVector(joints.ankle, view);
  const ball = projectVector(joints.ball, view);
  if (view !== 'side') {
    return outlineLine(
      translatePoint(ankle, 0, -2),
      translatePoint(ball, side === 'near' ? 5 : -5, 3.8),
      3.8,
    );
  }
  const toe = projectVector(joints.toe, view);
  const [instep, toeAxis] = [getDirection(ankle, ball), getDirection(ball, toe)];
  return outlineCurve([
    offsetPoint(ankle, instep, -4.5, 1),
    offsetPoint(ankle, instep, 1.5, 4.5),
    offsetPoint(ankle, instep, 7, 2.5),
    offsetPoint(toe, toeAxis, 1, 4),
    offsetPoint(toe, toeAxis, 1, 0),
    offsetPoint(ball, toeAxis, -1, 0),
    offsetPoint(ankle, instep, 3, -6.4),
    offsetPoint(ankle, instep, -3, -9.5),
  ]);
}

function drawLeg(figure: Figure, side: Side): Shape[] {
  const { hip, knee, ankle } = figure.skeleton[side];
  return [
    { ...outlineFoot(figure, side), paint: 'body' },
    ...drawBone(figure, side, 'shin', knee, ankle),
    ...drawBone(figure, side, 'thigh', hip, knee),
  ];
}

function drawTrunk({ skeleton, view, muscles }: Figure): Shape[] {
  const { pelvis, waist, chest, near } = skeleton;
  const shrug = getDotProduct(addScaled(near.shoulder, chest.origin, -1), chest.up);
  const getWidthAxis = ({ up, lateral }: Frame): Vector =>
    view === 'side' ? [up[1], -up[0], 0] : lateral;
  return drawSegment(SEGMENT_SHAPES[view].trunk, muscles, (distance, across) => {
    const fromWaist = distance - BONE_LENGTHS.lowerSpine;
    const frame = fromWaist > 0 ? chest : pelvis;
    const center = addScaled(
      waist,
      frame.up,
      fromWaist + (distance >= SPINE_LENGTH ? shrug * 0.7 : 0),
    );
    // The waist bisects the bend.
    const otherFrame = fromWaist === 0 ? chest : frame;
    const axis = addScaled(getWidthAxis(frame), getWidthAxis(otherFrame), 1);
    const edge = projectVector(addScaled(center, axis, across / 2), view);
    if (view === 'side') return edge;
    // A trunk that leans towards the viewer shows its depth in place of its length.
    return translatePoint(
      edge,
      0,
      frame.up[0] ** 2 * HALF_TRUNK_DEPTH * ((2 * distance) / SPINE_LENGTH - 1),
    );
  });
}

function drawHeadAndTrunk(figure: Figure): Shape[] {
  const { skeleton, view, muscles } = figure;
  const center = projectVector(skeleton.head.origin, view);
  const [x, y] = projectVector(skeleton.head[view === 'side' ? 'forward' : 'lateral'], view);
  const outlineHead = (points: readonly Point[]): Outline =>
    outlineCurve(points.map(([up, forward]) => offsetPoint(center, [x, y], forward, up)));
  return [
    {
      ...outlineLine(projectVector(skeleton.chest.origin, view), center, 4.6),
      paint: findMusclePaint(muscles, 'neck') ?? 'body',
    },
    ...drawTrunk(figure),
    { ...outlineHead(HEAD_SHAPES[view].head), paint: 'body' },
    { ...outlineHead(HEAD_SHAPES[view].hair), paint: 'hair' },
  ];
}

function drawFromSide(figure: Figure): FigureLayers {
  const { near, far } = figure.skeleton;
  const isVisible = (joint: keyof typeof near): boolean =>
    getDistance(projectVector(near[joint], 'side'), projectVector(far[joint], 'side')) > 0.1;
  const plainFigure = { ...figure, muscles: { primary: [], secondary: [] } };
  const farShapes = [
    ...(isVisible('elbow') || isVisible('hand') ? drawArm(plainFigure, 'far') : []),
    ...(isVisible('knee') || isVisible('toe') ? drawLeg(plainFigure, 'far') : []),
  ];
  return {
    back: farShapes.map((shape) => ({ ...shape, paint: 'farBody' })),
    middle: [...drawHeadAndTrunk(figure), ...drawLeg(figure, 'near')],
    front: drawArm(figure, 'near'),
  };
}

export function drawFigure(skeleton: Skeleton, view: View, muscles: ExerciseMuscles): FigureLayers {
  const figure = { skeleton, view, muscles };
  if (view === 'side') return drawFromSide(figure);
  const legs = [...drawLeg(figure, 'far'), ...drawLeg(figure, 'near')];
  const areLegsBehind =
    getDepth(skeleton.near.knee, view) < getDepth(skeleton.chest.origin, view) - OCCLUSION_DEPTH;
  return {
    back: areLegsBehind ? legs : [],
    middle: [...drawHeadAndTrunk(figure), ...(areLegsBehind ? [] : legs)],
    front: [...drawArm(figure, 'far'), ...drawArm(figure, 'near')],
  };
}
