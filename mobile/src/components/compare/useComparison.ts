import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import type { MainLift } from '@rackmates/core/models/exercises';
import { profileRoutes, type Comparison, type TrendRange } from '@rackmates/core/models/profiles';
import type { PublicUser } from '@rackmates/core/models/users';
import { getTrendStart, type MetricGraph } from '@rackmates/core/rules/history';
import type { UseQueryResult } from '@tanstack/react-query';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useOwnRanks } from '../../hooks/history/useRecords';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getMetricGraph } from '../../services/history/reads/exerciseReads';
import { useComparisonStore } from '../../stores/compare/comparisonStore';
import { useCrewMates } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

export interface LiftComparison {
  mate: PublicUser;
  lift: MainLift;
  /** Each graph is `undefined` while it is read. */
  ownGraph: MetricGraph | undefined;
  mateGraph: MetricGraph | undefined;
  query: UseQueryResult<Comparison>;
}

/** Returns the crew-mate `userId`, else the one compared last, else the first who is not blocked. */
export function useComparedMate(userId?: string): PublicUser | undefined {
  const mates = useCrewMates();
  const blockedIds = useBlockedUserIds();
  const lastMateId = useComparisonStore(({ mateId }) => mateId);
  const unblockedMates = mates.filter(({ id }) => !blockedIds.has(id));
  return (
    mates.find(({ id }) => id === userId) ??
    unblockedMates.find(({ id }) => id === lastMateId) ??
    unblockedMates[0]
  );
}

/** Returns the lift compared last, else one that the user has logged, preferably the bench press. */
function useComparedLift(): MainLift {
  const lastLift = useComparisonStore(({ lift }) => lift);
  const loggedLifts = useOwnRanks().map(({ lift }) => lift);
  if (lastLift) return lastLift;
  return loggedLifts.includes('bench') ? 'bench' : (loggedLifts[0] ?? 'bench');
}

export function useComparison(mate: PublicUser, range: TrendRange): LiftComparison {
  const lift = useComparedLift();
  const query = useApiQuery(profileRoutes.getComparison, {
    params: { userId: mate.id },
    query: { lift, range },
  });
  const { data: ownGraph } = useHistoryQuery(getMetricGraph, {
    exerciseIds: EXERCISE_IDS_BY_MAIN_LIFT[lift],
    type: 'e1rm',
    since: getTrendStart(range, Date.parse(useLocalDate())),
  });
  const mateGraph = query.data && {
    linePoints: query.data.matePoints,
    highRepPoints: query.data.mateHighRepPoints ?? [],
  };
  return { mate, lift, ownGraph, mateGraph, query };
}
