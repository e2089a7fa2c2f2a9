import { DeviceEventEmitter } from 'react-native';
import { phone } from '../../../../test/support/mobile/native/phone';
import { watchModule } from '../../../../test/support/mobile/native/watch';
import { watchConnectivityGateway as gateway } from '../watchConnectivityGateway';

test.each([
  [false, false, 'notPaired'],
  [true, false, 'notInstalled'],
  [true, true, 'ready'],
])('isPaired %s and isInstalled %s give %s', async (isPaired, isInstalled, expectedStatus) => {
  watchModule.getIsPaired.mockResolvedValue(isPaired);
  watchModule.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
  expect(await gateway.getStatus()).toBe(expectedStatus);
});

test('sendContext sets the application context', () => {
  const context = {
    protocolVersion: 1,
    status: 'idle',
    remainingSets: [],
    restEndsAt: 0,
    handledCommandIds: [],
  };
  gateway.sendContext(context);
  expect(phone.watchContext).toEqual(context);
});

test('user info queued before start-up, later user info and messages each arrive as one command', async () => {
  phone.queuedWatchInfosById = {
    20: { commandId: 'b' },
    10: { commandId: 'a' },
  };
  const listener = jest.fn();
  const unsubscribe = gateway.onEvent(listener);
  await jest.runAllTimersAsync();
  DeviceEventEmitter.emit('WatchUserInfoReceived', {
    id: '30',
    timestamp: 30,
    userInfo: { commandId: 'c' },
  });
  DeviceEventEmitter.emit('WatchReceiveMessage', { commandId: 'd' });
  unsubscribe();
  DeviceEventEmitter.emit('WatchReceiveMessage', { commandId: 'e' });
  expect(listener.mock.calls.flat()).toEqual(
    ['a', 'b', 'c', 'd'].map((commandId) => ({ type: 'command', payload: { commandId } })),
  );
});

test.each([
  ['WatchPairStatusChanged', { paired: true }],
  ['WatchInstallStatusChanged', { installed: true }],
  ['WatchReachabilityChanged', { reachability: false }],
])('%s is a status change', (eventName, body) => {
  const listener = jest.fn();
  const unsubscribe = gateway.onEvent(listener);
  DeviceEventEmitter.emit(eventName, body);
  unsubscribe();
  expect(listener.mock.calls).toEqual([[{ type: 'statusChange' }]]);
});
