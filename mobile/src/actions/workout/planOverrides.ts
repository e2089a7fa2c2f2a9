import type { Stage } from '@rackmates/core/models/progression';
import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import type { EditContext } from '@rackmates/core/rules/editing/sets';
import { getTrainingMaxExerciseId } from '@rackmates/core/rules/programmes';
import {
  changeBlockStage,
  changeBlockTrainingMax,
  toggleLoadChange,
} from '@rackmates/core/rules/progression/overrides';
import { enterTrainingMax } from '@rackmates/core/rules/progression/trainingMaxes';
import { findBlock } from '@rackmates/core/rules/workoutProgress';
import { getProgressionContext } from '../../stores/splits/progression';
import { findPlannedItem, type PlannedItem } from '../../stores/splits/splitsStore';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { updateSplit } from '../splits/splitActions';
import { applyEdit } from './applyEdit';
import { updateWarmups } from './warmupActions';

function editBlock(
  editor: WorkoutEditor,
  blockId: string,
  edit: (workout: Workout, block: WorkoutBlock, context: EditContext) => Workout,
): void {
  applyEdit(editor, (workout, context) => {
    const block = findBlock(workout, blockId);
    return block ? edit(workout, block, context) : workout;
  });
}

export function toggleWeightChange(editor: WorkoutEditor, blockId: string): void {
  editBlock(editor, blockId, (workout, block, { now }) =>
    updateWarmups(
      editor,
      toggleLoadChange(getProgressionContext(), workout, block, now),
      block,
      now,
    ),
  );
}

export function changeStage(
  editor: WorkoutEditor,
  blockId: string,
  stage: Stage,
  stageIndex: number,
): void {
  editBlock(editor, blockId, (workout, block, context) =>
    changeBlockStage(workout, { block, stage, stageIndex }, context),
  );
}

/** Applies from the start of this workout, to every block that uses the item's training max. */
export function changeTrainingMax(
  editor: WorkoutEditor,
  { split, item }: PlannedItem,
  weightKg: number,
): void {
  const exerciseId = getTrainingMaxExerciseId(item);
  const setAt = editor.getState().workout.startedAt;
  updateSplit(split.id, (stored) => ({
    trainingMaxes: enterTrainingMax(stored, { exerciseId, weightKg, setAt }),
  }));
  function isAffected(block: WorkoutBlock): boolean {
    const blockItem = findPlannedItem(block)?.item;
    return (
      block.plan?.trainingMaxKg !== undefined &&
      blockItem !== undefined &&
      getTrainingMaxExerciseId(blockItem) === exerciseId
    );
  }
  applyEdit(editor, (workout, { now }) =>
    workout.blocks
      .filter(isAffected)
      .reduce(
        (next, block) =>
          updateWarmups(
            editor,
            changeBlockTrainingMax(getProgressionContext(), next, block, weightKg, now),
            block,
            now,
          ),
        workout,
      ),
  );
}
