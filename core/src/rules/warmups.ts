import { roundLoad, type AvailableLoads } from './availableLoads';

/** `weight` is in the user's unit. */
export interface WarmupSet {
  weight: number;
  reps: number;
}

const TOLERANCE = 0.01;

const RAMP_STEPS = [
  { percent: 40, reps: 5 },
  { percent: 60, reps: 3 },
  { percent: 80, reps: 2 },
];

/** Returns one set for each step of the ramp, also where steps round to the same load. */
function listRampSteps(workingWeight: number, loads: AvailableLoads): WarmupSet[] {
  return RAMP_STEPS.map(({ percent, reps }) => ({
    weight: Math.min(workingWeight, roundLoad((workingWeight * percent) / 100, loads)),
    reps,
  }));
}

/** Returns up to three sets with distinct loads below `workingWeight`; none if no load is lighter. */
export function buildWarmupRamp(workingWeight: number, loads: AvailableLoads): WarmupSet[] {
  return listRampSteps(workingWeight, loads).filter(
    ({ weight }, index, steps) =>
      weight > (steps[index - 1]?.weight ?? 0) && weight < workingWeight - TOLERANCE,
  );
}

/**
 * Returns the weights of `warmups` for `workingWeight`, or `undefined` unless each is a step of the
 * ramp to `previousWeight`. Reps identify a step among several with one load, or else the index does.
 */
export function rescaleWarmupRamp(
  warmups: readonly WarmupSet[],
  { previousWeight, workingWeight }: { previousWeight: number; workingWeight: number },
  loads: AvailableLoads,
): number[] | undefined {
  const previousSteps = listRampSteps(previousWeight, loads);
  const steps = listRampSteps(workingWeight, loads);
  const weights = warmups.flatMap(({ weight, reps }, index) => {
    const stepIndex = [steps.findIndex((step) => step.reps === reps), index].find(
      (candidate) => Math.abs((previousSteps[candidate]?.weight ?? NaN) - weight) < TOLERANCE,
    );
    return steps[stepIndex ?? -1]?.weight ?? [];
  });
  return weights.length === warmups.length ? weights : undefined;
}
