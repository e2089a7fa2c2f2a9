import { accountRoutes, DELETE_CONFIRMATION } from '@rackmates/core/models/accounts';
import { authRoutes, type PasswordChange } from '@rackmates/core/models/auth';
import { getServices } from '../../services/appServices';
import { queueSessionRevocation } from '../../services/sessionRevocation';
import { applyUser } from '../../stores/account/authStore';
import { showToast } from '../../stores/overlays/toastStore';
import { endAccountSession } from './accountLifecycle';

/** Needs no network: `useSessionRevocation` tells the server as soon as it can. */
export async function signOut(): Promise<void> {
  const services = getServices();
  const token = services.credentials.getToken();
  if (token) await queueSessionRevocation(services, token);
  await endAccountSession('signOut');
}

export async function changePassword(body: PasswordChange): Promise<void> {
  applyUser(await getServices().apiClient.request(authRoutes.changePassword, { body }));
  showToast({ message: 'Password saved' });
}

/** After a lost response, the next request or socket connection fails with `account_deleted`. */
export async function deleteAccount(): Promise<void> {
  const query = { confirmation: DELETE_CONFIRMATION } as const;
  await getServices().apiClient.request(accountRoutes.deleteAccount, { query });
  await endAccountSession('accountDeleted');
}
