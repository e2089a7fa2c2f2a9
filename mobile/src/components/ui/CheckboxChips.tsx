import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import type { ChipOption } from './ChipGroup';
import { Row } from './Flex';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

interface CheckboxChipsProps<Value> {
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  /** Receives the checked values in the order of `options`. */
  onChange: (values: Value[]) => void;
}

export function CheckboxChips<Value extends string | number>({
  options,
  values,
  onChange,
}: CheckboxChipsProps<Value>): ReactElement {
  const toggleValue = (toggledValue: Value): void =>
    onChange(
      options
        .map(({ value }) => value)
        .filter((value) => values.includes(value) !== (value === toggledValue)),
    );
  return (
    <Row wrap style={styles.group}>
      {options.map(({ value, label }) => {
        const isChecked = values.includes(value);
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => toggleValue(value)}
            style={styles.chip}
          >
            <Pill
              label={label}
              icon={isChecked ? 'check' : 'add'}
              tone={isChecked ? 'accent' : undefined}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: spacing.sm },
  chip: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
