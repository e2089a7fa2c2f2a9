import { MAX_CYCLE } from '../models/limits';
import type { Programme, Split, SplitDay, SplitItem, SplitPosition } from '../models/splits';
import type { Workout } from '../models/workouts';
import { getLocalDate, getWeekdayIndex } from './calendar';
import { isItemInWeek } from './setGroups';

const DAYS_PER_WEEK = 7;

type RotationWorkout = Pick<Workout, 'splitDayId' | 'startedAt' | 'timeZone' | 'blocks'>;

export function findDay(
  { days }: Pick<Programme, 'days'>,
  dayId: string | null,
): SplitDay | undefined {
  return days.find(({ id }) => id === dayId);
}

/** A split without weeks has one, whose id is `null`. */
export function listWeekIds({ weeks = [] }: Pick<Programme, 'weeks'>): (string | null)[] {
  return weeks.length > 0 ? weeks.map(({ id }) => id) : [null];
}

export function listPositionItems(
  programme: Programme,
  { dayId, weekId }: Omit<SplitPosition, 'cycle'>,
): SplitItem[] {
  return findDay(programme, dayId)?.items.filter((item) => isItemInWeek(item, weekId)) ?? [];
}

/** Whether the day and the week exist, and the day has items in that week. */
export function hasPosition(programme: Programme, position: SplitPosition): boolean {
  return (
    listWeekIds(programme).includes(position.weekId) &&
    listPositionItems(programme, position).length > 0
  );
}

function listCyclePositions(programme: Programme, cycle: number): SplitPosition[] {
  return listWeekIds(programme).flatMap((weekId) =>
    programme.days.map(({ id }) => ({ dayId: id, weekId, cycle })),
  );
}

export function findCycleStart(programme: Programme, cycle: number): SplitPosition | undefined {
  return listCyclePositions(programme, cycle).find((position) => hasPosition(programme, position));
}

/** Returns the positions with items that follow `last`, through the end of the next cycle. */
function listFollowingPositions(
  programme: Programme,
  last: SplitPosition | undefined,
): SplitPosition[] {
  const cycle = last?.cycle ?? 1;
  const positions = [cycle, Math.min(cycle + 1, MAX_CYCLE)].flatMap((value) =>
    listCyclePositions(programme, value),
  );
  let startIndex =
    1 + positions.findIndex(({ dayId, weekId }) => dayId === last?.dayId && weekId === last.weekId);
  if (last && startIndex === 0) {
    // Weeks were added since `last`, or its week was deleted: the days continue in the first week.
    const { days } = programme;
    const dayIndex = (days.findIndex(({ id }) => id === last.dayId) + 1) % days.length;
    startIndex = dayIndex + (last.weekId === null ? 0 : positions.length / 2);
  }
  return positions.slice(startIndex).filter((position) => hasPosition(programme, position));
}

/** Returns the position that the workout's blocks were planned for. */
export function findWorkoutPosition({
  splitDayId,
  blocks,
}: Pick<Workout, 'splitDayId' | 'blocks'>): SplitPosition | undefined {
  const plan = blocks.find((block) => block.plan)?.plan;
  return plan && splitDayId
    ? { dayId: splitDayId, weekId: plan.weekId ?? null, cycle: plan.cycle }
    : undefined;
}

/** A workout that stores no position takes the next one that has its day. */
function findLastPosition(
  programme: Programme,
  latestFirst: readonly RotationWorkout[],
): SplitPosition | undefined {
  const plannedIndex = latestFirst.findIndex(findWorkoutPosition);
  const [latest] = latestFirst;
  if (plannedIndex < 0)
    return latest?.splitDayId ? { dayId: latest.splitDayId, weekId: null, cycle: 1 } : undefined;
  return latestFirst
    .slice(0, plannedIndex + 1)
    .reduceRight<SplitPosition | undefined>(
      (last, workout) =>
        findWorkoutPosition(workout) ??
        listFollowingPositions(programme, last).find(({ dayId }) => dayId === workout.splitDayId) ??
        last,
      undefined,
    );
}

/**
 * Returns the position that the user jumped to, else the one after the last finished workout. A day
 * that is tied to weekdays comes up on those only. `finishedWorkouts` is sorted latest first.
 */
export function findNextPosition(
  split: Programme & Pick<Split, 'chosenPosition'>,
  finishedWorkouts: readonly RotationWorkout[],
  localDate: string,
): SplitPosition | undefined {
  const workouts = finishedWorkouts.filter(({ splitDayId }) => findDay(split, splitDayId));
  const [latest] = workouts;
  if (split.chosenPosition) {
    const { setAt, ...position } = split.chosenPosition;
    if (hasPosition(split, position) && setAt > (latest?.startedAt ?? -1)) return position;
  }
  const positions = listFollowingPositions(split, findLastPosition(split, workouts));
  const listWeekdays = ({ dayId }: SplitPosition): number[] =>
    findDay(split, dayId)?.weekdays ?? [];
  const untiedPosition = positions.find((position) => listWeekdays(position).length === 0);
  if (!split.days.some(({ weekdays }) => weekdays?.length)) return untiedPosition;
  const hasTrainedToday = latest && getLocalDate(latest.startedAt, latest.timeZone) >= localDate;
  for (let offset = hasTrainedToday ? 1 : 0; offset <= DAYS_PER_WEEK; offset += 1) {
    const weekday = ((getWeekdayIndex(localDate) + offset) % DAYS_PER_WEEK) + 1;
    const position =
      positions.find((candidate) => listWeekdays(candidate).includes(weekday)) ?? untiedPosition;
    if (position) return position;
  }
  return undefined;
}
