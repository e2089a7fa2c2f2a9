import { roundToDecimals } from './units';

/** Removes floating-point error, so that equal ratios such as 85/80 and 51/48 round alike. */
const EXACT_DECIMAL_COUNT = 8;

/** Returns the change from `baseline`, which is above 0, in percent with the one decimal that users see. */
export function computePercentChange(baseline: number, current: number): number {
  return roundToDecimals(
    roundToDecimals((100 * (current - baseline)) / baseline, EXACT_DECIMAL_COUNT),
    1,
  );
}
