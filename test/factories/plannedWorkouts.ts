import type { PlannedWorkout, Schedule } from '@rackmates/core/models/plannedWorkouts';
import { randomUUID } from 'node:crypto';

/** Thursday at 18:00, the day after `TEST_START_TIME`. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    startDate: '2027-01-07',
    localTime: '18:00',
    timeZone: 'UTC',
    isWeekly: false,
    ...overrides,
  };
}

export function buildPlannedWorkout(overrides: Partial<PlannedWorkout> = {}): PlannedWorkout {
  return {
    id: randomUUID(),
    threadId: randomUUID(),
    proposerId: randomUUID(),
    schedule: buildSchedule(),
    location: null,
    day: null,
    cancelledDates: [],
    answers: [],
    revision: 1,
    ...overrides,
  };
}
