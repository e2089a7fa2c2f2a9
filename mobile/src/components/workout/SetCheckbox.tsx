import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { changeSetDone } from '../../actions/workout/setActions';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { defineStyles, layoutStyles, radii, sizes } from '../../theme';
import { Icon, Touchable } from '../ui';
import { columnStyles } from './setTableLayout';

interface SetCheckboxProps {
  editor: WorkoutEditor;
  setId: string;
  label: string;
  isDone: boolean;
}

export function SetCheckbox({ editor, setId, label, isDone }: SetCheckboxProps): ReactElement {
  const styles = useStyles();
  const isCurrent = useStore(editor, ({ currentSetId }) => currentSetId === setId);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      onPress={() => changeSetDone(editor, setId, !isDone)}
      style={[
        layoutStyles.centered,
        columnStyles.checkbox,
        styles.box,
        isCurrent && styles.current,
        isDone && styles.done,
      ]}
    >
      {isDone && <Icon name="check" color="onAccent" />}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  box: {
    height: sizes.touchTarget,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  current: { borderColor: colors.accent },
  done: { borderColor: colors.success, backgroundColor: colors.success },
}));
