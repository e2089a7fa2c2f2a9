/**
 * Under this key an object records, by field name, what `parseTolerantly` could not read. The record
 * is stored with the object, so that a write returns it to the server and an updated app reads it.
 */
export const UNKNOWN_VALUES_KEY = '$unknown';

export type UnknownValue =
  { received: unknown; fallback: unknown } | { omitted: [index: number, item: unknown][] };

interface ParsedObject extends Record<string, unknown> {
  [UNKNOWN_VALUES_KEY]?: Record<string, UnknownValue>;
}

/** Whether one of `fieldNames` holds a fallback, or is a list that lacks an unreadable item. */
export function hasUnknownValue<Parsed extends object>(
  parsed: Parsed,
  ...fieldNames: (keyof Parsed & string)[]
): boolean {
  const unknownValues = (parsed as ParsedObject)[UNKNOWN_VALUES_KEY] ?? {};
  return fieldNames.some((fieldName) => fieldName in unknownValues);
}

/** A quick test that lets the usual document, which has no unknown value, skip a traversal. */
export function mentionsUnknownValues(jsonText: string): boolean {
  return jsonText.includes(`"${UNKNOWN_VALUES_KEY}":`);
}

function restoreField(value: unknown, unknownValue: UnknownValue): unknown {
  if ('received' in unknownValue) {
    return value === unknownValue.fallback ? unknownValue.received : value;
  }
  if (!Array.isArray(value)) return value;
  const items = [...(value as unknown[])];
  for (const [index, item] of unknownValue.omitted) items.splice(index, 0, item);
  return items;
}

/** Puts back the omitted items, and the received value of each field that still holds its fallback. */
export function restoreUnknownValues(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(restoreUnknownValues);
  if (typeof value !== 'object' || value === null) return value;
  const { [UNKNOWN_VALUES_KEY]: unknownValues, ...fields } = value as ParsedObject;
  return Object.fromEntries(
    Object.entries(fields).map(([fieldName, fieldValue]) => {
      const restored = restoreUnknownValues(fieldValue);
      const unknownValue = unknownValues?.[fieldName];
      return [fieldName, unknownValue ? restoreField(restored, unknownValue) : restored];
    }),
  );
}

/** Returns the JSON text of `value` as the server knows it. */
export function serializeForServer(value: unknown): string {
  const text = JSON.stringify(value);
  return mentionsUnknownValues(text) ? JSON.stringify(restoreUnknownValues(value)) : text;
}
