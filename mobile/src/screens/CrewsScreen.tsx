import type { ReactElement } from 'react';
import { DirectThreadList } from '../components/chat/DirectThreadList';
import { ReplySwipePreloader } from '../components/chat/ReplySwipe';
import { CrewCard } from '../components/crews/CrewCard';
import { CrewOutlook } from '../components/crews/CrewOutlook';
import { CrewRemovalNotices } from '../components/crews/CrewRemovalNotices';
import { EarlierMessages } from '../components/crews/EarlierMessages';
import { AccountEmptyState } from '../components/sync/AccountEmptyState';
import { AfterPaint, Button, Notice, Row, Screen, ScreenHeader } from '../components/ui';
import { openScreen } from '../navigation/routes/navigation';
import { useCrews } from '../stores/crews/crewsStore';
import { useIsOffline } from '../stores/sync/connectionStore';

const openCreateCrew = (): void => openScreen('CreateCrew');
const openJoinCrew = (): void => openScreen('JoinCrew');

function NoCrewsState(): ReactElement {
  return (
    <AccountEmptyState
      subject="Your crews"
      icon="groups"
      title="Lift with your friends"
      message="A crew shares a chat, a weekly goal and a streak. Your workouts and records are posted there for you."
    >
      <Button label="Create a crew" onPress={openCreateCrew} />
      <Button label="Join with a code" variant="secondary" onPress={openJoinCrew} />
    </AccountEmptyState>
  );
}

export function CrewsScreen(): ReactElement {
  const crews = useCrews();
  const isOffline = useIsOffline();
  const hasCrews = crews.length > 0;
  const onlyCrew = crews.length === 1 ? crews[0] : undefined;
  const header = (
    <ScreenHeader title="Crews" backButton="none">
      {hasCrews && (
        <Row gap="sm">
          <Button label="Join" variant="secondary" size="pill" onPress={openJoinCrew} />
          <Button label="Create" size="pill" onPress={openCreateCrew} />
        </Row>
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <CrewRemovalNotices />
      {hasCrews && isOffline && (
        <Notice icon="cloud-off" message="You're offline. You can still read and write messages." />
      )}

      {hasCrews ? (
        crews.map((crew) => (
          <CrewCard key={crew.id} crew={crew}>
            {onlyCrew && <EarlierMessages threadId={crew.id} />}
          </CrewCard>
        ))
      ) : (
        <NoCrewsState />
      )}
      <DirectThreadList />
      {onlyCrew && <CrewOutlook crewId={onlyCrew.id} />}
      {hasCrews && (
        <AfterPaint>
          <ReplySwipePreloader />
        </AfterPaint>
      )}
    </Screen>
  );
}
