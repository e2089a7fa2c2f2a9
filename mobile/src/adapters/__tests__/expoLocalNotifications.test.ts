import { Platform } from 'react-native';
import { notificationResponses } from '../../../../test/support/mobile/native/notifications';
import { injectFault, phone, resetPhone } from '../../../../test/support/mobile/native/phone';
import { expoLocalNotifications as gateway } from '../expoLocalNotifications';

const Notifications = jest.requireMock('expo-notifications');

const REST_ALERT = {
  id: 'rest-timer',
  channel: 'rest',
  title: 'Rest is over',
  body: 'Next set',
  path: 'workout',
  triggerAt: 90_000,
} as const;
const buildResponse = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => resetPhone());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('permission %j is %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
  expect([await gateway.getPermission(), await gateway.requestPermission()]).toEqual([
    expectedPermission,
    expectedPermission,
  ]);
});

test('scheduling again replaces the notification, on a channel that exists on Android', async () => {
  await gateway.scheduleNotification(REST_ALERT);
  await gateway.scheduleNotification({ ...REST_ALERT, triggerAt: 105_000 });
  expect([...phone.notificationsById.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'date', date: 105_000, channelId: 'rest', delivery: 'alarmClock' },
  ]);
  expect(phone.notificationChannelIds.has('rest')).toBe(Platform.OS === 'android');
});

test.each([
  ['rest', 'timeSensitive'],
  ['silentRest', 'timeSensitive'],
  ['messages', 'active'],
  ['reminders', 'active'],
])('a notification on the channel %s has interruptionLevel %s', async (channel, expectedLevel) => {
  await gateway.scheduleNotification({ ...REST_ALERT, channel });
  expect(phone.notificationsById.get(REST_ALERT.id).content.interruptionLevel).toBe(expectedLevel);
});

test('the default handler, which shows notifications in the foreground, is removed', () => {
  expect(Notifications.setNotificationHandler.mock.calls).toEqual([[null]]);
});

test('exact scheduling is reported as allowed once the user has granted it', async () => {
  phone.allowsExactAlarms = false;
  expect(await gateway.canScheduleExactly()).toBe(false);
  await gateway.requestExactScheduling();
  expect(await gateway.canScheduleExactly()).toBe(true);
});

test('a cancellation does not overtake the scheduling before it', async () => {
  await Promise.all([
    gateway.scheduleNotification(REST_ALERT),
    gateway.cancelNotification('rest-timer'),
  ]);
  expect(phone.notificationsById.size).toBe(0);
});

test('a failed call rejects and does not block the next', async () => {
  injectFault('scheduleNotification', 'failure');
  await expect(gateway.scheduleNotification(REST_ALERT)).rejects.toThrow('IO_EXCEPTION');
  await gateway.scheduleNotification(REST_ALERT);
  expect(phone.notificationsById.size).toBe(1);
});

test('the tap that launched the app is reported once, and so is each later tap', () => {
  const listener = jest.fn();
  phone.lastNotificationResponse = buildResponse('workout');
  gateway.onNotificationOpened(listener)();
  gateway.onNotificationOpened(listener);
  notificationResponses.emit(buildResponse('crews'));
  expect(listener.mock.calls).toEqual([['workout'], ['crews']]);
});
