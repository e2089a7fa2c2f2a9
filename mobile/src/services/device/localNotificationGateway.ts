import type { Subscribe } from '../../utils/emitter';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationChannel =
  'messages' | 'rest' | 'silentRest' | 'reminders' | 'plannedWorkouts';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The deep-link path that a tap opens, such as `workout`. */
  path: string;
  /** `null` shows it at once. */
  triggerAt: number | null;
}

/** System notifications raised by the app itself. They are shown only while it is in the background. */
export interface LocalNotificationGateway {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  /** Replaces a shown notification without a second alert. A dismissed one stays dismissed. */
  updateNotification: (notification: Omit<LocalNotification, 'triggerAt'>) => Promise<void>;
  /** Cancels the notification if it is scheduled, and dismisses it if it is shown. */
  cancelNotification: (id: string) => Promise<void>;
  /** Reports the `path` of a tapped notification. */
  onNotificationOpened: Subscribe<string>;
  /** `false` where the system delays scheduled notifications, as Android 14 does by default. */
  canScheduleExactly: () => Promise<boolean>;
  /** Opens the system setting, and resolves when the user returns. */
  requestExactScheduling: () => Promise<void>;
}
