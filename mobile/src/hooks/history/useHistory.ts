import {
  profileRoutes,
  type ActivityEntry,
  type ExerciseSession,
  type HistoryEntry,
  type TrendPoint,
  type TrendRange,
} from '@rackmates/core/models/profiles';
import type { Workout } from '@rackmates/core/models/workouts';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import {
  buildExerciseSession,
  buildHistoryEntry,
  buildTrendPoint,
  getTrendStart,
  mergeTrendPoints,
} from '@rackmates/core/rules/history';
import { listRecordCandidates } from '@rackmates/core/rules/records';
import type { RecordType } from '@rackmates/core/rules/recordValues';
import { computeVolumeKg } from '@rackmates/core/rules/workoutStats';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { getNow } from '../../services/appServices';
import type { CardChange } from '../../services/cards/cardKinds';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCardsStore } from '../../stores/cards/cardsStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { getWorkoutPrs } from '../../stores/records/recordsStore';
import { useApiQuery } from '../sync/useApiQuery';
import { usePagedQuery } from '../sync/usePagedQuery';
import { useWorkoutOverlay } from './useWorkoutOverlay';

/** The user's own history. Every hook here includes the device's workouts, so it works offline. */

export interface PagedItems<Item> {
  items: Item[];
  query: UseInfiniteQueryResult<Item[]>;
}

function getLoadedStart(query: UseInfiniteQueryResult<{ startedAt: number }[]>): number {
  return (query.hasNextPage && query.data?.at(-1)?.startedAt) || 0;
}

function applyCardChange(entry: HistoryEntry, change: CardChange | undefined): HistoryEntry {
  return change?.isDeletion || change?.decoration ? { ...entry, card: change.decoration } : entry;
}

/** With `date`, only the workouts of that day. */
export function useHistoryEntries(date: string | undefined): PagedItems<HistoryEntry> {
  const params = { userId: useCurrentUserId() };
  const query = usePagedQuery(profileRoutes.listHistory, { params, query: { date } });
  const recentCards = useCardsStore((state) => state.recentCards);
  const cardChanges = useCardsStore((state) => state.changes);
  const buildItems = useCallback(
    (workout: Workout) => {
      const card = recentCards.find(({ id }) => id === workout.id)?.decoration ?? null;
      const entry = buildHistoryEntry(workout, getExercise, getWorkoutPrs(workout), card);
      return !date || entry.stats.date === date ? [entry] : [];
    },
    [date, recentCards],
  );
  const entries = useWorkoutOverlay(query.data, buildItems, getLoadedStart(query));
  const items = useMemo(
    () => entries.map((entry) => applyCardChange(entry, cardChanges[entry.workoutId]?.entity)),
    [cardChanges, entries],
  );
  return { query, items };
}

function buildActivityEntries(workout: Workout): ActivityEntry[] {
  const { id: workoutId, startedAt, timeZone } = workout;
  const volumeKg = computeVolumeKg(workout, getExercise);
  return [{ workoutId, startedAt, date: getLocalDate(startedAt, timeZone), volumeKg }];
}

/** `entries` can include workouts outside the two dates. */
export function useActivity(
  fromDate: string,
  toDate: string,
): { entries: ActivityEntry[]; query: UseQueryResult<ActivityEntry[]> } {
  const query = useApiQuery(profileRoutes.listActivity, { query: { fromDate, toDate } });
  return { query, entries: useWorkoutOverlay(query.data, buildActivityEntries) };
}

export function useExerciseSessions(exerciseId: string): PagedItems<ExerciseSession> {
  const input = { params: { exerciseId }, query: {} };
  const query = usePagedQuery(profileRoutes.listExerciseSessions, input);
  const buildItems = useCallback(
    (workout: Workout) => {
      const session = buildExerciseSession(workout, exerciseId, getWorkoutPrs(workout));
      return session.sets.length > 0 ? [session] : [];
    },
    [exerciseId],
  );
  return { query, items: useWorkoutOverlay(query.data, buildItems, getLoadedStart(query)) };
}

interface TrendSelection {
  /** Keep the array's identity stable. */
  exerciseIds: readonly string[];
  type: RecordType;
  range: TrendRange;
}

/** Returns the points oldest first. */
export function useOwnTrend(
  serverPoints: TrendPoint[] | undefined,
  { exerciseIds, type, range }: TrendSelection,
): TrendPoint[] {
  const buildItems = useCallback(
    (workout: Workout) =>
      listRecordCandidates(workout, getExercise)
        .filter(
          (candidate) => candidate.type === type && exerciseIds.includes(candidate.exerciseId),
        )
        .filter(({ achievedAt }) => achievedAt >= getTrendStart(range, getNow()))
        .map(buildTrendPoint),
    [exerciseIds, range, type],
  );
  // The server samples a long range, so a workout before its latest point is not missing.
  const points = useWorkoutOverlay(serverPoints, buildItems, serverPoints?.at(-1)?.startedAt);
  return useMemo(() => mergeTrendPoints(points), [points]);
}
