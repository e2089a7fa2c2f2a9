import type { Message } from '@rackmates/core/models/messages';
import type { Subscribe, Unsubscribe } from '../../utils/emitter';
import type { LocalNotification } from './localNotificationGateway';

export type PushNotification = Pick<LocalNotification, 'id' | 'title' | 'body' | 'path'>;

export interface PushGateway {
  /**
   * Delivers the signed-in user's new messages until the returned function is called.
   * `createNotification` returns `null` for a message that must raise none.
   */
  register: (createNotification: (message: Message) => PushNotification | null) => Unsubscribe;
  onMessage: Subscribe<PushNotification>;
}
