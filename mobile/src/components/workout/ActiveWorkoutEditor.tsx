import type { Workout } from '@rackmates/core/models/workouts';
import { useKeepAwake } from 'expo-keep-awake';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useWorkoutEditor } from '../../hooks/useWorkoutEditor';
import { closeSheet } from '../../stores/workoutEditor/editor';
import { createActiveWorkoutSource } from '../../stores/workoutEditor/sources';
import {
  confirmDiscardWorkout,
  confirmFinishWorkout,
  resolveOtherWorkouts,
} from '../../stores/workoutLifecycle';
import { useWorkoutsStore } from '../../stores/workoutsStore';
import { spacing } from '../../theme';
import { SyncStatusNotice } from '../sync/SyncStatusNotice';
import { Button, Notice, Screen, ScreenHeader } from '../ui';
import { RestTimerBar } from './RestTimerBar';
import { WorkoutList } from './WorkoutList';
import { WorkoutTotals } from './WorkoutTotals';

function OtherWorkoutNotice({ workoutId }: { workoutId: string }): ReactElement | null {
  const hasOtherWorkout = useWorkoutsStore(({ activeWorkoutIds }) => activeWorkoutIds.length > 1);
  if (!hasOtherWorkout) return null;
  return (
    <Notice message="Another workout is still in progress." icon="devices">
      <Button
        label="Review"
        variant="link"
        size="medium"
        onPress={() => resolveOtherWorkouts(workoutId)}
      />
    </Notice>
  );
}

/** `initialWorkout` is read once; the editor follows the store from there. */
export function ActiveWorkoutEditor({ initialWorkout }: { initialWorkout: Workout }): ReactElement {
  const workoutId = initialWorkout.id;
  const editor = useWorkoutEditor(initialWorkout, () => createActiveWorkoutSource(workoutId));
  const name = useStore(editor, ({ workout }) => workout.name);
  // The screen opens first, and its rows render while it slides in.
  const isListShown = useDeferredValue(true, false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function handleFinish(): Promise<void> {
    closeSheet(editor);
    return confirmFinishWorkout(workoutId);
  }

  return (
    <>
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader
            title={name}
            subtitle={<WorkoutTotals editor={editor} />}
            backButton="minimize"
          >
            <Button label="Finish" size="pill" onPress={handleFinish} />
          </ScreenHeader>
        }
      >
        <View style={styles.notices}>
          <SyncStatusNotice showsErrorsOnly />
          <OtherWorkoutNotice workoutId={workoutId} />
        </View>
        {isListShown && (
          <WorkoutList
            editor={editor}
            removeButton={
              <Button
                label="Discard workout"
                variant="plain"
                size="medium"
                onPress={() => confirmDiscardWorkout(workoutId)}
              />
            }
          />
        )}
      </Screen>
      <RestTimerBar />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
