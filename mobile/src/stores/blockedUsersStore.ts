import { accountRoutes } from '@rackmates/core/models/accounts';
import {
  publicUserSchema,
  type AccountBootstrap,
  type PublicUser,
} from '@rackmates/core/models/users';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { getServices } from '../services/appServices';
import type { Unsubscribe } from '../utils/emitter';
import { createAccountStore } from './accountStore';
import { getCurrentUser } from './authStore';
import { confirmAction } from './dialogStore';
import { showToast } from './toastStore';

type NamedUser = Pick<PublicUser, 'id' | 'displayName'>;

const stateSchema = z.object({ blockedUsers: z.array(publicUserSchema), revision: z.number() });
type BlockedUsersState = z.infer<typeof stateSchema>;

export const useBlockedUsersStore = createAccountStore<BlockedUsersState>(
  { blockedUsers: [], revision: 0 },
  { key: 'blockedUsers', schema: stateSchema },
);

const selectIds = ({ blockedUsers }: BlockedUsersState): ReadonlySet<string> =>
  new Set(blockedUsers.map(({ id }) => id));

export const useBlockedUserIds = (): ReadonlySet<string> =>
  useBlockedUsersStore(useShallow(selectIds));

export const getBlockedUserIds = (): ReadonlySet<string> =>
  selectIds(useBlockedUsersStore.getState());

export function onBlockedUsersChange(listener: () => void): Unsubscribe {
  return useBlockedUsersStore.subscribe((state, previous) => {
    if (!shallow(selectIds(state), selectIds(previous))) listener();
  });
}

export function applyBlockedUsers({ user, blockedUsers }: AccountBootstrap): void {
  if (user.id === getCurrentUser().id && user.revision >= useBlockedUsersStore.getState().revision)
    useBlockedUsersStore.setState({ blockedUsers, revision: user.revision });
}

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
