import { cardRoutes, EMPTY_DECORATION, type Card } from '@rackmates/core/models/cards';
import type { Workout } from '@rackmates/core/models/workouts';
import { computeCardStats, listCardBlocks } from '@rackmates/core/rules/cardStats';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useIsWorkoutUnsynced } from '../../hooks/sync/useIsWorkoutUnsynced';
import { resolveCardState, selectCardSources } from '../../services/cards/cardState';
import { isNotFoundError } from '../../services/requestErrors';
import { useCurrentUser } from '../../stores/account/authStore';
import { useCardsStore } from '../../stores/cards/cardsStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { getWorkoutPrs } from '../../stores/records/recordsStore';
import { useWorkout, useWorkoutsStore } from '../../stores/workout/workoutsStore';

export interface CardQuery {
  data: Card | undefined;
  /** The card was deleted or is no longer the viewer's to see. */
  isRemoved: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** `syncedCard` supplies the PR marks, because the device lacks the records before an old workout. */
function buildCardContent(
  workout: Workout,
  author: Card['author'],
  syncedCard: Card | undefined,
): Pick<Card, 'author' | 'stats' | 'note' | 'blocks'> {
  const syncedSets = syncedCard?.blocks.flatMap(({ sets }) => sets);
  const recordSetIds =
    syncedSets?.filter(({ isRecord }) => isRecord).map(({ id }) => id) ??
    getWorkoutPrs(workout).map(({ setId }) => setId);
  return {
    author,
    stats: computeCardStats(workout, getExercise, recordSetIds),
    note: workout.note,
    blocks: listCardBlocks(workout, getExercise, recordSetIds),
  };
}

/**
 * Reads a card from the server, overlaid with what this device holds, so that the user's own cards
 * work offline. Unless `requiresDecoration`, a held workout whose card is unknown shows its stats alone.
 */
export function useCard(cardId: string, { requiresDecoration = false } = {}): CardQuery {
  const user = useCurrentUser();
  const workout = useWorkout(cardId);
  const isUnsynced = useIsWorkoutUnsynced(cardId);
  const {
    data: cachedCard,
    error,
    refetch,
  } = useApiQuery(cardRoutes.getCard, { params: { cardId } }, { isEnabled: !isUnsynced });
  const isWorkoutDeleted = useWorkoutsStore(({ deletedWorkoutIds }) =>
    deletedWorkoutIds.includes(cardId),
  );
  const isRemoved = isWorkoutDeleted || isNotFoundError(error);
  const fetchedCard = isRemoved ? undefined : cachedCard;
  const state = useCardsStore(
    useShallow((cards) => resolveCardState(cardId, selectCardSources(cards, cardId), fetchedCard)),
  );

  // The device's workout follows every edit, whereas `fetchedCard` can predate the latest one.
  const content = useMemo(
    () =>
      workout?.status === 'finished'
        ? buildCardContent(workout, user, isUnsynced ? undefined : fetchedCard)
        : fetchedCard,
    [fetchedCard, isUnsynced, user, workout],
  );
  const data = useMemo((): Card | undefined => {
    if (!content || (!state && requiresDecoration)) return undefined;
    const status = workout?.importId ? 'imported' : 'draft';
    return {
      ...content,
      id: cardId,
      status,
      decoration: EMPTY_DECORATION,
      updatedAt: 0,
      revision: 0,
      ...state,
    };
  }, [cardId, content, requiresDecoration, state, workout]);

  return { data, isRemoved, error, refetch };
}
