import type { Programme, SplitDay, SplitItem } from '../../models/splits';
import type { ExercisePerformance, PerformedSet } from '../../models/training';
import { PERFORMANCES_PER_KEY } from '../../models/limits';
import type { BlockPlan } from '../../models/workouts';
import { countOccurrences } from '../prefill';
import { listItems } from '../programmes';
import { getPlannedType } from '../workoutProgress';

/** A set counts from this share of its planned weight, which allows for other plates. */
const MIN_PLANNED_WEIGHT_RATIO = 0.95;

/** What was done of one split item in one finished workout. */
export interface ItemSession {
  item: SplitItem;
  startedAt: number;
  /** `null` for a block that was added by hand, or logged by a client that stores no targets. */
  plan: BlockPlan | null;
  sets: readonly PerformedSet[];
}

export function listWorkingSets<Set extends Pick<PerformedSet, 'type'>>(
  sets: readonly Set[],
): Set[] {
  return sets.filter((set) => getPlannedType(set) === 'normal');
}

export function isTargetMade({ reps, weightKg, target }: PerformedSet): boolean {
  return (
    reps >= (target?.reps ?? 0) && weightKg >= (target?.weightKg ?? 0) * MIN_PLANNED_WEIGHT_RATIO
  );
}

/** Returns the items that progress as one with `item`, itself included. */
export function listLinkedItems(programme: Pick<Programme, 'days'>, item: SplitItem): SplitItem[] {
  if (!item.sharesProgress) return [item];
  return listItems(programme).filter(
    ({ exerciseId, sharesProgress }) => sharesProgress && exerciseId === item.exerciseId,
  );
}

/** Returns `dayId`, and the days whose item of the exercise progresses as one with this day's. */
export function listLinkedDayIds(
  splits: readonly Programme[],
  dayId: string | null,
  exerciseId: string,
): string[] {
  if (dayId === null) return [];
  const isLinked = ({ items }: SplitDay): boolean =>
    items.some((item) => item.sharesProgress && item.exerciseId === exerciseId);
  const split = splits.find(({ days }) => days.some((day) => day.id === dayId && isLinked(day)));
  return split?.days.filter(isLinked).map(({ id }) => id) ?? [dayId];
}

/** A block without a plan belongs to the item at its position among those of the exercise. */
function findBlockIndex(
  { plans = [] }: ExercisePerformance,
  day: SplitDay,
  item: SplitItem,
): number {
  const plannedIndex = plans.findIndex((plan) => plan?.itemId === item.id);
  if (plannedIndex >= 0) return plannedIndex;
  const index = countOccurrences(day.items.slice(0, day.items.indexOf(item)), item.exerciseId);
  return plans[index] ? -1 : index;
}

/** Returns the sessions of `items` that have a done working set, oldest first. */
export function listItemSessions(
  performances: readonly ExercisePerformance[],
  { days }: Pick<Programme, 'days'>,
  items: readonly SplitItem[],
): ItemSession[] {
  const sessions = items.flatMap((item) => {
    const day = days.find((candidate) => candidate.items.includes(item));
    return performances.flatMap((performance) => {
      const { exerciseId, splitDayId, workoutId, startedAt, blocks, plans } = performance;
      if (exerciseId !== item.exerciseId || splitDayId !== day?.id) return [];
      const index = findBlockIndex(performance, day, item);
      return {
        item,
        workoutId,
        startedAt,
        plan: plans?.[index] ?? null,
        sets: blocks[index] ?? [],
      };
    });
  });
  return sessions
    .filter(({ sets }) => listWorkingSets(sets).length > 0)
    .sort(
      (left, right) =>
        left.startedAt - right.startedAt || left.workoutId.localeCompare(right.workoutId),
    );
}

export interface HistoryDepth {
  splitDayId: string;
  /** How many of the latest performances of each exercise on that day progression reads. */
  performanceCount: number;
  /** The day has several items of each, so `performanceCount` applies to every item separately. */
  repeatedExerciseIds: string[];
}

/** Returns how many of the item's latest sessions its next one depends on. */
export function getSessionDepth({ weeks = [] }: Programme, { rule }: SplitItem): number {
  const weekCount = Math.max(1, weeks.length);
  if (rule?.type === 'trainingMaxCycle') return 2 * weekCount;
  return Math.max(weekCount, rule?.type === 'linear' ? rule.failureLimit : 1);
}

/** Each block stores the stage, cycle and training max that it was done under, which bounds the depth. */
export function listHistoryDepths(splits: readonly Programme[]): HistoryDepth[] {
  return splits.flatMap((split) =>
    split.days.map(({ id, items }) => {
      const sessionDepth = Math.max(1, ...items.map((item) => getSessionDepth(split, item)));
      const repeatedIds = items
        .map(({ exerciseId }) => exerciseId)
        .filter((exerciseId, index, exerciseIds) => exerciseIds.indexOf(exerciseId) < index);
      return {
        splitDayId: id,
        performanceCount: PERFORMANCES_PER_KEY + sessionDepth - 1,
        repeatedExerciseIds: [...new Set(repeatedIds)],
      };
    }),
  );
}
