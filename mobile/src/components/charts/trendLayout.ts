import type { TrendPoint } from '@rackmates/core/models/profiles';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { spacing } from '../../theme';
import { computeTimeTicks, computeValueTicks, type TimeTick } from '../../utils/chartScales';

export const CHART_HEIGHT = 176;
/** Room for the axis labels. */
export const PLOT_INSETS = { top: spacing.sm, right: spacing.md, bottom: 28, left: 36 };
const MIN_TIME_SPAN_MS = 3 * DAY_MS;

export interface TrendSeries {
  label: string;
  color: string;
  /** Tells two series apart without their colours. */
  isDashed?: boolean;
  /** Oldest first. */
  points: readonly TrendPoint[];
}

export interface TrendLayout {
  width: number;
  valueTicks: number[];
  timeTicks: TimeTick[];
  getX: (time: number) => number;
  getY: (value: number) => number;
}

/** Places points in proportion to their time. `points` must not be empty; a lone one is centred. */
export function computeTrendLayout(points: readonly TrendPoint[], width: number): TrendLayout {
  const times = points.map(({ startedAt }) => startedAt);
  const paddingMs = Math.max(0, MIN_TIME_SPAN_MS - (Math.max(...times) - Math.min(...times))) / 2;
  const startTime = Math.min(...times) - paddingMs;
  const endTime = Math.max(...times) + paddingMs;
  const valueTicks = computeValueTicks(points.map(({ value }) => value));
  const minValue = Math.min(...valueTicks);
  const maxValue = Math.max(...valueTicks);
  const plotLeft = PLOT_INSETS.left + spacing.sm;
  const plotWidth = width - plotLeft - PLOT_INSETS.right;
  const plotHeight = CHART_HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom;
  return {
    width,
    valueTicks,
    timeTicks: computeTimeTicks(startTime, endTime),
    getX: (time) => plotLeft + (plotWidth * (time - startTime)) / (endTime - startTime),
    getY: (value) => PLOT_INSETS.top + (plotHeight * (maxValue - value)) / (maxValue - minValue),
  };
}

/** Returns the point nearest to `x`, or the latest one for `null`. */
export function findFocusedPoint(
  points: readonly TrendPoint[],
  { getX }: TrendLayout,
  x: number | null,
): TrendPoint | undefined {
  if (x === null) return points.at(-1);
  const distances = points.map(({ startedAt }) => Math.abs(getX(startedAt) - x));
  return points[distances.indexOf(Math.min(...distances))];
}
