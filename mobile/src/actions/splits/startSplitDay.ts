import type { Split, SplitPosition } from '@rackmates/core/models/splits';
import type { NewBlock } from '@rackmates/core/rules/editing/blocks';
import { getTrainingMaxExerciseId, usesTrainingMax } from '@rackmates/core/rules/programmes';
import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { findTrainingMax } from '@rackmates/core/rules/progression/trainingMaxes';
import { findDay, listPositionItems } from '@rackmates/core/rules/splitRotation';
import { openScreen } from '../../navigation/routes/navigation';
import { createAccountStore } from '../../stores/account/accountStore';
import { getNextPosition, getProgressionContext } from '../../stores/splits/progression';
import { getSplit } from '../../stores/splits/splitsStore';
import { startWorkoutWithBlocks } from '../workout/workoutLifecycle';

export interface WorkoutSource {
  name: string;
  splitDayId?: string;
  buildBlocks: () => NewBlock[];
}

export type StartFromSource = (source: WorkoutSource) => Promise<void>;

const startSoloWorkout: StartFromSource = ({ buildBlocks, ...fields }) =>
  startWorkoutWithBlocks(fields, buildBlocks);

/** Holds the start that waits for the training maxes on Your weights. */
const usePendingStartStore = createAccountStore({ startFromSource: startSoloWorkout });

/** Returns the exercises whose training max the day needs and the user has not given yet. */
export function listMissingTrainingMaxes(split: Split, position: SplitPosition): string[] {
  const context = getProgressionContext();
  return listPositionItems(split, position)
    .filter(usesTrainingMax)
    .map(getTrainingMaxExerciseId)
    .filter((exerciseId) => !findTrainingMax(context, split, exerciseId, position.cycle));
}

/** Starts the day at `chosenPosition`, else the next one. A missing training max is asked for first. */
export function startSplitDay(
  splitId: string,
  chosenPosition?: SplitPosition,
  startFromSource = startSoloWorkout,
): Promise<void> | void {
  const split = getSplit(splitId);
  const position = split && (chosenPosition ?? getNextPosition(split));
  const day = position && findDay(split, position.dayId);
  if (!day) return;
  if (listMissingTrainingMaxes(split, position).length > 0) {
    usePendingStartStore.setState({ startFromSource });
    return openScreen('SplitWeights', {
      splitId,
      dayId: day.id,
      weekId: position.weekId ?? undefined,
    });
  }
  return startFromSource({
    name: day.name,
    splitDayId: day.id,
    buildBlocks: () => prescribeDay(getProgressionContext(), split, position),
  });
}

/** Continues the `startSplitDay` call that asked for the training maxes. */
export function resumeSplitDayStart(
  splitId: string,
  position: SplitPosition,
): Promise<void> | void {
  return startSplitDay(splitId, position, usePendingStartStore.getState().startFromSource);
}
