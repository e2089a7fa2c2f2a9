import type { Muscle } from '@rackmates/core/models/exercises';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Button, CheckboxChips, Column, FormTextField, Text } from '../ui';
import { NOTE_FIELD_PROPS } from '../workout/sheets/FormSheet';
import { createChipOptions, MUSCLE_LABELS } from './exerciseLabels';
import type { CustomExerciseValues } from './useCustomExerciseForm';

/** The optional muscles and note, behind a button until one of them has a value. */
export function CustomGuideFields({
  control,
}: {
  control: Control<CustomExerciseValues>;
}): ReactElement {
  const primary = useController({ control, name: 'primaryMuscles' }).field;
  const secondary = useController({ control, name: 'secondaryMuscles' }).field;
  const note = useWatch({ control, name: 'note' });
  const [isExpanded, setIsExpanded] = useState(
    primary.value.length + secondary.value.length + note.length > 0,
  );
  if (!isExpanded) {
    return (
      <Button
        label="Add muscles and a note"
        variant="link"
        size="medium"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  const groups = [
    { label: 'Main muscles', field: primary, otherField: secondary },
    { label: 'Also works', field: secondary, otherField: primary },
  ];
  return (
    <>
      {groups.map(({ label, field, otherField }) => (
        <Column key={label} role="group" aria-label={label}>
          <Text variant="captionBold" color="textSecondary">
            {label}
          </Text>
          <CheckboxChips<Muscle>
            options={createChipOptions(MUSCLE_LABELS)}
            values={field.value}
            onChange={(muscles) => {
              field.onChange(muscles);
              otherField.onChange(otherField.value.filter((muscle) => !muscles.includes(muscle)));
            }}
          />
        </Column>
      ))}
      <FormTextField control={control} name="note" {...NOTE_FIELD_PROPS} label="How to do it" />
    </>
  );
}
