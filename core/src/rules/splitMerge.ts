import { ApiError } from '../models/errors';
import { splitSchema, type Split, type SplitDay } from '../models/splits';
import { applySetGroups } from './setGroups';
import { assignSupersetGroups } from './splitEditing';
import { isEqualJson } from './structure';
import { isSupersetWithNext } from './supersets';

/** One device may raise `reps` past the other's `maxReps`, outdate its summary of set groups, or separate the other's superset. */
function repairDay(day: SplitDay): SplitDay {
  const items = day.items
    .map((item) => (item.setGroups ? applySetGroups(item, item.setGroups) : item))
    .map((item) =>
      item.maxReps !== null && item.maxReps <= item.reps ? { ...item, maxReps: null } : item,
    );
  const linksToPrevious = items.map((_, index) => isSupersetWithNext(items, index - 1));
  return { ...day, items: assignSupersetGroups(items, linksToPrevious) };
}

/** Restores the rules that span fields in each day of `merged` that neither of `copies` has as it is. */
export function repairMergedSplit(merged: Split, copies: readonly Split[]): Split {
  const copiedDays = copies.flatMap(({ days }) => days);
  // Two devices may each move one item to a different day.
  const itemIds = new Set<string>();
  const days = merged.days.map((mergedDay) => {
    const day = { ...mergedDay, items: mergedDay.items.filter(({ id }) => !itemIds.has(id)) };
    for (const { id } of day.items) itemIds.add(id);
    return copiedDays.some((copiedDay) => isEqualJson(copiedDay, day)) ? day : repairDay(day);
  });
  const [issue] = splitSchema.safeParse({ ...merged, days }).error?.issues ?? [];
  if (!issue) return { ...merged, days };
  throw new ApiError('limit_exceeded', `merged split.${issue.path.join('.')}: ${issue.message}`);
}
