import type { WatchSet } from '@rackmates/core/models/watch';
import type { Workout } from '@rackmates/core/models/workouts';
import {
  findCurrentSet,
  getSetPosition,
  listRounds,
  type SetLocation,
} from '@rackmates/core/rules/workoutProgress';
import { formatPace, formatSet } from '../../utils/format';
import { formatSetTarget } from '../../utils/planText';
import { getCurrentUser } from '../account/authStore';
import { getExercise } from '../exercises/exercisesStore';
import { getRestSec } from '../workout/activeWorkout';

/** Keeps a context far below the transport's payload limit. */
const MAX_WATCH_SET_COUNT = 100;

function createWatchSet(location: SetLocation, endsRound: boolean): WatchSet {
  const { block, set } = location;
  const { unit } = getCurrentUser();
  const { name, trackingType } = getExercise(block.exerciseId);
  const { isWarmup, setNumber, dropNumber, setCount } = getSetPosition(location);
  const setLabel = `${isWarmup ? 'Warm-up' : 'Set'} ${setNumber} of ${setCount}`;
  const paceLabel = formatPace(set, trackingType, unit);
  return {
    setId: set.id,
    exerciseName: name,
    setLabel: dropNumber > 0 ? `${setLabel}, drop ${dropNumber}` : setLabel,
    valueLabel: formatSet(set, trackingType, unit).replace('×', ` ${unit} × `),
    ...(set.target && {
      targetLabel: `Target: ${formatSetTarget(set.target, trackingType, unit)}`,
    }),
    ...(paceLabel && { paceLabel }),
    restSec: endsRound ? getRestSec(block) : 0,
  };
}

/** Returns the sets that are not done in the order of performance: from the current one, then those skipped. */
export function listRemainingWatchSets(workout: Workout): WatchSet[] {
  const sets = listRounds(workout).flatMap((round) =>
    round
      .filter(({ set }) => !set.done)
      .map((location, index, { length }) => createWatchSet(location, index === length - 1)),
  );
  const currentSetId = findCurrentSet(workout)?.set.id;
  const currentIndex = sets.findIndex(({ setId }) => setId === currentSetId);
  return [...sets.slice(currentIndex), ...sets.slice(0, currentIndex)].slice(
    0,
    MAX_WATCH_SET_COUNT,
  );
}
