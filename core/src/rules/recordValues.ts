import type { TrackingType } from '../models/exercises';
import type { SetValues } from '../models/workouts';
import { TRACKING_DEFINITIONS } from './tracking';

export const MAX_EPLEY_REPS = 12;

export const RECORD_TYPES = ['e1rm', 'weight', 'reps'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** A value per record type: kg for `e1rm` and `weight`, a count for `reps`, `null` where none applies. */
export type RecordValues = Record<RecordType, number | null>;

const EMPTY_RECORD_VALUES: RecordValues = { e1rm: null, weight: null, reps: null };

/** Epley's formula, or `null` outside 1 to 12 reps. */
export function estimateOneRepMax(weightKg: number, reps: number): number | null {
  return reps >= 1 && reps <= MAX_EPLEY_REPS ? weightKg * (1 + reps / 30) : null;
}

export function hasRecords(trackingType: TrackingType): boolean {
  return TRACKING_DEFINITIONS[trackingType].hasRecords;
}

/** Returns the values with which one done set competes for records. */
export function getRecordValues(
  { weightKg, reps }: SetValues,
  trackingType: TrackingType,
): RecordValues {
  if (reps === 0 || !hasRecords(trackingType)) return EMPTY_RECORD_VALUES;
  return weightKg === 0
    ? { e1rm: null, weight: null, reps }
    : { e1rm: estimateOneRepMax(weightKg, reps), weight: weightKg, reps: null };
}

/** Returns the higher value of each record type. */
function mergeRecordValues(left: RecordValues, right: RecordValues): RecordValues {
  const getMax = (type: RecordType): number | null =>
    (right[type] ?? -1) > (left[type] ?? -1) ? right[type] : left[type];
  return { e1rm: getMax('e1rm'), weight: getMax('weight'), reps: getMax('reps') };
}

export function getBestRecordValues(
  doneSets: readonly SetValues[],
  trackingType: TrackingType,
): RecordValues {
  return doneSets
    .map((set) => getRecordValues(set, trackingType))
    .reduce(mergeRecordValues, EMPTY_RECORD_VALUES);
}

/** Returns 0 when no set has `weightKg`. */
export function getMaxRepsAtWeight(
  doneSets: readonly SetValues[],
  weightKg: number | null,
): number {
  return Math.max(0, ...doneSets.map((set) => (set.weightKg === weightKg ? set.reps : 0)));
}
