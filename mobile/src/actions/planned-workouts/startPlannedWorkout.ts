import type { PlannedDay } from '@rackmates/core/models/plannedWorkouts';
import type { NewBlock } from '@rackmates/core/rules/editing/blocks';
import { isWorkoutLive } from '@rackmates/core/rules/liveWorkouts';
import { getGroupId, type Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { matchesPlannedDay } from '@rackmates/core/rules/plannedWorkouts/plannedDays';
import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { replaceExerciseIds } from '@rackmates/core/rules/splitSnapshots';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow, getServices } from '../../services/appServices';
import { logUnexpectedError } from '../../services/requestErrors';
import { findOrCreateExercise } from '../../stores/exercises/exercisesStore';
import { useLiveWorkoutsStore } from '../../stores/live/liveWorkoutsStore';
import { requestReconciliation } from '../../stores/planned-workouts/deviceEntries';
import { getBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import {
  findDayPosition,
  getNextPosition,
  getProgressionContext,
} from '../../stores/splits/progression';
import { getActiveSplit, useSplitsStore } from '../../stores/splits/splitsStore';
import { getActiveWorkout } from '../../stores/workout/activeWorkout';
import { getDefaultWorkoutName } from '../../utils/workoutText';
import { joinLiveWorkout } from '../live/joinLiveWorkout';
import { startSplitDay, type StartFromSource } from '../splits/startSplitDay';
import { startWorkoutWithBlocks } from '../workout/workoutLifecycle';

/** The planned sets and reps, with the user's own exercises and last weights. */
function prescribePlannedDay(plannedDay: PlannedDay): NewBlock[] {
  const ownIdsById = new Map(
    plannedDay.customExercises.map((exercise) => [exercise.id, findOrCreateExercise(exercise).id]),
  );
  const programme = replaceExerciseIds(plannedDay, ownIdsById);
  return programme.days
    .flatMap(({ id: dayId }) =>
      prescribeDay(getProgressionContext(), programme, { dayId, weekId: null, cycle: 1 }),
    )
    .map(({ plan: _, ...block }) => block);
}

/** A user who has the day in a split follows it there, so that their rotation and loads progress. */
function startPlannedDay(
  plannedDay: PlannedDay,
  startFromSource: StartFromSource,
): Promise<void> | void {
  for (const split of useSplitsStore.getState().splits) {
    const day = split.days.find((candidate) => matchesPlannedDay(candidate, plannedDay));
    const position = day && findDayPosition(split, day);
    if (position) return startSplitDay(split.id, position, startFromSource);
  }
  return startFromSource({
    name: plannedDay.name,
    buildBlocks: () => prescribePlannedDay(plannedDay),
  });
}

function startNextDay(startFromSource: StartFromSource): Promise<void> | void {
  const split = getActiveSplit();
  const position = split && getNextPosition(split);
  if (position) return startSplitDay(split.id, position, startFromSource);
  return startFromSource({ name: getDefaultWorkoutName(getNow()), buildBlocks: () => [] });
}

function findLiveWorkoutId(groupId: string): string | undefined {
  if (!getServices().socketClient.isConnected()) return undefined;
  const { workoutsByUserId, endedWorkoutIds } = useLiveWorkoutsStore.getState();
  return Object.values(workoutsByUserId)
    .filter((workout) => workout.groupId === groupId && isWorkoutLive(workout, getNow()))
    .filter(({ id, userId }) => !endedWorkoutIds.includes(id) && !getBlockedUserIds().has(userId))
    .sort((left, right) => left.startedAt - right.startedAt)[0]?.id;
}

/** Without a planned day, the first lifter starts their own next day, and the others join that workout. */
export async function startPlannedWorkout(occurrence: Occurrence): Promise<void> {
  const { day } = occurrence.plannedWorkout;
  const joinedWorkoutId = getGroupId(occurrence);
  if (getActiveWorkout()?.joinedWorkoutId === joinedWorkoutId) return openScreen('ActiveWorkout');

  const startFromSource: StartFromSource = async ({ buildBlocks, ...fields }) => {
    await startWorkoutWithBlocks({ ...fields, joinedWorkoutId }, buildBlocks);
    void requestReconciliation();
  };
  const startLocally = (): Promise<void> | void =>
    day ? startPlannedDay(day, startFromSource) : startNextDay(startFromSource);

  const liveWorkoutId = day ? undefined : findLiveWorkoutId(joinedWorkoutId);
  if (!liveWorkoutId) return startLocally();
  await joinLiveWorkout(liveWorkoutId).catch((error: unknown) => {
    logUnexpectedError(error);
    return startLocally();
  });
  void requestReconciliation();
}
