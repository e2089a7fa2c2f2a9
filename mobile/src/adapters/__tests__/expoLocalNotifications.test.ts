import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { expoLocalNotifications as gateway } from '../expoLocalNotifications';

const mockSystem = {
  channelIds: new Set(),
  requestsById: new Map(),
  allowsExactAlarms: false,
  lastResponse: null,
  responseListeners: new Set(),
};

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getExactAlarmPermissionsAsync: async () => ({ granted: mockSystem.allowsExactAlarms }),
  requestExactAlarmPermissionsAsync: async () => ({
    granted: (mockSystem.allowsExactAlarms = true),
  }),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: async (id) => void mockSystem.channelIds.add(id),
  scheduleNotificationAsync: jest.fn(
    async (request) => void mockSystem.requestsById.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: async (id) => void mockSystem.requestsById.delete(id),
  dismissNotificationAsync: async () => {},
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.responseListeners.add(listener);
    return { remove: () => mockSystem.responseListeners.delete(listener) };
  },
}));

const REST_ALERT = {
  id: 'rest-timer',
  channel: 'rest',
  title: 'Rest is over',
  body: 'Next set',
  path: 'workout',
  triggerAt: 90_000,
} as const;
const buildResponse = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => mockSystem.requestsById.clear());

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
  expect([...mockSystem.requestsById.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'date', date: 105_000, channelId: 'rest', delivery: 'alarmClock' },
  ]);
  expect(mockSystem.channelIds.has('rest')).toBe(Platform.OS === 'android');
});

test.each([
  ['rest', 'timeSensitive'],
  ['silentRest', 'timeSensitive'],
  ['messages', 'active'],
  ['reminders', 'active'],
])('a notification on the channel %s has interruptionLevel %s', async (channel, expectedLevel) => {
  await gateway.scheduleNotification({ ...REST_ALERT, channel });
  expect(mockSystem.requestsById.get(REST_ALERT.id).content.interruptionLevel).toBe(expectedLevel);
});

test('the default handler, which shows notifications in the foreground, is removed', () => {
  expect(Notifications.setNotificationHandler.mock.calls).toEqual([[null]]);
});

test('exact scheduling is reported as allowed once the user has granted it', async () => {
  expect(await gateway.canScheduleExactly()).toBe(false);
  await gateway.requestExactScheduling();
  expect(await gateway.canScheduleExactly()).toBe(true);
});

test('a cancellation does not overtake the scheduling before it', async () => {
  await Promise.all([
    gateway.scheduleNotification(REST_ALERT),
    gateway.cancelNotification('rest-timer'),
  ]);
  expect(mockSystem.requestsById.size).toBe(0);
});

test('a failed call rejects and does not block the next', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await expect(gateway.scheduleNotification(REST_ALERT)).rejects.toThrow('Failed to schedule');
  await gateway.scheduleNotification(REST_ALERT);
  expect(mockSystem.requestsById.size).toBe(1);
});

test('the tap that launched the app is reported once, and so is each later tap', () => {
  const listener = jest.fn();
  mockSystem.lastResponse = buildResponse('workout');
  gateway.onNotificationOpened(listener)();
  gateway.onNotificationOpened(listener);
  mockSystem.responseListeners.forEach((handleResponse) => handleResponse(buildResponse('crews')));
  expect(listener.mock.calls).toEqual([['workout'], ['crews']]);
});
