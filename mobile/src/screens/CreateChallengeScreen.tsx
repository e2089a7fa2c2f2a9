import type { Crew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { ChallengeForm } from '../components/challenges/ChallengeForm';
import { CrewRequiredState } from '../components/crews/CrewRequiredState';
import { Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useCrew, useCrews } from '../stores/crews/crewsStore';
import { useSelectedCrewId } from '../stores/weeks/weeksStore';

export function CreateChallengeScreen({
  params: { crewId, opponentId } = {},
}: ScreenProps<'CreateChallenge'>): ReactElement {
  const crews = useCrews();
  const selectedCrew = useCrew(useSelectedCrewId());
  const findOpponentId = ({ members }: Crew): string | null =>
    members.find(({ id }) => id === opponentId)?.id ?? null;
  const crew = crews.find(({ id }) => id === crewId) ?? crews.find(findOpponentId) ?? selectedCrew;
  return crew ? (
    <ChallengeForm initialCrew={crew} initialOpponentId={findOpponentId(crew)} />
  ) : (
    <Screen header={<ScreenHeader title="New challenge" backButton="close" />}>
      <CrewRequiredState feature="challenges" />
    </Screen>
  );
}
