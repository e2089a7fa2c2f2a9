import type { Exercise } from '../models/exercises';
import type { ImportedBlock, ImportedWorkout } from '../models/imports';
import { MAX_ITEMS_PER_SPLIT_DAY } from '../models/limits';
import type { SplitDay, SplitItem } from '../models/splits';
import { DAY_MS } from '../rules/calendar';
import { createSplitItem, getNewDayName } from '../rules/splitEditing';

/** Counted back from the last workout. */
const RECENT_PERIOD_MS = 42 * DAY_MS;
const MAX_RECENT_WORKOUT_COUNT = 100;
const MAX_ROUTINE_COUNT = 7;
/** The share of their exercises that two workouts of one routine have in common, without and with a common name. */
const MIN_OVERLAP = { unnamed: 0.6, named: 0.25 };
/** Apps give such a name to a workout that was not started from a routine. */
const GENERATED_NAME =
  /^(?:(?:early |late )?(?:morning|midday|afternoon|evening|night) )?workout\W*$/i;

function isSameRoutine(left: ImportedWorkout, right: ImportedWorkout): boolean {
  const isNamed = !GENERATED_NAME.test(left.name) && !GENERATED_NAME.test(right.name);
  const [leftIndexes, rightIndexes] = [left, right].map(
    ({ blocks }) => new Set(blocks.map((block) => block.exerciseIndex)),
  );
  const allIndexes = new Set([...(leftIndexes ?? []), ...(rightIndexes ?? [])]);
  const overlap =
    [...allIndexes].filter((index) => leftIndexes?.has(index) && rightIndexes?.has(index)).length /
    allIndexes.size;
  return overlap >= MIN_OVERLAP[isNamed && left.name === right.name ? 'named' : 'unnamed'];
}

/** Returns the latest workout of each routine of the recent weeks, the one that is due next first. `workouts` are oldest first. */
export function listRecentRoutines(workouts: readonly ImportedWorkout[]): ImportedWorkout[] {
  const since = (workouts.at(-1)?.startedAt ?? 0) - RECENT_PERIOD_MS;
  const routines: { latest: ImportedWorkout; count: number }[] = [];
  for (const workout of workouts.slice(-MAX_RECENT_WORKOUT_COUNT).reverse()) {
    if (workout.startedAt < since) break;
    const routine = routines.find(({ latest }) => isSameRoutine(latest, workout));
    if (routine) routine.count += 1;
    else routines.push({ latest: workout, count: 1 });
  }
  // A one-off is left out once the other routines have been through a few rotations.
  const minCount = routines.some(({ count }) => count > 2) ? 2 : 1;
  return routines
    .filter(({ count }) => count >= minCount)
    .slice(0, MAX_ROUTINE_COUNT)
    .map(({ latest }) => latest)
    .reverse();
}

/** Returns a day for each routine, with its working sets as the targets. */
export function createRoutineDays(
  routines: readonly ImportedWorkout[],
  getExercise: (exerciseIndex: number) => Exercise | undefined,
  generateId: () => string,
): SplitDay[] {
  const createItems = ({ exerciseIndex, sets, supersetGroup }: ImportedBlock): SplitItem[] => {
    const workingSets = sets.filter(
      ({ type, done }) => done !== false && type !== 'warmup' && type !== 'dropSet',
    );
    const medianSet = workingSets.sort((left, right) => left.reps - right.reps)[
      Math.floor(workingSets.length / 2)
    ];
    const exercise = medianSet && getExercise(exerciseIndex);
    return exercise
      ? [
          createSplitItem(generateId(), exercise, {
            ...medianSet,
            sets: workingSets.length,
            supersetGroup,
          }),
        ]
      : [];
  };
  const days: SplitDay[] = [];
  for (const { name, blocks } of routines) {
    const items = blocks.flatMap(createItems).slice(0, MAX_ITEMS_PER_SPLIT_DAY);
    if (items.length > 0)
      days.push({
        id: generateId(),
        name: GENERATED_NAME.test(name) ? getNewDayName(days) : name,
        items,
      });
  }
  return days;
}
