import { accountRoutes } from '@rackmates/core/models/accounts';
import { crewRoutes } from '@rackmates/core/models/crews';
import { exportRoutes } from '@rackmates/core/models/exports';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { afterAll, expect, test } from 'vitest';
import { buildRackEquipment, buildRackSharing } from '../factories/racks';
import { buildWorkout } from '../factories/workouts';
import { uploadMedia } from '../support/cards';
import { createCrew, removeMember } from '../support/crews';
import { sendContent } from '../support/messages';
import { startTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { saveWorkout } from '../support/workouts';

const server = await startTestServer();
afterAll(server.close);

async function exportUserData(user: TestUser) {
  const account = await user.callRoute(exportRoutes.exportAccount);
  const { items } = await user.callRoute(exportRoutes.exportMessages, { query: {} });
  return { ...account, messages: items };
}

test("the export has the user's reply as last edited, without the quoted text or photo", async () => {
  const [user, mate] = [await server.createUser(), await server.createUser()];
  const { id: crewId } = await createCrew(mate, [user]);
  const original = await sendContent(mate, crewId, {
    body: '@you Foreign text',
    mentions: [{ userId: user.id, offset: 0, length: 4 }],
    mediaIds: [await uploadMedia(mate)],
  });
  const references = { replyToId: original.id, mediaIds: [await uploadMedia(user)] };
  const reply = await sendContent(user, crewId, { ...references, body: 'Replaced text' });
  const edit = { body: 'Edited text', editedAt: server.clock.now() };
  await user.callRoute(messageRoutes.editMessage, { params: { messageId: reply.id }, body: edit });

  const data = await exportUserData(user);
  expect(data.messages).toMatchObject([{ ...references, ...edit }]);
  expect(data.sections.messageMentions).toMatchObject([{ messageId: original.id }]);
  for (const text of ['Foreign text', 'Replaced text', ...original.mediaIds])
    expect(JSON.stringify(data)).not.toContain(text);
});

test("the export has the user's pictures and removals, and no invitation", async () => {
  const [owner, member] = [await server.createUser(), await server.createUser()];
  const { id: crewId, name } = await createCrew(owner, [member]);
  const pictureIds = [await uploadMedia(owner), await uploadMedia(owner)];
  await removeMember(owner, crewId, member.id);
  await owner.callRoute(accountRoutes.setPicture, { body: { mediaId: pictureIds[0] } });
  await owner.callRoute(crewRoutes.setCrewPicture, {
    params: { crewId },
    body: { mediaId: pictureIds[1] },
  });
  const { code, inviteToken } = await server.services.database
    .selectFrom('crews')
    .selectAll()
    .where('id', '=', crewId)
    .executeTakeFirstOrThrow();

  const [ownerData, memberData] = [await exportUserData(owner), await exportUserData(member)];
  expect(ownerData.user.pictureId).toBe(pictureIds[0]);
  expect(ownerData.sections.media.map(({ id }) => id)).toEqual(pictureIds.toSorted());
  expect(memberData.sections).toMatchObject({
    media: [],
    formerMemberships: [{ crewId, removedFromName: name }],
  });
  for (const secret of [`"${code}"`, inviteToken])
    expect(JSON.stringify([ownerData, memberData])).not.toContain(secret);
});

test("the export has the user's turns at a rack, and nothing of a partner's workout", async () => {
  const [user, mate] = [await server.createUser(), await server.createUser()];
  await createCrew(user, [mate]);
  const mateWorkout = await saveWorkout(mate, buildWorkout({ rack: buildRackSharing() }));
  await saveWorkout(user, buildWorkout());
  const workout = buildWorkout();
  const takenAt = workout.startedAt;
  const turns = [{ setId: workout.blocks[0].sets[0].id, takenAt, platesPerSide: [25, 15] }];
  const queueEntries = [{ workoutId: mateWorkout.id, queuedAt: takenAt }];
  await saveWorkout(user, { ...workout, rack: buildRackSharing({ turns, queueEntries }) });

  const data = await exportUserData(user);
  expect(data.sections.racks).toMatchObject([
    { id: workout.id, content: { turns, equipment: buildRackEquipment() } },
  ]);
  expect(JSON.stringify(data)).not.toContain(mateWorkout.id);
});
