import type { Goal } from '@rackmates/core/models/goals';
import { MAX_REPS } from '@rackmates/core/models/limits';
import { useState, type ReactElement } from 'react';
import { pickExercises } from '../actions/exercises/pickExercises';
import { GoalTitle } from '../components/goals/GoalTitle';
import { useGoalForm } from '../components/goals/useGoalForm';
import {
  ChipGroup,
  DatePickerSheet,
  FieldError,
  FormTextField,
  ListRow,
  ListSection,
  Screen,
  ScreenHeader,
  SubmitButton,
  type ChipOption,
} from '../components/ui';
import { useLocalDate } from '../hooks/time/useLocalDate';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getNow } from '../services/appServices';
import { useUnit } from '../stores/account/authStore';
import { useExercise } from '../stores/exercises/exercisesStore';
import { usePersonalEntities } from '../stores/sync/personalEntitiesStore';
import { formatDate } from '../utils/format';
import { formatGoalValue } from '../utils/goalText';

const TYPE_OPTIONS: ChipOption<Goal['type']>[] = [
  { value: 'lift', label: 'A lift' },
  { value: 'reps', label: 'Reps' },
  { value: 'bodyweight', label: 'Bodyweight' },
];

export function GoalEditorScreen({ params }: ScreenProps<'GoalEditor'>): ReactElement {
  const goal = usePersonalEntities('goal').find(({ id }) => id === params?.goalId);
  const unit = useUnit();
  const today = useLocalDate();
  const { form, fields, submit, currentValue } = useGoalForm(goal);
  const { type, targetDate } = fields;
  const exercise = useExercise(fields.exerciseId ?? '');
  const [isPickingDate, setIsPickingDate] = useState(false);
  const changeOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  async function chooseExercise(): Promise<void> {
    const [picked] = await pickExercises({ title: 'Goal exercise', maxCount: 1 });
    if (picked) form.setValue('exerciseId', picked.id, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      header={<ScreenHeader title={goal ? 'Edit goal' : 'New goal'} subtitle="Only you see it" />}
      footer={<SubmitButton label="Save goal" submit={submit} />}
    >
      {goal ? (
        <GoalTitle goal={goal} />
      ) : (
        <ChipGroup
          fill
          label="Kind of goal"
          options={TYPE_OPTIONS}
          value={type}
          onChange={(nextType) => {
            form.setValue('type', nextType);
            form.clearErrors();
          }}
        />
      )}
      {!goal && type !== 'bodyweight' && (
        <ListSection>
          <ListRow
            icon="fitness-center"
            title="Exercise"
            subtitle={exercise.name}
            onPress={chooseExercise}
          />
        </ListSection>
      )}
      {form.formState.errors.exerciseId && (
        <FieldError>Choose an exercise that is logged as weight and reps.</FieldError>
      )}
      <FormTextField
        control={form.control}
        name="target"
        label={type === 'reps' ? 'Reps in one set' : `Target in ${unit}`}
        hint={
          currentValue === null
            ? undefined
            : `${type === 'bodyweight' ? 'You weigh' : 'Your recent best is'} ${formatGoalValue(type, currentValue, unit)}.`
        }
        invalidMessage={
          type === 'reps'
            ? `Enter a whole number from 1 to ${MAX_REPS}.`
            : `Enter a realistic weight in ${unit}.`
        }
        inputMode={type === 'reps' ? 'numeric' : 'decimal'}
      />
      {!goal && type === 'reps' && (
        <FormTextField
          control={form.control}
          name="minWeight"
          label={`With at least, in ${unit} (optional)`}
          invalidMessage={`Enter a weight in ${unit}, or leave it empty.`}
          inputMode="decimal"
        />
      )}
      <ListSection>
        <ListRow
          icon="flag"
          title="Deadline"
          value={targetDate ? formatDate(targetDate, getNow()) : 'None'}
          onPress={() => setIsPickingDate(true)}
        />
        {targetDate !== null && (
          <ListRow
            icon="close"
            title="Remove the date"
            trailing={null}
            onPress={() => form.setValue('targetDate', null, changeOptions)}
          />
        )}
      </ListSection>
      {isPickingDate && (
        <DatePickerSheet
          title="Deadline"
          date={targetDate && targetDate > today ? targetDate : today}
          minDate={today}
          onSelect={(date) => form.setValue('targetDate', date, changeOptions)}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}
