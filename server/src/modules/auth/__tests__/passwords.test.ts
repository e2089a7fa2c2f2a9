import * as argon2 from '@node-rs/argon2';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes, getSessionId } from '@rackmates/core/models/auth';
import { afterAll, expect, test, vi } from 'vitest';
import {
  createAnonymousClient,
  requestCode,
  signInWithCode,
} from '../../../../../test/support/accounts';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';

vi.mock('@node-rs/argon2', { spy: true });

const PASSWORD = 'correct horse';
const NEW_PASSWORD = 'battery staple';

const server = await startTestServer();
afterAll(server.close);
const { callRoute } = createAnonymousClient(server.url);

const signIn = (email: string, password: string) =>
  callRoute(authRoutes.signIn, { body: { email, password } });
const changePassword = (user: TestUser, proof = {}) =>
  user.callRoute(authRoutes.changePassword, { body: { password: NEW_PASSWORD, ...proof } });

async function createConnectedUser(): Promise<TestUser> {
  const user = await server.createUser({ password: PASSWORD });
  await user.connectSocket();
  return user;
}

async function expectSessionRevoked(user: TestUser): Promise<void> {
  await expect(user.callRoute(accountRoutes.getAccount)).rejects.toMatchObject({ status: 401 });
  await expect.poll(user.socketClient.isConnected).toBe(false);
}

test('a wrong password, a missing password and a missing account cost one hash and give one error', async () => {
  const users = [await server.createUser({ password: PASSWORD }), await server.createUser()];
  for (const email of [...users.map((user) => user.email), 'nobody@rackmates.test']) {
    vi.clearAllMocks();
    await expect(signIn(email, 'wrong')).rejects.toMatchObject({
      code: 'wrong_credentials',
      message: 'email and password match no account',
    });
    expect([argon2.hash, argon2.verify].flatMap((spy) => vi.mocked(spy).mock.calls)).toHaveLength(
      1,
    );
  }
});

test('a password is stored hashed, keeps its spaces and matches in either Unicode form', async () => {
  const { id, email } = await server.createUser({ password: ' caf\u00e9 au lait ' });
  expect((await signIn(email, ' cafe\u0301 au lait ')).user.id).toBe(id);
  await expect(signIn(email, 'caf\u00e9 au lait')).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  expect(await listTablesContaining(server.services.pool, ['au lait'])).toEqual([]);
});

test('only failures count toward the limit of 10, and a code still signs in', async () => {
  const { id, email } = await server.createUser({ password: PASSWORD });
  for (let index = 0; index < 11; index += 1) await signIn(email, PASSWORD);
  const statuses = await Promise.all(
    Array.from({ length: 12 }, () => signIn(email, 'wrong').catch(({ status }) => status)),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(400), 429, 429]);
  await expect(signIn(email, PASSWORD)).rejects.toMatchObject({ code: 'rate_limited' });
  expect((await signInWithCode(server, email)).id).toBe(id);
});

test('sign-in and password change share the limit, however the address is spelled', async () => {
  const user = await server.createUser({ password: PASSWORD });
  const getErrorCode = (result: Promise<unknown>) => result.catch(({ code }) => code);
  const errorCodes = [];
  for (let index = 0; index < 6; index += 1) {
    errorCodes.push(await getErrorCode(signIn(` ${user.email.toUpperCase()} `, 'wrong')));
    errorCodes.push(await getErrorCode(changePassword(user, { currentPassword: 'wrong' })));
  }
  expect(errorCodes).toEqual([
    ...Array(10).fill('wrong_credentials'),
    'rate_limited',
    'rate_limited',
  ]);
});

test.each([7, 129])('a password of %i code points is refused', async (length) => {
  await expect(
    changePassword(await server.createUser(), { password: '💪'.repeat(length) }),
  ).rejects.toThrow('body.password: must have 8 to 128 characters');
});

test('the first password needs no proof, and a later one does', async () => {
  const user = await server.createUser();
  expect((await changePassword(user)).hasPassword).toBe(true);
  await expect(changePassword(user)).rejects.toMatchObject({ code: 'wrong_credentials' });
  await expect(changePassword(user, { currentPassword: 'wrong' })).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  await expect(changePassword(user, { code: '123456' })).rejects.toMatchObject({
    code: 'expired_code',
  });
});

test.each(['currentPassword', 'code'])(
  'a change with %s revokes only the other sessions',
  async (field) => {
    const user = await createConnectedUser();
    const otherDevice = await signInWithCode(server, user.email);
    await changePassword(otherDevice, {
      [field]: field === 'code' ? await requestCode(server, user.email) : PASSWORD,
    });
    await expectSessionRevoked(user);
    expect((await otherDevice.callRoute(accountRoutes.getAccount)).user.id).toBe(user.id);
    await expect(signIn(user.email, PASSWORD)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect((await signIn(user.email, NEW_PASSWORD)).user.id).toBe(user.id);
  },
);

test('a reset replaces the password, revokes every session and signs in', async () => {
  const user = await createConnectedUser();
  const body = {
    email: user.email,
    code: await requestCode(server, user.email),
    password: NEW_PASSWORD,
  };
  const { token } = await callRoute(authRoutes.resetPassword, { body });
  await expectSessionRevoked(user);
  expect((await server.services.auth.authenticateToken(token)).userId).toBe(user.id);
  expect((await signIn(user.email, NEW_PASSWORD)).user.id).toBe(user.id);
});

test('a reset for an address without an account creates none', async () => {
  const email = 'new@rackmates.test';
  const body = { email, code: await requestCode(server, email), password: NEW_PASSWORD };
  expect((await callRoute(authRoutes.resetPassword, { body })).status).toBe('noAccount');
  await expect(signIn(email, NEW_PASSWORD)).rejects.toMatchObject({ code: 'wrong_credentials' });
});

test('a sign-in fails when the password changes while it is being verified', async () => {
  const user = await server.createUser({ password: PASSWORD });
  vi.mocked(argon2.verify).mockImplementationOnce(async () => {
    await changePassword(user, { currentPassword: PASSWORD });
    return true;
  });
  await expect(signIn(user.email, PASSWORD)).rejects.toMatchObject({ code: 'wrong_credentials' });
});

test('sign-out revokes one session and can be repeated', async () => {
  const user = await createConnectedUser();
  const otherDevice = await signInWithCode(server, user.email);
  const body = { sessionId: getSessionId(user.token) };
  await callRoute(authRoutes.signOut, { body });
  await callRoute(authRoutes.signOut, { body });
  await expectSessionRevoked(user);
  expect((await otherDevice.callRoute(accountRoutes.getAccount)).user.id).toBe(user.id);
});

test('a session id is not accepted as a token', async () => {
  const { token } = await server.createUser();
  await expect(server.services.auth.authenticateToken(getSessionId(token))).rejects.toMatchObject({
    status: 401,
  });
});
