import type { PerformedSet } from '@rackmates/core/models/training';
import type { SetValues } from '@rackmates/core/models/workouts';
import { TRACKING_DEFINITIONS } from '@rackmates/core/rules/tracking';
import type { BestsByExerciseId } from '@rackmates/core/statistics/bests';
import {
  BEST_METRICS,
  findBestSet,
  isLowerBetter,
  listPaceRecords,
  type BestMetric,
} from '@rackmates/core/statistics/metrics';
import { PACE_DISTANCES_M } from '@rackmates/core/statistics/paceDistances';
import { sql } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import { END_OF_TIME, type HistoryTables } from '../schema';
import { listRepMaxes } from './exerciseReads';
import type { WorkoutKey } from './workoutPages';

interface StoredBest extends WorkoutKey {
  metric: BestMetric;
  value: number;
  /** Absent for a whole session. */
  set: SetValues | undefined;
}

export interface StoredBests {
  repMaxes: HistoryTables['repMaxes'][];
  bests: StoredBest[];
}

async function listPaceBests(
  { database, getExercise }: HistoryContext,
  exerciseId: string,
  endTime: number,
): Promise<StoredBest[]> {
  const { trackingType } = getExercise(exerciseId);
  if (!TRACKING_DEFINITIONS[trackingType].hasPace) return [];
  const queries = PACE_DISTANCES_M.map(
    (minDistanceM) => sql`
      SELECT * FROM paces WHERE rowid = (
        SELECT rowid FROM paces
        WHERE exercise_id = ${exerciseId} AND min_distance_m = ${minDistanceM} AND started_at < ${endTime}
        ORDER BY pace, started_at LIMIT 1
      )`,
  );
  const { rows } = await sql<
    HistoryTables['paces']
  >`${sql.join(queries, sql` UNION ALL `)}`.execute(database);
  const sets = rows.map((row) => ({ ...row, weightKg: 0, reps: 0 }));
  return listPaceRecords(sets, trackingType).map(({ set, value }) => {
    const { workoutId, startedAt } = set;
    return { metric: 'pace', value, set, workoutId, startedAt };
  });
}

/** Returns the bests of the workouts that started before `endTime`. */
export async function getExerciseBests(
  context: HistoryContext,
  exerciseId: string,
  endTime: number = END_OF_TIME,
): Promise<StoredBests> {
  // The unary plus keeps the planner on the metric's index, and off that of the start time.
  const queries = BEST_METRICS.filter((metric) => metric !== 'pace').map(
    (metric) => sql`
      SELECT ${metric} AS metric, ${sql.ref(metric)} AS value, workout_id, started_at, blocks
      FROM performances WHERE rowid = (
        SELECT rowid FROM performances
        WHERE exercise_id = ${exerciseId} AND ${sql.ref(metric)} IS NOT NULL AND +started_at < ${endTime}
        ORDER BY ${sql.ref(metric)} ${isLowerBetter(metric) ? sql`ASC` : sql`DESC`}, started_at LIMIT 1
      )`,
  );
  const { rows } = await sql<Omit<StoredBest, 'set'> & { blocks: string }>`
    ${sql.join(queries, sql` UNION ALL `)}
  `.execute(context.database);
  const { trackingType } = context.getExercise(exerciseId);
  const bests = rows.map(({ blocks, ...best }) => {
    const sets = (JSON.parse(blocks) as PerformedSet[][]).flat();
    const set =
      best.metric === 'sessionVolume'
        ? undefined
        : findBestSet(best.metric, sets, trackingType)?.set;
    return { ...best, set };
  });
  const paceBests = await listPaceBests(context, exerciseId, endTime);
  return {
    bests: [...bests, ...paceBests],
    repMaxes: await listRepMaxes(context, exerciseId, endTime),
  };
}

export async function listEarlierBests(
  context: HistoryContext,
  exerciseIds: readonly string[],
  endTime: number,
): Promise<BestsByExerciseId> {
  const entries = exerciseIds.map(
    async (id) => [id, await getExerciseBests(context, id, endTime)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}
