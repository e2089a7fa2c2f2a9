import type { Unit } from '@rackmates/core/models/primitives';
import type { SetEntry, Workout } from '@rackmates/core/models/workouts';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { finishWorkout, recordActivity } from '@rackmates/core/rules/editing/workouts';
import { convertFromKg, convertToKg } from '@rackmates/core/rules/units';
import type { SeededRandom } from './seededRandom';

/** Working weights at strength 1. An exercise that is not listed uses bodyweight. */
const BASE_WEIGHTS_KG: Record<string, number> = {
  'bench-press': 72,
  'overhead-press': 42,
  'lateral-raise': 10,
  'triceps-pushdown': 27,
  deadlift: 130,
  'barbell-row': 65,
  'face-pull': 22,
  'dumbbell-curl': 14,
  squat: 95,
  'romanian-deadlift': 85,
  'leg-press': 160,
  'seated-leg-curl': 45,
  'standing-calf-raise': 60,
};
const WEIGHT_STEPS = { kg: 2.5, lb: 5 };
/** A working weight can be lifted about eight times. */
const MAX_TO_WORKING_RATIO = 1.27;
const MAX_REPS = 12;

interface PerformanceOptions {
  unit: Unit;
  /** Multiplies the base weights. */
  strength: number;
  /** Keeps the weights that a percentage programme prescribed. */
  usesPrescribedWeights: boolean;
  /** A workout that has not ended by then is still active. */
  now: number;
}

export function estimateMaxKg(exerciseId: string, strength: number): number {
  return (BASE_WEIGHTS_KG[exerciseId] ?? 0) * strength * MAX_TO_WORKING_RATIO;
}

function chooseValues(
  exerciseId: string,
  set: SetEntry,
  { unit, strength, usesPrescribedWeights }: PerformanceOptions,
): Partial<SetEntry> {
  const maxKg = estimateMaxKg(exerciseId, strength);
  if (set.target?.isAmrap)
    return { reps: Math.min(MAX_REPS, Math.round(30 * (maxKg / set.weightKg - 1))) };
  if (usesPrescribedWeights && set.weightKg > 0) return {};
  const weight = convertFromKg(maxKg / MAX_TO_WORKING_RATIO, unit);
  return {
    weightKg: convertToKg(Math.round(weight / WEIGHT_STEPS[unit]) * WEIGHT_STEPS[unit], unit),
  };
}

export function performWorkout(
  random: SeededRandom,
  workout: Workout,
  options: PerformanceOptions,
): Workout {
  const { now } = options;
  let setEndTime = workout.startedAt;
  const blocks = workout.blocks.map((block) => ({
    ...block,
    sets: block.sets.map((set) => {
      setEndTime += (150 + random.nextInt(120)) * SECOND_MS;
      const tick = setEndTime <= now && { done: true, completedAt: setEndTime };
      return { ...set, ...chooseValues(block.exerciseId, set, options), ...tick };
    }),
  }));
  const performed = recordActivity({ ...workout, blocks }, Math.min(setEndTime, now));
  return setEndTime <= now ? finishWorkout(performed, setEndTime, setEndTime) : performed;
}
