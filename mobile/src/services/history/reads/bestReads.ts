import type { PerformedSet } from '@rackmates/core/models/training';
import type { SetValues } from '@rackmates/core/models/workouts';
import type { BestsByExerciseId } from '@rackmates/core/statistics/bests';
import {
  BEST_METRICS,
  findBestSet,
  isLowerBetter,
  type BestMetric,
} from '@rackmates/core/statistics/metrics';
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

/** Returns the bests of the workouts that started before `endTime`. */
export async function getExerciseBests(
  context: HistoryContext,
  exerciseId: string,
  endTime: number = END_OF_TIME,
): Promise<StoredBests> {
  // The unary plus keeps the planner on the metric's index, and off that of the start time.
  const queries = BEST_METRICS.map(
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
  return { bests, repMaxes: await listRepMaxes(context, exerciseId, endTime) };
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
