import type { NewCrew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card, Text } from '../ui';
import { WeeklyGoalStepper } from './WeeklyGoalStepper';

export function WeeklyGoalField({ control }: { control: Control<NewCrew> }): ReactElement {
  const { value, onChange } = useController({ control, name: 'weeklyGoal' }).field;
  return (
    <Card>
      <Text role="heading" variant="overline" color="accent">
        Weekly goal
      </Text>
      <WeeklyGoalStepper value={value} onChange={onChange} />
      <Text variant="caption" color="textSecondary">
        Each member aims for this many, Monday to Sunday. Hit it to earn a drop. When everyone does,
        the streak grows.
      </Text>
    </Card>
  );
}
