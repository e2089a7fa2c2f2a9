import { getInputUnits } from '@rackmates/core/rules/editing/setInput';
import { getSetFields, type SetField } from '@rackmates/core/rules/tracking';
import { findBlock } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import type { WorkoutEditor } from '../../stores/workout/editor';
import type { SetItem } from '../../stores/workout/editorListItems';
import { defineStyles, radii, sizes } from '../../theme';
import { formatFieldValue } from '../../utils/setFields';
import { formatSetName } from '../../utils/workoutText';
import { SetCheckbox } from './SetCheckbox';
import { SetFieldStepper } from './SetFieldStepper';
import { SetLabel } from './SetLabel';
import { columnStyles } from './setTableLayout';

interface SetEntryRowProps {
  editor: WorkoutEditor;
  item: SetItem;
}

export function SetEntryRow({ editor, item }: SetEntryRowProps): ReactElement | null {
  const styles = useStyles();
  const { blockId, setId } = item;
  const set = useStore(editor, ({ workout }) =>
    findBlock(workout, blockId)?.sets.find(({ id }) => id === setId),
  );
  const exercise = useExercise(item.exerciseId);
  const units = getInputUnits(exercise.trackingType, useUnit());
  if (!set) return null;

  const label = `${exercise.name} ${formatSetName(item)}`;
  const renderField = (field: SetField): ReactElement => (
    <View key={field} style={[columnStyles[field], styles.field, !set.done && styles.pendingField]}>
      <SetFieldStepper
        editor={editor}
        setId={setId}
        field={field}
        valueText={formatFieldValue(set, field, units)}
      />
    </View>
  );
  return (
    <View
      role="group"
      aria-label={label}
      style={[columnStyles.row, styles.row, set.done && styles.doneRow]}
    >
      <SetLabel
        editor={editor}
        item={item}
        trackingType={exercise.trackingType}
        type={set.type}
        rpe={set.rpe}
      />
      {getSetFields(exercise.trackingType, set).map(renderField)}
      <SetCheckbox
        key={setId}
        editor={editor}
        setId={setId}
        label={`${label} done`}
        isDone={set.done}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { marginVertical: 1, paddingVertical: 2, borderRadius: radii.md },
  doneRow: { backgroundColor: colors.successTint },
  field: { flexDirection: 'row', minHeight: sizes.touchTarget },
  pendingField: { borderRadius: radii.sm, backgroundColor: colors.raised },
}));
