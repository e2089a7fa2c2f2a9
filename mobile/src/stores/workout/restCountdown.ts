import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { getNow } from '../../services/appServices';
import type { AccountSession } from '../account/accountSession';
import { cancelSupersededStopwatch } from './activeWorkout';
import { stopRest, useRestCountdownStore, useRestStore } from './restStore';
import { useWorkoutsStore } from './workoutsStore';

/** Rest that ended longer ago, while the app was suspended or closed, ends without a haptic. */
const MAX_HAPTIC_DELAY_MS = 2 * SECOND_MS;

function runRestCountdown(session: AccountSession): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function updateCountdown(): void {
    clearTimeout(timeout);
    const { timer } = useRestStore.getState();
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
    stopRest();
    if (-remainingMs > MAX_HAPTIC_DELAY_MS) return;
    void notificationAsync(NotificationFeedbackType.Warning);
    AccessibilityInfo.announceForAccessibility('Rest is over');
  }

  updateCountdown();
  session.onStop(useRestStore.subscribe(updateCountdown));
  session.onForeground(updateCountdown);
  session.onStop(() => clearTimeout(timeout));
}

function stopOrphanedRest(): void {
  const { timer } = useRestStore.getState();
  if (timer && !useWorkoutsStore.getState().activeWorkoutIds.includes(timer.workoutId)) stopRest();
}

export function startRestCountdown(session: AccountSession): void {
  stopOrphanedRest();
  session.onStop(useWorkoutsStore.subscribe(stopOrphanedRest));
  cancelSupersededStopwatch();
  session.onStop(useWorkoutsStore.subscribe(cancelSupersededStopwatch));
  runRestCountdown(session);
}
