import type { Exercise } from '@rackmates/core/models/exercises';
import { create } from 'zustand';
import { openScreen } from '../../navigation/routes/navigation';

export interface ExercisePickerOptions {
  title?: string;
  /** The size limit of the selection. With 1, a single tap picks and closes. */
  maxCount?: number;
  initialQuery?: string;
  /** Lists the alternatives to this exercise first. */
  replacedExerciseId?: string;
}

interface ExercisePickerRequest extends ExercisePickerOptions {
  resolveSelection: (exercises: Exercise[]) => void;
}

export const useExercisePickerStore = create<{ request: ExercisePickerRequest | null }>(() => ({
  request: null,
}));

/** Settles the open request with an empty selection, unless it is settled already. */
export function closeExercisePickerRequest(): void {
  useExercisePickerStore.getState().request?.resolveSelection([]);
  useExercisePickerStore.setState({ request: null });
}

/** Opens the picker. Resolves the exercises in the order of selection, or none on cancel. */
export function pickExercises(options: ExercisePickerOptions = {}): Promise<Exercise[]> {
  closeExercisePickerRequest();
  return new Promise((resolveSelection) => {
    useExercisePickerStore.setState({ request: { ...options, resolveSelection } });
    openScreen('ExercisePicker');
  });
}
