import type { Goal } from '../models/goals';
import { addDays, countDaysBetween, getWeekStartOfDate } from './calendar';
import { fitTrendLine, type DatedValue } from './valueTrend';

/** How far back a goal's starting value and its trend look. */
const WINDOW_DAYS: Record<Goal['type'], number> = { lift: 84, reps: 84, bodyweight: 42 };
const MIN_TREND_POINT_COUNT = 4;
const MIN_TREND_SPAN_DAYS = 14;
const MAX_TREND_AGE_DAYS = 21;
const MIN_SLOPE_TO_ERROR_RATIO = 2.5;
const MAX_PROJECTION_DAYS = 365;
/** Above the error of a weight that was converted from the other unit and rounded. */
const TARGET_TOLERANCE = 0.025;

export type GoalForecast =
  | { status: 'reached' | 'projected'; date: string }
  | { status: 'insufficientData' | 'noTrend' | 'distant' };

export interface GoalProgress {
  currentValue: number;
  /** From 0 at `startValue` to 1 at `targetValue`. */
  fraction: number;
  forecast: GoalForecast;
}

/** The earliest date whose value a goal that starts on `startDate` uses. */
export function getGoalWindowStart({ type, startDate }: Pick<Goal, 'type' | 'startDate'>): string {
  return addDays(startDate, -WINDOW_DAYS[type]);
}

/** The latest bodyweight, or the best of the workouts in `points`. */
export function findCurrentValue(
  type: Goal['type'],
  points: readonly DatedValue[],
): number | undefined {
  if (type === 'bodyweight' || points.length === 0) return points.at(-1)?.value;
  return points.reduce((best, { value }) => Math.max(best, value), 0);
}

/** Keeps light days out of a lift's trend. */
function listWeeklyBests(points: readonly DatedValue[]): DatedValue[] {
  const bestsByWeek = new Map<string, DatedValue>();
  for (const point of points) {
    const weekStart = getWeekStartOfDate(point.date);
    if (point.value > (bestsByWeek.get(weekStart)?.value ?? 0)) bestsByWeek.set(weekStart, point);
  }
  return [...bestsByWeek.values()];
}

function projectDate(
  type: Goal['type'],
  points: readonly DatedValue[],
  requiredChange: number,
  today: string,
): GoalForecast {
  const windowStart = getGoalWindowStart({ type, startDate: today });
  const recentPoints = points.filter(({ date }) => date >= windowStart);
  const samples = type === 'bodyweight' ? recentPoints : listWeeklyBests(recentPoints);
  const line = fitTrendLine(samples);
  const ageDays = countDaysBetween(samples.at(-1)?.date ?? windowStart, today);
  if (
    !line ||
    samples.length < MIN_TREND_POINT_COUNT ||
    line.spanDays < MIN_TREND_SPAN_DAYS ||
    ageDays > MAX_TREND_AGE_DAYS
  ) {
    return { status: 'insufficientData' };
  }
  const dailyProgress = line.slopePerDay * Math.sign(requiredChange);
  if (dailyProgress <= MIN_SLOPE_TO_ERROR_RATIO * line.slopeError) return { status: 'noTrend' };
  const dayCount = Math.max(1, Math.round(Math.abs(requiredChange) / dailyProgress) - ageDays);
  return dayCount > MAX_PROJECTION_DAYS
    ? { status: 'distant' }
    : { status: 'projected', date: addDays(today, dayCount) };
}

/** `points` are the weigh-ins, or each workout's best, from `getGoalWindowStart` on, oldest first. */
export function computeGoalProgress(
  { type, startDate, startValue, targetValue }: Goal,
  points: readonly DatedValue[],
  today: string,
): GoalProgress {
  const currentValue = findCurrentValue(type, points) ?? (type === 'bodyweight' ? startValue : 0);
  const direction = type === 'bodyweight' && targetValue < startValue ? -1 : 1;
  const meetsTarget = ({ value }: DatedValue): boolean =>
    (targetValue - value) * direction <= TARGET_TOLERANCE;
  const reachedPoint =
    points.find((point) => point.date >= startDate && meetsTarget(point)) ??
    points.find((point) => point.value === currentValue && meetsTarget(point));
  if (reachedPoint)
    return { currentValue, fraction: 1, forecast: { status: 'reached', date: reachedPoint.date } };
  const totalChange = (targetValue - startValue) * direction;
  const change = Math.max(0, (currentValue - startValue) * direction);
  return {
    currentValue,
    fraction: totalChange > 0 ? change / totalChange : 0,
    forecast: projectDate(type, points, targetValue - currentValue, today),
  };
}
