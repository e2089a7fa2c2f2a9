import type { GoalChange, GoalSchedule, WeekMember } from '../models/weeks';
import type { Workout } from '../models/workouts';
import { addDays, DAY_MS, getStartOfDay, getWeekdayIndex, getWeekStart } from './calendar';
import { isCountedWorkout } from './workoutStats';

export const DAYS_PER_WEEK = 7;
/** A smaller crew is waiting for a second member. */
export const MIN_CREW_MEMBERS = 2;
/** UTC−12 and UTC+14; the sign of an `Etc` zone is inverted. */
export const WESTERNMOST_TIME_ZONE = 'Etc/GMT+12';
export const EASTERNMOST_TIME_ZONE = 'Etc/GMT-14';

type MembershipStart = Pick<WeekMember, 'firstRequiredWeekStart'>;

export function addWeeks(weekStart: string, weekCount: number): string {
  return addDays(weekStart, weekCount * DAYS_PER_WEEK);
}

/** Returns the week's Sunday. */
export function getWeekEnd(weekStart: string): string {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

/**
 * Returns the first week that starts after `joinedAt` in the member's `timeZone`. A member who
 * rejoins in the week in which they left continues `formerMembership`.
 */
export function getFirstRequiredWeekStart(
  joinedAt: number,
  timeZone: string,
  formerMembership?: MembershipStart & { leftAt: Date | number },
): string {
  const weekStart = getWeekStart(joinedAt, timeZone);
  return formerMembership && getWeekStart(formerMembership.leftAt, timeZone) === weekStart
    ? formerMembership.firstRequiredWeekStart
    : addWeeks(weekStart, 1);
}

/** Returns the earliest week that any time zone is still in. */
export function getEarliestCurrentWeekStart(now: number): string {
  return getWeekStart(now, WESTERNMOST_TIME_ZONE);
}

/** Returns the time at which the week's Sunday has ended in all of `timeZones` (at least one). */
export function getWeekCloseTime(weekStart: string, timeZones: readonly string[]): number {
  const nextWeekStart = addWeeks(weekStart, 1);
  return Math.max(...Array.from(new Set(timeZones), (zone) => getStartOfDay(nextWeekStart, zone)));
}

/** Returns the first week that has begun in none of `timeZones` (at least one). */
export function getEffectiveWeekStart(now: number, timeZones: readonly string[]): string {
  const latestWeekStart = timeZones
    .map((timeZone) => getWeekStart(now, timeZone))
    .reduce((latest, weekStart) => (weekStart > latest ? weekStart : latest));
  return addWeeks(latestWeekStart, 1);
}

/** Includes `localDate` itself: 7 on Monday and 1 on Sunday. */
export function countDaysLeft(localDate: string): number {
  return DAYS_PER_WEEK - getWeekdayIndex(localDate);
}

/** Returns the schedule as of `weekStart`: that week's goal, and the changes after it. */
export function advanceGoalSchedule(schedule: GoalSchedule, weekStart: string): GoalSchedule {
  const isPending = (change: GoalChange): boolean => change.effectiveWeekStart > weekStart;
  const appliedChange = schedule.goalChanges.filter((change) => !isPending(change)).at(-1);
  return {
    weeklyGoal: (appliedChange ?? schedule).weeklyGoal,
    goalChanges: schedule.goalChanges.filter(isPending),
  };
}

/** Replaces the changes from `change.effectiveWeekStart` on. Restoring the preceding goal cancels them. */
export function scheduleGoalChange(schedule: GoalSchedule, change: GoalChange): GoalSchedule {
  const earlierChanges = schedule.goalChanges.filter(
    ({ effectiveWeekStart }) => effectiveWeekStart < change.effectiveWeekStart,
  );
  const precedingGoal = (earlierChanges.at(-1) ?? schedule).weeklyGoal;
  return {
    weeklyGoal: schedule.weeklyGoal,
    goalChanges: change.weeklyGoal === precedingGoal ? earlierChanges : [...earlierChanges, change],
  };
}

/** Whether the member joined before the week ended in their own time zone. */
export function hasJoinedByWeekEnd(member: MembershipStart, weekStart: string): boolean {
  return member.firstRequiredWeekStart <= addWeeks(weekStart, 1);
}

function hasFullWeek(member: MembershipStart, weekStart: string): boolean {
  return member.firstRequiredWeekStart <= weekStart;
}

/** Whether no member joined before the week started. */
export function isFirstWeek(members: readonly MembershipStart[], weekStart: string): boolean {
  return !members.some((member) => hasFullWeek(member, weekStart));
}

/**
 * Returns the members whose workouts decide the week; none while the crew waits for a second member.
 * Members who joined after the week are ignored, so a delayed close gives the same result.
 */
export function selectRequiredMembers<Member extends MembershipStart>(
  currentMembers: readonly Member[],
  weekStart: string,
): Member[] {
  const members = currentMembers.filter((member) => hasJoinedByWeekEnd(member, weekStart));
  if (members.length < MIN_CREW_MEMBERS) return [];
  if (isFirstWeek(members, weekStart)) return members;
  return members.filter((member) => hasFullWeek(member, weekStart));
}

export function getWorkoutCount({ progress }: WeekMember, weekStart: string): number {
  return progress.find((week) => week.weekStart === weekStart)?.workoutCount ?? 0;
}

/** Returns the week that `workout` counts toward, or `null` when it does not count. */
export function getCountedWeekStart(workout: Workout): string | null {
  return isCountedWorkout(workout) ? getWeekStart(workout.startedAt, workout.timeZone) : null;
}

export function countWeekWorkouts(workouts: readonly Workout[], weekStart: string): number {
  // No UTC offset reaches a day, so most workouts are ruled out without a time zone conversion.
  const earliestStart = Date.parse(weekStart) - DAY_MS;
  const latestStart = Date.parse(addWeeks(weekStart, 1)) + DAY_MS;
  return workouts.filter(
    (workout) =>
      workout.startedAt > earliestStart &&
      workout.startedAt < latestStart &&
      getCountedWeekStart(workout) === weekStart,
  ).length;
}
