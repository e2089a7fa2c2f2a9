import { summarizeCrewWeek } from '@rackmates/core/rules/crewWeek';
import { forecastCrewWeek } from '@rackmates/core/rules/weekForecast';
import { buildCrew, buildCrewMember } from '../../../../test/factories/crews';
import { buildWeekStatus } from '../../../../test/factories/weeks';
import { describeForecast } from '../forecastText';

const WEEK_START = '2027-01-04';

type MemberState = [doneCount: number, plannedCount: number] | 'away' | 'new';

/** The goal is 3, and the first member is the viewer. */
function getForecastText(states: MemberState[], localDate: string): string {
  const members = states.map((_, index) =>
    buildCrewMember({ displayName: ['Alex', 'Ben', 'Jo', 'Maya'][index] }),
  );
  const crew = buildCrew({ members, streakWeeks: 6 });
  const status = buildWeekStatus(crew, {
    awayPeriods: [{ firstWeekStart: WEEK_START, endWeekStart: null }],
    members: states.map((state, index) => ({
      userId: members[index]!.id,
      firstRequiredWeekStart: state === 'new' ? '2027-01-11' : WEEK_START,
      awayWeekStarts: state === 'away' ? [WEEK_START] : [],
      progress: [{ weekStart: WEEK_START, workoutCount: Array.isArray(state) ? state[0] : 0 }],
    })),
  });
  const { userId, progress } = status.members[0]!;
  const week = summarizeCrewWeek(crew, status, {
    userId,
    localDate,
    workoutCount: progress[0]!.workoutCount,
  })!;
  const forecast = forecastCrewWeek(week, (memberId) => {
    const state = states[members.findIndex(({ id }) => id === memberId)];
    return Array.isArray(state) ? state[1] : 0;
  });
  return describeForecast(week, forecast);
}

// prettier-ignore
test.each<[string, string, MemberState[]]>([
  ['2027-01-08', 'On track, if Ben adds one', [[2, 1], [1, 1], [3, 0], 'away']],
  ['2027-01-08', 'On track, if you add two', [[1, 0], [3, 0], 'new']],
  ['2027-01-08', 'On track, if Ben and Jo add one each', [[3, 0], [2, 0], [1, 1]]],
  ['2027-01-08', "On track, with what's planned", [[2, 1], [0, 3]]],
  ['2027-01-08', 'Streak is safe', [[4, 0], 'away', 'new']],
  ['2027-01-08', 'Streak is paused this week', ['away', 'away', 'new']],
  ['2027-01-08', 'On track, if Ben adds two and Jo one', [[3, 0], [1, 0], [2, 0]]],
  ['2027-01-08', 'On track, if 3 of you add one each', [[3, 0], [2, 0], [2, 0], [2, 0]]],
  ['2027-01-04', 'On track, if everyone adds three', [[0, 0], [0, 0], [0, 0]]],
  ['2027-01-04', 'On track, if the crew adds eight', [[0, 0], [0, 1], [0, 0]]],
  ['2027-01-04', 'On track, if 3 of you add eight in all', [[0, 0], [0, 1], [0, 0], [3, 0]]],
  ['2027-01-09', 'At risk: Jo needs three in 2 days', [[2, 0], [3, 0], [0, 0]]],
  ['2027-01-10', 'At risk: you and Ben need up to three today', [[1, 0], [0, 0]]],
])('on %s the forecast reads "%s"', (localDate, expectedText, states) => {
  expect(getForecastText(states, localDate)).toBe(expectedText);
});
