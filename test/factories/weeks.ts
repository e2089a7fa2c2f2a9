import { randomUUID } from 'node:crypto';
import type { Crew } from '@rackmates/core/models/crews';
import type { Drop } from '@rackmates/core/models/drops';
import type { WeekStatus } from '@rackmates/core/models/weeks';

/** The week of `TEST_START_TIME`. */
const WEEK_START = '2027-01-04';

/** By default every member of `crew` is required and has no workout. */
export function buildWeekStatus(crew: Crew, overrides: Partial<WeekStatus> = {}): WeekStatus {
  return {
    crewId: crew.id,
    weeklyGoal: crew.weeklyGoal,
    goalChanges: [],
    streakWeeks: crew.streakWeeks,
    endedStreak: null,
    openWeekStart: WEEK_START,
    previousWeeklyGoal: null,
    closesAt: Date.parse('2027-01-11'),
    members: crew.members.map(({ id }) => ({
      userId: id,
      firstRequiredWeekStart: WEEK_START,
      progress: [],
    })),
    revision: 1,
    ...overrides,
  };
}

export function buildDrop(overrides: Partial<Drop> = {}): Drop {
  return {
    id: randomUUID(),
    crewId: null,
    isSolo: false,
    weekStart: WEEK_START,
    status: 'ready',
    itemId: null,
    badgeTier: null,
    ...overrides,
  };
}
