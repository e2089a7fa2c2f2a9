import type { Unit } from '@rackmates/core/models/primitives';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import { updateItems } from '@rackmates/core/rules/splitEditing';
import type { ReactElement } from 'react';
import { updateSplit } from '../../../actions/splits/splitActions';
import { useCurrentUser } from '../../../stores/account/authStore';
import {
  updateExercisePreference,
  updateWeightSetting,
  useExercise,
  useExercisePreference,
  useWeightSetting,
} from '../../../stores/exercises/exercisesStore';
import { usePlannedItem } from '../../../stores/splits/splitsStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { joinParts } from '../../../utils/planText';
import { Button, FormSection, Sheet, Text } from '../../ui';
import { OptionGrid } from '../OptionGrid';
import { RestTimeStepper } from '../RestTimeStepper';

const WEIGHT_STEPS: Record<Unit, readonly number[]> = {
  kg: [0.5, 1, 1.25, 2, 2.5, 4, 5, 10],
  lb: [1, 1.25, 2.5, 5, 7.5, 10, 15, 20],
};

interface ExerciseSettingsSheetProps {
  editor: WorkoutEditor;
  block: WorkoutBlock;
}

/** The default rest time is stored as `null`, so that it follows later changes in Settings. */
export function ExerciseSettingsSheet({ editor, block }: ExerciseSettingsSheetProps): ReactElement {
  const { exerciseId } = block;
  const plannedItem = usePlannedItem(block);
  const plannedRestSec = plannedItem?.item.restSec ?? null;
  const { name } = useExercise(exerciseId);
  const { unit, restDefaultSec } = useCurrentUser();
  const preference = useExercisePreference(exerciseId);
  const restSec = plannedRestSec ?? preference.restSec ?? restDefaultSec;
  const weightStep = useWeightSetting(exerciseId, 'weightStep');
  const stepOptions = WEIGHT_STEPS[unit].map((value) => ({ value, label: `${value} ${unit}` }));

  function changeRestTime(nextSec: number): void {
    if (plannedItem && plannedRestSec !== null) {
      return updateSplit(plannedItem.split.id, ({ days }) => ({
        days: updateItems(days, [plannedItem.item.id], (item) => ({ ...item, restSec: nextSec })),
      }));
    }
    updateExercisePreference(exerciseId, { restSec: nextSec === restDefaultSec ? null : nextSec });
  }

  return (
    <Sheet title={name} onClose={() => closeSheet(editor)}>
      <Text variant="caption" color="textSecondary">
        These apply whenever you do this exercise.
      </Text>
      <FormSection
        title={joinParts(
          'Rest time',
          plannedRestSec === null ? preference.restSec === null && 'your default' : 'in this split',
        )}
      >
        <RestTimeStepper restSec={restSec} onChange={changeRestTime} />
      </FormSection>
      <FormSection title="Weight step">
        <OptionGrid
          label="Weight step"
          options={stepOptions}
          columnCount={stepOptions.length / 2}
          value={weightStep}
          onChange={(step) => updateWeightSetting(exerciseId, 'weightStep', step)}
        />
      </FormSection>
      <Button label="Done" onPress={() => closeSheet(editor)} />
    </Sheet>
  );
}
