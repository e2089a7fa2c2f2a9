import type { WatchContext } from '@rackmates/core/models/watch';
import type { Subscribe } from '../../utils/emitter';

export type WatchStatus = 'unavailable' | 'notPaired' | 'notInstalled' | 'ready';

export type WatchEvent =
  /** `payload` is not validated yet. */
  | { type: 'command'; payload: unknown }
  /** Pairing, installation or reachability changed, so an earlier context may not have been accepted. */
  | { type: 'statusChange' };

export interface WatchGateway {
  getStatus: () => Promise<WatchStatus>;
  /** Replaces any context that has not been delivered yet. */
  sendContext: (context: WatchContext) => void;
  onEvent: Subscribe<WatchEvent>;
}
