import { crewProgrammeRoutes, type ProgrammeBoard } from '@rackmates/core/models/crewProgrammes';
import type { ReactElement } from 'react';
import { AllOutSetsCard } from '../components/crew-programmes/AllOutSetsCard';
import { ProgrammeButton } from '../components/crew-programmes/ProgrammeButton';
import { ProgrammeHeadlineCard } from '../components/crew-programmes/ProgrammeHeadlineCard';
import { ProgrammeMenu } from '../components/crew-programmes/ProgrammeMenu';
import { ProgrammeRecapCard } from '../components/crew-programmes/ProgrammeRecapCard';
import { ProgrammeRules } from '../components/crew-programmes/ProgrammeRules';
import { ProgrammeStandings } from '../components/crew-programmes/ProgrammeStandings';
import { Button, QueryState, Screen, ScreenHeader } from '../components/ui';
import { useApiQuery } from '../hooks/sync/useApiQuery';
import { openScreen } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useCurrentUserId } from '../stores/account/authStore';
import { useCrew } from '../stores/crews/crewsStore';
import { useIsOffline } from '../stores/sync/connectionStore';

function BoardContent({ board }: { board: ProgrammeBoard }): ReactElement {
  const viewerId = useCurrentUserId();
  const isEnded = board.endedAt !== null;
  const ownStanding = board.standings.find(({ userId }) => userId === viewerId);
  return (
    <>
      {isEnded ? (
        <ProgrammeRecapCard board={board} titleVariant="title" />
      ) : (
        <ProgrammeHeadlineCard board={board} />
      )}
      {isEnded && ownStanding?.hasBadgeDays && (
        <Button
          label="See your badge"
          variant="secondary"
          onPress={() => openScreen('Drops', { section: 'badges' })}
        />
      )}
      {board.standings.length > 0 && <ProgrammeStandings board={board} />}
      <AllOutSetsCard sets={board.allOutSets} />
      <ProgrammeRules programme={board} />
    </>
  );
}

export function CrewProgrammeScreen({ params }: ScreenProps<'CrewProgramme'>): ReactElement {
  const query = useApiQuery(crewProgrammeRoutes.getProgrammeBoard, { params });
  const crew = useCrew(query.data?.crewId);
  const isOffline = useIsOffline();
  const programme = crew && query.data;
  const isRunning = programme?.endedAt === null;
  return (
    <Screen
      header={
        <ScreenHeader
          title="Crew programme"
          subtitle={isOffline ? 'Offline' : programme && `${crew.name} · ${programme.name}`}
        >
          {isRunning && <ProgrammeMenu programme={programme} />}
        </ScreenHeader>
      }
      footer={isRunning && <ProgrammeButton programme={programme} />}
    >
      <QueryState query={query}>{(board) => <BoardContent board={board} />}</QueryState>
    </Screen>
  );
}
