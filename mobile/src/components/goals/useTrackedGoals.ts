import { omitEditState } from '@rackmates/core/rules/fieldMerge';
import type { UseQueryResult } from '@tanstack/react-query';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { listTrackedGoals, type TrackedGoal } from '../../services/history/reads/goalReads';
import { usePersonalEntities } from '../../stores/sync/personalEntitiesStore';

export function useTrackedGoals(): UseQueryResult<TrackedGoal[]> {
  // The goals are part of the query's key, which an acknowledgement must not change.
  const goals = usePersonalEntities('goal').map((goal) => ({
    ...omitEditState(goal),
    revision: 0,
  }));
  return useHistoryQuery(listTrackedGoals, goals, useLocalDate());
}
