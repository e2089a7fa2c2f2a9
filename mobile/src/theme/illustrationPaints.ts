import type { Paint } from '@rackmates/core/drawing/figure';
import { palettes, type Scheme } from './palettes';

interface PaintStyle {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  /** Millimetres of the scene. */
  strokeWidth?: number;
}

type FigureColors = Record<
  'body' | 'farBody' | 'hair' | 'primary' | 'secondary' | 'frame' | 'pad',
  string
>;

function createPaints(scheme: Scheme, colors: FigureColors): Record<Paint, PaintStyle> {
  const { screen, info } = palettes[scheme];
  return {
    // An outline in the background's colour separates overlapping limbs.
    body: { fill: colors.body, stroke: screen, strokeWidth: 9 },
    farBody: { fill: colors.farBody },
    hair: { fill: colors.hair },
    primary: { fill: colors.primary },
    secondary: { fill: colors.secondary },
    frame: { fill: colors.frame },
    pad: { fill: colors.pad },
    cable: { fill: info },
    load: { fill: info },
    plate: { fill: info, fillOpacity: 0.25, stroke: info, strokeWidth: 24 },
  };
}

/** SVG attributes for exercise illustrations, which are drawn on the palette's `screen` colour. */
export const illustrationPaints: Record<Scheme, Record<Paint, PaintStyle>> = {
  dark: createPaints('dark', {
    body: '#D5DBDF',
    farBody: '#8E9BA4',
    hair: '#9AA6AF',
    primary: palettes.dark.accent,
    secondary: '#EDCB9F',
    frame: '#45535E',
    pad: '#657480',
  }),
  light: createPaints('light', {
    body: '#5C6B77',
    farBody: '#97A3AC',
    hair: '#2B363F',
    primary: '#F58A1F',
    secondary: '#BC9468',
    frame: '#CFCCC4',
    pad: '#AAA9A4',
  }),
};
