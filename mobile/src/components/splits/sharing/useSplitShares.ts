import { splitShareRoutes, type SplitShare } from '@rackmates/core/models/splitShares';
import { useApiQuery } from '../../../hooks/sync/useApiQuery';
import { useBlockedUserIds } from '../../../stores/safety/blockedUsersStore';
import { useShareRefresh } from './useShareRefresh';

/** Returns the shares that the user can open, newest first, and follows those in chats. */
export function useSplitShares(authorId?: string): SplitShare[] {
  const { data } = useApiQuery(splitShareRoutes.listShares, { query: { authorId } });
  const blockedIds = useBlockedUserIds();
  useShareRefresh(splitShareRoutes.listShares);
  return data?.shares.filter((share) => !blockedIds.has(share.authorId)) ?? [];
}
