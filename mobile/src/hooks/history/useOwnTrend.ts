import type { TrendPoint, TrendRange } from '@rackmates/core/models/profiles';
import { getTrendStart } from '@rackmates/core/rules/history';
import type { RecordType } from '@rackmates/core/rules/recordValues';
import type { UseQueryResult } from '@tanstack/react-query';
import { getTrend } from '../../services/history/reads/exerciseReads';
import { useLocalDate } from '../time/useLocalDate';
import { useHistoryQuery } from './useHistoryQuery';

/** The points are oldest first. */
export function useOwnTrend(
  exerciseIds: readonly string[],
  type: RecordType,
  range: TrendRange,
): UseQueryResult<TrendPoint[]> {
  const since = getTrendStart(range, Date.parse(useLocalDate()));
  return useHistoryQuery(getTrend, {
    exerciseIds,
    type,
    since,
    omitsHighRepSessions: type === 'e1rm',
  });
}
