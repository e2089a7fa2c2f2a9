import type { Muscle } from '../models/exercises';
import type { View } from './illustration';
import type { Point } from './vectors';

/** Seen from the front or the back, a limb's `front` is its outer edge. */
export type CrossSection = readonly [distance: number, front: number, back: number];

/** A muscle covers a range of cross-sections, and of the width from -1 (back) to 1 (front). */
export type MusclePatch = readonly [
  muscle: Muscle,
  firstIndex: number,
  lastIndex: number,
  from: number,
  to: number,
];

export interface SegmentShape {
  sections: readonly CrossSection[];
  patches: readonly MusclePatch[];
}

export type LimbSegment = 'upperArm' | 'forearm' | 'thigh' | 'shin';

const UPPER_ARM: CrossSection[] = [
  [-7, 3, 3],
  [-3, 6.8, 6.8],
  [5, 6.8, 6.8],
  [12, 5.6, 6],
  [19, 6.2, 5.6],
  [27, 4.3, 4.3],
  [31, 4, 4],
  [34, 1.8, 1.8],
];
const FOREARM: SegmentShape = {
  sections: [
    [-4, 1.8, 1.8],
    [-1, 4.2, 4.2],
    [7, 4.9, 4.7],
    [17, 3.4, 3.3],
    [25, 2.7, 2.7],
    [28, 1.4, 1.4],
  ],
  patches: [['forearms', 0, 4, -1, 1]],
};
const THIGH: CrossSection[] = [
  [-10, 4, 5],
  [-4, 9, 10.5],
  [8, 10, 10.5],
  [22, 9.2, 8.6],
  [35, 6.9, 6.4],
  [44, 6, 5.8],
  [49, 2.5, 2.5],
];
const FRONTAL_THIGH: CrossSection[] = [
  [-8, 4, 3],
  [-3, 8.4, 7.5],
  [8, 9.2, 8.8],
  [22, 8.6, 8],
  [35, 6.6, 6.4],
  [44, 5.8, 5.8],
  [49, 2.5, 2.5],
];
const SHIN: CrossSection[] = [
  [-6, 2.5, 2.5],
  [-1, 5.6, 5.6],
  [11, 5.6, 7.8],
  [21, 4.8, 6.2],
  [33, 3.5, 3.6],
  [42, 3.4, 3.4],
  [45, 1.5, 1.5],
];
const SIDE_TRUNK: CrossSection[] = [
  [-10, 4, 6],
  [-3, 9.5, 12],
  [10, 10, 11],
  [22, 9.5, 8.5],
  [31, 11, 10.5],
  [41, 13.5, 12],
  [50, 10, 10.5],
  [56, 3, 5.5],
];
const FRONTAL_TRUNK: CrossSection[] = [
  [-9, 6, 6],
  [-3, 17, 17],
  [10, 15.5, 15.5],
  [22, 13, 13],
  [31, 15.5, 15.5],
  [41, 18.5, 18.5],
  [53, 20, 20],
  [58, 5, 5],
];

function mirrorPatches(...patches: MusclePatch[]): MusclePatch[] {
  return patches.flatMap((patch): MusclePatch[] => [
    patch,
    [patch[0], patch[1], patch[2], -patch[4], -patch[3]],
  ]);
}

export const SEGMENT_SHAPES: Record<View, Record<LimbSegment | 'trunk', SegmentShape>> = {
  side: {
    trunk: {
      sections: SIDE_TRUNK,
      patches: [
        ['glutes', 0, 2, -1, 0.1],
        ['lowerBack', 1, 4, -1, -0.15],
        ['back', 3, 6, -1, 0.1],
        ['traps', 5, 7, -1, 0.1],
        ['obliques', 1, 4, -0.3, 0.5],
        ['abs', 1, 4, 0, 1],
        ['chest', 4, 7, -0.1, 1],
      ],
    },
    upperArm: {
      sections: UPPER_ARM,
      patches: [
        ['biceps', 2, 6, -0.3, 1],
        ['triceps', 2, 6, -1, 0.3],
        ['shoulders', 0, 3, -1, 1],
      ],
    },
    forearm: FOREARM,
    thigh: {
      sections: THIGH,
      patches: [
        ['glutes', 0, 2, -1, 0.4],
        ['hamstrings', 2, 5, -1, 0.25],
        ['quads', 2, 5, -0.3, 1],
      ],
    },
    shin: {
      sections: SHIN,
      patches: [
        ['calves', 1, 4, -1, 0.4],
        ['shins', 1, 4, -0.1, 1],
      ],
    },
  },
  front: {
    trunk: {
      sections: FRONTAL_TRUNK,
      patches: [
        ['abs', 1, 4, -0.45, 0.45],
        ...mirrorPatches(
          ['back', 3, 5, 0.6, 1],
          ['obliques', 1, 4, 0.45, 1],
          ['traps', 6, 7, 0.15, 1],
          ['chest', 4, 6, 0.03, 0.95],
        ),
      ],
    },
    upperArm: {
      sections: UPPER_ARM,
      patches: [
        ['triceps', 2, 6, 0.2, 1],
        ['biceps', 2, 6, -0.8, 0.8],
        ['shoulders', 0, 3, -1, 1],
      ],
    },
    forearm: FOREARM,
    thigh: {
      sections: FRONTAL_THIGH,
      patches: [
        ['glutes', 0, 3, 0.1, 1],
        ['quads', 2, 5, -0.5, 0.9],
        ['adductors', 1, 4, -1, 0],
      ],
    },
    shin: {
      sections: SHIN,
      patches: [
        ['calves', 1, 4, -1, -0.1],
        ['shins', 1, 4, 0, 1],
      ],
    },
  },
  back: {
    // A supine figure is seen from its head in this view, with the chest on top.
    trunk: {
      sections: FRONTAL_TRUNK,
      patches: [
        ['lowerBack', 1, 3, -0.4, 0.4],
        ...mirrorPatches(
          ['obliques', 1, 3, 0.5, 1],
          ['back', 2, 6, 0.08, 1],
          ['chest', 5, 7, 0.05, 1],
        ),
        ['traps', 5, 7, -0.8, 0.8],
      ],
    },
    upperArm: {
      sections: UPPER_ARM,
      patches: [
        ['biceps', 2, 6, 0.2, 1],
        ['triceps', 2, 6, -0.9, 0.9],
        ['shoulders', 0, 3, -1, 1],
      ],
    },
    forearm: FOREARM,
    thigh: {
      sections: FRONTAL_THIGH,
      patches: [
        ['hamstrings', 2, 5, -0.8, 0.8],
        ['glutes', 0, 2, -1, 1],
      ],
    },
    shin: { sections: SHIN, patches: [['calves', 1, 4, -1, 1]] },
  },
};

/** Control points as [up, forward] from the centre of the head. The hair shows where it faces. */
const FRONTAL_HEAD: Point[] = [
  [12, -4.5],
  [12, 4.5],
  [6, 10],
  [-4, 9.5],
  [-12, 4],
  [-12, -4],
  [-4, -9.5],
  [6, -10],
];
export const HEAD_SHAPES: Record<View, { head: readonly Point[]; hair: readonly Point[] }> = {
  side: {
    head: [
      [12, -5],
      [12, 5],
      [6, 10.5],
      [-3, 11.5],
      [-12.5, 9],
      [-10, -2],
      [-4, -10.5],
      [6, -11],
    ],
    hair: [
      [12, -5],
      [12, 5],
      [7, 10],
      [5, 8],
      [5, 0],
      [-3, -2],
      [-7, -7],
      [-3, -10.6],
      [6, -11],
    ],
  },
  front: {
    head: FRONTAL_HEAD,
    hair: [
      [12, -4.5],
      [12, 4.5],
      [6, 10],
      [0, 9.7],
      [6, 6],
      [6, -6],
      [0, -9.7],
      [6, -10],
    ],
  },
  back: {
    head: FRONTAL_HEAD,
    hair: [
      [12, -4.5],
      [12, 4.5],
      [6, 10],
      [-3, 9.6],
      [-8, 4],
      [-8, -4],
      [-3, -9.6],
      [6, -10],
    ],
  },
};
