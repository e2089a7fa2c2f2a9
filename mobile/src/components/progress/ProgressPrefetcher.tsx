import { getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import type { MuscleSets } from '@rackmates/core/statistics/muscleSets';
import type { ReactNode } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useIsHistoryComplete } from '../../hooks/history/useIsHistoryComplete';
import { useOwnRanks } from '../../hooks/history/useRecords';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getMetricGraph } from '../../services/history/reads/exerciseReads';
import { listMuscleSets } from '../../services/history/reads/totalsReads';
import { getRankedExerciseId } from '../../stores/records/recordsStore';
import { useLiftProgress } from './useLiftProgress';

export function useProgressOverview(): { muscles: MuscleSets[] | undefined; isLoaded: boolean } {
  const { isPending } = useLiftProgress();
  const muscleQuery = useHistoryQuery(listMuscleSets, getWeekStartOfDate(useLocalDate()));
  return { muscles: muscleQuery.data, isLoaded: !isPending && !muscleQuery.isPending };
}

function GraphPrefetcher({ exerciseId }: { exerciseId: string }): null {
  useHistoryQuery(getMetricGraph, { exerciseIds: [exerciseId], type: 'e1rm', since: 0 });
  return null;
}

/** Caches what `ProgressSection` and the ranked lifts' graphs first show, so that each opens in one render. */
export function ProgressPrefetcher(): ReactNode {
  const { isLoaded } = useProgressOverview();
  const isHistoryComplete = useIsHistoryComplete();
  const ranks = useOwnRanks();
  if (!isLoaded || !isHistoryComplete) return null;
  return ranks.map(({ lift }) => (
    <GraphPrefetcher key={lift} exerciseId={getRankedExerciseId(lift)} />
  ));
}
