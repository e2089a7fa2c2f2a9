import type { ExerciseLookup } from '../models/exercises';
import type { Workout } from '../models/workouts';
import { countsTowardPersonalGoal } from '../statistics/personalGoal';
import { addDays, getWeekStartOfDate } from './calendar';
import { computeVolumeKg, getDurationSec } from './workoutStats';

export const PERIODS = ['day', 'week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export const EMPTY_TOTALS = {
  workoutCount: 0,
  /** The workouts that count toward the personal weekly goal. */
  goalWorkoutCount: 0,
  durationSec: 0,
  setCount: 0,
  /** Done sets other than warm-ups. */
  workingSetCount: 0,
  repCount: 0,
  volumeKg: 0,
};
export type Totals = typeof EMPTY_TOTALS;
const TOTAL_FIELDS = Object.keys(EMPTY_TOTALS) as (keyof Totals)[];

/** Returns the first date of the period that contains `date`. */
export function getPeriodStart(period: Period, date: string): string {
  if (period === 'day') return date;
  if (period === 'week') return getWeekStartOfDate(date);
  return period === 'month' ? `${date.slice(0, 7)}-01` : `${date.slice(0, 4)}-01-01`;
}

export function addPeriods(period: Period, startDate: string, periodCount: number): string {
  if (period === 'day' || period === 'week')
    return addDays(startDate, periodCount * (period === 'week' ? 7 : 1));
  const date = new Date(startDate);
  date.setUTCMonth(date.getUTCMonth() + periodCount * (period === 'year' ? 12 : 1));
  return date.toISOString().slice(0, 10);
}

export function getPeriodEnd(period: Period, startDate: string): string {
  return addDays(addPeriods(period, startDate, 1), -1);
}

/** Returns the first dates of `periodCount` consecutive periods, the last of which contains `date`. */
export function listPeriodStarts(period: Period, date: string, periodCount: number): string[] {
  return Array.from({ length: periodCount }, (_, index) =>
    addPeriods(period, getPeriodStart(period, date), index + 1 - periodCount),
  );
}

export function computeTotals(workout: Workout, getExercise: ExerciseLookup): Totals {
  const doneSets = workout.blocks.flatMap(({ sets }) => sets.filter(({ done }) => done));
  return {
    workoutCount: 1,
    goalWorkoutCount: Number(countsTowardPersonalGoal(workout)),
    durationSec: getDurationSec(workout),
    setCount: doneSets.length,
    workingSetCount: doneSets.filter(({ type }) => type !== 'warmup').length,
    repCount: doneSets.reduce((count, { reps }) => count + reps, 0),
    volumeKg: computeVolumeKg(workout, getExercise),
  };
}

/** Adds in thousandths, so that a `sign` of -1 undoes an addition exactly. */
export function addTotals(left: Totals, right: Totals, sign: 1 | -1 = 1): Totals {
  const sum = { ...EMPTY_TOTALS };
  for (const field of TOTAL_FIELDS) {
    sum[field] = (Math.round(left[field] * 1000) + sign * Math.round(right[field] * 1000)) / 1000;
  }
  return sum;
}
