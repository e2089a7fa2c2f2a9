import { zodResolver } from '@hookform/resolvers/zod';
import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import {
  challengeInputSchema,
  countChallengeDays,
  type ChallengeInput,
} from '@rackmates/core/models/challenges';
import type { Crew } from '@rackmates/core/models/crews';
import { addDays, getLocalDate } from '@rackmates/core/rules/calendar';
import { useState } from 'react';
import { useForm, useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { useFormSubmit, type FormSubmit } from '../../hooks/useFormSubmit';
import { replaceScreen } from '../../navigation/actions';
import { getNow, getServices } from '../../services/appServices';
import { getCurrentUser } from '../../stores/authStore';
import { createChallenge } from '../../stores/challengeActions';

export const DAYS_PER_WEEK = 7;

export interface ChallengeFieldsProps {
  values: ChallengeInput;
  errors: FieldErrors<ChallengeInput>;
  onChange: (changes: Partial<ChallengeInput>) => void;
}

/** Challenge dates are in the zone that the server holds for the creator. */
export function getCreatorDate(): string {
  return getLocalDate(getNow(), getCurrentUser().timeZone);
}

/** Sets the fields that `type` needs and clears the others. */
export function getTypeChanges(
  type: ChallengeInput['type'],
  values: ChallengeInput,
  { weeklyGoal }: Crew,
): Partial<ChallengeInput> {
  const usualWorkoutCount = Math.ceil((weeklyGoal * countChallengeDays(values)) / DAYS_PER_WEEK);
  return {
    type,
    exerciseId:
      type === 'lift_gain' ? (values.exerciseId ?? EXERCISE_IDS_BY_MAIN_LIFT.bench[0]) : null,
    target: type === 'crew_goal' ? (values.target ?? usualWorkoutCount) : null,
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
  // One id per form, so that submitting again after a lost response creates no second challenge.
  const [challengeId] = useState(getServices().generateId);
  const form = useForm({
    resolver: zodResolver(challengeInputSchema),
    defaultValues: createDefaultValues(crewId, opponentId),
  });
  const { control, getValues, reset } = form;
  const values = useWatch({ control, compute: (currentValues) => currentValues });
  const { errors } = useFormState({ control });

  const submit = useFormSubmit(form, async (input) => {
    // Midnight may have passed while the form was open.
    const today = getCreatorDate();
    await createChallenge(challengeId, {
      ...input,
      ...(input.startDate < today && getStartDateChanges(today, input)),
    });
    replaceScreen('ChallengeDetail', { challengeId });
  });

  return {
    submit,
    fields: { values, errors, onChange: (changes) => reset({ ...getValues(), ...changes }) },
  };
}
