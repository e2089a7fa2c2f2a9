import type { Schedule } from '../../models/plannedWorkouts';
import {
  addDays,
  convertToLocalTime,
  getLocalDate,
  getWeekdayIndex,
  getWeekStartOfDate,
  convertFromLocalTime,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../calendar';
import { addWeeks, DAYS_PER_WEEK } from '../weeks';

export const WEEK_MS = DAYS_PER_WEEK * DAY_MS;
/** An occurrence can be started from this long before its time, and until `LATE_START_MS` after it. */
export const EARLY_START_MS = 30 * MINUTE_MS;
export const LATE_START_MS = 2 * HOUR_MS;
const DEFAULT_LOCAL_TIME = '18:00';

/** Includes `from` and excludes `to`. */
export interface TimeRange {
  from: number;
  to: number;
}

export interface ScheduledTime {
  /** In the schedule's time zone. It identifies the occurrence. */
  date: string;
  startsAt: number;
}

export function getStartTime({ localTime, timeZone }: Schedule, date: string): number {
  return convertFromLocalTime(Date.parse(`${date}T${localTime}:00Z`), timeZone);
}

/** Returns the date that has the schedule's weekday, in the week from Monday to Sunday of `date`. */
export function getDateInWeek({ startDate }: Schedule, date: string): string {
  return addDays(getWeekStartOfDate(date), getWeekdayIndex(startDate));
}

export function listScheduledTimes(schedule: Schedule, { from, to }: TimeRange): ScheduledTime[] {
  const firstMidnight = Date.parse(schedule.startDate);
  // A local time is less than one day before, and less than two days after, its date's UTC midnight.
  const firstIndex = Math.max(0, Math.ceil((from - 2 * DAY_MS - firstMidnight) / WEEK_MS));
  const lastIndex = schedule.isWeekly ? Math.floor((to + DAY_MS - firstMidnight) / WEEK_MS) : 0;
  const times: ScheduledTime[] = [];
  for (let weekIndex = firstIndex; weekIndex <= lastIndex; weekIndex += 1) {
    const date = addWeeks(schedule.startDate, weekIndex);
    const startsAt = getStartTime(schedule, date);
    if (startsAt >= from && startsAt < to) times.push({ date, startsAt });
  }
  return times;
}

/** Returns the next `maxCount` times, beginning with one that can still be started at `now`. */
export function listUpcomingTimes(
  schedule: Schedule,
  now: number,
  maxCount: number,
): ScheduledTime[] {
  const from = now - LATE_START_MS;
  const to = Math.max(from, Date.parse(schedule.startDate)) + maxCount * WEEK_MS + 2 * DAY_MS;
  return listScheduledTimes(schedule, { from, to }).slice(0, maxCount);
}

export function isStartable({ startsAt }: ScheduledTime, now: number): boolean {
  return now >= startsAt - EARLY_START_MS && now <= startsAt + LATE_START_MS;
}

/** Returns the last time at which an occurrence can be started; `null` for a weekly schedule. */
export function getExpiryTime(schedule: Schedule): number | null {
  return schedule.isWeekly ? null : getStartTime(schedule, schedule.startDate) + LATE_START_MS;
}

/** Returns when the occurrence becomes startable, or its start once that has passed, or else `null`. */
export function getReminderTime({ startsAt }: ScheduledTime, now: number): number | null {
  return [startsAt - EARLY_START_MS, startsAt].find((time) => time > now) ?? null;
}

/** Returns the next 18:00 that is at least an hour away. */
export function createDefaultSchedule(timeZone: string, now: number): Schedule {
  const today = getLocalDate(now, timeZone);
  const schedule = { startDate: today, localTime: DEFAULT_LOCAL_TIME, timeZone, isWeekly: false };
  const isTooSoon = getStartTime(schedule, today) < now + HOUR_MS;
  return isTooSoon ? { ...schedule, startDate: addDays(today, 1) } : schedule;
}

/** Returns the schedule in `timeZone` that begins with the next occurrence of `schedule`. */
export function convertSchedule(schedule: Schedule, timeZone: string, now: number): Schedule {
  const startDate = listUpcomingTimes(schedule, now, 1)[0]?.date ?? schedule.startDate;
  if (timeZone === schedule.timeZone) return { ...schedule, startDate };
  const isoTime = new Date(
    convertToLocalTime(getStartTime(schedule, startDate), timeZone),
  ).toISOString();
  return {
    ...schedule,
    timeZone,
    startDate: isoTime.slice(0, 10),
    localTime: isoTime.slice(11, 16),
  };
}
