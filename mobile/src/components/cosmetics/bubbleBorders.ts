import { findCosmeticItem, type CosmeticItem } from '@rackmates/core/catalog/cosmetics';
import type { ViewStyle } from 'react-native';
import { radii } from '../../theme';
import {
  badgeColors,
  borderColors,
  borderGradients,
  getChatColor,
  type GradientStops,
} from '../../theme/cosmeticColors';
import { mixColors } from '../../theme/mixColors';

export interface BubbleBorder {
  /** A band around the bubble. */
  rim?: { gradient: GradientStops; width: number; isKnurled?: true };
  /** The bubble's corner radii, clockwise from the top left. */
  cornerRadii?: readonly [number, number, number, number];
  /** For the outermost view. A glow belongs here, because iOS clips the shadow of a gradient view. */
  wrapperStyle?: ViewStyle;
  /** Absolutely positioned in the outermost view. */
  ornaments?: ViewStyle[];
  sparkleColor?: string;
}

const { leather, wood, steel, gilded, prism } = borderGradients;
const SIDES = ['left', 'right'] as const;

function createGloss(tint: string): GradientStops {
  const shade = mixColors(tint, borderColors.shadow, 0.42);
  return [mixColors(tint, borderColors.highlight, 0.55), shade, tint, shade];
}

/** A line along the middle of a rim. */
function createInlay(rimWidth: number, borderWidth: number, borderColor: string): ViewStyle {
  const inset = (rimWidth - borderWidth) / 2;
  return {
    top: inset,
    right: inset,
    bottom: inset,
    left: inset,
    borderRadius: radii.lg + rimWidth - inset,
    borderWidth,
    borderColor,
  };
}

const RIVETS = ['top', 'bottom'].flatMap((edge) =>
  SIDES.map((side): ViewStyle => ({
    [edge]: 3.5,
    [side]: 3.5,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: leather[1],
  })),
);

const PLATFORM: ViewStyle[] = [
  {
    left: 0,
    right: 0,
    bottom: 0,
    height: 8,
    borderRadius: 4,
    backgroundColor: borderColors.rubber,
  },
  {
    left: '24%',
    right: '24%',
    bottom: 0,
    height: 8,
    backgroundColor: wood[0],
    borderBottomWidth: 3,
    borderColor: wood[3],
  },
];

const LOADED_SLEEVES = SIDES.flatMap((side): ViewStyle[] => [
  {
    [side]: 0,
    top: '50%',
    marginTop: -3,
    width: 18,
    height: 6,
    borderRadius: 2,
    backgroundColor: steel[1],
  },
  {
    [side]: 4,
    top: '50%',
    marginTop: -10,
    width: 5,
    height: 20,
    borderRadius: 2,
    backgroundColor: badgeColors.blue,
  },
  {
    [side]: 10,
    top: '50%',
    marginTop: -17,
    width: 7,
    height: 34,
    borderRadius: 3,
    backgroundColor: badgeColors.red,
  },
]);

/** `tint` is the bright form of the sender's chat colour. */
const BORDER_BUILDERS: Record<
  CosmeticItem<'border'>['id'],
  (tint: string) => BubbleBorder | undefined
> = {
  'border-plain': () => undefined,
  'border-outline': (tint) => ({ rim: { gradient: createGloss(tint), width: 4 } }),
  'border-stitched': () => ({
    rim: { gradient: leather, width: 7 },
    ornaments: [{ ...createInlay(7, 1, badgeColors.cream), borderStyle: 'dashed' }],
  }),
  'border-knurled': () => ({ rim: { gradient: steel, width: 6, isKnurled: true } }),
  'border-box': () => ({
    rim: { gradient: wood, width: 7 },
    cornerRadii: [5, 5, 5, 5],
    ornaments: RIVETS,
  }),
  'border-platform': () => ({
    cornerRadii: [radii.lg, radii.lg, 4, 4],
    wrapperStyle: { paddingHorizontal: 7, paddingBottom: 9 },
    ornaments: PLATFORM,
  }),
  'border-collars': () => ({
    cornerRadii: [radii.sm, radii.sm, radii.sm, radii.sm],
    wrapperStyle: { paddingHorizontal: 18 },
    ornaments: LOADED_SLEEVES,
  }),
  'border-blade': () => ({
    rim: { gradient: steel, width: 4 },
    cornerRadii: [0, radii.xl, 0, radii.xl],
    sparkleColor: badgeColors.blue,
  }),
  'border-double': (tint) => ({
    rim: { gradient: createGloss(tint), width: 8 },
    ornaments: [createInlay(8, 2, badgeColors.cream)],
  }),
  'border-neon': (tint) => ({
    rim: {
      gradient: [borderColors.highlight, mixColors(tint, borderColors.highlight, 0.6)],
      width: 2.5,
    },
    wrapperStyle: { boxShadow: `0 0 2px 2px ${tint}, 0 0 12px 3px ${tint}` },
  }),
  'border-gilded': () => ({
    rim: { gradient: gilded, width: 5 },
    wrapperStyle: { boxShadow: `0 0 10px ${gilded[1]}` },
    sparkleColor: badgeColors.gold,
  }),
  'border-prism': () => ({
    rim: { gradient: prism, width: 5 },
    wrapperStyle: { boxShadow: `-2px -1px 8px ${prism[0]}, 2px 1px 8px ${prism[3]}` },
    sparkleColor: badgeColors.cream,
  }),
};

/** Returns `undefined` for the starter border, and for an id from a newer catalogue. */
export function buildBubbleBorder(borderId: string, colorId: string): BubbleBorder | undefined {
  const border = findCosmeticItem(borderId, 'border');
  return border && BORDER_BUILDERS[border.id](getChatColor(colorId, 'dark').accent);
}

/** Returns the radii of a view whose edge is `offset` outside the bubble's. */
export function getCornerStyle(border: BubbleBorder | undefined, offset = 0): ViewStyle {
  const getRadius = (index: number): number => (border?.cornerRadii?.[index] ?? radii.lg) + offset;
  return {
    borderTopLeftRadius: getRadius(0),
    borderTopRightRadius: getRadius(1),
    borderBottomRightRadius: getRadius(2),
    borderBottomLeftRadius: getRadius(3),
  };
}
