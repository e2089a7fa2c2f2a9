import { getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import type { MuscleSets } from '@rackmates/core/statistics/muscleSets';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { listMuscleSets } from '../../services/history/reads/totalsReads';
import { useLiftProgress } from './useLiftProgress';

export function useProgressOverview(): { muscles: MuscleSets[] | undefined; isLoaded: boolean } {
  const { isPending } = useLiftProgress();
  const muscleQuery = useHistoryQuery(listMuscleSets, getWeekStartOfDate(useLocalDate()));
  return { muscles: muscleQuery.data, isLoaded: !isPending && !muscleQuery.isPending };
}

/** Keeps what `ProgressSection` first shows in the query cache, so that it opens in one render. */
export function ProgressPrefetcher(): null {
  useProgressOverview();
  return null;
}
