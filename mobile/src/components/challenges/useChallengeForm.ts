import { zodResolver } from '@hookform/resolvers/zod';
import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import {
  challengeInputSchema,
  countChallengeDays,
  type ChallengeInput,
} from '@rackmates/core/models/challenges';
import { addDays, getLocalDate } from '@rackmates/core/rules/calendar';
import { DAYS_PER_WEEK } from '@rackmates/core/rules/weeks';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { createChallenge } from '../../actions/challenges/challengeActions';
import { useFormSubmit, type FormSubmit } from '../../hooks/ui/useFormSubmit';
import { goBack, openScreen } from '../../navigation/routes/navigation';
import { getNow, getServices } from '../../services/appServices';
import { getCurrentUser } from '../../stores/account/authStore';
import { weeksQuery } from '../../stores/weeks/weeksStore';

const MESSAGES_BY_ERROR_CODE = {
  conflict: 'The same 1v1 is already waiting for an answer.',
  challenge_closed:
    'Your first try went through and can no longer be changed. Find it in Challenges.',
};

export interface ChallengeFieldsProps {
  values: ChallengeInput;
  errors: FieldErrors<ChallengeInput>;
  onChange: (changes: Partial<ChallengeInput>) => void;
}

/** Challenge dates are in the zone that the server holds for the creator. */
export function getCreatorDate(): string {
  return getLocalDate(getNow(), getCurrentUser().timeZone);
}

/** The workouts that the crew's weekly goal adds up to over the challenge's duration. */
function getDefaultTarget(values: ChallengeInput): number {
  const weeklyGoal = weeksQuery.getData().statuses[values.crewId]?.weeklyGoal ?? 1;
  return Math.ceil((weeklyGoal * countChallengeDays(values)) / DAYS_PER_WEEK);
}

/** A target that is still the default follows the duration and the crew. */
function applyFormChanges(
  values: ChallengeInput,
  changes: Partial<ChallengeInput>,
): ChallengeInput {
  const isDefaultTarget = values.target === getDefaultTarget(values);
  const target = isDefaultTarget ? getDefaultTarget({ ...values, ...changes }) : values.target;
  return { ...values, target, ...changes };
}

/** Sets the fields that `type` needs and clears the others. */
export function getTypeChanges(
  type: ChallengeInput['type'],
  values: ChallengeInput,
): Partial<ChallengeInput> {
  return {
    type,
    exerciseId:
      type === 'lift_gain' ? (values.exerciseId ?? EXERCISE_IDS_BY_MAIN_LIFT.bench[0]) : null,
    scoring: type === 'lift_gain' ? values.scoring : 'absolute',
    target: type === 'crew_goal' ? (values.target ?? getDefaultTarget(values)) : null,
    ...(type === 'crew_goal' && { scope: 'crew', opponentId: null }),
  };
}

function createDefaultValues(crewId: string, opponentId: string | null): ChallengeInput {
  const startDate = getCreatorDate();
  return {
    crewId,
    type: 'most_workouts',
    scope: opponentId ? '1v1' : 'crew',
    opponentId,
    exerciseId: null,
    scoring: 'absolute',
    target: null,
    startDate,
    endDate: addDays(startDate, DAYS_PER_WEEK - 1),
  };
}

/** Moves the start and keeps the duration. */
export function getStartDateChanges(
  startDate: string,
  values: ChallengeInput,
): Partial<ChallengeInput> {
  return { startDate, endDate: addDays(startDate, countChallengeDays(values) - 1) };
}

export function useChallengeForm(
  crewId: string,
  opponentId: string | null,
): { fields: ChallengeFieldsProps; submit: FormSubmit } {
  // One id per form, so that submitting again after a lost response corrects the first challenge.
  const [challengeId] = useState(getServices().generateId);
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(challengeInputSchema),
    defaultValues: createDefaultValues(crewId, opponentId),
  });
  const { control, getValues, reset } = form;
  const values = useWatch({ control, compute: (currentValues) => currentValues });
  const { errors } = useFormState({ control });

  async function sendChallenge(input: ChallengeInput): Promise<void> {
    // Midnight may have passed while the form was open.
    const today = getCreatorDate();
    await createChallenge(challengeId, {
      ...input,
      ...(input.startDate < today && getStartDateChanges(today, input)),
    });
    // The user may have left the form while its request was in flight.
    if (!navigation.isFocused()) return;
    // Replacing the modal would show the challenge without the tab bar.
    goBack();
    openScreen('ChallengeDetail', { challengeId });
  }
  const submit = useFormSubmit(form, sendChallenge, {}, MESSAGES_BY_ERROR_CODE);

  return {
    submit,
    fields: {
      values,
      errors,
      onChange: (changes) => reset(applyFormChanges(getValues(), changes)),
    },
  };
}
