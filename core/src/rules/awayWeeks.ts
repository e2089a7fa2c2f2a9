import { AWAY_WINDOW_WEEKS, MAX_AWAY_WEEKS } from '../models/limits';
import type { AwayPeriod, WeekMember, WeekStatus } from '../models/weeks';
import { addWeeks, selectRequiredMembers } from './weeks';

type AwaySchedule = Pick<WeekStatus, 'awayPeriods'>;
type AwayMember = Pick<WeekMember, 'awayWeekStarts'>;

/** Whether no window of `AWAY_WINDOW_WEEKS` exceeds `MAX_AWAY_WEEKS` once `weekStart` is marked. */
export function isWithinAwayLimit(awayWeekStarts: readonly string[], weekStart: string): boolean {
  const weekStarts = [...new Set([...awayWeekStarts, weekStart])].sort();
  return weekStarts.every((windowStart, index) => {
    const excessWeekStart = weekStarts[index + MAX_AWAY_WEEKS];
    return !excessWeekStart || excessWeekStart >= addWeeks(windowStart, AWAY_WINDOW_WEEKS);
  });
}

export function isAwayOptionOn({ awayPeriods = [] }: AwaySchedule): boolean {
  return awayPeriods.some(({ endWeekStart }) => endWeekStart === null);
}

function endsAfter({ endWeekStart }: AwayPeriod, weekStart: string): boolean {
  return endWeekStart === null || endWeekStart > weekStart;
}

export function allowsAwayWeek({ awayPeriods = [] }: AwaySchedule, weekStart: string): boolean {
  return awayPeriods.some(
    (period) => period.firstWeekStart <= weekStart && endsAfter(period, weekStart),
  );
}

/**
 * Returns the periods after the option is toggled. `currentWeekStarts` holds each member's current
 * week: turning it on includes all of those, and turning it off changes none of them.
 */
export function toggleAwayOption(
  schedule: AwaySchedule & Pick<WeekStatus, 'openWeekStart'>,
  currentWeekStarts: readonly string[],
): AwayPeriod[] {
  const { awayPeriods = [], openWeekStart } = schedule;
  const [firstWeekStart = openWeekStart, ...laterWeekStarts] = [...currentWeekStarts].sort();
  const periods = awayPeriods.filter((period) => endsAfter(period, addWeeks(openWeekStart, -1)));
  if (isAwayOptionOn(schedule)) {
    const nextWeekStart = addWeeks(laterWeekStarts.at(-1) ?? firstWeekStart, 1);
    return periods.map((period) => ({
      ...period,
      endWeekStart: period.endWeekStart ?? nextWeekStart,
    }));
  }
  const currentPeriod = periods.find((period) => endsAfter(period, firstWeekStart));
  const isResumed = currentPeriod && currentPeriod.firstWeekStart < firstWeekStart;
  return [
    ...periods.filter((period) => !endsAfter(period, firstWeekStart)),
    {
      firstWeekStart: isResumed ? currentPeriod.firstWeekStart : firstWeekStart,
      endWeekStart: null,
    },
  ];
}

export function isMemberAway({ awayWeekStarts = [] }: AwayMember, weekStart: string): boolean {
  return awayWeekStarts.includes(weekStart);
}

export function isMemberExcused(
  schedule: AwaySchedule,
  member: AwayMember,
  weekStart: string,
): boolean {
  return isMemberAway(member, weekStart) && allowsAwayWeek(schedule, weekStart);
}

/** Away members are removed last, so that their absence never makes a newcomer required. */
export function partitionRequiredMembers(
  status: AwaySchedule & { members: readonly WeekMember[] },
  weekStart: string,
): { requiredMembers: WeekMember[]; excusedMembers: WeekMember[] } {
  const members = selectRequiredMembers(status.members, weekStart);
  const isExcused = (member: WeekMember): boolean => isMemberExcused(status, member, weekStart);
  return {
    requiredMembers: members.filter((member) => !isExcused(member)),
    excusedMembers: members.filter(isExcused),
  };
}
