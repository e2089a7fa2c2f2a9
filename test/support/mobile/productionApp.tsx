import { jest } from '@jest/globals';
import { AppRegistry, NativeModules } from 'react-native';

// Metro bundles the source; the worklets of the CommonJS build capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ play() {}, async seekTo() {} }),
  async setAudioModeAsync() {},
}));
jest.mock('expo-background-task', () => ({
  async registerTaskAsync() {},
  async unregisterTaskAsync() {},
}));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-notifications', () => {
  const grantPermission = async () => ({ granted: true });
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    getPermissionsAsync: grantPermission,
    requestPermissionsAsync: grantPermission,
    getExactAlarmPermissionsAsync: grantPermission,
    async setNotificationChannelAsync() {},
    async scheduleNotificationAsync() {},
    async cancelScheduledNotificationAsync() {},
    async dismissNotificationAsync() {},
  };
});
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => 'token'),
  async setItemAsync() {},
  async deleteItemAsync() {},
}));
jest.mock('expo-sqlite', () => {
  const driver = require('../../fakes/memorySqlite').createMemorySqlite();
  return {
    deleteDatabaseAsync: driver.deleteDatabase,
    async openDatabaseAsync(fileName) {
      const { executeStatement, closeConnection } = await driver.openDatabase(fileName);
      const prepareAsync = async (text) => ({
        executeAsync: async (parameters) => ({
          getAllAsync: () => executeStatement(text, parameters),
        }),
        async finalizeAsync() {},
      });
      return { prepareAsync, closeAsync: closeConnection };
    },
  };
});
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => () => undefined }) },
}));
NativeModules.WatchConnectivity = {
  addListener() {},
  removeListeners() {},
  getIsPaired: async () => false,
  getQueuedUserInfo: async () => ({}),
};
NativeModules.HealthConnect = { getSdkStatus: async () => 1 };

/** Runs the production entry point on mocked native modules, and returns its root component. */
export function loadProductionApp(serverUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = serverUrl;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../mobile/index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}
