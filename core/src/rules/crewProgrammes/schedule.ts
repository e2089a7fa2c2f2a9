import type { CrewProgramme } from '../../models/crewProgrammes';
import { addDays, countDaysBetween, getStartOfDay } from '../calendar';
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

/** The training days that earn the badge. Neither a late opt-in nor an early end lowers them. */
export function countBadgeDays({
  weekCount,
  daysPerWeek,
}: Omit<ProgrammeSchedule, 'startDate'>): number {
  return Math.ceil(weekCount * daysPerWeek * BADGE_FRACTION);
}
