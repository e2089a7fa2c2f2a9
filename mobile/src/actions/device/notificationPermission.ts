import { z } from 'zod';
import { DEVICE_SETTING_KEYS } from '../../services/accountCleanup';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../../stores/account/accountStore';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { confirmOpenSystemSettings } from './systemSettings';

const usePromptStore = createAccountStore(
  { hasPrompted: false, hasOfferedExactScheduling: false },
  {
    key: DEVICE_SETTING_KEYS.notificationPrompt,
    getSchema: () => z.object({ hasPrompted: z.boolean(), hasOfferedExactScheduling: z.boolean() }),
  },
);

/** Shows the system prompt on the first call for this account; later calls resolve `false`. */
export async function requestNotificationsOnce(): Promise<boolean> {
  if (usePromptStore.getState().hasPrompted) return false;
  usePromptStore.setState({ hasPrompted: true });
  await getServices().localNotifications.requestPermission();
  return true;
}

/**
 * An inexact rest alert can be minutes late, and the system has no prompt of its own for that.
 * Resolves whether the user opened the setting.
 */
export async function offerExactSchedulingOnce(): Promise<boolean> {
  if (usePromptStore.getState().hasOfferedExactScheduling) return false;
  const { getPermission, canScheduleExactly, requestExactScheduling } =
    getServices().localNotifications;
  if ((await getPermission()) !== 'granted') return false;
  usePromptStore.setState({ hasOfferedExactScheduling: true });
  if (await canScheduleExactly()) return false;
  const isConfirmed = await confirmAction({
    title: 'Get rest alerts on time',
    message: 'Android may delay them by minutes unless you allow Alarms & reminders.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await requestExactScheduling();
  return isConfirmed;
}

/** For a setting that needs notifications; explains a refusal with `purpose`, as in "get goal reminders". */
export async function ensureNotificationsAllowed(purpose: string): Promise<boolean> {
  if ((await getServices().localNotifications.requestPermission()) === 'granted') return true;
  await confirmOpenSystemSettings(
    'Notifications are off',
    `Allow notifications for Rackmates in your phone's settings to ${purpose}.`,
  );
  return false;
}
