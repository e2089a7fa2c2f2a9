import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { NativeModules } from 'react-native';
import { buildSplit } from '../../test/factories/training';
import { buildUser } from '../../test/factories/users';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(async () => 'token') }));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => () => undefined }) },
}));
NativeModules.WatchConnectivity = {
  addListener() {},
  removeListeners() {},
  getQueuedUserInfo: async () => ({}),
};

// The phone has no network.
global.fetch = () => Promise.reject(new TypeError('Network request failed'));
global.WebSocket = class {
  close() {}
};

test('the app starts on the production services and stores a ticked set while offline', async () => {
  const { App } = require('../App');
  const { createProductionServices } = require('../src/adapters/productionServices');
  const { saveSplit } = require('../src/stores/splitsStore');
  const user = buildUser();
  await AsyncStorage.multiSet([
    ['signedInUserId', user.id],
    [`${user.id}:bootstrap`, JSON.stringify({ schemaVersion: 1, value: { hasLoaded: true } })],
    [`${user.id}:user`, JSON.stringify({ schemaVersion: 1, value: user })],
  ]);

  // A keychain read error offers a retry, and is not a sign-out.
  const keychainError = new Error('User interaction is not allowed');
  SecureStore.getItemAsync.mockRejectedValueOnce(keychainError);
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await render(<App services={createProductionServices('http://127.0.0.1:9')} />);
  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(logError).toHaveBeenCalledWith(keychainError);

  await screen.findByText('This week');
  await act(async () => saveSplit(buildSplit()));
  await fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  await fireEvent.press((await screen.findAllByRole('checkbox'))[0]);

  expect(await screen.findByText('1:30')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(storedValues.join().match(/"done":true/g)).toHaveLength(1);
});
