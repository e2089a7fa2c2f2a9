import { MAX_SETS_PER_SPLIT_ITEM } from '../models/limits';
import type { SetGroup, SplitItem } from '../models/splits';
import type { SetTarget } from '../models/workouts';
import { clampTarget } from './splitTargets';
import { deriveId } from './ticks';

/** The id is derived, so that two devices that expand one item create the same group. */
function createSimpleGroup(item: SplitItem): SetGroup {
  const { id, sets, reps, maxReps, durationSec, distanceM } = item;
  return { id: deriveId(id, 'setGroup'), count: sets, reps, maxReps, durationSec, distanceM };
}

/** Returns the groups that belong to `weekId` alone; for `null`, those of every other week. */
export function listOwnSetGroups(item: SplitItem, weekId: string | null): SetGroup[] {
  return (item.setGroups ?? []).filter((group) => (group.weekId ?? null) === weekId);
}

export function isItemInWeek(item: SplitItem, weekId: string | null): boolean {
  return weekId === null || !item.skippedWeekIds?.includes(weekId);
}

/** Returns the week's own groups, else the item's common ones, else its simple form as one group. */
export function listSetGroups(item: SplitItem, weekId: string | null): SetGroup[] {
  const candidates = [listOwnSetGroups(item, weekId), listOwnSetGroups(item, null)];
  return candidates.find(({ length }) => length > 0) ?? [createSimpleGroup(item)];
}

/** Stores `setGroups`, and summarises the common ones, else the first week's, in the simple form. */
export function applySetGroups(item: SplitItem, setGroups: SetGroup[]): SplitItem {
  const workingGroups = setGroups.filter(({ isWarmup }) => !isWarmup);
  const firstGroup = workingGroups.find(({ weekId }) => !weekId) ?? workingGroups[0];
  if (!firstGroup) return { ...item, setGroups };
  const setCount = workingGroups
    .filter(({ weekId }) => (weekId ?? null) === (firstGroup.weekId ?? null))
    .reduce((sum, { count }) => sum + count, 0);
  return {
    ...item,
    sets: clampTarget(setCount, MAX_SETS_PER_SPLIT_ITEM),
    reps: firstGroup.reps,
    maxReps: firstGroup.maxReps ?? null,
    durationSec: firstGroup.durationSec ?? null,
    distanceM: firstGroup.distanceM ?? (item.distanceM === undefined ? undefined : null),
    setGroups,
  };
}

/** Returns the target of each set of `group`, without its empty fields. */
export function listSetTargets(group: Omit<SetGroup, 'id'>): SetTarget[] {
  const { count, reps, maxReps, durationSec, maxDurationSec, distanceM, rpe, load } = group;
  const target: SetTarget = {
    reps,
    ...(maxReps && maxReps > reps && { maxReps }),
    ...(durationSec && { durationSec }),
    ...(durationSec && maxDurationSec && maxDurationSec > durationSec && { maxDurationSec }),
    ...(distanceM && { distanceM }),
    ...(rpe && { rpe }),
    ...(load && { load }),
  };
  const { isAmrap, isTestSet } = group;
  const lastTarget = { ...target, ...(isAmrap && { isAmrap }), ...(isTestSet && { isTestSet }) };
  return Array.from({ length: count }, (_, index) => (index === count - 1 ? lastTarget : target));
}
