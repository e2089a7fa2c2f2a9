import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { unblockUser } from '../../actions/safety/blocking';
import { Button, Notice } from '../ui';

export function BlockedUserNotice({ user }: { user: PublicUser }): ReactElement {
  return (
    <Notice icon="block" message={`You've blocked ${user.displayName}.`}>
      <Button label="Unblock" variant="link" size="medium" onPress={() => unblockUser(user)} />
    </Notice>
  );
}
