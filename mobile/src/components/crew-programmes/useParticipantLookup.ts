import type { PublicUser } from '@rackmates/core/models/users';
import { useCurrentUserId } from '../../stores/account/authStore';
import { findPublicUser, useCrews } from '../../stores/crews/crewsStore';
import { getParticipantName } from '../../utils/challengeText';

type ParticipantLookup = (userId: string) => { user: PublicUser | null; name: string };

export function useParticipantLookup(): ParticipantLookup {
  const crews = useCrews();
  const viewerId = useCurrentUserId();
  return (userId) => {
    const user = findPublicUser(crews, userId) ?? null;
    return { user, name: getParticipantName(user, viewerId) };
  };
}
