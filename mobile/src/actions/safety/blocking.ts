import { accountRoutes } from '@rackmates/core/models/accounts';
import { type PublicUser } from '@rackmates/core/models/users';
import { getServices } from '../../services/appServices';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { applyBlockedUsers } from '../../stores/safety/blockedUsersStore';

type NamedUser = Pick<PublicUser, 'id' | 'displayName'>;

/** Asks first, and resolves whether the user was blocked. */
export async function confirmBlockUser({ id, displayName }: NamedUser): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Block ${displayName}?`,
    message:
      "You won't see their posts, and neither of you can message or challenge the other. They aren't notified.",
    confirmLabel: 'Block',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  const { apiClient } = getServices();
  applyBlockedUsers(await apiClient.request(accountRoutes.blockUser, { params: { userId: id } }));
  showToast({ message: `${displayName} is blocked` });
  return true;
}

export async function unblockUser({ id, displayName }: NamedUser): Promise<void> {
  const { apiClient } = getServices();
  applyBlockedUsers(await apiClient.request(accountRoutes.unblockUser, { params: { userId: id } }));
  showToast({ message: `${displayName} is unblocked` });
}
