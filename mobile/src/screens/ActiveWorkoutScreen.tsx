import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { startWorkout } from '../actions/workout/workoutLifecycle';
import { Button, EmptyState, Screen, ScreenHeader } from '../components/ui';
import { ActiveWorkoutEditor } from '../components/workout/ActiveWorkoutEditor';
import { NextScreenPreloader } from '../components/workout/NextScreenPreloader';
import { getWorkout, useWorkoutsStore } from '../stores/workout/workoutsStore';

/**
 * Stays on one workout while it is active, even when one from another device has later activity. A
 * covered screen also keeps one that has ended, so that Finish does not wait for it to unmount.
 */
function useShownWorkoutId(): string | undefined {
  const isFocused = useIsFocused();
  const [shownId, setShownId] = useState(() => useWorkoutsStore.getState().activeWorkoutIds[0]);
  const workoutId = useWorkoutsStore(({ activeWorkoutIds }) =>
    shownId && (!isFocused || activeWorkoutIds.includes(shownId)) ? shownId : activeWorkoutIds[0],
  );
  if (workoutId !== shownId) setShownId(workoutId);
  return workoutId;
}

const WorkoutContent = memo(function WorkoutContent({ workoutId }: { workoutId: string }) {
  const workout = getWorkout(workoutId);
  return (
    workout && (
      <>
        <ActiveWorkoutEditor initialWorkout={workout} />
        <NextScreenPreloader workoutId={workoutId} />
      </>
    )
  );
});

export function ActiveWorkoutScreen(): ReactElement {
  const workoutId = useShownWorkoutId();
  if (workoutId) return <WorkoutContent key={workoutId} workoutId={workoutId} />;
  return (
    <Screen header={<ScreenHeader title="Workout" backButton="close" />}>
      <EmptyState
        icon="fitness-center"
        title="No workout in progress"
        message="Finished workouts are in your profile."
      >
        <Button label="Start empty workout" onPress={() => startWorkout()} />
      </EmptyState>
    </Screen>
  );
}
