import type { PublicUser } from '@rackmates/core/models/users';
import { useState, type ReactElement } from 'react';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { createBlockAction } from '../safety/createBlockAction';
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
            !isBlocked && createBlockAction(user, isBlocked),
          ]}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet target={{ type: 'user', id: user.id }} onClose={closeSheet} />
      )}
    </>
  );
}
