import {
  getHistorySummary,
  subscribeToSummary,
  type HistorySummary,
} from '../../stores/history/summaryStore';
import { useDeferredStore } from '../ui/useDeferredStore';

const SUMMARY_STORE = { getState: getHistorySummary, subscribe: subscribeToSummary };
const selectPerformances = (summary: HistorySummary): HistorySummary['performances'] =>
  summary.performances;

/** As `usePerformances`, for a screen that Finish covers: the card is painted before it changes. */
export function useDeferredPerformances(): HistorySummary['performances'] {
  return useDeferredStore(SUMMARY_STORE, selectPerformances);
}
