import type { PublicUser } from '@rackmates/core/models/users';
import { useState, type ReactElement } from 'react';
import { confirmBlockUser, useBlockedUserIds } from '../../stores/blockedUsersStore';
import { ReportSheet } from '../safety/ReportSheet';
import { ActionSheet, IconButton } from '../ui';

export function MemberMenu({ user }: { user: PublicUser }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const isBlocked = useBlockedUserIds().has(user.id);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton icon="more-vert" label="More options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={user.displayName}
          onClose={closeSheet}
          actions={[
            { title: 'Report', icon: 'flag', onPress: () => setOpenSheet('report') },
            !isBlocked && {
              title: 'Block',
              icon: 'block',
              isDestructive: true,
              onPress: () => confirmBlockUser(user),
            },
          ]}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet target={{ type: 'user', id: user.id }} onClose={closeSheet} />
      )}
    </>
  );
}
