import type { ReactElement } from 'react';
import { FailedItemCard } from '../components/sync/FailedItemCard';
import { PendingItemList } from '../components/sync/PendingItemList';
import { StorageErrorCards } from '../components/sync/StorageErrorCards';
import { Button, EmptyState, Notice, Screen, ScreenHeader } from '../components/ui';
import { syncPendingItems, useSyncStatusStore } from '../stores/sync/syncStatusStore';

export function SyncStatusScreen(): ReactElement {
  const { items, hasFailedWrites, isUpgradeRequired, unreadableCount } = useSyncStatusStore();
  const failedItems = items.filter(({ status }) => status === 'failed');
  const waitingItems = items.filter(({ status }) => status !== 'failed');
  const canSync = !isUpgradeRequired && items.some(({ status }) => status === 'pending');
  return (
    <Screen
      header={<ScreenHeader title="Sync" />}
      footer={canSync && <Button label="Sync now" icon="sync" onPress={syncPendingItems} />}
    >
      {isUpgradeRequired && (
        <Notice
          icon="system-update"
          message="This version of Rackmates is too old to sync. Update it in your phone's app store. Everything you log stays on this phone and syncs after the update."
        />
      )}
      <StorageErrorCards />
      {failedItems.map((item) => (
        <FailedItemCard key={`${item.kind}:${item.id}`} item={item} />
      ))}
      {waitingItems.length > 0 && <PendingItemList items={waitingItems} />}
      {items.length === 0 && !hasFailedWrites && !isUpgradeRequired && unreadableCount === 0 && (
        <EmptyState
          icon="cloud-done"
          title="Everything is synced"
          message="Every set is saved on this phone first, so you can log without a signal."
        />
      )}
    </Screen>
  );
}
