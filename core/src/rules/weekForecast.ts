import type { CrewWeek, MemberProgress } from './crewWeek';
import { DAYS_PER_WEEK, MIN_CREW_MEMBERS } from './weeks';

const MIN_COLLAPSED_ROW_COUNT = 5;
const MAX_COLLAPSED_ROW_COUNT = 8;

export interface MemberForecast extends MemberProgress {
  plannedCount: number;
  /** The workouts that the streak needs from this member and that are neither done nor planned. */
  missingCount: number;
}

export interface WeekForecast {
  /**
   * `paused`: no member is required. `planned`: the planned workouts meet the goal. `behind`: more are
   * needed. `atRisk`: a member needs more workouts a day than the goal itself asks for.
   */
  status: 'paused' | 'met' | 'planned' | 'behind' | 'atRisk';
  /** The members who cause `behind` or `atRisk`. */
  decidingMembers: MemberForecast[];
  /** The viewer, then those furthest behind, on plan, at the goal, new and away. */
  members: MemberForecast[];
}

function getSortRank({ missingCount, isRequired, isMet, isExcused }: MemberForecast): number {
  if (isRequired) return isMet ? 1 : -missingCount;
  return isExcused ? 3 : 2;
}

/** A first week needs any two members, so the two closest to the goal decide it. */
function selectNeededMembers(week: CrewWeek, members: readonly MemberForecast[]): MemberForecast[] {
  const requiredMembers = members.filter(({ isRequired }) => isRequired);
  if (!week.isFirstWeek) return requiredMembers;
  if (requiredMembers.length < MIN_CREW_MEMBERS) return [];
  const closestMembers = [...requiredMembers]
    .sort(
      (left, right) =>
        left.missingCount - right.missingCount || right.workoutCount - left.workoutCount,
    )
    .slice(0, MIN_CREW_MEMBERS);
  return requiredMembers.filter((member) => closestMembers.includes(member));
}

/** `getPlannedCount` gives the workouts that a member still plans in the week. */
export function forecastCrewWeek(
  week: CrewWeek,
  getPlannedCount: (userId: string) => number,
): WeekForecast {
  const { weeklyGoal, daysLeft, outcome } = week;
  const forecasts = week.members.map((member): MemberForecast => {
    const plannedCount = getPlannedCount(member.user.id);
    const shortfall = Math.max(0, weeklyGoal - member.workoutCount - plannedCount);
    return { ...member, plannedCount, missingCount: member.isRequired ? shortfall : 0 };
  });
  const members = [
    ...forecasts.slice(0, 1),
    ...forecasts.slice(1).sort((left, right) => getSortRank(left) - getSortRank(right)),
  ];
  if (outcome === 'met') return { status: 'met', decidingMembers: [], members };
  const neededMembers = selectNeededMembers(week, members);
  if (neededMembers.length === 0) return { status: 'paused', decidingMembers: [], members };

  const behindMembers = neededMembers.filter(({ missingCount }) => missingCount > 0);
  const feasibleCount = daysLeft * Math.ceil(weeklyGoal / DAYS_PER_WEEK);
  const atRiskMembers = behindMembers.filter(
    ({ workoutCount }) => weeklyGoal - workoutCount > feasibleCount,
  );
  if (atRiskMembers.length > 0)
    return { status: 'atRisk', decidingMembers: atRiskMembers, members };
  const status = behindMembers.length > 0 ? 'behind' : 'planned';
  return { status, decidingMembers: behindMembers, members };
}

/** Returns how many of `members` keep a row in a collapsed list. It never hides a single row. */
export function countCollapsedRows({ members }: WeekForecast): number {
  const behindCount = members.slice(1).filter(({ missingCount }) => missingCount > 0).length;
  const rowCount = Math.min(
    Math.max(1 + behindCount, MIN_COLLAPSED_ROW_COUNT),
    MAX_COLLAPSED_ROW_COUNT,
  );
  return members.length <= rowCount + 1 ? members.length : rowCount;
}
