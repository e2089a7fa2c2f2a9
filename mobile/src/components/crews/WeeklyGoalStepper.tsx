import { MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
import { clampValue } from '../../utils/clampValue';
import { formatCount } from '../../utils/format';
import { Stepper } from '../ui';

interface WeeklyGoalStepperProps {
  value: number;
  onChange: (weeklyGoal: number) => void;
}

export function WeeklyGoalStepper({ value, onChange }: WeeklyGoalStepperProps): ReactElement {
  return (
    <Stepper
      label="weekly goal"
      valueText={formatCount(value, 'workout')}
      onStep={(direction) =>
        onChange(clampValue(value + direction, MIN_WEEKLY_GOAL, MAX_WEEKLY_GOAL))
      }
    />
  );
}
