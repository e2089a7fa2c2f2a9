import {
  MAX_BODYWEIGHT_KG,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_BODYWEIGHT_KG,
  MIN_DISPLAY_NAME_LENGTH,
} from '@rackmates/core/models/limits';
import type { Unit } from '@rackmates/core/models/primitives';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { ChipGroup, FormTextField, type ChipOption } from '../ui';

const UNIT_OPTIONS: ChipOption<Unit>[] = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
];

interface ProfileFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: ProfileFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Display name"
      hint="What your crew calls you."
      invalidMessage={`Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters.`}
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function BodyweightField<Values extends FieldValues, Output>({
  unit,
  ...props
}: ProfileFieldProps<Values, Output> & { unit: Unit }): ReactElement {
  const minWeight = getDisplayWeight(MIN_BODYWEIGHT_KG, unit, 1);
  const maxWeight = getDisplayWeight(MAX_BODYWEIGHT_KG, unit, 1);
  return (
    <FormTextField
      {...props}
      label={`Bodyweight in ${unit} (optional)`}
      hint="Only you see it. Your ranks, which your crew sees, are relative to it."
      invalidMessage={`Enter ${minWeight} to ${maxWeight} ${unit}, or leave it empty.`}
      inputMode="decimal"
    />
  );
}

export function UnitChips(props: { value: Unit; onChange: (unit: Unit) => unknown }): ReactElement {
  return <ChipGroup label="Unit" options={UNIT_OPTIONS} {...props} />;
}
