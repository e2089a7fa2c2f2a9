import type { Subscribe } from '../../utils/emitter';

export interface NetworkMonitor {
  /** Reports whether the device has a network; the server may still be unreachable. */
  onNetworkChange: Subscribe<boolean>;
}
