import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes } from '@rackmates/core/models/auth';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createAnonymousClient,
  findLinkCredentials,
  generateEmail,
  getOutcome,
  getWrongCode,
  requestCode,
  requestLink,
} from '../../../../../test/support/accounts';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import { startTestServer } from '../../../../../test/support/testServer';

const PASSWORD = 'correct horse';

const server = await startTestServer({ config: { maxRequestsPerMinute: 100_000 } });
afterAll(server.close);
const { pool } = server.services;
beforeEach(() => pool.query('DELETE FROM rate_limits'));
const { callRoute } = createAnonymousClient(server.url);

const sendRequest = (route, body) => getOutcome(callRoute(route, { body }));
const verifyLink = (body) => sendRequest(authRoutes.verifyLink, body);
const verifyCode = (email: string, code: string) =>
  sendRequest(authRoutes.verifyCode, { email, code });
const countMails = (email: string) => server.inbox.mails.filter(({ to }) => to === email).length;
const repeatConcurrently = (length: number, send: () => Promise<string>) =>
  Promise.all(Array.from({ length }, send));
const requestCodes = (email: string, count: number) =>
  repeatConcurrently(count, () => sendRequest(authRoutes.requestCode, { email }));

/** Guesses 7 times at each of `codeCount` codes, and returns how many guesses were evaluated. */
async function guessCodes(email: string, codeCount: number): Promise<number> {
  const outcomes = [];
  for (let index = 0; index < codeCount; index += 1) {
    server.clock.advanceTime(10 * MINUTE_MS);
    const wrongCode = getWrongCode(await requestCode(server, email));
    outcomes.push(...(await repeatConcurrently(7, () => verifyCode(email, wrongCode))));
  }
  return outcomes.filter((outcome) => outcome === 'wrong_code').length;
}

describe('a link', () => {
  test('signs in once, consumes the code of its mail and is stored as a hash', async () => {
    const { email } = await server.createUser();
    const code = await requestCode(server, email);
    const link = findLinkCredentials(server, email);
    expect(await listTablesContaining(pool, [link.linkToken])).toEqual([]);
    const outcomes = await repeatConcurrently(3, () => verifyLink(link));
    expect(outcomes.sort()).toEqual(['expired_code', 'expired_code', 'signedIn']);
    expect(await verifyCode(email, code)).toBe('expired_code');
  });

  test('is consumed with the code of its mail', async () => {
    const link = await requestLink(server, generateEmail());
    await verifyCode(link.email, server.inbox.findLatestCode(link.email));
    expect(await verifyLink(link)).toBe('expired_code');
  });

  test.each([
    [9, 'noAccount'],
    [10, 'expired_code'],
  ])('after %i minutes gives %s', async (minuteCount, expectedOutcome) => {
    const link = await requestLink(server, `o'neil+${generateEmail()}`);
    server.clock.advanceTime(minuteCount * MINUTE_MS);
    expect(await verifyLink(link)).toBe(expectedOutcome);
  });

  test('works only for its address', async () => {
    const { email } = await server.createUser();
    await requestLink(server, email);
    expect(await verifyLink({ ...(await requestLink(server, generateEmail())), email })).toBe(
      'expired_code',
    );
  });

  test("outlasts a stolen session's password change, and its reset ends that session and other links", async () => {
    const thief = await server.createUser();
    const { email } = thief;
    const [link, otherLink] = [await requestLink(server, email), await requestLink(server, email)];
    await thief.callRoute(authRoutes.changePassword, { body: { password: 'battery staple' } });
    expect(await verifyLink({ ...link, password: PASSWORD })).toBe('signedIn');
    expect(await getOutcome(thief.callRoute(accountRoutes.getAccount))).toBe('unauthorized');
    expect(await verifyLink(otherLink)).toBe('expired_code');
    expect(await sendRequest(authRoutes.signIn, { email, password: PASSWORD })).toBe('signedIn');
  });

  test('changes the password of the signed-in user that it was sent to', async () => {
    const user = await server.createUser({ password: PASSWORD });
    const changePassword = ({ linkToken }) =>
      getOutcome(
        user.callRoute(authRoutes.changePassword, {
          body: { password: 'battery staple', linkToken },
        }),
      );
    expect(await changePassword(await requestLink(server, generateEmail()))).toBe('expired_code');
    expect(await changePassword(await requestLink(server, user.email))).toBe('success');
  });
});

describe('budgets', () => {
  test('the owner signs in by link after others have spent every budget', async () => {
    const { email } = await server.createUser({ password: PASSWORD });
    await guessCodes(email, 5);
    const link = await requestLink(server, email);
    await requestCodes(email, 10);
    await repeatConcurrently(10, () =>
      sendRequest(authRoutes.signIn, { email, password: 'wrong' }),
    );
    await repeatConcurrently(30, () => verifyLink({ email, linkToken: 'wrong' }));
    expect(await verifyCode(email, server.inbox.findLatestCode(email))).toBe('rate_limited');
    expect(await sendRequest(authRoutes.signIn, { email, password: PASSWORD })).toBe(
      'rate_limited',
    );
    await pool.query('UPDATE rate_limits SET points = 1000');
    expect(await verifyLink(link)).toBe('signedIn');
  });

  test('25 wrong codes are evaluated in any 24 hours, whatever else happens to the account', async () => {
    const { email } = await server.createUser();
    expect(await guessCodes(email, 7)).toBe(25);
    await verifyLink({ ...(await requestLink(server, email)), password: PASSWORD });
    // The next guess comes 23 hours and 50 minutes after the first.
    server.clock.advanceTime(DAY_MS - 80 * MINUTE_MS);
    await server.runJobs();
    expect(await guessCodes(email, 1)).toBe(0);
    server.clock.advanceTime(20 * MINUTE_MS);
    expect(await verifyCode(email, await requestCode(server, email))).toBe('signedIn');
  });

  test('failures without a code to guess spend no budget', async () => {
    const { email } = await server.createUser();
    for (let index = 0; index < 31; index += 1) {
      expect(await repeatConcurrently(10, () => verifyCode(email, '123456'))).toEqual(
        Array(10).fill('expired_code'),
      );
    }
    expect(await verifyCode(email, await requestCode(server, email))).toBe('signedIn');
  });

  test('past 20 mails in a day, one is sent each time that no link is valid', async () => {
    const email = generateEmail();
    const mailCounts = [];
    for (let index = 0; index < 6; index += 1) {
      server.clock.advanceTime(15 * MINUTE_MS);
      await requestCodes(email, 8);
      mailCounts.push(countMails(email));
    }
    expect(mailCounts).toEqual([5, 10, 15, 20, 21, 22]);
    expect(await verifyLink(findLinkCredentials(server, email))).toBe('noAccount');
    expect(await verifyLink(await requestLink(server, email))).toBe('noAccount');
  });

  test("past an IP address's budget only accounts get mail, and the responses do not differ", async () => {
    const [{ email }, unknownEmail] = [await server.createUser(), generateEmail()];
    await requestCode(server, generateEmail());
    await pool.query('UPDATE rate_limits SET points = 200');
    expect(await requestCodes(unknownEmail, 1)).toEqual(['rate_limited']);
    expect(await requestCodes(email, 1)).toEqual(['rate_limited']);
    await expect.poll(() => countMails(email)).toBe(1);
    expect(await verifyLink(findLinkCredentials(server, email))).toBe('signedIn');
    expect(countMails(unknownEmail)).toBe(0);
  });
});
