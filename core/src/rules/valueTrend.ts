import { addDays, countDaysBetween } from './calendar';
import { DAYS_PER_WEEK } from './weeks';

/** How far one day moves the smoothed value towards a new measurement. */
const DAILY_SMOOTHING_FACTOR = 0.15;
const RATE_WINDOW_DAYS = 28;

export interface DatedValue {
  date: string;
  value: number;
}

export interface TrendLine {
  slopePerDay: number;
  /** The standard error of the slope; infinite for two points. */
  slopeError: number;
  spanDays: number;
}

const sumValues = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** An exponential moving average by time, so that a value after a long gap counts in full. */
export function smoothValues(points: readonly DatedValue[]): DatedValue[] {
  const smoothed: DatedValue[] = [];
  for (const { date, value } of points) {
    const previous = smoothed.at(-1) ?? { date, value };
    const retention = (1 - DAILY_SMOOTHING_FACTOR) ** countDaysBetween(previous.date, date);
    smoothed.push({ date, value: value + retention * (previous.value - value) });
  }
  return smoothed;
}

/** Least squares over `points`, oldest first. Returns `null` without two different dates. */
export function fitTrendLine(points: readonly DatedValue[]): TrendLine | null {
  const [first] = points;
  if (!first) return null;
  const samples = points.map(({ date, value }) => ({
    x: countDaysBetween(first.date, date),
    y: value - first.value,
  }));
  const spanDays = samples.at(-1)?.x;
  if (!spanDays) return null;
  const meanX = sumValues(samples.map(({ x }) => x)) / samples.length;
  const meanY = sumValues(samples.map(({ y }) => y)) / samples.length;
  const centered = samples.map(({ x, y }) => ({ x: x - meanX, y: y - meanY }));
  const squareSum = sumValues(centered.map(({ x }) => x * x));
  const slopePerDay = sumValues(centered.map(({ x, y }) => x * y)) / squareSum;
  const residualSum = sumValues(centered.map(({ x, y }) => (y - slopePerDay * x) ** 2));
  const slopeError =
    samples.length > 2 ? Math.sqrt(residualSum / (samples.length - 2) / squareSum) : Infinity;
  return { slopePerDay, slopeError, spanDays };
}

/** The change per week over the last four weeks, or `null` unless their values span a week. */
export function computeWeeklyRate(points: readonly DatedValue[], today: string): number | null {
  const startDate = addDays(today, -RATE_WINDOW_DAYS);
  const line = fitTrendLine(points.filter(({ date }) => date >= startDate));
  return line && line.spanDays >= DAYS_PER_WEEK ? line.slopePerDay * DAYS_PER_WEEK : null;
}
