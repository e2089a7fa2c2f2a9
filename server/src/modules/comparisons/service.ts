import {
  EXERCISE_IDS_BY_MAIN_LIFT,
  findMainLift,
  MAIN_LIFT_EXERCISE_IDS,
  MAIN_LIFTS,
} from '@rackmates/core/catalog/mainLifts';
import type { RouteInput, RouteResponse } from '@rackmates/core/models/api';
import type { comparisonRoutes } from '@rackmates/core/models/comparisons';
import type { Exercise, MainLift, TrackingType } from '@rackmates/core/models/exercises';
import { getTrendStart } from '@rackmates/core/rules/history';
import { hasRecords } from '@rackmates/core/rules/recordValues';
import {
  compareSessions,
  computeMetricTrend,
  getComparisonKey,
  type ComparedSession,
} from '@rackmates/core/statistics/mateComparison';
import { computeSessionMetrics } from '@rackmates/core/statistics/metrics';
import type { Database } from '../../infrastructure/database/database';
import { runOnConnection } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ExercisesService } from '../exercises/service';
import type { MembershipsService } from '../memberships/service';
import * as repository from './repository';

/** Bounds the rows read for a user who has many custom exercises of one name. */
const MAX_MERGED_EXERCISES = 5;

type ComparisonRoutes = typeof comparisonRoutes;
type ExerciseSession = ComparedSession & { exerciseId: string };

/** One function per route. None reads a bodyweight. */
export type ComparisonsService = {
  [Name in keyof ComparisonRoutes]: (
    viewerId: string,
    input: RouteInput<ComparisonRoutes[Name]>,
  ) => Promise<RouteResponse<ComparisonRoutes[Name]>>;
};

interface ComparisonsDependencies extends Pick<Infrastructure, 'clock' | 'database'> {
  exercises: ExercisesService;
  memberships: MembershipsService;
}

function listMatchingIds(candidates: readonly Exercise[], exercise: Exercise): string[] {
  const key = getComparisonKey(exercise);
  return candidates
    .filter((candidate) => getComparisonKey(candidate) === key)
    .slice(0, MAX_MERGED_EXERCISES)
    .map(({ id }) => id);
}

export function createComparisonsService(
  dependencies: ComparisonsDependencies,
): ComparisonsService {
  const { clock, database, exercises, memberships } = dependencies;

  function readPair<Input, Result>(
    [ownInput, mateInput]: [Input, Input],
    read: (connection: Database, input: Input) => Promise<Result>,
  ): Promise<[Result, Result]> {
    return runOnConnection(database, (connection) =>
      Promise.all([read(connection, ownInput), read(connection, mateInput)]),
    );
  }

  async function listLoggedExercises(connection: Database, userId: string): Promise<Exercise[]> {
    const exerciseIds = await repository.listLoggedExerciseIds(connection, userId);
    return exerciseIds.map(await exercises.loadExerciseLookup(connection, userId, exerciseIds));
  }

  async function listSessions(
    connection: Database,
    userId: string,
    trackingType: TrackingType,
    filter: Omit<repository.SessionFilter, 'includesSets'>,
  ): Promise<ExerciseSession[]> {
    const includesSets = !hasRecords(trackingType);
    const rows = await repository.sampleSessions(connection, userId, { ...filter, includesSets });
    return rows.map(({ startedAt, performedBlocks, ...fields }) => ({
      assistance: null,
      duration: null,
      distance: null,
      pace: null,
      ...fields,
      ...(performedBlocks && computeSessionMetrics(performedBlocks.flat(), trackingType)),
      startedAt: startedAt.getTime(),
    }));
  }

  return {
    async listLiftChanges(viewerId, { params: { userId }, query: { range } }) {
      await memberships.assertSelfOrCrewMate(database, viewerId, userId);
      const now = clock.now();
      const since = getTrendStart(range, now);
      const filter = { exerciseIds: MAIN_LIFT_EXERCISE_IDS, since, includesGraph: false };
      const [ownSessions, mateSessions] = await readPair([viewerId, userId], (connection, id) =>
        listSessions(connection, id, 'weighted', filter),
      );
      const getPercent = (sessions: ExerciseSession[], lift: MainLift): number | null =>
        computeMetricTrend(
          { id: EXERCISE_IDS_BY_MAIN_LIFT[lift][0], trackingType: 'weighted' },
          sessions.filter(({ exerciseId }) => findMainLift(exerciseId) === lift),
          { since, now },
          'e1rm',
        ).percent;
      return {
        lifts: MAIN_LIFTS.map((lift) => ({
          lift,
          ownPercent: getPercent(ownSessions, lift),
          matePercent: getPercent(mateSessions, lift),
        })),
      };
    },

    async listSharedExercises(viewerId, { params: { userId } }) {
      await memberships.assertSelfOrCrewMate(database, viewerId, userId);
      const [own, mate] = await readPair([viewerId, userId], listLoggedExercises);
      const mateKeys = new Set(mate.map(getComparisonKey));
      const ownIdsByKey = new Map(own.map((exercise) => [getComparisonKey(exercise), exercise.id]));
      return {
        exerciseIds: [...ownIdsByKey].flatMap(([key, id]) => (mateKeys.has(key) ? id : [])),
      };
    },

    async getExerciseComparison(viewerId, { params: { userId, exerciseId }, query: { range } }) {
      await memberships.assertSelfOrCrewMate(database, viewerId, userId);
      const [ownExercises, mateExercises] = await readPair([viewerId, userId], listLoggedExercises);
      const exercise = ownExercises.find(({ id }) => id === exerciseId);
      const mateIds = exercise ? listMatchingIds(mateExercises, exercise) : [];
      if (!exercise || mateIds.length === 0) return { metrics: [] };

      const now = clock.now();
      const since = getTrendStart(range, now);
      const [own, mate] = await readPair(
        [
          { ownerId: viewerId, exerciseIds: listMatchingIds(ownExercises, exercise) },
          { ownerId: userId, exerciseIds: mateIds },
        ],
        (connection, { ownerId, exerciseIds }) =>
          listSessions(connection, ownerId, exercise.trackingType, {
            exerciseIds,
            since,
            includesGraph: true,
          }),
      );
      return { metrics: compareSessions(exercise, { own, mate }, { since, now }) };
    },
  };
}
