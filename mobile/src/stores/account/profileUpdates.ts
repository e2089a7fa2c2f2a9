import { accountRoutes, type ProfileChanges } from '@rackmates/core/models/accounts';
import { omitOutdatedStandard } from '@rackmates/core/rules/profileChanges';
import { shallow } from 'zustand/shallow';
import { getServices } from '../../services/appServices';
import type { EntityCollection } from '../../services/outbox/types';
import {
  createProfileUpdateKind,
  type QueuedProfileUpdate,
} from '../../services/profileUpdateKind';
import { omitKey } from '../../utils/omitKey';
import { getDeviceTimeZone } from '../../utils/timeZone';
import type { AccountSession } from './accountSession';
import { getSession } from './accountSession';
import { applyUser, getCurrentUser, useAuthStore } from './authStore';

let profileUpdates: EntityCollection<QueuedProfileUpdate> | undefined;

export function getPendingChanges(): ProfileChanges | undefined {
  return profileUpdates?.getRecords()[getCurrentUser().id]?.entity.changes;
}

function overlayPendingChanges(): void {
  const changes = getPendingChanges();
  if (!changes) return;
  const user = { ...getCurrentUser(), ...omitOutdatedStandard(changes, getCurrentUser()) };
  if (!shallow(user, getCurrentUser())) useAuthStore.setState({ user });
}

/** Applies the changes on the device at once, offline too, and queues them for the server. */
export function updateProfile(changes: ProfileChanges): void {
  profileUpdates?.saveEntity({
    id: getCurrentUser().id,
    changes: { ...getPendingChanges(), ...changes },
  });
}

/** Shows the latest weight of the log, which the server derives once the log has synced. */
export function applyLoggedBodyweight(bodyweightKg: number | null): void {
  const changes = getPendingChanges();
  if (changes?.bodyweightKg !== undefined) {
    profileUpdates?.saveEntity({
      id: getCurrentUser().id,
      changes: omitKey(changes, 'bodyweightKg'),
    });
  }
  useAuthStore.setState({ user: { ...getCurrentUser(), bodyweightKg } });
}

export async function syncTimeZone(): Promise<void> {
  const timeZone = getDeviceTimeZone();
  if (timeZone === getCurrentUser().timeZone) return;
  const { callRoute } = getServices().apiClient;
  applyUser(await callRoute(accountRoutes.updateProfile, { body: { timeZone } }));
}

/** Keeps the current user equal to the server's copy with the unsynced changes on top. */
export function startProfileSync(session: AccountSession, refreshUser: () => void): void {
  function reloadUser(): void {
    // Without a revision, the server's copy replaces the values that were set on the device.
    useAuthStore.setState({ user: { ...getCurrentUser(), revision: 0 } });
    refreshUser();
  }

  profileUpdates = getSession().outbox.registerKind({
    ...createProfileUpdateKind(getServices().apiClient),
    onAcknowledged: applyUser,
    onDiscarded: reloadUser,
  });
  session.onStop(session.history.measurements.onEmptied(reloadUser));
  session.onStop(profileUpdates.observeRecords(overlayPendingChanges));
  session.onStop(useAuthStore.subscribe(overlayPendingChanges));
}
