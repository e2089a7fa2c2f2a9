import type { TrackingType } from '../models/exercises';
import { MAX_REPS, MAX_SET_DURATION_SEC, MAX_SETS_PER_SPLIT_ITEM } from '../models/limits';
import type { SplitItem } from '../models/splits';
import { TRACKING_DEFINITIONS, type Measure } from './tracking';

const DEFAULT_REP_RANGE_WIDTH = 2;
const MIN_DURATION_SEC = 5;

export type SplitTargets = Pick<SplitItem, 'sets' | 'maxReps' | Measure>;
/** The targets whose step does not depend on the user's unit. */
export type CountedTarget = Exclude<keyof SplitTargets, 'distanceM'>;

export function clampTarget(value: number, max: number): number {
  return Math.min(max, Math.max(1, Math.round(value)));
}

/** Returns valid targets with one measure of `trackingType`, and a default for a missing value. */
export function normalizeTargets(
  targets: Partial<SplitTargets>,
  trackingType: TrackingType,
): SplitTargets {
  const { measures, defaultMeasure, defaultTargets } = TRACKING_DEFINITIONS[trackingType];
  const measure = measures.find((candidate) => targets[candidate]) ?? defaultMeasure;
  const value = targets[measure] || defaultTargets[measure];
  const sets = clampTarget(targets.sets ?? defaultTargets.sets, MAX_SETS_PER_SPLIT_ITEM);
  // A stored distance is cleared by `null`, since an omitted field stays unchanged.
  const distanceM = targets.distanceM === undefined ? undefined : null;
  const emptyTargets = { sets, reps: 0, maxReps: null, durationSec: null, distanceM };
  if (measure === 'distanceM') return { ...emptyTargets, distanceM: value };
  if (measure === 'durationSec') {
    return { ...emptyTargets, durationSec: clampTarget(value, MAX_SET_DURATION_SEC) };
  }
  const reps = clampTarget(value, MAX_REPS);
  const upperBound = clampTarget(targets.maxReps ?? 0, MAX_REPS);
  return { ...emptyTargets, reps, maxReps: upperBound > reps ? upperBound : null };
}

/** Replaces the target with the default one of `measure`. */
export function setTargetMeasure(
  { sets }: SplitTargets,
  measure: Measure,
  trackingType: TrackingType,
): SplitTargets {
  const value = TRACKING_DEFINITIONS[trackingType].defaultTargets[measure];
  return normalizeTargets({ sets, distanceM: null, [measure]: value }, trackingType);
}

export function setRepRange(targets: SplitTargets, hasRange: boolean): SplitTargets {
  if (!hasRange) return { ...targets, maxReps: null };
  const maxReps = Math.min(MAX_REPS, targets.reps + DEFAULT_REP_RANGE_WIDTH);
  return { ...targets, reps: Math.min(targets.reps, maxReps - 1), maxReps };
}

export function stepDuration(durationSec: number, direction: -1 | 1): number {
  // The step is that of the interval being crossed, so that a step up and a step down cancel out.
  const intervalSec = durationSec + direction / 2;
  const stepSec = intervalSec < 60 ? 5 : intervalSec < 180 ? 15 : 60;
  const roundSteps = direction > 0 ? Math.floor : Math.ceil;
  const nextDurationSec = (roundSteps(durationSec / stepSec) + direction) * stepSec;
  return Math.max(MIN_DURATION_SEC, Math.min(MAX_SET_DURATION_SEC, nextDurationSec));
}

/** Moves one target by a step. The other bound of a rep range is adjusted to keep the range valid. */
export function stepTarget(
  targets: SplitTargets,
  field: CountedTarget,
  direction: -1 | 1,
): SplitTargets {
  const value = targets[field] ?? 0;
  switch (field) {
    case 'sets':
      return { ...targets, sets: clampTarget(value + direction, MAX_SETS_PER_SPLIT_ITEM) };
    case 'durationSec':
      return { ...targets, durationSec: stepDuration(value, direction) };
    case 'reps': {
      const reps = clampTarget(value + direction, targets.maxReps ? MAX_REPS - 1 : MAX_REPS);
      return { ...targets, reps, maxReps: targets.maxReps && Math.max(targets.maxReps, reps + 1) };
    }
    case 'maxReps': {
      const maxReps = Math.max(2, clampTarget(value + direction, MAX_REPS));
      return { ...targets, reps: Math.min(targets.reps, maxReps - 1), maxReps };
    }
  }
}
