import type { SetField } from '@rackmates/core/rules/editing/setInput';
import { memo, use } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { openSheet, type WorkoutEditor } from '../../stores/workoutEditor/editor';
import { stepSetField } from '../../stores/workoutEditor/setActions';
import { colors, type TextVariant } from '../../theme';
import { FIELD_NAMES } from '../../utils/setFields';
import { Stepper } from '../ui';
import { SetTableLayoutContext } from './setTableLayout';

/** The number of characters that fit at full size. */
const MAX_VALUE_LENGTHS: Record<SetField, { regular: number; compact: number }> = {
  weightKg: { regular: 5, compact: 3 },
  reps: { regular: 2, compact: 2 },
  durationSec: { regular: 4, compact: 3 },
};

function getValueVariant({ length }: string, field: SetField, isCompact: boolean): TextVariant {
  const excessLength = length - MAX_VALUE_LENGTHS[field][isCompact ? 'compact' : 'regular'];
  if (excessLength <= 0) return 'heading';
  return excessLength === 1 ? 'bodyBold' : 'captionBold';
}

interface SetFieldStepperProps {
  editor: WorkoutEditor;
  setId: string;
  field: SetField;
  valueText: string;
}

/** Transparent, so that a tick, which changes the row's surface, does not re-render it. */
export const SetFieldStepper = memo(function SetFieldStepper({
  editor,
  setId,
  field,
  valueText,
}: SetFieldStepperProps) {
  const { isCompact, stepButtonWidth } = use(SetTableLayoutContext);
  const isFocused = useStore(
    editor,
    ({ sheet }) => sheet?.type === 'keypad' && sheet.setId === setId && sheet.field === field,
  );
  return (
    <Stepper
      label={FIELD_NAMES[field]}
      valueText={valueText}
      valueVariant={getValueVariant(valueText, field, isCompact)}
      buttonWidth={stepButtonWidth}
      onStep={(direction) => stepSetField(editor, setId, field, direction)}
      onPressValue={() => openSheet(editor, { type: 'keypad', setId, field })}
      style={[styles.stepper, isFocused && styles.focused]}
    />
  );
});

const styles = StyleSheet.create({
  stepper: { backgroundColor: 'transparent' },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.accent,
  },
});
