import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { getNow } from '../../services/appServices';
import type { AccountSession } from '../accountSession';
import { closeDialog, useDialogStore, type Dialog } from '../dialogStore';
import { stopRestTimer, useRestCountdownStore, useRestTimerStore } from '../restTimerStore';
import { resolveOtherWorkouts } from '../workoutLifecycle';
import { useWorkoutsStore } from '../workoutsStore';

/** Rest that ended longer ago, while the app was suspended or closed, ends without a haptic. */
const MAX_HAPTIC_DELAY_MS = 2 * SECOND_MS;

function runRestCountdown(session: AccountSession): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function updateCountdown(): void {
    clearTimeout(timeout);
    const { timer } = useRestTimerStore.getState();
    if (!timer) return useRestCountdownStore.setState({ remainingSec: 0 });
    const remainingMs = timer.endsAt - getNow();
    if (remainingMs > 0) {
      useRestCountdownStore.setState({
        remainingSec: Math.ceil(remainingMs / SECOND_MS),
        totalSec: (timer.endsAt - timer.startedAt) / SECOND_MS,
      });
      timeout = setTimeout(updateCountdown, remainingMs % SECOND_MS || SECOND_MS);
      return;
    }
    stopRestTimer();
    if (-remainingMs > MAX_HAPTIC_DELAY_MS) return;
    void notificationAsync(NotificationFeedbackType.Warning);
    AccessibilityInfo.announceForAccessibility('Rest is over');
  }

  updateCountdown();
  session.onStop(useRestTimerStore.subscribe(updateCountdown));
  session.onForeground(updateCountdown);
  session.onStop(() => clearTimeout(timeout));
}

function stopOrphanedRestTimer(): void {
  const { timer } = useRestTimerStore.getState();
  if (timer && !useWorkoutsStore.getState().activeWorkoutIds.includes(timer.workoutId))
    stopRestTimer();
}

/** Prompts when a second active workout arrives, and withdraws the prompt when the other device answers it. */
function watchConcurrentWorkouts(session: AccountSession): void {
  let previousCount = 0;
  let prompt: Dialog | null = null;

  function closePrompt(): void {
    if (prompt && prompt === useDialogStore.getState().dialog) closeDialog(null);
  }

  function updatePrompt(): void {
    const { activeWorkoutIds } = useWorkoutsStore.getState();
    const [latestWorkoutId, otherWorkoutId] = activeWorkoutIds;
    const hasNewWorkout = activeWorkoutIds.length > previousCount;
    previousCount = activeWorkoutIds.length;
    if (!latestWorkoutId || !otherWorkoutId) return closePrompt();
    if (!hasNewWorkout) return;
    void resolveOtherWorkouts(latestWorkoutId);
    prompt = useDialogStore.getState().dialog;
  }

  updatePrompt();
  session.onStop(useWorkoutsStore.subscribe(updatePrompt));
  session.onStop(closePrompt);
}

export function startActiveWorkout(session: AccountSession): void {
  stopOrphanedRestTimer();
  session.onStop(useWorkoutsStore.subscribe(stopOrphanedRestTimer));
  runRestCountdown(session);
  watchConcurrentWorkouts(session);
}
