import { useState, type ReactElement } from 'react';
import { startWorkout } from '../actions/workout/workoutLifecycle';
import { Button, EmptyState, Screen, ScreenHeader } from '../components/ui';
import { ActiveWorkoutEditor } from '../components/workout/ActiveWorkoutEditor';
import { NextScreenPreloader } from '../components/workout/NextScreenPreloader';
import { getWorkout, useWorkoutsStore } from '../stores/workout/workoutsStore';

/** Stays on one workout while it is active, even when one from another device has later activity. */
function useShownWorkoutId(): string | undefined {
  const [shownId, setShownId] = useState(() => useWorkoutsStore.getState().activeWorkoutIds[0]);
  const workoutId = useWorkoutsStore(
    ({ activeWorkoutIds }) => activeWorkoutIds.find((id) => id === shownId) ?? activeWorkoutIds[0],
  );
  if (workoutId !== shownId) setShownId(workoutId);
  return workoutId;
}

export function ActiveWorkoutScreen(): ReactElement {
  const workoutId = useShownWorkoutId();
  const workout = workoutId && getWorkout(workoutId);
  if (workout) {
    return (
      <>
        <ActiveWorkoutEditor key={workout.id} initialWorkout={workout} />
        <NextScreenPreloader workoutId={workout.id} />
      </>
    );
  }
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
