import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../services/errorMessages';
import { useCardsStore } from '../../stores/cards/cardsStore';
import { Button, Notice } from '../ui';

/** Renders nothing once the server has the card's latest change. */
export function CardSyncNotice({ cardId }: { cardId: string }): ReactElement | null {
  const sync = useCardsStore(({ changes }) => changes[cardId]?.sync);
  if (!sync) return null;
  return sync.status === 'failed' ? (
    <Notice
      tone="error"
      message={`This card wasn't sent. ${USER_MESSAGE_BY_ERROR_CODE[sync.errorCode]}`}
    >
      <Button
        label="Review"
        variant="link"
        size="medium"
        onPress={() => openScreen('SyncStatus')}
      />
    </Notice>
  ) : (
    <Notice
      icon="schedule"
      message="Saved on this phone. Your crew sees the change once it's sent."
    />
  );
}
