import { MAX_UPCOMING_OCCURRENCES } from '../../models/limits';
import type { PlannedWorkout } from '../../models/plannedWorkouts';
import { getOccurrenceGroupId } from '../liveWorkouts';
import {
  listScheduledTimes,
  listUpcomingTimes,
  type ScheduledTime,
  type TimeRange,
} from './schedule';

export interface Occurrence extends ScheduledTime {
  plannedWorkout: PlannedWorkout;
}

export function isCancelled({ plannedWorkout, date }: Occurrence): boolean {
  return plannedWorkout.cancelledDates.includes(date);
}

function compareOccurrences(left: Occurrence, right: Occurrence): number {
  const isFirstById = left.plannedWorkout.id < right.plannedWorkout.id;
  return left.startsAt - right.startsAt || (isFirstById ? -1 : 1);
}

/** Returns the occurrences that start in `range` and are not cancelled, earliest first. */
export function listOccurrences(
  plannedWorkouts: readonly PlannedWorkout[],
  range: TimeRange,
): Occurrence[] {
  return plannedWorkouts
    .flatMap((plannedWorkout) =>
      listScheduledTimes(plannedWorkout.schedule, range).map((time) => ({
        ...time,
        plannedWorkout,
      })),
    )
    .filter((occurrence) => !isCancelled(occurrence))
    .sort(compareOccurrences);
}

/** Includes cancelled occurrences. */
export function listUpcomingOccurrences(
  plannedWorkout: PlannedWorkout,
  now: number,
  maxCount = MAX_UPCOMING_OCCURRENCES,
): Occurrence[] {
  const times = listUpcomingTimes(plannedWorkout.schedule, now, maxCount);
  return times.map((time) => ({ ...time, plannedWorkout }));
}

export function getGroupId({ plannedWorkout, date }: Occurrence): string {
  return getOccurrenceGroupId(plannedWorkout.id, date);
}

/** Returns each planned workout's next occurrence, earliest first, without those that the viewer finished. */
export function listNextOccurrences(
  plannedWorkouts: readonly PlannedWorkout[],
  now: number,
  finishedGroupIds: readonly string[] = [],
): Occurrence[] {
  const isOpen = (occurrence: Occurrence): boolean =>
    !isCancelled(occurrence) && !finishedGroupIds.includes(getGroupId(occurrence));
  return plannedWorkouts
    .flatMap((plannedWorkout) => {
      // At most one of the upcoming occurrences is finished.
      const candidateCount = plannedWorkout.cancelledDates.length + 2;
      return listUpcomingOccurrences(plannedWorkout, now, candidateCount).find(isOpen) ?? [];
    })
    .sort(compareOccurrences);
}
