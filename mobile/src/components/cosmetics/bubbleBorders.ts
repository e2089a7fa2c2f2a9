import { findCosmeticItem, type CosmeticItem } from '@rackmates/core/catalog/cosmetics';
import type { ViewStyle } from 'react-native';
import { radii } from '../../theme';
import { borderGradients, type GradientStops } from '../../theme/cosmeticColors';

export interface BubbleBorder {
  style?: ViewStyle;
  /** A second view around the bubble, for what a border style cannot draw. */
  frame?: { style: ViewStyle; gradient?: GradientStops };
  hasGlow?: true;
}

const FRAME_WIDTH = 4;
const FRAME_RADIUS = radii.lg + FRAME_WIDTH;

function createGradientBorder(gradient: GradientStops): BubbleBorder {
  return { frame: { gradient, style: { padding: FRAME_WIDTH, borderRadius: FRAME_RADIUS } } };
}

const BUBBLE_BORDERS: Record<CosmeticItem<'border'>['id'], BubbleBorder> = {
  'border-plain': {},
  'border-outline': { style: { borderWidth: 2 } },
  'border-stitched': { style: { borderWidth: 2, borderStyle: 'dashed' } },
  'border-knurled': { style: { borderWidth: 3, borderStyle: 'dotted' } },
  'border-box': { style: { borderWidth: 2, borderRadius: 3 } },
  'border-platform': {
    style: { borderBottomWidth: 5, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  },
  'border-collars': { style: { borderLeftWidth: 7, borderRightWidth: 7, borderRadius: 6 } },
  'border-blade': { style: { borderWidth: 2, borderTopLeftRadius: 0, borderBottomRightRadius: 0 } },
  'border-double': {
    style: { borderWidth: 1.5 },
    frame: { style: { borderWidth: 1.5, padding: FRAME_WIDTH - 1.5, borderRadius: FRAME_RADIUS } },
  },
  'border-neon': { style: { borderWidth: 2 }, hasGlow: true },
  'border-gilded': createGradientBorder(borderGradients.gilded),
  'border-prism': createGradientBorder(borderGradients.prism),
};

/** An id from a newer catalogue gets the starter border. */
export function getBubbleBorder(borderId: string): BubbleBorder {
  return BUBBLE_BORDERS[findCosmeticItem(borderId, 'border')?.id ?? 'border-plain'];
}
