import type { ChallengeEntry, ChallengeState } from '../models/challenges';
import type { SetEntry } from '../models/workouts';
import { DAY_MS, getStartOfDay } from './calendar';

/** A lift gain is measured from the best e1rm in this period before the start. */
export const BASELINE_PERIOD_MS = 90 * DAY_MS;

type LiftGainTiming = Pick<ChallengeState, 'status' | 'startDate' | 'createdAt' | 'acceptedAt'>;

/** A done set of the challenge's lift. */
export interface TickedLift {
  workoutId: string;
  timeZone: string;
  isImported: boolean;
  tickedAt: number;
  e1rmKg: number;
}

/** Returns the time from which sets score in `timeZone`. */
export function getLiftGainStart(challenge: LiftGainTiming, timeZone: string): number {
  const { startDate, createdAt, acceptedAt } = challenge;
  return Math.max(getStartOfDay(startDate, timeZone), acceptedAt ?? createdAt);
}

/** A set entered afterwards has no `completedAt`, and that of a moved workout lies outside it. */
export function getTickTime(
  { completedAt }: Pick<SetEntry, 'completedAt'>,
  { startedAt, endedAt }: { startedAt: number; endedAt: number },
): number {
  return Math.min(Math.max(completedAt ?? startedAt, startedAt), endedAt);
}

export function getBestE1rmKg(lifts: readonly { e1rmKg: number }[]): number {
  return lifts.reduce((bestKg, { e1rmKg }) => Math.max(bestKg, e1rmKg), 0);
}

/** `lifts` are one participant's up to the challenge's last day, in the order of their workouts. */
export function computeLiftGain(
  challenge: LiftGainTiming,
  lifts: readonly TickedLift[],
): Pick<ChallengeEntry, 'baseline' | 'current'> {
  const baselineLifts: TickedLift[] = [];
  const scoringLifts: TickedLift[] = [];
  for (const lift of lifts) {
    const elapsedMs = lift.tickedAt - getLiftGainStart(challenge, lift.timeZone);
    if (elapsedMs < -BASELINE_PERIOD_MS) continue;
    if (elapsedMs < 0 || challenge.status === 'pending') baselineLifts.push(lift);
    else if (!lift.isImported) scoringLifts.push(lift);
  }
  const firstWorkoutId = scoringLifts[0]?.workoutId;
  const firstWorkoutLifts = scoringLifts.filter(({ workoutId }) => workoutId === firstWorkoutId);
  return {
    baseline: getBestE1rmKg(baselineLifts.length > 0 ? baselineLifts : firstWorkoutLifts),
    current: getBestE1rmKg(scoringLifts),
  };
}
