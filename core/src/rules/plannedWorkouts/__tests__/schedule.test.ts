import { expect, test } from 'vitest';
import { buildPlannedWorkout, buildSchedule } from '../../../../../test/factories/plannedWorkouts';
import type { Schedule } from '../../../models/plannedWorkouts';
import { convertToLocalTime, HOUR_MS } from '../../calendar';
import { findScheduleError } from '../changes';
import { getGroupId, listNextOccurrences } from '../occurrences';
import {
  convertSchedule,
  createDefaultSchedule,
  getReminderTime,
  isStartable,
  listScheduledTimes,
  listUpcomingTimes,
} from '../schedule';

const parseUtc = (time: string) => Date.parse(`${time}Z`);

function listLocalTimes(overrides: Partial<Schedule>, timeZone: string, count: number): string[] {
  return listUpcomingTimes(buildSchedule({ isWeekly: true, ...overrides }), 0, count).map(
    ({ startsAt }) => new Date(convertToLocalTime(startsAt, timeZone)).toISOString().slice(5, 16),
  );
}

const NEW_YORK_MONDAYS = {
  startDate: '2027-03-08',
  localTime: '12:00',
  timeZone: 'America/New_York',
  isWeekly: true,
};

test('Mondays at 12:00 in New York are 18:00, 17:00 and 18:00 in Berlin on 8, 15 and 29 March', () => {
  expect(listLocalTimes(NEW_YORK_MONDAYS, 'Europe/Berlin', 4)).toEqual([
    '03-08T18:00',
    '03-15T17:00',
    '03-22T17:00',
    '03-29T18:00',
  ]);
});

test('a local time that DST skips moves forward in that week only', () => {
  const schedule = { startDate: '2027-03-21', localTime: '02:30', timeZone: 'Europe/Berlin' };
  expect(listLocalTimes(schedule, 'Europe/Berlin', 3)).toEqual([
    '03-21T02:30',
    '03-28T03:30',
    '04-04T02:30',
  ]);
});

test('a local time that DST repeats occurs once, at its first instant', () => {
  const schedule = { startDate: '2027-10-24', localTime: '02:30', timeZone: 'Europe/Berlin' };
  expect(listLocalTimes(schedule, 'UTC', 3)).toEqual(['10-24T00:30', '10-31T00:30', '11-07T01:30']);
});

test.each([
  ['Pacific/Kiritimati', '00:00'],
  ['Etc/GMT+12', '23:59'],
  ['Australia/Lord_Howe', '02:15'],
])('adjacent ranges list each week of a year exactly once in %s at %s', (timeZone, localTime) => {
  const schedule = buildSchedule({ startDate: '2027-01-03', localTime, timeZone, isWeekly: true });
  const stepMs = 13 * HOUR_MS;
  const dates: string[] = [];
  for (let from = Date.parse('2026-12-20'); from < Date.parse('2027-12-30'); from += stepMs) {
    dates.push(
      ...listScheduledTimes(schedule, { from, to: from + stepMs }).map(({ date }) => date),
    );
  }
  expect([dates.length, new Set(dates).size, dates[0], dates.at(-1)]).toEqual([
    52,
    52,
    '2027-01-03',
    '2027-12-26',
  ]);
});

test('the next occurrence stays for two hours, and skips cancelled and finished ones', () => {
  const plannedWorkout = buildPlannedWorkout({
    schedule: buildSchedule({ isWeekly: true }),
    cancelledDates: ['2027-01-14'],
  });
  const findNext = (time: string, finishedGroupIds?: string[]) =>
    listNextOccurrences([plannedWorkout], parseUtc(time), finishedGroupIds)[0];
  const first = findNext('2027-01-07T20:00');
  expect(first.date).toBe('2027-01-07');
  expect(findNext('2027-01-07T20:01').date).toBe('2027-01-21');
  expect(findNext('2027-01-07T19:00', [getGroupId(first)]).date).toBe('2027-01-21');
  expect(listNextOccurrences([buildPlannedWorkout()], parseUtc('2027-01-07T20:01'))).toEqual([]);
});

test.each([
  ['17:29', false, '17:30'],
  ['17:30', true, '18:00'],
  ['20:00', true, null],
  ['20:01', false, null],
])(
  'at %s, 18:00 has isStartable %s and the reminder time %s',
  (time, expectedIsStartable, expectedReminder) => {
    const parseTime = (localTime: string) => parseUtc(`2027-01-07T${localTime}`);
    const occurrence = { date: '2027-01-07', startsAt: parseTime('18:00') };
    expect(isStartable(occurrence, parseTime(time))).toBe(expectedIsStartable);
    expect(getReminderTime(occurrence, parseTime(time))).toBe(
      expectedReminder && parseTime(expectedReminder),
    );
  },
);

test("a form starts from the next evening, or from the next occurrence in the editor's zone", () => {
  const getDefaultDate = (time: string) =>
    createDefaultSchedule('Europe/Berlin', parseUtc(time)).startDate;
  expect([getDefaultDate('2027-01-06T15:59'), getDefaultDate('2027-01-06T16:01')]).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
  expect(convertSchedule(NEW_YORK_MONDAYS, 'Asia/Tokyo', Date.parse('2027-03-10'))).toEqual({
    startDate: '2027-03-16',
    localTime: '01:00',
    timeZone: 'Asia/Tokyo',
    isWeekly: true,
  });
});

test.each([
  [{ localTime: '17:55' }, null],
  [{ localTime: '17:54' }, 'past'],
  [{ localTime: '07:00', isWeekly: true }, null],
  [{ startDate: '2028-01-07' }, null],
  [{ startDate: '2028-01-08' }, 'distant'],
])('on 7 January at 18:00, the schedule %o has the error %s', (overrides, expectedError) => {
  expect(findScheduleError(buildSchedule(overrides), parseUtc('2027-01-07T18:00'))).toBe(
    expectedError,
  );
});
