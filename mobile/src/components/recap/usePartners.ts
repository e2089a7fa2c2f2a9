import type { Recap } from '@rackmates/core/statistics/recap';
import { useCrewMates } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import type { Partner } from './recapPages';

/** Names the partners who are still crew-mates and are not blocked. */
export function usePartners({ partners }: Recap): Partner[] {
  const crewMates = useCrewMates();
  const blockedIds = useBlockedUserIds();
  return partners.flatMap(({ userId, workoutCount }) => {
    const mate = crewMates.find(({ id }) => id === userId && !blockedIds.has(id));
    return mate ? { name: mate.displayName, workoutCount } : [];
  });
}
