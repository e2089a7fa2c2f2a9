import { DAY_MS } from './calendar';

/** A duration instead of a calendar day, so that neither midnight nor a change of zone shortens it. */
export const NUDGE_INTERVAL_MS = DAY_MS;

export function canBeNudged({ isMet, isAway }: { isMet: boolean; isAway: boolean }): boolean {
  return !isMet && !isAway;
}

export function createNudgeText(remainingCount: number): string {
  const workouts = remainingCount === 1 ? 'one workout' : `${remainingCount} workouts`;
  return `👋 Friendly nudge: ${workouts} to go for our goal this week. You've got this!`;
}
