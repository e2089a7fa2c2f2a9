import { z } from 'zod';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../accountStore';
import { offerSystemSettings } from '../systemSettings';

const usePromptStore = createAccountStore(
  { hasPrompted: false },
  { key: 'notificationPrompt', schema: z.object({ hasPrompted: z.boolean() }) },
);

/** Shows the system prompt at the first moment of need, and never again uninvited. */
export async function requestNotificationsOnce(): Promise<void> {
  if (usePromptStore.getState().hasPrompted) return;
  usePromptStore.setState({ hasPrompted: true });
  await getServices().localNotifications.requestPermission();
}

/** For a setting that needs notifications; explains a refusal with `purpose`, as in "get goal reminders". */
export async function ensureNotificationsAllowed(purpose: string): Promise<boolean> {
  if ((await getServices().localNotifications.requestPermission()) === 'granted') return true;
  await offerSystemSettings(
    'Notifications are off',
    `Allow notifications for Rackmates in your settings to ${purpose}.`,
  );
  return false;
}
