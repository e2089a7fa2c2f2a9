import type {
  Challenge,
  ChallengeEntry,
  ChallengeState,
  ChallengeTerms,
  RankedEntry,
} from '../models/challenges';
import { unitSchema } from '../models/primitives';
import { computePercentChange } from './percentChange';
import { getDisplayWeight } from './units';

/** Whether any user sees the two as the same gain. Different workout counts never are. */
function isDisplayedAsEqual(score: number, otherScore: number): boolean {
  return unitSchema.options.some(
    (unit) => getDisplayWeight(score, unit, 1) === getDisplayWeight(otherScore, unit, 1),
  );
}

function computeGain({ baseline, current }: ChallengeEntry): number {
  const gain = Math.max(0, current - baseline);
  return isDisplayedAsEqual(gain, 0) ? 0 : gain;
}

/** Tied gains all score the highest of them, so that a tie is displayed as one in both units. */
function getScore(gain: number, ascendingGains: readonly number[]): number {
  return ascendingGains.reduce(
    (score, other) => (other > score && isDisplayedAsEqual(other, score) ? other : score),
    gain,
  );
}

/** A participant without a baseline has not done the lift yet. */
function computeGainPercent({ baseline, current }: ChallengeEntry): number {
  return baseline > 0 ? Math.max(0, computePercentChange(baseline, current)) : 0;
}

export function isScoredInPercent({ scoring }: Pick<ChallengeTerms, 'scoring'>): boolean {
  return scoring === 'percent';
}

/** Returns the value that decides the entry's position. */
export function getDecidingScore({
  score,
  scorePercent,
}: Pick<RankedEntry, 'score' | 'scorePercent'>): number {
  return scorePercent ?? score;
}

/** Omits deleted accounts. */
export function listParticipantIds({ entries }: ChallengeState): string[] {
  return entries.flatMap(({ user }) => user?.id ?? []);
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
  const gains = challenge.entries.map(computeGain).sort((left, right) => left - right);
  const scoredEntries = challenge.entries.map((entry) => ({
    ...entry,
    score: getScore(computeGain(entry), gains),
    ...(isScoredInPercent(challenge) && { scorePercent: computeGainPercent(entry) }),
  }));
  const scores = scoredEntries.map(getDecidingScore);
  const entries = scoredEntries.map((entry): RankedEntry => {
    const score = getDecidingScore(entry);
    const position = 1 + scores.filter((otherScore) => otherScore > score).length;
    return { ...entry, position, isWinner: isWinningEntry(challenge, score, position) };
  });
  return { ...challenge, entries: entries.sort(compareEntries) };
}
