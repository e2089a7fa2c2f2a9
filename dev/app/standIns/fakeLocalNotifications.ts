import type {
  LocalNotification,
  LocalNotificationGateway,
} from '@rackmates/mobile/src/services/device/localNotificationGateway';
import { createEmitter } from '@rackmates/mobile/src/utils/emitter';
import { create } from 'zustand';

/** The scheduled and shown notifications, which the dev panel lists. */
export const useFakeNotifications = create<LocalNotification[]>(() => []);

const openedPaths = createEmitter<string>();

function replaceNotification(id: string, ...replacements: LocalNotification[]): Promise<void> {
  useFakeNotifications.setState(
    (notifications) => [
      ...notifications.filter((notification) => notification.id !== id),
      ...replacements,
    ],
    true,
  );
  return Promise.resolve();
}

export function openFakeNotification({ id, path }: LocalNotification): void {
  void replaceNotification(id);
  openedPaths.emit(path);
}

export const fakeLocalNotifications: LocalNotificationGateway = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
  scheduleNotification: (notification) => replaceNotification(notification.id, notification),
  async updateNotification(content) {
    if (useFakeNotifications.getState().some(({ id }) => id === content.id))
      await replaceNotification(content.id, { ...content, triggerAt: null });
  },
  cancelNotification: (id) => replaceNotification(id),
  onNotificationOpened: openedPaths.subscribe,
  canScheduleExactly: () => Promise.resolve(true),
  requestExactScheduling: () => Promise.resolve(),
};
