import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { EmailCodes, SignUpTokens } from '../../infrastructure/database/schema';

/** The code and the link of one mail. */
export type CodeRow = Selectable<EmailCodes>;

/** An advisory lock, since an address may have no row yet. It lasts until the transaction ends. */
async function lockAddress(database: Database, emailHash: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`.execute(database);
}

export async function lockCodes(database: Database, emailHash: string): Promise<CodeRow[]> {
  await lockAddress(database, emailHash);
  return database.selectFrom('emailCodes').selectAll().where('emailHash', '=', emailHash).execute();
}

/** Returns the id of the row. */
export async function insertLink(database: Database, row: Insertable<EmailCodes>): Promise<string> {
  const { id } = await database
    .insertInto('emailCodes')
    .values(row)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findLink(
  database: Database,
  key: { emailHash: string; linkHash: string },
  now: Date,
): Promise<CodeRow | undefined> {
  return database
    .selectFrom('emailCodes')
    .selectAll()
    .where((builder) => builder.and(key))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function updateCodes(
  database: Database,
  emailHash: string,
  values: Updateable<EmailCodes>,
): Promise<void> {
  await lockAddress(database, emailHash);
  await database.updateTable('emailCodes').set(values).where('emailHash', '=', emailHash).execute();
}

/** Makes `codeHash` the only valid code of its address. */
export async function replaceCode(
  database: Database,
  { id, emailHash, codeHash }: Pick<CodeRow, 'id' | 'emailHash' | 'codeHash'>,
): Promise<void> {
  await updateCodes(database, emailHash, { codeHash: null });
  await database
    .updateTable('emailCodes')
    .set({ codeHash })
    .where('id', '=', id)
    .where('linkHash', 'is not', null)
    .execute();
}

export async function addAttempts(database: Database, id: string, count: number): Promise<void> {
  await database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', count) }))
    .where('id', '=', id)
    .execute();
}

/** Invalidates the code and the link of the row. Returns false if neither was valid. */
export async function consumeCode(database: Database, id: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('emailCodes')
    .set({ codeHash: null, linkHash: null })
    .where('id', '=', id)
    .where((builder) => builder.fn.coalesce('codeHash', 'linkHash'), 'is not', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** A consumed mail was one that the owner requested, so only its wrong attempts still count. */
export async function deleteConsumedCodes(database: Database, emailHash: string): Promise<void> {
  await database
    .deleteFrom('emailCodes')
    .where((builder) => builder.and({ emailHash, codeHash: null, linkHash: null, attemptCount: 0 }))
    .execute();
}

export async function deleteCode(database: Database, id: string): Promise<void> {
  await database.deleteFrom('emailCodes').where('id', '=', id).execute();
}

export async function upsertSignUpToken(database: Database, token: SignUpTokens): Promise<void> {
  await database
    .insertInto('signUpTokens')
    .values(token)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(token))
    .execute();
}

export async function lockSignUpToken(
  database: Database,
  token: Omit<SignUpTokens, 'expiresAt'>,
  now: Date,
): Promise<boolean> {
  const row = await database
    .selectFrom('signUpTokens')
    .select('emailHash')
    .where((builder) => builder.and(token))
    .where('expiresAt', '>', now)
    .forUpdate()
    .executeTakeFirst();
  return row !== undefined;
}

async function deleteSignUpToken(database: Database, emailHash: string): Promise<void> {
  await database.deleteFrom('signUpTokens').where('emailHash', '=', emailHash).execute();
}

export async function revokeCodes(database: Database, emailHash: string): Promise<void> {
  await updateCodes(database, emailHash, { codeHash: null });
  await deleteSignUpToken(database, emailHash);
}

export async function deleteVerifications(database: Database, emailHash: string): Promise<void> {
  await lockAddress(database, emailHash);
  await database.deleteFrom('emailCodes').where('emailHash', '=', emailHash).execute();
  await deleteSignUpToken(database, emailHash);
}

export async function deleteExpiredRows(
  database: Database,
  table: 'emailCodes' | 'signUpTokens',
  maxExpiry: Date,
): Promise<void> {
  await database.deleteFrom(table).where('expiresAt', '<=', maxExpiry).execute();
}
