import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { ChipGroup, Pill, Sheet, Touchable } from '../ui';
import { createChipOptions } from './exerciseLabels';

interface FilterButtonProps<Value extends string> {
  title: string;
  /** The label of the `null` value. */
  allLabel: string;
  labels: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterButton<Value extends string>({
  title,
  allLabel,
  labels,
  value,
  onChange,
}: FilterButtonProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value === null ? allLabel : labels[value];
  return (
    <>
      <Touchable
        aria-label={`${title}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Pill label={valueLabel} icon="expand-more" tone={value === null ? undefined : 'accent'} />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ChipGroup<Value | null>
            label={title}
            options={[{ value: null, label: allLabel }, ...createChipOptions(labels)]}
            value={value}
            onChange={(selectedValue) => {
              setIsOpen(false);
              onChange(selectedValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
