import type { ImportAdditions, UndoneEntities } from '@rackmates/core/models/imports';
import { getMeasurementId } from '@rackmates/core/rules/measurementMerge';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

/** Returns the ids of the measurements that have a value. */
export async function listMeasurementIds(database: Database, userId: string): Promise<Set<string>> {
  const { rows } = await sql<Parameters<typeof getMeasurementId>[0]>`
    SELECT metric, date FROM body_measurements WHERE user_id = ${userId} AND value IS NOT NULL
    UNION ALL
    SELECT 'bodyweight', date FROM bodyweight_entries WHERE user_id = ${userId} AND weight_kg IS NOT NULL
  `.execute(database);
  return new Set(rows.map(getMeasurementId));
}

/** Does nothing for an import that has its additions. */
export async function saveAdditions(
  database: Database,
  { userId, importId }: { userId: string; importId: string },
  additions: ImportAdditions,
): Promise<void> {
  const storedIds = await listMeasurementIds(database, userId);
  const measurements = additions.measurements.map(({ metric, dates }) => ({
    metric,
    dates: dates.filter((date) => !storedIds.has(getMeasurementId({ metric, date }))),
  }));
  const { exerciseIds, preferenceIds, entities } = additions;
  const lists = [exerciseIds, preferenceIds, entities, ...measurements.map(({ dates }) => dates)];
  await database
    .updateTable('imports')
    .set({
      additions: JSON.stringify({ ...additions, measurements }),
      additionCount: lists.flat().length,
    })
    .where('id', '=', importId)
    .where('additions', 'is', null)
    .execute();
}

export async function listUndoneEntities(
  database: Database,
  userId: string,
): Promise<UndoneEntities> {
  const selectIds = (path: string) => sql<string[]>`ARRAY(
    SELECT DISTINCT jsonb_path_query(additions, ${path}::jsonpath) #>> '{}' FROM imports
    WHERE user_id = ${userId} AND is_undone)`;
  return database
    .selectNoFrom([
      selectIds('$.entities[*].id').as('ids'),
      selectIds('$.exerciseIds[*]').as('exerciseIds'),
    ])
    .executeTakeFirstOrThrow();
}
