import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlannedWorkoutsStore } from '../../stores/planned-workouts/plannedWorkoutsStore';
import { spacing } from '../../theme';
import { useIsKeyboardVisible } from '../../hooks/ui/useIsKeyboardVisible';
import { NextOccurrenceCard } from './NextOccurrenceCard';

/** Hidden while the keyboard is open, which leaves a small phone little space for messages. */
export function PlannedWorkoutBanner({ threadId }: { threadId: string }): ReactElement | null {
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasPlannedWorkouts = usePlannedWorkoutsStore(({ plannedWorkouts }) =>
    plannedWorkouts.some((plannedWorkout) => plannedWorkout.threadId === threadId),
  );
  if (!hasPlannedWorkouts || isKeyboardVisible) return null;
  return <NextOccurrenceCard threadId={threadId} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs, paddingVertical: spacing.xs },
});
