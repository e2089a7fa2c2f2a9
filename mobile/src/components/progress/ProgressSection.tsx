import type { ReactElement } from 'react';
import { useWorkoutCount } from '../../hooks/history/useRecords';
import { BodyTiles } from '../body/BodyTiles';
import { HistoryDownloadNotice } from '../history/HistoryDownloadNotice';
import { RecapLink } from '../recap/RecapLink';
import { AfterPaint, EmptyState } from '../ui';
import { ConsistencyCard } from './ConsistencyCard';
import { MuscleSetsCard } from './MuscleSetsCard';
import { useProgressOverview } from './ProgressPrefetcher';
import { StrengthCard } from './StrengthCard';

export function ProgressSection(): ReactElement {
  const hasTrained = useWorkoutCount() > 0;
  const { muscles, isLoaded } = useProgressOverview();
  return (
    <>
      <HistoryDownloadNotice />
      {hasTrained ? (
        <>
          <StrengthCard />
          {isLoaded && muscles && <MuscleSetsCard muscles={muscles} />}
        </>
      ) : (
        <EmptyState
          icon="trending-up"
          title="Your progress starts here"
          message="Finish a workout to see how your lifts move and what each muscle gets."
        />
      )}
      {isLoaded && <BodyTiles />}
      {hasTrained && isLoaded && (
        <AfterPaint>
          <ConsistencyCard />
          <RecapLink period="month" />
          <RecapLink period="year" />
        </AfterPaint>
      )}
    </>
  );
}
