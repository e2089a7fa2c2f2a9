import type { SetField } from '@rackmates/core/rules/editing/setInput';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { closeSheet, type WorkoutEditor } from '../../../stores/workoutEditor/editor';
import { spacing } from '../../../theme';
import { Sheet } from '../../ui';
import { Keypad } from './Keypad';

/** The sheet's handle, and a gap between it and the edited row. */
const HEIGHT_ABOVE_CONTENT = spacing.xxl + spacing.xs;

interface KeypadSheetProps {
  editor: WorkoutEditor;
  setId: string;
  field: SetField;
}

/** Subscribes inside the sheet, so that a key does not re-render the sheet itself. */
function KeypadContent({ editor, setId, field }: KeypadSheetProps): ReactNode {
  const location = useStore(
    editor,
    useShallow(({ workout }) => findSet(workout, setId)),
  );
  return location && <Keypad key={location.block.id} editor={editor} field={field} {...location} />;
}

export function KeypadSheet(props: KeypadSheetProps): ReactElement {
  const { editor } = props;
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
      <KeypadContent {...props} />
    </Sheet>
  );
}
