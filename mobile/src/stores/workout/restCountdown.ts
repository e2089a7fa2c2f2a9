import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { getNow, getServices } from '../../services/appServices';
import { isAppInBackground } from '../../utils/appState';
import type { AccountSession } from '../account/accountSession';
import { useRestSoundStore } from '../settings/restSoundStore';
import { cancelSupersededStopwatch } from './activeWorkout';
import { stopRest, useRestCountdownStore, useRestStore } from './restStore';
import { useWorkoutsStore } from './workoutsStore';

/** Rest that ended longer ago, while the app was suspended or closed, ends without a haptic or a sound. */
const MAX_ALERT_DELAY_MS = 2 * SECOND_MS;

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
    if (-remainingMs > MAX_ALERT_DELAY_MS) return;
    void notificationAsync(NotificationFeedbackType.Warning);
    // In the background the notification makes the sound.
    if (useRestSoundStore.getState().isEnabled && !isAppInBackground()) {
      getServices().soundPlayer.playRestSound().catch(console.warn);
    }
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
