import type { SetNumbers } from './context';

/** The keypad takes one tap to open and one per character; a `step` of 0 leaves only the keypad. */
function countFieldTaps(value: number, targetValue: number, step: number): number {
  if (value === targetValue) return 0;
  const keypadTapCount = 1 + String(targetValue).length;
  const stepCount = Math.abs(targetValue - value) / step;
  const isReachable = Math.abs(stepCount - Math.round(stepCount)) < 1e-6;
  return isReachable ? Math.min(Math.round(stepCount), keypadTapCount) : keypadTapCount;
}

/** Returns the fewest taps on the steppers and the keypad that turn `row` into `target`. */
export function countEditTaps(row: SetNumbers, target: SetNumbers, steps: SetNumbers): number {
  return (
    countFieldTaps(row.weight, target.weight, steps.weight) +
    countFieldTaps(row.reps, target.reps, steps.reps)
  );
}
