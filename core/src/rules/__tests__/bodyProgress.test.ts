import { describe, expect, test } from 'vitest';
import { buildGoal } from '../../../../test/factories/body';
import { addDays } from '../calendar';
import { computeGoalProgress } from '../goalProgress';
import { getDisplayMeasurement, getMetricUnit } from '../measurementUnits';
import { computeWeeklyRate, smoothValues } from '../valueTrend';

const TODAY = '2027-01-06';

/** The last value is on `endDate`. */
const buildPoints = (values: number[], intervalDays: number, endDate = TODAY) =>
  values.map((value, index) => ({
    date: addDays(endDate, (index + 1 - values.length) * intervalDays),
    value,
  }));

test.each([
  ['bodyweight', 180, 81.6],
  ['bodyweight', 165.25, 75],
  ['waist', 32.25, 81.9],
  ['bodyFat', 18.5, 18.5],
] as const)('%s %d of a pound user reads back as typed', (metric, typed, expectedMetricValue) => {
  const metricUnit = getMetricUnit(metric, 'lb');
  const stored = typed * metricUnit.factor;
  expect(getDisplayMeasurement(stored, metricUnit)).toBe(typed);
  expect(getDisplayMeasurement(stored, getMetricUnit(metric, 'kg'))).toBe(expectedMetricValue);
});

test('the trend damps a one-day spike and follows a value after a long gap', () => {
  expect(smoothValues(buildPoints([80, 80, 82], 1)).at(-1).value).toBeCloseTo(80.3);
  expect(smoothValues(buildPoints([80, 90], 180)).at(-1).value).toBeCloseTo(90);
});

test('the weekly rate needs recent values that span a week', () => {
  expect(computeWeeklyRate(buildPoints([81, 80.7, 80.4], 7), TODAY)).toBeCloseTo(-0.3);
  expect(computeWeeklyRate(buildPoints([81, 80], 1), TODAY)).toBeNull();
  expect(computeWeeklyRate(buildPoints([81, 80], 7, '2026-10-01'), TODAY)).toBeNull();
  expect(computeWeeklyRate([], TODAY)).toBeNull();
});

describe('computeGoalProgress', () => {
  const startDate = '2026-12-01';
  const benchGoal = buildGoal({ startDate, startValue: 80, targetValue: 100 });
  const lossGoal = buildGoal({ type: 'bodyweight', startDate, startValue: 82, targetValue: 78 });

  test('2.5 kg a week with 10 kg to go takes four weeks, whatever the light days were', () => {
    const points = buildPoints([80, 82.5, 85, 87.5, 90], 7).flatMap((point) => [
      { date: addDays(point.date, -2), value: 50 },
      point,
    ]);
    expect(computeGoalProgress(benchGoal, points, TODAY)).toEqual({
      currentValue: 90,
      fraction: 0.5,
      forecast: { status: 'projected', date: '2027-02-03' },
    });
  });

  test('losing 0.5 kg a week with 2 kg to go takes four weeks', () => {
    expect(computeGoalProgress(lossGoal, buildPoints([82, 81.5, 81, 80.5, 80], 7), TODAY)).toEqual({
      currentValue: 80,
      fraction: 0.5,
      forecast: { status: 'projected', date: '2027-02-03' },
    });
  });

  test.each([
    ['no workouts', benchGoal, [], 'insufficientData'],
    ['three workouts', benchGoal, buildPoints([80, 85, 90], 7), 'insufficientData'],
    ['a month off', benchGoal, buildPoints([80, 82, 84, 86], 7, '2026-12-05'), 'insufficientData'],
    ['a plateau', benchGoal, buildPoints([90.7, 90.7, 90.7, 90.7, 90.7], 7), 'noTrend'],
    ['noise', benchGoal, buildPoints([80, 90, 78, 92, 84], 7), 'noTrend'],
    ['the wrong direction', lossGoal, buildPoints([82, 83, 84, 85], 7), 'noTrend'],
    ['years to go', benchGoal, buildPoints([80, 80.1, 80.2, 80.3], 7), 'distant'],
  ])('%s gives no date', (_, goal, points, status) => {
    expect(computeGoalProgress(goal, points, TODAY).forecast).toEqual({ status });
  });

  test('a goal stays reached from the first day that met it', () => {
    expect(computeGoalProgress(lossGoal, buildPoints([80, 77.9, 78.4], 7), TODAY)).toEqual({
      currentValue: 78.4,
      fraction: 1,
      forecast: { status: 'reached', date: '2026-12-30' },
    });
  });

  test('a weight from before the goal does not reach it', () => {
    const { forecast } = computeGoalProgress(lossGoal, buildPoints([77, 82], 60), TODAY);
    expect(forecast.status).toBe('insufficientData');
  });
});
