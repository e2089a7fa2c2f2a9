import { zodResolver } from '@hookform/resolvers/zod';
import { pinnedNoteSchema } from '@rackmates/core/models/exercises';
import { MAX_PINNED_NOTE_LENGTH } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  getExercise,
  getExercisePreference,
  updateExercisePreference,
} from '../../stores/exercises/exercisesStore';
import { FormTextField } from '../ui';
import { FormSheet } from '../workout/sheets/FormSheet';

const formSchema = z.object({ note: pinnedNoteSchema });

interface PinnedNoteSheetProps {
  exerciseId: string;
  onClose: () => void;
}

export function PinnedNoteSheet({ exerciseId, onClose }: PinnedNoteSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: getExercisePreference(exerciseId).pinnedNote ?? '' },
  });
  const { isDirty } = form.formState;
  return (
    <FormSheet
      title={getExercise(exerciseId).name}
      form={form}
      onSubmit={({ note }) => {
        // An untouched form must not undo an edit that another device made meanwhile.
        if (isDirty) updateExercisePreference(exerciseId, { pinnedNote: note || null });
        onClose();
      }}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="Pinned note"
        hint="Shown in every workout. Only you can see it."
        invalidMessage={`Use up to ${MAX_PINNED_NOTE_LENGTH} characters.`}
        characterLimit={MAX_PINNED_NOTE_LENGTH}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
