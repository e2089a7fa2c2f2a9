import type { Goal } from '@rackmates/core/models/goals';
import type { MeasurementChange } from '@rackmates/core/models/measurements';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from './time';

export const TEST_START_DATE = getLocalDate(TEST_START_TIME, 'UTC');

export function buildMeasurement(overrides: Partial<MeasurementChange> = {}): MeasurementChange {
  return {
    metric: 'bodyweight',
    date: TEST_START_DATE,
    value: 80,
    updatedAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: randomUUID(),
    type: 'lift',
    exerciseId: 'bench-press',
    targetValue: 100,
    startValue: 80,
    startDate: TEST_START_DATE,
    targetDate: null,
    updatedAt: TEST_START_TIME,
    revision: 0,
    ...overrides,
  };
}
