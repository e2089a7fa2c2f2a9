import type { TrackingType } from '../models/exercises';
import type { SetValues } from '../models/workouts';
import {
  estimateOneRepMax,
  getBestRecordValues,
  getMaxRepsAtWeight,
  hasRecords,
  MAX_EPLEY_REPS,
  type RecordType,
} from '../rules/recordValues';
import { TRACKING_DEFINITIONS, tracksMeasure } from '../rules/tracking';
import { WEIGHT_TOLERANCE_KG } from '../rules/workoutStats';
import { getPaceDistanceM } from './paceDistances';

const SET_METRICS = ['setVolume', 'duration', 'distance', 'pace', 'assistance'] as const;
export type SetMetric = (typeof SET_METRICS)[number];

/** The metrics that have a best, which is marked but never posted. */
export const BEST_METRICS = [...SET_METRICS, 'sessionVolume'] as const;
export type BestMetric = (typeof BEST_METRICS)[number];

/** Values are in kg, seconds, metres, and seconds per km. */
export type Metric = RecordType | BestMetric | 'totalReps';

/** One exercise in one workout. A metric that does not apply is `null`. */
export interface SessionMetrics extends Record<Metric, number | null> {
  /** Over the session's longest pace distance, so that a sprint does not stand for a long run. */
  pace: number | null;
  /** The most reps at `weight`, or at `assistance`. */
  weightReps: number;
  /** The position on the e1rm graph, where a heaviest set above `MAX_EPLEY_REPS` counts as that many. */
  plottedMax: number | null;
}

export function isLowerBetter(metric: Metric): boolean {
  return metric === 'pace' || metric === 'assistance';
}

/** Reps multiply the rounding error of a converted weight, and a pace is shown in whole seconds. */
const TOLERANCES: Partial<Record<Metric, number>> = {
  setVolume: 0.25,
  sessionVolume: 0.25,
  pace: 0.5,
};

export function isImprovement(metric: Metric, value: number, previousValue: number): boolean {
  const gain = isLowerBetter(metric) ? previousValue - value : value - previousValue;
  return gain > (TOLERANCES[metric] ?? WEIGHT_TOLERANCE_KG);
}

export function getSetValue(
  metric: SetMetric,
  { weightKg, reps, durationSec, distanceM }: SetValues,
  trackingType: TrackingType,
): number | null {
  const { hasPace, weightRole } = TRACKING_DEFINITIONS[trackingType];
  switch (metric) {
    case 'setVolume':
      return (hasRecords(trackingType) && weightKg * reps) || null;
    case 'duration':
      return (tracksMeasure(trackingType, 'durationSec') && durationSec) || null;
    case 'distance':
      return (tracksMeasure(trackingType, 'distanceM') && distanceM) || null;
    case 'pace':
      return hasPace && durationSec && distanceM ? (1000 * durationSec) / distanceM : null;
    case 'assistance':
      return weightRole === 'assistance' && reps > 0 ? weightKg : null;
  }
}

/** Returns the first of the best sets. */
export function findBestSet<Set extends SetValues>(
  metric: SetMetric,
  doneSets: readonly Set[],
  trackingType: TrackingType,
): { set: Set; value: number } | undefined {
  const sign = isLowerBetter(metric) ? -1 : 1;
  let best: { set: Set; value: number } | undefined;
  for (const set of doneSets) {
    const value = getSetValue(metric, set, trackingType);
    if (value !== null && (!best || sign * value > sign * best.value)) best = { set, value };
  }
  return best;
}

/** Returns each fastest set that no set over a longer pace distance matches, shortest first. */
export function listPaceRecords<Set extends SetValues>(
  doneSets: readonly Set[],
  trackingType: TrackingType,
): { set: Set; value: number }[] {
  const getDistanceM = ({ distanceM }: SetValues): number => getPaceDistanceM(distanceM);
  const fastest = findBestSet('pace', doneSets, trackingType);
  if (!fastest) return [];
  const longerSets = doneSets.filter((set) => getDistanceM(set) > getDistanceM(fastest.set));
  const longerRecords = listPaceRecords(longerSets, trackingType);
  return longerRecords[0]?.value === fastest.value ? longerRecords : [fastest, ...longerRecords];
}

/** The e1rm of such a session omits its heaviest set, and so understates it. */
export function isHighRepSession({ weightReps }: Pick<SessionMetrics, 'weightReps'>): boolean {
  return weightReps > MAX_EPLEY_REPS;
}

/** Returns the heaviest weight of a hold or a carry, which has no PRs. */
function findHeldWeight(doneSets: readonly SetValues[], trackingType: TrackingType): number | null {
  if (hasRecords(trackingType) || TRACKING_DEFINITIONS[trackingType].weightRole !== 'load')
    return null;
  return Math.max(0, ...doneSets.map(({ weightKg }) => weightKg)) || null;
}

export function computeSessionMetrics(
  doneSets: readonly SetValues[],
  trackingType: TrackingType,
): SessionMetrics {
  const recordValues = getBestRecordValues(doneSets, trackingType);
  const sumValues = (getValue: (set: SetValues) => number | null): number | null =>
    doneSets.reduce((sum, set) => sum + (getValue(set) ?? 0), 0) || null;
  const setValues = Object.fromEntries(
    SET_METRICS.map((metric) => [
      metric,
      findBestSet(metric, doneSets, trackingType)?.value ?? null,
    ]),
  ) as Record<SetMetric, number | null>;
  const weight = recordValues.weight ?? findHeldWeight(doneSets, trackingType);
  const weightReps = getMaxRepsAtWeight(doneSets, weight ?? setValues.assistance);
  return {
    ...recordValues,
    ...setValues,
    pace: listPaceRecords(doneSets, trackingType).at(-1)?.value ?? null,
    weight,
    sessionVolume: sumValues((set) => getSetValue('setVolume', set, trackingType)),
    totalReps: sumValues(({ reps }) => reps),
    weightReps,
    plottedMax:
      recordValues.weight && isHighRepSession({ weightReps })
        ? estimateOneRepMax(recordValues.weight, MAX_EPLEY_REPS)
        : recordValues.e1rm,
  };
}
