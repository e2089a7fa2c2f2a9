import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import type { RouteInput, RouteResponse } from '@rackmates/core/models/api';
import type { profileRoutes, TrendPoint } from '@rackmates/core/models/profiles';
import {
  buildExerciseSession,
  buildHistoryEntry,
  buildMetricGraph,
  buildTrend,
  getTrendStart,
  type MetricGraph,
  type TrendFilter,
} from '@rackmates/core/rules/history';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Database } from '../../infrastructure/database/database';
import { runOnConnection } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ExercisesService } from '../exercises/service';
import type { MembershipsService } from '../memberships/service';
import type { PersonalRecordsService } from '../personal-records/service';
import * as repository from './repository';

type HistoryRoutes = Omit<typeof profileRoutes, 'getProfile'>;

/** One function per route. */
export type HistoryService = {
  [Name in keyof HistoryRoutes]: (
    viewerId: string,
    input: RouteInput<HistoryRoutes[Name]>,
  ) => Promise<RouteResponse<HistoryRoutes[Name]>>;
};

interface HistoryDependencies extends Pick<Infrastructure, 'clock' | 'database'> {
  exercises: ExercisesService;
  memberships: MembershipsService;
  personalRecords: Pick<PersonalRecordsService, 'listRecords' | 'listWorkoutPrs'>;
}

const listIds = (workouts: readonly { id: string }[]): string[] => workouts.map(({ id }) => id);

export function createHistoryService(dependencies: HistoryDependencies): HistoryService {
  const { clock, database, exercises, memberships } = dependencies;
  const { listRecords, listWorkoutPrs } = dependencies.personalRecords;

  async function getTrend(userId: string, filter: TrendFilter): Promise<TrendPoint[]> {
    const points = await repository.sampleTrendPoints(database, userId, filter, filter.type);
    const records = await listRecords(database, userId, { exerciseIds: filter.exerciseIds });
    return buildTrend(points, records, filter);
  }

  async function getEstimateGraph(
    connection: Database,
    userId: string,
    filter: TrendFilter,
  ): Promise<MetricGraph> {
    const [points, records] = await Promise.all([
      repository.sampleTrendPoints(connection, userId, filter, 'plottedMax'),
      listRecords(connection, userId, { exerciseIds: filter.exerciseIds }),
    ]);
    return buildMetricGraph(points, records, filter);
  }

  return {
    async listHistory(viewerId, { params: { userId }, query }) {
      await memberships.assertSelfOrCrewMate(database, viewerId, userId);
      const filter = { ...query, isPostedOnly: viewerId !== userId };
      const { items, nextCursor } = await repository.listHistoryWorkouts(database, userId, filter);
      const exerciseIds = listExerciseIds(items);
      const [getExercise, prs] = await runOnConnection(database, (connection) =>
        Promise.all([
          exercises.loadExerciseLookup(connection, userId, exerciseIds),
          listWorkoutPrs(connection, listIds(items)),
        ]),
      );
      return {
        items: items.map((workout) => buildHistoryEntry(workout, getExercise, prs, workout.card)),
        nextCursor,
      };
    },

    async getComparison(viewerId, { params: { userId }, query: { lift, range } }) {
      await memberships.assertSelfOrCrewMate(database, viewerId, userId);
      const filter: TrendFilter = {
        exerciseIds: EXERCISE_IDS_BY_MAIN_LIFT[lift],
        type: 'e1rm',
        since: getTrendStart(range, clock.now()),
      };
      const [ownGraph, mateGraph] = await runOnConnection(database, (connection) =>
        Promise.all([
          getEstimateGraph(connection, viewerId, filter),
          getEstimateGraph(connection, userId, filter),
        ]),
      );
      return {
        ownPoints: ownGraph.linePoints,
        matePoints: mateGraph.linePoints,
        mateHighRepPoints: mateGraph.highRepPoints,
      };
    },

    listActivity: (userId, { query }) => repository.listActivity(database, userId, query),

    async listPartnerMonths(userId) {
      const crewMateIds = await memberships.listCrewMateIds(database, userId);
      return repository.listPartnerMonths(database, userId, crewMateIds);
    },

    async listExerciseSessions(userId, { params: { exerciseId }, query: { cursor } }) {
      const page = await repository.listExerciseWorkouts(database, userId, exerciseId, cursor);
      const prs = await listWorkoutPrs(database, listIds(page.items));
      const items = page.items.map((workout) => buildExerciseSession(workout, exerciseId, prs));
      return { ...page, items };
    },

    getExerciseTrend: (userId, { params: { exerciseId }, query: { type, range } }) =>
      getTrend(userId, {
        exerciseIds: [exerciseId],
        type,
        since: getTrendStart(range, clock.now()),
      }),
  };
}
