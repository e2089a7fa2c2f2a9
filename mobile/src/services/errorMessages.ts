import { MIN_PASSWORD_AGE_DAYS } from '@rackmates/core/models/auth';
import { ApiError, OFFENSIVE_TEXT_ISSUE, type ErrorCode } from '@rackmates/core/models/errors';
import {
  AWAY_WINDOW_WEEKS,
  MAX_ACTIVE_CHALLENGES,
  MAX_ACTIVE_WORKOUTS,
  MAX_AWAY_WEEKS,
  MAX_CREW_MEMBERS,
  MAX_CREWS_PER_USER,
} from '@rackmates/core/models/limits';
import { DeviceTimeoutError } from './device/timeouts';
import { NetworkError } from './networkError';
import { UnsupportedResponseError } from './responseParsing';

export const UNSUPPORTED_CONTENT_MESSAGE = 'Update Rackmates to see this';

export const USER_MESSAGE_BY_ERROR_CODE: Record<ErrorCode, string> = {
  invalid_input: "Something you entered isn't allowed. Check it and try again.",
  timestamp_in_future: "That time is in the future. Check your phone's date and time.",
  offensive_text: "Slurs aren't allowed on Rackmates. Change the wording.",
  upgrade_required: 'Update Rackmates to continue.',
  unauthorized: 'Sign in again to continue.',
  forbidden: "You don't have permission to do that.",
  not_found: "This isn't available any more.",
  conflict: 'This changed in the meantime. Take another look and try again.',
  limit_exceeded: "You've reached the limit for this. Remove one and try again.",
  database_restored: 'Rackmates is catching up with the server. Try again in a moment.',
  payload_too_large: "That's too much to send at once.",
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  internal_error: 'Something went wrong. Try again.',
  service_unavailable: 'Rackmates is down for a moment. Try again soon.',
  wrong_code: 'Wrong code. Check it and try again.',
  expired_code: 'That code has expired. Ask for a new one.',
  wrong_credentials: 'Wrong e-mail or password.',
  wrong_current_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  password_too_recent: `Your password is less than ${MIN_PASSWORD_AGE_DAYS} days old. Use a code to your current address, or try again later.`,
  email_taken: 'That address already has a Rackmates account.',
  account_suspended: 'This account has been suspended.',
  account_deleted: 'Your account has been deleted.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
  exercise_not_found: "One of the exercises isn't in your account.",
  active_workout_limit_reached: `Your account has ${MAX_ACTIVE_WORKOUTS} unfinished workouts. This one stays on your phone, and syncs when you finish it.`,
  workout_storage_full:
    'Your workouts have filled your 500 MB of storage. This stays on your phone. Delete some workouts and try again.',
  split_share_limit_reached:
    'You have too many splits in chats. Stop sharing an older one and try again.',
  crew_code_not_found: 'Code not found',
  already_member: "You're already in this crew.",
  crew_full: `This crew is full. A crew holds up to ${MAX_CREW_MEMBERS} people.`,
  crew_limit_reached: `You can be in up to ${MAX_CREWS_PER_USER} crews. Leave one first.`,
  thread_read_only: 'You no longer share a crew, so this chat is read-only.',
  user_blocked: "You can't contact this person.",
  week_ended: 'That week has ended, so it can no longer be changed.',
  away_limit_reached: `You can be away for up to ${MAX_AWAY_WEEKS} weeks in any ${AWAY_WINDOW_WEEKS}.`,
  member_not_behind: "They don't need a nudge right now.",
  invalid_image: "That file isn't a photo we can use. Choose another.",
  image_too_large: 'That photo is too large. The limit is 10 MB and 25 megapixels.',
  photo_storage_full:
    'Your photos have filled your 10 GB of storage. This one stays on your phone. Delete some photos and try again.',
  programme_running: 'This crew already has a programme. End that one first.',
  programme_ended: 'This programme has ended.',
  item_not_owned: "You haven't unlocked this yet.",
  challenge_limit_reached: `A crew can run ${MAX_ACTIVE_CHALLENGES} challenges at a time. Wait for one to finish.`,
  challenge_closed: 'This challenge can no longer be changed.',
};

/** Returns the text that the user sees for a failure; never the technical message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UnsupportedResponseError) return UNSUPPORTED_CONTENT_MESSAGE;
  if (error instanceof DeviceTimeoutError) return "Your phone didn't respond. Try again.";
  if (error instanceof NetworkError)
    return "Can't reach Rackmates. Check your connection and try again.";
  return USER_MESSAGE_BY_ERROR_CODE[error instanceof ApiError ? error.code : 'internal_error'];
}

/** Returns the user's text for a schema issue: the content filter's own, or else `invalidMessage`. */
export function getIssueMessage(issue: { message?: string }, invalidMessage: string): string {
  return issue.message === OFFENSIVE_TEXT_ISSUE
    ? USER_MESSAGE_BY_ERROR_CODE.offensive_text
    : invalidMessage;
}
