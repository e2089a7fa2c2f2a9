import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  addDays,
  convertFromLocalTime,
  getLocalDate,
  getStartOfDay,
  getWeekStart,
  HOUR_MS,
  isValidTimeZone,
} from '../calendar';
import { EQUIVALENT_TIME_ZONES } from '../timeZoneNames';

test.each([
  ['2027-01-10T22:59:59Z', 'Europe/Berlin', '2027-01-04'],
  ['2027-01-10T23:08:00Z', 'Europe/Berlin', '2027-01-11'],
  ['2027-01-10T10:00:00Z', 'Pacific/Kiritimati', '2027-01-11'],
  ['2027-01-11T10:59:59Z', 'Pacific/Pago_Pago', '2027-01-04'],
  ['2027-01-01T12:00:00Z', 'UTC', '2026-12-28'],
])('getWeekStart of %s in %s is %s', (instant, timeZone, expectedDate) => {
  expect(getWeekStart(new Date(instant), timeZone)).toBe(expectedDate);
});

test.each([
  ['2026-10-19', 169],
  ['2026-03-23', 167],
])('the week of %s has %i hours in Berlin', (weekStart, expectedHours) => {
  const [start, end] = [weekStart, addDays(weekStart, 7)].map((date) =>
    getStartOfDay(date, 'Europe/Berlin'),
  );
  expect((end - start) / HOUR_MS).toBe(expectedHours);
});

test.each([
  ['repeated', '2026-10-25T02:30Z', '2026-10-25T00:30Z'],
  ['skipped', '2026-03-29T02:30Z', '2026-03-29T01:30Z'],
])('convertFromLocalTime resolves a %s local time', (_, localTime, expectedInstant) => {
  expect(convertFromLocalTime(Date.parse(localTime), 'Europe/Berlin')).toBe(
    Date.parse(expectedInstant),
  );
});

test('getStartOfDay is the first instant of its date, also where DST starts at midnight', () => {
  const timeZones = ['America/Santiago', 'America/Havana', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
  fc.assert(
    fc.property(fc.constantFrom(...timeZones), fc.nat(365), (timeZone, dayOffset) => {
      const date = addDays('2026-01-01', dayOffset);
      const start = getStartOfDay(date, timeZone);
      expect([getLocalDate(start - 1, timeZone), getLocalDate(start, timeZone)]).toEqual([
        addDays(date, -1),
        date,
      ]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each([
  ['Europe/Berlin', true],
  ['Etc/GMT+11', true],
  ['Mars/Olympus', false],
  ['+05:30', false],
  ['', false],
])('isValidTimeZone(%j) is %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});

test('getLocalDate reads the hour 24 of Hermes on Android as midnight of the same day', () => {
  const formatSpy = vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  formatSpy.mockReturnValue(() => '1/4/2027, 24:08:00');
  const localDate = getLocalDate(Date.parse('2027-01-03T23:08:00Z'), 'Europe/Berlin');
  formatSpy.mockRestore();
  expect(localDate).toBe('2027-01-04');
});

test.each([
  ['Europe/Kyiv', '2027-07-01T15:00:00Z'],
  ['America/Ciudad_Juarez', '2027-07-01T06:00:00Z'],
  ['America/Coyhaique', '2027-07-01T09:00:00Z'],
  ['Asia/Qostanay', '2027-07-01T17:00:00Z'],
  ['America/Buenos_Aires', '2027-07-01T09:00:00Z'],
  ['us/eastern', '2027-07-01T08:00:00Z'],
  ['Etc/GMT+11', '2027-07-01T01:00:00Z'],
  ['Etc/UTC', '2027-07-01T12:00:00Z'],
  ['Asia/Future_Zone', '2027-07-01T21:00:00Z'],
])(
  'on a system in Tokyo that lacks %s, noon UTC converts to %s',
  async (missingTimeZone, expectedTime) => {
    // A new module instance has empty caches.
    vi.resetModules();
    const calendar = await import('../calendar');
    const { DateTimeFormat } = Intl;
    const constructorSpy = vi.spyOn(Intl, 'DateTimeFormat');
    onTestFinished(() => constructorSpy.mockRestore());
    constructorSpy.mockImplementation(function (locale, options) {
      if (options?.timeZone === missingTimeZone) throw new RangeError('Invalid timeZone');
      return new DateTimeFormat(locale, { timeZone: 'Asia/Tokyo', ...options });
    });

    expect(calendar.convertToLocalTime(Date.parse('2027-07-01T12:00:00Z'), missingTimeZone)).toBe(
      Date.parse(expectedTime),
    );
    expect(calendar.isValidTimeZone(missingTimeZone)).toBe(false);
  },
);

test('equivalent time zones begin each day of a year at the same instant', () => {
  const dates = Array.from({ length: 365 }, (_, dayOffset) => addDays('2027-01-01', dayOffset));
  const differingGroups = EQUIVALENT_TIME_ZONES.filter((names) =>
    dates.some((date) => new Set(names.map((name) => getStartOfDay(date, name))).size > 1),
  );
  expect(differingGroups).toEqual([]);
});
