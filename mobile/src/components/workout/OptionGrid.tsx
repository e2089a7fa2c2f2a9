import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { Row, Text, Touchable, type ChipOption } from '../ui';
import { MAX_TABLE_FONT_SCALE } from './setTableLayout';

interface OptionGridProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  columnCount: number;
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice on keys of equal size, which are easier to hit between sets than chips. */
export function OptionGrid<Value extends string | number | null>({
  label,
  options,
  columnCount,
  value,
  onChange,
}: OptionGridProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} wrap style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View
            key={option.label}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[layoutStyles.centered, styles.option, isSelected && styles.selected]}
            >
              <Text
                variant="captionBold"
                color={isSelected ? 'accent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const CELL_PADDING = spacing.xs / 2;

const useStyles = defineStyles((colors) => ({
  grid: { margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: { minHeight: sizes.touchTarget, borderRadius: radii.sm, backgroundColor: colors.raised },
  selected: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
