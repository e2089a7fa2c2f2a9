import type { PushGateway } from '@rackmates/mobile/src/services/device/pushGateway';
import type { SocketClient } from '@rackmates/mobile/src/services/socketClient';

// PLACEHOLDER(chat)
export function createFakePushGateway(_socketClient: SocketClient): PushGateway {
  return {};
}

/** Called by the dev panel's "Test notification" button. */
export function emitTestNotification(): void {}
