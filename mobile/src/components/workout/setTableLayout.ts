import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';

interface SetTableLayout {
  /** Long values take a smaller size sooner. */
  isCompact: boolean;
  screenPadding: number;
}

const REGULAR_LAYOUT: SetTableLayout = { isCompact: false, screenPadding: spacing.sm };
const COMPACT_LAYOUT: SetTableLayout = { isCompact: true, screenPadding: spacing.xs };
const MIN_REGULAR_WIDTH = 360;

export function getSetTableLayout(windowWidth: number): SetTableLayout {
  return windowWidth < MIN_REGULAR_WIDTH ? COMPACT_LAYOUT : REGULAR_LAYOUT;
}

export const SetTableLayoutContext = createContext(REGULAR_LAYOUT);

/** The width of each value relative to a step button, so that the buttons grow with the screen. */
export const valueStyles = StyleSheet.create({
  weightKg: { flex: 1.6 },
  durationSec: { flex: 1.6 },
  distanceM: { flex: 1.6 },
  reps: { flex: 1 },
});

/** The fixed columns cannot grow with the text. */
export const MAX_TABLE_FONT_SCALE = 1.15;

/** Shared by the column headers and the rows. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  setNumber: { width: 26 },
  lastTime: { width: 48 },
  weightKg: { flex: 2 + valueStyles.weightKg.flex, minWidth: 0 },
  durationSec: { flex: 2 + valueStyles.durationSec.flex, minWidth: 0 },
  distanceM: { flex: 2 + valueStyles.distanceM.flex, minWidth: 0 },
  reps: { flex: 2 + valueStyles.reps.flex, minWidth: 0 },
  checkbox: { width: sizes.touchTarget },
});
