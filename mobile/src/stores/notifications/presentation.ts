import { getServices } from '../../services/appServices';
import type { PushNotification } from '../../services/device/pushGateway';
import { isAppInBackground } from '../../utils/appState';
import { createAccountStore } from '../account/accountStore';

export const useMessageBannerStore = createAccountStore<{ banner: PushNotification | null }>({
  banner: null,
});

const pendingOperations = new Set<Promise<void>>();

/** Makes `waitForNotifications` wait for `operation`. */
export function trackOperation(operation: Promise<void>): void {
  const result: Promise<void> = operation
    .catch(console.warn)
    .finally(() => pendingOperations.delete(result));
  pendingOperations.add(result);
}

/** Shows a banner in the open app, and a system notification otherwise. */
export function presentNotification({
  isFromBackgroundTask,
  ...notification
}: PushNotification): void {
  if (!isFromBackgroundTask && !isAppInBackground()) {
    return useMessageBannerStore.setState({ banner: notification });
  }
  trackOperation(
    getServices().localNotifications.scheduleNotification({
      ...notification,
      channel: 'messages',
      triggerAt: null,
    }),
  );
}

/** Replaces the content of a banner or notification that is still shown. */
export function updateNotification(notification: PushNotification): void {
  if (useMessageBannerStore.getState().banner?.id === notification.id)
    useMessageBannerStore.setState({ banner: notification });
  trackOperation(
    getServices().localNotifications.updateNotification({ ...notification, channel: 'messages' }),
  );
}

/** Resolves once the system has applied every presentation, update and withdrawal so far. */
export async function waitForNotifications(): Promise<void> {
  while (pendingOperations.size > 0) await Promise.all(pendingOperations);
}

export function dismissMessageBanner(): void {
  useMessageBannerStore.setState({ banner: null });
}

export function withdrawNotification(id: string): void {
  if (useMessageBannerStore.getState().banner?.id === id) dismissMessageBanner();
  trackOperation(getServices().localNotifications.cancelNotification(id));
}
