import type { SplitDay } from '@rackmates/core/models/splits';
import { formatCount, formatDuration, formatTimer } from './format';

const MAX_LISTED_NAME_COUNT = 3;

/** "45 s", "1:30", "20 min" */
export function formatTargetDuration(durationSec: number): string {
  return durationSec > 60 && durationSec % 60 > 0
    ? formatTimer(durationSec)
    : formatDuration(durationSec);
}

/** "Bench Press, Overhead Press, Dip and 2 more" */
export function formatNameList(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${listedNames} and ${omittedCount} more` : listedNames;
}

/** "5 exercises · 16 sets" */
export function formatDayTotals({ items }: SplitDay): string {
  if (items.length === 0) return 'No exercises yet';
  const setCount = items.reduce((total, { sets }) => total + sets, 0);
  return `${formatCount(items.length, 'exercise')} · ${formatCount(setCount, 'set')}`;
}

/** "3 days · 15 exercises" */
export function formatSplitTotals(days: readonly SplitDay[]): string {
  const itemCount = days.reduce((total, { items }) => total + items.length, 0);
  return `${formatCount(days.length, 'day')} · ${formatCount(itemCount, 'exercise')}`;
}
