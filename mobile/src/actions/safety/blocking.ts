import type { Message } from '@rackmates/core/models/messages';
import { type PublicUser } from '@rackmates/core/models/users';
import { showDialog } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { setUserBlocked } from '../../stores/safety/blockedUsersStore';
import { openUserReport } from '../../stores/safety/userReportStore';

type NamedUser = Pick<PublicUser, 'id' | 'displayName'>;

/** Asks first. A block hides `message`, so the dialog also offers to report it. */
export async function confirmBlockUser(
  { id, displayName }: NamedUser,
  message?: Message,
): Promise<void> {
  const choice = await showDialog({
    title: `Block ${displayName}?`,
    message:
      "You won't see their posts, and neither of you can message or challenge the other. They aren't notified.",
    actions: [
      { label: 'Block', value: 'block', variant: 'destructive' },
      { label: 'Block and report', value: 'report', variant: 'secondary' },
    ],
  });
  if (choice === null) return;
  await setUserBlocked(id, true);
  if (choice === 'report') openUserReport({ userId: id, message });
  else showToast({ message: `${displayName} is blocked` });
}

export async function unblockUser({ id, displayName }: NamedUser): Promise<void> {
  await setUserBlocked(id, false);
  showToast({ message: `${displayName} is unblocked` });
}
