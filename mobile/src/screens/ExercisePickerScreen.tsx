import { memo, useCallback, useState, type ReactElement } from 'react';
import { ExerciseBrowser, type EditedExercise } from '../components/exercises/ExerciseBrowser';
import { useExerciseSelection } from '../components/exercises/useExerciseSelection';
import { Button, Notice, Screen, ScreenHeader } from '../components/ui';
import { formatCount } from '../utils/format';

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
  const [editedExercise, setEditedExercise] = useState<EditedExercise>(null);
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
      <ExerciseBrowser
        initialQuery={initialQuery}
        replacedExerciseId={options?.replacedExerciseId}
        selectedIds={selectedIds}
        editedExercise={editedExercise}
        onPressExercise={selectExercise}
        onCreateExercise={openNewExercise}
        onEditExercise={setEditedExercise}
        onExerciseCreated={options ? selectExercise : undefined}
      />
    </Screen>
  );
}
