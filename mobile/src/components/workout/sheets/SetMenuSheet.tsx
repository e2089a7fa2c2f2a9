import { setTypeSchema } from '@rackmates/core/models/workouts';
import type { SetChanges } from '@rackmates/core/rules/editing/sets';
import { buildValueChanges, findLastTimeSet } from '@rackmates/core/rules/prefill';
import { getSetPosition, type SetLocation } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement } from 'react';
import { changeSet, deleteSetWithUndo } from '../../../actions/workout/setActions';
import { useUnit } from '../../../stores/account/authStore';
import { useExercise } from '../../../stores/exercises/exercisesStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { getLastTimeSets } from '../../../stores/workout/workoutPrefill';
import { formatSet } from '../../../utils/format';
import { formatSetName } from '../../../utils/workoutText';
import { ActionSheet, FormSection } from '../../ui';
import { OptionGrid } from '../OptionGrid';
import { RpeOptions } from '../RpeOptions';
import { SET_TYPES } from '../setTypes';

const TYPE_OPTIONS = setTypeSchema.options.map((value) => ({
  value,
  label: SET_TYPES[value].label,
}));

interface SetMenuSheetProps extends SetLocation {
  editor: WorkoutEditor;
}

export function SetMenuSheet({ editor, block, set }: SetMenuSheetProps): ReactElement {
  const exercise = useExercise(block.exerciseId);
  const unit = useUnit();
  const position = getSetPosition({ block, set });
  const { workout } = editor.getState();
  const lastTimeSets = getLastTimeSets(workout, exercise.id, workout.blocks.indexOf(block));
  const lastTimeSet = editor.isActive ? findLastTimeSet(lastTimeSets, position) : undefined;

  function applyChoice(changes: SetChanges): void {
    closeSheet(editor);
    changeSet(editor, set.id, changes);
  }

  return (
    <ActionSheet
      title={`${exercise.name}, ${formatSetName(position)}`}
      onClose={() => closeSheet(editor)}
      actions={[
        lastTimeSet !== undefined && {
          title: "Use last time's numbers",
          icon: 'history',
          value: formatSet(lastTimeSet, exercise.trackingType, unit),
          onPress: () => applyChoice(buildValueChanges(lastTimeSet)),
        },
        {
          title: 'Delete set',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteSetWithUndo(editor, set.id),
        },
      ]}
    >
      <FormSection title="Type">
        <OptionGrid
          label="Set type"
          options={TYPE_OPTIONS}
          columnCount={TYPE_OPTIONS.length}
          value={set.type}
          onChange={(type) => applyChoice({ type })}
        />
      </FormSection>
      <FormSection title="Effort (RPE)">
        <RpeOptions value={set.rpe} onChange={(rpe) => applyChoice({ rpe })} />
      </FormSection>
    </ActionSheet>
  );
}
