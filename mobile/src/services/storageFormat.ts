import type { z } from 'zod';

/** Converts the value of `key` to the next schema version. */
export type StorageMigration = (key: string, value: unknown) => unknown;

/** Append one whenever a stored shape changes; the entry at index `n` upgrades version `n + 1`. */
const MIGRATIONS: readonly StorageMigration[] = [];

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: MIGRATIONS.length + 1, value });
}

/** Returns `undefined` for text that is damaged, does not match `schema` or has a newer version. */
export function decodeStoredValue<Value>(
  key: string,
  text: string,
  schema: z.ZodType<Value>,
  migrations: readonly StorageMigration[] = MIGRATIONS,
): Value | undefined {
  try {
    const { schemaVersion, value } = JSON.parse(text) as { schemaVersion: number; value: unknown };
    if (!(schemaVersion >= 1 && schemaVersion <= migrations.length + 1)) return undefined;
    return schema.parse(
      migrations.slice(schemaVersion - 1).reduce((older, migrate) => migrate(key, older), value),
    );
  } catch {
    return undefined;
  }
}
