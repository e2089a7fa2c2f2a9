import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { resolveOtherWorkouts } from '../../actions/workout/workoutLifecycle';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { spacing } from '../../theme';
import { CheerNotice } from '../live/CheerNotice';
import { RackInvitationSlot } from '../rack/RackSlots';
import { SyncStatusNotice } from '../sync/SyncStatusNotice';
import { Button, Notice } from '../ui';
import { RestTimerBar } from './RestTimerBar';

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

/** The notices and the rest bar. They are drawn over the list, so that their appearance moves no row. */
export function WorkoutStatusOverlay({ editor }: { editor: WorkoutEditor }): ReactElement {
  return (
    <View style={[styles.overlay, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.notices}>
        <CheerNotice workoutId={editor.getState().workout.id} />
        <RackInvitationSlot editor={editor} />
        <SyncStatusNotice showsErrorsOnly />
        <OtherWorkoutNotice workoutId={editor.getState().workout.id} />
      </View>
      <RestTimerBar editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  notices: { gap: spacing.xs, margin: spacing.sm, pointerEvents: 'box-none' },
});
