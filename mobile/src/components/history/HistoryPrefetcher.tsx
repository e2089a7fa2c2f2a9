import { usePagedHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { listHistoryEntries } from '../../services/history/reads/workoutReads';
import { useMonthActivity } from './ActivityOverview';

/** Keeps what `HistorySection` first shows in the query cache, so that it opens in one render. */
export function HistoryPrefetcher(): null {
  usePagedHistoryQuery(listHistoryEntries, null);
  useMonthActivity(useLocalDate().slice(0, 7));
  return null;
}
