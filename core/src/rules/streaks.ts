import type { WeekOutcome, WeekProgress } from '../models/weeks';
import { DAY_MS } from './calendar';
import { MIN_CREW_MEMBERS } from './weeks';

/** A workout still counts for its week when it syncs this long after the week closed. */
export const LATE_SYNC_WINDOW_MS = 7 * DAY_MS;

interface WeekResults {
  /** No member had had a full week. */
  isFirstWeek: boolean;
  /** One entry per required member. */
  progress: readonly Pick<WeekProgress, 'isMet'>[];
}

export function getWeekOutcome({ isFirstWeek, progress }: WeekResults): WeekOutcome {
  if (progress.length === 0) return 'waiting';
  const metCount = progress.filter(({ isMet }) => isMet).length;
  if (isFirstWeek) return metCount >= MIN_CREW_MEMBERS ? 'met' : 'waiting';
  return metCount === progress.length ? 'met' : 'missed';
}

/** Returns the streak after a week with `outcome`. */
export function advanceStreak(streakWeeks: number, outcome: WeekOutcome): number {
  return { met: streakWeeks + 1, missed: 0, waiting: streakWeeks }[outcome];
}
