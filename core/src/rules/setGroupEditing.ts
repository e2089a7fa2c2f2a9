import type { Exercise } from '../models/exercises';
import { MAX_WEEKS_PER_SPLIT } from '../models/limits';
import type { Programme, SetGroup, SplitDay, SplitItem, SplitWeek } from '../models/splits';
import { listItems, removeItemWeights } from './programmes';
import { applySetGroups, listSetGroups, listSetTargets } from './setGroups';
import { removeElement, updateItems } from './splitEditing';
import { normalizeTargets } from './splitTargets';
import { findMeasure } from './tracking';

const SIMPLE_FORM_FIELDS = ['reps', 'maxReps', 'durationSec', 'distanceM'];

function isSimpleGroup(group: SetGroup): boolean {
  const fields = Object.keys(listSetTargets(group).at(-1) ?? {});
  return (
    !group.weekId && !group.isWarmup && fields.every((field) => SIMPLE_FORM_FIELDS.includes(field))
  );
}

/** Replaces the groups of `weekId`. An item that its simple form describes in full stores none. */
export function replaceSetGroups(
  item: SplitItem,
  weekId: string | null,
  groups: readonly SetGroup[],
): SplitItem {
  const commonGroups = weekId === null ? groups : listSetGroups(item, null);
  const setGroups = [
    ...commonGroups,
    ...(item.setGroups ?? []).filter((group) => group.weekId && group.weekId !== weekId),
    ...(weekId === null ? [] : groups.map((group) => ({ ...group, weekId }))),
  ];
  const nextItem = applySetGroups(item, setGroups);
  return setGroups.length === 1 && setGroups.every(isSimpleGroup)
    ? { ...nextItem, setGroups: [] }
    : nextItem;
}

/** Keeps the plan where `exercise` records the same measure, without the previous exercise's weights. */
export function replaceItemExercise(
  item: SplitItem,
  { id, trackingType }: Pick<Exercise, 'id' | 'trackingType'>,
): SplitItem {
  const hasSameMeasure = findMeasure(trackingType, item) !== undefined;
  return {
    ...removeItemWeights(item),
    ...normalizeTargets(item, trackingType),
    ...(!hasSameMeasure && { setGroups: [], rule: null }),
    exerciseId: id,
    startWeightKg: null,
  };
}

/** The first item of an exercise to share its progress brings in all others, which can then leave singly. */
export function setSharedProgress(
  days: SplitDay[],
  item: SplitItem,
  sharesProgress: boolean,
): SplitDay[] {
  const sameItems = listItems({ days }).filter(({ exerciseId }) => exerciseId === item.exerciseId);
  const isFirst = sharesProgress && !sameItems.some((other) => other.sharesProgress);
  return updateItems(
    days,
    (isFirst ? sameItems : [item]).map(({ id }) => id),
    (stored) => ({ ...stored, sharesProgress }),
  );
}

/** A split without weeks gets its first two. */
export function addWeek(weeks: readonly SplitWeek[], generateId: () => string): SplitWeek[] {
  if (weeks.length >= MAX_WEEKS_PER_SPLIT) return [...weeks];
  const nextWeeks = [...weeks, { id: generateId(), name: `Week ${weeks.length + 1}` }];
  return nextWeeks.length === 1 ? addWeek(nextWeeks, generateId) : nextWeeks;
}

export function removeWeek(
  { weeks = [], days }: Programme,
  weekId: string,
): Pick<Programme, 'weeks' | 'days'> {
  const removeFromItem = (item: SplitItem): SplitItem => ({
    ...(item.setGroups?.some((group) => group.weekId === weekId)
      ? replaceSetGroups(item, weekId, [])
      : item),
    skippedWeekIds: item.skippedWeekIds?.filter((id) => id !== weekId),
  });
  return {
    // A week that has its default name follows its new position.
    weeks: removeElement(weeks, weekId).map((week, index) =>
      week.name === `Week ${weeks.indexOf(week) + 1}`
        ? { ...week, name: `Week ${index + 1}` }
        : week,
    ),
    days: days.map((day) => ({ ...day, items: day.items.map(removeFromItem) })),
  };
}
