import { MAX_LOCATION_LENGTH } from '@rackmates/core/models/limits';
import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField, Screen, ScreenHeader, SubmitButton, Text } from '../ui';
import { PlannedDayField } from './PlannedDayField';
import { ScheduleFields } from './ScheduleFields';
import { useProposalForm } from './useProposalForm';

interface ProposalFormProps {
  threadId: string;
  threadName: string;
  /** Without it, the form proposes a new workout. */
  plannedWorkout: PlannedWorkout | undefined;
}

export function ProposalForm({
  threadId,
  threadName,
  plannedWorkout,
}: ProposalFormProps): ReactElement {
  const {
    form: { control },
    submit,
  } = useProposalForm(threadId, plannedWorkout);
  const schedule = useController({ control, name: 'schedule' });
  const day = useController({ control, name: 'day' });
  return (
    <Screen
      header={
        <ScreenHeader
          title={plannedWorkout ? 'Edit planned workout' : 'Plan a workout'}
          subtitle={`With ${threadName}`}
          backButton="close"
        />
      }
      footer={<SubmitButton label={plannedWorkout ? 'Save' : 'Send to chat'} submit={submit} />}
    >
      <ScheduleFields
        schedule={schedule.field.value}
        isInvalid={schedule.fieldState.invalid}
        onChange={schedule.field.onChange}
      />
      <FormTextField
        control={control}
        name="location"
        label="Place (optional)"
        invalidMessage={`Enter a place of up to ${MAX_LOCATION_LENGTH} characters.`}
        characterLimit={MAX_LOCATION_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PlannedDayField plannedDay={day.field.value} onChange={day.field.onChange} />
      {plannedWorkout && (
        <Text variant="caption" color="textSecondary">
          The chat is told about the change, and those who are in stay in.
        </Text>
      )}
    </Screen>
  );
}
