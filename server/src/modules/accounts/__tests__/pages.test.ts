import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes } from '@rackmates/core/models/auth';
import { afterAll, expect, test } from 'vitest';
import { getWrongCode, requestCode, requestLink } from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer({ config: { operatorName: 'Iron & <Chalk> Ltd' } });
afterAll(server.close);

async function fetchPage(path: string, form?: Record<string, string>) {
  const response = await fetch(
    server.url + path,
    form && { method: 'POST', body: new URLSearchParams(form) },
  );
  return { status: response.status, html: await response.text() };
}

const buildExpectedPage = (status: number, text: string) => ({
  status,
  html: expect.stringContaining(text),
});

test.each(['/terms', '/privacy', '/contact'])(
  "%s gives the operator's contact and loads nothing",
  async (path) => {
    const { html } = await fetchPage(path);
    expect(html).toContain('Iron &amp; &lt;Chalk&gt; Ltd');
    expect(html).toContain('mailto:operator@rackmates.test');
    expect(html).not.toMatch(/https?:|<script/);
  },
);

test('the privacy page states that a scanned plan stays on the phone', async () => {
  expect(await fetchPage('/privacy')).toEqual(
    buildExpectedPage(200, 'not sent to Apple, to Google or to us'),
  );
});

test('the deletion page deletes an account only after the correct code', async () => {
  const { email, callRoute } = await server.createUser();
  await fetchPage('/delete-account', { email });
  const code = server.inbox.findLatestCode(email);
  const wrongCode = getWrongCode(code);
  expect(await fetchPage('/delete-account/confirm', { email, code: wrongCode })).toEqual(
    buildExpectedPage(400, 'Wrong code'),
  );
  expect((await callRoute(accountRoutes.getAccount)).user.email).toBe(email);
  expect(await fetchPage('/delete-account/confirm', { email, code })).toEqual(
    buildExpectedPage(200, 'has been deleted'),
  );
  await expect(callRoute(accountRoutes.getAccount)).rejects.toMatchObject({ status: 401 });
});

test('the deletion page reveals a missing account only after the code', async () => {
  const email = 'nobody@rackmates.test';
  const pageWithoutAccount = await fetchPage('/delete-account', { email });
  const code = server.inbox.findLatestCode(email);
  expect(await fetchPage('/delete-account/confirm', { email, code })).toEqual(
    buildExpectedPage(200, 'No account for this e-mail'),
  );
  await server.createUser({ email });
  expect(await fetchPage('/delete-account', { email })).toEqual(pageWithoutAccount);
});

test.each(['/delete-account', '/delete-account/confirm', '/delete-account/link'])(
  '%s keeps an invalid address as text',
  async (path) => {
    expect(await fetchPage(path, { email: '"><b>maya' })).toEqual(
      buildExpectedPage(400, 'value="&quot;&gt;&lt;b&gt;maya"'),
    );
  },
);

test('the deletion page and the API share the limit on code requests', async () => {
  const email = 'limited@rackmates.test';
  for (let index = 0; index < 5; index += 1) await requestCode(server, email);
  expect(await fetchPage('/delete-account', { email })).toEqual(
    buildExpectedPage(429, 'Too many tries'),
  );
});

test('opening a mailed link starts no session and leaves it valid for a confirmed deletion', async () => {
  const { email, callRoute } = await server.createUser();
  const link = await requestLink(server, email);
  const path = server.inbox.findLatestLink(email).replace(server.url, '');
  const appLink = `rackmates://email-link?email=${encodeURIComponent(email)}&amp;linkToken=${link.linkToken}`;
  expect([await fetchPage(path), await fetchPage(path)]).toEqual(
    Array(2).fill(buildExpectedPage(200, `href="${appLink}"`)),
  );
  expect(await fetchPage('/delete-account/link', { ...link, confirmation: '' })).toEqual(
    buildExpectedPage(400, `value="${link.linkToken}"`),
  );
  expect((await callRoute(authRoutes.listDevices)).devices).toHaveLength(1);
  expect(await fetchPage('/delete-account/link', { ...link, confirmation: 'DELETE' })).toEqual(
    buildExpectedPage(200, 'has been deleted'),
  );
  await expect(callRoute(accountRoutes.getAccount)).rejects.toMatchObject({
    code: 'account_deleted',
  });
  expect(await fetchPage(path)).toEqual(buildExpectedPage(400, 'This link has expired'));
});

test("another address's link deletes nothing, and a truncated link says so", async () => {
  const { email, callRoute } = await server.createUser();
  const { linkToken } = await requestLink(server, 'other@rackmates.test');
  expect(
    await fetchPage('/delete-account/link', { email, linkToken, confirmation: 'DELETE' }),
  ).toEqual(buildExpectedPage(400, 'This link has expired'));
  expect((await callRoute(accountRoutes.getAccount)).user.email).toBe(email);
  expect(await fetchPage(`/sign-in-link?email=${email}`)).toEqual(
    buildExpectedPage(400, 'Part of the link is missing'),
  );
});

test('the API accepts no form body', async () => {
  expect((await fetchPage('/v1/auth/request-code', { email: 'form@rackmates.test' })).status).toBe(
    400,
  );
});
