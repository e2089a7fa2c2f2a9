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

/** "Ben adds one", "Ben adds two and Jo one", "4 of you add one each", "3 of you add five in all", "the crew adds 14" */
function describeMissingWorkouts(week: CrewWeek, members: MemberForecast[]): string {
  const counts = members.map(({ missingCount }) => missingCount);
  const subjectAndVerb = formatSubjectAndVerb(week, members, 'add');
  const isWholeCrew = members.length > 2 && members.length === week.members.length;
  if (new Set(counts).size === 1) {
    const count = spellNumber(Math.max(...counts));
    if (isWholeCrew) return `everyone adds ${count}`;
    return `${subjectAndVerb} ${count}${members.length > 1 ? ' each' : ''}`;
  }
  const [first, second] = members;
  if (first && second && members.length === 2) {
    return `${describeMissingWorkouts(week, [first])} and ${getName(week, second)} ${spellNumber(second.missingCount)}`;
  }
  const total = spellNumber(counts.reduce((sum, count) => sum + count, 0));
  return isWholeCrew ? `the crew adds ${total}` : `${subjectAndVerb} ${total} in all`;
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
      return `On track, if ${describeMissingWorkouts(week, decidingMembers)}`;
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
