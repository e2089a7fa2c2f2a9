import { metricSchema, type Measurement, type Metric } from '@rackmates/core/models/measurements';
import { getMeasurementId } from '@rackmates/core/rules/measurementMerge';
import { sql } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import type { HistoryDatabase } from '../schema';

export type LoggedMeasurement = Measurement & { value: number };

const VISIBLE_JSON = sql<string>`coalesce(pending, synced)`;

function parseRows(rows: readonly { json: string }[]): LoggedMeasurement[] {
  return rows.map(({ json }) => JSON.parse(json) as LoggedMeasurement).reverse();
}

function selectLatest(database: HistoryDatabase, metric: Metric, minDate = '0000') {
  return database
    .selectFrom('entities')
    .select(VISIBLE_JSON.as('json'))
    .where('kind', '=', 'measurement')
    .where('id', '>=', getMeasurementId({ metric, date: minDate }))
    .where('id', '<', getMeasurementId({ metric, date: '9999' }))
    .where(sql`json_extract(${VISIBLE_JSON}, '$.value')`, 'is not', null)
    .orderBy('id', 'desc');
}

/** Returns the latest `maxCount` values of `metric`, or all of them, oldest first. */
export async function listMeasurements(
  { database }: HistoryContext,
  metric: Metric,
  maxCount = -1,
): Promise<LoggedMeasurement[]> {
  return parseRows(await selectLatest(database, metric).limit(maxCount).execute());
}

/** Returns the values of `metric` from `date` on, oldest first. */
export async function listMeasurementsSince(
  { database }: HistoryContext,
  metric: Metric,
  date: string,
): Promise<LoggedMeasurement[]> {
  return parseRows(await selectLatest(database, metric, date).execute());
}

/** Returns the last weigh-in up to `date`, or else the first after it. */
export async function findBodyweightKg(
  { database }: HistoryContext,
  date: string,
): Promise<number | null> {
  const weighIns = selectLatest(database, 'bodyweight').limit(1);
  const { last, first } = await database
    .selectNoFrom([
      weighIns.where('id', '<=', getMeasurementId({ metric: 'bodyweight', date })).as('last'),
      weighIns.clearOrderBy().orderBy('id').as('first'),
    ])
    .executeTakeFirstOrThrow();
  const json = last ?? first;
  return json ? (JSON.parse(json) as LoggedMeasurement).value : null;
}

/** Returns the latest value of each metric that has one. */
export async function listLatestMeasurements({
  database,
}: HistoryContext): Promise<LoggedMeasurement[]> {
  const row = await database
    .selectNoFrom(
      metricSchema.options.map((metric) => selectLatest(database, metric).limit(1).as(metric)),
    )
    .executeTakeFirstOrThrow();
  return Object.values(row).flatMap((json) =>
    json ? (JSON.parse(json) as LoggedMeasurement) : [],
  );
}
