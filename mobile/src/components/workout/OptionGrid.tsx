import type { ReactElement } from 'react';
import { defineStyles, radii, sizes } from '../../theme';
import { Row, TextButton, type ChipOption } from '../ui';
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
  // With the gaps, one more key than `columnCount` does not fit in a row.
  const keyWidth = { flexBasis: `${100 / (columnCount + 1)}%` } as const;
  return (
    <Row role="radiogroup" aria-label={label} wrap gap="xs">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TextButton
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            variant="captionBold"
            color={isSelected ? 'accent' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            style={[styles.option, keyWidth, isSelected && styles.selected]}
          >
            {option.label}
          </TextButton>
        );
      })}
    </Row>
  );
}

const BORDER_WIDTH = 2;

const useStyles = defineStyles((colors) => ({
  option: {
    flexGrow: 1,
    lineHeight: sizes.icon,
    paddingVertical: (sizes.touchTarget - sizes.icon) / 2 - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.sm,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
