import type { PushGateway } from '../services/device/pushGateway';
import type { SocketClient } from '../services/socketClient';

// PLACEHOLDER(chat)
export function createSocketPushGateway(_socketClient: SocketClient): PushGateway {
  return {};
}
