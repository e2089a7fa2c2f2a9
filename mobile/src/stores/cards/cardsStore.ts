import type { CardSyncState } from '../../services/cards/cardSync';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';

export const useCardsStore = createAccountStore<CardSyncState>({
  drafts: {},
  changes: {},
  recentCards: [],
});

/** For a workout that was finished without opening the Card Editor. */
export function postCardStats(workoutId: string): void {
  getSession().cardSync.postStats(workoutId);
}
