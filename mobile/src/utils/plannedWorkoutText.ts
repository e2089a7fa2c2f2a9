import type { PlannedWorkoutAttachment } from '@rackmates/core/models/plannedWorkouts';
import { DAYS_PER_WEEK } from '@rackmates/core/rules/weeks';
import dayjs from 'dayjs';
import { formatShortDate, formatTime } from './format';

/** "today 18:00", "tomorrow 18:00", "Mon 18:00" within a week, else "15 Mar 18:00" */
export function formatStartTime(startsAt: number, now: number): string {
  const dayCount = dayjs(startsAt).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  const isWithinWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
  const date = isWithinWeek ? dayjs(startsAt).format('ddd') : formatShortDate(startsAt, now);
  return `${['today', 'tomorrow'][dayCount] ?? date} ${formatTime(startsAt)}`;
}

/** "Mondays 18:00 from 8 Mar" or "Mon 15 Mar 18:00": a text that is still true on a later day. */
export function formatAnnouncedTime({
  startsAt,
  isWeekly,
}: Pick<PlannedWorkoutAttachment, 'startsAt' | 'isWeekly'>): string {
  return dayjs(startsAt).format(isWeekly ? 'dddd[s] HH:mm [from] D MMM' : 'ddd D MMM HH:mm');
}

/** "you're in", "Maya and Jo are in", "you and 3 others are in" */
export function formatAttendees(isViewerIn: boolean, otherNames: readonly string[]): string {
  const [first, second, ...rest] = isViewerIn ? ['you', ...otherNames] : otherNames;
  if (!first) return "nobody's in yet";
  if (!second) return isViewerIn ? "you're in" : `${first} is in`;
  return `${first} and ${rest.length > 0 ? `${rest.length + 1} others` : second} are in`;
}

/** "New York" for `America/New_York` */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
