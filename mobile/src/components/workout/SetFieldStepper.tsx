import type { SetField } from '@rackmates/core/rules/tracking';
import { memo, use } from 'react';
import { useStore } from 'zustand';
import { stepSetField } from '../../actions/workout/setActions';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { useStopwatchStart } from '../../stores/workout/stopwatchStore';
import { defineStyles, layoutStyles, radii, type TextVariant } from '../../theme';
import { SET_FIELD_LABELS } from '../../utils/setFields';
import { StepButton, Text, Touchable, type StepDirection } from '../ui';
import { ElapsedTime } from './ElapsedTime';
import { MAX_TABLE_FONT_SCALE, SetTableLayoutContext, valueStyles } from './setTableLayout';

/** The number of characters that fit at full size. */
const MAX_VALUE_LENGTHS: Record<SetField, { regular: number; compact: number }> = {
  weightKg: { regular: 5, compact: 3 },
  distanceM: { regular: 5, compact: 3 },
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

/** The row draws the surface, so that a tick, which changes it, does not re-render these controls. */
export const SetFieldStepper = memo(function SetFieldStepper({
  editor,
  setId,
  field,
  valueText,
}: SetFieldStepperProps) {
  const styles = useStyles();
  const { isCompact } = use(SetTableLayoutContext);
  const isFocused = useStore(
    editor,
    ({ sheet }) => sheet?.type === 'keypad' && sheet.setId === setId && sheet.field === field,
  );
  const startedAt = useStopwatchStart(setId);
  const isTiming = field === 'durationSec' && startedAt !== undefined;
  const label = SET_FIELD_LABELS[field];
  const stepValue = (direction: StepDirection): void =>
    stepSetField(editor, setId, field, direction);
  return (
    <>
      <StepButton label={label} direction={-1} onStep={stepValue} style={layoutStyles.fill} />
      <Touchable
        aria-label={`Edit ${label}, ${isTiming ? 'stopwatch running' : valueText}`}
        onPress={() => openSheet(editor, { type: 'keypad', setId, field })}
        style={[layoutStyles.centered, valueStyles[field], isFocused && styles.focused]}
      >
        <Text
          variant={getValueVariant(valueText, field, isCompact)}
          color={isTiming ? 'accent' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        >
          {isTiming ? <ElapsedTime startedAt={startedAt} /> : valueText}
        </Text>
      </Touchable>
      <StepButton label={label} direction={1} onStep={stepValue} style={layoutStyles.fill} />
    </>
  );
});

const useStyles = defineStyles((colors) => ({
  focused: {
    borderRadius: radii.sm,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: colors.accent,
  },
}));
