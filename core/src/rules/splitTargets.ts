import type { TrackingType } from '../models/exercises';
import { MAX_REPS, MAX_SET_DURATION_SEC, MAX_SETS_PER_SPLIT_ITEM } from '../models/limits';
import type { SplitItem } from '../models/splits';

export const DEFAULT_SET_COUNT = 3;
export const DEFAULT_REPS = 10;
export const DEFAULT_DURATION_SEC = 30;
const DEFAULT_REP_RANGE_WIDTH = 2;
const MIN_DURATION_SEC = 5;

export type SplitTargets = Pick<SplitItem, 'sets' | 'reps' | 'maxReps' | 'durationSec'>;

export function clampTarget(value: number, max: number): number {
  return Math.min(max, Math.max(1, Math.round(value)));
}

/** Returns valid targets for `trackingType`: a time or reps, with a default for a missing value. */
export function normalizeTargets(
  { sets = DEFAULT_SET_COUNT, reps, maxReps, durationSec }: Partial<SplitTargets>,
  trackingType: TrackingType,
): SplitTargets {
  const setCount = clampTarget(sets, MAX_SETS_PER_SPLIT_ITEM);
  if (trackingType === 'timed') {
    const targetSec = clampTarget(durationSec || DEFAULT_DURATION_SEC, MAX_SET_DURATION_SEC);
    return { sets: setCount, reps: 0, maxReps: null, durationSec: targetSec };
  }
  const lowerBound = clampTarget(reps || DEFAULT_REPS, MAX_REPS);
  const upperBound = clampTarget(maxReps ?? 0, MAX_REPS);
  return {
    sets: setCount,
    reps: lowerBound,
    maxReps: upperBound > lowerBound ? upperBound : null,
    durationSec: null,
  };
}

export function setRepRange(targets: SplitTargets, hasRange: boolean): SplitTargets {
  if (!hasRange) return { ...targets, maxReps: null };
  const maxReps = Math.min(MAX_REPS, targets.reps + DEFAULT_REP_RANGE_WIDTH);
  return { ...targets, reps: Math.min(targets.reps, maxReps - 1), maxReps };
}

function stepDuration(durationSec: number, direction: -1 | 1): number {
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
  field: keyof SplitTargets,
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
