import type { ReactElement } from 'react';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../services/errorMessages';
import type { OutboxItem } from '../../services/outbox/types';
import { getSession } from '../../stores/account/accountSession';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { layoutStyles } from '../../theme';
import { Button, Row } from '../ui';
import { SyncErrorCard } from './SyncErrorCard';

async function confirmDiscard(item: OutboxItem): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Discard this change?',
    message: `“${item.description}” has changes that are only on this phone. They will be lost.`,
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) getSession().outbox.discardItem(item);
}

export function FailedItemCard({ item }: { item: OutboxItem }): ReactElement {
  return (
    <SyncErrorCard
      icon="sync-problem"
      title={item.description}
      message={USER_MESSAGE_BY_ERROR_CODE[item.errorCode ?? 'internal_error']}
    >
      <Row gap="sm">
        <Button
          label="Retry"
          aria-label={`Retry ${item.description}`}
          variant="tonal"
          size="medium"
          style={layoutStyles.fill}
          onPress={() => getSession().outbox.retryItem(item)}
        />
        <Button
          label="Discard"
          aria-label={`Discard ${item.description}`}
          variant="destructive"
          size="medium"
          style={layoutStyles.fill}
          onPress={() => confirmDiscard(item)}
        />
      </Row>
    </SyncErrorCard>
  );
}
