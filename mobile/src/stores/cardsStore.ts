import type { CardSync, CardSyncState } from '../services/cards/cardSync';
import { createAccountStore } from './accountStore';

export const useCardsStore = createAccountStore<CardSyncState>({
  drafts: {},
  changes: {},
  recentCards: [],
});

let installedCardSync: CardSync | undefined;

export function installCardSync(cardSync: CardSync): void {
  installedCardSync = cardSync;
}

export function getCardSync(): CardSync {
  if (!installedCardSync) throw new Error('getCardSync was called before sign-in');
  return installedCardSync;
}

/** For a workout that was finished without opening the Card Editor. */
export function postCardStats(workoutId: string): void {
  getCardSync().postStats(workoutId);
}
