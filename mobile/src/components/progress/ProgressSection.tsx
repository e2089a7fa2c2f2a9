import type { ReactElement } from 'react';
import { useWorkoutCount } from '../../hooks/history/useRecords';
import { HistoryDownloadNotice } from '../history/HistoryDownloadNotice';
import { EmptyState } from '../ui';

export function ProgressSection(): ReactElement {
  const hasTrained = useWorkoutCount() > 0;
  return (
    <>
      <HistoryDownloadNotice />
      {!hasTrained && (
        <EmptyState
          icon="trending-up"
          title="Your progress starts here"
          message="Finish a workout to see how your lifts move and what each muscle gets."
        />
      )}
    </>
  );
}
