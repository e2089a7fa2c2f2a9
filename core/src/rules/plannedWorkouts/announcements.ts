import type { PlannedWorkout, PlannedWorkoutAttachment } from '../../models/plannedWorkouts';
import { isAttending } from './attendance';
import { listNextOccurrences, listUpcomingOccurrences } from './occurrences';
import { getStartTime } from './schedule';

export type PlannedWorkoutChange = PlannedWorkoutAttachment['change'];

export const CHANGE_LABELS: Record<PlannedWorkoutChange, string> = {
  proposed: 'Planned',
  edited: 'Changed',
  cancelled: 'Cancelled',
  dateCancelled: 'One week cancelled',
  dateRestored: 'Back on',
};

export function getPlannedWorkoutName({ day }: Pick<PlannedWorkout, 'day'>): string {
  return day?.name ?? 'Workout';
}

/** Returns the content of the message about `change`. Its `body` cannot be in the reader's time, so it names the zone. */
export function createAnnouncement(
  plannedWorkout: PlannedWorkout,
  change: PlannedWorkoutChange,
  now: number,
  changedDate?: string,
): { body: string; attachment: PlannedWorkoutAttachment } {
  const { id: plannedWorkoutId, schedule, location } = plannedWorkout;
  const date =
    changedDate ?? listNextOccurrences([plannedWorkout], now)[0]?.date ?? schedule.startDate;
  const isWeekly = schedule.isWeekly && changedDate === undefined;
  const name = getPlannedWorkoutName(plannedWorkout);
  const time = `${date} ${schedule.localTime} (${schedule.timeZone})`;
  const details = [name, isWeekly ? `weekly from ${time}` : time, location];
  const startsAt = getStartTime(schedule, date);
  return {
    body: `${CHANGE_LABELS[change]}: ${details.filter(Boolean).join(', ')}`,
    attachment: {
      type: 'plannedWorkout',
      plannedWorkoutId,
      change,
      name,
      location,
      startsAt,
      isWeekly,
    },
  };
}

/** Whether the user is in for an occurrence of `plannedWorkout` that the announced change concerns. */
export function isAffectedByChange(
  plannedWorkout: PlannedWorkout,
  { change, startsAt }: PlannedWorkoutAttachment,
  userId: string,
  now: number,
): boolean {
  if (change === 'proposed') return false;
  const concernsAllDates = change === 'edited' || change === 'cancelled';
  return listUpcomingOccurrences(plannedWorkout, now)
    .filter((occurrence) => concernsAllDates || occurrence.startsAt === startsAt)
    .some((occurrence) => isAttending(occurrence, userId));
}
