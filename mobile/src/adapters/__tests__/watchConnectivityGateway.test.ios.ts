import { DeviceEventEmitter, NativeModules } from 'react-native';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  updateApplicationContext: jest.fn(),
  getQueuedUserInfo: jest.fn(async () => ({})),
  dequeueUserInfo: jest.fn(),
};
NativeModules.WatchConnectivity = nativeModule;
const { watchConnectivityGateway: gateway } = require('../watchConnectivityGateway');

test.each([
  [false, false, 'notPaired'],
  [true, false, 'notInstalled'],
  [true, true, 'ready'],
])('isPaired %s and isInstalled %s give %s', async (isPaired, isInstalled, expectedStatus) => {
  nativeModule.getIsPaired.mockResolvedValue(isPaired);
  nativeModule.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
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
  expect(nativeModule.updateApplicationContext.mock.calls).toEqual([[context]]);
});

test('user info queued before start-up, later user info and messages each arrive as one command', async () => {
  nativeModule.getQueuedUserInfo.mockResolvedValueOnce({
    20: { commandId: 'b' },
    10: { commandId: 'a' },
  });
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
