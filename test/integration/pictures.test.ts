import { abuseReportRoutes } from '@rackmates/core/models/abuseReports';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { crewRoutes } from '@rackmates/core/models/crews';
import { runOperatorCommand } from '@rackmates/server/operatorCommands';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { fetchMedia, uploadMedia } from '../support/cards';
import { createCrew, findCrew, leaveCrew } from '../support/crews';
import { recordServerEvents } from '../support/serverEvents';
import { startTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';

const server = await startTestServer();
afterAll(server.close);

async function createCrewWithPictures() {
  const [owner, member, nonMember] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const { id: crewId } = await createCrew(owner, [member]);
  const pictureIds = { user: await uploadMedia(owner), crew: await uploadMedia(owner) };
  await owner.callRoute(accountRoutes.setPicture, { body: { mediaId: pictureIds.user } });
  await owner.callRoute(crewRoutes.setCrewPicture, {
    params: { crewId },
    body: { mediaId: pictureIds.crew },
  });
  return { owner, member, nonMember, crewId, pictureIds };
}

const listStatuses = (mediaId: string, users: TestUser[]) =>
  Promise.all(users.map(async (user) => (await fetchMedia(server.url, user, mediaId)).status));

async function expectFileDeleted(mediaId: string): Promise<void> {
  const hasFile = () =>
    server.services.mediaStorage.readFile(`${mediaId}.full.jpg`).then(
      () => true,
      () => false,
    );
  await expect.poll(hasFile).toBe(false);
}

test('a profile picture reaches crew-mates only, and its replacement deletes it', async () => {
  const { owner, member, nonMember, pictureIds } = await createCrewWithPictures();
  const updates = await recordServerEvents(member, 'user:update');
  const body = { mediaId: await uploadMedia(owner) };
  await owner.callRoute(accountRoutes.setPicture, { body });
  await owner.callRoute(accountRoutes.setPicture, { body });
  await expect.poll(() => updates).toMatchObject([{ id: owner.id, pictureId: body.mediaId }]);
  expect(await listStatuses(body.mediaId, [owner, member, nonMember])).toEqual([200, 200, 404]);
  await expectFileDeleted(pictureIds.user);
});

test('a crew picture is readable by current members only, and is deleted with the crew', async () => {
  const { owner, member, nonMember, crewId, pictureIds } = await createCrewWithPictures();
  await createCrew(owner, [nonMember]);
  expect(await listStatuses(pictureIds.crew, [owner, member, nonMember])).toEqual([200, 200, 404]);
  await leaveCrew(owner, crewId);
  expect(await listStatuses(pictureIds.crew, [member, nonMember])).toEqual([200, 404]);
  await leaveCrew(member, crewId);
  await expectFileDeleted(pictureIds.crew);
});

test('account deletion deletes the pictures that the user uploaded', async () => {
  const { owner, member, crewId, pictureIds } = await createCrewWithPictures();
  await owner.callRoute(accountRoutes.deleteAccount, { query: { confirmation: 'DELETE' } });
  await Promise.all(Object.values(pictureIds).map(expectFileDeleted));
  expect((await findCrew(member, crewId))?.pictureId).toBeNull();
});

test.each(['user', 'crew'] as const)(
  'a reported %s picture can be removed by the operator',
  async (type) => {
    const { owner, member, nonMember, crewId, pictureIds } = await createCrewWithPictures();
    const id = type === 'user' ? owner.id : crewId;
    const sendReport = (reporter: TestUser) =>
      reporter.callRoute(abuseReportRoutes.createReport, {
        params: { reportId: randomUUID() },
        body: { target: { type, id }, reason: 'sexual', details: '' },
      });
    await expect(sendReport(nonMember)).rejects.toMatchObject({ code: 'not_found' });
    await sendReport(member);
    const reports = await runOperatorCommand(server.services, ['reports']);
    expect(reports).toContain(`Reported user: ${owner.id}`);
    expect(reports).toContain(`Photo id: ${pictureIds[type]}`);
    expect(reports).toContain(`remove-${type}-picture ${id}`);
    await runOperatorCommand(server.services, [`remove-${type}-picture`, id]);
    await expectFileDeleted(pictureIds[type]);
  },
);
