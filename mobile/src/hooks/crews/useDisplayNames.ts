import { findPublicUser, useCrews } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

/** Omits users who are blocked or in none of the viewer's crews. */
export function useDisplayNames(userIds: readonly string[]): string[] {
  const crews = useCrews();
  const blockedUserIds = useBlockedUserIds();
  return userIds
    .filter((userId) => !blockedUserIds.has(userId))
    .flatMap((userId) => findPublicUser(crews, userId)?.displayName ?? []);
}
