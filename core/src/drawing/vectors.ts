/** Centimetres; y is up from the floor. */
export type Point = readonly [x: number, y: number];
/** x is the direction that a standing figure faces, and z points to its near side. */
export type Vector = readonly [x: number, y: number, z: number];

const RADIANS_PER_DEGREE = Math.PI / 180;

export const sin = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE);
export const cos = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE);
export const acos = (ratio: number): number => Math.acos(ratio) / RADIANS_PER_DEGREE;

/** Degrees clockwise from straight up. */
export function getBearing(from: Point | Vector, to: Point | Vector): number {
  return Math.atan2(to[0] - from[0], to[1] - from[1]) / RADIANS_PER_DEGREE;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns a unit vector; straight down if the points coincide. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to);
  return distance < 1e-6 ? [0, -1] : [(to[0] - from[0]) / distance, (to[1] - from[1]) / distance];
}

/** Moves `origin` along the unit vector `axis`, and `across` it anticlockwise. */
export function offsetPoint(origin: Point, axis: Point, along: number, across = 0): Point {
  return [
    origin[0] + axis[0] * along - axis[1] * across,
    origin[1] + axis[1] * along + axis[0] * across,
  ];
}

export function translatePoint(origin: Point, x: number, y: number): Point {
  return [origin[0] + x, origin[1] + y];
}

export function addScaled(origin: Vector, vector: Vector, scale: number): Vector {
  return [
    origin[0] + vector[0] * scale,
    origin[1] + vector[1] * scale,
    origin[2] + vector[2] * scale,
  ];
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function normalizeVector(vector: Vector): Vector {
  return addScaled([0, 0, 0], vector, 1 / Math.hypot(...vector));
}
