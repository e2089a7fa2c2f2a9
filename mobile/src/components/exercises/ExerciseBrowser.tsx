import type { CustomExercise } from '@rackmates/core/models/exercises';
import { useMemo, useReducer, type ReactElement } from 'react';
import { CustomExerciseSheet } from './CustomExerciseSheet';
import { ExerciseFilterBar } from './ExerciseFilterBar';
import { ExerciseList, type ExerciseListProps } from './ExerciseList';
import type { ExerciseFilter } from './pickerRows';

const EMPTY_FILTER: ExerciseFilter = { query: '', muscleGroup: null, barType: null };

type FilterChanges = Partial<ExerciseFilter>;
export type EditedExercise = CustomExercise | 'new' | null;

interface ExerciseBrowserProps extends Omit<ExerciseListProps, 'filter'> {
  initialQuery: string;
  editedExercise: EditedExercise;
  onEditExercise: (exercise: EditedExercise) => void;
  onExerciseCreated: ((exercise: CustomExercise) => void) | undefined;
}

const mergeFilterChanges = (earlier: FilterChanges, later: FilterChanges): FilterChanges => ({
  ...earlier,
  ...later,
});

/** The search, its results and the sheet of a custom exercise: all that a keystroke re-renders. */
export function ExerciseBrowser({
  initialQuery,
  editedExercise,
  onExerciseCreated,
  ...listProps
}: ExerciseBrowserProps): ReactElement {
  const [filterChanges, changeFilter] = useReducer(mergeFilterChanges, {});
  const filter = useMemo(
    () => ({ ...EMPTY_FILTER, query: initialQuery, ...filterChanges }),
    [initialQuery, filterChanges],
  );
  return (
    <>
      <ExerciseFilterBar filter={filter} onChange={changeFilter} />
      <ExerciseList filter={filter} {...listProps} />
      {editedExercise && (
        <CustomExerciseSheet
          exercise={editedExercise === 'new' ? undefined : editedExercise}
          filter={filter}
          onClose={() => listProps.onEditExercise(null)}
          onCreated={(exercise) => {
            changeFilter({ ...EMPTY_FILTER, query: exercise.name });
            onExerciseCreated?.(exercise);
          }}
        />
      )}
    </>
  );
}
