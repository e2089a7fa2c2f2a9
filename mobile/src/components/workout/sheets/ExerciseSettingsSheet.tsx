import type { Unit } from '@rackmates/core/models/primitives';
import { DEFAULT_WEIGHT_STEPS, getFieldStep } from '@rackmates/core/rules/editing/setInput';
import { convertToKg } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../../stores/account/authStore';
import {
  updateExercisePreference,
  useExercise,
  useExercisePreference,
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

/** A default is stored as `null`, so that it follows later changes in Settings. */
export function ExerciseSettingsSheet({
  editor,
  exerciseId,
}: ExerciseSettingsSheetProps): ReactElement {
  const { name } = useExercise(exerciseId);
  const { unit, restDefaultSec } = useCurrentUser();
  const preference = useExercisePreference(exerciseId);
  const restSec = preference.restSec ?? restDefaultSec;
  const stepOptions = WEIGHT_STEPS[unit].map((value) => ({ value, label: `${value} ${unit}` }));

  function changeRestTime(nextSec: number): void {
    updateExercisePreference(exerciseId, { restSec: nextSec === restDefaultSec ? null : nextSec });
  }

  function selectWeightStep(step: number): void {
    const weightStepKg = step === DEFAULT_WEIGHT_STEPS[unit] ? null : convertToKg(step, unit);
    updateExercisePreference(exerciseId, { weightStepKg });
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
          value={getFieldStep('weightKg', unit, preference.weightStepKg)}
          onChange={selectWeightStep}
        />
      </FormSection>
      <Button label="Done" onPress={() => closeSheet(editor)} />
    </Sheet>
  );
}
