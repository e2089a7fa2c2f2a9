import type { Crew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { ChallengeForm } from '../components/challenges/ChallengeForm';
import { NoCrewState } from '../components/challenges/NoCrewState';
import { LoadingState, Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../navigation/screens';
import { useBootstrapStore } from '../stores/bootstrapStore';
import { useCrews } from '../stores/crewsStore';

export default function CreateChallengeScreen({
  params: { crewId, opponentId } = {},
}: ScreenProps<'CreateChallenge'>): ReactElement {
  const crews = useCrews();
  const hasLoadedCrews = useBootstrapStore(({ hasLoaded }) => hasLoaded);
  const findOpponentId = ({ members }: Crew): string | null =>
    members.find(({ id }) => id === opponentId)?.id ?? null;
  const crew = crews.find(({ id }) => id === crewId) ?? crews.find(findOpponentId) ?? crews[0];
  return crew ? (
    <ChallengeForm initialCrew={crew} initialOpponentId={findOpponentId(crew)} />
  ) : (
    <Screen header={<ScreenHeader title="New challenge" backButton="close" />}>
      {hasLoadedCrews ? <NoCrewState /> : <LoadingState />}
    </Screen>
  );
}
