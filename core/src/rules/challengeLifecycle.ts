import type { ChallengeCloseReason, ChallengeState, ChallengeTerms } from '../models/challenges';
import { addDays, getStartOfDay, HOUR_MS } from './calendar';
import { isCrewGoalReached } from './challengeScores';

const INVITATION_TIMEOUT_HOURS = 48;
/** After the end, a workout that started in the window revises the result for this long. */
export const REVISION_PERIOD_MS = 24 * HOUR_MS;

export function getChallengeWindow(
  { startDate, endDate }: Pick<ChallengeTerms, 'startDate' | 'endDate'>,
  timeZone: string,
  createdAt: number,
): Pick<ChallengeState, 'startsAt' | 'endsAt'> {
  return {
    startsAt: Math.max(getStartOfDay(startDate, timeZone), createdAt),
    endsAt: getStartOfDay(addDays(endDate, 1), timeZone),
  };
}

export function getInvitationExpiry({ createdAt, endsAt }: ChallengeState): number {
  return Math.min(createdAt + INVITATION_TIMEOUT_HOURS * HOUR_MS, endsAt);
}

/** Returns when `advanceChallenge` next changes the challenge, or `null` once it is closed. */
export function getNextTransitionTime(challenge: ChallengeState): number | null {
  if (challenge.status === 'pending') return getInvitationExpiry(challenge);
  if (challenge.status !== 'active') return null;
  return challenge.hasStarted ? challenge.endsAt : challenge.startsAt;
}

/** Whether a change to a participant's workouts still changes their entry. */
export function isChallengeRevisable(
  { closeReason, endsAt }: ChallengeState,
  now: number,
): boolean {
  return (
    (closeReason === null || closeReason === 'window_ended') && now < endsAt + REVISION_PERIOD_MS
  );
}

export function closeChallenge(
  challenge: ChallengeState,
  closeReason: ChallengeCloseReason,
  closedAt: number,
): ChallengeState {
  const isDeclined = challenge.status === 'pending' || closeReason === 'cancelled';
  return { ...challenge, status: isDeclined ? 'declined' : 'finished', closeReason, closedAt };
}

/**
 * Applies every transition that is due at `now`. A timed transition is dated when it became due,
 * so the result does not depend on when or how often this runs.
 */
export function advanceChallenge(challenge: ChallengeState, now: number): ChallengeState {
  if (challenge.status === 'pending') {
    const expiresAt = getInvitationExpiry(challenge);
    return now < expiresAt ? challenge : closeChallenge(challenge, 'expired', expiresAt);
  }
  if (challenge.status !== 'active' || now < challenge.startsAt) return challenge;
  const started = { ...challenge, hasStarted: true };
  if (now >= challenge.endsAt) return closeChallenge(started, 'window_ended', challenge.endsAt);
  return isCrewGoalReached(challenge) ? closeChallenge(started, 'goal_reached', now) : started;
}
