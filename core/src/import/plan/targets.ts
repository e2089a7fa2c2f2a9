import type { Exercise } from '../../models/exercises';
import { MAX_REPS, MAX_SET_DURATION_SEC, MAX_SETS_PER_SPLIT_ITEM } from '../../models/limits';
import { clampTarget, type SplitTargets } from '../../rules/splitTargets';
import { TRACKING_DEFINITIONS, tracksMeasure } from '../../rules/tracking';
import type { Scheme } from './scheme';

const { sets: DEFAULT_SET_COUNT, reps: DEFAULT_REPS } =
  TRACKING_DEFINITIONS.weighted.defaultTargets;

export interface PlanTargets extends SplitTargets {
  /** A value is a default, was limited, or is one of several readings. */
  needsReview: boolean;
}

interface Prescription {
  exerciseName: string;
  exercise: Exercise | undefined;
  scheme: Scheme | null;
}

/** Reads `Push-ups 25×3` and `Plank 60×3` as 3 sets. */
function reinterpretUnitlessLoad({ scheme, exercise, exerciseName }: Prescription): Scheme | null {
  const isUnloaded = exercise?.barType === 'body' && !/weighted/i.test(exerciseName);
  return isUnloaded && scheme?.unitlessLoad && scheme.target?.kind === 'n'
    ? { setCount: scheme.target.value, target: scheme.unitlessLoad, isAmbiguous: true }
    : scheme;
}

/** `roundCount` is the set count of the enclosing circuit, if any. */
export function resolveTargets(prescription: Prescription, roundCount: number | null): PlanTargets {
  const scheme = reinterpretUnitlessLoad(prescription);
  const { exercise } = prescription;
  const target = scheme?.target?.kind === 'F' ? null : scheme?.target;
  const isTimedExercise =
    exercise !== undefined && tracksMeasure(exercise.trackingType, 'durationSec');
  const isTimed = target?.kind === 'T' || (target?.kind === 'n' && isTimedExercise);
  const setCount = scheme?.setCount ?? roundCount ?? (target?.kind === 'T' ? 1 : null);
  const sets = clampTarget(setCount ?? (target ? 1 : DEFAULT_SET_COUNT), MAX_SETS_PER_SPLIT_ITEM);
  const value = clampTarget(
    target?.value ?? DEFAULT_REPS,
    isTimed ? MAX_SET_DURATION_SEC : MAX_REPS,
  );
  const maxReps = clampTarget(target?.maxValue ?? 0, MAX_REPS);
  const conflictsWithExercise = exercise !== undefined && isTimed !== isTimedExercise;
  return {
    sets,
    reps: isTimed ? 0 : value,
    maxReps: !isTimed && maxReps > value ? maxReps : null,
    durationSec: isTimed ? value : null,
    needsReview:
      Boolean(scheme?.isAmbiguous) ||
      sets !== setCount ||
      value !== target?.value ||
      conflictsWithExercise,
  };
}
