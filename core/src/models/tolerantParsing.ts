/**
 * Reads data that a newer server wrote. Only the structure is checked, since limits and formats are
 * the server's to change, and undeclared fields are kept. A value that does not fit its schema is
 * replaced by the schema's fallback, or else removes the nearest enclosing list item.
 */
import { z } from 'zod';
import { UNKNOWN_VALUES_KEY, type UnknownValue } from './unknownValues';

type Schema = z.core.$ZodType;
type JsonObject = Record<string, unknown>;

export interface TolerantResult<Value> {
  value: Value;
  /** No fallback was used and no item was left out. */
  isComplete: boolean;
}

interface ReadContext {
  unknownCount: number;
  /** What the latest read left out, until the object that holds the value records it. */
  unrecorded?: UnknownValue;
}

const UNREADABLE = Symbol('unreadable');
const fallbacksBySchema = new WeakMap<Schema, unknown>();

/** Declares what an app that does not know a value uses instead. Validation of input is unaffected. */
export function withFallback<Target extends z.ZodType>(
  schema: Target,
  fallback: z.infer<Target>,
): Target {
  fallbacksBySchema.set(schema, fallback);
  return schema;
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function readObject(shape: z.core.$ZodShape, input: JsonObject, context: ReadContext): unknown {
  let output = input;
  let unknownValues: Record<string, UnknownValue> | undefined;
  for (const fieldName in shape) {
    const value = readValue(shape[fieldName] as Schema, input[fieldName], context);
    if (value === UNREADABLE) return UNREADABLE;
    if (context.unrecorded) unknownValues = { ...unknownValues, [fieldName]: context.unrecorded };
    context.unrecorded = undefined;
    if (value !== input[fieldName]) output = { ...output, [fieldName]: value };
  }
  return unknownValues ? { ...output, [UNKNOWN_VALUES_KEY]: unknownValues } : output;
}

function readArray(itemSchema: Schema, input: unknown[], context: ReadContext): unknown[] {
  const items: unknown[] = [];
  const omitted: [number, unknown][] = [];
  let isUnchanged = true;
  input.forEach((inputItem, index) => {
    const item = readValue(itemSchema, inputItem, context);
    isUnchanged &&= item === inputItem;
    if (item === UNREADABLE) omitted.push([index, inputItem]);
    else items.push(item);
  });
  context.unknownCount += omitted.length;
  context.unrecorded = omitted.length > 0 ? { omitted } : undefined;
  return isUnchanged ? input : items;
}

/** Takes the first option that reads the input completely, or else the first that reads it at all. */
function readUnion(options: readonly Schema[], input: unknown, context: ReadContext): unknown {
  let partialOption: Schema | undefined;
  for (const option of options) {
    const optionContext = { unknownCount: 0 };
    const value = readValue(option, input, optionContext);
    if (value === UNREADABLE) continue;
    if (optionContext.unknownCount === 0) return value;
    partialOption ??= option;
  }
  return partialOption ? readValue(partialOption, input, context) : UNREADABLE;
}

function readStructure(schema: Schema, input: unknown, context: ReadContext): unknown {
  // `_zod.def` is the interface that zod documents for traversing a schema.
  const definition = (schema as z.core.$ZodTypes)._zod.def;
  const { type } = definition;
  if (type === 'string' || type === 'number' || type === 'boolean') {
    return typeof input === type ? input : UNREADABLE;
  }
  if (type === 'nullable' || type === 'optional' || type === 'default') {
    const isAbsent = input === (type === 'nullable' ? null : undefined);
    if (!isAbsent) return readValue(definition.innerType, input, context);
    return type === 'default' ? definition.defaultValue : input;
  }
  if (type === 'object') {
    return isJsonObject(input) ? readObject(definition.shape, input, context) : UNREADABLE;
  }
  if (type === 'array') {
    return Array.isArray(input) ? readArray(definition.element, input, context) : UNREADABLE;
  }
  if (type === 'enum' || type === 'literal') {
    const values: unknown[] = Object.values(
      type === 'enum' ? definition.entries : definition.values,
    );
    return values.includes(input) ? input : UNREADABLE;
  }
  if (type === 'union') return readUnion(definition.options, input, context);
  if (type === 'record' && isJsonObject(input)) {
    const entries = Object.entries(input).map(
      ([key, value]) => [key, readValue(definition.valueType, value, context)] as const,
    );
    context.unrecorded = undefined;
    const isReadable = entries.every(([, value]) => value !== UNREADABLE);
    return isReadable ? Object.fromEntries(entries) : UNREADABLE;
  }
  const result = z.safeParse(schema, input);
  return result.success ? result.data : UNREADABLE;
}

function readValue(schema: Schema, input: unknown, context: ReadContext): unknown {
  context.unrecorded = undefined;
  const value = readStructure(schema, input, context);
  if (value !== UNREADABLE || input === undefined || !fallbacksBySchema.has(schema)) return value;
  const fallback = fallbacksBySchema.get(schema);
  context.unknownCount += 1;
  context.unrecorded = { received: input, fallback };
  return fallback;
}

/** Returns `undefined` when `input` as a whole is unreadable. Unchanged parts keep their identity. */
export function parseTolerantly<Target extends z.ZodType>(
  schema: Target,
  input: unknown,
): TolerantResult<z.infer<Target>> | undefined {
  const context: ReadContext = { unknownCount: 0 };
  const value = readValue(schema, input, context);
  if (value === UNREADABLE) return undefined;
  return { value: value as z.infer<Target>, isComplete: context.unknownCount === 0 };
}
