import type { TrackingType } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { TopSetPoint } from '@rackmates/core/models/profiles';
import { TRACKING_DEFINITIONS } from '@rackmates/core/rules/tracking';
import { convertToMeters, getDisplayDistance, getDisplayWeight } from '@rackmates/core/rules/units';
import type { Metric } from '@rackmates/core/statistics/metrics';
import { getPaceDistanceM } from '@rackmates/core/statistics/paceDistances';
import { formatCount, formatInteger, formatTimer } from '../../utils/format';
import type { ValueAxisFormat } from '../charts/ChartAxes';
import { formatRecordSet, RECORD_TYPE_LABELS } from './recordLabels';

export const METRIC_LABELS: Record<Metric, string> = {
  ...RECORD_TYPE_LABELS,
  sessionVolume: 'Volume',
  totalReps: 'Reps',
  setVolume: 'Set volume',
  duration: 'Time',
  distance: 'Distance',
  pace: 'Pace',
  assistance: 'Assistance',
};

export const BEST_LABELS: Record<Metric, string> = {
  ...METRIC_LABELS,
  sessionVolume: 'Best session volume',
  setVolume: 'Best set volume',
  duration: 'Longest time',
  distance: 'Longest distance',
  pace: 'Fastest pace',
  assistance: 'Least assistance',
};

/** Runners know these distances by the same names in either unit. */
const PACE_DISTANCE_LABELS: Record<number, string> = {
  400: '400 m',
  1000: '1 km',
  1609.344: '1 mile',
  2000: '2 km',
  5000: '5 km',
  10_000: '10 km',
  21_097.5: '21.1 km',
  42_195: '42.2 km',
};

/** "Longest time", "Fastest pace, 5 km+" */
export function getBestLabel(metric: Metric, distanceM?: number | null): string {
  const distanceLabel = metric === 'pace' && PACE_DISTANCE_LABELS[getPaceDistanceM(distanceM)];
  return distanceLabel ? `${BEST_LABELS.pace}, ${distanceLabel}+` : BEST_LABELS[metric];
}

interface MetricFormat extends ValueAxisFormat {
  /** Converts a stored value to the number that the other functions take. */
  convertValue: (value: number) => number;
  formatValue: (value: number) => string;
}

export function getMetricFormat(
  metric: Metric,
  trackingType: TrackingType,
  unit: Unit,
): MetricFormat {
  const distanceUnit = TRACKING_DEFINITIONS[trackingType].distanceUnits[unit];
  switch (metric) {
    case 'e1rm':
    case 'weight':
    case 'assistance':
      return {
        unit,
        convertValue: (value) => getDisplayWeight(value, unit, metric === 'e1rm' ? 1 : undefined),
        formatValue: (value) => `${value} ${unit}`,
      };
    case 'setVolume':
    case 'sessionVolume':
      return {
        unit,
        convertValue: (value) => getDisplayWeight(value, unit, 0),
        formatValue: (value) => `${formatInteger(value)} ${unit}`,
      };
    case 'reps':
    case 'totalReps':
      return {
        unit: 'reps',
        convertValue: Math.round,
        formatValue: (value) => formatCount(value, 'rep'),
      };
    case 'duration': {
      const [timeUnit, unitSec] = trackingType === 'distance' ? ['min', 60] : ['s', 1];
      return {
        unit: timeUnit,
        convertValue: (value) => value / unitSec,
        formatValue: (value) => formatTimer(Math.round(value * unitSec)),
      };
    }
    case 'distance':
      return {
        unit: distanceUnit,
        convertValue: (value) => getDisplayDistance(value, distanceUnit),
        formatValue: (value) => `${value} ${distanceUnit}`,
      };
    case 'pace':
      return {
        unit: `min/${distanceUnit}`,
        convertValue: (value) => Math.round((value * convertToMeters(1, distanceUnit)) / 1000),
        formatValue: (value) => `${formatTimer(value)} /${distanceUnit}`,
        formatTick: formatTimer,
      };
  }
}

/** "93.3 kg", "2,400 kg", "5:00 /km" */
export function formatMetric(
  metric: Metric,
  value: number,
  trackingType: TrackingType,
  unit: Unit,
): string {
  const { convertValue, formatValue } = getMetricFormat(metric, trackingType, unit);
  return formatValue(convertValue(value));
}

/** "105×13" */
export function formatPointSet(point: TopSetPoint, trackingType: TrackingType, unit: Unit): string {
  return formatRecordSet(
    { weightKg: point.weight ?? 0, reps: point.weightReps },
    trackingType,
    unit,
  );
}

/** "+2.5 kg", "−0:12" */
export function formatMetricChange(
  metric: Metric,
  difference: number,
  trackingType: TrackingType,
  unit: Unit,
): string {
  return (
    (difference < 0 ? '−' : '+') + formatMetric(metric, Math.abs(difference), trackingType, unit)
  );
}
