import { cardRoutes, type CardEvents } from '@rackmates/core/models/cards';
import { profileRoutes } from '@rackmates/core/models/profiles';
import { Image } from 'expo-image';
import { navigationRef, openScreen } from '../../navigation/actions';
import { getServices } from '../../services/appServices';
import { createCardSync, type CardSync } from '../../services/cards/cardSync';
import { restartQueries } from '../../services/queryClient';
import type { AccountSession } from '../accountSession';
import { installCardSync, useCardsStore } from '../cardsStore';
import { getOutbox } from '../syncServices';
import { onWorkoutChange, type WorkoutChange } from '../workoutsStore';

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

/** The session starts before the signed-in screens exist, so this waits for them. */
function reopenDraft(session: AccountSession, cardId: string): void {
  const removeListener = navigationRef.addListener('state', () => {
    if (!navigationRef.getRootState()?.routeNames.includes('CardEditor')) return;
    removeListener();
    openScreen('CardEditor', { cardId });
  });
  session.onStop(removeListener);
}

export function startCards(session: AccountSession): void {
  const { userId, storage } = session;
  const cardSync = createCardSync({ ...getServices(), userId, storage, outbox: getOutbox() });
  installCardSync(cardSync);
  useCardsStore.setState(cardSync.store.getState());
  session.onStop(cardSync.store.subscribe((state) => useCardsStore.setState(state)));
  session.onStop(onWorkoutChange((change) => applyWorkoutChange(cardSync, change)));
  session.onServerEvent('card:update', refetchCardQueries);
  // Crew-mates' selfies must not stay on the device for the next account.
  session.onStop(() => void Image.clearDiskCache());

  const [interruptedCardId] = Object.keys(cardSync.store.getState().drafts);
  if (interruptedCardId) reopenDraft(session, interruptedCardId);
}
