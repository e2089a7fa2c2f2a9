import { roundLoad, type AvailableLoads } from './availableLoads';

/** `weight` is in the user's unit. */
export interface WarmupSet {
  weight: number;
  reps: number;
}

const RAMP_STEPS = [
  { percent: 40, reps: 5 },
  { percent: 60, reps: 3 },
  { percent: 80, reps: 2 },
];

/** Returns one set for each step of the ramp, also where steps round to the same load. */
export function listRampSteps(workingWeight: number, loads: AvailableLoads): WarmupSet[] {
  return RAMP_STEPS.map(({ percent, reps }) => ({
    weight: Math.min(workingWeight, roundLoad((workingWeight * percent) / 100, loads)),
    reps,
  }));
}

/** Returns up to three sets with distinct loads below `workingWeight`; none if no load is lighter. */
export function buildWarmupRamp(workingWeight: number, loads: AvailableLoads): WarmupSet[] {
  return listRampSteps(workingWeight, loads).filter(
    ({ weight }, index, steps) =>
      weight > (steps[index - 1]?.weight ?? 0) && weight < workingWeight - 0.01,
  );
}
