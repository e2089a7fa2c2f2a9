import type { Exercise } from '@rackmates/core/models/exercises';
import { useCallback, useEffect, useState } from 'react';
import {
  closeExercisePickerRequest,
  useExercisePickerStore,
  type ExercisePickerOptions,
} from '../../actions/exercises/pickExercises';
import { useIsPreloaded } from '../../hooks/ui/useIsPreloaded';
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

const DEFAULT_OPTIONS: ExercisePickerOptions = {};

function submitExercises(exercises: Exercise[]): void {
  const { request } = useExercisePickerStore.getState();
  goBack();
  request?.resolveSelection(exercises);
}

export function useExerciseSelection(): ExerciseSelection {
  const request = useExercisePickerStore((state) => state.request);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  // Ahead of its request, the picker renders as it does for the usual one.
  const options = useIsPreloaded() ? DEFAULT_OPTIONS : request;
  const isMultiple = options !== null && options.maxCount !== 1;
  useEffect(() => closeExercisePickerRequest, []);

  // Stable, so that the rows of a preloaded picker do not render again when it opens.
  const selectExercise = useCallback((exercise: Exercise) => {
    const { request: latestRequest } = useExercisePickerStore.getState();
    if (!latestRequest) return openScreen('ExerciseDetail', { exerciseId: exercise.id });
    if (latestRequest.maxCount === 1) return submitExercises([exercise]);
    setSelectedIds((exerciseIds) =>
      exerciseIds.includes(exercise.id)
        ? exerciseIds.filter((exerciseId) => exerciseId !== exercise.id)
        : [...exerciseIds, exercise.id].slice(0, latestRequest.maxCount),
    );
  }, []);

  return {
    options,
    selectedIds: isMultiple ? selectedIds : undefined,
    selectExercise,
    confirmSelection: () => submitExercises(selectedIds.map(getExercise)),
  };
}
