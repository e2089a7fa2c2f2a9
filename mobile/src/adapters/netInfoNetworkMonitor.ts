import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/device/networkMonitor';

// By default the library polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoNetworkMonitor: NetworkMonitor = {
  // `null` means unknown, which must not keep the app offline.
  onNetworkChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
