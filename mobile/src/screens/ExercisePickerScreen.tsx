import type { CustomExercise } from '@rackmates/core/models/exercises';
import { memo, useCallback, useMemo, useReducer, useState, type ReactElement } from 'react';
import { CustomExerciseSheet } from '../components/exercises/CustomExerciseSheet';
import { ExerciseFilterBar } from '../components/exercises/ExerciseFilterBar';
import { ExerciseList } from '../components/exercises/ExerciseList';
import type { ExerciseFilter } from '../components/exercises/pickerRows';
import { useExerciseSelection } from '../components/exercises/useExerciseSelection';
import { Button, Notice, Screen, ScreenHeader } from '../components/ui';
import { formatCount } from '../utils/format';

const EMPTY_FILTER: ExerciseFilter = { query: '', muscleGroup: null, barType: null };

type FilterChanges = Partial<ExerciseFilter>;

const mergeFilterChanges = (earlier: FilterChanges, later: FilterChanges): FilterChanges => ({
  ...earlier,
  ...later,
});

const PickerHeader = memo(function PickerHeader({
  title,
  onCreateExercise,
}: {
  title: string;
  onCreateExercise: () => void;
}) {
  return (
    <ScreenHeader title={title} backButton="close">
      <Button
        label="New"
        aria-label="New exercise"
        icon="add"
        variant="tonal"
        size="pill"
        onPress={onCreateExercise}
      />
    </ScreenHeader>
  );
});

export function ExercisePickerScreen(): ReactElement {
  const { options, selectedIds, selectExercise, confirmSelection } = useExerciseSelection();
  const { title = 'Add exercises', initialQuery = '' } = options ?? { title: 'Exercises' };
  const [filterChanges, changeFilter] = useReducer(mergeFilterChanges, {});
  const filter = useMemo(
    () => ({ ...EMPTY_FILTER, query: initialQuery, ...filterChanges }),
    [initialQuery, filterChanges],
  );
  const [editedExercise, setEditedExercise] = useState<CustomExercise | 'new' | null>(null);
  const openNewExercise = useCallback(() => setEditedExercise('new'), []);
  const selectedCount = selectedIds?.length ?? 0;

  return (
    <Screen
      isScrollable={false}
      header={<PickerHeader title={title} onCreateExercise={openNewExercise} />}
      footer={
        selectedCount > 0 && (
          <>
            {selectedCount === options?.maxCount && (
              <Notice
                message={`There's only room for ${formatCount(selectedCount, 'more exercise')}.`}
              />
            )}
            <Button
              label={`Add ${formatCount(selectedCount, 'exercise')}`}
              onPress={confirmSelection}
            />
          </>
        )
      }
    >
      <ExerciseFilterBar filter={filter} onChange={changeFilter} />

      <ExerciseList
        filter={filter}
        replacedExerciseId={options?.replacedExerciseId}
        selectedIds={selectedIds}
        onPressExercise={selectExercise}
        onEditExercise={setEditedExercise}
        onCreateExercise={openNewExercise}
      />
      {editedExercise && (
        <CustomExerciseSheet
          exercise={editedExercise === 'new' ? undefined : editedExercise}
          filter={filter}
          onClose={() => setEditedExercise(null)}
          onCreated={(exercise) => {
            changeFilter({ ...EMPTY_FILTER, query: exercise.name });
            if (options) selectExercise(exercise);
          }}
        />
      )}
    </Screen>
  );
}
