import type { CrewProgramme } from '../../models/crewProgrammes';
import { MIN_PROGRAMME_WEEKS } from '../../models/limits';
import { addDays, countDaysBetween, getLocalDate, getStartOfDay } from '../calendar';
import { DAYS_PER_WEEK } from '../weeks';

const BADGE_FRACTION = 3 / 4;

/** Each week is seven dates from `startDate`. A date is the same for all, in each member's own time zone. */
export type ProgrammeSchedule = Pick<CrewProgramme, 'startDate' | 'weekCount' | 'daysPerWeek'>;

export function getLastDate({
  startDate,
  weekCount,
}: Omit<ProgrammeSchedule, 'daysPerWeek'>): string {
  return addDays(startDate, weekCount * DAYS_PER_WEEK - 1);
}

/** Returns the time at which the last date has ended in all of `timeZones` (at least one). */
export function getEndTime(schedule: ProgrammeSchedule, timeZones: readonly string[]): number {
  const nextDate = addDays(getLastDate(schedule), 1);
  return Math.max(...timeZones.map((timeZone) => getStartOfDay(nextDate, timeZone)));
}

/** Counts the programme's dates up to and including `localDate`. */
export function countElapsedDates(schedule: ProgrammeSchedule, localDate: string): number {
  const dateCount = countDaysBetween(schedule.startDate, localDate) + 1;
  return Math.min(Math.max(dateCount, 0), schedule.weekCount * DAYS_PER_WEEK);
}

/** Returns 0 before the start, and `weekCount` after the end. */
export function getWeekNumber(schedule: ProgrammeSchedule, localDate: string): number {
  return Math.ceil(countElapsedDates(schedule, localDate) / DAYS_PER_WEEK);
}

/** Counts the training days that an even pace from the first date has reached on `localDate`. */
export function countDueDays(schedule: ProgrammeSchedule, localDate: string): number {
  const dateCount = countElapsedDates(schedule, localDate);
  return 1 + Math.floor(((dateCount - 1) * schedule.daysPerWeek) / DAYS_PER_WEEK);
}

type BadgeTerms = ProgrammeSchedule & Partial<Pick<CrewProgramme, 'endedAt' | 'isEndedEarly'>>;

/**
 * Counts the training days of all weeks, or after an early end of the whole weeks until then in UTC.
 * The lower bound keeps an owner from awarding the badge for a single workout.
 */
export function countPlannedDays(terms: BadgeTerms): number {
  const { startDate, weekCount, daysPerWeek, endedAt, isEndedEarly } = terms;
  if (!isEndedEarly || !endedAt) return weekCount * daysPerWeek;
  const dateCount = countDaysBetween(startDate, getLocalDate(endedAt, 'UTC'));
  return Math.max(Math.floor(dateCount / DAYS_PER_WEEK), MIN_PROGRAMME_WEEKS) * daysPerWeek;
}

/** The training days that earn the badge. A late opt-in does not lower them. */
export function countBadgeDays(terms: BadgeTerms): number {
  return Math.ceil(countPlannedDays(terms) * BADGE_FRACTION);
}
