/** Calendar arithmetic on `YYYY-MM-DD` strings. Only an unknown zone makes it use the process's own. */
import { findFixedOffsetHours, listEquivalentTimeZones } from './timeZoneNames';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const TIME_ZONE_NAME = /^[A-Za-z][\w+/-]{0,63}$/;
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
const supportedNamesByTimeZone = new Map<string, string>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive; one key per zone bounds the cache.
  const cacheKey = timeZone.toLowerCase();
  let formatter = formattersByTimeZone.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formattersByTimeZone.set(cacheKey, formatter);
  }
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  if (!TIME_ZONE_NAME.test(timeZone)) return false;
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

function getSystemTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isValidTimeZone(timeZone) ? timeZone : 'UTC';
}

/**
 * Hermes knows only the zones of the operating system, so it can reject one that another device
 * stored. Such a zone is read as its equivalent, or else as the system's own zone: a new zone is
 * split from an older one, which the phones in that place go on using until they are updated.
 */
function resolveTimeZone(timeZone: string): string {
  const cacheKey = timeZone.toLowerCase();
  let supportedName = supportedNamesByTimeZone.get(cacheKey);
  if (!supportedName) {
    supportedName =
      [timeZone, ...listEquivalentTimeZones(timeZone)].find(isValidTimeZone) ?? getSystemTimeZone();
    supportedNamesByTimeZone.set(cacheKey, supportedName);
  }
  return supportedName;
}

/** Returns the local date and time of `timestamp` in `timeZone`, encoded as if it were UTC. */
export function convertToLocalTime(timestamp: number, timeZone: string): number {
  const offsetHours = findFixedOffsetHours(timeZone);
  if (offsetHours !== undefined)
    return Math.floor(timestamp / SECOND_MS) * SECOND_MS + offsetHours * HOUR_MS;
  const [month = 1, day, year = 0, hour = 0, minute, second] = getFormatter(
    resolveTimeZone(timeZone),
  )
    .format(timestamp)
    .split(/\D+/)
    .map(Number);
  // Hermes on Android treats the hour cycle h23 as h24, which prints midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}

/**
 * The inverse of `convertToLocalTime`. A time that a DST change repeats gives its first
 * occurrence, and a time that it skips moves forward by the length of the gap.
 */
export function convertFromLocalTime(localTime: number, timeZone: string): number {
  const wholeSecondTime = Math.floor(localTime / SECOND_MS) * SECOND_MS;
  const getOffsetMs = (timestamp: number): number =>
    convertToLocalTime(timestamp, timeZone) - timestamp;
  const offsetBeforeMs = getOffsetMs(wholeSecondTime - DAY_MS);
  if (getOffsetMs(wholeSecondTime - offsetBeforeMs) === offsetBeforeMs) {
    return localTime - offsetBeforeMs;
  }
  const offsetAfterMs = getOffsetMs(wholeSecondTime + DAY_MS);
  const isSkipped = getOffsetMs(wholeSecondTime - offsetAfterMs) !== offsetAfterMs;
  return localTime - (isSkipped ? offsetBeforeMs : offsetAfterMs);
}

function formatUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function getLocalDate(timestamp: number, timeZone: string): string {
  return formatUtcDate(convertToLocalTime(timestamp, timeZone));
}

/** Returns the timestamp at which `date` begins in `timeZone`. */
export function getStartOfDay(date: string, timeZone: string): number {
  return convertFromLocalTime(Date.parse(date), timeZone);
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStartOfDate(date: string): string {
  return addDays(date, -getWeekdayIndex(date));
}

/** Returns the Monday of the week that contains `instant` in `timeZone`. */
export function getWeekStart(instant: Date | number, timeZone: string): string {
  return getWeekStartOfDate(getLocalDate(Number(instant), timeZone));
}
