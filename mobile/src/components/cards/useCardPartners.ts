import { cardRoutes, type Card } from '@rackmates/core/models/cards';
import { useState } from 'react';
import { useDisplayNames } from '../../hooks/crews/useDisplayNames';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useIsWorkoutUnsynced } from '../../hooks/sync/useIsWorkoutUnsynced';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrewMates } from '../../stores/crews/crewsStore';
import { useLiveWorkoutsStore } from '../../stores/live/liveWorkoutsStore';
import { getWorkout } from '../../stores/workout/workoutsStore';
import { joinNames } from '../../utils/userNames';

/** Returns "with Maya and Jo", or an empty text while no partner is known. */
export function usePartnerText(cardId: string, mayHavePartners = true): string {
  const isEnabled = !useIsWorkoutUnsynced(cardId) && mayHavePartners;
  const { data } = useApiQuery(cardRoutes.listCardPartners, { params: { cardId } }, { isEnabled });
  const names = useDisplayNames(data?.userIds ?? []);
  return names.length > 0 ? `with ${joinNames(names)}` : '';
}

/**
 * Returns "Alex" or "Alex with Maya". An own card is built on the device, which knows who joined
 * only the workout that has just ended.
 */
export function useLifterNames({ id, author, stats, status }: Card): string {
  const [wasPosted] = useState(status === 'posted');
  const isAuthor = useCurrentUserId() === author.id;
  const hasCrewMates = useCrewMates().length > 0;
  const hasJoiner = useLiveWorkoutsStore(({ workoutsByUserId }) =>
    Object.values(workoutsByUserId).some(({ groupId }) => groupId === id),
  );
  const isJoined = stats.isJoined === true || hasJoiner || Boolean(getWorkout(id)?.joinedWorkoutId);
  const partnerText = usePartnerText(id, isJoined || (isAuthor && hasCrewMates && wasPosted));
  return partnerText ? `${author.displayName} ${partnerText}` : author.displayName;
}
