import { zodResolver } from '@hookform/resolvers/zod';
import { crewRoutes } from '@rackmates/core/models/crews';
import { normalizeCrewCode } from '@rackmates/core/rules/crewCodes';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CREW_CODE_FIELD } from '../components/crews/crewFields';
import { useEnterCrew } from '../components/crews/useEnterCrew';
import { FormTextField, Screen, ScreenHeader, SubmitButton, Text } from '../components/ui';
import { useFormSubmit } from '../hooks/ui/useFormSubmit';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { joinCrew } from '../stores/crews/crewMutations';
import { useCrews } from '../stores/crews/crewsStore';

export function JoinCrewScreen({ params }: ScreenProps<'JoinCrew'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(crewRoutes.joinCrew.body),
    defaultValues: { code: params?.code ?? '' },
  });
  const enterCrew = useEnterCrew();
  const crews = useCrews();

  async function submitCode(
    { code }: { code: string },
    unconfirmedValues: readonly unknown[],
  ): Promise<void> {
    const knownCrew = crews.find((crew) => crew.code === normalizeCrewCode(code));
    const hasEarlierAttemptJoined = knownCrew && unconfirmedValues.length > 0;
    enterCrew(hasEarlierAttemptJoined ? knownCrew : await joinCrew(code));
  }
  const submit = useFormSubmit(form, submitCode, {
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
