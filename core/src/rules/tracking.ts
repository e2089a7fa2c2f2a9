import type { TrackingType } from '../models/exercises';
import type { Unit } from '../models/primitives';
import type { SetEntry, SetValues } from '../models/workouts';
import type { DistanceUnit } from './units';

export type SetField = keyof SetValues;

const MEASURES = ['reps', 'distanceM', 'durationSec'] as const;
/** A field that says how much was done. */
export type Measure = (typeof MEASURES)[number];

/** What `weightKg` is: the whole load, a load added to the body, or assistance. */
export type WeightRole = 'load' | 'added' | 'assistance';

interface TrackingDefinition {
  /** `null` for a type without a weight column. */
  weightRole: WeightRole | null;
  /** A row with a weight has one of these beside it, and a row without has both. */
  measures: readonly Measure[];
  /** The measure of a set or target that has none yet. */
  defaultMeasure: Measure;
  defaultTargets: Record<Measure | 'sets', number>;
  /** The fields that decide the top set, most significant first. */
  ranking: readonly SetField[];
  hasRecords: boolean;
  hasPace: boolean;
  distanceUnits: Record<Unit, DistanceUnit>;
}

const LIFT: TrackingDefinition = {
  weightRole: 'load',
  measures: ['reps'],
  defaultMeasure: 'reps',
  defaultTargets: { sets: 3, reps: 10, durationSec: 30, distanceM: 20 },
  ranking: ['weightKg', 'reps'],
  hasRecords: true,
  hasPace: false,
  distanceUnits: { kg: 'm', lb: 'yd' },
};

export const TRACKING_DEFINITIONS: Record<TrackingType, TrackingDefinition> = {
  weighted: LIFT,
  bodyweight: { ...LIFT, weightRole: 'added' },
  assisted: { ...LIFT, weightRole: 'assistance', hasRecords: false },
  timed: {
    ...LIFT,
    measures: ['durationSec'],
    defaultMeasure: 'durationSec',
    ranking: ['durationSec', 'weightKg'],
    hasRecords: false,
  },
  distance: {
    weightRole: null,
    measures: ['distanceM', 'durationSec'],
    defaultMeasure: 'durationSec',
    defaultTargets: { sets: 1, reps: 0, durationSec: 600, distanceM: 2000 },
    ranking: ['distanceM', 'durationSec'],
    hasRecords: false,
    hasPace: true,
    distanceUnits: { kg: 'km', lb: 'mi' },
  },
  weightedDistance: {
    ...LIFT,
    measures: ['distanceM', 'durationSec'],
    defaultMeasure: 'distanceM',
    ranking: ['weightKg', 'distanceM', 'durationSec'],
    hasRecords: false,
  },
};

function hasMeasure(values: Partial<SetValues>, measure: Measure): boolean {
  return measure === 'reps' ? Boolean(values.reps) : typeof values[measure] === 'number';
}

export function tracksMeasure(trackingType: TrackingType, measure: Measure): boolean {
  return TRACKING_DEFINITIONS[trackingType].measures.includes(measure);
}

/** Returns the first of the type's measures that `values` has, preferring one above 0. */
export function findMeasure(
  trackingType: TrackingType,
  values: Partial<SetValues>,
): Measure | undefined {
  const { measures } = TRACKING_DEFINITIONS[trackingType];
  return (
    measures.find((measure) => values[measure]) ??
    measures.find((measure) => hasMeasure(values, measure))
  );
}

/** A set that was done under another tracking type keeps the measure with which it was logged. */
export function getSetMeasure(trackingType: TrackingType, set: Partial<SetEntry>): Measure {
  return (
    findMeasure(trackingType, set) ??
    MEASURES.find((measure) => set.done !== false && hasMeasure(set, measure)) ??
    TRACKING_DEFINITIONS[trackingType].defaultMeasure
  );
}

/** Returns the two fields of the set's row, in order of entry. */
export function getSetFields(
  trackingType: TrackingType,
  set: Partial<SetEntry> = {},
): readonly [SetField, SetField] {
  const measure = getSetMeasure(trackingType, set);
  return TRACKING_DEFINITIONS[trackingType].weightRole === null && measure !== 'reps'
    ? ['distanceM', 'durationSec']
    : ['weightKg', measure];
}

/** Assistance is negative. */
export function getSignedWeightKg({ weightKg }: SetValues, trackingType: TrackingType): number {
  return TRACKING_DEFINITIONS[trackingType].weightRole === 'assistance' ? -weightKg : weightKg;
}

/** Whether every value of `sets` means under `targetType` what it means under `sourceType`. */
export function canMoveSets(
  sets: readonly SetValues[],
  sourceType: TrackingType,
  targetType: TrackingType,
): boolean {
  const hasSameWeightRole =
    TRACKING_DEFINITIONS[sourceType].weightRole === TRACKING_DEFINITIONS[targetType].weightRole;
  return sets.every(
    (set) =>
      (hasSameWeightRole || set.weightKg === 0) &&
      tracksMeasure(targetType, getSetMeasure(sourceType, set)),
  );
}

/** Whether two types share a measure and the sign of their weight, which is all that a file's rows reveal. */
export function areTrackingTypesCompatible(left: TrackingType, right: TrackingType): boolean {
  const { measures, weightRole } = TRACKING_DEFINITIONS[left];
  return (
    measures.some((measure) => tracksMeasure(right, measure)) &&
    (weightRole === 'assistance') === (TRACKING_DEFINITIONS[right].weightRole === 'assistance')
  );
}
