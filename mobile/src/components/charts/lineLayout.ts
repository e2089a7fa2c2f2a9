import { DAY_MS } from '@rackmates/core/rules/calendar';
import { spacing } from '../../theme';
import { computeTimeTicks, type TimeTick } from '../../utils/chartScales';
import { computeValueScale, PLOT_INSETS, type ValueScale } from './ChartAxes';

const MIN_TIME_SPAN_MS = 3 * DAY_MS;

export interface ChartPoint {
  time: number;
  value: number;
  /** Drawn beside the point, and read out in place of its value. The line omits such a point. */
  label?: string;
}

export interface LineSeries {
  label: string;
  color: string;
  /** Tells two series apart without their colours. `dots` draws no line. */
  variant?: 'solid' | 'dashed' | 'dots';
  /** Oldest first. */
  points: readonly ChartPoint[];
  /** Read out while only another series has points. */
  emptyText?: string;
}

export interface LineLayout extends ValueScale {
  width: number;
  timeTicks: TimeTick[];
  getX: (time: number) => number;
}

/** Positions points in proportion to their time. `points` must not be empty; a lone one is centred. */
export function computeLineLayout(points: readonly ChartPoint[], width: number): LineLayout {
  const times = points.map(({ time }) => time);
  const paddingMs = Math.max(0, MIN_TIME_SPAN_MS - (Math.max(...times) - Math.min(...times))) / 2;
  const startTime = Math.min(...times) - paddingMs;
  const endTime = Math.max(...times) + paddingMs;
  const plotLeft = PLOT_INSETS.left + spacing.sm;
  const plotWidth = width - plotLeft - PLOT_INSETS.right;
  return {
    ...computeValueScale(points.map(({ value }) => value)),
    width,
    // A chart that is not measured yet draws no axis.
    timeTicks: width === 0 ? [] : computeTimeTicks(startTime, endTime),
    getX: (time) => plotLeft + (plotWidth * (time - startTime)) / (endTime - startTime),
  };
}

/** Returns the point nearest to `x`, or the latest one for `null`. */
export function findFocusedPoint(
  points: readonly ChartPoint[],
  { getX }: LineLayout,
  x: number | null,
): ChartPoint | undefined {
  if (x === null) return points.at(-1);
  const distances = points.map(({ time }) => Math.abs(getX(time) - x));
  return points[distances.indexOf(Math.min(...distances))];
}
