import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUser } from '../../stores/account/authStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { ListRow, ListSection } from '../ui';

export function SecuritySection(): ReactElement {
  const { hasPassword } = useCurrentUser();
  const blockedCount = useBlockedUserIds().size;
  return (
    <ListSection title="Sign-in and safety">
      <ListRow
        icon="lock"
        title={hasPassword ? 'Change password' : 'Set a password'}
        onPress={() => openScreen('ChangePassword')}
      />
      <ListRow icon="mail" title="Change e-mail" onPress={() => openScreen('ChangeEmail')} />
      <ListRow
        icon="devices"
        title="Signed-in devices"
        onPress={() => openScreen('SignedInDevices')}
      />
      <ListRow
        icon="block"
        title="Blocked people"
        value={blockedCount > 0 ? String(blockedCount) : undefined}
        onPress={() => openScreen('BlockedUsers')}
      />
    </ListSection>
  );
}
