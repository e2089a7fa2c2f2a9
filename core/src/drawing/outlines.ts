import { getDirection, offsetPoint, type Point } from './vectors';

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** A closed SVG path, with y negated. All are wound alike, so concatenated paths fill their union. */
export interface Outline {
  path: string;
  bounds: Bounds;
}

/** Paths are in whole millimetres, since integers are cheaper than fractions to format and parse. */
export const convertToPathUnits = (centimetres: number): number => Math.round(centimetres * 10);
const formatPoint = (point: Point): string =>
  `${convertToPathUnits(point[0])} ${convertToPathUnits(-point[1])}`;

function getBounds(points: readonly Point[], margin = 0): Bounds {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  return {
    left: Math.min(...xValues) - margin,
    right: Math.max(...xValues) + margin,
    bottom: Math.min(...yValues) - margin,
    top: Math.max(...yValues) + margin,
  };
}

export function mergeBounds(outlines: readonly Outline[], margin: number): Bounds {
  return getBounds(
    outlines.flatMap(({ bounds }): Point[] => [
      [bounds.left, bounds.bottom],
      [bounds.right, bounds.top],
    ]),
    margin,
  );
}

function listEdges(points: readonly Point[]): [Point, Point][] {
  return points.map((point, index) => [point, points[(index + 1) % points.length] ?? point]);
}

/** A smooth curve that has `points` as its control points. */
export function outlineCurve(points: readonly Point[]): Outline {
  const signedArea = listEdges(points).reduce(
    (sum, [from, to]) => sum + from[0] * to[1] - to[0] * from[1],
    0,
  );
  let end = '';
  let curves = '';
  for (const [from, to] of listEdges(signedArea > 0 ? [...points].reverse() : points)) {
    end = formatPoint([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]);
    curves += `Q${formatPoint(from)} ${end}`;
  }
  return { path: `M${end}${curves}Z`, bounds: getBounds(points) };
}

export function outlineLine(
  from: Point,
  to: Point,
  radius: number,
  hasSquareEnds = false,
): Outline {
  const axis = getDirection(from, to);
  const corners = [
    offsetPoint(from, axis, 0, radius),
    offsetPoint(to, axis, 0, radius),
    offsetPoint(to, axis, 0, -radius),
    offsetPoint(from, axis, 0, -radius),
  ];
  const [first, second, third, fourth] = corners.map(formatPoint);
  // SVG scales up a radius that is too small, which gives an exact semicircle despite rounding.
  const cap = hasSquareEnds ? 'L' : 'A5 5 0 0 1 ';
  return {
    path: `M${first}L${second}${cap}${third}L${fourth}${cap}${first}Z`,
    bounds: hasSquareEnds ? getBounds(corners) : getBounds([from, to], radius),
  };
}
