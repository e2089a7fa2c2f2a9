import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildSplit } from '../../test/factories/training';
import { buildUser } from '../../test/factories/users';
import { loadProductionApp } from '../../test/support/mobile/productionApp';
import { getSession } from '../src/stores/account/accountSession';
import { saveSplit } from '../src/stores/splits/splitsStore';

// The phone has no network.
global.fetch = () => Promise.reject(new TypeError('Network request failed'));
jest.mock('ws', () => ({
  WebSocket: class {
    close() {}
  },
}));

test('the production entry point starts offline, stores a ticked set and survives a remount', async () => {
  const App = loadProductionApp('http://server.test');
  const user = buildUser();
  await AsyncStorage.multiSet([
    ['signedInUserId', user.id],
    [`${user.id}:bootstrap`, JSON.stringify({ schemaVersion: 1, value: { hasLoaded: true } })],
    [`${user.id}:user`, JSON.stringify({ schemaVersion: 1, value: user })],
  ]);

  // A keychain read error offers a retry, and is not a sign-out.
  const keychainError = new Error('User interaction is not allowed');
  require('expo-secure-store').getItemAsync.mockRejectedValueOnce(keychainError);
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await render(<App />);
  await fireEvent.press(await screen.findByText('Try again'));
  expect(logError).toHaveBeenCalledWith(keychainError);

  await screen.findByText('This week');
  await act(async () => saveSplit(buildSplit()));
  await fireEvent.press(await screen.findByText('Start'));
  await fireEvent.press((await screen.findAllByRole('checkbox'))[0]);

  expect(await screen.findByRole('timer')).toHaveTextContent('1:30');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(storedValues.join().match(/"done":true/g)).toHaveLength(1);

  // Android recreates the activity, and iOS the scene, without a new JavaScript runtime.
  const outbox = getSession().outbox;
  await screen.unmount();
  await render(<App />);
  await screen.findByText('Resume');
  expect(getSession().outbox).toBe(outbox);
});
