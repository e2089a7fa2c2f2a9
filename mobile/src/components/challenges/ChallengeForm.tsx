import { challengeRoutes } from '@rackmates/core/models/challenges';
import type { Crew } from '@rackmates/core/models/crews';
import { hasFreeSlot } from '@rackmates/core/rules/challengeActions';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../services/errorMessages';
import { useCrew } from '../../stores/crews/crewsStore';
import { Notice, Screen, ScreenHeader, SubmitButton } from '../ui';
import { ChallengeDateFields } from './ChallengeDateFields';
import { ChallengeScopeFields } from './ChallengeScopeFields';
import { ChallengeTypeFields } from './ChallengeTypeFields';
import { useChallengeForm } from './useChallengeForm';

interface ChallengeFormProps {
  initialCrew: Crew;
  initialOpponentId: string | null;
}

export function ChallengeForm({
  initialCrew,
  initialOpponentId,
}: ChallengeFormProps): ReactElement {
  const { fields, submit } = useChallengeForm(initialCrew.id, initialOpponentId);
  const crew = useCrew(fields.values.crewId) ?? initialCrew;
  const openChallenges = useApiQuery(challengeRoutes.listOpenChallenges, {}).data?.challenges ?? [];
  const isAtLimit =
    !submit.isSubmitting && !hasFreeSlot(openChallenges.filter(({ crewId }) => crewId === crew.id));
  return (
    <Screen
      header={<ScreenHeader title="New challenge" subtitle={crew.name} backButton="close" />}
      footer={
        isAtLimit ? (
          <Notice message={USER_MESSAGE_BY_ERROR_CODE.challenge_limit_reached} />
        ) : (
          <SubmitButton
            label={fields.values.scope === '1v1' ? 'Send challenge' : 'Create challenge'}
            submit={submit}
          />
        )
      }
    >
      <ChallengeTypeFields {...fields} />

      <ChallengeScopeFields {...fields} crew={crew} />
      <ChallengeDateFields {...fields} />
    </Screen>
  );
}
