import { ApiError, OFFENSIVE_TEXT_ISSUE } from '@rackmates/core/models/errors';
import { z } from 'zod';

/** zod refuses a longer list by its length alone. */
const MAX_SEARCHED_ITEMS = 20_000;
/** More than the `editTimes` of real paths that fit in a body. */
const MAX_OBJECT_FIELDS = 10_000;

interface InputPart {
  schema: z.core.$ZodType;
  value: unknown;
  path: PropertyKey[];
}

function* iterateChildren({ schema, value, path }: InputPart): Generator<InputPart> {
  if (typeof value !== 'object' || value === null) return;
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  ) {
    yield { schema: schema.unwrap(), value, path };
  } else if (Array.isArray(value)) {
    if (!(schema instanceof z.ZodArray)) return;
    for (const [index, item] of (value as unknown[]).slice(0, MAX_SEARCHED_ITEMS).entries()) {
      yield { schema: schema.element, value: item, path: [...path, index] };
    }
  } else if (schema instanceof z.ZodDiscriminatedUnion) {
    const { discriminator } = schema.def;
    const tag = (value as Record<string, unknown>)[discriminator];
    for (const option of schema.options) {
      if (
        option instanceof z.ZodObject &&
        z.validate(option.shape[discriminator] as z.core.$ZodType, tag)
      )
        yield { schema: option, value, path };
    }
  } else if (schema instanceof z.ZodObject) {
    for (const [key, fieldSchema] of Object.entries<z.core.$ZodType>(schema.shape)) {
      yield {
        schema: fieldSchema,
        value: (value as Record<string, unknown>)[key],
        path: [...path, key],
      };
    }
  }
}

/** zod validates every entry of a record, also after an invalid one. */
function hasOversizedObject(input: unknown): boolean {
  const pendingValues = [input];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (ArrayBuffer.isView(value)) continue;
    const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
    if (children !== value && children.length > MAX_OBJECT_FIELDS) return true;
    for (const child of children) if (typeof child === 'object') pendingValues.push(child);
  }
  return false;
}

/**
 * Returns the innermost part that holds the first issue. Parsing all of an invalid input would
 * collect every issue, of which a body of 600 kB can have two million.
 */
function findInvalidPart(part: InputPart): InputPart {
  for (const child of iterateChildren(part)) {
    if (!z.validate(child.schema, child.value)) return findInvalidPart(child);
  }
  return part;
}

/** Returns a parser that throws `ApiError`, naming the first invalid field under `inputName`. */
export function createInputParser<Schema extends z.ZodType>(
  schema: Schema,
  inputName: string,
): (input: unknown) => z.infer<Schema> {
  const compiledSchema = z.compile(schema);
  return (input) => {
    if (hasOversizedObject(input))
      throw new ApiError(
        'invalid_input',
        `${inputName}: an object must have at most ${MAX_OBJECT_FIELDS} fields`,
      );
    if (z.validate(compiledSchema, input)) return compiledSchema.parse(input);
    const part = findInvalidPart({ schema, value: input, path: [inputName] });
    const { path = [], message = 'is invalid' } =
      z.safeParse(part.schema, part.value).error?.issues[0] ?? {};
    const code = message === OFFENSIVE_TEXT_ISSUE ? 'offensive_text' : 'invalid_input';
    throw new ApiError(code, `${[...part.path, ...path].join('.')}: ${message}`);
  };
}
