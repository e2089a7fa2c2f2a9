import { parseTolerantly } from '@rackmates/core/models/tolerantParsing';
import { mentionsUnknownValues, restoreUnknownValues } from '@rackmates/core/models/unknownValues';
import type { z } from 'zod';

/** A function, so that a schema is built only if a stored value needs validation. */
export type GetSchema<Value> = () => z.ZodType<Value>;

/** Converts the value of `key` to the next schema version. */
type StorageMigration = (key: string, value: unknown) => unknown;

/** Append one whenever a stored shape changes; the entry at index `n` upgrades version `n + 1`. */
const MIGRATIONS: readonly StorageMigration[] = [];

const CHECKSUM_FIELD = ',"checksum":';
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units. */
function computeHash(text: string, initialHash = FNV_OFFSET_BASIS): number {
  let hash = initialHash;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash >>> 0;
}

/** Returns the text that closes the JSON object which `fieldsText` opens. */
function formatChecksumSuffix(fieldsText: string, buildId: string): string {
  return `${CHECKSUM_FIELD}${computeHash(fieldsText, computeHash(buildId))}}`;
}

/** With a `buildId`, the text ends in a checksum of itself and of that id. */
export function encodeStoredValue(value: unknown, buildId?: string): string {
  const text = JSON.stringify({ schemaVersion: MIGRATIONS.length + 1, value });
  if (!buildId) return text;
  const fieldsText = text.slice(0, -1);
  return fieldsText + formatChecksumSuffix(fieldsText, buildId);
}

/** Returns `undefined` unless `text` is exactly what the build `buildId` wrote. */
export function decodeOwnValue(text: string, buildId: string | undefined): unknown {
  if (!buildId) return undefined;
  const suffixIndex = text.lastIndexOf(CHECKSUM_FIELD);
  const isIntact =
    suffixIndex > 0 &&
    text.slice(suffixIndex) === formatChecksumSuffix(text.slice(0, suffixIndex), buildId);
  return isIntact ? (JSON.parse(text) as { value: unknown }).value : undefined;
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
