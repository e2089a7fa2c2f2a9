import type { Message } from '@rackmates/core/models/messages';
import type { Subscribe, Unsubscribe } from '../../utils/emitter';
import type { LocalNotification } from './localNotificationGateway';

export interface PushNotification extends Pick<
  LocalNotification,
  'id' | 'title' | 'body' | 'path'
> {
  /** The background task found it, so there may be no screen to show a banner on. */
  isFromBackgroundTask?: boolean;
}

export interface PushGateway {
  /**
   * Delivers the signed-in user's new messages until the returned function is called.
   * `createNotification` returns `null` for a message that must raise none.
   */
  register: (createNotification: (message: Message) => PushNotification | null) => Unsubscribe;
  /** Delivers a notification for an item that the app fetched. */
  deliverNotification: (notification: PushNotification) => void;
  onMessage: Subscribe<PushNotification>;
}
