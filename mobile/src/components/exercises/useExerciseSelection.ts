import type { Exercise } from '@rackmates/core/models/exercises';
import { useCallback, useEffect, useState } from 'react';
import {
  closeExercisePickerRequest,
  useExercisePickerStore,
  type ExercisePickerOptions,
} from '../../actions/exercises/pickExercises';
import { goBack, openScreen } from '../../navigation/routes/navigation';
import { getExercise } from '../../stores/exercises/exercisesStore';

interface ExerciseSelection {
  /** `null` when the picker was opened as the exercise library, without `pickExercises`. */
  options: ExercisePickerOptions | null;
  /** `undefined` unless several exercises can be selected. */
  selectedIds: readonly string[] | undefined;
  selectExercise: (exercise: Exercise) => void;
  confirmSelection: () => void;
}

export function useExerciseSelection(): ExerciseSelection {
  const request = useExercisePickerStore((state) => state.request);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const isMultiple = request !== null && request.maxCount !== 1;
  useEffect(() => closeExercisePickerRequest, []);

  const submitExercises = useCallback(
    (exercises: Exercise[]) => {
      goBack();
      request?.resolveSelection(exercises);
    },
    [request],
  );
  const selectExercise = useCallback(
    (exercise: Exercise) => {
      if (!request) return openScreen('ExerciseDetail', { exerciseId: exercise.id });
      if (!isMultiple) return submitExercises([exercise]);
      setSelectedIds((exerciseIds) =>
        exerciseIds.includes(exercise.id)
          ? exerciseIds.filter((exerciseId) => exerciseId !== exercise.id)
          : [...exerciseIds, exercise.id].slice(0, request.maxCount),
      );
    },
    [isMultiple, request, submitExercises],
  );

  return {
    options: request,
    selectedIds: isMultiple ? selectedIds : undefined,
    selectExercise,
    confirmSelection: () => submitExercises(selectedIds.map(getExercise)),
  };
}
