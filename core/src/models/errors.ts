import { z } from 'zod';

/** Every error code of the API, with its HTTP status. The first code of a status is its general one. */
export const ERROR_STATUS_BY_CODE = {
  invalid_input: 400,
  timestamp_in_future: 400,
  offensive_text: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  limit_exceeded: 409,
  database_restored: 412,
  payload_too_large: 413,
  upgrade_required: 426,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  wrong_code: 400,
  expired_code: 400,
  wrong_credentials: 400,
  wrong_current_code: 400,
  password_too_recent: 403,
  email_taken: 409,
  account_suspended: 403,
  account_deleted: 401,
  mail_unavailable: 503,

  exercise_not_found: 400,
  active_workout_limit_reached: 409,
  workout_storage_full: 409,
  split_share_limit_reached: 409,

  crew_code_not_found: 404,
  already_member: 409,
  crew_full: 409,
  crew_limit_reached: 409,
  thread_read_only: 403,
  user_blocked: 403,
  week_ended: 409,
  away_limit_reached: 409,
  member_not_behind: 409,

  invalid_image: 400,
  image_too_large: 413,
  photo_storage_full: 409,

  item_not_owned: 403,
  challenge_limit_reached: 409,
  challenge_closed: 409,
  programme_running: 409,
  programme_ended: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** The codes with which the server rejects a session token. */
export type SessionErrorCode = Extract<ErrorCode, 'unauthorized' | 'account_deleted'>;

export function isSessionErrorCode(code: string): code is SessionErrorCode {
  return code === 'unauthorized' || code === 'account_deleted';
}

/**
 * A released route gains no code, since a client may retry one that it does not know. A more specific
 * one is sent as the `reason` of its parent.
 */
const PARENT_BY_CODE: Partial<Record<ErrorCode, ErrorCode>> = {
  offensive_text: 'invalid_input',
  active_workout_limit_reached: 'limit_exceeded',
  workout_storage_full: 'limit_exceeded',
  photo_storage_full: 'limit_exceeded',
};

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
  reason: z.enum(Object.keys(PARENT_BY_CODE) as ErrorCode[]).optional(),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The message of a schema issue that is reported as `offensive_text` instead of `invalid_input`. */
export const OFFENSIVE_TEXT_ISSUE = 'must not contain a slur';

export interface ErrorDetails {
  /** The HTTP status, by default that of the code. */
  status?: number;
  /** How long the client should wait before it repeats the request. */
  retryAfterMs?: number;
}

/** A refusal by the server. `message` is technical; the app maps `code` to the user's text. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, message: string, { status, retryAfterMs }: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = status ?? ERROR_STATUS_BY_CODE[code];
    this.retryAfterMs = retryAfterMs;
  }
}

export function createErrorBody({ code, message }: ApiError): ErrorBody {
  const parentCode = PARENT_BY_CODE[code];
  return parentCode ? { code: parentCode, reason: code, message } : { code, message };
}

/** Returns `reason` or else `code` if this version knows it, and otherwise the general code of `status`. */
export function classifyErrorCode(code: string, status: number, reason?: string): ErrorCode {
  const knownCodes = errorBodySchema.shape.code.options;
  return (
    knownCodes.find((knownCode) => knownCode === reason) ??
    knownCodes.find((knownCode) => knownCode === code) ??
    knownCodes.find((knownCode) => ERROR_STATUS_BY_CODE[knownCode] === status) ??
    (status < 500 ? 'invalid_input' : 'internal_error')
  );
}
