import { createContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

/** The fixed columns cannot grow with the text. */
export const MAX_TABLE_FONT_SCALE = 1.15;

/** With the gap below it. Wrapped last-time text makes a row taller. */
export const MIN_SET_ROW_HEIGHT = 52;

export const SET_ROW_PADDING = 2;
const COLUMN_GAP = 2;

interface ColumnWidths {
  screenPadding: number;
  label: number;
  stepButton: number;
}

function createSetTableLayout(widths: ColumnWidths, isCompact: boolean) {
  const createFieldStyle = (flexGrow: number): ViewStyle => ({
    flexGrow,
    flexBasis: 0,
    minWidth: 0,
  });
  return {
    /** Long values take a smaller size sooner. */
    isCompact,
    /** Shared by the column headers and the rows. */
    columnStyles: StyleSheet.create({
      table: { paddingTop: spacing.xs, paddingHorizontal: widths.screenPadding },
      label: {
        width: widths.label,
        marginRight: COLUMN_GAP,
        paddingLeft: widths.screenPadding - 2,
      },
      weightKg: createFieldStyle(1.6),
      durationSec: createFieldStyle(1.6),
      distanceM: createFieldStyle(1.6),
      reps: createFieldStyle(1),
      decreaseButton: { width: widths.stepButton },
      increaseButton: { width: widths.stepButton, marginRight: COLUMN_GAP },
      /** Spans a value and both of its buttons. */
      fieldHeader: { flexBasis: 2 * widths.stepButton, marginRight: COLUMN_GAP },
    }),
  };
}

type SetTableLayout = ReturnType<typeof createSetTableLayout>;

const WIDE_LAYOUT = createSetTableLayout({ screenPadding: 8, label: 68, stepButton: 36 }, false);
const MEDIUM_LAYOUT = createSetTableLayout({ screenPadding: 8, label: 64, stepButton: 30 }, false);
const COMPACT_LAYOUT = createSetTableLayout({ screenPadding: 4, label: 58, stepButton: 26 }, true);
const MIN_WIDE_WIDTH = 390;
const MIN_MEDIUM_WIDTH = 360;

export function getSetTableLayout(windowWidth: number): SetTableLayout {
  if (windowWidth >= MIN_WIDE_WIDTH) return WIDE_LAYOUT;
  return windowWidth >= MIN_MEDIUM_WIDTH ? MEDIUM_LAYOUT : COMPACT_LAYOUT;
}

export const SetTableLayoutContext = createContext(WIDE_LAYOUT);
