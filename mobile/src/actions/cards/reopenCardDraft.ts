import { navigationRef, openScreen } from '../../navigation/routes/navigation';
import type { AccountSession } from '../../stores/account/accountSession';

/** Reopens a Card Editor that was interrupted, once the signed-in screens exist. */
export function reopenCardDraft(session: AccountSession): void {
  const [cardId] = Object.keys(session.cardSync.store.getState().drafts);
  if (!cardId) return;
  const removeListener = navigationRef.addListener('state', () => {
    if (!navigationRef.getRootState()?.routeNames.includes('CardEditor')) return;
    removeListener();
    openScreen('CardEditor', { cardId });
  });
  session.onStop(removeListener);
}
