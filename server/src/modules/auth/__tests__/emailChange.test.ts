import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes } from '@rackmates/core/models/auth';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  generateEmail,
  getOutcome,
  getWrongCode,
  requestCode,
  signInWithCode,
} from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';

const PASSWORD = 'correct horse';

const server = await startTestServer({ config: { logLevel: 'silent' } });
afterAll(server.close);

const changeEmail = (user: TestUser, body) =>
  getOutcome(user.callRoute(authRoutes.changeEmail, { body }));
const getEmail = async (user: TestUser) =>
  (await user.callRoute(accountRoutes.getAccount)).user.email;
const listNotices = (email: string) =>
  server.inbox.mails.filter(({ to, subject }) => to === email && subject.includes('was changed'));

async function prepareChange(user: TestUser, email = generateEmail()) {
  return {
    email,
    code: await requestCode(server, email),
    currentCode: await requestCode(server, user.email),
  };
}

async function changeWithPassword(user: TestUser, currentPassword = PASSWORD): Promise<string> {
  const email = generateEmail();
  return changeEmail(user, { email, code: await requestCode(server, email), currentPassword });
}

test('codes to both addresses move the account, and a repeat notifies the old address no further', async () => {
  const user = await server.createUser();
  const change = await prepareChange(user);
  expect([await changeEmail(user, change), await changeEmail(user, change)]).toEqual([
    'success',
    'success',
  ]);
  expect(listNotices(user.email)).toMatchObject([{ text: expect.stringContaining(change.email) }]);
  expect((await signInWithCode(server, change.email)).id).toBe(user.id);
  await expect(signInWithCode(server, user.email)).rejects.toThrow('has no account');
});

test('a missing or wrong code is named, and consumes neither code', async () => {
  const user = await server.createUser();
  const change = await prepareChange(user);
  expect([
    await changeEmail(user, { ...change, currentCode: undefined }),
    await changeEmail(user, { ...change, code: getWrongCode(change.code) }),
    await changeEmail(user, { ...change, currentCode: getWrongCode(change.currentCode) }),
  ]).toEqual(['invalid_input', 'wrong_code', 'wrong_current_code']);
  expect([await getEmail(user), listNotices(user.email)]).toEqual([user.email, []]);
  expect(await changeEmail(user, change)).toBe('success');
});

test('a password replaces the current code once it is 7 days old', async () => {
  const user = await server.createUser();
  server.clock.advanceTime(30 * DAY_MS);
  expect(await changeWithPassword(user)).toBe('wrong_credentials');
  await user.callRoute(authRoutes.changePassword, { body: { password: PASSWORD } });
  server.clock.advanceTime(7 * DAY_MS - MINUTE_MS);
  expect(await changeWithPassword(user)).toBe('password_too_recent');
  server.clock.advanceTime(MINUTE_MS);
  expect(await changeWithPassword(user, 'wrong')).toBe('wrong_credentials');
  expect(await changeWithPassword(user)).toBe('success');
  expect(listNotices(user.email)).toHaveLength(1);
});

test("wrong passwords are limited to 10, apart from others' failed sign-ins", async () => {
  const user = await server.createUser({ password: PASSWORD });
  const outcomes = [];
  for (let index = 0; index < 11; index += 1) {
    await getOutcome(
      user.callRoute(authRoutes.signIn, { body: { email: user.email, password: 'wrong' } }),
    );
    outcomes.push(await changeWithPassword(user, 'wrong'));
  }
  expect(outcomes).toEqual([...Array(10).fill('wrong_credentials'), 'rate_limited']);
});

test("another account's address is refused, and revealed only with its code", async () => {
  const user = await server.createUser();
  const change = await prepareChange(user, (await server.createUser()).email);
  expect(await changeEmail(user, { ...change, code: getWrongCode(change.code) })).toBe(
    'wrong_code',
  );
  expect(await changeEmail(user, change)).toBe('email_taken');
  expect([await getEmail(user), listNotices(user.email)]).toEqual([user.email, []]);
});

test('nothing changes while the old address cannot be notified', async () => {
  const user = await server.createUser();
  const change = await prepareChange(user);
  server.inbox.setFailing(true);
  onTestFinished(() => server.inbox.setFailing(false));
  expect(await changeEmail(user, change)).toBe('mail_unavailable');
  expect(await getEmail(user)).toBe(user.email);
});

test('an account leaves an address whose mailbox no longer exists', async () => {
  const user = await server.createUser({ password: PASSWORD });
  server.clock.advanceTime(7 * DAY_MS);
  server.inbox.unknownAddresses.add(user.email);
  expect(await changeWithPassword(user)).toBe('success');
});
