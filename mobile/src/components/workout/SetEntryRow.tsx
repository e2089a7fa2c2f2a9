import type { Exercise } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { SetEntry } from '@rackmates/core/models/workouts';
import { getInputUnits } from '@rackmates/core/rules/editing/setInput';
import { getSetFields, type SetField } from '@rackmates/core/rules/tracking';
import { memo, use } from 'react';
import { View } from 'react-native';
import { changeSetDone } from '../../actions/workout/setActions';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { defineStyles, radii, sizes } from '../../theme';
import { formatFieldValue } from '../../utils/setFields';
import { SetCheckbox, type SetStatus } from './SetCheckbox';
import { SetFieldStepper } from './SetFieldStepper';
import { SetLabel } from './SetLabel';
import { SetTableLayoutContext } from './setTableLayout';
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
  lastTimeText: string | undefined;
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
  lastTimeText,
  isCurrent,
  recordMark,
  focusedField,
}: SetEntryRowProps) {
  const styles = useStyles();
  const { columnStyles } = use(SetTableLayoutContext);
  const rowRef = useScrollTargetRef(set.id);
  const units = getInputUnits(exercise.trackingType, unit);
  const fields = getSetFields(exercise.trackingType, set);
  const label = `${exercise.name} ${setName}`;
  const undoneStatus: SetStatus = isCurrent ? 'current' : 'pending';
  const status = set.done ? 'done' : undoneStatus;
  return (
    <View
      ref={rowRef}
      role="group"
      aria-label={label}
      style={[columnStyles.row, styles.row, styles[status]]}
    >
      <SetLabel
        editor={editor}
        setId={set.id}
        setNumber={setNumber}
        setName={setName}
        type={set.type}
        rpe={set.rpe}
        isAmrap={set.target?.isAmrap ?? false}
        lastTimeText={lastTimeText}
        recordMark={recordMark}
      />
      {fields.map((field) => (
        <View
          key={field}
          style={[columnStyles[field], styles.field, isCurrent && styles.currentField]}
        >
          <SetFieldStepper
            editor={editor}
            setId={set.id}
            field={field}
            valueText={formatFieldValue(set, field, units)}
            isNarrow={fields[1] !== 'reps'}
            isFocused={field === focusedField}
          />
        </View>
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
  row: { marginBottom: 2, padding: 2, borderWidth: 1, borderRadius: radii.md + 2 },
  pending: { borderColor: colors.card },
  current: { borderColor: colors.accent, backgroundColor: colors.raised },
  done: { borderColor: colors.successTint, backgroundColor: colors.successTint },
  field: { flexDirection: 'row', minHeight: sizes.touchTarget, borderRadius: radii.sm },
  currentField: { backgroundColor: colors.card },
}));
