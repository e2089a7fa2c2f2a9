import { authRoutes } from '@rackmates/core/models/auth';
import { PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import { request as sendHttpRequest } from 'node:http';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createAnonymousClient,
  generateEmail,
  getOutcome,
  requestLink,
} from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer({ config: { maxRequestsPerMinute: 2 } });
afterAll(server.close);
const { callRoute } = createAnonymousClient(server.url);

const verifyLink = (body) => getOutcome(callRoute(authRoutes.verifyLink, { body }));
const getPageStatus = async (link) =>
  (await fetch(`${server.url}${PAGE_PATHS.signInLink}?${new URLSearchParams(link).toString()}`))
    .status;

test('an owner signs in by link while others on the IP address spend its quotas and leave bodies unfinished', async () => {
  const { email } = await server.createUser();
  const wrongLink = { email, linkToken: 'wrong' };
  for (let index = 0; index < 4; index += 1) {
    const unfinishedRequest = sendHttpRequest(server.url + authRoutes.requestCode.path, {
      method: 'POST',
      agent: false,
      headers: { 'content-type': 'application/json', 'content-length': 100 },
    }).on('error', () => undefined);
    unfinishedRequest.write('{');
    onTestFinished(() => void unfinishedRequest.destroy());
    await getOutcome(callRoute(authRoutes.requestCode, { body: { email: generateEmail() } }));
    await Promise.all([getPageStatus(wrongLink), verifyLink(wrongLink)]);
  }
  expect([await getPageStatus(wrongLink), await verifyLink(wrongLink)]).toEqual([
    429,
    'rate_limited',
  ]);

  const link = await requestLink(server, email);
  expect([await getPageStatus(link), await verifyLink(link)]).toEqual([200, 'signedIn']);
});

test('a body over 16 kB without a session is refused, with its limit', async () => {
  await expect(
    callRoute(authRoutes.requestCode, { body: { email: 'a'.repeat(16_384) } }),
  ).rejects.toMatchObject({
    code: 'payload_too_large',
    message: 'body must be at most 16384 bytes',
  });
});
