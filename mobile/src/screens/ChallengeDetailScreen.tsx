import { challengeRoutes } from '@rackmates/core/models/challenges';
import type { ReactElement } from 'react';
import { ChallengeDetail } from '../components/challenges/ChallengeDetail';
import { QueryState, Screen, ScreenHeader } from '../components/ui';
import { useApiQuery } from '../hooks/useApiQuery';
import type { ScreenProps } from '../navigation/screens';
import { useIsOffline } from '../stores/connectionStore';
import { useCrew } from '../stores/crewsStore';

export default function ChallengeDetailScreen({
  params,
}: ScreenProps<'ChallengeDetail'>): ReactElement {
  const query = useApiQuery(challengeRoutes.getChallenge, { params });
  const crew = useCrew(query.data?.crewId);
  const isOffline = useIsOffline();
  return (
    <Screen
      header={<ScreenHeader title="Challenge" subtitle={isOffline ? 'Offline' : crew?.name} />}
    >
      <QueryState query={query}>
        {(challenge) => <ChallengeDetail challenge={challenge} />}
      </QueryState>
    </Screen>
  );
}
