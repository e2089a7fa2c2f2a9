import type { WeekOutcome, WeekProgress } from '../models/weeks';
import { DAY_MS } from './calendar';

/** A workout still counts for its week when it syncs this long after the week closed. */
export const LATE_SYNC_WINDOW_MS = 7 * DAY_MS;

/** `progress` has one entry per required member. */
export function getWeekOutcome(progress: readonly Pick<WeekProgress, 'isMet'>[]): WeekOutcome {
  if (progress.length === 0) return 'waiting';
  return progress.every(({ isMet }) => isMet) ? 'met' : 'missed';
}

/** Returns the streak after a week with `outcome`. */
export function advanceStreak(streakWeeks: number, outcome: WeekOutcome): number {
  return { met: streakWeeks + 1, missed: 0, waiting: streakWeeks }[outcome];
}
