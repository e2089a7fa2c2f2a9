import type { PublicUser } from '@rackmates/core/models/users';
import { confirmBlockUser, unblockUser } from '../../actions/safety/blocking';
import type { SheetAction } from '../ui';

export function createBlockAction(user: PublicUser, isBlocked: boolean): SheetAction {
  return isBlocked
    ? { icon: 'block', title: 'Unblock', onPress: () => unblockUser(user) }
    : { icon: 'block', title: 'Block', isDestructive: true, onPress: () => confirmBlockUser(user) };
}
