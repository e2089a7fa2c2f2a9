import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import type { MemberForecast, WeekForecast } from '@rackmates/core/rules/weekForecast';

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

const spellNumber = (count: number): string => NUMBER_WORDS[count - 1] ?? String(count);

const isViewer = (week: CrewWeek, { user }: MemberForecast): boolean =>
  user.id === week.viewer.user.id;

function getName(week: CrewWeek, member: MemberForecast): string {
  return isViewer(week, member) ? 'you' : member.user.displayName;
}

/** "you add", "Ben adds", "Ben and Jo add", "4 of you add" */
function formatSubjectAndVerb(week: CrewWeek, members: MemberForecast[], verb: string): string {
  if (members.length > 2) return `${members.length} of you ${verb}`;
  const subject = members.map((member) => getName(week, member)).join(' and ');
  const isPlural = members.length > 1 || members.some((member) => isViewer(week, member));
  return `${subject} ${verb}${isPlural ? '' : 's'}`;
}

function describeMissingWorkouts(week: CrewWeek, members: MemberForecast[]): string {
  const [first, second] = members;
  if (!first || members.length > 2) {
    const totalCount = members.reduce((sum, { missingCount }) => sum + missingCount, 0);
    return `${totalCount} workouts to add between ${members.length} of you`;
  }
  const count = spellNumber(first.missingCount);
  if (second && second.missingCount !== first.missingCount) {
    return `On track, if ${formatSubjectAndVerb(week, [first], 'add')} ${count} and ${getName(week, second)} ${spellNumber(second.missingCount)}`;
  }
  return `On track, if ${formatSubjectAndVerb(week, members, 'add')} ${count}${second ? ' each' : ''}`;
}

function describeRisk(week: CrewWeek, members: MemberForecast[]): string {
  const counts = members.map(({ workoutCount }) => week.weeklyGoal - workoutCount);
  const count = `${new Set(counts).size > 1 ? 'up to ' : ''}${spellNumber(Math.max(...counts))}`;
  const period = week.daysLeft === 1 ? 'today' : `in ${week.daysLeft} days`;
  return `At risk: ${formatSubjectAndVerb(week, members, 'need')} ${count} ${period}`;
}

/** "On track, if Ben adds one" */
export function describeForecast(
  week: CrewWeek,
  { status, decidingMembers }: WeekForecast,
): string {
  switch (status) {
    case 'paused':
      if (week.isWaitingForMember) return 'Waiting for a second member';
      return week.streakWeeks > 0 ? 'Streak is paused this week' : 'A week off for the crew';
    case 'met':
      return week.streakWeeks > 0 ? 'Streak is safe' : 'Crew goal met';
    case 'planned':
      return "On track, with what's planned";
    case 'behind':
      return describeMissingWorkouts(week, decidingMembers);
    case 'atRisk':
      return describeRisk(week, decidingMembers);
  }
}

/** "Ben, 1 of 3, 1 planned" */
export function describeMemberWeek(
  name: string,
  member: MemberForecast,
  weeklyGoal: number,
): string {
  const { workoutCount, plannedCount, isAway } = member;
  return [
    name,
    isAway && 'away this week',
    `${workoutCount} of ${weeklyGoal}`,
    plannedCount > 0 && `${plannedCount} planned`,
  ]
    .filter(Boolean)
    .join(', ');
}
