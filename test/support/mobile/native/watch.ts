import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import { phone, runNativeCall } from './phone';

export const watchModule = {
  addListener() {},
  removeListeners() {},
  getIsPaired: jest.fn(async () => true),
  getIsWatchAppInstalled: jest.fn(async () => true),
  updateApplicationContext(context) {
    // The library reports a rejected context by an event only, and does not send it again.
    runNativeCall('sendWatchContext', () => (phone.watchContext = context)).catch(() => undefined);
  },
  getQueuedUserInfo: () =>
    runNativeCall('getQueuedWatchInfos', () => ({ ...phone.queuedWatchInfosById })),
  dequeueUserInfo: (ids) => ids.forEach((id) => delete phone.queuedWatchInfosById[id]),
};

NativeModules.WatchConnectivity = watchModule;
