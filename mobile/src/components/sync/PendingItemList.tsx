import type { ReactElement } from 'react';
import type { OutboxItem } from '../../services/outbox/types';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { formatCount } from '../../utils/format';
import { ListRow, ListSection, Notice } from '../ui';

const MAX_LISTED_ITEMS = 50;

export function PendingItemList({ items }: { items: readonly OutboxItem[] }): ReactElement {
  const isOffline = useIsOffline();
  const unlistedCount = items.length - MAX_LISTED_ITEMS;
  return (
    <>
      <ListSection title="Waiting to sync">
        {items.slice(0, MAX_LISTED_ITEMS).map(({ kind, id, description, status }) => (
          <ListRow
            key={`${kind}:${id}`}
            icon={status === 'blocked' ? 'pause-circle-outline' : 'schedule'}
            title={description}
            subtitle={status === 'blocked' ? "Held up by a change that couldn't sync" : undefined}
          />
        ))}
        {unlistedCount > 0 && (
          <ListRow icon="more-horiz" title={formatCount(unlistedCount, 'more change')} />
        )}
      </ListSection>
      {isOffline && (
        <Notice
          icon="cloud-off"
          message="You're offline. Carry on lifting: this syncs by itself when you're back online."
        />
      )}
    </>
  );
}
