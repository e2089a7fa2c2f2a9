import type { Measurement } from '@rackmates/core/models/measurements';
import type { User } from '@rackmates/core/models/users';
import {
  getWeighInTime,
  isBodyweightCorrection,
  type BodyweightEntry,
} from '@rackmates/core/rules/bodyweightLog';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import { getMeasurementRevision } from '../measurementRevisions';

function selectEntries(database: Database, userId: string, direction: 'asc' | 'desc') {
  return database
    .selectFrom('bodyweightEntries')
    .where((builder) => builder.and({ userId, isDeleted: false }))
    .orderBy('measuredAt', direction)
    .orderBy('id', direction);
}

const listEntryRows = precompileQuery((database, userId: string) =>
  selectEntries(database, userId, 'asc').select(['id', 'weightKg', 'measuredAt']),
);

/** Returns the log in ascending `measuredAt`. */
export async function listBodyweightEntries(
  database: Database,
  userId: string,
): Promise<BodyweightEntry[]> {
  const rows = await listEntryRows(database, userId);
  return rows.map((row) => ({ ...row, measuredAt: row.measuredAt.getTime() }));
}

/** Corrects the latest entry or writes today's. Returns the earliest time to which it can apply. */
export async function saveCurrentBodyweight(
  database: Database,
  { id: userId, bodyweightKg: weightKg, timeZone }: User,
  now: number,
): Promise<number> {
  const [latest, preceding] = await selectEntries(database, userId, 'desc')
    .select(['id', 'date', 'measuredAt', 'enteredAt'])
    .limit(2)
    .execute();
  const date = getLocalDate(now, timeZone);
  const revision = (await getMeasurementRevision(database, userId)) + 1;
  const values = { weightKg, revision, enteredAt: new Date(now), updatedAt: new Date(now) };
  const isCorrection = latest?.enteredAt && isBodyweightCorrection(latest.enteredAt.getTime(), now);
  if (latest && (isCorrection || latest.date === date)) {
    await database
      .updateTable('bodyweightEntries')
      .set(values)
      .where('id', '=', latest.id)
      .execute();
    return preceding ? latest.measuredAt.getTime() : 0;
  }
  // The current weight must sort last, also when the clock has been set back.
  const measuredAt = new Date(Math.max(now, (latest?.measuredAt.getTime() ?? 0) + 1));
  const entry = { ...values, measuredAt, isDeleted: false };
  await database
    .insertInto('bodyweightEntries')
    .values({ ...entry, userId, date })
    .onConflict((conflict) => conflict.columns(['userId', 'date']).doUpdateSet(entry))
    .execute();
  // After a move to an earlier time zone, the insert can have replaced an entry before the latest.
  return latest && (latest.date ?? '') < date ? measuredAt.getTime() : 0;
}

/** Returns the current weight afterwards, and the earliest time whose bodyweight can have changed. */
export async function saveWeighIns(
  database: Database,
  { id: userId, timeZone }: User,
  weighIns: readonly Measurement[],
): Promise<{ bodyweightKg: number | null; since: number }> {
  const rows = await database
    .insertInto('bodyweightEntries')
    .values(
      weighIns.map((weighIn) => {
        const measuredAt = new Date(getWeighInTime(weighIn, timeZone));
        return {
          userId,
          date: weighIn.date,
          weightKg: weighIn.value,
          isDeleted: weighIn.value === null,
          measuredAt,
          // A later change of the profile must not count as the correction of a backdated entry.
          enteredAt: measuredAt,
          updatedAt: new Date(weighIn.updatedAt),
          revision: weighIn.revision,
        };
      }),
    )
    .onConflict((conflict) =>
      conflict.columns(['userId', 'date']).doUpdateSet((builder) => ({
        weightKg: builder.ref('excluded.weightKg'),
        isDeleted: builder.ref('excluded.isDeleted'),
        updatedAt: builder.ref('excluded.updatedAt'),
        revision: builder.ref('excluded.revision'),
        // A correction applies wherever the wrong value did.
        measuredAt: sql<Date>`CASE WHEN bodyweight_entries.is_deleted
          THEN excluded.measured_at ELSE bodyweight_entries.measured_at END`,
      })),
    )
    .returning('measuredAt')
    .execute();
  const since = Math.min(...rows.map(({ measuredAt }) => measuredAt.getTime()));
  const findEntry = (direction: 'asc' | 'desc') =>
    selectEntries(database, userId, direction)
      .select(['weightKg', 'measuredAt'])
      .limit(1)
      .executeTakeFirst();
  const first = await findEntry('asc');
  const latest = await findEntry('desc');
  // The first entry can also apply to earlier workouts.
  const isAfterFirst = first && first.measuredAt.getTime() < since;
  return { bodyweightKg: latest?.weightKg ?? null, since: isAfterFirst ? since : 0 };
}
