import { zodResolver } from '@hookform/resolvers/zod';
import { listCatalogExercises } from '@rackmates/core/catalog/exercises';
import {
  customExerciseSchema,
  type CustomExercise,
  type CustomExerciseDraft,
} from '@rackmates/core/models/exercises';
import { useForm, type Control } from 'react-hook-form';
import {
  createCustomExercise,
  listCustomExercises,
  updateCustomExercise,
} from '../../stores/exercises/exercisesStore';
import { convertActiveSets } from '../../stores/workout/exerciseTracking';

const draftSchema = customExerciseSchema.pick({
  name: true,
  barType: true,
  trackingType: true,
  muscleGroup: true,
});

interface CustomExerciseFormOptions {
  /** `undefined` creates an exercise. */
  exercise: CustomExercise | undefined;
  defaultValues: CustomExerciseDraft;
  onSaved: (createdExercise?: CustomExercise) => void;
}

interface CustomExerciseForm {
  control: Control<CustomExerciseDraft>;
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
  const { control, formState, handleSubmit, setError } = useForm<CustomExerciseDraft>({
    resolver: zodResolver(draftSchema),
    defaultValues,
  });
  const submitForm = handleSubmit((draft) => {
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
