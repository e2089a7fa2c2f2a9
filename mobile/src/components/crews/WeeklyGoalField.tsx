import type { NewCrew } from '@rackmates/core/models/crews';
import { MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from '@rackmates/core/models/limits';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { formatCount } from '../../utils/format';
import { Card, Stepper, Text } from '../ui';

export function WeeklyGoalField({ control }: { control: Control<NewCrew> }): ReactElement {
  const { value, onChange } = useController({ control, name: 'weeklyGoal' }).field;
  return (
    <Card>
      <Text role="heading" variant="overline" color="accent">
        Weekly goal
      </Text>
      <Stepper
        label="weekly goal"
        valueText={formatCount(value, 'workout')}
        onStep={(direction) =>
          onChange(Math.min(MAX_WEEKLY_GOAL, Math.max(MIN_WEEKLY_GOAL, value + direction)))
        }
      />
      <Text variant="caption" color="textSecondary">
        Each member aims for this many, Monday to Sunday. Hit it to earn a drop. When everyone does,
        the streak grows.
      </Text>
    </Card>
  );
}
