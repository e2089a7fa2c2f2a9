import { acceptsDecimals } from '@rackmates/core/rules/editing/setInput';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getExercise } from '../../../stores/exercises/exercisesStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { spacing } from '../../../theme';
import { KeypadActionKeys } from './KeypadActionKeys';
import { KeypadDisplay } from './KeypadDisplay';
import { KeypadKeys } from './KeypadKeys';
import type { PanelState } from './keypadFieldProps';
import { useKeypadInput, type KeypadTarget } from './useKeypadInput';

/** The panel starts open for a barbell. The user's choice lasts until the keypad leaves the block. */
function usePanelState(
  target: KeypadTarget | undefined,
  isBarbell: boolean,
): [PanelState, (state: PanelState) => void] {
  const blockId = target?.block.id;
  const [choice, setChoice] = useState<{ blockId?: string; state: PanelState }>();
  if (choice && choice.blockId !== blockId) setChoice(undefined);
  const defaultState = isBarbell ? 'open' : 'closed';
  return [choice?.state ?? defaultState, (state) => setChoice({ blockId, state })];
}

interface KeypadProps {
  editor: WorkoutEditor;
  onChangeHeight: (height: number) => void;
}

/** Stays mounted while closed, so that opening it only changes its text. */
export function Keypad({ editor, onChangeHeight }: KeypadProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { isOpen, target, typedText, isPastLimit, replaceText, pressKey } = useKeypadInput(editor);
  const exercise = target && getExercise(target.block.exerciseId);
  const isBarbell = exercise?.barType === 'barbell';
  const [panelState, setPanelState] = usePanelState(isOpen ? target : undefined, isBarbell);
  const fieldProps = target &&
    exercise && {
      editor,
      target,
      exercise,
      typedText,
      hasPlates: isBarbell && target.field === 'weightKg',
      panelState,
      onChangePanelState: setPanelState,
    };
  return (
    <View
      role="dialog"
      aria-label="Keypad"
      collapsable={false}
      onAccessibilityEscape={() => closeSheet(editor)}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) onChangeHeight(layout.height);
      }}
      style={[styles.keypad, { paddingBottom: bottom + spacing.lg }, !isOpen && styles.closed]}
    >
      {fieldProps && (
        <KeypadDisplay
          {...fieldProps}
          isOpen={isOpen}
          isPastLimit={isPastLimit}
          onChangeText={replaceText}
        />
      )}
      <KeypadKeys hasDecimals={!target || acceptsDecimals(target.field)} onPressKey={pressKey}>
        {fieldProps && <KeypadActionKeys {...fieldProps} />}
      </KeypadKeys>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.md, paddingHorizontal: spacing.lg },
  closed: { display: 'none' },
});
