import { challengeRoutes } from '@rackmates/core/models/challenges';
import { hasUnknownValue } from '@rackmates/core/models/unknownValues';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { RunningProgrammeList, StartProgrammeRow } from '../crew-programmes/ProgrammeLists';
import { useRunningProgrammes } from '../crew-programmes/useRunningProgrammes';
import { Button, EmptyState, LoadingState, QueryState } from '../ui';
import { ChallengeList } from './ChallengeList';
import { UnsupportedChallengeNotice } from './UnsupportedChallengeNotice';

function NoChallengeState({ hasProgramme }: { hasProgramme: boolean }): ReactElement {
  return (
    <EmptyState
      icon="emoji-events"
      title={hasProgramme ? 'No challenges yet' : 'Nothing running yet'}
      message="Race the crew for the most workouts, chase a goal together, or take on one friend for the biggest lift gain."
    >
      <Button
        label="Start a challenge"
        variant="secondary"
        onPress={() => openScreen('CreateChallenge')}
      />
    </EmptyState>
  );
}

export function OpenChallenges(): ReactElement {
  const query = useApiQuery(challengeRoutes.listOpenChallenges, {});
  const { programmes, availableCrews, isPending } = useRunningProgrammes();
  const hasUnknownItems = query.data && hasUnknownValue(query.data, 'challenges');
  // A programme that arrived later would move the challenges beneath it.
  if (isPending) return <LoadingState />;
  return (
    <QueryState query={query}>
      {({ challenges }) => (
        <ChallengeList
          challenges={challenges}
          ListHeaderComponent={<RunningProgrammeList programmes={programmes} />}
          ListFooterComponent={
            <>
              {hasUnknownItems && <UnsupportedChallengeNotice />}
              {!hasUnknownItems && challenges.length === 0 && (
                <NoChallengeState hasProgramme={programmes.length > 0} />
              )}
              {availableCrews.length > 0 && <StartProgrammeRow />}
            </>
          }
        />
      )}
    </QueryState>
  );
}
