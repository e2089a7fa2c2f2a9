import { cardRoutes, EMPTY_DECORATION, type Card } from '@rackmates/core/models/cards';
import type { PersonalRecord } from '@rackmates/core/models/records';
import type { Workout } from '@rackmates/core/models/workouts';
import { computeCardStats, listCardBlocks } from '@rackmates/core/rules/cardStats';
import { finishWorkout } from '@rackmates/core/rules/editing/workouts';
import { listRecordSetIds } from '@rackmates/core/rules/records';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useIsWorkoutUnsynced } from '../../hooks/sync/useIsWorkoutUnsynced';
import { getNow } from '../../services/appServices';
import { resolveCardState, selectCardSources } from '../../services/cards/cardState';
import { getWorkoutDetail } from '../../services/history/reads/workoutReads';
import { isNotFoundError } from '../../services/requestErrors';
import { getCurrentUser, useCurrentUser } from '../../stores/account/authStore';
import { useCardsStore } from '../../stores/cards/cardsStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { getWorkoutPrs } from '../../stores/records/recordsStore';
import { findActiveWorkout } from '../../stores/workout/activeWorkout';
import { useWorkout } from '../../stores/workout/workoutsStore';

export interface CardQuery {
  data: Card | undefined;
  /** The card was deleted or is no longer the viewer's to see. */
  isRemoved: boolean;
  error: unknown;
  refetch: () => unknown;
}

const UNDECORATED_STATE = { decoration: EMPTY_DECORATION, updatedAt: 0, revision: 0 };

function buildCardContent(
  workout: Workout,
  author: Card['author'],
  prs: readonly PersonalRecord[],
): Pick<Card, 'author' | 'stats' | 'note' | 'blocks'> {
  const recordSetIds = listRecordSetIds(prs, workout.id);
  return {
    author,
    stats: computeCardStats(workout, getExercise, recordSetIds),
    note: workout.note,
    blocks: listCardBlocks(workout, getExercise, recordSetIds),
  };
}

/** Returns the card that the active workout `workoutId` would get if it were finished now. */
export function buildCardPreview(workoutId: string): Card | undefined {
  const activeWorkout = findActiveWorkout(workoutId);
  if (!activeWorkout) return undefined;
  const workout = finishWorkout(activeWorkout, getNow(), getNow());
  const content = buildCardContent(workout, getCurrentUser(), getWorkoutPrs(workout));
  return { ...content, ...UNDECORATED_STATE, id: workoutId, status: 'draft' };
}

/**
 * Reads an own card from the device, and any other from the server. Unless `requiresDecoration`,
 * an own workout whose card is unknown shows its stats alone.
 */
export function useCard(cardId: string, { requiresDecoration = false } = {}): CardQuery {
  const user = useCurrentUser();
  const { data: detail, isPending: isReading } = useHistoryQuery(getWorkoutDetail, cardId);
  const stored = detail?.status === 'finished' ? detail : undefined;
  // A recent workout is in memory too, so that Finish shows its card without waiting for SQLite.
  const workout = useWorkout(cardId) ?? stored?.workout;
  const isEnabled = !useIsWorkoutUnsynced(cardId) && !stored?.card;
  const query = useApiQuery(cardRoutes.getCard, { params: { cardId } }, { isEnabled });
  const isRemoved = detail?.status === 'deleted' || (!stored && isNotFoundError(query.error));
  const fetchedCard = isRemoved ? undefined : query.data;
  const state = useCardsStore(
    useShallow((cards) =>
      resolveCardState(cardId, selectCardSources(cards, cardId), stored?.card ?? fetchedCard),
    ),
  );

  const content = useMemo(
    () =>
      workout?.status === 'finished'
        ? buildCardContent(workout, user, stored?.prs ?? getWorkoutPrs(workout))
        : fetchedCard,
    [fetchedCard, stored, user, workout],
  );
  const data = useMemo((): Card | undefined => {
    if (!content || (!state && requiresDecoration)) return undefined;
    const status = workout?.importId ? 'imported' : 'draft';
    return {
      ...content,
      id: cardId,
      status,
      ...UNDECORATED_STATE,
      ...state,
    };
  }, [cardId, content, requiresDecoration, state, workout]);

  return { data, isRemoved, error: isReading ? null : query.error, refetch: query.refetch };
}
