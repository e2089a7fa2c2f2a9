import { expect, test } from 'vitest';
import { computePersonalStreak } from '../../statistics/personalGoal';
import { allowsAwayWeek, isWithinAwayLimit, toggleAwayOption } from '../awayWeeks';
import { listGoalReminders } from '../goalReminders';
import { addWeeks } from '../weeks';

const getWeek = (index: number): string => addWeeks('2027-01-04', index);

test.each([
  { marked: [0, 1, 2], index: 12, expected: false },
  { marked: [0, 1, 2], index: 13, expected: true },
  { marked: [10, 11, 12], index: 0, expected: false },
  { marked: [0, 12, 13, 14], index: 15, expected: false },
  { marked: [0, 1, 14, 15], index: 7, expected: true },
  { marked: [0, 1, 2], index: 1, expected: true },
])(
  'isWithinAwayLimit for week $index beside $marked is $expected',
  ({ marked, index, expected }) => {
    expect(isWithinAwayLimit(marked.map(getWeek), getWeek(index))).toBe(expected);
  },
);

test('a week between turning the option off and on again stays off, although it has not closed', () => {
  const schedule = { openWeekStart: getWeek(0), awayPeriods: [] };
  for (const memberWeekIndexes of [[1], [1, 2], [4, 5]]) {
    schedule.awayPeriods = toggleAwayOption(schedule, memberWeekIndexes.map(getWeek));
  }
  expect([0, 1, 2, 3, 4, 5].filter((index) => allowsAwayWeek(schedule, getWeek(index)))).toEqual([
    1, 2, 4, 5,
  ]);
});

test('an away week below the personal goal keeps the streak, and one at the goal extends it', () => {
  const counts = { [getWeek(0)]: 3, [getWeek(2)]: 3, [getWeek(3)]: 3 };
  expect(computePersonalStreak(counts, [], getWeek(4), [getWeek(1), getWeek(2)])).toBe(3);
});

test('an away week has a reminder only for a crew that still requires the member', () => {
  const awayPeriods = [{ firstWeekStart: getWeek(0), endWeekStart: null }];
  const reminders = listGoalReminders({
    schedules: [
      { weeklyGoal: 3, goalChanges: [], awayPeriods },
      { weeklyGoal: 2, goalChanges: [] },
    ],
    awayWeekStarts: [getWeek(0)],
    workouts: [],
    now: Date.parse(getWeek(0)),
    timeZone: 'UTC',
  });
  expect(reminders.map(({ remainingCount }) => remainingCount)).toEqual([2, 3, 2]);
});
