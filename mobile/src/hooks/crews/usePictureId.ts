import { useAuthStore } from '../../stores/account/authStore';
import { crewsQuery } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';

/** Returns the picture of the viewer, or of a current crew-mate whom they have not blocked. */
export function usePictureId(userId: string | null): string | null {
  const ownPictureId = useAuthStore(({ user }) =>
    user?.id === userId ? (user.pictureId ?? null) : undefined,
  );
  const matePictureId = useWorkingSet(
    crewsQuery,
    ({ crews }) =>
      crews.flatMap(({ members }) => members).find(({ id }) => id === userId)?.pictureId ?? null,
  );
  if (useBlockedUserIds().has(userId ?? '')) return null;
  return ownPictureId === undefined ? matePictureId : ownPictureId;
}
