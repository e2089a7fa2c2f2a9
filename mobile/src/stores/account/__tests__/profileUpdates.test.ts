import { accountRoutes } from '@rackmates/core/models/accounts';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { startAccountSession } from '../../../actions/account/accountLifecycle';
import { signOut } from '../../../actions/account/sessionActions';
import { getRecordKey } from '../../../services/outbox/recordStorage';
import { getBlockedUserIds, setUserBlocked } from '../../safety/blockedUsersStore';
import { useSyncStatusStore } from '../../sync/syncStatusStore';
import { getSession } from '../accountSession';
import { applyUser, getCurrentUser } from '../authStore';
import { updateProfile } from '../profileUpdates';

const OTHER_USER_ID = '00000000-0000-4000-8000-000000000001';

test('an unsynced change stays on top of a newer server copy', async () => {
  const { user } = await openTestAccount();
  updateProfile({ unit: 'lb' });
  applyUser({ ...user, displayName: 'Alexandra', revision: 2 });
  expect(getCurrentUser()).toMatchObject({ unit: 'lb', displayName: 'Alexandra' });
});

test("an unsynced rank standard yields only to another device's later choice", async () => {
  const { user } = await openTestAccount();
  updateProfile({ rankStandard: 'womens', rankStandardChosenAt: 2000 });
  applyUser({ ...user, rankStandard: 'default', rankStandardChosenAt: 1000, revision: 2 });
  expect(getCurrentUser().rankStandard).toBe('womens');
  applyUser({ ...user, rankStandard: 'default', rankStandardChosenAt: 3000, revision: 3 });
  expect(getCurrentUser().rankStandard).toBe('default');
});

test('a restored server receives the rank standard and its time before any workout', async () => {
  const { services, user } = await openTestAccount();
  const standard = { rankStandard: 'womens', rankStandardChosenAt: Date.now() };
  applyUser({ ...user, ...standard, revision: 2 });
  const workout = buildWorkout({ revision: 1 });
  await getSession().storage.writeValue(getRecordKey({ kind: 'workout', id: workout.id }), {
    entity: workout,
    sync: { status: 'synced' },
  });
  const request = jest.spyOn(services.apiClient, 'callRoute');
  services.credentials.setDatabaseEpoch('before');
  services.credentials.reportRejectedEpoch('before');
  await jest.advanceTimersByTimeAsync(1000);
  const kinds = useSyncStatusStore.getState().items.map(({ kind }) => kind);
  expect(kinds.filter((kind) => kind !== 'historyRecovery')).toEqual(['profileUpdate', 'workout']);
  expect(request).toHaveBeenCalledWith(accountRoutes.updateProfile, {
    body: expect.objectContaining(standard),
  });
});

test('unsynced changes are sent together, and without the other fields', async () => {
  const { services, user } = await openTestAccount();
  const body = { unit: 'lb', restDefaultSec: 120 };
  const request = jest
    .spyOn(services.apiClient, 'callRoute')
    .mockResolvedValue({ ...user, ...body, revision: 2 });
  updateProfile({ unit: 'lb' });
  updateProfile({ restDefaultSec: 120 });
  await getSession().outbox.flushQueues();
  expect(request.mock.calls).toEqual([[accountRoutes.updateProfile, { body }]]);
  expect(useSyncStatusStore.getState().items).toEqual([]);
});

test("discarding a change restores the server's value", async () => {
  const { services, user } = await openTestAccount();
  jest.spyOn(services.apiClient, 'callRoute').mockResolvedValueOnce({ user, blockedUsers: [] });
  updateProfile({ unit: 'lb' });
  getSession().outbox.discardItem(useSyncStatusStore.getState().items[0]);
  await jest.advanceTimersByTimeAsync(0);
  expect(getCurrentUser()).toEqual(user);
});

test('an unsynced change survives sign-out for its own account only', async () => {
  const { user } = await openTestAccount();
  updateProfile({ unit: 'lb' });
  await signOut();
  await startAccountSession({ token: 'other-token', user: { ...user, id: OTHER_USER_ID } });
  expect(getCurrentUser().unit).toBe('kg');
  await signOut();
  await startAccountSession({ token: 'new-token', user });
  expect(getCurrentUser().unit).toBe('lb');
});

test('an older list of blocked users is ignored', async () => {
  const { services, user } = await openTestAccount();
  const requestSpy = jest.spyOn(services.apiClient, 'callRoute');
  requestSpy.mockResolvedValueOnce({
    user: { ...user, revision: 3 },
    blockedUsers: [{ ...user, id: OTHER_USER_ID }],
  });
  await setUserBlocked(OTHER_USER_ID, true);
  requestSpy.mockResolvedValueOnce({ user: { ...user, revision: 2 }, blockedUsers: [] });
  await setUserBlocked(OTHER_USER_ID, false);
  expect([...getBlockedUserIds()]).toEqual([OTHER_USER_ID]);
});
