import { challengeRoutes } from '@rackmates/core/models/challenges';
import { hasUnknownValue } from '@rackmates/core/models/unknownValues';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { Button, EmptyState, QueryState } from '../ui';
import { ChallengeList } from './ChallengeList';
import { UnsupportedChallengeNotice } from './UnsupportedChallengeNotice';

export function OpenChallenges(): ReactElement {
  const query = useApiQuery(challengeRoutes.listOpenChallenges, {});
  const notice =
    query.data && hasUnknownValue(query.data, 'challenges') ? <UnsupportedChallengeNotice /> : null;
  return (
    <QueryState query={query}>
      {({ challenges }) =>
        challenges.length > 0 || notice ? (
          <ChallengeList challenges={challenges} ListFooterComponent={notice} />
        ) : (
          <EmptyState
            icon="emoji-events"
            title="Nothing running yet"
            message="Race the crew for the most workouts, chase a goal together, or take on one friend for the biggest lift gain."
          >
            <Button
              label="Start a challenge"
              variant="secondary"
              onPress={() => openScreen('CreateChallenge')}
            />
          </EmptyState>
        )
      }
    </QueryState>
  );
}
