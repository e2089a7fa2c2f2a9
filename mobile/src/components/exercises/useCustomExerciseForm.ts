import { zodResolver } from '@hookform/resolvers/zod';
import { listCatalogExercises } from '@rackmates/core/catalog/exercises';
import {
  customExerciseDraftSchema,
  muscleListSchema,
  type CustomExercise,
  type CustomExerciseDraft,
} from '@rackmates/core/models/exercises';
import { noteSchema } from '@rackmates/core/models/primitives';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import {
  createCustomExercise,
  listCustomExercises,
  updateCustomExercise,
} from '../../stores/exercises/exercisesStore';
import { convertActiveSets } from '../../stores/workout/exerciseTracking';

const formSchema = customExerciseDraftSchema.extend({
  primaryMuscles: muscleListSchema,
  secondaryMuscles: muscleListSchema,
  note: noteSchema,
});
export type CustomExerciseValues = z.infer<typeof formSchema>;

interface CustomExerciseFormOptions {
  /** `undefined` creates an exercise. */
  exercise: CustomExercise | undefined;
  defaultValues: CustomExerciseDraft;
  onSaved: (createdExercise?: CustomExercise) => void;
}

interface CustomExerciseForm {
  control: Control<CustomExerciseValues>;
  isDirty: boolean;
  submitForm: () => Promise<void>;
}

/** Two exercises with one name would divide its history, with no way to tell them apart. */
function isNameTaken(name: string, exercise: CustomExercise | undefined): boolean {
  const hasName = (other: { name: string }): boolean =>
    other.name.toLowerCase() === name.toLowerCase();
  return (
    !(exercise && hasName(exercise)) &&
    [...listCustomExercises(), ...listCatalogExercises()].some(hasName)
  );
}

export function useCustomExerciseForm({
  exercise,
  defaultValues,
  onSaved,
}: CustomExerciseFormOptions): CustomExerciseForm {
  const { control, formState, handleSubmit, setError } = useForm<CustomExerciseValues>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...defaultValues,
      primaryMuscles: exercise?.primaryMuscles ?? [],
      secondaryMuscles: exercise?.secondaryMuscles ?? [],
      note: exercise?.note ?? '',
    },
  });
  const submitForm = handleSubmit(({ primaryMuscles, secondaryMuscles, note, ...values }) => {
    // `null` equals an absent value, so a field that stays empty is no edit in the merge.
    const draft = {
      ...values,
      primaryMuscles: primaryMuscles.length > 0 ? primaryMuscles : null,
      secondaryMuscles: secondaryMuscles.length > 0 ? secondaryMuscles : null,
      note: note.trim() || null,
    };
    if (isNameTaken(draft.name, exercise)) {
      return setError(
        'name',
        { type: 'server', message: "There's already an exercise with this name." },
        { shouldFocus: true },
      );
    }
    if (!exercise) return onSaved(createCustomExercise(draft));
    updateCustomExercise(exercise.id, draft);
    if (draft.trackingType !== exercise.trackingType) convertActiveSets({ ...exercise, ...draft });
    onSaved();
  });
  return { control, isDirty: formState.isDirty, submitForm };
}
