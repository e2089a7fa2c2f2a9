/** Every query reads one range of an index per participant, so none grows with their history. */
import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import type { AllOutSet } from '@rackmates/core/models/crewProgrammes';
import type { PerformedSet } from '@rackmates/core/models/training';
import { addDays, getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import type { LiftResult, WorkoutTiming } from '@rackmates/core/rules/crewProgrammes/board';
import { getLastDate } from '@rackmates/core/rules/crewProgrammes/schedule';
import { BASELINE_PERIOD_MS } from '@rackmates/core/rules/liftGain';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { convertToEpochMs, matchAnyValue } from '../../infrastructure/database/expressions';
import type { StoredProgramme } from './repository';

export interface DayWorkout extends WorkoutTiming {
  id: string;
  userId: string;
}

export interface UserLiftResult extends LiftResult {
  userId: string;
}

export interface LoggedPerformance {
  userId: string;
  exerciseId: string;
  customExercise: AllOutSet['exercise'] | null;
  performedBlocks: PerformedSet[][];
}

/** Returns the participants' counted workouts of the programme's split days, in its weeks. */
export function listDayWorkouts(
  database: Database,
  programme: StoredProgramme,
): Promise<DayWorkout[]> {
  const { startDate, dayIds, authorId, authorDayIds, participations } = programme;
  return database
    .selectFrom('workouts')
    .select(['id', 'userId', 'localDate', convertToEpochMs('startedAt').as('startedAt')])
    .where('userId', '=', matchAnyValue(participations.map(({ userId }) => userId)))
    .where('isCounted', '=', sql.lit(true))
    .where((builder) =>
      builder.between('weekStart', getWeekStartOfDate(startDate), getLastDate(programme)),
    )
    .where(
      sql<boolean>`(split_day_id = ANY(${dayIds})
        OR (user_id = ${authorId} AND split_day_id = ANY(${authorDayIds})))`,
    )
    .execute();
}

/** Returns the results from each participant's baseline period to just after the last date. */
export async function listLiftResults(
  database: Database,
  programme: StoredProgramme,
): Promise<UserLiftResult[]> {
  const ranges = programme.participations.flatMap(({ userId, joinedAt }) =>
    programme.lifts.flatMap((lift) =>
      EXERCISE_IDS_BY_MAIN_LIFT[lift].map((exerciseId) => ({
        userId,
        lift,
        exerciseId,
        since: new Date(joinedAt - BASELINE_PERIOD_MS),
      })),
    ),
  );
  // OFFSET 0 keeps the planner from flattening the subquery into a join over whole histories.
  const { rows } = await sql<UserLiftResult>`
    SELECT range."userId", range.lift, result.*
    FROM json_to_recordset(${JSON.stringify(ranges)})
      AS range("userId" uuid, lift text, "exerciseId" text, since timestamptz),
    LATERAL (
      SELECT best_e1rm_kg AS "e1rmKg", ${convertToEpochMs('performance.startedAt')} AS started_at,
        (SELECT local_date FROM workouts WHERE id = performance.workout_id)
      FROM exercise_performances AS performance
      WHERE user_id = range."userId" AND exercise_id = range."exerciseId"
        AND started_at >= range.since AND started_at < ${new Date(addDays(getLastDate(programme), 2))}
        AND best_e1rm_kg IS NOT NULL
      OFFSET 0
    ) AS result
  `.execute(database);
  return rows;
}

/** Latest first. */
export function listPerformances(
  database: Database,
  workoutIds: readonly string[],
): Promise<LoggedPerformance[]> {
  const customExercise = sql`(
    SELECT json_build_object('id', id, 'name', name, 'trackingType', tracking_type)
    FROM custom_exercises
    WHERE user_id = performance.user_id
      AND id = substring(performance.exercise_id FROM '^[0-9a-f-]{36}$')::uuid)`;
  return database
    .selectFrom('exercisePerformances as performance')
    .select(['userId', 'exerciseId', 'performedBlocks', customExercise.as('customExercise')])
    .where('workoutId', '=', matchAnyValue(workoutIds))
    .orderBy('startedAt', 'desc')
    .orderBy('exerciseId')
    .$castTo<LoggedPerformance>()
    .execute();
}
