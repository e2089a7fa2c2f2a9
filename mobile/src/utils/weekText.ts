import type { ClosedWeek, StreakPost } from '@rackmates/core/models/weeks';
import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { getWeekEnd } from '@rackmates/core/rules/weeks';
import dayjs from 'dayjs';
import { formatCount, formatShortDate } from './format';

/** "6-week streak" */
export function formatStreak(streakWeeks: number): string {
  return streakWeeks > 0 ? `${streakWeeks}-week streak` : 'No streak yet';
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

/** Names who the streak depends on. A viewer below the goal is told only when they are the last. */
export function describeCrewProgress({
  viewer,
  members,
  isWaitingForMember,
}: CrewWeek): string | null {
  if (isWaitingForMember) return null;
  const unmetMembers = members.filter(({ isRequired, isMet }) => isRequired && !isMet);
  const lastMember = unmetMembers.length === 1 ? unmetMembers[0] : undefined;
  if (!viewer.isMet) return lastMember === viewer ? 'Waiting on you' : null;
  if (unmetMembers.length === 0) return 'Streak is safe';
  return `Waiting on ${lastMember?.user.displayName ?? `${unmetMembers.length} others`}`;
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

/** "Missed · 3 of 4 reached 3 workouts" */
export function describeClosedWeek({ outcome, progress, weeklyGoal }: ClosedWeek): string {
  const metCount = progress.filter(({ isMet }) => isMet).length;
  return {
    met: `Met · ${formatCount(weeklyGoal, 'workout')} each`,
    missed: `Missed · ${metCount} of ${progress.length} reached ${formatCount(weeklyGoal, 'workout')}`,
    waiting: 'Paused · only one member',
  }[outcome];
}
