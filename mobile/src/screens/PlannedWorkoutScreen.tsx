import type { ReactElement } from 'react';
import { MissingPlannedWorkout } from '../components/planned-workouts/MissingPlannedWorkout';
import { PlannedWorkoutDetail } from '../components/planned-workouts/PlannedWorkoutDetail';
import { useNextOccurrences } from '../components/planned-workouts/useNextOccurrences';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { usePlannedWorkouts } from '../stores/planned-workouts/plannedWorkoutsStore';

export function PlannedWorkoutScreen({ params }: ScreenProps<'PlannedWorkout'>): ReactElement {
  const { occurrences, now } = useNextOccurrences(usePlannedWorkouts());
  const occurrence = occurrences.find(
    ({ plannedWorkout }) => plannedWorkout.id === params.plannedWorkoutId,
  );
  if (!occurrence) return <MissingPlannedWorkout />;
  const otherOccurrences = occurrences.filter(
    (other) =>
      other !== occurrence && other.plannedWorkout.threadId === occurrence.plannedWorkout.threadId,
  );
  return (
    <PlannedWorkoutDetail occurrence={occurrence} otherOccurrences={otherOccurrences} now={now} />
  );
}
