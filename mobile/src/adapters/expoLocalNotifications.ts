import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  LocalNotificationGateway,
  NotificationChannel,
  NotificationPermission,
} from '../services/device/localNotificationGateway';
import { withPromptTimeout, withTimeout } from '../services/device/timeouts';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const ANDROID_CHANNELS: Record<NotificationChannel, Notifications.NotificationChannelInput> = {
  rest: { name: 'Rest timer', importance: AndroidImportance.HIGH, enableVibrate: true },
  silentRest: {
    name: 'Rest timer without sound',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    sound: null,
  },
  messages: { name: 'Messages', importance: AndroidImportance.HIGH },
  plannedWorkouts: { name: 'Planned workouts', importance: AndroidImportance.HIGH },
  reminders: { name: 'Goal reminders', importance: AndroidImportance.DEFAULT },
};

/** Android shows neither a notification nor the permission prompt without a channel. */
async function createChannel(channel: NotificationChannel): Promise<void> {
  if (Platform.OS === 'android')
    await withTimeout(
      Notifications.setNotificationChannelAsync(channel, ANDROID_CHANNELS[channel]),
    );
}

function mapPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android reports the status "denied" before the first prompt too.
  return canAskAgain ? 'undetermined' : 'denied';
}

function isRestChannel(channel: NotificationChannel): boolean {
  return channel === 'rest' || channel === 'silentRest';
}

function createTrigger(
  channelId: NotificationChannel,
  triggerAt: LocalNotification['triggerAt'],
): Notifications.NotificationTriggerInput {
  if (triggerAt === null) return { channelId };
  // Android's battery policies can defer any other kind of alarm by minutes.
  const delivery = isRestChannel(channelId) ? 'alarmClock' : 'bestEffort';
  return { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId, delivery };
}

let latestOperation: Promise<unknown> = Promise.resolve();

/** Scheduling takes several native calls, which a later cancellation must not overtake. */
function runInOrder(operation: () => Promise<void>): Promise<void> {
  const result = latestOperation.then(operation);
  latestOperation = result.catch(() => undefined);
  return result;
}

// The library's default handler also shows notifications while the app is in the foreground.
Notifications.setNotificationHandler(null);

export const expoLocalNotifications: LocalNotificationGateway = {
  getPermission: () => withTimeout(Notifications.getPermissionsAsync()).then(mapPermission),

  async requestPermission() {
    await createChannel('rest');
    return mapPermission(await withPromptTimeout(Notifications.requestPermissionsAsync()));
  },

  scheduleNotification: ({ id, channel, title, body, path, triggerAt }) =>
    runInOrder(async () => {
      await createChannel(channel);
      await withTimeout(
        Notifications.scheduleNotificationAsync({
          identifier: id,
          content: {
            title,
            body,
            sound: channel !== 'silentRest',
            // A Focus mode on iOS withholds notifications of the level `active`.
            interruptionLevel: isRestChannel(channel) ? 'timeSensitive' : 'active',
            data: { path },
          },
          trigger: createTrigger(channel, triggerAt),
        }),
      );
    }),

  updateNotification: ({ id, channel, title, body, path }) =>
    runInOrder(async () => {
      const shownNotifications = await withTimeout(Notifications.getPresentedNotificationsAsync());
      if (!shownNotifications.some(({ request }) => request.identifier === id)) return;
      await withTimeout(
        Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: false, interruptionLevel: 'passive', data: { path } },
          trigger: createTrigger(channel, null),
        }),
      );
    }),

  cancelNotification: (id) =>
    runInOrder(async () => {
      await withTimeout(Notifications.cancelScheduledNotificationAsync(id));
      await withTimeout(Notifications.dismissNotificationAsync(id));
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

  canScheduleExactly: async () =>
    (await withTimeout(Notifications.getExactAlarmPermissionsAsync())).granted,

  async requestExactScheduling() {
    await withPromptTimeout(Notifications.requestExactAlarmPermissionsAsync());
  },
};
