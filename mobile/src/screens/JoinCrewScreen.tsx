import { zodResolver } from '@hookform/resolvers/zod';
import { crewRoutes } from '@rackmates/core/models/crews';
import { extractInviteKey } from '@rackmates/core/rules/crewCodes';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { CREW_CODE_FIELD } from '../components/crews/crewFields';
import { CrewPreviewCard } from '../components/crews/CrewPreviewCard';
import { useCrewPreview } from '../components/crews/useCrewPreview';
import { useEnterCrew } from '../components/crews/useEnterCrew';
import { FormTextField, Screen, ScreenHeader, SubmitButton, Text } from '../components/ui';
import { useFormSubmit } from '../hooks/ui/useFormSubmit';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getErrorMessage } from '../services/errorMessages';
import { joinCrew } from '../stores/crews/crewMutations';
import { useCrews } from '../stores/crews/crewsStore';

const joinFormSchema = z.object({
  code: z.string().transform(extractInviteKey).pipe(crewRoutes.joinCrew.body.shape.code),
});

export function JoinCrewScreen({ params }: ScreenProps<'JoinCrew'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: params?.code ?? '' },
  });
  const enterCrew = useEnterCrew();
  const crews = useCrews();
  const { control, clearErrors, setError, setValue } = form;
  const { preview, notFoundError } = useCrewPreview(
    extractInviteKey(useWatch({ control, name: 'code' })),
  );

  // A second link can arrive while the screen is open.
  const linkedCode = params?.code;
  useEffect(() => {
    if (linkedCode) setValue('code', linkedCode);
  }, [linkedCode, setValue]);

  // Replaces a pasted invitation or a link's token with the crew's code.
  useEffect(() => {
    if (preview) setValue('code', preview.code);
  }, [preview, setValue]);

  useEffect(() => {
    if (!notFoundError) return undefined;
    setError('code', { type: 'server', message: getErrorMessage(notFoundError) });
    return () => clearErrors('code');
  }, [notFoundError, clearErrors, setError]);

  async function submitCode(
    { code }: { code: string },
    unconfirmedValues: readonly unknown[],
  ): Promise<void> {
    // The preview has already counted against the wrong-code limit.
    if (notFoundError) throw notFoundError;
    const knownCrew = crews.find((crew) => crew.code === code || crew.inviteToken === code);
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
        control={control}
        autoFocus={!params?.code}
        onSubmitEditing={submit.submitForm}
      />
      {preview && <CrewPreviewCard preview={preview} />}
      <Text color="textSecondary">
        {!preview && 'Ask anyone in the crew for its code or link. '}Once you join, the crew sees
        your workouts, records and ranks, but never your notes or bodyweight.
      </Text>
    </Screen>
  );
}
