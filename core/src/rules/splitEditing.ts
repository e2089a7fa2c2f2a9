import type { Exercise } from '../models/exercises';
import { MAX_DAYS_PER_SPLIT, MAX_ITEMS_PER_SPLIT_DAY, MAX_NAME_LENGTH } from '../models/limits';
import type { SplitDay, SplitItem } from '../models/splits';
import type { TemplateItem } from '../models/workoutTemplates';
import { normalizeTargets, type SplitTargets } from './splitTargets';
import { isSupersetWithNext, listSupersetMoves, type SupersetMember } from './supersets';

type GenerateId = () => string;

/** Shortens a generated or recognised name to `MAX_NAME_LENGTH` code points. */
export function truncateName(name: string): string {
  return Array.from(name).slice(0, MAX_NAME_LENGTH).join('').trim();
}

export function updateElement<Element extends { id: string }>(
  elements: readonly Element[],
  id: string,
  update: (element: Element) => Element,
): Element[] {
  return elements.map((element) => (element.id === id ? update(element) : element));
}

export function removeElement<Element extends { id: string }>(
  elements: readonly Element[],
  id: string,
): Element[] {
  return elements.filter((element) => element.id !== id);
}

export function moveElement<Element extends { id: string }>(
  elements: readonly Element[],
  id: string,
  index: number,
): Element[] {
  const otherElements = removeElement(elements, id);
  otherElements.splice(Math.max(0, index), 0, ...elements.filter((element) => element.id === id));
  return otherElements;
}

/** Inserts as many of `newElements` as `maxCount` allows. */
function insertElements<Element>(
  elements: readonly Element[],
  newElements: readonly Element[],
  index: number,
  maxCount: number,
): Element[] {
  const insertedElements = newElements.slice(0, maxCount - elements.length);
  return [...elements.slice(0, index), ...insertedElements, ...elements.slice(index)];
}

export function insertItems(
  items: readonly SplitItem[],
  newItems: readonly SplitItem[],
  index = items.length,
): SplitItem[] {
  return insertElements(items, newItems, index, MAX_ITEMS_PER_SPLIT_DAY);
}

export function insertDay(
  days: readonly SplitDay[],
  day: SplitDay,
  index = days.length,
): SplitDay[] {
  return insertElements(days, [day], index, MAX_DAYS_PER_SPLIT);
}

export function updateDayItems(
  days: readonly SplitDay[],
  dayId: string,
  update: (items: SplitItem[]) => SplitItem[],
): SplitDay[] {
  return updateElement(days, dayId, (day) => ({ ...day, items: update(day.items) }));
}

export function updateItems(
  days: readonly SplitDay[],
  itemIds: readonly string[],
  update: (item: SplitItem) => SplitItem,
): SplitDay[] {
  const isUpdated = ({ id }: SplitItem): boolean => itemIds.includes(id);
  return days.map((day) =>
    day.items.some(isUpdated)
      ? { ...day, items: day.items.map((item) => (isUpdated(item) ? update(item) : item)) }
      : day,
  );
}

export function createSplitItem(
  id: string,
  exercise: Pick<Exercise, 'id' | 'trackingType'>,
  { supersetGroup = null, ...targets }: Partial<SplitTargets & SupersetMember> = {},
): SplitItem {
  return {
    id,
    exerciseId: exercise.id,
    ...normalizeTargets(targets, exercise.trackingType),
    supersetGroup,
  };
}

export function createItemFromTemplate(id: string, templateItem: TemplateItem): SplitItem {
  const { exercise, setCount, reps, durationSec, distanceM, supersetGroup } = templateItem;
  return createSplitItem(id, exercise, {
    sets: setCount,
    reps: reps ?? undefined,
    durationSec,
    distanceM,
    supersetGroup,
  });
}

/** Returns "Day N" for the next position, skipping names that `days` already has. */
export function getNewDayName(days: readonly SplitDay[]): string {
  const usedNames = new Set(days.map(({ name }) => name));
  let dayNumber = days.length + 1;
  while (usedNames.has(`Day ${dayNumber}`)) dayNumber += 1;
  return `Day ${dayNumber}`;
}

export function copyDay({ name, items }: SplitDay, generateId: GenerateId): SplitDay {
  return { id: generateId(), name, items: items.map((item) => ({ ...item, id: generateId() })) };
}

/** Makes a superset of each run of items whose element in `linksToPrevious` is true. */
export function assignSupersetGroups<Item extends SupersetMember>(
  items: readonly Item[],
  linksToPrevious: readonly boolean[],
): Item[] {
  let groupCount = 0;
  return items.map((item, index) => {
    const continuesGroup = index > 0 && linksToPrevious[index];
    const startsGroup = !continuesGroup && linksToPrevious[index + 1];
    if (startsGroup) groupCount += 1;
    const supersetGroup = continuesGroup || startsGroup ? groupCount - 1 : null;
    return supersetGroup === item.supersetGroup ? item : { ...item, supersetGroup };
  });
}

export function setSupersetWithNext(
  items: readonly SplitItem[],
  itemId: string,
  isSuperset: boolean,
): SplitItem[] {
  const linksToPrevious = items.map((_, index) =>
    items[index - 1]?.id === itemId ? isSuperset : isSupersetWithNext(items, index - 1),
  );
  return assignSupersetGroups(items, linksToPrevious);
}

/** Moves an item together with its superset. */
export function moveItem(items: readonly SplitItem[], itemId: string, index: number): SplitItem[] {
  return listSupersetMoves(items, itemId, index).reduce(
    (movedItems, move) => moveElement(movedItems, move.id, move.index),
    [...items],
  );
}
