import { challengeRoutes } from '@rackmates/core/models/challenges';
import type { ReactElement } from 'react';
import { ChallengeDetail } from '../components/challenges/ChallengeDetail';
import { QueryState, Screen, ScreenHeader } from '../components/ui';
import { useApiQuery } from '../hooks/sync/useApiQuery';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useCrew } from '../stores/crews/crewsStore';
import { useIsOffline } from '../stores/sync/connectionStore';

export function ChallengeDetailScreen({ params }: ScreenProps<'ChallengeDetail'>): ReactElement {
  const query = useApiQuery(challengeRoutes.getChallenge, { params });
  // The summary of any other challenge names its crew.
  const crew = useCrew(query.data?.scope === '1v1' ? query.data.crewId : undefined);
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
