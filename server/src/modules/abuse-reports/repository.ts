import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { AbuseReports } from '../../infrastructure/database/schema';

const MAX_LISTED_REPORTS = 100;

export type StoredReport = Selectable<AbuseReports>;

/** Returns nothing when a report has that id already. */
export function insertReport(
  database: Database,
  values: Insertable<AbuseReports>,
): Promise<StoredReport | undefined> {
  return database
    .insertInto('abuseReports')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function hasReport(
  database: Database,
  key: Pick<StoredReport, 'id' | 'reporterId'>,
): Promise<boolean> {
  const row = await database
    .selectFrom('abuseReports')
    .select('id')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateReport(
  database: Database,
  reportId: string,
  values: Updateable<AbuseReports>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('abuseReports')
    .set(values)
    .where('id', '=', reportId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

function selectOldestReports(database: Database) {
  return database
    .selectFrom('abuseReports')
    .selectAll()
    .orderBy('createdAt')
    .limit(MAX_LISTED_REPORTS);
}

export function listOpenReports(database: Database): Promise<StoredReport[]> {
  return selectOldestReports(database).where('resolvedAt', 'is', null).execute();
}

export function listUnmailedReports(
  database: Database,
  createdBefore: Date,
): Promise<StoredReport[]> {
  return selectOldestReports(database)
    .where('mailedAt', 'is', null)
    .where('createdAt', '<', createdBefore)
    .execute();
}
