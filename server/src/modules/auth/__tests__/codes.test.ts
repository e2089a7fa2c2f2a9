import { authRoutes } from '@rackmates/core/models/auth';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  createAnonymousClient,
  deleteAccount,
  generateEmail,
  getOutcome,
  getWrongCode,
  prepareSignUp,
  requestCode,
  signUp,
} from '../../../../../test/support/accounts';
import { listTablesContaining, readAllRows } from '../../../../../test/support/databaseScan';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer({ config: { logLevel: 'silent' } });
afterAll(server.close);
const { callRoute } = createAnonymousClient(server.url);

const sendSignUp = (body) => callRoute(authRoutes.signUp, { body });

const verifyCode = (email: string, code: string) =>
  getOutcome(callRoute(authRoutes.verifyCode, { body: { email, code } }));

describe('codes', () => {
  test('an address is trimmed and case-insensitive', async () => {
    const user = await server.createUser({ email: 'maya@rackmates.test' });
    await callRoute(authRoutes.requestCode, { body: { email: '  Maya@Rackmates.TEST ' } });
    const body = { email: 'MAYA@rackmates.test', code: server.inbox.findLatestCode(user.email) };
    expect(await callRoute(authRoutes.verifyCode, { body })).toMatchObject({
      status: 'signedIn',
      user: { id: user.id },
    });
  });

  test('the mail and the errors are the same with and without an account', async () => {
    const observeResponses = async (email: string) => {
      const resultWithoutCode = await verifyCode(email, '123456');
      const code = await requestCode(server, email);
      const { subject, text } = server.inbox.mails.at(-1);
      return [
        resultWithoutCode,
        await verifyCode(email, getWrongCode(code)),
        `${subject}${text}`.replace(server.inbox.findLatestLink(email), '').replaceAll(code, ''),
      ];
    };
    const responses = await observeResponses((await server.createUser()).email);
    expect(responses.slice(0, 2)).toEqual(['expired_code', 'wrong_code']);
    expect(await observeResponses(generateEmail())).toEqual(responses);
  });

  test('concurrent requests use a code once', async () => {
    const { email } = await server.createUser();
    const code = await requestCode(server, email);
    const results = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));
    expect(results.sort()).toEqual(['expired_code', 'expired_code', 'signedIn']);
  });

  test.each([
    [9, 'noAccount'],
    [10, 'expired_code'],
  ])('after %i minutes a code gives %s', async (minuteCount, expectedResult) => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    server.clock.advanceTime(minuteCount * MINUTE_MS);
    expect(await verifyCode(email, code)).toBe(expectedResult);
  });

  test.each([
    { attemptCount: 4, comparedCount: 4, expectedResult: 'noAccount' },
    { attemptCount: 12, comparedCount: 5, expectedResult: 'expired_code' },
  ])(
    'after $attemptCount concurrent wrong attempts a code gives $expectedResult',
    async ({ attemptCount, comparedCount, expectedResult }) => {
      const email = generateEmail();
      const code = await requestCode(server, email);
      const results = await Promise.all(
        Array.from({ length: attemptCount }, () => verifyCode(email, getWrongCode(code))),
      );
      expect(results.filter((result) => result === 'wrong_code')).toHaveLength(comparedCount);
      expect(await verifyCode(email, code)).toBe(expectedResult);
    },
  );

  test('a new code invalidates the previous one, and works only for its address', async () => {
    const [email, otherEmail] = [generateEmail(), generateEmail()];
    const previousCode = await requestCode(server, email);
    const code = await requestCode(server, email);
    await requestCode(server, otherEmail);
    expect(await verifyCode(email, previousCode)).toBe('wrong_code');
    expect(await verifyCode(otherEmail, code)).toBe('wrong_code');
    expect(await verifyCode(email, code)).toBe('noAccount');
  });

  test('the sixth request for one address is refused and names the limit', async () => {
    const email = generateEmail();
    for (let index = 0; index < 5; index += 1) await requestCode(server, email);
    await expect(requestCode(server, email.toUpperCase())).rejects.toMatchObject({
      status: 429,
      message: 'At most 5 code requests per account are allowed in 900 s',
    });
    expect(await requestCode(server, generateEmail())).toMatch(/^\d{6}$/);
  });

  test('an SMTP failure counts toward no limit and keeps the previous code', async () => {
    const email = generateEmail();
    const code = await requestCode(server, email);
    server.inbox.setFailing(true);
    onTestFinished(() => server.inbox.setFailing(false));
    for (let index = 0; index < 6; index += 1) {
      await expect(requestCode(server, email)).rejects.toMatchObject({ code: 'mail_unavailable' });
    }
    expect(await verifyCode(email, code)).toBe('noAccount');
  });

  test('the database holds no code, token or address without an account', async () => {
    const { token } = await signUp(server, generateEmail());
    const { email, signUpToken } = await prepareSignUp(server, generateEmail());
    const code = await requestCode(server, email);
    const secrets = [token.split('.')[1], signUpToken, email, `"${code}"`, '127.0.0.1'];
    expect(await listTablesContaining(server.services.pool, secrets)).toEqual([]);
  });

  test('the cleanup job deletes expired sign-up tokens, and codes a day after their expiry', async () => {
    await prepareSignUp(server, generateEmail());
    await requestCode(server, generateEmail());
    server.clock.advanceTime(DAY_MS + 10 * MINUTE_MS);
    await requestCode(server, generateEmail());
    await server.runJobs();
    const rowsByTable = await readAllRows(server.services.pool);
    expect([rowsByTable.email_codes.length, rowsByTable.sign_up_tokens.length]).toEqual([1, 0]);
  });
});

describe('sign-up', () => {
  test('creates the account with its profile and password', async () => {
    const body = await prepareSignUp(server, generateEmail());
    const profile = { unit: 'lb', bodyweightKg: 61.5, timeZone: 'Europe/Berlin' };
    const { user } = await sendSignUp({
      ...body,
      ...profile,
      displayName: ' Maya ',
      password: 'correct horse',
    });
    expect(user).toMatchObject({
      ...profile,
      displayName: 'Maya',
      restDefaultSec: 90,
      healthSync: false,
      hasPassword: true,
    });
    const signedIn = await callRoute(authRoutes.signIn, {
      body: { email: body.email, password: 'correct horse' },
    });
    expect(signedIn.user).toEqual(user);
  });

  test('repeated requests create one account', async () => {
    const body = await prepareSignUp(server, generateEmail());
    const responses = await Promise.all([body, body, body].map(sendSignUp));
    expect(new Set(responses.map(({ user }) => user.id)).size).toBe(1);
  });

  test('needs the accepted terms and an unexpired token of the same address', async () => {
    const otherUser = await server.createUser();
    const body = await prepareSignUp(server, generateEmail());
    await expect(sendSignUp({ ...body, hasAcceptedTerms: false })).rejects.toMatchObject({
      code: 'invalid_input',
    });
    await expect(sendSignUp({ ...body, email: otherUser.email })).rejects.toMatchObject({
      code: 'expired_code',
    });
    server.clock.advanceTime(60 * MINUTE_MS);
    await expect(sendSignUp(body)).rejects.toMatchObject({ code: 'expired_code' });
  });

  test('a late retry does not recreate a deleted account', async () => {
    const body = await prepareSignUp(server, generateEmail());
    await server.services.accounts.deleteAccount((await sendSignUp(body)).user.id);
    await expect(sendSignUp(body)).rejects.toMatchObject({ code: 'expired_code' });
  });

  test('the address of a deleted account can sign up again', async () => {
    const user = await server.createUser();
    await deleteAccount(user);
    expect((await signUp(server, user.email)).id).not.toBe(user.id);
  });
});
