import type { Goal } from '@rackmates/core/models/goals';
import type { ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import { formatGoalTarget } from '../../utils/goalText';
import { Text } from '../ui';

export function GoalTitle({ goal }: { goal: Goal }): ReactElement {
  const { name } = useExercise(goal.exerciseId ?? '');
  const target = formatGoalTarget(goal, useUnit()).replace(/(\d) /g, '$1\u00A0');
  return (
    <Text variant="heading">
      {goal.type === 'bodyweight' ? 'Weigh' : name} {target}
    </Text>
  );
}
