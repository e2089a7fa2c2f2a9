import type { Unit } from '@rackmates/core/models/primitives';
import type { User } from '@rackmates/core/models/users';
import { create } from 'zustand';

/** Sign-out and an expired session keep the items that have not synced; deletion keeps nothing. */
export type CloseReason = 'signOut' | 'sessionExpired' | 'accountDeleted';

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Kept after sign-out, so that screens that are unmounting can still read it. */
  user: User | null;
  /** Why the session ended, if it did since the app started. */
  closeReason: CloseReason | null;
  /** How often the session was replaced while the user stayed signed in. */
  restartCount: number;
}

export const useAuthStore = create<AuthState>(() => ({
  status: 'restoring',
  user: null,
  closeReason: null,
  restartCount: 0,
}));

function selectUser({ user }: AuthState): User {
  if (!user) throw new Error('The current user was read before sign-in');
  return user;
}

export const getCurrentUser = (): User => selectUser(useAuthStore.getState());
export const useCurrentUser = (): User => useAuthStore(selectUser);
export const useCurrentUserId = (): string => useAuthStore((state) => selectUser(state).id);
export const useUnit = (): Unit => useAuthStore((state) => selectUser(state).unit);

/** Applies a server copy of the signed-in user, unless it is older than the one held. */
export function applyUser(user: User): void {
  const currentUser = getCurrentUser();
  if (user.id === currentUser.id && user.revision > currentUser.revision)
    useAuthStore.setState({ user });
}
