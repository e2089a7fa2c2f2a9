import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH } from '@rackmates/core/models/limits';
import { workoutSchema } from '@rackmates/core/models/workouts';
import { applyChanges } from '@rackmates/core/rules/editing/entries';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { applyEdit } from '../../../actions/workout/applyEdit';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { FormTextField } from '../../ui';
import { FormSheet, NOTE_FIELD_PROPS } from './FormSheet';

const formSchema = workoutSchema.pick({ name: true, note: true });

export function WorkoutDetailsSheet({ editor }: { editor: WorkoutEditor }): ReactElement {
  const { name, note } = editor.getState().workout;
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name, note } });
  return (
    <FormSheet
      title="Name and note"
      form={form}
      onSubmit={(values) => {
        const changes = { name: values.name, note: values.note.trim() };
        applyEdit(editor, (workout, { now }) => applyChanges(workout, changes, now));
        closeSheet(editor);
      }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Workout name"
        invalidMessage={`Enter a name of up to ${MAX_NAME_LENGTH} characters.`}
        selectTextOnFocus
      />
      <FormTextField control={form.control} name="note" {...NOTE_FIELD_PROPS} />
    </FormSheet>
  );
}
