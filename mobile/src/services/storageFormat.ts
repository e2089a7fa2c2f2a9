import { parseTolerantly } from '@rackmates/core/models/tolerantParsing';
import { mentionsUnknownValues, restoreUnknownValues } from '@rackmates/core/models/unknownValues';
import type { z } from 'zod';

/** Converts the value of `key` to the next schema version. */
type StorageMigration = (key: string, value: unknown) => unknown;

/** Append one whenever a stored shape changes; the entry at index `n` upgrades version `n + 1`. */
const MIGRATIONS: readonly StorageMigration[] = [];

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: MIGRATIONS.length + 1, value });
}

/**
 * Returns `undefined` for text that is damaged, lacks the shape of `schema` or has a newer version.
 * A value past an input limit stays readable, so that the user can correct what the server refused.
 */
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
    // An updated app may know the values that an older one could only keep.
    if (mentionsUnknownValues(text))
      return parseTolerantly(schema, restoreUnknownValues(migratedValue))?.value;
    const result = parseTolerantly(schema, migratedValue);
    return result?.isComplete ? result.value : undefined;
  } catch {
    return undefined;
  }
}
