import { ApiError, OFFENSIVE_TEXT_ISSUE } from '@rackmates/core/models/errors';
import { z } from 'zod';

/** Returns a parser that throws `ApiError`, naming the first invalid field under `inputName`. */
export function createInputParser<Schema extends z.ZodType>(
  schema: Schema,
  inputName: string,
): (input: unknown) => z.infer<Schema> {
  const compiledSchema = z.compile(schema);
  return (input) => {
    const result = compiledSchema.safeParse(input);
    if (result.success) return result.data;
    const { path = [], message = 'is invalid' } = result.error.issues[0] ?? {};
    const code = message === OFFENSIVE_TEXT_ISSUE ? 'offensive_text' : 'invalid_input';
    throw new ApiError(code, `${[inputName, ...path].join('.')}: ${message}`);
  };
}
