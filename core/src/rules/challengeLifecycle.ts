import type { ChallengeCloseReason, ChallengeState, ChallengeTerms } from '../models/challenges';
import { addDays, getStartOfDay, HOUR_MS } from './calendar';
import { isCrewGoalReached } from './challengeScores';

const INVITATION_TIMEOUT_HOURS = 48;
/** After the end, a workout that started in the window revises the result for this long. */
export const REVISION_PERIOD_MS = 24 * HOUR_MS;

/** Returns the period that covers the dates in all of `timeZones` (at least one), from `minStartTime` on. */
export function getChallengeWindow(
  { startDate, endDate }: Pick<ChallengeTerms, 'startDate' | 'endDate'>,
  timeZones: readonly string[],
  minStartTime: number,
): Pick<ChallengeState, 'startsAt' | 'endsAt'> {
  const listMidnights = (date: string): number[] =>
    timeZones.map((timeZone) => getStartOfDay(date, timeZone));
  return {
    startsAt: Math.max(Math.min(...listMidnights(startDate)), minStartTime),
    endsAt: Math.max(...listMidnights(addDays(endDate, 1)), minStartTime),
  };
}

/** Fits an open challenge to its participants' `timeZones`. A start that has passed stays. */
export function rescheduleChallenge<State extends ChallengeState>(
  challenge: State,
  timeZones: readonly string[],
  now: number,
): State {
  if (challenge.closedAt !== null || timeZones.length === 0) return challenge;
  const { startsAt, endsAt } = getChallengeWindow(challenge, timeZones, now);
  return { ...challenge, endsAt, ...(now < challenge.startsAt && { startsAt }) };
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

/** Returns the time from which no change to a participant's workouts changes their entry. */
export function getFinalResultTime({ closeReason, closedAt, endsAt }: ChallengeState): number {
  if (closedAt === null) return Infinity;
  if (closeReason === 'goal_reached') return endsAt;
  return closeReason === 'window_ended' ? closedAt + REVISION_PERIOD_MS : closedAt;
}

/** Whether the challenge closed as a reached crew goal that its entries no longer reach. */
export function isCrewGoalUndone(challenge: ChallengeState): boolean {
  return challenge.closeReason === 'goal_reached' && !isCrewGoalReached(challenge);
}

export function reopenChallenge<State extends ChallengeState>(challenge: State): State {
  return { ...challenge, status: 'active', closeReason: null, closedAt: null };
}

export function closeChallenge<State extends ChallengeState>(
  challenge: State,
  closeReason: ChallengeCloseReason,
  closedAt: number,
): State {
  const isDeclined = challenge.status === 'pending' || closeReason === 'cancelled';
  return { ...challenge, status: isDeclined ? 'declined' : 'finished', closeReason, closedAt };
}

/**
 * Applies every transition that is due at `now`. A timed transition is dated when it became due,
 * so the result does not depend on when or how often this runs.
 */
export function advanceChallenge<State extends ChallengeState>(
  challenge: State,
  now: number,
): State {
  if (challenge.status === 'pending') {
    const expiresAt = getInvitationExpiry(challenge);
    return now < expiresAt ? challenge : closeChallenge(challenge, 'expired', expiresAt);
  }
  if (challenge.status !== 'active' || now < challenge.startsAt) return challenge;
  const started = { ...challenge, hasStarted: true };
  if (now >= challenge.endsAt) return closeChallenge(started, 'window_ended', challenge.endsAt);
  return isCrewGoalReached(challenge) ? closeChallenge(started, 'goal_reached', now) : started;
}
