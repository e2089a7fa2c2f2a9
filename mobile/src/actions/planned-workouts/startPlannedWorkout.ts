import type { PlannedDay } from '@rackmates/core/models/plannedWorkouts';
import type { Split, SplitDay } from '@rackmates/core/models/splits';
import type { NewBlock } from '@rackmates/core/rules/editing/blocks';
import { isWorkoutLive } from '@rackmates/core/rules/liveWorkouts';
import { getGroupId, type Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { matchesPlannedDay } from '@rackmates/core/rules/plannedWorkouts/plannedDays';
import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { findDay } from '@rackmates/core/rules/splitRotation';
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
import { listMissingTrainingMaxes } from '../splits/startSplitDay';
import { startWorkoutWithBlocks } from '../workout/workoutLifecycle';

interface WorkoutSource {
  name: string;
  splitDayId?: string;
  buildBlocks: () => NewBlock[];
}

/** Returns the day in the split's current week, unless the user has yet to give a training max for it. */
function createOwnSource(split: Split, day: SplitDay | undefined): WorkoutSource | undefined {
  const position = day && findDayPosition(split, day);
  if (!position || listMissingTrainingMaxes(split, position).length > 0) return undefined;
  return {
    name: day.name,
    splitDayId: day.id,
    buildBlocks: () => prescribeDay(getProgressionContext(), split, position),
  };
}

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
function selectDaySource(plannedDay: PlannedDay): WorkoutSource {
  const ownSource = useSplitsStore
    .getState()
    .splits.map((split) =>
      createOwnSource(
        split,
        split.days.find((day) => matchesPlannedDay(day, plannedDay)),
      ),
    )
    .find(Boolean);
  return ownSource ?? { name: plannedDay.name, buildBlocks: () => prescribePlannedDay(plannedDay) };
}

function selectDefaultSource(): WorkoutSource {
  const split = getActiveSplit();
  const ownSource =
    split && createOwnSource(split, findDay(split, getNextPosition(split)?.dayId ?? null));
  return ownSource ?? { name: getDefaultWorkoutName(getNow()), buildBlocks: () => [] };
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

  function startLocally(): Promise<void> {
    const { buildBlocks, ...fields } = day ? selectDaySource(day) : selectDefaultSource();
    return startWorkoutWithBlocks({ ...fields, joinedWorkoutId }, buildBlocks);
  }

  const liveWorkoutId = day ? undefined : findLiveWorkoutId(joinedWorkoutId);
  await (liveWorkoutId
    ? joinLiveWorkout(liveWorkoutId).catch((error: unknown) => {
        logUnexpectedError(error);
        return startLocally();
      })
    : startLocally());
  void requestReconciliation();
}
