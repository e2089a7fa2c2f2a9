import { getPlannedWorkoutName } from '@rackmates/core/rules/plannedWorkouts/announcements';
import { getGroupId, type Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import type { ReactElement } from 'react';
import { startPlannedWorkout } from '../../actions/planned-workouts/startPlannedWorkout';
import { getActiveWorkout } from '../../stores/workout/activeWorkout';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { Button } from '../ui';

interface StartButtonProps {
  occurrence: Occurrence;
  size: 'large' | 'pill';
}

export function StartButton({ occurrence, size }: StartButtonProps): ReactElement {
  const groupId = getGroupId(occurrence);
  const hasStarted = useWorkoutsStore(() => getActiveWorkout()?.joinedWorkoutId === groupId);
  const label = hasStarted ? 'Resume' : 'Start';
  return (
    <Button
      label={label}
      aria-label={`${label} ${getPlannedWorkoutName(occurrence.plannedWorkout)} together`}
      variant={hasStarted ? 'tonal' : 'primary'}
      size={size}
      onPress={() => startPlannedWorkout(occurrence)}
    />
  );
}
