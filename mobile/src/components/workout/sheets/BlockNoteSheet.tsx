import { zodResolver } from '@hookform/resolvers/zod';
import { workoutBlockSchema, type WorkoutBlock } from '@rackmates/core/models/workouts';
import { updateBlocks } from '@rackmates/core/rules/editing/blocks';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { applyEdit } from '../../../actions/workout/applyEdit';
import { getExercise } from '../../../stores/exercises/exercisesStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { FormTextField } from '../../ui';
import { FormSheet, NOTE_FIELD_PROPS } from './FormSheet';

const formSchema = workoutBlockSchema.pick({ note: true });

interface BlockNoteSheetProps {
  editor: WorkoutEditor;
  block: WorkoutBlock;
}

export function BlockNoteSheet({ editor, block }: BlockNoteSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { note: block.note } });
  return (
    <FormSheet
      title={getExercise(block.exerciseId).name}
      form={form}
      onSubmit={({ note }) => {
        applyEdit(editor, (workout, { now }) =>
          updateBlocks(workout, [block.id], { note: note.trim() }, now),
        );
        closeSheet(editor);
      }}
    >
      <FormTextField control={form.control} name="note" autoFocus {...NOTE_FIELD_PROPS} />
    </FormSheet>
  );
}
