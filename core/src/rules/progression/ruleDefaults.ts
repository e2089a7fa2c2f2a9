import type { Unit } from '../../models/primitives';
import type { Increment, ProgressionRule, RuleOfType } from '../../models/progression';

/** Plates of 1.25, 2.5 and 5 kg correspond to those of 2.5, 5 and 10 lb. */
const PLATE_LB_PER_KG = 2;

export function createIncrement(value: number, unit: Unit = 'kg'): Increment {
  return unit === 'kg'
    ? { kg: value, lb: value * PLATE_LB_PER_KG }
    : { kg: value / PLATE_LB_PER_KG, lb: value };
}

const increment = createIncrement(2.5);

export const DEFAULT_RULES: { [Type in ProgressionRule['type']]: RuleOfType<Type> } = {
  linear: { type: 'linear', increment, failureLimit: 3, deloadPercent: 10 },
  double: { type: 'double', increment },
  stages: {
    type: 'stages',
    increment,
    stages: [
      { sets: 5, reps: 3, isAmrap: true },
      { sets: 6, reps: 2, isAmrap: true },
      { sets: 10, reps: 1, isAmrap: true },
    ],
    resetPercent: 85,
  },
  trainingMaxCycle: { type: 'trainingMaxCycle', increment },
  trainingMaxReps: {
    type: 'trainingMaxReps',
    table: [
      { minReps: 2, increment },
      { minReps: 4, increment: createIncrement(5) },
      { minReps: 6, increment: createIncrement(7.5) },
    ],
  },
};
