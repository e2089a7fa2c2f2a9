import { findBlock, findSet } from '@rackmates/core/rules/workoutProgress';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { PinnedNoteSheet } from '../../guides/PinnedNoteSheet';
import { BlockMenuSheet } from './BlockMenuSheet';
import { BlockNoteSheet } from './BlockNoteSheet';
import { StageSheet, TrainingMaxSheet } from './BlockPlanSheets';
import { ExerciseSettingsSheet } from './ExerciseSettingsSheet';
import { ReorderBlocksSheet } from './ReorderBlocksSheet';
import { SetMenuSheet } from './SetMenuSheet';
import { WorkoutDetailsSheet } from './WorkoutDetailsSheet';

/** Renders the editor's open sheet, except the keypad. One whose set or block was deleted elsewhere disappears. */
export function EditorSheetHost({ editor }: { editor: WorkoutEditor }): ReactNode {
  const sheet = useStore(editor, (state) => state.sheet);
  const block = useStore(editor, ({ workout }) =>
    sheet && 'blockId' in sheet ? findBlock(workout, sheet.blockId) : undefined,
  );
  const setLocation = useStore(
    editor,
    useShallow(({ workout }) =>
      sheet?.type === 'setMenu' ? findSet(workout, sheet.setId) : undefined,
    ),
  );
  switch (sheet?.type) {
    case 'setMenu':
      return setLocation && <SetMenuSheet editor={editor} {...setLocation} />;
    case 'blockMenu':
      return block && <BlockMenuSheet editor={editor} block={block} />;
    case 'blockNote':
      return block && <BlockNoteSheet editor={editor} block={block} />;
    case 'pinnedNote':
      return (
        block && (
          <PinnedNoteSheet exerciseId={block.exerciseId} onClose={() => closeSheet(editor)} />
        )
      );
    case 'exerciseSettings':
      return block && <ExerciseSettingsSheet editor={editor} block={block} />;
    case 'trainingMax':
      return block && <TrainingMaxSheet editor={editor} block={block} />;
    case 'stage':
      return block && <StageSheet editor={editor} block={block} />;
    case 'reorder':
      return <ReorderBlocksSheet editor={editor} />;
    case 'details':
      return <WorkoutDetailsSheet editor={editor} />;
    case 'keypad':
    case undefined:
      return null;
  }
}
