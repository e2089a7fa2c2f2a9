/** A pace is compared only with those over at least the same one of these distances. */
export const PACE_DISTANCES_M = [0, 400, 1000, 1609.344, 2000, 5000, 10_000, 21_097.5, 42_195];

/** Lets 3.1 miles count as 5 km, and 21 km as a half marathon. */
const DISTANCE_TOLERANCE = 0.005;

/** Returns the longest of `PACE_DISTANCES_M` that `distanceM` reaches. */
export function getPaceDistanceM(distanceM: number | null | undefined): number {
  const reachedM = (distanceM ?? 0) * (1 + DISTANCE_TOLERANCE);
  return PACE_DISTANCES_M.findLast((minDistanceM) => minDistanceM <= reachedM) ?? 0;
}
