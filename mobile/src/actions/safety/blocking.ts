import { type PublicUser } from '@rackmates/core/models/users';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { setUserBlocked } from '../../stores/safety/blockedUsersStore';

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
  await setUserBlocked(id, true);
  showToast({ message: `${displayName} is blocked` });
  return true;
}

export async function unblockUser({ id, displayName }: NamedUser): Promise<void> {
  await setUserBlocked(id, false);
  showToast({ message: `${displayName} is unblocked` });
}
