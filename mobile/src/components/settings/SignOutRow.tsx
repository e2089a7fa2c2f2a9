import type { ReactElement } from 'react';
import { signOut } from '../../actions/account/sessionActions';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { useSyncStatusStore } from '../../stores/sync/syncStatusStore';
import { formatCount } from '../../utils/format';
import { ListRow } from '../ui';

async function confirmSignOut(): Promise<void> {
  const unsyncedCount = useSyncStatusStore.getState().items.length;
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message:
      unsyncedCount > 0
        ? `${formatCount(unsyncedCount, 'unsynced change')} will stay on this phone and sync when you sign in here again.`
        : 'Your workouts are saved in your account.',
    confirmLabel: 'Sign out',
  });
  if (isConfirmed) await signOut();
}

export function SignOutRow(): ReactElement {
  return <ListRow icon="logout" title="Sign out" trailing={null} onPress={confirmSignOut} />;
}
