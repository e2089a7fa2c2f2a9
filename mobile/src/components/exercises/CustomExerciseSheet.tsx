import { inferExerciseDraft } from '@rackmates/core/import/exerciseInference';
import type { CustomExercise, CustomExerciseDraft } from '@rackmates/core/models/exercises';
import { MAX_NAME_LENGTH } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useSheetDismissal } from '../../hooks/ui/useSheetDismissal';
import { updateCustomExercise } from '../../stores/exercises/exercisesStore';
import { showToast } from '../../stores/overlays/toastStore';
import { hasUnfinishedDoneSet } from '../../stores/workout/exerciseTracking';
import { Button, ChipGroup, Column, FormTextField, Sheet, Text } from '../ui';
import { CustomGuideFields } from './CustomGuideFields';
import {
  BAR_TYPE_LABELS,
  createChipOptions,
  MUSCLE_GROUP_LABELS,
  TRACKING_TYPE_LABELS,
} from './exerciseLabels';
import type { ExerciseFilter } from './pickerRows';
import { useCustomExerciseForm, type CustomExerciseValues } from './useCustomExerciseForm';
import { useRecentExerciseIds } from './useRecentExerciseIds';

interface ChoiceFieldProps {
  control: Control<CustomExerciseValues>;
  name: 'barType' | 'trackingType' | 'muscleGroup';
  label: string;
  labels: Record<string, string>;
  /** Why the value cannot change, if so. */
  lockReason?: string;
}

function ChoiceField({ control, name, label, labels, lockReason }: ChoiceFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Column>
      <Text variant="captionBold" color="textSecondary">
        {label}
      </Text>
      {lockReason ? (
        <Text variant="caption">{`${labels[value]}. ${lockReason}`}</Text>
      ) : (
        <ChipGroup
          label={label}
          options={createChipOptions(labels)}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}

function createDefaultDraft({
  query = '',
  muscleGroup,
  barType,
}: Partial<ExerciseFilter> = {}): CustomExerciseDraft {
  const draft = inferExerciseDraft(query.trim());
  return {
    ...draft,
    barType: barType ?? draft.barType,
    muscleGroup: muscleGroup ?? draft.muscleGroup,
  };
}

function toggleArchived({ id, name, isArchived }: CustomExercise): void {
  updateCustomExercise(id, { isArchived: !isArchived });
  showToast({
    message: isArchived ? `${name} restored` : `${name} archived. Its history stays.`,
    action: { label: 'Undo', onPress: () => updateCustomExercise(id, { isArchived }) },
  });
}

interface CustomExerciseSheetProps {
  /** `undefined` creates an exercise, whose first values come from `filter`. */
  exercise: CustomExercise | undefined;
  filter?: ExerciseFilter;
  onCreated?: (exercise: CustomExercise) => void;
  onClose: () => void;
}

export function CustomExerciseSheet({
  exercise,
  filter,
  onCreated,
  onClose,
}: CustomExerciseSheetProps): ReactElement {
  const hasHistory = useRecentExerciseIds().some((id) => id === exercise?.id);
  const { control, isDirty, submitForm } = useCustomExerciseForm({
    exercise,
    defaultValues: exercise ?? createDefaultDraft(filter),
    onSaved(createdExercise) {
      onClose();
      if (createdExercise) onCreated?.(createdExercise);
    },
  });
  const { sheetKey, dismissSheet } = useSheetDismissal(isDirty, onClose);

  return (
    <Sheet
      key={sheetKey}
      title={exercise ? 'Edit exercise' : 'New exercise'}
      onClose={dismissSheet}
    >
      <FormTextField
        control={control}
        name="name"
        label="Exercise name"
        autoCapitalize="words"
        returnKeyType="done"
        invalidMessage={`Enter a name of up to ${MAX_NAME_LENGTH} characters.`}
      />
      <ChoiceField control={control} name="barType" label="Equipment" labels={BAR_TYPE_LABELS} />
      <ChoiceField
        control={control}
        name="trackingType"
        label="What you log"
        labels={TRACKING_TYPE_LABELS}
        lockReason={
          hasHistory || (exercise && hasUnfinishedDoneSet(exercise.id))
            ? "This can't change once you've logged sets."
            : undefined
        }
      />
      <ChoiceField
        control={control}
        name="muscleGroup"
        label="Muscle group"
        labels={MUSCLE_GROUP_LABELS}
      />
      <CustomGuideFields control={control} />
      <Button label="Save exercise" onPress={submitForm} />
      {exercise && (
        <Button
          label={exercise.isArchived ? 'Restore exercise' : 'Archive exercise'}
          variant="plain"
          size="medium"
          onPress={() => {
            onClose();
            toggleArchived(exercise);
          }}
        />
      )}
    </Sheet>
  );
}
