import { isBodyweightCorrection, type BodyweightEntry } from '@rackmates/core/rules/bodyweightLog';
import type { Database } from '../../infrastructure/database/database';

/** Returns the log in ascending `measuredAt`. */
export async function listBodyweightEntries(
  database: Database,
  userId: string,
): Promise<BodyweightEntry[]> {
  const rows = await database
    .selectFrom('bodyweightEntries')
    .select(['id', 'weightKg', 'measuredAt'])
    .where('userId', '=', userId)
    .orderBy('measuredAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, measuredAt: row.measuredAt.getTime() }));
}

/** Corrects the latest entry or appends one. Returns the earliest time to which it can apply. */
export async function saveCurrentBodyweight(
  database: Database,
  userId: string,
  weightKg: number | null,
  now: number,
): Promise<number> {
  const [latest, preceding] = await database
    .selectFrom('bodyweightEntries')
    .select(['id', 'measuredAt', 'enteredAt'])
    .where('userId', '=', userId)
    .orderBy('measuredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(2)
    .execute();
  const values = { weightKg, enteredAt: new Date(now) };
  if (latest?.enteredAt && isBodyweightCorrection(latest.enteredAt.getTime(), now)) {
    await database
      .updateTable('bodyweightEntries')
      .set(values)
      .where('id', '=', latest.id)
      .execute();
    return preceding ? latest.measuredAt.getTime() : 0;
  }
  // The current weight must sort last, also when the clock has been set back.
  const measuredAt = Math.max(now, (latest?.measuredAt.getTime() ?? 0) + 1);
  await database
    .insertInto('bodyweightEntries')
    .values({ ...values, userId, measuredAt: new Date(measuredAt) })
    .execute();
  return latest ? measuredAt : 0;
}
