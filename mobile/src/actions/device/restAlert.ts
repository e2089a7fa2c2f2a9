import { convertToDeviceTime, getNow, getServices } from '../../services/appServices';
import { createRetryingTask } from '../../services/retryingTask';
import type { AccountSession } from '../../stores/account/accountSession';
import { useRestSoundStore } from '../../stores/settings/restSoundStore';
import { useRestStore } from '../../stores/workout/restStore';
import { isAppInBackground } from '../../utils/appState';
import { offerExactSchedulingOnce, requestNotificationsOnce } from './notificationPermission';

const NOTIFICATION_ID = 'rest-timer';

function cancelRestAlert(): Promise<void> {
  return getServices().localNotifications.cancelNotification(NOTIFICATION_ID);
}

async function updateRestAlert(): Promise<void> {
  const { timer } = useRestStore.getState();
  if (!timer || timer.endsAt <= getNow()) return cancelRestAlert();
  const { scheduleNotification, getPermission } = getServices().localNotifications;
  try {
    await scheduleNotification({
      id: NOTIFICATION_ID,
      channel: useRestSoundStore.getState().isEnabled ? 'rest' : 'silentRest',
      title: 'Rest is over',
      body: 'Time for your next set.',
      path: 'workout',
      triggerAt: convertToDeviceTime(timer.endsAt),
    });
  } catch (error) {
    // iOS rejects every request without the permission, so a retry would not help.
    if ((await getPermission()) === 'granted') throw error;
  }
}

/** Keeps one notification scheduled for the end of the rest timer. */
export function startRestAlert(session: AccountSession): void {
  const updateTask = createRetryingTask(updateRestAlert);
  const requestUpdate = (): void => void updateTask.runNow();

  /** A new permission applies only to alerts that are scheduled after it. */
  async function requestPermissions(): Promise<void> {
    if (await requestNotificationsOnce()) requestUpdate();
    if (await offerExactSchedulingOnce()) requestUpdate();
  }

  session.onStop(
    useRestStore.subscribe(({ timer }, previous) => {
      const isInBackground = isAppInBackground();
      const hasReachedZero = !timer && previous.timer !== null && previous.timer.endsAt <= getNow();
      // Cancelling now would dismiss the alert at the moment at which it appears.
      if (isInBackground && hasReachedZero) return;
      // The alert waits for no prompt, since the user can lock the phone without answering.
      requestUpdate();
      if (timer && !isInBackground) requestPermissions().catch(console.warn);
    }),
  );
  session.onStop(useRestSoundStore.subscribe(requestUpdate));
  session.onForeground(requestUpdate);
  session.onStop(() => {
    updateTask.stopRuns();
    cancelRestAlert().catch(console.warn);
  });
  // Android drops the alarms of a force-stopped app.
  if (useRestStore.getState().timer) requestUpdate();
}
