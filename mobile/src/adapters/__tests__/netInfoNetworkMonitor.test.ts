import { DeviceEventEmitter, NativeModules } from 'react-native';

Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});

test('network changes are reported, an unknown state as online, without a request to any host', async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  const listener = jest.fn();
  require('../netInfoNetworkMonitor').netInfoNetworkMonitor.onNetworkChange(listener);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(listener).toHaveBeenLastCalledWith(true);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected: null });
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(global.fetch).not.toHaveBeenCalled();
});
