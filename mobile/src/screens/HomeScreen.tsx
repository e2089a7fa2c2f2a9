import type { ReactElement } from 'react';
import { HomeFeed } from '../components/home/HomeFeed';
import { StartPanel } from '../components/home/StartPanel';
import { WeekDayCircles } from '../components/home/WeekDayCircles';
import { SyncStatusNotice } from '../components/sync/SyncStatusNotice';
import { ErrorBoundary, Screen, ScreenHeader } from '../components/ui';
import { StreakPill } from '../components/weeks/StreakPill';

export function HomeScreen(): ReactElement {
  return (
    <Screen
      header={
        <ScreenHeader title="This week" backButton="none">
          <StreakPill />
        </ScreenHeader>
      }
      footer={<StartPanel />}
    >
      <WeekDayCircles />
      <SyncStatusNotice />
      {/* A render error in the feed must not unmount the start panel. */}
      <ErrorBoundary>
        <HomeFeed />
      </ErrorBoundary>
    </Screen>
  );
}
