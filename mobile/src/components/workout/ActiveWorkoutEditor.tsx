import type { Workout } from '@rackmates/core/models/workouts';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  confirmDiscardWorkout,
  confirmFinishWorkout,
} from '../../actions/workout/workoutLifecycle';
import { closeSheet } from '../../stores/workout/editor';
import { createActiveWorkoutSource } from '../../stores/workout/editorSources';
import { useRestStore } from '../../stores/workout/restStore';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { RackButtonSlot, RackPanelSlot } from '../rack/RackSlots';
import { AfterPaint, Button, Screen, ScreenHeader } from '../ui';
import { KeypadSheet } from './keypad/KeypadSheet';
import { useWorkoutEditor } from './useWorkoutEditor';
import { WorkoutList } from './WorkoutList';
import { WorkoutStatusOverlay } from './WorkoutStatusOverlay';
import { WorkoutTotals } from './WorkoutTotals';

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A covered screen outlasts a workout that another device ends. */
function ActiveWakeLock({ workoutId }: { workoutId: string }): ReactElement | null {
  const isActive = useWorkoutsStore(({ activeWorkoutIds }) => activeWorkoutIds.includes(workoutId));
  return isActive ? <WakeLock /> : null;
}

/** `initialWorkout` is read once; the editor follows the store from there. */
export function ActiveWorkoutEditor({ initialWorkout }: { initialWorkout: Workout }): ReactElement {
  const workoutId = initialWorkout.id;
  const editor = useWorkoutEditor(initialWorkout, () => createActiveWorkoutSource(workoutId));
  const name = useStore(editor, ({ workout }) => workout.name);
  const [opensDuringRest] = useState(() => useRestStore.getState().timer !== null);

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
            <RackButtonSlot editor={editor} />
            <Button label="Finish" size="pill" onPress={handleFinish} />
          </ScreenHeader>
        }
      >
        <RackPanelSlot editor={editor} />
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
      </Screen>

      <AfterPaint isUrgent isNeeded={opensDuringRest}>
        <WorkoutStatusOverlay editor={editor} />
        <ActiveWakeLock workoutId={workoutId} />
      </AfterPaint>
      <KeypadSheet editor={editor} />
    </>
  );
}
