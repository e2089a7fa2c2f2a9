import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import { unlinkBlock } from '@rackmates/core/rules/editing/blockOrder';
import { linkSuperset } from '@rackmates/core/rules/editing/blocks';
import { convertPendingSets } from '@rackmates/core/rules/editing/sets';
import { getSetFields, TRACKING_DEFINITIONS } from '@rackmates/core/rules/tracking';
import { listSupersets } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { applyEdit } from '../../../actions/workout/applyEdit';
import {
  deleteBlockWithUndo,
  replaceWithPickedExercise,
} from '../../../actions/workout/blockActions';
import { addSetToBlock } from '../../../actions/workout/setActions';
import { openScreen } from '../../../navigation/routes/navigation';
import { getExercise } from '../../../stores/exercises/exercisesStore';
import { usePersonalEntities } from '../../../stores/sync/personalEntitiesStore';
import { closeSheet, openSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { SET_FIELD_LABELS } from '../../../utils/setFields';
import { ActionSheet, type SheetAction } from '../../ui';
import { listPlanActions } from './BlockPlanSheets';

interface BlockMenuSheetProps {
  editor: WorkoutEditor;
  block: WorkoutBlock;
}

function listSupersetActions(
  { editor, block }: BlockMenuSheetProps,
  shownWorkout: Workout,
): (SheetAction | false)[] {
  const superset = listSupersets(shownWorkout).find((blocks) => blocks.includes(block));
  const nextBlock = shownWorkout.blocks[shownWorkout.blocks.indexOf(block) + 1];
  return [
    nextBlock !== undefined &&
      !superset?.includes(nextBlock) && {
        title: `Superset with ${getExercise(nextBlock.exerciseId).name}`,
        icon: 'link',
        onPress: () =>
          applyEdit(editor, (workout, { now }) =>
            linkSuperset(workout, [block.id, nextBlock.id], now),
          ),
      },
    superset !== undefined && {
      title: 'Remove from superset',
      icon: 'link-off',
      onPress: () => applyEdit(editor, (workout, { now }) => unlinkBlock(workout, block.id, now)),
    },
  ];
}

/** Offers each measure of the exercise that the remaining rows do not show. */
function listMeasureActions({ editor, block }: BlockMenuSheetProps): SheetAction[] {
  const exercise = getExercise(block.exerciseId);
  const pendingSet = block.sets.find(({ done }) => !done);
  if (!pendingSet) return [];
  const fields = getSetFields(exercise.trackingType, pendingSet);
  return TRACKING_DEFINITIONS[exercise.trackingType].measures
    .filter((measure) => !fields.includes(measure))
    .map((measure) => ({
      title: `Log ${SET_FIELD_LABELS[measure]} instead`,
      icon: 'straighten',
      onPress: () =>
        applyEdit(editor, (workout, { now }) =>
          convertPendingSets(workout, { blockId: block.id, exercise, measure }, now),
        ),
    }));
}

export function BlockMenuSheet({ editor, block }: BlockMenuSheetProps): ReactElement {
  const workout = useStore(editor, (state) => state.workout);
  const hasGym = usePersonalEntities('gym').length > 0;
  const { id: blockId, exerciseId } = block;
  return (
    <ActionSheet
      title={getExercise(exerciseId).name}
      onClose={() => closeSheet(editor)}
      actions={[
        ...listPlanActions({ editor, block }),
        {
          title: 'Add warm-up set',
          icon: 'whatshot',
          onPress: () => addSetToBlock(editor, blockId, { isWarmup: true }),
        },
        {
          title: block.note ? 'Edit note' : 'Add note',
          icon: 'notes',
          onPress: () => openSheet(editor, { type: 'blockNote', blockId }),
        },
        {
          title: 'Note for every workout',
          icon: 'push-pin',
          onPress: () => openSheet(editor, { type: 'pinnedNote', blockId }),
        },
        {
          title: 'Rest time and weight step',
          icon: 'tune',
          onPress: () => openSheet(editor, { type: 'exerciseSettings', blockId }),
        },
        hasGym && { title: 'Change gym', icon: 'place', onPress: () => openScreen('Gyms') },
        ...listMeasureActions({ editor, block }),
        ...listSupersetActions({ editor, block }, workout),
        {
          title: 'History and records',
          icon: 'show-chart',
          onPress: () => openScreen('ExerciseDetail', { exerciseId }),
        },
        workout.blocks.length > 1 && {
          title: 'Reorder exercises',
          icon: 'swap-vert',
          onPress: () => openSheet(editor, { type: 'reorder' }),
        },
        {
          title: 'Replace exercise',
          icon: 'swap-horiz',
          onPress: () => replaceWithPickedExercise(editor, blockId),
        },
        {
          title: 'Delete exercise',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteBlockWithUndo(editor, block),
        },
      ]}
    />
  );
}
