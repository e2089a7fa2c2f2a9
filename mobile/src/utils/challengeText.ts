import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import {
  countChallengeDays,
  type Challenge,
  type ChallengeCloseReason,
  type ChallengeTerms,
  type Participant,
} from '@rackmates/core/models/challenges';
import type { Unit } from '@rackmates/core/models/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { getChallengeWindow, getInvitationExpiry } from '@rackmates/core/rules/challengeLifecycle';
import { isScoredInPercent } from '@rackmates/core/rules/challengeScores';
import { formatCount, formatOneRepMax, formatPercentChange, formatShortDate } from './format';
import { DELETED_USER_NAME, joinNames } from './userNames';

const DECLINE_TEXTS: Partial<Record<ChallengeCloseReason, string>> = {
  expired: 'The invitation got no answer in time',
  cancelled: 'Called off',
  participant_left: 'One of the two left the crew',
};

interface ChallengeResult {
  type: ChallengeTerms['type'];
  closeReason: ChallengeCloseReason | null;
  winners: readonly Participant[];
}

export function getChallengeLiftName(exerciseId: string): string {
  return findCatalogExercise(exerciseId)?.name ?? 'lift';
}

/** "Most workouts", "Biggest Squat gain", "Biggest Squat gain in %", "10 workouts each" */
export function getChallengeTitle(terms: ChallengeTerms): string {
  const { exerciseId, target } = terms;
  if (exerciseId !== null)
    return `Biggest ${getChallengeLiftName(exerciseId)} ${isScoredInPercent(terms) ? 'gain in %' : 'gain'}`;
  return target === null ? 'Most workouts' : `${formatCount(target, 'workout')} each`;
}

export function formatChallengeDuration(
  terms: Pick<ChallengeTerms, 'startDate' | 'endDate'>,
): string {
  return formatCount(countChallengeDays(terms), 'day');
}

/** "6 Jan – 19 Jan", or one date for a single day */
export function formatChallengeDates({ startDate, endDate }: ChallengeTerms, now: number): string {
  return [...new Set([startDate, endDate])].map((date) => formatShortDate(date, now)).join(' – ');
}

/** "9 days", "31 h", "12 min"; never zero */
export function formatTimeLeft(durationMs: number): string {
  if (durationMs > 2 * DAY_MS + HOUR_MS) return `${Math.ceil(durationMs / DAY_MS)} days`;
  if (durationMs > HOUR_MS) return `${Math.round(durationMs / HOUR_MS)} h`;
  return `${Math.max(1, Math.ceil(durationMs / MINUTE_MS))} min`;
}

/** "7", "+4.2 kg", "+6.5%" */
export function formatScore(terms: ChallengeTerms, score: number, unit: Unit): string {
  if (isScoredInPercent(terms)) return formatPercentChange(score);
  return terms.type === 'lift_gain' ? `+${formatOneRepMax(score, unit)}` : String(score);
}

export function getParticipantName(user: Participant, viewerId: string): string {
  return user?.id === viewerId ? 'You' : (user?.displayName ?? DELETED_USER_NAME);
}

/** Counts down the viewer's own days, which can begin later and end earlier than another participant's. */
function describeTimeLeft(challenge: Challenge, timeZone: string, now: number): string {
  const { startsAt, endsAt } = getChallengeWindow(challenge, [timeZone], 0);
  if (now < startsAt) return `Starts in ${formatTimeLeft(startsAt - now)}`;
  if (now < endsAt) return `${formatTimeLeft(Math.min(endsAt, challenge.endsAt) - now)} left`;
  return `Result in ${formatTimeLeft(challenge.endsAt - now)}`;
}

export function describeChallengeStatus(
  challenge: Challenge,
  timeZone: string,
  now: number,
): string {
  const { status, endsAt, closedAt, closeReason } = challenge;
  switch (status) {
    case 'pending':
      return `Expires in ${formatTimeLeft(getInvitationExpiry(challenge) - now)}`;
    case 'active':
      return describeTimeLeft(challenge, timeZone, now);
    case 'declined':
      return closeReason === 'cancelled' ? 'Cancelled' : 'Declined';
    case 'finished':
      return `Finished ${formatShortDate(closedAt === endsAt ? challenge.endDate : (closedAt ?? now), now)}`;
  }
}

export function describeDecline(closeReason: ChallengeCloseReason): string {
  return DECLINE_TEXTS[closeReason] ?? 'The invitation was turned down';
}

/** The viewer is named first among several winners. */
export function describeResult(
  { type, closeReason, winners }: ChallengeResult,
  viewerId: string,
): string {
  if (closeReason === 'participant_left') return 'No winner: one of the two left the crew';
  if (type === 'crew_goal')
    return winners.length > 0 ? 'Everyone got there' : 'The crew fell short';
  const names = [...winners]
    .sort((left, right) => Number(right?.id === viewerId) - Number(left?.id === viewerId))
    .map((winner) => getParticipantName(winner, viewerId));
  if (names.length > 1) return `${joinNames(names)} share the win`;
  return names.length === 1 ? `${names[0]} won` : 'No winner: nobody scored';
}

/** Returns how a closed challenge ended, or `null` while it is open. */
export function describeOutcome(challenge: Challenge, viewerId: string): string | null {
  const { type, status, closeReason, entries } = challenge;
  if (closeReason === null) return null;
  if (status === 'declined') return describeDecline(closeReason);
  const winners = entries.filter(({ isWinner }) => isWinner).map(({ user }) => user);
  return describeResult({ type, closeReason, winners }, viewerId);
}
