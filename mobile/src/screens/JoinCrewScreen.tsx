import { zodResolver } from '@hookform/resolvers/zod';
import { crewRoutes } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CREW_CODE_FIELD } from '../components/crews/crewFields';
import { FormTextField, Screen, ScreenHeader, SubmitButton, Text } from '../components/ui';
import { useEnterCrew } from '../hooks/useEnterCrew';
import { useFormSubmit } from '../hooks/useFormSubmit';
import type { ScreenProps } from '../navigation/screens';
import { joinCrew } from '../stores/crewActions';

export default function JoinCrewScreen({ params }: ScreenProps<'JoinCrew'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(crewRoutes.joinCrew.body),
    defaultValues: { code: params?.code ?? '' },
  });
  const enterCrew = useEnterCrew();
  const submit = useFormSubmit(form, ({ code }) => joinCrew(code).then(enterCrew), {
    crew_code_not_found: 'code',
    already_member: 'code',
    crew_full: 'code',
  });
  return (
    <Screen
      header={<ScreenHeader title="Join a crew" />}
      footer={<SubmitButton label="Join crew" submit={submit} />}
    >
      <FormTextField
        {...CREW_CODE_FIELD}
        control={form.control}
        autoFocus={!params?.code}
        onSubmitEditing={submit.submitForm}
      />
      <Text color="textSecondary">
        Ask anyone in the crew for its code. Once you join, the crew sees your workouts, records and
        ranks, but never your notes or bodyweight.
      </Text>
    </Screen>
  );
}
