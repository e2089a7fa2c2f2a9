import { jest } from '@jest/globals';
import { createEmitter } from '@rackmates/mobile/src/utils/emitter';
import { Platform } from 'react-native';
import { createCodedError, phone, runNativeCall } from './phone';

export const notificationResponses = createEmitter<unknown>();

const getPermissions = () => ({ granted: phone.isGranted, canAskAgain: false });

const mockLibrary = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getExactAlarmPermissionsAsync: async () => ({ granted: phone.allowsExactAlarms }),
  requestExactAlarmPermissionsAsync: async () => ({ granted: (phone.allowsExactAlarms = true) }),
  getPermissionsAsync: jest.fn(async () => getPermissions()),
  requestPermissionsAsync: jest.fn(() => runNativeCall('requestPermission', getPermissions)),
  setNotificationChannelAsync: async (id) => void phone.notificationChannelIds.add(id),
  scheduleNotificationAsync: (request) =>
    runNativeCall('scheduleNotification', () => {
      // Android accepts a request without the permission, and does not show it.
      if (Platform.OS === 'ios' && !phone.isGranted)
        throw createCodedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
      phone.notificationsById.set(request.identifier, request);
    }),
  cancelScheduledNotificationAsync: (id) =>
    runNativeCall('cancelNotification', () => void phone.notificationsById.delete(id)),
  dismissNotificationAsync: async () => {},
  getLastNotificationResponse: () => phone.lastNotificationResponse,
  clearLastNotificationResponse: () => (phone.lastNotificationResponse = null),
  addNotificationResponseReceivedListener: (listener) => ({
    remove: notificationResponses.subscribe(listener),
  }),
};

jest.mock('expo-notifications', () => mockLibrary);
