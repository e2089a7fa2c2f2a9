import { MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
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
        onChange(Math.min(MAX_WEEKLY_GOAL, Math.max(MIN_WEEKLY_GOAL, value + direction)))
      }
    />
  );
}
