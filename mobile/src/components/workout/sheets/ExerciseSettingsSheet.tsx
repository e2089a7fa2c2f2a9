import { MAX_REST_SEC } from '@rackmates/core/models/limits';
import type { Unit } from '@rackmates/core/models/primitives';
import { DEFAULT_WEIGHT_STEPS, getFieldStep } from '@rackmates/core/rules/editing/setInput';
import { convertToKg } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../../stores/authStore';
import {
  updateExercisePreference,
  useExercise,
  useExercisePreference,
} from '../../../stores/exercisesStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workoutEditor/editor';
import { formatTimer } from '../../../utils/format';
import { Button, Sheet, Stepper, Text, type StepDirection } from '../../ui';
import { OptionGrid } from '../OptionGrid';
import { SheetSection } from './SheetSection';

const REST_STEP_SEC = 15;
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

  function stepRestTime(direction: StepDirection): void {
    const nextSec = Math.min(MAX_REST_SEC, Math.max(0, restSec + direction * REST_STEP_SEC));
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
      <SheetSection title={preference.restSec === null ? 'Rest time · your default' : 'Rest time'}>
        <Stepper
          label="rest time"
          valueText={restSec === 0 ? 'No timer' : formatTimer(restSec)}
          onStep={stepRestTime}
        />
      </SheetSection>
      <SheetSection title="Weight step">
        <OptionGrid
          label="Weight step"
          options={stepOptions}
          columnCount={stepOptions.length / 2}
          value={getFieldStep('weightKg', unit, preference.weightStepKg)}
          onChange={selectWeightStep}
        />
      </SheetSection>
      <Button label="Done" onPress={() => closeSheet(editor)} />
    </Sheet>
  );
}
