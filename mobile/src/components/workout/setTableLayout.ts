import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';

const COMPACT_WINDOW_WIDTH = 375;

interface SetTableLayout {
  isCompact: boolean;
  screenPadding: number;
  cardPadding: number;
  stepButtonWidth: number;
}

const REGULAR_LAYOUT: SetTableLayout = {
  isCompact: false,
  screenPadding: spacing.md,
  cardPadding: spacing.sm,
  stepButtonWidth: 32,
};

const COMPACT_LAYOUT: SetTableLayout = {
  isCompact: true,
  screenPadding: spacing.xs,
  cardPadding: spacing.xs,
  stepButtonWidth: 26,
};

export function getSetTableLayout(windowWidth: number): SetTableLayout {
  return windowWidth < COMPACT_WINDOW_WIDTH ? COMPACT_LAYOUT : REGULAR_LAYOUT;
}

export const SetTableLayoutContext = createContext(REGULAR_LAYOUT);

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
