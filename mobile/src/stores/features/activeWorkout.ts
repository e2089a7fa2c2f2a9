import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { getNow } from '../../services/appServices';
import type { AccountSession } from '../accountSession';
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

function watchActiveWorkouts(session: AccountSession): void {
  let previousCount = 0;

  function handleChange(): void {
    const { activeWorkoutIds } = useWorkoutsStore.getState();
    const { timer } = useRestTimerStore.getState();
    if (timer && !activeWorkoutIds.includes(timer.workoutId)) stopRestTimer();
    const [latestWorkoutId, otherWorkoutId] = activeWorkoutIds;
    const hasNewWorkout = activeWorkoutIds.length > previousCount;
    previousCount = activeWorkoutIds.length;
    if (hasNewWorkout && latestWorkoutId && otherWorkoutId) {
      void resolveOtherWorkouts(latestWorkoutId);
    }
  }

  handleChange();
  session.onStop(useWorkoutsStore.subscribe(handleChange));
}

export function startActiveWorkout(session: AccountSession): void {
  watchActiveWorkouts(session);
  runRestCountdown(session);
}
