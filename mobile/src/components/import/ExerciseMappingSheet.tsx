import type { HistoryExercise } from '@rackmates/core/import/history/exercises';
import type { ReactElement } from 'react';
import { pickExercises } from '../../actions/exercises/pickExercises';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { remapExercise } from '../../stores/import/importFlowStore';
import { describeExercise } from '../exercises/exerciseLabels';
import { ActionSheet } from '../ui';

interface ExerciseMappingSheetProps {
  exercise: HistoryExercise;
  mappedId: string | null;
  onClose: () => void;
}

export function ExerciseMappingSheet(props: ExerciseMappingSheetProps): ReactElement {
  const { exercise, mappedId, onClose } = props;
  const suggestedIds = new Set([exercise.exerciseId, mappedId].filter((id) => id !== null));
  const pickOtherExercise = async (): Promise<void> => {
    const [picked] = await pickExercises({ title: exercise.draft.name, maxCount: 1 });
    if (picked) remapExercise(exercise, picked.id);
  };
  return (
    <ActionSheet
      title={`Import “${exercise.draft.name}” as`}
      onClose={onClose}
      actions={[
        ...[...suggestedIds].map(getExercise).map((suggestion) => ({
          title: suggestion.name,
          subtitle: describeExercise(suggestion),
          icon: 'fitness-center' as const,
          isSelected: suggestion.id === mappedId,
          onPress: () => remapExercise(exercise, suggestion.id),
        })),
        {
          title: 'Custom exercise',
          subtitle: 'Keeps its name',
          icon: 'edit',
          isSelected: mappedId === null,
          onPress: () => remapExercise(exercise, null),
        },
        { title: 'Another exercise', icon: 'search', onPress: pickOtherExercise },
      ]}
    />
  );
}
