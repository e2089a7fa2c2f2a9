import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes, getSessionId } from '@rackmates/core/models/auth';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openRawSocket } from '../../../../../test/integration/support/rawRequests';
import { deleteAccount, getOutcome, requestLink } from '../../../../../test/support/accounts';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import { startTestServer } from '../../../../../test/support/testServer';
import { connectTestUser, type TestUser } from '../../../../../test/support/testUser';

const server = await startTestServer();
afterAll(server.close);

const advanceDays = (dayCount: number) => server.clock.advanceTime(dayCount * DAY_MS);
const requestAccount = (user: TestUser) => getOutcome(user.callRoute(accountRoutes.getAccount));
const listDevices = async (user: TestUser) =>
  (await user.callRoute(authRoutes.listDevices)).devices;
const signOutDevice = (user: TestUser, deviceId: string) =>
  user.callRoute(authRoutes.signOutDevice, { params: { deviceId } });

async function signInDevice({ email, callRoute }: TestUser, deviceName: string): Promise<TestUser> {
  const body = { ...(await requestLink(server, email)), deviceName };
  const { user, token } = await callRoute(authRoutes.verifyLink, { body });
  return connectTestUser(server.url, user, token);
}

test('a session lasts while it is used, and expires after 180 days without use', async () => {
  const user = await server.createUser();
  const outcomes = [];
  for (const dayCount of [179, 179, 180, 0]) {
    advanceDays(dayCount);
    outcomes.push(await requestAccount(user));
  }
  expect(outcomes).toEqual(['success', 'success', 'unauthorized', 'unauthorized']);
});

test('socket events count as use, and an expired socket is refused and then closed', async () => {
  const socket = await openRawSocket(server.url, (await server.createUser()).token);
  onTestFinished(() => void socket.disconnect());
  const errorCodes = [];
  for (const dayCount of [179, 179, 180]) {
    advanceDays(dayCount);
    errorCodes.push((await socket.emitWithAck('message:send', {})).error.code);
    await server.runJobs();
  }
  expect(errorCodes).toEqual(['invalid_input', 'invalid_input', 'unauthorized']);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a device learns of account deletion however late, and its name is erased at once', async () => {
  const phone = await signInDevice(await server.createUser(), 'Fairphone 5');
  await deleteAccount(phone);
  expect(await listTablesContaining(server.services.pool, ['Fairphone'])).toEqual([]);
  advanceDays(400);
  await server.runJobs();
  expect(await requestAccount(phone)).toBe('account_deleted');
});

test('the list has the current device, then the others by last use, and no expired one', async () => {
  const user = await server.createUser();
  const tablet = await signInDevice(user, 'iPad');
  advanceDays(100);
  await signInDevice(user, 'Pixel 8');
  advanceDays(70);
  await requestAccount(tablet);
  advanceDays(10);
  const devices = await listDevices(await signInDevice(user, 'iPhone'));
  const getAgeInDays = (time: number) => Math.round((server.clock.now() - time) / DAY_MS);
  expect(
    devices.map(({ name, isCurrent, signedInAt, lastUsedAt }) => [
      name,
      isCurrent,
      getAgeInDays(signedInAt),
      getAgeInDays(lastUsedAt),
    ]),
  ).toEqual([
    ['iPhone', true, 0, 0],
    ['iPad', false, 180, 10],
    ['Pixel 8', false, 80, 80],
  ]);
  expect(JSON.stringify(devices)).not.toContain(getSessionId(tablet.token));
});

test('only its own user signs a device out, which closes its socket and can be repeated', async () => {
  const lostPhone = await server.createUser();
  await lostPhone.connectSocket();
  const phone = await signInDevice(lostPhone, 'iPhone');
  const { id } = (await listDevices(phone))[1];
  await signOutDevice(await server.createUser(), id);
  expect(await requestAccount(lostPhone)).toBe('success');
  await signOutDevice(phone, id);
  await signOutDevice(phone, id);
  await expect.poll(lostPhone.socketClient.isConnected).toBe(false);
  expect(await requestAccount(lostPhone)).toBe('unauthorized');
  expect(await listDevices(phone)).toMatchObject([{ name: 'iPhone' }]);
});
