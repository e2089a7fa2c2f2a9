import type { PublicUser } from '@rackmates/core/models/users';
import { useState, type ReactElement } from 'react';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { openUserReport } from '../../stores/safety/userReportStore';
import { createBlockAction } from '../safety/createBlockAction';
import { ActionSheet, IconButton } from '../ui';

export function MemberMenu({ user }: { user: PublicUser }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isBlocked = useBlockedUserIds().has(user.id);
  return (
    <>
      <IconButton icon="more-vert" label="More options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={user.displayName}
          onClose={() => setIsOpen(false)}
          actions={[
            { title: 'Report', icon: 'flag', onPress: () => openUserReport({ userId: user.id }) },
            !isBlocked && createBlockAction(user, isBlocked),
          ]}
        />
      )}
    </>
  );
}
