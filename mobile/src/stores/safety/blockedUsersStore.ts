import { publicUserSchema, type AccountBootstrap } from '@rackmates/core/models/users';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import type { Unsubscribe } from '../../utils/emitter';
import { createAccountStore } from '../account/accountStore';
import { getCurrentUser } from '../account/authStore';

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
