import type { Database } from '../../infrastructure/database/database';
import type { EmailCodes, SignUpTokens } from '../../infrastructure/database/schema';

const VERIFICATION_TABLES = ['emailCodes', 'signUpTokens'] as const;

export async function upsertCode(database: Database, code: EmailCodes): Promise<void> {
  await database
    .insertInto('emailCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
    .execute();
}

/** Counts the attempt before the code is compared, so that concurrent ones cannot exceed the limit. */
export async function recordCodeAttempt(
  database: Database,
  emailHash: string,
  maxAttemptCount: number,
  now: Date,
): Promise<Pick<EmailCodes, 'emailHash' | 'codeHash'> | undefined> {
  return database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', now)
    .returning(['emailHash', 'codeHash'])
    .executeTakeFirst();
}

export async function deleteCode(
  database: Database,
  code: Pick<EmailCodes, 'emailHash' | 'codeHash'>,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('emailCodes')
    .where((builder) => builder.and(code))
    .executeTakeFirst();
  return numDeletedRows > 0;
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

export async function deleteVerifications(database: Database, emailHash: string): Promise<void> {
  for (const table of VERIFICATION_TABLES) {
    await database.deleteFrom(table).where('emailHash', '=', emailHash).execute();
  }
}

export async function deleteExpiredVerifications(database: Database, now: Date): Promise<void> {
  for (const table of VERIFICATION_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
