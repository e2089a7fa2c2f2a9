import { getServices } from '../../services/appServices';
import type { PushNotification } from '../../services/device/pushGateway';
import { isAppInBackground } from '../../utils/appState';
import { createAccountStore } from '../account/accountStore';

export const useMessageBannerStore = createAccountStore<{ banner: PushNotification | null }>({
  banner: null,
});

const pendingNotifications = new Set<Promise<void>>();

/** Shows a banner in the open app, and a system notification otherwise. */
export function presentNotification({
  isFromBackgroundTask,
  ...notification
}: PushNotification): void {
  if (!isFromBackgroundTask && !isAppInBackground()) {
    return useMessageBannerStore.setState({ banner: notification });
  }
  const scheduling: Promise<void> = getServices()
    .localNotifications.scheduleNotification({
      ...notification,
      channel: 'messages',
      triggerAt: null,
    })
    .catch(console.warn)
    .finally(() => pendingNotifications.delete(scheduling));
  pendingNotifications.add(scheduling);
}

/** Resolves once the system has every notification that was presented so far. */
export async function waitForNotifications(): Promise<void> {
  await Promise.all(pendingNotifications);
}

export function dismissMessageBanner(): void {
  useMessageBannerStore.setState({ banner: null });
}

export function withdrawNotification(id: string): void {
  if (useMessageBannerStore.getState().banner?.id === id) dismissMessageBanner();
  getServices().localNotifications.cancelNotification(id).catch(console.warn);
}
