import type { Goal } from '@rackmates/core/models/goals';
import {
  computeGoalProgress,
  getGoalWindowStart,
  type GoalProgress,
} from '@rackmates/core/rules/goalProgress';
import type { DatedValue } from '@rackmates/core/rules/valueTrend';
import { sql } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import { listMeasurementsSince } from './measurementReads';

export type GoalSubject = Pick<Goal, 'type' | 'exerciseId' | 'minWeightKg' | 'startDate'>;

/** Returns the points that `computeGoalProgress` takes. */
export async function listGoalPoints(
  context: HistoryContext,
  subject: GoalSubject,
): Promise<DatedValue[]> {
  const { type, exerciseId } = subject;
  const windowStart = getGoalWindowStart(subject);
  if (type === 'bodyweight') return listMeasurementsSince(context, type, windowStart);
  const minWeightKg = subject.minWeightKg ?? 0;
  // `performances.reps` covers the sets without a weight.
  const mostReps = sql`max(
    iif(${minWeightKg} > 0, 0, coalesce(performances.reps, 0)),
    (SELECT coalesce(max(reps), 0) FROM rep_maxes
      WHERE workout_id = performances.workout_id AND exercise_id = ${exerciseId}
        AND round(weight_kg, 1) >= round(${minWeightKg}, 1))
  )`;
  const { rows } = await sql<DatedValue>`
    SELECT date, ${type === 'lift' ? sql`weight` : mostReps} AS value
    FROM performances JOIN workouts USING (workout_id)
    WHERE exercise_id = ${exerciseId} AND performances.started_at >= ${Date.parse(windowStart)}
    ORDER BY date
  `.execute(context.database);
  return rows.filter(({ value }) => value > 0);
}

export interface TrackedGoal {
  goal: Goal;
  progress: GoalProgress;
}

/** Open goals come first, the nearest to its target leading. */
export async function listTrackedGoals(
  context: HistoryContext,
  goals: readonly Goal[],
  today: string,
): Promise<TrackedGoal[]> {
  const trackedGoals: TrackedGoal[] = [];
  for (const goal of goals) {
    const points = await listGoalPoints(context, goal);
    trackedGoals.push({ goal, progress: computeGoalProgress(goal, points, today) });
  }
  const getPriority = ({ progress }: TrackedGoal): number =>
    progress.forecast.status === 'reached' ? -1 : progress.fraction;
  return trackedGoals.sort(
    (left, right) =>
      getPriority(right) - getPriority(left) || right.goal.updatedAt - left.goal.updatedAt,
  );
}
