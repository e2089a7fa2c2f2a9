import { accountRoutes } from '@rackmates/core/models/accounts';
import { publicUserSchema, type AccountBootstrap } from '@rackmates/core/models/users';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { getServices } from '../../services/appServices';
import type { Unsubscribe } from '../../utils/emitter';
import { selectLatestRevision } from '../../utils/revisions';
import { applyUser } from '../account/authStore';
import { defineWorkingSetQuery, useWorkingSet } from '../sync/workingSetQuery';

const createStateSchema = () =>
  z.object({ blockedUsers: z.array(publicUserSchema), revision: z.number() });
type BlockedUsersState = z.infer<ReturnType<typeof createStateSchema>>;

const selectBlockedUsers = ({ user, blockedUsers }: AccountBootstrap): BlockedUsersState => ({
  blockedUsers,
  revision: user.revision,
});

/** Its route also returns the profile, so a refetch refreshes both. */
export const blockedUsersQuery = defineWorkingSetQuery<BlockedUsersState>({
  storageKey: 'blockedUsers',
  getSchema: createStateSchema,
  emptyData: { blockedUsers: [], revision: 0 },
  selectFromBootstrap: ({ account }) => selectBlockedUsers(account),
  async fetchData() {
    const account = await getServices().apiClient.callRoute(accountRoutes.getAccount);
    applyUser(account.user);
    return selectBlockedUsers(account);
  },
});

export async function setUserBlocked(userId: string, isBlocked: boolean): Promise<void> {
  const route = isBlocked ? accountRoutes.blockUser : accountRoutes.unblockUser;
  await blockedUsersQuery.applyMutation(
    getServices().apiClient.callRoute(route, { params: { userId } }),
    (state, account) => selectLatestRevision(state, selectBlockedUsers(account)),
  );
}

const selectIds = ({ blockedUsers }: BlockedUsersState): ReadonlySet<string> =>
  new Set(blockedUsers.map(({ id }) => id));

export const useBlockedUserIds = (): ReadonlySet<string> =>
  useWorkingSet(blockedUsersQuery, useShallow(selectIds));

export const getBlockedUserIds = (): ReadonlySet<string> => selectIds(blockedUsersQuery.getData());

export function onBlockedUsersChange(listener: () => void): Unsubscribe {
  return blockedUsersQuery.subscribe((state, previous) => {
    if (!shallow(selectIds(state), selectIds(previous))) listener();
  });
}
