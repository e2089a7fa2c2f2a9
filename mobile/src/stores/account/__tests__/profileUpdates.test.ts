import { accountRoutes } from '@rackmates/core/models/accounts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { startAccountSession } from '../../../actions/account/accountLifecycle';
import { signOut } from '../../../actions/account/sessionActions';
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
