import { ApiError } from '@rackmates/core/models/errors';
import { z } from 'zod';

/** Returns a parser that throws `invalid_input`, naming the first invalid field under `inputName`. */
export function createInputParser<Schema extends z.ZodType>(
  schema: Schema,
  inputName: string,
): (input: unknown) => z.infer<Schema> {
  const compiledSchema = z.compile(schema);
  return (input) => {
    const result = compiledSchema.safeParse(input);
    if (result.success) return result.data;
    const { path = [], message = 'is invalid' } = result.error.issues[0] ?? {};
    throw new ApiError('invalid_input', `${[inputName, ...path].join('.')}: ${message}`);
  };
}
