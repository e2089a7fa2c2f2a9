import type { Unit } from '@rackmates/core/models/primitives';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../../stores/account/authStore';
import {
  updateExercisePreference,
  updateWeightSetting,
  useExercise,
  useExercisePreference,
  useWeightSetting,
} from '../../../stores/exercises/exercisesStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { Button, FormSection, Sheet, Text } from '../../ui';
import { OptionGrid } from '../OptionGrid';
import { RestTimeStepper } from '../RestTimeStepper';

const WEIGHT_STEPS: Record<Unit, readonly number[]> = {
  kg: [0.5, 1, 1.25, 2, 2.5, 4, 5, 10],
  lb: [1, 1.25, 2.5, 5, 7.5, 10, 15, 20],
};

interface ExerciseSettingsSheetProps {
  editor: WorkoutEditor;
  exerciseId: string;
}

/** The default rest time is stored as `null`, so that it follows later changes in Settings. */
export function ExerciseSettingsSheet({
  editor,
  exerciseId,
}: ExerciseSettingsSheetProps): ReactElement {
  const { name } = useExercise(exerciseId);
  const { unit, restDefaultSec } = useCurrentUser();
  const preference = useExercisePreference(exerciseId);
  const restSec = preference.restSec ?? restDefaultSec;
  const weightStep = useWeightSetting(exerciseId, 'weightStep');
  const stepOptions = WEIGHT_STEPS[unit].map((value) => ({ value, label: `${value} ${unit}` }));

  function changeRestTime(nextSec: number): void {
    updateExercisePreference(exerciseId, { restSec: nextSec === restDefaultSec ? null : nextSec });
  }

  return (
    <Sheet title={name} onClose={() => closeSheet(editor)}>
      <Text variant="caption" color="textSecondary">
        These apply whenever you do this exercise.
      </Text>
      <FormSection title={preference.restSec === null ? 'Rest time · your default' : 'Rest time'}>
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
