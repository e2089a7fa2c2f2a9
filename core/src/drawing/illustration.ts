import type { Point, Vector } from './vectors';

/** The point at `radius` from `origin` on `bearing`, so that it can move on a line or an arc. */
export interface ArcPoint {
  origin: Point;
  radius: number;
  bearing: number;
}

export interface Trunk {
  /** The joint that is at `point`. */
  joint: 'hip' | 'shoulder';
  point: ArcPoint;
  /** Degrees forward from upright; -90 is supine. */
  lean: number;
}

/**
 * Every kind but `swing` is a contact constraint that inverse kinematics solves. `z` is measured
 * outward from the midline, and `pole` is the direction in which the elbow or knee bends.
 */
export type Limb =
  | { kind: 'swing'; angles: Point; spreads: Point }
  | { kind: 'reach'; point: ArcPoint; z?: number; pole?: Vector }
  | { kind: 'hold'; offset: Vector; pole: Vector }
  | { kind: 'hang'; x: number; z: number }
  | PlantedFoot;

export interface PlantedFoot {
  kind: 'plant';
  ball: Point;
  /** Degrees by which the heel is raised. */
  pitch: number;
  z: number;
  pole?: Vector;
}

/** Angles are in degrees. The poses of an illustration use the same kind for the same limb. */
export interface Pose {
  trunk: Trunk;
  arm: Limb;
  leg: Limb;
  /** The far limbs mirror the near ones unless they are given. */
  farArm?: Limb;
  farLeg?: Limb;
  /** Forward and sideways flexion at the waist. */
  curl?: number;
  sideCurl?: number;
  /** Sideways rotation of the whole trunk. */
  tilt?: number;
  /** Rotation of the shoulders about the spine. */
  twist?: number;
  /** Centimetres by which the shoulders are raised. */
  shrug?: number;
  neckFlexion?: number;
  wristFlexion?: number;
  /** The pitch of a foot that is not planted; by default it follows the shin. */
  footPitch?: number;
}

export type JointName =
  'shoulder' | 'elbow' | 'wrist' | 'hand' | 'hip' | 'knee' | 'ankle' | 'ball' | 'toe';
export type Side = 'near' | 'far';

/** A point that moves with a joint. */
export interface JointAnchor {
  joint: JointName;
  side: Side;
  offset: Point;
  /** Whether `offset` is along and across the bone that ends in the joint, instead of x and y. */
  isRotated: boolean;
}
export type Anchor = Point | JointAnchor;

export type EquipmentPaint = 'frame' | 'pad' | 'cable' | 'load' | 'plate';

/** The one equipment primitive: a line of width 2 × `radius` in the picture's plane, or a disc. */
export interface Part {
  from: Anchor;
  to: Anchor;
  radius: number;
  paint: EquipmentPaint;
  /** `middle` is over the far limbs from the side, and under only the arms in the other views. */
  layer: 'back' | 'middle' | 'front';
  hasSquareEnds?: boolean;
  /** The hands that must stay on this part. */
  grippedBy?: readonly Side[];
}

export type View = 'side' | 'front' | 'back';

export interface Illustration {
  view: View;
  /** Two or three, in the order of a repetition. */
  poses: readonly Pose[];
  equipment: readonly Part[];
  /** The pose that identifies the exercise best. */
  thumbnailIndex: number;
  /** Whether the poses repeat with the sides exchanged, as in a stride, instead of in reverse. */
  isAlternating: boolean;
}
