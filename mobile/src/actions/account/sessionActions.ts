import { accountRoutes, DELETE_CONFIRMATION } from '@rackmates/core/models/accounts';
import { authRoutes, type EmailChange, type PasswordChange } from '@rackmates/core/models/auth';
import { getServices } from '../../services/appServices';
import { queueSessionRevocation } from '../../services/sessionRevocation';
import { applyUser } from '../../stores/account/authStore';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { endAccountSession } from './accountLifecycle';
import { retryWithPasswords, type UnconfirmedPasswords } from './passwordRetry';

/** Needs no network: `useSessionRevocation` tells the server as soon as it can. */
export async function signOut(): Promise<void> {
  const services = getServices();
  const token = services.credentials.getToken();
  if (token) await queueSessionRevocation(services, token);
  await endAccountSession('signOut');
}

/** Returns whether the user confirmed. */
export async function confirmDeviceSignOut(deviceId: string, deviceName: string): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Sign out ${deviceName}?`,
    message: "Anything it hasn't synced stays on it until you sign in there again.",
    confirmLabel: 'Sign out',
  });
  if (isConfirmed)
    await getServices().apiClient.callRoute(authRoutes.signOutDevice, { params: { deviceId } });
  return isConfirmed;
}

export async function sendPasswordChange(body: PasswordChange): Promise<void> {
  applyUser(await getServices().apiClient.callRoute(authRoutes.changePassword, { body }));
}

export async function changePassword(
  change: PasswordChange,
  unconfirmedPasswords: UnconfirmedPasswords,
): Promise<void> {
  const { password } = change;
  await retryWithPasswords(sendPasswordChange(change), unconfirmedPasswords, (currentPassword) =>
    sendPasswordChange({ password, currentPassword }),
  );
  showToast({ message: 'Password saved' });
}

export async function changeEmail(body: EmailChange): Promise<void> {
  applyUser(await getServices().apiClient.callRoute(authRoutes.changeEmail, { body }));
  showToast({ message: 'E-mail saved' });
}

/** After a lost response, the next request or socket connection fails with `account_deleted`. */
export async function deleteAccount(): Promise<void> {
  const query = { confirmation: DELETE_CONFIRMATION } as const;
  await getServices().apiClient.callRoute(accountRoutes.deleteAccount, { query });
  await endAccountSession('accountDeleted');
}
