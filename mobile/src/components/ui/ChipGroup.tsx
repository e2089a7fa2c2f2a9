import type { ReactElement } from 'react';
import { defineStyles, sizes, spacing } from '../../theme';
import { Row } from './Flex';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

/** More chips than this need `fill` to stay in one row on a narrow phone. */
export const MAX_UNFILLED_CHIP_COUNT = 3;

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** The chips share the row's width, and reduce their padding before they wrap. */
  fill?: boolean;
}

/** A single choice: section switches, filters and short option lists. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  fill,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap
      style={[styles.group, fill && options.length > MAX_UNFILLED_CHIP_COUNT && styles.denseGroup]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(option.value)}
            style={[styles.chip, fill && styles.fillChip]}
          >
            <Pill
              label={option.label}
              tone={isSelected ? 'accent' : undefined}
              style={[styles.pill, fill && styles.fillPill, isSelected && styles.selected]}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  group: { columnGap: spacing.sm },
  denseGroup: { columnGap: spacing.xs },
  chip: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: { minWidth: sizes.touchTarget, justifyContent: 'center' },
  fillChip: { flexGrow: 1 },
  fillPill: { paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.accent },
}));
