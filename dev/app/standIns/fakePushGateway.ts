import { createSocketPushGateway } from '@rackmates/mobile/src/adapters/socketPushGateway';
import type {
  PushGateway,
  PushNotification,
} from '@rackmates/mobile/src/services/device/pushGateway';
import type { SocketClient } from '@rackmates/mobile/src/services/socketClient';
import { createEmitter } from '@rackmates/mobile/src/utils/emitter';

const testNotifications = createEmitter<PushNotification>();

/** Delivers real messages as production does, and test notifications besides. */
export function createFakePushGateway(socketClient: SocketClient): PushGateway {
  const gateway = createSocketPushGateway(socketClient);
  return {
    ...gateway,
    onMessage(listener) {
      const subscriptions = [gateway.onMessage(listener), testNotifications.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Called by the dev panel's "Test notification" button. */
export function emitTestNotification(): void {
  testNotifications.emit({
    id: 'test',
    title: 'Test notification',
    body: 'Tap to open your crews',
    path: 'crews',
  });
}
