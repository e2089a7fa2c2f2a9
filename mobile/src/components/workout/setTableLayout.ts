import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';

interface SetTableLayout {
  /** Long values take a smaller size sooner. */
  isCompact: boolean;
  screenPadding: number;
  cardPadding: number;
  stepButtonWidth: number;
}

const LAYOUTS = {
  wide: {
    isCompact: false,
    screenPadding: spacing.md,
    cardPadding: spacing.sm,
    stepButtonWidth: 32,
  },
  medium: {
    isCompact: false,
    screenPadding: spacing.sm,
    cardPadding: spacing.xs,
    stepButtonWidth: 28,
  },
  narrow: {
    isCompact: true,
    screenPadding: spacing.xs,
    cardPadding: spacing.xs,
    stepButtonWidth: 24,
  },
} satisfies Record<string, SetTableLayout>;

export function getSetTableLayout(windowWidth: number): SetTableLayout {
  if (windowWidth < 360) return LAYOUTS.narrow;
  return windowWidth < 390 ? LAYOUTS.medium : LAYOUTS.wide;
}

export const SetTableLayoutContext = createContext<SetTableLayout>(LAYOUTS.wide);

/** The fixed columns cannot grow with the text. */
export const MAX_TABLE_FONT_SCALE = 1.15;

/** Shared by the column headers and the rows. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  setNumber: { width: 26 },
  lastTime: { width: 48 },
  weightKg: { flex: 5.6, minWidth: 0 },
  durationSec: { flex: 5.6, minWidth: 0 },
  reps: { flex: 4.4, minWidth: 0 },
  checkbox: { width: sizes.touchTarget },
});
