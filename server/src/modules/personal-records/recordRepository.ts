import type { PersonalRecord, RecordsBootstrap } from '@rackmates/core/models/records';
import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import type { CandidateValue, RecordWorkout } from '@rackmates/core/rules/records';
import { RECORD_TYPES } from '@rackmates/core/rules/recordValues';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import type { PersonalRecords } from '../../infrastructure/database/schema';
import { PERFORMANCE_COLUMN_BY_RECORD_TYPE } from '../performanceColumns';

type HistorySummary = Pick<RecordsBootstrap, 'revision' | 'workoutCount'>;

/** The indexed expression, which makes "standing, or beaten since" a single range. */
export const standingUntil = sql<Date | 'infinity'>`coalesce(superseded_at, 'infinity')`;

function mapRecordRow(row: Selectable<PersonalRecords>): PersonalRecord {
  return {
    exerciseId: row.exerciseId,
    type: row.type,
    value: row.value,
    workoutId: row.workoutId,
    setId: row.setId,
    weightKg: row.weightKg,
    reps: row.reps,
    achievedAt: row.achievedAt.getTime(),
    previousValue: row.previousValue,
    supersededAt: row.supersededAt?.getTime() ?? null,
  };
}

interface RecordFilter {
  /** Also returns the records that were beaten at or after this time. */
  since?: number;
  exerciseIds?: readonly string[];
}

const selectRecords = (database: Database, userId: string, since: Date | 'infinity') =>
  database
    .selectFrom('personalRecords')
    .selectAll()
    .where('userId', '=', userId)
    .where(standingUntil, '>=', since);

const listExerciseRecordRows = precompileQuery(
  (database, userId: string, since: Date | 'infinity', exerciseIds: readonly string[]) =>
    selectRecords(database, userId, since).where('exerciseId', '=', matchAnyValue(exerciseIds)),
);

/** Returns the user's standing records. */
export async function listRecords(
  database: Database,
  userId: string,
  { since, exerciseIds }: RecordFilter = {},
): Promise<PersonalRecord[]> {
  const sinceDate = since === undefined ? 'infinity' : new Date(since);
  const rows = await (exerciseIds
    ? listExerciseRecordRows(database, userId, sinceDate, exerciseIds)
    : selectRecords(database, userId, sinceDate).execute());
  return rows.map(mapRecordRow);
}

/** Returns the records of the workouts that beat an earlier record. */
export async function listWorkoutPrs(
  database: Database,
  workoutIds: readonly string[],
): Promise<PersonalRecord[]> {
  const rows = await database
    .selectFrom('personalRecords')
    .selectAll()
    .where('workoutId', '=', matchAnyValue(workoutIds))
    .where('previousValue', 'is not', null)
    .execute();
  return rows.map(mapRecordRow);
}

export async function upsertRecords(
  database: Database,
  userId: string,
  records: readonly PersonalRecord[],
): Promise<void> {
  if (records.length === 0) return;
  // One JSON parameter, because an import can exceed the limit of 65,535 bound values.
  await sql`
    INSERT INTO personal_records (workout_id, exercise_id, type, user_id, value, previous_value,
      set_id, weight_kg, reps, achieved_at, superseded_at)
    SELECT "workoutId", "exerciseId", type, ${userId}, value, "previousValue", "setId", "weightKg",
      reps, to_timestamp("achievedAt" / 1000), to_timestamp("supersededAt" / 1000)
    FROM json_to_recordset(${JSON.stringify(records)}) AS record("workoutId" uuid,
      "exerciseId" text, type record_type, value float8, "previousValue" float8, "setId" uuid,
      "weightKg" float8, reps integer, "achievedAt" float8, "supersededAt" float8)
    ON CONFLICT (workout_id, exercise_id, type) DO UPDATE SET
      (value, previous_value, set_id, weight_kg, reps, achieved_at, superseded_at) =
      (excluded.value, excluded.previous_value, excluded.set_id, excluded.weight_kg, excluded.reps,
        excluded.achieved_at, excluded.superseded_at)
  `.execute(database);
}

export async function deleteRecords(
  database: Database,
  records: readonly PersonalRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await sql`
    DELETE FROM personal_records
    WHERE (workout_id, exercise_id, type) IN (
      SELECT * FROM json_to_recordset(${JSON.stringify(records)})
        AS record("workoutId" uuid, "exerciseId" text, type record_type))
  `.execute(database);
}

/** Far above the tolerance within which more reps at a lower weight replace a record's set. */
const CANDIDATE_WEIGHT_MARGIN_KG = 1;

/** The best value of `column` in the exercise's earlier workouts among the selected rows. */
function selectEarlierBest(column: string): RawBuilder<number> {
  return sql`coalesce(max(${sql.ref(column)}::float8) OVER (
    PARTITION BY exercise_id ORDER BY started_at GROUPS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
  ), '-infinity')`;
}

const listCandidateRows = precompileQuery(
  (database, userId: string, since: Date, exerciseIds: readonly string[]) => {
    const isCandidate = sql<boolean>`${sql.ref('bestE1rmKg')} > ${selectEarlierBest('bestE1rmKg')}
    OR best_reps > ${selectEarlierBest('bestReps')}
    OR best_weight_kg + ${CANDIDATE_WEIGHT_MARGIN_KG} > ${selectEarlierBest('bestWeightKg')}`;
    const performances = database
      .selectFrom('exercisePerformances')
      .select(['exerciseId', 'workoutId', 'startedAt', 'bestE1rmKg', 'bestWeightKg', 'bestReps'])
      .select(['bestWeightReps as reps', isCandidate.as('isCandidate')])
      .where('userId', '=', userId)
      .where('exerciseId', '=', matchAnyValue(exerciseIds))
      .where('startedAt', '>=', since);
    return database
      .selectFrom(performances.as('performance'))
      .selectAll()
      .where('isCandidate', '=', true);
  },
);

/** Returns the best values of the exercises in each workout since `since` that can hold a record. */
export async function listCandidateValues(
  database: Database,
  userId: string,
  { since, exerciseIds }: Required<RecordFilter>,
): Promise<CandidateValue[]> {
  const rows = await listCandidateRows(database, userId, new Date(since), exerciseIds);
  return rows.flatMap(({ exerciseId, workoutId, startedAt, reps, ...values }) =>
    RECORD_TYPES.flatMap((type) => {
      const value = values[PERFORMANCE_COLUMN_BY_RECORD_TYPE[type]];
      const achievedAt = startedAt.getTime();
      return value === null ? [] : { exerciseId, workoutId, achievedAt, type, value, reps };
    }),
  );
}

export async function listWorkoutBlocks(
  database: Database,
  workoutIds: readonly string[],
): Promise<RecordWorkout[]> {
  if (workoutIds.length === 0) return [];
  const rows = await database
    .selectFrom('workouts')
    .select(['id', 'startedAt', 'blocks'])
    .where('id', '=', matchAnyValue(workoutIds))
    .$narrowType<{ blocks: WorkoutBlock[] }>()
    .execute();
  return rows.map((row) => ({ ...row, startedAt: row.startedAt.getTime() }));
}

/** Returns the start of the oldest of the user's latest `workoutCount` workouts; 0 when there are fewer. */
export async function getRecentHistoryStart(
  database: Database,
  userId: string,
  workoutCount: number,
): Promise<number> {
  const row = await database
    .selectFrom('workouts')
    .select('startedAt')
    .where('userId', '=', userId)
    .where('status', '=', 'finished')
    .orderBy('startedAt', 'desc')
    .offset(workoutCount - 1)
    .limit(1)
    .executeTakeFirst();
  return row?.startedAt.getTime() ?? 0;
}

export async function listWorkoutIdsSince(
  database: Database,
  userId: string,
  since: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('workouts')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'finished')
    .where('startedAt', '>=', new Date(since))
    .execute();
  return rows.map(({ id }) => id);
}

export type WorkoutOrigin = Pick<Workout, 'id' | 'importId' | 'startedAt'>;

export async function listWorkoutOrigins(
  database: Database,
  workoutIds: readonly string[],
): Promise<WorkoutOrigin[]> {
  if (workoutIds.length === 0) return [];
  const rows = await database
    .selectFrom('workouts')
    .select(['id', 'importId', 'startedAt'])
    .where('id', '=', matchAnyValue(workoutIds))
    .execute();
  return rows.map((row) => ({ ...row, startedAt: row.startedAt.getTime() }));
}

export async function getHistorySummary(
  database: Database,
  userId: string,
): Promise<HistorySummary> {
  const summary = await database
    .selectFrom('historySummaries')
    .select(['revision', 'workoutCount'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return summary ?? { revision: 0, workoutCount: 0 };
}

/** Adds `workoutCountDelta` to the count and increments the revision. */
export const updateHistorySummary = precompileQuery(
  (database, userId: string, workoutCountDelta: number) =>
    database
      .insertInto('historySummaries')
      .values({ userId, workoutCount: workoutCountDelta })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet((builder) => ({
          workoutCount: builder('historySummaries.workoutCount', '+', workoutCountDelta),
          revision: builder('historySummaries.revision', '+', 1),
        })),
      ),
);
