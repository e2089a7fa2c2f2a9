import type { ExerciseLookup } from '../models/exercises';
import type { Workout } from '../models/workouts';
import { getWeekStartOfDate } from './calendar';
import { computeVolumeKg, getDurationSec } from './workoutStats';

export const PERIODS = ['day', 'week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export const EMPTY_TOTALS = {
  workoutCount: 0,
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

export function computeTotals(workout: Workout, getExercise: ExerciseLookup): Totals {
  const doneSets = workout.blocks.flatMap(({ sets }) => sets.filter(({ done }) => done));
  return {
    workoutCount: 1,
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
