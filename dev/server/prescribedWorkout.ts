import type { Workout } from '@rackmates/core/models/workouts';
import { computeAvailableLoads } from '@rackmates/core/rules/availableLoads';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { addBlocks } from '@rackmates/core/rules/editing/blocks';
import { createWorkout } from '@rackmates/core/rules/editing/workouts';
import type { ProgressionContext } from '@rackmates/core/rules/progression/context';
import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { findDay, findNextPosition } from '@rackmates/core/rules/splitRotation';
import type { Services } from '@rackmates/server/services';
import { randomUUID } from 'node:crypto';

const DEFAULT_PREFERENCE = { weightStepKg: null, barWeightKg: null };

/** Returns the unsaved workout that Start would open for the user at `startedAt`. */
export async function prescribeNextWorkout(
  { database, exercises, splits, users, workouts }: Services,
  userId: string,
  startedAt: number,
): Promise<Workout> {
  const { unit, timeZone } = await users.getUser(database, userId);
  const history = await workouts.getHistorySnapshot(userId);
  const finishedWorkouts = history.workouts.filter(({ status }) => status === 'finished');
  const [split] = (await splits.getSnapshot(database, userId)).splits;
  const position =
    split && findNextPosition(split, finishedWorkouts, getLocalDate(startedAt, timeZone));
  const day = position && findDay(split, position.dayId);
  if (!day) throw new Error(`User ${userId} has no split with a next day`);

  const exerciseIds = day.items.map(({ exerciseId }) => exerciseId);
  const getExercise = await exercises.loadExerciseLookup(database, userId, exerciseIds);
  const progressionContext: ProgressionContext = {
    unit,
    getExercise,
    performances: history.performances,
    getAvailableLoads: (id) =>
      computeAvailableLoads({ exercise: getExercise(id), preference: DEFAULT_PREFERENCE, unit }),
  };
  const editContext = { now: startedAt, generateId: randomUUID };
  const workout = createWorkout({ name: day.name, splitDayId: day.id }, timeZone, editContext);
  return addBlocks(workout, prescribeDay(progressionContext, split, position), editContext);
}
