import { findBlock } from '@rackmates/core/rules/workoutProgress';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { WorkoutEditor } from '../../../stores/workout/editor';
import type { SetItem } from '../../../stores/workout/editorListItems';
import { KeypadSheet } from '../keypad/KeypadSheet';
import { BlockMenuSheet } from './BlockMenuSheet';
import { BlockNoteSheet } from './BlockNoteSheet';
import { ExerciseSettingsSheet } from './ExerciseSettingsSheet';
import { ReorderBlocksSheet } from './ReorderBlocksSheet';
import { SetMenuSheet } from './SetMenuSheet';
import { WorkoutDetailsSheet } from './WorkoutDetailsSheet';

/** Renders the editor's open sheet. One whose set or block was deleted elsewhere disappears. */
export function EditorSheetHost({ editor }: { editor: WorkoutEditor }): ReactNode {
  const sheet = useStore(editor, (state) => state.sheet);
  const block = useStore(editor, ({ workout }) =>
    sheet && 'blockId' in sheet ? findBlock(workout, sheet.blockId) : undefined,
  );
  const setItem = useStore(editor, ({ listItems }): SetItem | undefined => {
    const item =
      sheet && 'setId' in sheet ? listItems.find(({ key }) => key === sheet.setId) : null;
    return item?.type === 'set' ? item.props : undefined;
  });
  switch (sheet?.type) {
    case 'keypad':
      return setItem && <KeypadSheet editor={editor} />;
    case 'setMenu':
      return setItem && <SetMenuSheet editor={editor} item={setItem} />;
    case 'blockMenu':
      return block && <BlockMenuSheet editor={editor} block={block} />;
    case 'blockNote':
      return block && <BlockNoteSheet editor={editor} block={block} />;
    case 'exerciseSettings':
      return block && <ExerciseSettingsSheet editor={editor} exerciseId={block.exerciseId} />;
    case 'reorder':
      return <ReorderBlocksSheet editor={editor} />;
    case 'details':
      return <WorkoutDetailsSheet editor={editor} />;
    case undefined:
      return null;
  }
}
