import { setTypeSchema } from '@rackmates/core/models/workouts';
import type { SetChanges } from '@rackmates/core/rules/editing/sets';
import { buildValueChanges } from '@rackmates/core/rules/prefill';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { changeSet, deleteSetWithUndo } from '../../../actions/workout/setActions';
import { useUnit } from '../../../stores/account/authStore';
import { useExercise } from '../../../stores/exercises/exercisesStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import type { SetItem } from '../../../stores/workout/editorListItems';
import { formatSet } from '../../../utils/format';
import { formatSetName } from '../../../utils/workoutText';
import { ActionSheet, FormSection } from '../../ui';
import { OptionGrid } from '../OptionGrid';
import { RpeOptions } from '../RpeOptions';
import { SET_TYPES } from '../setTypes';
import { useLastTimeSet } from '../useLastTimeSet';

const TYPE_OPTIONS = setTypeSchema.options.map((value) => ({
  value,
  label: SET_TYPES[value].label,
}));

interface SetMenuSheetProps {
  editor: WorkoutEditor;
  item: SetItem;
}

export function SetMenuSheet({ editor, item }: SetMenuSheetProps): ReactElement | null {
  const set = useStore(editor, ({ workout }) => findSet(workout, item.setId)?.set);
  const exercise = useExercise(item.exerciseId);
  const lastTimeSet = useLastTimeSet(editor, item);
  const unit = useUnit();
  if (!set) return null;

  function applyChoice(changes: SetChanges): void {
    closeSheet(editor);
    changeSet(editor, item.setId, changes);
  }

  return (
    <ActionSheet
      title={`${exercise.name}, ${formatSetName(item)}`}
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
