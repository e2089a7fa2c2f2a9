import type { ExerciseLookup } from '../models/exercises';
import { MAX_ITEMS_PER_SPLIT_DAY, MAX_SETS_PER_SPLIT_ITEM } from '../models/limits';
import type { SplitDay, SplitItem } from '../models/splits';
import type { Workout, WorkoutBlock } from '../models/workouts';
import { createTemplateItem } from './prefill';
import { listWorkingSets } from './progression/itemSessions';
import { replaceItemExercise, replaceSetGroups } from './setGroupEditing';
import { isItemInWeek, listSetGroups } from './setGroups';
import { assignSupersetGroups, createItemFromTemplate, updateElement } from './splitEditing';
import { findWorkoutPosition } from './splitRotation';
import { clampTarget } from './splitTargets';
import { isEqualJson } from './structure';
import { isSupersetWithNext } from './supersets';

export type DayChange =
  | { type: 'added' | 'removed'; exerciseId: string }
  | { type: 'replaced'; exerciseId: string; previousExerciseId: string }
  | { type: 'sets'; exerciseId: string; setCountChange: number }
  | { type: 'order' };

/** Rows that were added and done, or deleted, change the plan. Rows that were left unticked do not. */
function getSetCountChange({ plan, sets }: WorkoutBlock): number {
  const setCount = listWorkingSets(sets).filter(({ done, target }) => done || target).length;
  return plan && setCount > 0 ? setCount - plan.setCount : 0;
}

/** The week's last working group takes the change. */
function changeSetCount(
  item: SplitItem,
  weekId: string | null,
  change: number,
): { item: SplitItem; setCountChange: number } {
  const groups = listSetGroups(item, weekId);
  const group = groups.findLast(({ isWarmup }) => !isWarmup);
  if (!group || change === 0 || item.rule?.type === 'stages') return { item, setCountChange: 0 };
  const count = clampTarget(group.count + change, MAX_SETS_PER_SPLIT_ITEM);
  const nextGroups = updateElement(groups, group.id, () => ({ ...group, count }));
  return {
    item: replaceSetGroups(item, group.weekId ?? null, nextGroups),
    setCountChange: count - group.count,
  };
}

/** Returns how `workout` differs from `day` in exercises, sets and order, and the items that would match it. */
export function compareWithDay(
  day: SplitDay,
  workout: Workout,
  { getExercise, generateId }: { getExercise: ExerciseLookup; generateId: () => string },
): { changes: DayChange[]; items: SplitItem[] } {
  const weekId = findWorkoutPosition(workout)?.weekId ?? null;
  const changes: DayChange[] = [];
  const unusedItems = new Set(day.items);
  const items = workout.blocks.flatMap((block): SplitItem | [] => {
    const { exerciseId, supersetGroup, plan } = block;
    const exercise = getExercise(exerciseId);
    const storedItem = [...unusedItems].find(({ id }) => id === plan?.itemId);
    if (!storedItem) {
      const doneSets = block.sets.filter(({ done }) => done);
      if (doneSets.length === 0) return [];
      changes.push({ type: 'added', exerciseId });
      return createItemFromTemplate(
        generateId(),
        createTemplateItem(exercise, doneSets, supersetGroup),
      );
    }
    unusedItems.delete(storedItem);
    const isReplaced = storedItem.exerciseId !== exerciseId;
    if (isReplaced)
      changes.push({ type: 'replaced', exerciseId, previousExerciseId: storedItem.exerciseId });
    const { item, setCountChange } = changeSetCount(
      isReplaced ? replaceItemExercise(storedItem, exercise) : storedItem,
      weekId,
      getSetCountChange(block),
    );
    if (setCountChange !== 0) changes.push({ type: 'sets', exerciseId, setCountChange });
    return { ...item, supersetGroup };
  });

  const keptIds = day.items.filter((item) => !unusedItems.has(item)).map(({ id }) => id);
  const orderedIds = items.map(({ id }) => id).filter((id) => keptIds.includes(id));
  for (const item of unusedItems) {
    if (isItemInWeek(item, weekId)) changes.push({ type: 'removed', exerciseId: item.exerciseId });
    else items.splice(day.items.indexOf(item), 0, item);
  }
  if (!isEqualJson(keptIds, orderedIds)) changes.push({ type: 'order' });
  const nextItems = items.slice(0, MAX_ITEMS_PER_SPLIT_DAY);
  const linksToPrevious = nextItems.map((_, index) => isSupersetWithNext(nextItems, index - 1));
  return { changes, items: assignSupersetGroups(nextItems, linksToPrevious) };
}
