import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useWorkoutCount } from '../../hooks/history/useRecords';
import { getSession } from '../../stores/account/accountSession';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { Column, ProgressBar, Text } from '../ui';
import { PartialHistoryNotice } from './PartialHistoryNotice';

/** Accompanies what is read from the user's history, while the device has only a part of it. */
export function HistoryDownloadNotice(): ReactElement | null {
  const { statusStore, downloadChanges } = getSession().history;
  const progress = useStore(statusStore, (status) => status.progress);
  const error = useStore(statusStore, (status) => status.error);
  const recentCount = useWorkoutsStore(({ finishedWorkouts }) => finishedWorkouts.length);
  const hasOlderWorkouts = useWorkoutCount() > recentCount;
  if (progress === null || !hasOlderWorkouts) return null;
  if (error) return <PartialHistoryNotice error={error} onRetry={downloadChanges} />;
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        Downloading your history · {Math.floor(progress * 100)}%
      </Text>
      <ProgressBar label="History download" progress={progress} />
    </Column>
  );
}
