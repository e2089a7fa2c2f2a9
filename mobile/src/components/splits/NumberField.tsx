import { MAX_WEIGHT_KG } from '@rackmates/core/models/limits';
import {
  convertFromKg,
  convertToKg,
  getDisplayWeight,
  parseDecimal,
} from '@rackmates/core/rules/units';
import { useState, type ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { TextField } from '../ui';
import { useReportedError } from './draftErrors';

interface FieldProps {
  label: string;
  hint?: string;
  placeholder?: string;
  /** Shown while the text itself is valid. */
  error?: string;
  value: number | null;
  onChange: (value: number) => void;
  /** Without it, the field must not be empty. */
  onClear?: () => void;
}

interface NumberFieldProps extends FieldProps {
  min: number;
  max: number;
  /** Completes "Enter … from 1 to 150." */
  subject: string;
}

/** Reports each valid number as it is typed. Invalid text stays, and restores the value from before the typing. */
export function NumberField({
  value,
  min,
  max,
  subject,
  error,
  onChange,
  onClear,
  ...props
}: NumberFieldProps): ReactElement {
  const [draft, setDraft] = useState<{
    text: string;
    isValid: boolean;
    initialValue: number | null;
  }>();
  useReportedError(draft?.isValid === false);

  function changeText(text: string): void {
    const initialValue = draft ? draft.initialValue : value;
    const number = parseDecimal(text);
    const isValid =
      number === null ? !text.trim() && onClear !== undefined : number >= min && number <= max;
    const nextValue = isValid ? number : initialValue;
    setDraft({ text, isValid, initialValue });
    if (nextValue === value) return;
    if (nextValue === null) onClear?.();
    else onChange(nextValue);
  }

  return (
    <TextField
      {...props}
      value={draft?.text ?? String(value ?? '')}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={changeText}
      onBlur={() => draft?.isValid && setDraft(undefined)}
      error={draft?.isValid === false ? `Enter ${subject} from ${min} to ${max}.` : error}
    />
  );
}

/** `value` is in kg, and is shown and typed in the user's unit. */
export function WeightField({
  label,
  value,
  onChange,
  min = 0,
  ...props
}: FieldProps & { min?: number }): ReactElement {
  const unit = useUnit();
  return (
    <NumberField
      {...props}
      label={`${label} (${unit})`}
      subject="a weight"
      min={min}
      max={Math.floor(convertFromKg(MAX_WEIGHT_KG, unit))}
      value={value === null ? null : getDisplayWeight(value, unit)}
      onChange={(weight) => onChange(convertToKg(weight, unit))}
    />
  );
}
