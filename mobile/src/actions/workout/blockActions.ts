import type { Exercise } from '@rackmates/core/models/exercises';
import { MAX_BLOCKS_PER_WORKOUT } from '@rackmates/core/models/limits';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import {
  addBlocks,
  deleteBlock,
  replaceExercise,
  restoreBlock,
} from '@rackmates/core/rules/editing/blocks';
import { createTemplateItem, prefillSets } from '@rackmates/core/rules/prefill';
import { canMoveSets } from '@rackmates/core/rules/tracking';
import { findBlock } from '@rackmates/core/rules/workoutProgress';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { showDialog } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { type WorkoutEditor } from '../../stores/workout/editor';
import { getLastTimeSets, prefillBlocks } from '../../stores/workout/workoutPrefill';
import { formatCount } from '../../utils/format';
import { pickExercises } from '../exercises/pickExercises';
import { applyEdit } from './applyEdit';

export async function addPickedExercises(editor: WorkoutEditor): Promise<void> {
  const maxCount = MAX_BLOCKS_PER_WORKOUT - editor.getState().workout.blocks.length;
  const exercises = await pickExercises({ maxCount });
  // A set of a past workout can start done, so it gets one set instead of several that may be untrue.
  const counts = editor.isActive ? {} : { setTypes: ['normal' as const] };
  const items = exercises.map((exercise) => ({ exercise, ...counts }));
  applyEdit(editor, (workout, context) =>
    addBlocks(workout, prefillBlocks(workout, items), context),
  );
}

export function deleteBlockWithUndo(editor: WorkoutEditor, block: WorkoutBlock): void {
  const index = editor.getState().workout.blocks.indexOf(block);
  if (!applyEdit(editor, (workout) => deleteBlock(workout, block.id))) return;
  const undoDeletion = (): boolean =>
    applyEdit(editor, (workout, context) => restoreBlock(workout, block, index, context));
  showToast({
    message: `${getExercise(block.exerciseId).name} deleted`,
    action: { label: 'Undo', onPress: undoDeletion },
  });
}

/**
 * A lifter either switches exercise midway or logged under the wrong one, so the user decides. A
 * past workout cannot continue in a new block, whose prefilled sets would count as done.
 */
async function chooseDoneSetHandling(
  { isActive }: WorkoutEditor,
  block: WorkoutBlock,
  exercise: Exercise,
): Promise<'move' | 'keep' | null> {
  const doneSets = block.sets.filter(({ done }) => done);
  if (doneSets.length === 0) return 'move';
  const previous = getExercise(block.exerciseId);
  const canMove = canMoveSets(doneSets, previous.trackingType, exercise.trackingType);
  if (!isActive) {
    if (canMove) return 'move';
    const message = `These numbers would mean something else for ${exercise.name}. Add it as another exercise instead.`;
    showToast({ message, isError: true });
    return null;
  }
  if (!canMove) return 'keep';
  return showDialog({
    title: `You've logged ${formatCount(doneSets.length, 'set')}`,
    actions: [
      { label: `Keep as ${previous.name}`, value: 'keep' },
      { label: `Move to ${exercise.name}`, value: 'move', variant: 'secondary' },
    ],
  });
}

export async function replaceWithPickedExercise(
  editor: WorkoutEditor,
  blockId: string,
): Promise<void> {
  const [exercise] = await pickExercises({
    title: 'Replace exercise',
    maxCount: 1,
    replacedExerciseId: findBlock(editor.getState().workout, blockId)?.exerciseId,
  });
  const replacedBlock = findBlock(editor.getState().workout, blockId);
  if (!exercise || !replacedBlock || exercise.id === replacedBlock.exerciseId) return;
  const doneSetHandling = await chooseDoneSetHandling(editor, replacedBlock, exercise);
  applyEdit(editor, (workout, context) => {
    const block = findBlock(workout, blockId);
    if (!block || !doneSetHandling) return workout;
    const sets = prefillSets(
      createTemplateItem(exercise, block.sets, block.supersetGroup),
      getLastTimeSets(workout, exercise.id, workout.blocks.indexOf(block)),
    );
    const shouldMoveDoneSets = doneSetHandling === 'move';
    const replacement = { block, exerciseId: exercise.id, sets, shouldMoveDoneSets };
    return replaceExercise(workout, replacement, context);
  });
}
