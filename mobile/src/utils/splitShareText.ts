import type { SplitSummary } from '@rackmates/core/models/splitSnapshots';
import { formatCount } from './format';
import { joinParts } from './planText';

export const SHARING_PRIVACY_TEXT =
  'Others get the days, sets and progression. Your weights, training maxes and pinned notes stay private.';

/** "3 days", "4 days · 4 weeks" */
export function formatSplitSize({ dayCount, weekCount }: SplitSummary): string {
  return joinParts(formatCount(dayCount, 'day'), weekCount > 1 && formatCount(weekCount, 'week'));
}

/** "Ben uses it", "you and Ben use it", "Ben and 2 others use it", or "" without any. */
export function formatCopyOwners(mateNames: readonly string[], includesViewer: boolean): string {
  const [firstName, ...otherNames] = includesViewer ? ['you', ...mateNames] : mateNames;
  if (firstName === undefined) return '';
  if (otherNames.length === 0) return includesViewer ? 'you use it' : `${firstName} uses it`;
  const others = otherNames.length > 1 ? `${otherNames.length} others` : otherNames.join();
  return `${firstName} and ${others} use it`;
}
