import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotificationGateway,
  NotificationChannel,
  NotificationPermission,
} from '../services/device/localNotificationGateway';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const ANDROID_CHANNELS: Record<NotificationChannel, Notifications.NotificationChannelInput> = {
  rest: { name: 'Rest timer', importance: AndroidImportance.HIGH, enableVibrate: true },
  messages: { name: 'Messages', importance: AndroidImportance.HIGH },
  reminders: { name: 'Goal reminders', importance: AndroidImportance.DEFAULT },
};

/** Android shows neither a notification nor the permission prompt without a channel. */
async function createChannel(channel: NotificationChannel): Promise<void> {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(channel, ANDROID_CHANNELS[channel]);
}

function mapPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android reports the status "denied" before the first prompt too.
  return canAskAgain ? 'undetermined' : 'denied';
}

let latestOperation: Promise<unknown> = Promise.resolve();

/** Scheduling takes several native calls, which a later cancellation must not overtake. */
function runInOrder(operation: () => Promise<void>): Promise<void> {
  const result = latestOperation.then(operation);
  latestOperation = result.catch(() => undefined);
  return result;
}

/** No notification handler is set, so the system shows nothing while the app is in the foreground. */
export const expoLocalNotifications: LocalNotificationGateway = {
  getPermission: () => Notifications.getPermissionsAsync().then(mapPermission),

  async requestPermission() {
    await createChannel('rest');
    return mapPermission(await Notifications.requestPermissionsAsync());
  },

  scheduleNotification: ({ id, channel, title, body, path, triggerAt }) =>
    runInOrder(async () => {
      await createChannel(channel);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { path } },
        trigger:
          triggerAt === null
            ? { channelId: channel }
            : { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: channel },
      });
    }),

  cancelNotification: (id) =>
    runInOrder(async () => {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    }),

  onNotificationOpened(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    // A tap that launched the app precedes every listener.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  // Exact alarms became a permission in Android 12 (API 31), and are denied by default from 14.
  ...(Platform.OS === 'android' &&
    Platform.Version >= 31 && {
      openExactAlarmSettings: () =>
        Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    }),
};
