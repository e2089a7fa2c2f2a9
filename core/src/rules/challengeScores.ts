import type { Challenge, ChallengeEntry, ChallengeState, RankedEntry } from '../models/challenges';
import { DAY_MS } from './calendar';
import { WEIGHT_TOLERANCE_KG } from './workoutStats';

/** A lift gain is measured from the best e1rm in this period before the start. */
export const BASELINE_PERIOD_MS = 90 * DAY_MS;

/** The tolerance is far below one workout, so it serves counts as well as weights. */
function isHigherScore(score: number, otherScore: number): boolean {
  return score - otherScore > WEIGHT_TOLERANCE_KG;
}

function computeScore({ baseline, current }: ChallengeEntry): number {
  return isHigherScore(current, baseline) ? current - baseline : 0;
}

export function isParticipant({ entries }: ChallengeState, userId: string): boolean {
  return entries.some(({ user }) => user?.id === userId);
}

export function countEntriesAtTarget({ entries, target }: ChallengeState): number {
  return entries.filter(({ current }) => target !== null && current >= target).length;
}

export function isCrewGoalReached(challenge: ChallengeState): boolean {
  const entryCount = challenge.entries.length;
  return entryCount > 0 && countEntriesAtTarget(challenge) === entryCount;
}

function isWinningEntry(challenge: ChallengeState, score: number, position: number): boolean {
  if (challenge.status !== 'finished' || challenge.closeReason === 'participant_left') return false;
  return challenge.type === 'crew_goal'
    ? isCrewGoalReached(challenge)
    : position === 1 && score > 0;
}

function compareEntries(left: RankedEntry, right: RankedEntry): number {
  const getName = ({ user }: RankedEntry): string => user?.displayName ?? '';
  return left.position - right.position || getName(left).localeCompare(getName(right));
}

/** Sorts the entries best first and marks the winners of a finished challenge. */
export function rankChallenge(challenge: ChallengeState): Challenge {
  const scores = challenge.entries.map(computeScore);
  const entries = challenge.entries.map((entry): RankedEntry => {
    const score = computeScore(entry);
    const position = 1 + scores.filter((otherScore) => isHigherScore(otherScore, score)).length;
    return { ...entry, score, position, isWinner: isWinningEntry(challenge, score, position) };
  });
  return { ...challenge, entries: entries.sort(compareEntries) };
}
