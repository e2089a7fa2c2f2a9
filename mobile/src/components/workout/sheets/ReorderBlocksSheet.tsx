import { reorderBlock } from '@rackmates/core/rules/editing/blockOrder';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { applyEdit } from '../../../actions/workout/applyEdit';
import { getExercise } from '../../../stores/exercises/exercisesStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { ReorderSheet } from '../../ui';

export function ReorderBlocksSheet({ editor }: { editor: WorkoutEditor }): ReactElement {
  const blocks = useStore(editor, ({ workout }) => workout.blocks);
  return (
    <ReorderSheet
      title="Reorder exercises"
      rows={blocks.map(({ id, exerciseId }) => ({ id, name: getExercise(exerciseId).name }))}
      onMove={(blockId, index) =>
        applyEdit(editor, (workout, { now }) => reorderBlock(workout, blockId, index, now))
      }
      onClose={() => closeSheet(editor)}
    />
  );
}
