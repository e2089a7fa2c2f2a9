import { findCatalogExercise } from '../catalog/exercises';
import { findMainLift } from '../catalog/mainLifts';
import { getExerciseNameKey } from '../import/exerciseMatching';
import type { MetricComparison, MetricTrend } from '../models/comparisons';
import type { Exercise } from '../models/exercises';
import { computePercentChange } from '../rules/percentChange';
import {
  getSessionValue,
  measureLift,
  METRICS_BY_TRACKING_TYPE,
  type LiftSession,
  type StrengthMetric,
  type StrengthPeriod,
} from './strength';

type MeasuredExercise = Pick<Exercise, 'id' | 'trackingType'>;
export type ComparedSession = LiftSession & { isImported: boolean };

/** Equal for two users' copies of an exercise. Custom ones match by name and tracking type. */
export function getComparisonKey({ id, name, trackingType }: Exercise): string {
  return findCatalogExercise(id) ? id : `${trackingType}:${getExerciseNameKey(name)}`;
}

function listPoints(
  sessions: readonly LiftSession[],
  { since }: StrengthPeriod,
  metric: StrengthMetric,
): MetricTrend['points'] {
  return sessions.flatMap((session) => {
    const { startedAt } = session;
    const value = getSessionValue(session, metric);
    return value === null || startedAt < since ? [] : { startedAt, value };
  });
}

/** Measures `sessions`, oldest first, as the user's own strength statistics do. */
export function computeMetricTrend(
  exercise: MeasuredExercise,
  sessions: readonly LiftSession[],
  period: StrengthPeriod,
  metric: StrengthMetric,
): MetricTrend {
  const progress = measureLift(exercise, sessions, period, metric);
  return {
    value: progress?.value ?? null,
    percent:
      progress?.change && progress.change.percent !== null
        ? computePercentChange(progress.value - progress.change.difference, progress.value)
        : null,
    points: listPoints(sessions, period, metric),
  };
}

/** An imported workout was never posted, so a crew-mate's graph has its point only for a main lift. */
function computeMateTrend(
  exercise: MeasuredExercise,
  sessions: readonly ComparedSession[],
  period: StrengthPeriod,
  metric: StrengthMetric,
): MetricTrend {
  const trend = computeMetricTrend(exercise, sessions, period, metric);
  if (findMainLift(exercise.id)) return trend;
  const postedSessions = sessions.filter(({ isImported }) => !isImported);
  return { ...trend, points: listPoints(postedSessions, period, metric) };
}

/** Returns the metrics that either user has in the period, those that both have first. */
export function compareSessions(
  exercise: MeasuredExercise,
  sessions: Record<'own' | 'mate', readonly ComparedSession[]>,
  period: StrengthPeriod,
): MetricComparison[] {
  const countValues = ({ own, mate }: MetricComparison): number =>
    Number(own.value !== null) + Number(mate.value !== null);
  return METRICS_BY_TRACKING_TYPE[exercise.trackingType]
    .map((metric) => ({
      metric,
      own: computeMetricTrend(exercise, sessions.own, period, metric),
      mate: computeMateTrend(exercise, sessions.mate, period, metric),
    }))
    .filter(({ own, mate }) => mate.value !== null || own.points.length + mate.points.length > 0)
    .sort((left, right) => countValues(right) - countValues(left));
}
