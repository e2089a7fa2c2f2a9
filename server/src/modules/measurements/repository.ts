import type { Measurement } from '@rackmates/core/models/measurements';
import { getMeasurementId } from '@rackmates/core/rules/measurementMerge';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

type MeasurementRow = Omit<Measurement, 'id' | 'updatedAt'> & { updatedAt: Date };

function selectMeasurements(database: Database, userId: string) {
  return database.selectFrom(
    sql<MeasurementRow>`(
      SELECT 'bodyweight' AS metric, date, weight_kg AS value, updated_at, revision
      FROM bodyweight_entries WHERE user_id = ${userId} AND date IS NOT NULL
      UNION ALL
      SELECT metric, date, value, updated_at, revision
      FROM body_measurements WHERE user_id = ${userId}
    )`.as('measurements'),
  );
}

function convertRowToMeasurement(row: MeasurementRow): Measurement {
  return { ...row, id: getMeasurementId(row), updatedAt: row.updatedAt.getTime() };
}

export async function listMeasurementsOnDates(
  database: Database,
  userId: string,
  dates: readonly string[],
): Promise<Measurement[]> {
  const rows = await selectMeasurements(database, userId)
    .selectAll()
    .where('date', '=', matchAnyValue(dates))
    .execute();
  return rows.map(convertRowToMeasurement);
}

/** Returns the latest `maxCount` of the changes between two revisions, and the count of all. */
export async function listChanges(
  snapshot: Database,
  userId: string,
  range: { afterRevision: number; beforeRevision: number },
  maxCount: number,
): Promise<{ items: Measurement[]; changeCount: number }> {
  const changes = selectMeasurements(snapshot, userId)
    .where('revision', '>', range.afterRevision)
    .where('revision', '<', range.beforeRevision);
  const rows = await changes.selectAll().orderBy('revision', 'desc').limit(maxCount).execute();
  const items = rows.map(convertRowToMeasurement);
  if (items.length < maxCount) return { items, changeCount: items.length };
  const { changeCount } = await changes
    .select((builder) => builder.fn.countAll<number>().as('changeCount'))
    .executeTakeFirstOrThrow();
  return { items, changeCount };
}

export async function upsertBodyMeasurements(
  database: Database,
  userId: string,
  measurements: readonly Measurement[],
): Promise<void> {
  if (measurements.length === 0) return;
  await database
    .insertInto('bodyMeasurements')
    .values(
      measurements.map(({ metric, date, value, updatedAt, revision }) => ({
        userId,
        metric,
        date,
        value,
        updatedAt: new Date(updatedAt),
        revision,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['userId', 'metric', 'date']).doUpdateSet((builder) => ({
        value: builder.ref('excluded.value'),
        updatedAt: builder.ref('excluded.updatedAt'),
        revision: builder.ref('excluded.revision'),
      })),
    )
    .execute();
}
