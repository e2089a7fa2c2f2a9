import { MAX_REST_SEC } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
import type { TextVariant } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { formatRestTime } from '../../utils/workoutText';
import { Stepper } from '../ui';

const REST_STEP_SEC = 15;

interface RestTimeStepperProps {
  restSec: number;
  valueVariant?: TextVariant;
  onChange: (restSec: number) => void;
}

export function RestTimeStepper({
  restSec,
  valueVariant,
  onChange,
}: RestTimeStepperProps): ReactElement {
  return (
    <Stepper
      label="rest time"
      valueText={formatRestTime(restSec)}
      valueVariant={valueVariant}
      onStep={(direction) =>
        onChange(clampValue(restSec + direction * REST_STEP_SEC, 0, MAX_REST_SEC))
      }
    />
  );
}
