import { ApiError, classifyErrorCode, type ErrorDetails } from '@rackmates/core/models/errors';
import { parseTolerantly } from '@rackmates/core/models/tolerantParsing';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { z } from 'zod';
import { NetworkError } from './networkError';

const anyErrorBodySchema = z.object({
  code: z.string(),
  reason: z.string().optional(),
  message: z.string(),
});

/** The server answered with something that only a newer app can read. */
export class UnsupportedResponseError extends ApiError {
  constructor(requestName: string) {
    super('upgrade_required', `The response to ${requestName} does not fit its schema`);
  }
}

export function parseResponse<Schema extends z.ZodType>(
  requestName: string,
  schema: Schema,
  body: unknown,
): z.infer<Schema> {
  const result = parseTolerantly(schema, body);
  if (!result) throw new UnsupportedResponseError(requestName);
  return result.value;
}

export function parseErrorResponse(
  requestName: string,
  body: unknown,
  details: ErrorDetails,
): Error {
  const errorBody = parseTolerantly(anyErrorBodySchema, body)?.value;
  if (!errorBody) return new NetworkError(`${requestName} received no error of the API`, details);
  const code = classifyErrorCode(errorBody.code, details.status ?? 500, errorBody.reason);
  return new ApiError(code, errorBody.message, details);
}

/** `Retry-After` is a number of seconds, or a date by the clock of the `Date` header. */
export function parseRetryAfterMs(headers: Headers): number | undefined {
  const text = headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(text)
    ? Number(text) * SECOND_MS
    : Date.parse(text) - Date.parse(headers.get('date') ?? '');
  return delayMs >= 0 ? delayMs : undefined;
}
