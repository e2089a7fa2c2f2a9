import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildWorkout } from '../../../../test/factories/workouts';
import { getWeekStart } from '../calendar';
import { listGoalReminders } from '../goalReminders';
import {
  addWeeks,
  countDaysLeft,
  countWeekWorkouts,
  getFirstRequiredWeekStart,
  getWeekCloseTime,
  selectRequiredMembers,
} from '../weeks';

test.each([
  ['2027-01-10T23:59Z', 'UTC', '2027-01-11'],
  ['2027-01-11T00:00Z', 'UTC', '2027-01-18'],
  ['2027-01-10T12:00Z', 'Pacific/Kiritimati', '2027-01-18'],
  ['2027-01-11T10:00Z', 'Pacific/Pago_Pago', '2027-01-11'],
])('getFirstRequiredWeekStart at %s in %s is %s', (time, timeZone, expectedWeekStart) => {
  expect(getFirstRequiredWeekStart(Date.parse(time), timeZone)).toBe(expectedWeekStart);
});

test('getWeekCloseTime is the first instant at which no time zone is in the week', () => {
  const timeZones = fc.array(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(fc.nat(520), timeZones, (weekIndex, zones) => {
      const weekStart = addWeeks('2020-01-06', weekIndex);
      const closeTime = getWeekCloseTime(weekStart, zones);
      expect(zones.map((zone) => getWeekStart(closeTime - 1, zone))).toContain(weekStart);
      expect(zones.map((zone) => getWeekStart(closeTime, zone))).not.toContain(weekStart);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  { firstWeeks: ['2027-01-04'], expectedCount: 0 },
  { firstWeeks: ['2026-12-28', '2027-01-04', '2027-01-11'], expectedCount: 2 },
  { firstWeeks: ['2027-01-04', '2027-01-11'], expectedCount: 1 },
  { firstWeeks: ['2027-01-11', '2027-01-11', '2027-01-18'], expectedCount: 2 },
  { firstWeeks: ['2027-01-04', '2027-01-18'], expectedCount: 0 },
])(
  'selectRequiredMembers for 2027-01-04 takes the first $expectedCount of $firstWeeks',
  ({ firstWeeks, expectedCount }) => {
    const members = firstWeeks.map((firstRequiredWeekStart) => ({ firstRequiredWeekStart }));
    expect(selectRequiredMembers(members, '2027-01-04')).toEqual(members.slice(0, expectedCount));
  },
);

test('countDaysLeft includes today', () => {
  expect(['2027-01-04', '2027-01-07', '2027-01-10'].map(countDaysLeft)).toEqual([7, 4, 1]);
});

test("countWeekWorkouts uses each workout's own time zone and ignores imports", () => {
  const workouts = [
    buildWorkout({
      startedAt: Date.parse('2027-01-04T00:00+14:00'),
      timeZone: 'Pacific/Kiritimati',
    }),
    buildWorkout({
      startedAt: Date.parse('2027-01-10T23:59-11:00'),
      timeZone: 'Pacific/Pago_Pago',
    }),
    buildWorkout({ startedAt: Date.parse('2027-01-11T00:08+01:00'), timeZone: 'Europe/Berlin' }),
    buildWorkout({ importId: crypto.randomUUID() }),
  ];
  expect(countWeekWorkouts(workouts, '2027-01-04')).toBe(2);
  expect(countWeekWorkouts(workouts, '2027-01-11')).toBe(1);
});

test.each([
  { goals: [3], workoutCount: 1, expectedDates: ['2027-01-09', '2027-01-15'] },
  { goals: [3], workoutCount: 3, expectedDates: ['2027-01-15'] },
  { goals: [6], workoutCount: 0, expectedDates: ['2027-01-12'] },
  { goals: [10], workoutCount: 6, expectedDates: ['2027-01-07'] },
  { goals: [2, 2, 1], workoutCount: 1, expectedDates: ['2027-01-10', '2027-01-16', '2027-01-17'] },
])(
  'listGoalReminders on Wednesday with goals $goals and $workoutCount workouts',
  ({ goals, workoutCount, expectedDates }) => {
    const reminders = listGoalReminders({
      schedules: goals.map((weeklyGoal) => ({ weeklyGoal, goalChanges: [] })),
      workouts: Array.from({ length: workoutCount }, () => buildWorkout()),
      now: Date.parse('2027-01-06T12:00Z'),
      timeZone: 'Europe/Berlin',
    });
    expect(reminders).toEqual(
      expectedDates.map((date) => ({
        triggerAt: Date.parse(`${date}T09:00+01:00`),
        remainingCount: countDaysLeft(date),
      })),
    );
  },
);
