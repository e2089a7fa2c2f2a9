import { splitShareRoutes, type SplitShare } from '@rackmates/core/models/splitShares';
import { useEffect } from 'react';
import { useApiQuery } from '../../../hooks/sync/useApiQuery';
import { getServices } from '../../../services/appServices';
import { useBlockedUserIds } from '../../../stores/safety/blockedUsersStore';
import { invalidateRoutes } from '../../../stores/sync/queries';

const refreshShares = (): void => invalidateRoutes(splitShareRoutes.listShares);

/** Returns the shares that the user can open, newest first, and follows those in chats. */
export function useSplitShares(authorId?: string): SplitShare[] {
  const { data } = useApiQuery(splitShareRoutes.listShares, { query: { authorId } });
  const blockedIds = useBlockedUserIds();
  useEffect(() => {
    const { onServerEvent } = getServices().socketClient;
    const subscriptions = [
      onServerEvent('message:new', ({ attachment }) => {
        if (attachment?.type === 'split') refreshShares();
      }),
      onServerEvent('message:delete', refreshShares),
      onServerEvent('split:update', refreshShares),
      onServerEvent('thread:update', refreshShares),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, []);
  return data?.shares.filter((share) => !blockedIds.has(share.authorId)) ?? [];
}
