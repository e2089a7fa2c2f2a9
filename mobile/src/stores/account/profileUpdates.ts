import {
  accountRoutes,
  profileUpdateSchema,
  type ProfileChanges,
} from '@rackmates/core/models/accounts';
import type { User } from '@rackmates/core/models/users';
import { omitOutdatedStandard } from '@rackmates/core/rules/profileChanges';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { getServices } from '../../services/appServices';
import { PROFILE_UPDATE_KIND } from '../../services/outbox/recovery';
import type { EntityCollection } from '../../services/outbox/types';
import { omitKey } from '../../utils/omitKey';
import { getDeviceTimeZone } from '../../utils/timeZone';
import type { AccountSession } from './accountSession';
import { getSession } from './accountSession';
import { applyUser, getCurrentUser, useAuthStore } from './authStore';

const createQueuedUpdateSchema = () => z.object({ id: z.string(), changes: profileUpdateSchema });

let profileUpdates:
  EntityCollection<z.infer<ReturnType<typeof createQueuedUpdateSchema>>> | undefined;

function getPendingChanges(): ProfileChanges | undefined {
  return profileUpdates?.getRecords()[getCurrentUser().id]?.entity.changes;
}

function sendChanges(body: ProfileChanges): Promise<User> {
  return getServices().apiClient.callRoute(accountRoutes.updateProfile, { body });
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
  if (timeZone !== getCurrentUser().timeZone) applyUser(await sendChanges({ timeZone }));
}

/** Keeps the current user equal to the server's copy with the unsynced changes on top. */
export function startProfileSync(session: AccountSession, refreshUser: () => void): void {
  function reloadUser(): void {
    // Without a revision, the server's copy replaces the values that were set on the device.
    useAuthStore.setState({ user: { ...getCurrentUser(), revision: 0 } });
    refreshUser();
  }

  profileUpdates = getSession().outbox.registerKind({
    name: PROFILE_UPDATE_KIND,
    queue: 'training',
    getSchema: createQueuedUpdateSchema,
    describeEntity: () => 'Settings',
    sendEntity: ({ changes }) => sendChanges(changes),
    onAcknowledged: applyUser,
    onDiscarded: reloadUser,
  });
  session.onStop(session.history.measurements.onEmptied(reloadUser));
  session.onStop(profileUpdates.observeRecords(overlayPendingChanges));
  session.onStop(useAuthStore.subscribe(overlayPendingChanges));
}
