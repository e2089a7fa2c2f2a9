import type { ReactElement } from 'react';
import { HomeFeed } from '../components/home/HomeFeed';
import { SplitDayAlternative, StartPanel } from '../components/home/StartPanel';
import { WeekDayCircles } from '../components/home/WeekDayCircles';
import { SyncStatusNotice } from '../components/sync/SyncStatusNotice';
import { ErrorBoundary, Screen, ScreenHeader } from '../components/ui';
import { StreakPill } from '../components/weeks/StreakPill';
import { useSelectedCrewId } from '../stores/weeks/weeksStore';

export function HomeScreen(): ReactElement {
  const hasCrew = useSelectedCrewId() !== null;
  return (
    <Screen
      header={
        <ScreenHeader title="This week" backButton="none">
          <StreakPill />
        </ScreenHeader>
      }
      footer={<StartPanel />}
    >
      {!hasCrew && <WeekDayCircles />}
      <SyncStatusNotice />
      {/* A render error in the feed must not unmount the start panel. */}
      <ErrorBoundary>
        <HomeFeed />
      </ErrorBoundary>
      <SplitDayAlternative />
    </Screen>
  );
}
