import { accountRoutes } from '@rackmates/core/models/accounts';
import { buildUser } from '../../../../../test/factories/users';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { createMemoryStorage } from '../../../../../test/fakes/memoryStorage';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { createApiClient } from '../../../services/apiClient';
import { createCredentials } from '../../../services/credentials';
import { getSession } from '../../../stores/account/accountSession';
import { useAuthStore } from '../../../stores/account/authStore';
import { setDraftText } from '../../../stores/chat/messageDraftsStore';
import { useWatchStore } from '../../../stores/watch/watchSync';
import { useGoalReminderStore } from '../../../stores/weeks/goalReminderStore';
import { createDraftSource } from '../../../stores/workout/editorSources';
import { endAccountSession } from '../accountLifecycle';
import { deleteAccount } from '../sessionActions';

const KEPT_ITEMS = ['Half a message', 'Half a workout', 'Half a plan', 'Queued for health'];

test.each([
  ['sessionExpired', ['Dawn Patrol', ...KEPT_ITEMS], 0],
  ['signOut', KEPT_ITEMS, 1],
  ['accountDeleted', [], 1],
])('endAccountSession(%s) keeps %j', async (reason, expectedItems, expectedClearCount) => {
  const textsByKey = new Map();
  const keyValueStorage = createMemoryStorage(textsByKey);
  const { services } = await openTestAccount({ keyValueStorage });
  const workout = buildWorkout();
  setDraftText('thread', { body: 'Half a message', mentions: [] });
  createDraftSource('new', workout).saveWorkout({ ...workout, name: 'Half a workout' });
  const { writeValue } = getSession().storage;
  await writeValue('planText', { text: 'Half a plan' });
  await writeValue('healthWrites', { writes: [{ workoutId: 'Queued for health', session: null }] });
  await writeValue('crews', { crews: [{ name: 'Dawn Patrol' }] });

  await endAccountSession(reason);

  const storedText = [...textsByKey.values()].join();
  const storedItems = ['Dawn Patrol', ...KEPT_ITEMS].filter((item) => storedText.includes(item));
  expect(storedItems).toEqual(expectedItems);
  expect(services.fileStore.clearTemporaryFiles).toHaveBeenCalledTimes(expectedClearCount);
});

test('the watch and reminder switches return with their user only', async () => {
  const keyValueStorage = createMemoryStorage();
  const switchStores = [useWatchStore, useGoalReminderStore];
  const readSwitches = () => switchStores.map((store) => store.getState().isEnabled);
  const { user } = await openTestAccount({ keyValueStorage });
  for (const store of switchStores) store.setState({ isEnabled: true });
  await endAccountSession('signOut');
  await openTestAccount({ keyValueStorage });
  expect(readSwitches()).toEqual([false, false]);
  await endAccountSession('signOut');
  await openTestAccount({ keyValueStorage }, user);
  expect(readSwitches()).toEqual([true, true]);
});

test('repeating deleteAccount after a lost response erases the device and reports the deletion', async () => {
  const textsByKey = new Map();
  const credentials = createCredentials();
  const fetchResponse = jest.fn().mockRejectedValue(new Error('connection reset'));
  const apiClient = createApiClient('http://server.test', credentials, fetchResponse);
  await openTestAccount({
    credentials,
    apiClient,
    keyValueStorage: createMemoryStorage(textsByKey),
  });
  setDraftText('thread', { body: 'Half a message', mentions: [] });
  await expect(deleteAccount()).rejects.toThrow('received no JSON response');

  const json = () => Promise.resolve({ code: 'account_deleted', message: 'deleted' });
  fetchResponse.mockResolvedValue({ ok: false, status: 401, headers: new Headers(), json });
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'account_deleted' });
  await jest.advanceTimersByTimeAsync(0);
  expect(useAuthStore.getState().closeReason).toBe('accountDeleted');
  expect([...textsByKey.values()].join()).not.toContain('Half a message');
});

test("a restored server removes each chat's cache with its read marker, and keeps a draft", async () => {
  const textsByKey = new Map();
  const { services } = await openTestAccount({ keyValueStorage: createMemoryStorage(textsByKey) });
  setDraftText('thread', { body: 'Half a message', mentions: [] });
  await getSession().storage.writeValue('thread:crew', { lastReadSequence: 90 });
  services.credentials.setDatabaseEpoch('before');
  services.credentials.reportRejectedEpoch('before');
  await jest.advanceTimersByTimeAsync(0);
  expect([...textsByKey.values()].join()).toContain('Half a message');
  expect([...textsByKey.values()].join()).not.toContain('lastReadSequence');
});

test('the profile is sent again after a sign-in to a restored server that lacks it', async () => {
  const keyValueStorage = createMemoryStorage();
  const user = buildUser({ displayName: 'Latest', revision: 9 });
  await openTestAccount({ keyValueStorage }, user);
  await endAccountSession('sessionExpired');
  const restoredUser = { ...user, displayName: 'Backup', revision: 4 };
  const { services } = await openTestAccount({ keyValueStorage }, restoredUser);
  const request = jest.spyOn(services.apiClient, 'callRoute');
  services.credentials.setDatabaseEpoch('before');
  services.credentials.reportRejectedEpoch('before');
  await jest.advanceTimersByTimeAsync(1000);
  expect(request).toHaveBeenCalledWith(accountRoutes.updateProfile, {
    body: expect.objectContaining({ displayName: 'Latest', lostRevision: 9 }),
  });
});
