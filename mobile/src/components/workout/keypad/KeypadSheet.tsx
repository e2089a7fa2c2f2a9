import { findSet } from '@rackmates/core/rules/workoutProgress';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { spacing } from '../../../theme';
import { Sheet } from '../../ui';
import { Keypad } from './Keypad';

/** The sheet's handle, and a gap between it and the edited row. */
const HEIGHT_ABOVE_CONTENT = spacing.xxl + spacing.xs;

/** Subscribes inside the sheet, so that neither a key nor another field re-renders the sheet itself. */
function KeypadContent({ editor }: { editor: WorkoutEditor }): ReactNode {
  const target = useStore(
    editor,
    useShallow(({ workout, sheet }) => {
      if (sheet?.type !== 'keypad') return undefined;
      const location = findSet(workout, sheet.setId);
      return location && { ...location, field: sheet.field };
    }),
  );
  return target && <Keypad key={target.block.id} editor={editor} {...target} />;
}

export const KeypadSheet = memo(function KeypadSheet({ editor }: { editor: WorkoutEditor }) {
  return (
    <Sheet
      title="Keypad"
      isTitleHidden
      isModal={false}
      onClose={() => closeSheet(editor)}
      onLayout={({ nativeEvent }) =>
        editor.setState({ keypadHeight: nativeEvent.layout.height + HEIGHT_ABOVE_CONTENT })
      }
    >
      <KeypadContent editor={editor} />
    </Sheet>
  );
});
