import type { Exercise } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { PerformedSet } from '@rackmates/core/models/training';
import type { SetEntry } from '@rackmates/core/models/workouts';
import { getInputUnits } from '@rackmates/core/rules/editing/setInput';
import { getSetFields, type SetField } from '@rackmates/core/rules/tracking';
import { memo } from 'react';
import { View } from 'react-native';
import { changeSetDone } from '../../actions/workout/setActions';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { defineStyles, radii } from '../../theme';
import { formatSet } from '../../utils/format';
import { formatFieldValue } from '../../utils/setFields';
import { SetCheckbox, type SetStatus } from './SetCheckbox';
import { SetFieldStepper } from './SetFieldStepper';
import { SetLabel } from './SetLabel';
import { SET_ROW_PADDING } from './setTableLayout';
import type { RecordMark } from './useRecordMarks';
import { useScrollTargetRef } from './useWorkoutListScroll';

interface SetEntryRowProps {
  editor: WorkoutEditor;
  exercise: Exercise;
  unit: Unit;
  set: SetEntry;
  setNumber: number;
  /** "set 2", "warm-up 1" */
  setName: string;
  lastTimeSet: PerformedSet | undefined;
  isCurrent: boolean;
  recordMark: RecordMark | undefined;
  /** The field that the keypad is editing. */
  focusedField: SetField | undefined;
}

/** Subscribes to no store: its block passes it values that stay equal until the row changes. */
export const SetEntryRow = memo(function SetEntryRow({
  editor,
  exercise,
  unit,
  set,
  setNumber,
  setName,
  lastTimeSet,
  isCurrent,
  recordMark,
  focusedField,
}: SetEntryRowProps) {
  const styles = useStyles();
  const rowRef = useScrollTargetRef(set.id);
  const units = getInputUnits(exercise.trackingType, unit);
  const fields = getSetFields(exercise.trackingType, set);
  const label = `${exercise.name} ${setName}`;
  const undoneStatus: SetStatus = isCurrent ? 'current' : 'pending';
  const status = set.done ? 'done' : undoneStatus;
  return (
    <View ref={rowRef} role="group" aria-label={label} style={[styles.row, styles[status]]}>
      <SetLabel
        editor={editor}
        setId={set.id}
        setNumber={setNumber}
        setName={setName}
        type={set.type}
        rpe={set.rpe}
        isAmrap={set.target?.isAmrap ?? false}
        lastTimeText={lastTimeSet && formatSet(lastTimeSet, exercise.trackingType, unit)}
        recordMark={recordMark}
      />
      {fields.map((field) => (
        <SetFieldStepper
          key={field}
          editor={editor}
          setId={set.id}
          field={field}
          valueText={formatFieldValue(set, field, units)}
          isNarrow={fields[1] !== 'reps'}
          isFocused={field === focusedField}
        />
      ))}
      <SetCheckbox
        label={`${label} done`}
        status={status}
        onPress={() => changeSetDone(editor, set.id, !set.done)}
      />
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 2,
    padding: SET_ROW_PADDING,
    borderWidth: 1,
    borderRadius: radii.md + 2,
  },
  pending: { borderColor: colors.card },
  current: { borderColor: colors.accent, backgroundColor: colors.raised },
  done: { borderColor: colors.successTint, backgroundColor: colors.successTint },
}));
