import type { ChallengeInput, ChallengeState } from '../models/challenges';
import { ApiError } from '../models/errors';
import { MAX_ACTIVE_CHALLENGES } from '../models/limits';
import type { User } from '../models/users';
import { addDays, getLocalDate } from './calendar';
import { advanceChallenge, closeChallenge } from './challengeLifecycle';
import { isParticipant } from './challengeScores';

/** A challenge holds a slot until it ends, so its start cannot lie further ahead. */
export const MAX_START_DELAY_DAYS = 90;
const MAX_PENDING_INVITATIONS = 30;

export interface ChallengeActionContext {
  /** The acting user. */
  user: Pick<User, 'id' | 'timeZone'>;
  /** The crew's open challenges, advanced to `now`; closed ones are ignored. */
  crewChallenges: readonly ChallengeState[];
  now: number;
}

/** Returns the challenge after the action, unchanged if the action already happened. Throws `ApiError`. */
export type ChallengeAction = (
  challenge: ChallengeState,
  context: ChallengeActionContext,
) => ChallengeState;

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
  opponentId: string,
  { user, crewChallenges }: ChallengeActionContext,
): void {
  if (opponentId === user.id) {
    throw new ApiError('invalid_input', 'opponentId must be another user');
  }
  const sentInvitations = crewChallenges.filter(
    ({ status, creator }) => status === 'pending' && creator?.id === user.id,
  );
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

/** Once its creator has left, any member may cancel a crew challenge, which would otherwise keep its slot. */
function hasCancelPermission(challenge: ChallengeState, userId: string): boolean {
  const { creator, scope } = challenge;
  const hasCreatorLeft = creator === null || !isParticipant(challenge, creator.id);
  return creator?.id === userId || (scope === 'crew' && hasCreatorLeft);
}

function createClosedError({ status, hasStarted }: ChallengeState): ApiError {
  return new ApiError(
    'challenge_closed',
    `The action does not apply to status ${status} with hasStarted ${hasStarted}`,
  );
}

export function assertChallengeAllowed(
  { startDate, opponentId }: ChallengeInput,
  context: ChallengeActionContext,
): void {
  const minDate = getLocalDate(context.now, context.user.timeZone);
  const maxDate = addDays(minDate, MAX_START_DELAY_DAYS);
  if (startDate < minDate || startDate > maxDate) {
    throw new ApiError(
      'invalid_input',
      `startDate must be from ${minDate} to ${maxDate}, received ${startDate}`,
    );
  }
  if (opponentId !== null) assertInvitationAllowed(opponentId, context);
  assertFreeSlot(context);
}

export function canCancelChallenge(challenge: ChallengeState, userId: string): boolean {
  const { closeReason, hasStarted } = challenge;
  return closeReason === null && !hasStarted && hasCancelPermission(challenge, userId);
}

export const acceptInvitation: ChallengeAction = (challenge, context) => {
  assertOpponent(challenge, context);
  if (challenge.status === 'active') return challenge;
  if (challenge.status !== 'pending') throw createClosedError(challenge);
  assertFreeSlot(context);
  return advanceChallenge({ ...challenge, status: 'active' }, context.now);
};

export const declineInvitation: ChallengeAction = (challenge, context) => {
  assertOpponent(challenge, context);
  if (challenge.status === 'declined') return challenge;
  if (challenge.status !== 'pending') throw createClosedError(challenge);
  return closeChallenge(challenge, 'declined', context.now);
};

export const cancelChallenge: ChallengeAction = (challenge, context) => {
  if (!hasCancelPermission(challenge, context.user.id)) {
    throw new ApiError('forbidden', "The user must be the challenge's creator");
  }
  if (challenge.status === 'declined') return challenge;
  if (!canCancelChallenge(challenge, context.user.id)) throw createClosedError(challenge);
  return closeChallenge(challenge, 'cancelled', context.now);
};
