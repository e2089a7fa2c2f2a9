import type { z } from 'zod';

/** Converts the value of `key` to the next schema version. */
type StorageMigration = (key: string, value: unknown) => unknown;

/** Append one whenever a stored shape changes; the entry at index `n` upgrades version `n + 1`. */
const MIGRATIONS: readonly StorageMigration[] = [];

const LIMIT_ISSUE_CODES = ['too_big', 'too_small', 'custom'];

/** A value past an input limit stays readable, so that the user can correct what the server refused. */
function hasShape<Value>(value: unknown, schema: z.ZodType<Value>): value is Value {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.every(({ code }) => LIMIT_ISSUE_CODES.includes(code));
}

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: MIGRATIONS.length + 1, value });
}

/** Returns `undefined` for text that is damaged, lacks the shape of `schema` or has a newer version. */
export function decodeStoredValue<Value>(
  key: string,
  text: string,
  schema: z.ZodType<Value>,
  migrations: readonly StorageMigration[] = MIGRATIONS,
): Value | undefined {
  try {
    const { schemaVersion, value } = JSON.parse(text) as { schemaVersion: number; value: unknown };
    if (!(schemaVersion >= 1 && schemaVersion <= migrations.length + 1)) return undefined;
    const migratedValue = migrations
      .slice(schemaVersion - 1)
      .reduce((older, migrate) => migrate(key, older), value);
    return hasShape(migratedValue, schema) ? migratedValue : undefined;
  } catch {
    return undefined;
  }
}
