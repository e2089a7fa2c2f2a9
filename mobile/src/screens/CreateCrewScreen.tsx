import { zodResolver } from '@hookform/resolvers/zod';
import { newCrewSchema } from '@rackmates/core/models/crews';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AwayOptionField } from '../components/crews/AwayOptionField';
import { CREW_NAME_FIELD } from '../components/crews/crewFields';
import { useEnterCrew } from '../components/crews/useEnterCrew';
import { WeeklyGoalField } from '../components/crews/WeeklyGoalField';
import { FormTextField, Screen, ScreenHeader, SubmitButton } from '../components/ui';
import { useFormSubmit } from '../hooks/ui/useFormSubmit';
import { getServices } from '../services/appServices';
import { createCrew } from '../stores/crews/crewMutations';

const DEFAULT_WEEKLY_GOAL = 3;

export function CreateCrewScreen(): ReactElement {
  // One id for every attempt, so that a retry after a lost response corrects the first crew.
  const [crewId] = useState(getServices().generateId);
  const form = useForm({
    resolver: zodResolver(newCrewSchema),
    defaultValues: { name: '', weeklyGoal: DEFAULT_WEEKLY_GOAL, allowsAwayWeeks: false },
  });
  const enterCrew = useEnterCrew();
  const submit = useFormSubmit(form, (values) => createCrew(crewId, values).then(enterCrew));
  return (
    <Screen
      header={<ScreenHeader title="Create a crew" />}
      footer={<SubmitButton label="Create crew" submit={submit} />}
    >
      <FormTextField {...CREW_NAME_FIELD} control={form.control} autoFocus />
      <WeeklyGoalField control={form.control} />
      <AwayOptionField control={form.control} />
    </Screen>
  );
}
