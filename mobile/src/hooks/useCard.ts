import { cardRoutes, EMPTY_DECORATION, type Card } from '@rackmates/core/models/cards';
import { ApiError } from '@rackmates/core/models/errors';
import type { Workout } from '@rackmates/core/models/workouts';
import { computeCardStats, listCardBlocks } from '@rackmates/core/rules/cardStats';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { resolveCardState } from '../services/cards/cardState';
import { useCurrentUser } from '../stores/authStore';
import { useCardsStore } from '../stores/cardsStore';
import { getExercise } from '../stores/exercisesStore';
import { getRecordExerciseIds } from '../stores/recordsStore';
import { useWorkout, useWorkoutsStore } from '../stores/workoutsStore';
import { useApiQuery } from './useApiQuery';

export interface CardQuery {
  data: Card | undefined;
  /** The card was deleted or is no longer the viewer's to see. */
  isRemoved: boolean;
  error: unknown;
  refetch: () => unknown;
}

function buildCardContent(
  workout: Workout,
  author: Card['author'],
): Pick<Card, 'author' | 'stats' | 'note' | 'blocks'> {
  return {
    author,
    stats: computeCardStats(workout, getExercise, getRecordExerciseIds(workout)),
    note: workout.note,
    blocks: listCardBlocks(workout, getExercise),
  };
}

/**
 * Reads a card from the server, overlaid with what this device holds, so that the user's own cards
 * work offline. Unless `requiresDecoration`, a held workout whose card is unknown shows its stats alone.
 */
export function useCard(cardId: string, { requiresDecoration = false } = {}): CardQuery {
  const user = useCurrentUser();
  const workout = useWorkout(cardId);
  const isUnsynced = useWorkoutsStore(({ unsyncedWorkouts }) =>
    unsyncedWorkouts.some(({ id }) => id === cardId),
  );
  const {
    data: cachedCard,
    error,
    refetch,
  } = useApiQuery(cardRoutes.getCard, { params: { cardId } }, { isEnabled: !isUnsynced });
  const isWorkoutDeleted = useWorkoutsStore(({ deletedWorkoutIds }) =>
    deletedWorkoutIds.includes(cardId),
  );
  const isRemoved = isWorkoutDeleted || (error instanceof ApiError && error.code === 'not_found');
  const fetchedCard = isRemoved ? undefined : cachedCard;
  const localSources = useCardsStore(
    useShallow(({ drafts, changes, recentCards }) => ({
      recentCard: recentCards.find(({ id }) => id === cardId),
      change: changes[cardId]?.entity,
      hasDraft: cardId in drafts,
    })),
  );

  const data = useMemo((): Card | undefined => {
    const state = resolveCardState(cardId, { ...localSources, fetchedCard });
    const isLocal = workout?.status === 'finished' && (isUnsynced || !fetchedCard);
    const content = isLocal ? buildCardContent(workout, user) : fetchedCard;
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
  }, [cardId, fetchedCard, isUnsynced, localSources, requiresDecoration, user, workout]);

  return { data, isRemoved, error, refetch };
}
