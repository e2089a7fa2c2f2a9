import { crewRoutes } from '@rackmates/core/models/crews';
import { afterAll, expect, test } from 'vitest';
import { createCrew, joinCrew, removeMember } from '../../../../../test/support/crews';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = await startTestServer({
  config: {
    appStoreUrl: 'https://apps.example/rackmates',
    playStoreUrl: 'https://play.example/rackmates',
    appleAppId: 'TEAM123456.app.rackmates',
    androidCertFingerprints: [FINGERPRINT],
  },
});
afterAll(server.close);

const fetchPage = (token?: string) => fetch(`${server.url}/invite/${token}`);
const previewCrew = (user: TestUser, code: string) =>
  user.callRoute(crewRoutes.previewCrew, { body: { code } });

test('the page shows the name as text, the code and the links, and no member', async () => {
  const owner = await server.createUser({ displayName: 'Zebedee' });
  const crew = await createCrew(owner);
  await owner.callRoute(crewRoutes.updateCrew, {
    params: { crewId: crew.id },
    body: { name: '</title><b>"A" & B' },
  });
  const html = await (await fetchPage(crew.inviteToken)).text();
  expect(html).toContain('<h1>Join &lt;/title&gt;&lt;b&gt;&quot;A&quot; &amp; B</h1>');
  expect(html).toContain(`<strong>${crew.code}</strong>`);
  for (const url of [
    `rackmates://join/${crew.code}`,
    'https://apps.example/rackmates',
    'https://play.example/rackmates',
  ]) {
    expect(html).toContain(`href="${url}"`);
  }
  for (const text of ['<b>', 'Zebedee', owner.id, crew.id]) expect(html).not.toContain(text);
});

test('the page cannot be used to try codes', async () => {
  const { code } = await createCrew(await server.createUser());
  const [known, unknown] = await Promise.all([fetchPage(code), fetchPage('222222')]);
  expect(known.status).toBe(400);
  expect(await known.text()).toBe(await unknown.text());
});

test('the token is replaced with the code, and only the current one joins', async () => {
  const [owner, member] = await Promise.all([server.createUser(), server.createUser()]);
  const crew = await createCrew(owner, [member]);
  const regenerated = await owner.callRoute(crewRoutes.regenerateCode, {
    params: { crewId: crew.id },
  });
  const current = await removeMember(owner, crew.id, member.id);
  for (const { inviteToken } of [crew, regenerated]) {
    expect(await (await fetchPage(inviteToken)).text()).toContain('This invitation has expired');
    await expect(joinCrew(member, { code: inviteToken })).rejects.toMatchObject({
      code: 'crew_code_not_found',
    });
  }
  expect((await joinCrew(member, { code: current.inviteToken })).id).toBe(crew.id);
});

test('a preview by code or token has the name, size and goal, and no member', async () => {
  const { code, inviteToken, name, weeklyGoal } = await createCrew(await server.createUser(), [
    await server.createUser(),
  ]);
  const user = await server.createUser();
  for (const inviteKey of [code.toLowerCase(), inviteToken]) {
    expect(await previewCrew(user, inviteKey)).toEqual({ name, code, weeklyGoal, memberCount: 2 });
  }
});

test('failed previews and failed joins share the limit of 10', async () => {
  const crew = await createCrew(await server.createUser());
  const user = await server.createUser();
  await previewCrew(user, crew.code);
  const notFound = { code: 'crew_code_not_found' };
  for (let index = 0; index < 5; index += 1) {
    await expect(previewCrew(user, '000000')).rejects.toMatchObject(notFound);
    await expect(joinCrew(user, { code: '000000' })).rejects.toMatchObject(notFound);
  }
  await expect(previewCrew(user, crew.code)).rejects.toMatchObject({ code: 'rate_limited' });
  await expect(joinCrew(user, crew)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('the association files name the apps, and the invitation and sign-in paths', async () => {
  const appleResponse = await fetch(`${server.url}/.well-known/apple-app-site-association`);
  expect(appleResponse.headers.get('content-type')).toContain('application/json');
  expect(await appleResponse.json()).toEqual({
    applinks: {
      details: [
        {
          appIDs: ['TEAM123456.app.rackmates'],
          components: [{ '/': '/invite/*' }, { '/': '/sign-in-link' }],
        },
      ],
    },
  });
  expect(await (await fetch(`${server.url}/.well-known/assetlinks.json`)).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.rackmates',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
