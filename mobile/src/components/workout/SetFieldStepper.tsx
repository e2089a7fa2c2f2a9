import type { SetField } from '@rackmates/core/rules/tracking';
import { memo, use, type ReactElement } from 'react';
import { stepSetField } from '../../actions/workout/setActions';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { useStopwatchStart } from '../../stores/workout/stopwatchStore';
import { defineStyles, radii, sizes, type TextVariant } from '../../theme';
import { SET_FIELD_LABELS } from '../../utils/setFields';
import { StepButton, TextButton, type StepDirection } from '../ui';
import { ElapsedTime } from './ElapsedTime';
import { MAX_TABLE_FONT_SCALE, SetTableLayoutContext } from './setTableLayout';

/** The number of characters that fit at full size. */
const MAX_VALUE_LENGTH = 5;
const MAX_REPS_LENGTH = 3;

interface SetFieldProps {
  editor: WorkoutEditor;
  setId: string;
  field: SetField;
  valueText: string;
  /** The row's other field is as wide as this one. */
  isNarrow: boolean;
  isFocused: boolean;
}

function getValueVariant(
  { valueText, field, isNarrow }: SetFieldProps,
  isCompact: boolean,
): TextVariant {
  const maxLength = field === 'reps' ? MAX_REPS_LENGTH : MAX_VALUE_LENGTH;
  const excessLength = valueText.length - maxLength + Number(isNarrow) + Number(isCompact);
  if (excessLength <= 0) return 'heading';
  return excessLength === 1 ? 'bodyBold' : 'captionBold';
}

function ValueButton(props: SetFieldProps & { stopwatchStartedAt?: number }): ReactElement {
  const { editor, setId, field, valueText, isFocused, stopwatchStartedAt } = props;
  const styles = useStyles();
  const { isCompact, columnStyles } = use(SetTableLayoutContext);
  const isTiming = stopwatchStartedAt !== undefined;
  return (
    <TextButton
      aria-label={`Edit ${SET_FIELD_LABELS[field]}, ${isTiming ? 'stopwatch running' : valueText}`}
      onPress={() => openSheet(editor, { type: 'keypad', setId, field })}
      style={[columnStyles[field], styles.value, isFocused && styles.focused]}
      variant={getValueVariant(props, isCompact)}
      color={isTiming ? 'accent' : 'text'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
    >
      {isTiming ? <ElapsedTime startedAt={stopwatchStartedAt} /> : valueText}
    </TextButton>
  );
}

function DurationButton(props: SetFieldProps): ReactElement {
  return <ValueButton {...props} stopwatchStartedAt={useStopwatchStart(props.setId)} />;
}

/** Three children of the row, without a view of their own. A tick does not re-render them. */
export const SetFieldStepper = memo(function SetFieldStepper(props: SetFieldProps) {
  const { editor, setId, field } = props;
  const { decreaseButton, increaseButton } = use(SetTableLayoutContext).columnStyles;
  const label = SET_FIELD_LABELS[field];
  const stepValue = (direction: StepDirection): void =>
    stepSetField(editor, setId, field, direction);
  return (
    <>
      <StepButton label={label} direction={-1} onStep={stepValue} style={decreaseButton} />
      {field === 'durationSec' ? <DurationButton {...props} /> : <ValueButton {...props} />}
      <StepButton label={label} direction={1} onStep={stepValue} style={increaseButton} />
    </>
  );
});

const useStyles = defineStyles((colors) => ({
  value: {
    lineHeight: sizes.icon,
    paddingVertical: (sizes.touchTarget - sizes.icon) / 2,
  },
  focused: {
    borderRadius: radii.sm,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: colors.accent,
  },
}));
