import type { Unit } from '@rackmates/core/models/primitives';
import type { User } from '@rackmates/core/models/users';
import { create } from 'zustand';

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Kept after sign-out, so that screens that are unmounting can still read it. */
  user: User | null;
  /** The server ended the session, as opposed to the user. */
  isSessionExpired: boolean;
}

export const useAuthStore = create<AuthState>(() => ({
  status: 'restoring',
  user: null,
  isSessionExpired: false,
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
