import type { ProfileChanges } from '../models/accounts';
import type { User } from '../models/users';

/** Keeps `rankStandard` and its time only if it is set and `user` has made no later choice. */
export function omitOutdatedStandard(changes: ProfileChanges, user: User): ProfileChanges {
  const { rankStandard, rankStandardChosenAt = Infinity, ...otherChanges } = changes;
  const isLatest = rankStandardChosenAt >= (user.rankStandardChosenAt ?? 0);
  return rankStandard && isLatest ? changes : otherChanges;
}
