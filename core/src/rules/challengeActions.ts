import type { ChallengeInput, ChallengeState } from '../models/challenges';
import { ApiError } from '../models/errors';
import { MAX_ACTIVE_CHALLENGES } from '../models/limits';
import type { User } from '../models/users';
import { addDays, getLocalDate } from './calendar';
import { advanceChallenge, closeChallenge } from './challengeLifecycle';
import { isParticipant, isScoredInPercent } from './challengeScores';

/** A challenge holds a slot until it ends, so its start cannot lie further ahead. */
export const MAX_START_DELAY_DAYS = 90;
const MAX_PENDING_INVITATIONS = 30;

/** The acting user. */
export interface ChallengeActor extends Pick<User, 'id' | 'timeZone'> {
  isCrewOwner: boolean;
}

export interface ChallengeActionContext {
  user: ChallengeActor;
  /** The crew's open challenges, advanced to `now`; closed ones are ignored. */
  crewChallenges: readonly ChallengeState[];
  now: number;
}

/** Returns the challenge after the action, unchanged if the action already happened. Throws `ApiError`. */
export type ChallengeAction = <State extends ChallengeState>(
  challenge: State,
  context: ChallengeActionContext,
) => State;

const INPUT_FIELDS = [
  'crewId',
  'type',
  'scope',
  'exerciseId',
  'target',
  'startDate',
  'endDate',
] as const;

/** Whether `input` from `userId` describes `challenge`. A 1v1 is the same whoever of the two sent it. */
export function isSameChallenge(
  challenge: ChallengeState,
  input: ChallengeInput,
  userId: string,
): boolean {
  const rivalIds = input.opponentId === null ? [] : [userId, input.opponentId];
  return (
    INPUT_FIELDS.every((field) => challenge[field] === input[field]) &&
    isScoredInPercent(challenge) === isScoredInPercent(input) &&
    rivalIds.every((rivalId) => isParticipant(challenge, rivalId))
  );
}

export function hasFreeSlot(crewChallenges: readonly ChallengeState[]): boolean {
  return crewChallenges.filter(({ status }) => status === 'active').length < MAX_ACTIVE_CHALLENGES;
}

export function isInvitationFor({ status, opponent }: ChallengeState, userId: string): boolean {
  return status === 'pending' && opponent?.id === userId;
}

function assertFreeSlot({ crewChallenges }: ChallengeActionContext): void {
  if (!hasFreeSlot(crewChallenges)) {
    throw new ApiError(
      'challenge_limit_reached',
      `A crew can have at most ${MAX_ACTIVE_CHALLENGES} active challenges`,
    );
  }
}

function assertInvitationAllowed(
  input: ChallengeInput,
  { user, crewChallenges }: ChallengeActionContext,
): void {
  if (input.opponentId === user.id) {
    throw new ApiError('invalid_input', 'opponentId must be another user');
  }
  const invitations = crewChallenges.filter(({ status }) => status === 'pending');
  if (invitations.some((invitation) => isSameChallenge(invitation, input, user.id))) {
    throw new ApiError('conflict', 'A 1v1 with the same terms and opponentId is already pending');
  }
  const sentInvitations = invitations.filter(({ creator }) => creator?.id === user.id);
  if (sentInvitations.length >= MAX_PENDING_INVITATIONS) {
    throw new ApiError(
      'limit_exceeded',
      `A user can have at most ${MAX_PENDING_INVITATIONS} pending invitations per crew`,
    );
  }
}

function assertOpponent({ opponent }: ChallengeState, { user }: ChallengeActionContext): void {
  if (opponent?.id !== user.id) {
    throw new ApiError('forbidden', "The user must be the challenge's opponent");
  }
}

function hasCancelPermission({ creator, scope }: ChallengeState, user: ChallengeActor): boolean {
  return creator?.id === user.id || (scope === 'crew' && user.isCrewOwner);
}

function createClosedError({ status, hasStarted }: ChallengeState): ApiError {
  return new ApiError(
    'challenge_closed',
    `The action does not apply to status ${status} with hasStarted ${hasStarted}`,
  );
}

export function assertChallengeAllowed(
  input: ChallengeInput,
  context: ChallengeActionContext,
): void {
  const { startDate, opponentId } = input;
  const minDate = getLocalDate(context.now, context.user.timeZone);
  const maxDate = addDays(minDate, MAX_START_DELAY_DAYS);
  if (startDate < minDate || startDate > maxDate) {
    throw new ApiError(
      'invalid_input',
      `startDate must be from ${minDate} to ${maxDate}, received ${startDate}`,
    );
  }
  if (opponentId !== null) assertInvitationAllowed(input, context);
  assertFreeSlot(context);
}

/** A 1v1 can be cancelled until it starts, and a crew challenge until the user's first day of it ends. */
export function canCancelChallenge(
  challenge: ChallengeState,
  user: ChallengeActor,
  now: number,
): boolean {
  const { scope, startDate, closeReason, hasStarted } = challenge;
  const isInTime = scope === 'crew' ? getLocalDate(now, user.timeZone) <= startDate : !hasStarted;
  return closeReason === null && isInTime && hasCancelPermission(challenge, user);
}

export function assertChallengeCancellable(
  challenge: ChallengeState,
  { user, now }: ChallengeActionContext,
): void {
  if (!canCancelChallenge(challenge, user, now)) throw createClosedError(challenge);
}

export function isActiveCrewChallenge({ scope, status }: ChallengeState): boolean {
  return scope === 'crew' && status === 'active';
}

/** A new member could put a running crew goal out of reach, so they choose whether to enter it. */
export function isEnteredByNewMembers(challenge: ChallengeState): boolean {
  const isRunningCrewGoal = challenge.type === 'crew_goal' && challenge.hasStarted;
  return isActiveCrewChallenge(challenge) && !isRunningCrewGoal;
}

export function assertChallengeJoinable(challenge: ChallengeState): void {
  if (challenge.scope !== 'crew') throw new ApiError('forbidden', 'scope must be crew');
  if (!isActiveCrewChallenge(challenge)) throw createClosedError(challenge);
}

export const acceptInvitation: ChallengeAction = (challenge, context) => {
  assertOpponent(challenge, context);
  if (challenge.status === 'active') return challenge;
  if (challenge.status !== 'pending') throw createClosedError(challenge);
  assertFreeSlot(context);
  const { now } = context;
  const startsAt = Math.max(challenge.startsAt, now);
  return advanceChallenge({ ...challenge, status: 'active', acceptedAt: now, startsAt }, now);
};

export const declineInvitation: ChallengeAction = (challenge, context) => {
  assertOpponent(challenge, context);
  if (challenge.status === 'declined') return challenge;
  if (challenge.status !== 'pending') throw createClosedError(challenge);
  return closeChallenge(challenge, 'declined', context.now);
};

export const cancelChallenge: ChallengeAction = (challenge, context) => {
  if (!hasCancelPermission(challenge, context.user)) {
    throw new ApiError(
      'forbidden',
      "The user must be the challenge's creator or, when scope is crew, the crew's owner",
    );
  }
  if (challenge.status === 'declined') return challenge;
  assertChallengeCancellable(challenge, context);
  return closeChallenge(challenge, 'cancelled', context.now);
};
