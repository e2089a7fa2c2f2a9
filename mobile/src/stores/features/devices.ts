import type { AccountSession } from '../accountSession';
import { startHealthSync } from '../devices/healthSync';
import { startRestAlert } from '../devices/restAlert';
import { startWatchSync } from '../devices/watchSync';

export function startDevices(session: AccountSession): void {
  startRestAlert(session);
  startHealthSync(session);
  startWatchSync(session);
}
