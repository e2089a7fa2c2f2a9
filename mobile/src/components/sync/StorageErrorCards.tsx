import type { ReactElement } from 'react';
import { getSession } from '../../stores/account/accountSession';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { useSyncStatusStore } from '../../stores/sync/syncStatusStore';
import { formatCount } from '../../utils/format';
import { Button } from '../ui';
import { SyncErrorCard } from './SyncErrorCard';

function retryWrites(): Promise<void> {
  return getSession()
    .storage.flushWrites()
    .catch(() => showToast({ message: "Still can't save. Free up more space.", isError: true }));
}

async function confirmDiscard(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Discard unreadable data?',
    message: 'Anything in it that never synced will be lost. Everything in your account stays.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) await getSession().storage.discardUnreadableValues();
}

export function StorageErrorCards(): ReactElement {
  const hasFailedWrites = useSyncStatusStore((status) => status.hasFailedWrites);
  const unreadableCount = useSyncStatusStore((status) => status.unreadableCount);
  return (
    <>
      {hasFailedWrites && (
        <SyncErrorCard
          icon="sd-card-alert"
          title="Can't save to this phone"
          message="Its storage may be full. Free up some space, and keep Rackmates open until your latest changes are saved or synced."
        >
          <Button label="Try saving again" variant="tonal" size="medium" onPress={retryWrites} />
        </SyncErrorCard>
      )}
      {unreadableCount > 0 && (
        <SyncErrorCard
          icon="report-problem"
          title={`${formatCount(unreadableCount, 'saved item')} can't be read`}
          message="The data is damaged or comes from a newer version of Rackmates. It stays on this phone untouched, and updating the app may bring it back."
        >
          <Button
            label="Discard unreadable data"
            variant="destructive"
            size="medium"
            onPress={confirmDiscard}
          />
        </SyncErrorCard>
      )}
    </>
  );
}
