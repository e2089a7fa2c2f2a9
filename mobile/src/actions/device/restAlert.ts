import { convertToDeviceTime, getNow, getServices } from '../../services/appServices';
import type { AccountSession } from '../../stores/account/accountSession';
import { useRestSoundStore } from '../../stores/settings/restSoundStore';
import { useRestStore } from '../../stores/workout/restStore';
import { isAppInBackground } from '../../utils/appState';
import { offerExactSchedulingOnce, requestNotificationsOnce } from './notificationPermission';

const NOTIFICATION_ID = 'rest-timer';

function cancelRestAlert(): void {
  getServices().localNotifications.cancelNotification(NOTIFICATION_ID).catch(console.warn);
}

function updateRestAlert(): void {
  const { timer } = useRestStore.getState();
  if (!timer || timer.endsAt <= getNow()) return cancelRestAlert();
  getServices()
    .localNotifications.scheduleNotification({
      id: NOTIFICATION_ID,
      channel: useRestSoundStore.getState().isEnabled ? 'rest' : 'silentRest',
      title: 'Rest is over',
      body: 'Time for your next set.',
      path: 'workout',
      triggerAt: convertToDeviceTime(timer.endsAt),
    })
    .catch(console.warn);
}

async function requestPermissions(): Promise<void> {
  await requestNotificationsOnce();
  await offerExactSchedulingOnce();
}

/** Keeps one notification scheduled for the end of the rest timer. */
export function startRestAlert(session: AccountSession): void {
  session.onStop(
    useRestStore.subscribe(({ timer }, previous) => {
      const isInBackground = isAppInBackground();
      const hasReachedZero = !timer && previous.timer !== null && previous.timer.endsAt <= getNow();
      // Cancelling now would dismiss the alert at the moment at which it appears.
      if (isInBackground && hasReachedZero) return;
      const permissions = timer && !isInBackground ? requestPermissions() : Promise.resolve();
      void permissions.catch(console.warn).then(updateRestAlert);
    }),
  );
  session.onStop(useRestSoundStore.subscribe(updateRestAlert));
  session.onForeground(updateRestAlert);
  session.onStop(cancelRestAlert);
}
