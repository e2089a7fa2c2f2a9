import { z } from 'zod';
import { isValidTimeZone } from '../rules/calendar';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';
import { withFallback } from './tolerantParsing';

/** PostgreSQL stores neither NUL nor a lone surrogate. With the u flag, a pair does not match. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
export const MAX_TIMESTAMP = Date.UTC(9000, 0, 1);

const storableTextCheck = z.refine<string>((text) => !UNSTORABLE_CHARACTER.test(text), {
  error: 'must not contain a NUL character or a lone surrogate',
});
const integerCheck = z.int();

export function countCodePoints(text: string): number {
  let count = 0;
  for (let index = 0; index < text.length; count += 1) {
    index += (text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1;
  }
  return count;
}

function isLengthInRange(text: string, minLength: number, maxLength: number): boolean {
  // A code point takes one or two UTF-16 units, so most lengths need no exact count.
  if (text.length > maxLength * 2) return false;
  if (text.length <= maxLength && text.length >= minLength * 2) return true;
  const codePointCount = countCodePoints(text);
  return codePointCount >= minLength && codePointCount <= maxLength;
}

/** Text of `minLength` to `maxLength` code points, trimmed unless `baseSchema` says otherwise. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
  baseSchema: z.ZodString = z.string().trim(),
): z.ZodString {
  return baseSchema
    .check(
      z.refine((text) => isLengthInRange(text, minLength, maxLength), {
        error: `must have ${minLength} to ${maxLength} characters`,
        abort: true,
      }),
      storableTextCheck,
    )
    .meta({ minLength, maxLength });
}

function createRangeError(kind: string, min: number, max: number) {
  return {
    error: ({ input }: { input?: unknown }): string =>
      `must be ${kind} from ${min} to ${max}, received ${typeof input === 'number' ? input : typeof input}`,
  };
}

// Each chained call would copy the schema, and the app builds hundreds of them while it starts.
export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  return z
    .number(createRangeError('an integer', min, max))
    .check(integerCheck, z.gte(min), z.lte(max));
}

export function createNumberSchema(min: number, max: number): z.ZodNumber {
  return z.number(createRangeError('a number', min, max)).check(z.gte(min), z.lte(max));
}

/** Lower case only, so that ids compare equal in JavaScript exactly when they do in PostgreSQL. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'must be a lower-case UUID');

/** Milliseconds since the Unix epoch. */
export const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);

/** A calendar date as `YYYY-MM-DD`. */
export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1969' && date < '9000', 'must be in the years 1969 to 8999');

export const timeZoneSchema = z.string().refine(isValidTimeZone, 'must be an IANA time zone name');

/** Incremented by the server on each write; 0 before the first. */
export const revisionSchema = createIntegerSchema(0, 2 ** 31 - 1);

const fieldPathSchema = z
  .string()
  .regex(/^[\w./-]{1,400}$/, 'must be a path such as days/<id>/name');

/** What a device changed since its base, the version that it last synced; see `rules/fieldMerge.ts`. */
export const editTimesSchema = z.object({
  /** When it changed each field, by path. */
  editTimes: z.record(fieldPathSchema, timestampSchema).optional(),
  baseUpdatedAt: timestampSchema.optional(),
  /** The database was restored since the base was synced, and may lack it. */
  isBaseLost: z.boolean().optional(),
});
export type Edited<Entity> = Entity & z.infer<typeof editTimesSchema>;

export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH, z.string());

export const unitSchema = withFallback(z.enum(['kg', 'lb']), 'kg');
export type Unit = z.infer<typeof unitSchema>;
