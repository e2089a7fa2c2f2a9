import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { WorkoutEditor } from '../../stores/workoutEditor/editor';
import { changeSetDone } from '../../stores/workoutEditor/setActions';
import { colors, layoutStyles, radii, sizes, spacing } from '../../theme';
import { Icon, Touchable } from '../ui';
import { columnStyles } from './setTableLayout';

interface SetCheckboxProps {
  editor: WorkoutEditor;
  setId: string;
  label: string;
  isDone: boolean;
}

export function SetCheckbox({ editor, setId, label, isDone }: SetCheckboxProps): ReactElement {
  const isCurrent = useStore(editor, ({ currentSetId }) => currentSetId === setId);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      onPress={() => changeSetDone(editor, setId, !isDone)}
      style={[layoutStyles.centered, columnStyles.checkbox, styles.target]}
    >
      <View
        style={[
          layoutStyles.centered,
          styles.box,
          isCurrent && styles.current,
          isDone && styles.done,
        ]}
      >
        {isDone && <Icon name="check" color="onAccent" />}
      </View>
    </Touchable>
  );
}

const BOX_SIZE = sizes.touchTarget - spacing.xs;

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  current: { borderColor: colors.accent },
  done: { borderColor: colors.success, backgroundColor: colors.success },
});
