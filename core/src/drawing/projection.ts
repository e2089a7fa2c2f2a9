import type { View } from './illustration';
import type { Point, Vector } from './vectors';

/** From the front and from the back, the near side is on the right. */
export function projectVector(vector: Vector, view: View): Point {
  return [view === 'side' ? vector[0] : vector[2], vector[1]];
}

/** Greater is nearer to the viewer. */
export function getDepth(vector: Vector, view: View): number {
  if (view === 'side') return vector[2];
  return view === 'front' ? vector[0] : -vector[0];
}
