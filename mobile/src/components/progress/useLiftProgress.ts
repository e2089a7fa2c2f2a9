import type { LiftProgress } from '@rackmates/core/statistics/strength';
import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { listLiftProgress } from '../../services/history/reads/strengthReads';
import {
  usePinnedExerciseIds,
  useStrengthPeriodStore,
  type StrengthPeriod,
} from '../../stores/progress/progressStore';

function getStartTime(period: StrengthPeriod, today: string): number {
  if (period.type === 'all') return 0;
  const start =
    period.type === 'since'
      ? dayjs(period.startDate)
      : dayjs(today).subtract(period.monthCount, 'month');
  return start.valueOf();
}

/** Reads the main and pinned lifts for the selected period. */
export function useLiftProgress(): UseQueryResult<LiftProgress[]> {
  const today = useLocalDate();
  const since = getStartTime(
    useStrengthPeriodStore(({ period }) => period),
    today,
  );
  const now = dayjs(today).add(1, 'day').valueOf();
  return useHistoryQuery(listLiftProgress, usePinnedExerciseIds(), { since, now });
}
