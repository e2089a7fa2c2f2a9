import type { StreakPost } from '@rackmates/core/models/weeks';
import { getWeekOutcome } from '@rackmates/core/rules/streaks';
import type { Database } from '../../infrastructure/database/database';
import type { CrewPostDraft } from '../messages/service';
import type { StoredWeek } from './closedWeekRepository';
import type { CrewGoal } from './goalRepository';
import { listOpenWeekTotals, type WeekTotals } from './totalsRepository';

const NO_TOTALS: WeekTotals = { workoutCount: 0, volumeKg: 0, recordCount: 0 };

/** `goal` is the crew's state before `week` closed. */
interface WeekResult {
  goal: CrewGoal;
  week: StoredWeek;
}

/** A restored week gets a post of its own, after the one that reported it as missed. */
export function createStreakPostDraft(
  crewId: string,
  post: Omit<StreakPost, 'kind'>,
): CrewPostDraft {
  return {
    crewId,
    refId: crewId,
    refKey: `${post.weekStart}:${post.outcome}`,
    senderId: null,
    post: { kind: 'streak', ...post },
  };
}

/** Returns `null` for a waiting week, and for an inactive crew that had no streak to lose. */
function createClosePostDraft(
  { goal, week }: WeekResult,
  totals: WeekTotals,
): CrewPostDraft | null {
  const { weekStart, streakWeeks, progress } = week;
  const previousStreakWeeks = goal.streakWeeks;
  const outcome = getWeekOutcome(week);
  const hasWorkouts = progress.some(({ workoutCount }) => workoutCount > 0);
  if (outcome === 'waiting' || (!hasWorkouts && previousStreakWeeks === 0)) return null;
  return createStreakPostDraft(goal.crewId, {
    weekStart,
    outcome,
    previousStreakWeeks,
    streakWeeks,
    recap: {
      ...totals,
      requiredCount: progress.length,
      metCount: progress.filter(({ isMet }) => isMet).length,
      awayCount: week.awayProgress.length,
      previousBestStreakWeeks: goal.bestStreakWeeks,
    },
  });
}

/** Call before the crews' next weeks are stored as open. */
export async function createClosePostDrafts(
  database: Database,
  results: readonly WeekResult[],
): Promise<CrewPostDraft[]> {
  const crewIds = results.map(({ goal }) => goal.crewId);
  const rows = await listOpenWeekTotals(database, crewIds);
  const totalsByCrewId = new Map(rows.map(({ crewId, ...totals }) => [crewId, totals]));
  return results.flatMap(
    (result) =>
      createClosePostDraft(result, totalsByCrewId.get(result.goal.crewId) ?? NO_TOTALS) ?? [],
  );
}
