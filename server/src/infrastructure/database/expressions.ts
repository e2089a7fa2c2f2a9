import { sql, type RawBuilder } from 'kysely';

/** The arguments with which `json_build_object` gives the current `users` row as a `PublicUser`. */
export const publicUserFields = sql`
  'id', users.id, 'displayName', display_name, 'equipped', equipped, 'badgeTier', badge_tier,
  'pictureId', users.picture_id`;

export function hasSingleValue(values: unknown): boolean {
  return Array.isArray(values) && values.length > 0 && values.every((value) => value === values[0]);
}

/** The operand of `= ANY`. Unlike `IN`, it takes one parameter and accepts an empty list. */
export function matchAnyValue(values: readonly string[]): RawBuilder<string> {
  // A cached plan assumes 10 elements, so PostgreSQL would plan each list of one value again.
  return hasSingleValue(values) ? sql`${values[0]}` : sql`ANY(${values})`;
}

/** For a few values. PostgreSQL reuses a plan with `unnest` only if it knows the array's length. */
export function buildTextArray(values: readonly string[]): RawBuilder<string[]> {
  return values.length > 0 ? sql`ARRAY[${sql.join(values)}]::text[]` : sql`ARRAY[]::text[]`;
}

/** For a timestamp inside JSON, which the driver does not parse. */
export function convertToEpochMs(column: string): RawBuilder<number> {
  return sql`(extract(epoch FROM ${sql.ref(column)}) * 1000)::bigint`;
}

/** The size of the text or post of the current `messages` row. */
export const messageByteCount = sql<number>`coalesce(octet_length(body), octet_length(post::text), 0)`;
