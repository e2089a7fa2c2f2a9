import { MAIN_LIFT_EXERCISE_IDS } from '@rackmates/core/catalog/mainLifts';
import type { PersonalRecord } from '@rackmates/core/models/records';
import { addDays } from '@rackmates/core/rules/calendar';
import {
  addPeriods,
  EMPTY_TOTALS,
  getPeriodEnd,
  getPeriodStart,
} from '@rackmates/core/rules/totals';
import {
  findFavoriteExercise,
  parseRecapId,
  summarizeRecords,
  type Recap,
  type RecapPeriod,
} from '@rackmates/core/statistics/recap';
import { sql } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import { parseRecord } from '../indexing/recordIndex';
import { ALL_EXERCISES } from '../schema';
import { findBodyweightKg } from './measurementReads';
import { listExerciseTotals, listTotals } from './totalsReads';
import { listPrs } from './workoutPages';
import { listActivity } from './workoutReads';

async function listMainLiftRecords(
  { database }: HistoryContext,
  endTime: number,
): Promise<PersonalRecord[]> {
  const { rows } = await sql<{ record: string }>`
    SELECT record FROM json_each(${JSON.stringify(MAIN_LIFT_EXERCISE_IDS)}) exercise CROSS JOIN records
    WHERE records.rowid = (
      SELECT rowid FROM records earlier
      WHERE exercise_id = exercise.value AND earlier.type = 'e1rm' AND started_at < ${endTime}
      ORDER BY started_at DESC, valid_until DESC LIMIT 1)
  `.execute(database);
  return rows.map(parseRecord);
}

/** Returns `null` unless `recapId` names a period with a workout. */
export async function getRecap(context: HistoryContext, recapId: string): Promise<Recap | null> {
  const { period, startDate: fromDate } = parseRecapId(recapId) ?? {};
  if (!period || !fromDate) return null;
  const range = { period, fromDate, toDate: getPeriodEnd(period, fromDate) };
  const workouts = await listActivity(context, range);
  if (workouts.length === 0) return null;
  const startTimes = workouts.map(({ startedAt }) => startedAt);
  const totals = await listTotals(context, {
    ...range,
    fromDate: addPeriods(period, fromDate, -1),
  });
  const partners = await context.database
    .selectFrom('partnerMonths')
    .select(({ fn }) => ['userId', fn.sum<number>('workoutCount').as('workoutCount')])
    .where((builder) => builder.between('startDate', fromDate, range.toDate))
    .groupBy('userId')
    .orderBy('workoutCount', 'desc')
    .execute();
  return {
    ...summarizeRecords(
      await listPrs(
        context,
        workouts.map(({ workoutId }) => workoutId),
      ),
    ),
    totals: totals.at(-1) ?? EMPTY_TOTALS,
    previousTotals: totals.at(-2) ?? EMPTY_TOTALS,
    initialRecords: await listMainLiftRecords(context, Math.min(...startTimes)),
    finalRecords: await listMainLiftRecords(context, Math.max(...startTimes) + 1),
    initialBodyweightKg: await findBodyweightKg(context, addDays(fromDate, -1)),
    finalBodyweightKg: await findBodyweightKg(context, range.toDate),
    favoriteExercise: findFavoriteExercise(await listExerciseTotals(context, range)),
    partners,
  };
}

/** Returns the latest completed period with a workout, or else the current one. */
export async function getLatestRecapId(
  context: HistoryContext,
  period: RecapPeriod,
  today: string,
): Promise<string> {
  const row = await context.database
    .selectFrom('totals')
    .select('startDate')
    .where((builder) => builder.and({ exerciseId: ALL_EXERCISES, period }))
    .where('startDate', '<', getPeriodStart(period, today))
    .orderBy('startDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (row?.startDate ?? today).slice(0, period === 'year' ? 4 : 7);
}
