import type { ClosedWeek, StreakPost, WeekRecap, WeekStatus } from '@rackmates/core/models/weeks';
import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { getWeekEnd } from '@rackmates/core/rules/weeks';
import dayjs from 'dayjs';
import { formatCount, formatShortDate } from './format';

/** "6-week streak" */
export function formatStreak(streakWeeks: number): string {
  return `${streakWeeks}-week streak`;
}

/** "6-week streak", "Streak ended", "No streak yet" */
export function describeStreak(
  status: Pick<WeekStatus, 'streakWeeks' | 'endedStreak'> | undefined,
): string {
  if (status && status.streakWeeks > 0) return formatStreak(status.streakWeeks);
  return status?.endedStreak ? 'Streak ended' : 'No streak yet';
}

/** "4 days left" */
export function formatDaysLeft(daysLeft: number): string {
  return daysLeft === 1 ? 'Last day' : `${daysLeft} days left`;
}

/** "4 – 10 Jan", "28 Dec – 3 Jan" */
export function formatWeekRange(weekStart: string, now: number): string {
  const weekEnd = getWeekEnd(weekStart);
  const monday = dayjs(weekStart);
  const startText = monday.format(monday.isSame(weekEnd, 'month') ? 'D' : 'D MMM');
  return `${startText} – ${formatShortDate(weekEnd, now)}`;
}

/** Says what ended the last streak, if none is running, and what this week needs. */
export function explainStreak(week: CrewWeek, now: number): string {
  const { streakWeeks, endedStreak, isFirstWeek, members, weeklyGoal } = week;
  const everyone = members.some(({ isExcused }) => isExcused)
    ? "everyone who isn't away"
    : 'everyone';
  const subject = isFirstWeek && members.length > 2 ? 'two of you log' : `${everyone} logs`;
  const condition = `when ${subject} ${formatCount(weeklyGoal, 'workout')} by Sunday night.`;
  if (!endedStreak) return `${streakWeeks > 0 ? 'Grows' : 'Starts'} ${condition}`;
  const weekRange = formatWeekRange(endedStreak.missedWeekStart, now);
  return `The goal was missed for ${weekRange}, after a run of ${formatCount(endedStreak.streakWeeks, 'week')}. A new streak starts ${condition}`;
}

/** "One more opens your drop" */
export function describeRemainingWorkouts(
  { viewer, weeklyGoal }: CrewWeek,
  isDropAvailable: boolean,
): string {
  const remainingCount = weeklyGoal - viewer.workoutCount;
  const isSingular = remainingCount === 1;
  const noun = viewer.workoutCount > 0 ? 'more' : isSingular ? 'workout' : 'workouts';
  const subject = `${isSingular ? 'One' : remainingCount} ${noun}`;
  if (!isDropAvailable) return `${subject} to meet your goal`;
  return `${subject} ${isSingular ? 'opens' : 'open'} your drop`;
}

/** "New goal: 4 workouts from Mon 11 Jan, then 5 workouts from Mon 18 Jan" */
export function describeGoalChanges({ goalChanges }: CrewWeek): string | undefined {
  const steps = goalChanges.map(
    ({ effectiveWeekStart, weeklyGoal }) =>
      `${formatCount(weeklyGoal, 'workout')} from ${dayjs(effectiveWeekStart).format('ddd D MMM')}`,
  );
  return steps.length > 0 ? `New goal: ${steps.join(', then ')}` : undefined;
}

export function describeStreakPost(post: StreakPost, now: number): string {
  const { outcome, previousStreakWeeks, streakWeeks } = post;
  const weekRange = formatWeekRange(post.weekStart, now);
  switch (outcome) {
    case 'met':
      return `Goal met for ${weekRange}: ${formatStreak(streakWeeks)}`;
    case 'missed':
      return previousStreakWeeks > 0
        ? `Goal missed for ${weekRange}: ${formatStreak(previousStreakWeeks)} over`
        : `Goal missed for ${weekRange}`;
    case 'restored':
      return streakWeeks > previousStreakWeeks
        ? `A late workout restored the streak: ${formatCount(streakWeeks, 'week')}`
        : `A late workout met the goal for ${weekRange}`;
  }
}

/** "4 of 4 hit the goal · 1 away · best streak yet" */
export function describeRecapMembers(recap: WeekRecap, streakWeeks: number): string {
  const { metCount, requiredCount, awayCount, previousBestStreakWeeks } = recap;
  const bestStreak = streakWeeks > previousBestStreakWeeks ? 'yet' : previousBestStreakWeeks;
  return [
    `${metCount} of ${requiredCount} hit the goal`,
    awayCount > 0 && `${awayCount} away`,
    previousBestStreakWeeks > 0 && `best streak ${bestStreak}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Missed · 3 of 4 reached 3 workouts · 1 away" */
export function describeClosedWeek(week: ClosedWeek): string {
  const { outcome, progress, weeklyGoal, awayUserIds = [] } = week;
  if (progress.length === 0)
    return `Paused · ${awayUserIds.length > 0 ? 'everyone away' : 'only one member'}`;
  const metCount = progress.filter(({ isMet }) => isMet).length;
  const goalText = formatCount(weeklyGoal, 'workout');
  const reachedText = `${metCount} of ${progress.length} reached ${goalText}`;
  const resultText = {
    met: `Met · ${metCount === progress.length ? `${goalText} each` : reachedText}`,
    missed: `Missed · ${reachedText}`,
    waiting: `First week · ${reachedText}`,
  }[outcome];
  return awayUserIds.length > 0 ? `${resultText} · ${awayUserIds.length} away` : resultText;
}
