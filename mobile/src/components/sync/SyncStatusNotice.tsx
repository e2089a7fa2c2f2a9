import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';
import { openScreen } from '../../navigation/routes/navigation';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { useSyncStatusStore, type SyncStatus } from '../../stores/sync/syncStatusStore';
import { formatCount } from '../../utils/format';
import { Icon, Notice, Touchable } from '../ui';

interface StatusSummary {
  message: string;
  isError: boolean;
}

/** Pending items count only once they are delayed, so that a tick does not flash the notice. */
function summarizeStatus(status: SyncStatus, isOffline: boolean): StatusSummary | null {
  const { items, isRetrying, hasFailedWrites, unreadableCount } = status;
  const failedCount = items.filter((item) => item.status === 'failed').length;
  if (hasFailedWrites) {
    return { message: "Can't save to this phone. Free up some space.", isError: true };
  }
  if (failedCount > 0) {
    return { message: `${formatCount(failedCount, 'change')} couldn't sync`, isError: true };
  }
  if (unreadableCount > 0) return { message: "Some saved data can't be read", isError: true };
  if (status.isUpgradeRequired) {
    return { message: 'Update Rackmates to sync. You can keep logging.', isError: false };
  }
  if (items.length === 0 || !(isOffline || isRetrying)) return null;
  const message = `${formatCount(items.length, 'change')} saved, waiting to sync`;
  return { message, isError: false };
}

interface SyncStatusNoticeProps {
  /** For a screen whose rows must not move when the connection drops. */
  showsErrorsOnly?: boolean;
}

/** Renders nothing while everything is synced. */
export function SyncStatusNotice({ showsErrorsOnly }: SyncStatusNoticeProps): ReactElement | null {
  const isOffline = useIsOffline();
  const summary = useSyncStatusStore(useShallow((status) => summarizeStatus(status, isOffline)));
  if (!summary || (showsErrorsOnly && !summary.isError)) return null;
  return (
    <Touchable aria-label={summary.message} onPress={() => openScreen('SyncStatus')}>
      <Notice
        message={summary.message}
        tone={summary.isError ? 'error' : 'info'}
        icon={summary.isError ? 'sync-problem' : 'cloud-queue'}
      >
        <Icon name="chevron-right" color="textSecondary" />
      </Notice>
    </Touchable>
  );
}
