import type { CustomExercise } from '@rackmates/core/models/exercises';
import { useCallback, useState, type ReactElement } from 'react';
import { CustomExerciseSheet } from '../components/exercises/CustomExerciseSheet';
import { ExerciseFilterBar } from '../components/exercises/ExerciseFilterBar';
import { ExerciseList } from '../components/exercises/ExerciseList';
import type { ExerciseFilter } from '../components/exercises/pickerRows';
import { useExerciseSelection } from '../components/exercises/useExerciseSelection';
import { Button, Notice, Screen, ScreenHeader } from '../components/ui';
import { formatCount } from '../utils/format';

const EMPTY_FILTER: ExerciseFilter = { query: '', muscleGroup: null, barType: null };

export function ExercisePickerScreen(): ReactElement {
  const { options, selectedIds, selectExercise, confirmSelection } = useExerciseSelection();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, query: options?.initialQuery ?? '' });
  const [editedExercise, setEditedExercise] = useState<CustomExercise | 'new' | null>(null);
  const openNewExercise = useCallback(() => setEditedExercise('new'), []);
  const selectedCount = selectedIds?.length ?? 0;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={options ? (options.title ?? 'Add exercises') : 'Exercises'}
          backButton="close"
        >
          <Button
            label="New"
            aria-label="New exercise"
            icon="add"
            variant="tonal"
            size="pill"
            onPress={openNewExercise}
          />
        </ScreenHeader>
      }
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
      <ExerciseFilterBar filter={filter} onChange={setFilter} />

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
            setFilter({ ...EMPTY_FILTER, query: exercise.name });
            if (options) selectExercise(exercise);
          }}
        />
      )}
    </Screen>
  );
}
