import type { SplitShare } from '../models/splitShares';

const MAX_OFFERED_SHARES = 3;

const getSplitKey = ({ authorId, name }: SplitShare): string => `${authorId} ${name}`;

/** Returns the most copied shares, newest first among equals. A split that was shared several times appears once. */
export function listOfferedShares(shares: readonly SplitShare[]): SplitShare[] {
  const sorted = [...shares].sort(
    (left, right) => right.copyCount - left.copyCount || right.createdAt - left.createdAt,
  );
  const keys = sorted.map(getSplitKey);
  return sorted
    .filter((share, index) => keys.indexOf(getSplitKey(share)) === index)
    .slice(0, MAX_OFFERED_SHARES);
}
