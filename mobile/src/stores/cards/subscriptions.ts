import { cardRoutes, type CardEvents } from '@rackmates/core/models/cards';
import { profileRoutes } from '@rackmates/core/models/profiles';
import { Image } from 'expo-image';
import { type CardSync } from '../../services/cards/cardSync';
import type { AccountSession } from '../account/accountSession';
import { restartQueries } from '../sync/queries';
import { onWorkoutChange, type WorkoutChange } from '../workout/workoutsStore';
import { useCardsStore } from './cardsStore';

function applyWorkoutChange(
  cardSync: CardSync,
  { workoutId, previous, current, origin }: WorkoutChange,
): void {
  if (!current) return cardSync.evictCard(workoutId);
  if (origin !== 'device' || current.status !== 'finished') return;
  const isAddedPastWorkout = !previous && current.revision === 0;
  if (previous?.status === 'active') cardSync.createDraft(workoutId);
  else if (isAddedPastWorkout) cardSync.postStats(workoutId);
}

function refetchCardQueries({ authorId, cardIds }: CardEvents['card:update']): void {
  for (const cardId of cardIds) restartQueries([cardRoutes.getCard.path, { params: { cardId } }]);
  // A card follows every workout, so its event also invalidates the author's ranks, records and trends.
  for (const { path } of Object.values(profileRoutes)) {
    restartQueries([path, { params: { userId: authorId } }]);
  }
}

export function startCards(session: AccountSession): void {
  const { cardSync } = session;
  useCardsStore.setState(cardSync.store.getState());
  session.onStop(cardSync.store.subscribe((state) => useCardsStore.setState(state)));
  session.onStop(onWorkoutChange((change) => applyWorkoutChange(cardSync, change)));
  session.onServerEvent('card:update', refetchCardQueries);
  // Crew-mates' selfies must not stay on the device for the next account.
  session.onStop(() => void Image.clearDiskCache());
}
